import path from 'node:path';

import type {Page} from '@playwright/test';

import {findSmallTargets, findViolations} from './accessibility';
import {defaultVariant, type Variant, variantsByMode} from './sceneOptions';
import {expect, test} from './test';
import {waitForStableScreen} from './waitForStableScreen';

const outputDirectory = '.local/screenshots';

async function applyVariant(page: Page, {colorScheme, viewport}: Variant) {
  await page.emulateMedia({colorScheme});
  await page.setViewportSize(viewport);
  await waitForStableScreen(page);
}

async function checkAccessibility(page: Page, name: string, variant: Variant) {
  const problems =
    variant === defaultVariant
      ? [...(await findViolations(page)), ...(await findSmallTargets(page))]
      : await findViolations(page, ['color-contrast']);
  expect
    .soft(problems, `accessibility of ${name} (${variant.name})`)
    .toEqual([]);
}

/**
 * A test that drives the app through screens and states. At each `capture`,
 * `npm run screenshots` saves images and `npm test` checks accessibility.
 */
export const scene = test.extend<{
  capture: (name: string, page?: Page) => Promise<void>;
}>({
  capture: ({page: defaultPage, sceneMode}, provide, {file}) =>
    provide(async (name, page = defaultPage) => {
      const directory = path.join(
        outputDirectory,
        path.basename(file, '.scene.ts'),
      );
      const variants = variantsByMode[sceneMode];
      for (const variant of variants) {
        await applyVariant(page, variant);
        if (sceneMode === 'accessibility') {
          await checkAccessibility(page, name, variant);
        } else {
          await page.screenshot({
            path: path.join(directory, `${name}.${variant.name}.png`),
            timeout: 60_000,
          });
        }
      }
      if (variants.length > 1) {
        await applyVariant(page, defaultVariant);
      }
    }),
});

export {expect};
