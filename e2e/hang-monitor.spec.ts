import {expect, test} from '@playwright/test';

import {HangMonitor} from './support/hangMonitor';

test('a page in an infinite loop is closed, and its stack is reported', async ({
  page,
}) => {
  const monitor = new HangMonitor(2000);
  await monitor.watch(page);

  const evaluation = page.evaluate(function blockMainThread() {
    while (true) {}
  });

  await expect(evaluation).rejects.toThrow('The page did not respond');
  expect(await monitor.stop()).toEqual([
    {isInScript: true, message: expect.stringContaining('in blockMainThread')},
  ]);
});
