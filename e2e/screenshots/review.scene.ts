import type {Page, Route} from '@playwright/test';

import {EditorPage} from '../pages/EditorPage';
import {
  openDrawerItem,
  submitEdit,
  submitNewBuilding,
} from '../support/contributions';
import {openAddress, pressButton} from '../support/courier';
import {expect, scene} from '../support/scene';

const settings = {isMapAvailable: false};

function respondUnavailable(route: Route) {
  return route.fulfill({
    status: 503,
    json: {
      error: 'Doorpath is temporarily unavailable. Try again in a moment.',
      code: 'service_unavailable',
    },
  });
}

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', {name, exact: true})
    .evaluate(element => element.scrollIntoView());
}

scene('review queue', async ({capture, device, organization, page}) => {
  await device.launch(organization.admin);
  await openDrawerItem(page, /^Review queue/);
  await expect(page.getByText('Linden Street 16')).toBeVisible();
  await capture('queue');

  await pressButton(page, /^Linden Street 16.*Edit/);
  await expect(page.getByRole('heading', {name: 'Markers'})).toBeVisible();
  await capture('diff');
  await scrollToHeading(page, 'Markers');
  await capture('diff-markers');
  await scrollToHeading(page, 'Steps');
  await capture('diff-steps');

  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject with note');
  await expect(page.getByText('Write a short note')).toBeVisible();
  await capture('reject');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /^Park Avenue 6/);
  await capture('new-building');
  await pressButton(page, 'Back');

  await pressButton(page, /Problem report/);
  await capture('report');
});

scene('re-review', async ({capture, createOrganization, device, page}) => {
  const {admin, contributor, buildingIds} = await createOrganization({
    hasActivity: false,
  });
  const buildingId = buildingIds['Linden Street 16']!;
  const outdatedId = await submitEdit(contributor, buildingId, {
    accessHours: 'Mon–Fri 8:00–18:00',
  });
  const newerId = await submitEdit(admin, buildingId, {accessCode: '7391'});
  await admin.api.post(`/contributions/${newerId}/approve`);
  await device.launch(admin, {settings});
  await openDrawerItem(page, /^Review queue/);
  await pressButton(page, /Data changed/);
  await expect(page.getByText('Undoes a newer change')).toBeVisible();
  await capture('outdated');
  await scrollToHeading(page, 'Markers');
  await capture('outdated-markers');

  await pressButton(page, 'Approve anyway');
  await capture('outdated-confirm');
  await pressButton(page, 'Cancel');

  await contributor.api.delete(`/contributions/${outdatedId}`);
  await expect(page.getByText('The author withdrew this.')).toBeVisible();
  await capture('withdrawn');
});

scene(
  'review queue states',
  async ({capture, consoleMonitor, createOrganization, device, page}) => {
    consoleMonitor.allow(/Failed to load/);
    const {admin, contributor} = await createOrganization({hasActivity: false});
    const heldRoutes: Route[] = [];
    await page.route('**/api/contributions?*', route => heldRoutes.push(route));
    await device.launch(admin, {settings});
    await openDrawerItem(page, /^Review queue/);
    await capture('queue-loading');

    await Promise.all(heldRoutes.map(respondUnavailable));
    await page.unroute('**/api/contributions?*');
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
    await capture('queue-error');

    await pressButton(page, 'Retry');
    await expect(page.getByText('All caught up')).toBeVisible();
    await capture('queue-empty');

    await submitNewBuilding(contributor, {
      street: 'Promenade of the Old Schoolhouse and Upper Granary Gardens',
      houseNumber: '118-120b',
    });
    await expect(page.getByText('1 waiting')).toBeVisible();
    await device.setOffline(true);
    await capture('queue-offline');
  },
);

