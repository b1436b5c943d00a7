import type {Locator, Page} from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const stepCount = 12;
const stepIntervalMs = 16;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

/** Moves a finger from `start` to `end`, resting `restMs` at both points. */
export async function moveFinger(
  page: Page,
  start: Point,
  end: Point,
  restMs: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  });
  await page.waitForTimeout(restMs);
  for (let step = 1; step <= stepCount; step++) {
    const x = start.x + ((end.x - start.x) * step) / stepCount;
    const y = start.y + ((end.y - start.y) * step) / stepCount;
    await page.waitForTimeout(stepIntervalMs);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{x, y}],
    });
  }
  await page.waitForTimeout(restMs);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
