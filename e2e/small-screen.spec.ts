import {openAddress, pressButton} from './support/courier';
import {smallViewport} from './support/sceneOptions';
import {
  createList,
  getButton,
  getStopRow,
  launchWithoutMap,
  openList,
} from './support/stopLists';
import {expect, test} from './support/test';

test.use({viewport: smallViewport});

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test(`a long sheet shows its main action (motion: ${reducedMotion})`, async ({
    device,
    page,
    organization: {courier},
  }) => {
    const note = 'Leave the parcels with the caretaker. '.repeat(8);
    await createList(courier, 'Late round', [{text: 'Linden Street 16', note}]);
    await page.emulateMedia({reducedMotion});
    await launchWithoutMap(device, courier);
    await openList(page, 'Late round');

    await getStopRow(page, 1, 'Linden Street 16').click();

    await expect(getButton(page, 'Open address')).toBeInViewport({ratio: 1});
  });
}

test('the members screen shows all of Retry while offline', async ({
  device,
  page,
  organization,
}) => {
  await launchWithoutMap(device, organization.admin);
  await pressButton(page, 'Open menu');
  await pressButton(page, 'Organization');
  await device.setOffline(true);

  await getButton(page, /^Members/).click();

  await expect(getButton(page, 'Retry')).toBeInViewport({ratio: 1});
});

test('the building pin stays on the map after the unlock', async ({
  device,
  page,
  organization,
}) => {
  const map = page.getByRole('group', {name: 'Satellite map of the building'});
  await launchWithoutMap(device, organization.courier);
  await openAddress(page, 'Linden Street 16');
  const pin = map.getByRole('img', {name: /^Linden Street 16/});
  await expect(pin).toBeVisible();

  await pressButton(page, 'Unlock directions');

  await expect(map.getByRole('img', {name: /Main entrance/})).toBeVisible();
  await expect(pin).toBeVisible();
});
