import type {Route} from '@playwright/test';

import {expect, scene} from '../support/scene';

const settings = {isMapAvailable: false};
const recognitionTimeoutMs = 90_000;

const dispatchMessage = [
  'Morning! Your next drops:',
  'Market Street 34, Apt 71, 28410 Aldermoor',
  'Linden Street 12, 28410 Aldermoor',
  'Mill Lane 1, 28410 Aldermoor',
  'Old Schoolhouse Road 118, 28415 Upper Aldermoor',
  'geo:52.3702,4.8952',
].join('\n');

scene('shared text', async ({capture, device, organization, page}) => {
  await device.launch(organization.courier, {
    settings,
    sharedText: dispatchMessage,
  });
  await expect(page.getByText('No data')).toBeVisible();
  await capture('candidates');

  await page.getByRole('button', {name: 'Edit Linden Street 12'}).click();
  await expect(page.getByRole('textbox', {name: 'Address'})).toBeVisible();
  await capture('edit');
  await page.getByRole('button', {name: 'Close'}).click();

  await page.getByRole('button', {name: 'Add all to a list'}).click();
  await expect(page.getByRole('button', {name: 'New list'})).toBeVisible();
  await capture('add-all');
  await page.getByRole('button', {name: 'Close'}).last().click();

  await device.shareText(
    Array.from({length: 12}, (_, i) => `Linden Street ${i + 1}`).join('\n'),
  );
  await expect(page.getByText('No data').first()).toBeVisible();
  await capture('more-than-10');

  await device.shareText('Parcel 2 of 3\nLeave it with the neighbour, thanks!');
  await expect(page.getByText('No address found')).toBeVisible();
  await capture('not-found');

  await page.getByRole('textbox', {name: 'Address'}).fill('');
  await page.getByRole('button', {name: 'Find address'}).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('not-found-typing');
});

scene('shared image', async ({capture, device, organization, page}) => {
  await device.launch(organization.courier, {settings});
  // Recognition waits for its language data, which the scene holds back.
  const languageDataRoute = new Promise<Route>(resolve =>
    page.context().route('**/*.traineddata*', resolve),
  );

  await device.shareScreenshot([
    'Maja Lindqvist',
    'Linden Street 12',
    '28410 Aldermoor',
  ]);
  await expect(page.getByText('Reading the text…')).toBeVisible();
  await capture('reading');

  await (await languageDataRoute).continue();
  await expect(
    page.getByRole('button', {name: /^Linden Street 12.*(Available|Unlocked)/}),
  ).toBeVisible({
    timeout: recognitionTimeoutMs,
  });
  await capture('image');
});

scene(
  'unreadable image',
  async ({capture, consoleMonitor, device, organization, page}) => {
    consoleMonitor.allow(/tesseract/);
    await device.launch(organization.courier, {settings});

    await device.shareImage(Buffer.from('not a PNG'));

    await expect(page.getByText('This image can’t be read')).toBeVisible({
      timeout: recognitionTimeoutMs,
    });
    await capture('unreadable');
  },
);

scene(
  'failed check',
  async ({capture, consoleMonitor, device, organization, page}) => {
    consoleMonitor.allow(/Failed to load/);
    await page.route('**/api/addresses/resolve', route =>
      route.fulfill({
        status: 503,
        json: {error: 'Try again later.', code: 'service_unavailable'},
      }),
    );
    await device.launch(organization.courier, {
      settings,
      sharedText: 'Linden Street 12\nWeaver Street 9',
    });
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
    await capture('check-failed');

    await page.getByRole('button', {name: /^Weaver Street 9/}).click();
    await expect(
      page
        .getByRole('dialog')
        .getByText(/Aldermoor/)
        .first(),
    ).toBeVisible();
    await capture('matches');
    await page.getByRole('button', {name: 'Close'}).click();

    await device.setOffline(true);
    await capture('offline');
  },
);