scene('my contributions', async ({capture, device, organization, page}) => {
  const {admin, contributor, courier, buildingIds} = organization;
  const {data: report} = await courier.api.post('/contributions', {
    type: 'request',
    buildingId: buildingIds['Linden Street 12'],
    authorNote: 'The rear code no longer works.',
  });
  await admin.api.post(`/contributions/${report.id}/approve`);
  await device.launch(contributor);
  await openDrawerItem(page, 'My contributions');
  await expect(page.getByText('Rejected')).toBeVisible();
  await capture('mine');

  await pressButton(page, /^Mill Lane 9.*Rejected/);
  await capture('rejected');
  await pressButton(page, 'Back');

  await pressButton(page, /^Park Avenue 6.*Pending/);
  await pressButton(page, 'Withdraw');
  await capture('withdraw');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await page.getByRole('radio', {name: 'Requested'}).click();
  await expect(page.getByText('Fix the directions').first()).toBeVisible();
  await capture('requested');
});

scene(
  'unsent contributions',
  async ({capture, consoleMonitor, createOrganization, device, page}) => {
    consoleMonitor.allow(/Failed to load/);
    const {contributor} = await createOrganization({hasActivity: false});
    await device.launch(contributor, {settings});
    await openDrawerItem(page, 'My contributions');
    await expect(page.getByText('Nothing submitted yet')).toBeVisible();
    await capture('mine-empty');
    await page.getByRole('radio', {name: 'Requested'}).click();
    await expect(page.getByText('No open requests')).toBeVisible();
    await capture('requested-empty');

    const editor = new EditorPage(device);
    await editor.open('Linden Street 14');
    await editor.openStage('Markers');
    await device.setOffline(true);
    await editor.addDoor({label: 'Green door', photo: 'Door'});
    await editor.addStep({text: 'Ring for Berg.'});
    await editor.submit();
    await expect(page.getByText('Waiting to send')).toBeVisible();
    await capture('mine-queued');

    await page.route('**/api/contributions', route =>
      route.fulfill({
        status: 404,
        json: {error: 'This building no longer exists', code: 'not_found'},
      }),
    );
    await device.setOffline(false);
    await pressButton(page, /^Linden Street 14.*Not sent/);
    await capture('failed');
  },
);

scene('data request', async ({capture, device, organization, page}) => {
  await device.launch(organization.courier, {settings});
  await openAddress(page, 'Linden Street 14');
  await pressButton(page, 'Request data');
  await expect(page.getByText('Requested', {exact: true})).toBeVisible();
  await capture('request-sent');

  const {api} = organization.admin;
  const {data} = await organization.courier.api.get('/contributions');
  await api.post(`/contributions/${data.contributions[0].id}/reject`, {
    note: 'This house is being demolished.',
  });
  await expect(page.getByText('Your request was declined')).toBeVisible();
  await page
    .getByRole('button', {name: 'Request data'})
    .scrollIntoViewIfNeeded();
  await capture('request-rejected');
});

scene('dismissing a request', async ({capture, device, organization, page}) => {
  await device.launch(organization.admin, {settings});
  await openDrawerItem(page, 'My contributions');
  await page.getByRole('radio', {name: 'Requested'}).click();
  await expect(page.getByText('Birch Lane 7')).toBeVisible();
  await capture('requested-admin');

  await pressButton(page, /^Dismiss Birch Lane 7/);
  await capture('dismiss');

  await page
    .getByRole('textbox', {name: 'Note for the couriers'})
    .fill('Demolished.');
  await pressButton(page, 'Dismiss with note');
  await expect(page.getByText('No open requests')).toBeVisible();
});

scene('problem report', async ({capture, device, organization, page}) => {
  await device.launch(organization.courier, {settings});
  await openAddress(page, 'Linden Street 16');
  await pressButton(page, 'Unlock directions');
  await pressButton(page, 'Something’s wrong');
  await page
    .getByRole('textbox', {name: 'What’s wrong?'})
    .fill('The door code has changed.');
  await capture('report-sheet');
});
