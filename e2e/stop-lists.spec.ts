import {
  createList,
  fetchStops,
  getButton,
  getStopRow,
  launchWithoutMap,
  openList,
  openStopLists,
} from './support/stopLists';
import {expect, test} from './support/test';

const ADDRESSES = ['Linden Street 16', 'Market Street 34', 'Mill Lane 15'];

test('acceptance 8: a dragged order persists after a restart', async ({
  device,
  page,
  createOrganization,
}) => {
  const {courier} = await createOrganization({hasActivity: false});
  await launchWithoutMap(device, courier);
  await openStopLists(page);
  await getButton(page, 'New list').click();
  await page.getByLabel('List name').fill('Round 1');
  await getButton(page, 'Create list').click();
  await getButton(page, 'Add by search').click();
  for (const address of ADDRESSES) {
    await page.getByLabel('Search for an address').fill(address);
    await getButton(page, new RegExp(`^${address} .*Available`)).click();
  }
  await getButton(page, 'Done').click();

  await device.drag(
    getButton(page, 'Reorder Mill Lane 15'),
    getButton(page, 'Download for offline'),
  );
  await expect(getStopRow(page, 1, 'Mill Lane 15')).toBeVisible();
  await device.restart();

  await openList(page, 'Round 1');
  await expect(getStopRow(page, 1, 'Mill Lane 15')).toBeVisible();
  await expect(getStopRow(page, 2, 'Linden Street 16')).toBeVisible();
  await expect(getStopRow(page, 3, 'Market Street 34')).toBeVisible();
  const [{id}] = (await courier.api.get('/lists')).data.lists;
  await expect
    .poll(async () => (await fetchStops(courier, id))[0]?.text)
    .toMatch(/^Mill Lane 15/);
});

test('acceptance 12: a deleted list and its stops stay gone after a restart', async ({
  device,
  page,
  organization: {courier},
}) => {
  await launchWithoutMap(device, courier);
  await openList(page, 'Morning round');
  await getButton(page, 'List options').click();
  await getButton(page, 'Delete list').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Plan your round')).toBeVisible();

  await device.restart();

  await openStopLists(page);
  await expect(page.getByText('Plan your round')).toBeVisible();
  await expect(page.getByText('Linden Street 12')).toHaveCount(0);
  await expect
    .poll(async () => (await courier.api.get('/lists')).data.lists)
    .toEqual([]);
});

test('a swipe deletes a stop, and Undo returns it to its position', async ({
  device,
  page,
  organization: {courier},
}) => {
  const listId = await createList(courier, 'Round 1', ADDRESSES);
  const fetchTexts = async () =>
    (await fetchStops(courier, listId)).map(({text}) => text);
  await launchWithoutMap(device, courier);
  await openList(page, 'Round 1');

  await device.swipe(getStopRow(page, 2, 'Market Street 34'), {x: -220, y: 0});
  await expect.poll(fetchTexts).toEqual(['Linden Street 16', 'Mill Lane 15']);
  await getButton(page, 'Undo').click();

  await expect(getStopRow(page, 2, 'Market Street 34')).toBeVisible();
  await expect.poll(fetchTexts).toEqual(ADDRESSES);
});

test('stops delivered offline survive a restart and keep their times', async ({
  device,
  page,
  organization: {courier},
}) => {
  const listId = await createList(courier, 'Round 1', ADDRESSES);
  await launchWithoutMap(device, courier);
  await openList(page, 'Round 1');
  await expect(getStopRow(page, 1, 'Linden Street 16')).toBeVisible();
  await device.setOffline(true);
  await getButton(page, 'Delivered').click();
  await getButton(page, 'Delivered').click();
  const deliveredBefore = Date.now();

  await device.restart();
  await openList(page, 'Round 1');
  await expect(getButton(page, '2 changes waiting to sync')).toBeVisible();
  await device.setOffline(false);

  await expect
    .poll(async () =>
      (await fetchStops(courier, listId)).map(({status}) => status),
    )
    .toEqual(['done', 'done', 'pending']);
  const [, second] = await fetchStops(courier, listId);
  expect(Date.parse(second!.statusChangedAt!)).toBeLessThanOrEqual(
    deliveredBefore,
  );
});

test('a response lost after the commit duplicates no stop', async ({
  consoleMonitor,
  device,
  page,
  organization: {courier},
}) => {
  consoleMonitor.allow(/Failed to load/);
  const listId = await createList(courier, 'Round 1', []);
  await page.route(
    '**/stops',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await launchWithoutMap(device, courier);
  await openList(page, 'Round 1');
  await getButton(page, 'Paste addresses').click();
  await page.getByLabel('Addresses, one per line').fill(ADDRESSES.join('\n'));
  await getButton(page, 'Check addresses').click();

  const retryResponse = page.waitForResponse('**/stops');
  await getButton(page, 'Add 3 stops').click();
  await retryResponse;

  expect((await fetchStops(courier, listId)).map(({text}) => text)).toEqual(
    ADDRESSES,
  );
});

test('an offline reorder keeps a stop that another device added', async ({
  device,
  page,
  organization: {courier},
}) => {
  const listId = await createList(courier, 'Round 1', ADDRESSES);
  await launchWithoutMap(device, courier);
  await openList(page, 'Round 1');
  await getStopRow(page, 3, 'Mill Lane 15').click();
  await device.setOffline(true);
  await getButton(page, 'Do next').click();
  await courier.api.post(`/lists/${listId}/stops`, {
    stops: [{text: 'Station Road 9'}],
  });

  await device.setOffline(false);

  await expect(getStopRow(page, 4, 'Station Road 9')).toBeVisible();
  await expect
    .poll(async () => (await fetchStops(courier, listId)).map(({text}) => text))
    .toEqual([
      'Mill Lane 15',
      'Linden Street 16',
      'Market Street 34',
      'Station Road 9',
    ]);
});

test('a change on another device appears without a refresh', async ({
  device,
  page,
  organization: {courier},
}) => {
  const listId = await createList(courier, 'Round 1', ADDRESSES);
  await launchWithoutMap(device, courier);
  await openList(page, 'Round 1');

  await courier.api.patch(`/lists/${listId}`, {name: 'Round 2'});

  await expect(page.getByRole('heading', {name: 'Round 2'})).toBeVisible();
});

test('a vertical swipe on a row scrolls a full list and changes nothing', async ({
  device,
  page,
  organization: {courier},
}) => {
  const texts = Array.from(
    {length: 200},
    (_, index) => `Elm Grove ${index + 1}`,
  );
  const listId = await createList(courier, 'Round 1', texts);
  await launchWithoutMap(device, courier);
  await openList(page, 'Round 1');

  await device.swipe(getStopRow(page, 3, 'Elm Grove 3'), {x: 0, y: -400});

  await expect(getStopRow(page, 1, 'Elm Grove 1')).not.toBeInViewport();
  expect((await fetchStops(courier, listId)).map(({text}) => text)).toEqual(
    texts,
  );
});
