import {expect, scene} from '../support/scene';
import {
  createList,
  getButton,
  getStopRow,
  launchWithoutMap,
  openList,
  openStopLists,
} from '../support/stopLists';

const PASTED_LINES = [
  'Linden Street 12, flat 24',
  'Market Street 34',
  'Mill Lane 1',
  'Park Avenue 14',
  'Elm Grove 4, flat 2',
];

scene('a first list', async ({capture, device, page, createOrganization}) => {
  const {courier} = await createOrganization({hasActivity: false});
  await launchWithoutMap(device, courier);
  await openStopLists(page);
  await expect(page.getByText('Plan your round')).toBeVisible();
  await capture('lists-empty');
  await getButton(page, 'New list').click();
  await capture('new-list');
  await getButton(page, 'Create list').click();
  await capture('list-empty');
  await getButton(page, 'Add by search').click();
  await capture('add-search-idle');
  await page.getByLabel('Search for an address').fill('Linden Street');
  await expect(getButton(page, /^Linden Street \d/)).toBeVisible();
  await capture('add-search');
  await page.getByRole('radio', {name: 'Paste'}).click();
  await page
    .getByLabel('Addresses, one per line')
    .fill(PASTED_LINES.join('\n'));
  await capture('add-paste');
  await getButton(page, 'Check addresses').click();
  await expect(page.getByText('3 of 5 with directions')).toBeVisible();
  await capture('add-review');
});

scene('a round', async ({capture, device, page, organization: {courier}}) => {
  await createList(
    courier,
    'Saturday pharmacy run through the old town and harbour',
    [
      {text: 'Mill Lane 15', status: 'done'},
      {text: 'Weaver Street 9', status: 'skipped', skipReason: 'Nobody home'},
    ],
  );
  await launchWithoutMap(device, courier);
  await openStopLists(page);
  await expect(page.getByText('Finished')).toBeVisible();
  await capture('lists');
  await getButton(page, /^Morning round /).click();
  await capture('list');
  await getStopRow(page, 4, 'Linden Street 16').click();
  await capture('stop-actions');
  await getButton(page, 'Add a note').click();
  await capture('note');
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await getButton(page, 'Skip').click();
  await page.getByRole('radio', {name: 'Nobody home'}).click();
  await capture('skip');
  await getButton(page, 'Skip stop').click();
  await getButton(page, 'Start next stop').click();
  await getButton(page, 'Delivered').click();
  await capture('next-stop');
  await getButton(page, 'Back to the list').click();
  await getButton(page, 'List options').click();
  await capture('list-options');
  await getButton(page, 'Delete list').click();
  await capture('delete-list');
});

scene('a download', async ({capture, device, page, createOrganization}) => {
  const {courier} = await createOrganization({
    hasActivity: false,
    monthlyQuota: 2,
  });
  await createList(courier, 'Afternoon round', [
    {text: 'Linden Street 12, flat 24', note: 'Two parcels, one is heavy'},
    'Linden Street 12, flat 40',
    'Market Street 34',
    'Mill Lane 1',
    'Station Road 9',
    'Kiosk behind the old mill, ask for Petra at the side window',
  ]);
  await launchWithoutMap(device, courier);
  await openList(page, 'Afternoon round');
  await getButton(page, 'Download for offline').click();
  await expect(getButton(page, 'Download')).toBeEnabled();
  await capture('download-estimate');
  let resumeUnlocks = (): void => {};
  const resumed = new Promise<void>(resolve => (resumeUnlocks = resolve));
  await page.route('**/unlock', route => resumed.then(() => route.continue()));
  await getButton(page, 'Download').click();
  await capture('download-progress');
  resumeUnlocks();
  await expect(getButton(page, 'Done')).toBeVisible();
  await capture('download-report');
  await getButton(page, 'Done').click();
  await capture('list-downloaded');
});

scene(
  'unsent changes',
  async ({capture, device, page, organization: {courier}}) => {
    const listId = await createList(courier, 'Afternoon round', [
      'Mill Lane 15',
      'Market Street 34',
    ]);
    await launchWithoutMap(device, courier);
    await openList(page, 'Afternoon round');
    await expect(getStopRow(page, 1, 'Mill Lane 15')).toBeVisible();
    await device.setOffline(true);
    await getButton(page, 'Add stops').click();
    await page.getByRole('radio', {name: 'Paste'}).click();
    await page
      .getByLabel('Addresses, one per line')
      .fill('Station Road 9\nElm Grove 4');
    await getButton(page, 'Check addresses').click();
    await capture('add-review-offline');
    await getButton(page, 'Add 2 stops').click();
    await getButton(page, 'Delivered').click();
    await capture('list-offline');
    await getButton(page, '2 changes waiting to sync').click();
    await capture('sync-waiting');
    await getButton(page, 'Close').click();
    await courier.api.delete(`/lists/${listId}`);
    await device.setOffline(false);
    await expect(page.getByText('This list was deleted')).toBeVisible();
    await capture('list-deleted');
    await getButton(page, 'Go back').click();
    await getButton(page, '1 change couldn’t be saved').click();
    await capture('sync-refused');
    await getButton(page, 'Add to another list').click();
    await capture('sync-edit');
  },
);

scene(
  'loading and errors',
  async ({capture, consoleMonitor, device, page, organization}) => {
    consoleMonitor.allow(/Failed to load/);
    let failRequests = (): void => {};
    const failed = new Promise<void>(resolve => (failRequests = resolve));
    await page.route('**/api/lists', route => failed.then(() => route.abort()));
    await launchWithoutMap(device, organization.courier);
    await openStopLists(page);
    await capture('lists-loading');
    failRequests();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await capture('lists-error');
  },
);
