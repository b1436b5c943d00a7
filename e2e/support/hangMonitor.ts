import {setTimeout as sleep} from 'node:timers/promises';

import type {CDPSession, Page} from '@playwright/test';

const pingIntervalMs = 1000;
const diagnosisTimeoutMs = 3000;
const maxFrameCount = 20;

/** Resolves with the result of `promise`, or with null after `timeoutMs`. */
function withTimeout<T>(
  promise: Promise<T>,
  timeoutMs: number,
): Promise<T | null> {
  return Promise.race([promise, sleep(timeoutMs, null, {ref: false})]);
}

/** Returns the running script's stack, or null if no script is running. */
async function readStack(session: CDPSession): Promise<string | null> {
  const stack = new Promise<string>(resolve =>
    session.once('Debugger.paused', ({callFrames}) =>
      resolve(
        callFrames
          .slice(0, maxFrameCount)
          .map(
            ({functionName, location}) =>
              `  in ${functionName || '(anonymous)'}, line ${location.lineNumber + 1}`,
          )
          .join('\n'),
      ),
    ),
  );
  // The command has no response while the thread is blocked outside a script.
  session.send('Debugger.pause').catch(() => {});
  return withTimeout(stack, diagnosisTimeoutMs);
}

/** Returns the CPU seconds that each browser process has used. */
async function readCpuTimes(session: CDPSession): Promise<Map<string, number>> {
  const {processInfo} = await session.send('SystemInfo.getProcessInfo');
  return new Map(
    processInfo.map(({type, id, cpuTime}) => [`${type} ${id}`, cpuTime]),
  );
}

/** Distinguishes a busy loop from a deadlock. */
async function describeCpuUsage(page: Page): Promise<string> {
  const session = await page.context().browser()!.newBrowserCDPSession();
  const startTimes = await readCpuTimes(session);
  await sleep(1000);
  const endTimes = await readCpuTimes(session);
  await session.detach();
  return [...startTimes]
    .map(([name, startTime]) => {
      const usage = (endTimes.get(name) ?? startTime) - startTime;
      return `${name}: ${Math.round(usage * 100)}%`;
    })
    .join(', ');
}

interface HangReport {
  /** False if the main thread was blocked outside JavaScript. */
  isInScript: boolean;
  message: string;
}

/**
 * Closes a page whose main thread stops responding, and records why. Calls such
 * as `page.evaluate` have no timeout and would wait until the test's timeout.
 */
export class HangMonitor {
  private readonly reports: HangReport[] = [];
  private readonly watchers: Promise<void>[] = [];
  private readonly stopController = new AbortController();

  constructor(private readonly timeoutMs: number) {}

  async watch(page: Page): Promise<void> {
    const session = await page.context().newCDPSession(page);
    // A blocked thread cannot enable the debugger.
    await session.send('Debugger.enable');
    this.watchers.push(this.pingUntilStopped(page, session));
  }

  /** Waits for the outstanding pings, and returns a report for each hung page. */
  async stop(): Promise<HangReport[]> {
    this.stopController.abort();
    await Promise.all(this.watchers);
    return this.reports;
  }

  private async pingUntilStopped(page: Page, session: CDPSession) {
    const {signal} = this.stopController;
    while (!signal.aborted && !page.isClosed()) {
      // A navigation rejects the ping, which is a response too.
      const ping = session
        .send('Runtime.evaluate', {expression: ''})
        .catch(error => error);
      if ((await withTimeout(ping, this.timeoutMs)) === null) {
        await this.closeHungPage(page, session);
        return;
      }
      await sleep(pingIntervalMs, null, {signal}).catch(() => {});
    }
  }

  private async closeHungPage(page: Page, session: CDPSession) {
    const cpuUsage = await describeCpuUsage(page);
    const stack = await readStack(session);
    const reason = `The page did not respond for ${this.timeoutMs} ms.`;
    this.reports.push({
      isInScript: stack !== null,
      message: [
        reason,
        stack ?? 'No script is running: the browser itself is blocked.',
        `CPU usage of Chromium ${page.context().browser()!.version()} on ${process.arch}: ${cpuUsage}`,
      ].join('\n'),
    });
    await page.close({reason});
  }
}
