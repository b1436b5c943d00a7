import type {Page} from '@playwright/test';

const quietPeriodMs = 400;
// A loading indicator can keep changing the page.
const maxWaitMs = 4000;

function waitForQuietDocument(page: Page): Promise<void> {
  return page.evaluate(
    ([quietMs, maxMs]) =>
      new Promise<void>(resolve => {
        let timer = setTimeout(finish, quietMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(finish, quietMs);
        });
        function finish() {
          observer.disconnect();
          resolve();
        }
        observer.observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        setTimeout(finish, maxMs);
      }),
    [quietPeriodMs, maxWaitMs],
  );
}

/** Waits for animations, fonts, images and maps. */
export async function waitForStableScreen(page: Page): Promise<void> {
  await waitForQuietDocument(page);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(image => image.complete) &&
      !document.querySelector('.map-view[data-state=rendering]'),
    undefined,
    {timeout: 60_000},
  );
}
