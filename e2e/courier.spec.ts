import type {Page} from '@playwright/test';

import {openAddress, pressButton, searchAddress} from './support/courier';
import {createUniqueEmail} from './support/devServer';
import {expect, test} from './support/test';
import {waitForStableScreen} from './support/waitForStableScreen';

const withoutMap = {settings: {isMapAvailable: false}};
const STEP_COUNT = 6;

function getStep(page: Page, number: number) {
  return page.getByRole('group', {name: `Step ${number} of ${STEP_COUNT}`});
}

async function expectLoadedPhoto(page: Page, stepNumber: number) {
  const image = getStep(page, stepNumber).locator('img');
  await expect
    .poll(() =>
      image.evaluate((element: HTMLImageElement) => element.naturalWidth),
    )
    .toBeGreaterThan(0);
}

test('acceptance 1: a user without a membership is told to ask for access', async ({
  device,
  page,
}) => {
  await device.launch();

  await device.signInByEmail(createUniqueEmail());

  await expect(
    page.getByText('Ask your organization for access'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Sign out'})).toBeVisible();
});

test('acceptance 2: the header has the colour and logo of the organization', async ({
  device,
  page,
  createOrganization,
}) => {
  const organization = await createOrganization({
    name: 'Redleaf',
    primaryColor: '#C62828',
    hasActivity: false,
  });
  await device.launch(undefined, withoutMap);

  await device.signInByEmail(organization.courier.user.email);

  const header = page.getByRole('banner');
  await expect(header).toHaveCSS('background-color', 'rgb(198, 40, 40)');
  await expect(
    header.getByRole('img', {name: 'Redleaf logo'}).first(),
  ).toBeVisible();
});

test('acceptance 3: markers appear only after the unlock', async ({
  device,
  page,
  organization,
}) => {
  const map = page.getByRole('group', {name: 'Satellite map of the building'});
  await device.launch(organization.courier);
  await searchAddress(page, 'Linden Street 16');
  await page
    .getByRole('button', {name: /^Linden Street 16 .*Available$/})
    .click();
  await expect(page.getByText('Unlock to see')).toBeVisible();
  await expect(map.getByRole('img', {name: /^Linden Street 16/})).toBeVisible();
  await expect(
    map.getByRole('img', {name: /Main entrance|Loading bay|Elevator/}),
  ).toHaveCount(0);

  await pressButton(page, 'Unlock directions');

  await expect(
    map.getByRole('img', {name: /Main entrance|Loading bay|Elevator/}),
  ).toHaveCount(3);
});

test('acceptance 4: an unlock past the quota is refused', async ({
  device,
  page,
  createOrganization,
}) => {
  const {courier, buildingIds} = await createOrganization({
    monthlyQuota: 2,
    hasActivity: false,
  });
  await courier.api.post(
    `/buildings/${buildingIds['Linden Street 12']}/unlock`,
  );
  await courier.api.post(`/buildings/${buildingIds['Linden Street 9']}/unlock`);
  await device.launch(courier, withoutMap);
  await openAddress(page, 'Linden Street 16');

  await pressButton(page, 'Unlock directions');

  await expect(page.getByText('Monthly unlock limit reached')).toBeVisible();
  expect((await courier.api.get('/me/unlock-quota')).data.used).toBe(2);
});

test('acceptance 5: guidance shows the photo, doorbell and floor, then Delivered', async ({
  device,
  page,
  organization,
}) => {
  const factsByStep: Record<number, string> = {
    2: 'Door code: 2580',
    3: 'Doorbell: Okafor',
    4: 'Floor: 3',
    6: 'Floor: 3',
  };
  await device.launch(organization.courier, withoutMap);
  await openAddress(page, 'Linden Street 16');
  await pressButton(page, 'Unlock directions');

  await pressButton(page, 'Start guidance');

  for (let number = 1; number <= STEP_COUNT; number++) {
    await expectLoadedPhoto(page, number);
    if (factsByStep[number]) {
      await expect(
        getStep(page, number).getByLabel(factsByStep[number]),
      ).toBeInViewport();
    }
    await pressButton(page, number < STEP_COUNT ? 'Next' : 'Delivered');
  }
  await expect(page.getByText('Delivered to Linden Street 16.')).toBeVisible();
});

test('a swipe turns to the next step', async ({device, page, organization}) => {
  await device.launch(organization.contributor, withoutMap);
  await openAddress(page, 'Linden Street 16');
  await pressButton(page, 'Start guidance');

  await expectLoadedPhoto(page, 1);

  await device.swipe(getStep(page, 1), {x: -260, y: 0});

  await expect(page.getByRole('banner').getByText('Step 2 of 6')).toBeVisible();
});

test('a step fits above the mini map after the offline banner appears', async ({
  device,
  page,
  organization,
}) => {
  await device.launch(organization.contributor, withoutMap);
  await openAddress(page, 'Linden Street 16');
  await pressButton(page, 'Start guidance');
  await expectLoadedPhoto(page, 1);

  await device.setOffline(true);

  await expect(
    page.getByText('Offline. Showing saved data.').last(),
  ).toBeVisible();
  await expect(getStep(page, 1)).toBeInViewport({ratio: 0.99});
});

test('the results sheet keeps its height after a visit to an address', async ({
  device,
  page,
  organization,
}) => {
  const getHeadingTop = async () =>
    (await page.getByRole('heading', {name: 'Results'}).boundingBox())?.y;
  await device.launch(organization.courier, withoutMap);
  await expect(page.getByText('Next stop')).toBeVisible();
  await waitForStableScreen(page);
  await searchAddress(page, 'Linden Street 16');
  await waitForStableScreen(page);
  const expectedTop = await getHeadingTop();

  await openAddress(page, 'Linden Street 16');
  await pressButton(page, 'Back');

  await waitForStableScreen(page);
  expect(await getHeadingTop()).toBe(expectedTop);
});

test('acceptance 6: returning from the navigation app offers Continue to door', async ({
  device,
  page,
  organization,
}) => {
  await device.launch(organization.courier, withoutMap);
  await openAddress(page, 'Linden Street 16');

  await pressButton(page, 'Drive there');
  await pressButton(page, 'Waze');
  expect(await device.waitForExternalUrl()).toMatch(/^waze:\/\/\?ll=53\./);
  await device.returnToApp();

  await expect(page.getByText('Arrived at Linden Street 16?')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Continue to door'}),
  ).toBeVisible();
});

test('acceptance 11: cached steps and photos display offline, after a restart', async ({
  device,
  page,
  organization,
}) => {
  await device.launch(organization.courier, withoutMap);
  await openAddress(page, 'Linden Street 16');
  await pressButton(page, 'Unlock directions');
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear');
  // A recent address shows this badge once all of its photos are on the phone.
  await expect(page.getByRole('heading', {name: 'Recent'})).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^Linden Street 16 .*Unlocked$/}),
  ).toBeVisible();

  await device.setOffline(true);
  await device.restart();
  await expect(page.getByText('Offline. Showing saved data.')).toBeVisible();
  await openAddress(page, 'Linden Street 16', 'linden 16');
  await pressButton(page, 'Start guidance');

  for (let number = 1; number < STEP_COUNT; number++) {
    await expectLoadedPhoto(page, number);
    await pressButton(page, 'Next');
  }
  await expectLoadedPhoto(page, STEP_COUNT);
});
