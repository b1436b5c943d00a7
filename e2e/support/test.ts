import {test as base, type BrowserContext, expect} from '@playwright/test';

import {ConsoleMonitor} from './consoleMonitor';
import {Device} from './Device';
import {
  createOrganization,
  type OrganizationOptions,
  type TestOrganization,
} from './devServer';
import {browserHangAnnotation} from './flakyTestReporter';
import {HangMonitor} from './hangMonitor';
import type {SceneOptions} from './sceneOptions';

const hangTimeoutMs = 30_000;

interface Fixtures extends SceneOptions {
  consoleMonitor: ConsoleMonitor;
  hangMonitor: HangMonitor;
  /** The phone that shows `page`. */
  device: Device;
  /** Adds a phone with its own storage. */
  createDevice: () => Promise<Device>;
  /** A new organization with the demo data and a user of each role. */
  organization: TestOrganization;
  createOrganization: (
    options?: OrganizationOptions,
  ) => Promise<TestOrganization>;
}

export const test = base.extend<Fixtures>({
  sceneMode: ['quick', {option: true}],

  baseURL: ({}, provide) => provide(process.env.E2E_PREVIEW_URL),

  consoleMonitor: [
    async ({context}, provide) => {
      const monitor = new ConsoleMonitor();
      monitor.watch(context);
      await provide(monitor);
      expect(monitor.getUnexpectedMessages(), 'console output').toEqual([]);
    },
    {auto: true},
  ],

  hangMonitor: [
    async ({page}, provide, {annotations}) => {
      const monitor = new HangMonitor(hangTimeoutMs);
      await monitor.watch(page);
      await provide(monitor);
      const reports = await monitor.stop();
      if (reports.length > 0) {
        if (!reports.some(report => report.isInScript)) {
          annotations.push({type: browserHangAnnotation});
        }
        throw new Error(reports.map(report => report.message).join('\n\n'));
      }
    },
    {auto: true},
  ],

  device: ({page}, provide) => provide(new Device(page)),

  async createDevice({browser, consoleMonitor, hangMonitor}, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      consoleMonitor.watch(context);
      const page = await context.newPage();
      await hangMonitor.watch(page);
      return new Device(page);
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  createOrganization: ({sceneMode}, provide) =>
    provide(options =>
      createOrganization({
        ...options,
        ...(sceneMode === 'yellow' && {primaryColor: '#FFD600'}),
      }),
    ),

  organization: async ({createOrganization: create}, provide) =>
    provide(await create()),
});

export {expect};
