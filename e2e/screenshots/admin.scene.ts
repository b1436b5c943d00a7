import type {Page, Route} from '@playwright/test';

import {expect, scene} from '../support/scene';

async function openOrganization(page: Page) {
  await page.getByRole('button', {name: 'Open menu'}).click();
  await page.getByRole('button', {name: 'Organization', exact: true}).click();
}

const withoutMap = {settings: {isMapAvailable: false}};

scene('members', async ({capture, device, page, organization}) => {
  await device.launch(organization.admin, withoutMap);
  await openOrganization(page);
  await capture('organization');

  const heldRoutes: Route[] = [];
  await page.route(
    '**/api/organization/members*',
    route => heldRoutes.push(route),
    {times: 1},
  );
  await page.getByRole('button', {name: /^Members/}).click();
  await capture('members-loading');
  await heldRoutes[0]!.continue();
  await expect(page.getByText('Daniel Osei')).toBeVisible();
  await capture('members');

  await page.getByRole('button', {name: /Daniel Osei/}).click();
  await capture('member');
  await page.getByRole('button', {name: 'Remove member'}).click();
  await capture('member-removal');
  await page.getByRole('button', {name: 'Cancel'}).click();
  await expect(page.getByRole('dialog', {name: /^Remove/})).toBeHidden();
  await page.getByRole('radio', {name: /^Admin/}).click();
  await capture('member-promotion');
  await page.getByRole('button', {name: 'Cancel'}).click();
  await expect(page.getByRole('dialog', {name: /^Make/})).toBeHidden();
  await page.getByRole('button', {name: 'Close'}).click();

  await page.getByRole('radio', {name: 'Not joined yet'}).click();
  await page.getByRole('button', {name: /Invited/}).click();
  await capture('member-invited');
  await page.getByRole('button', {name: 'Close'}).click();

  await page.getByRole('searchbox', {name: /name or email/}).fill('zoe');
  await expect(page.getByText('Nobody found')).toBeVisible();
  await capture('members-no-match');

  await device.setOffline(true);
  await page.getByRole('searchbox', {name: /name or email/}).fill('han');
  await expect(
    page.getByRole('heading', {name: 'No connection'}),
  ).toBeVisible();
  await capture('members-offline');
});

scene('invitations', async ({capture, device, page, organization}) => {
  await device.launch(organization.admin, withoutMap);
  await openOrganization(page);
  await page.getByRole('button', {name: /^Invite people/}).click();
  await page
    .getByRole('textbox', {name: 'Email addresses'})
    .fill(
      [
        'Priya Nair <priya.nair@example.com>',
        'oskar.lind@example.com',
        'mateo.ruiz.example.com',
        organization.courier.user.email,
      ].join('\n'),
    );
  await capture('invite');

  await page.getByRole('button', {name: 'Send 4 invitations'}).click();
  await expect(page.getByText('2 invitations sent')).toBeVisible();
  await capture('invite-results');
});

scene('unlock policy', async ({capture, device, page, organization}) => {
  await device.launch(organization.admin, withoutMap);
  await openOrganization(page);
  await page.getByRole('button', {name: /^Unlock policy/}).click();
  await page.getByRole('radio', {name: /Monthly quota/}).click();
  await page.getByRole('button', {name: 'Save'}).click();
  await capture('policy-invalid');
  await page.getByRole('textbox', {name: /Unlocks per courier/}).fill('40');
  await capture('policy');

  await page.getByRole('button', {name: /^Time zone/}).click();
  await page.getByRole('searchbox', {name: /city or country/}).fill('portugal');
  await capture('time-zone');
  await page.getByRole('radio', {name: /Lisbon/}).click();

  await page.getByRole('button', {name: 'Back'}).click();
  await capture('discard-changes');
});

scene('branding', async ({capture, device, page, organization}) => {
  await device.launch(organization.admin, withoutMap);
  await openOrganization(page);
  await page.getByRole('button', {name: /^Branding/}).click();
  await page.getByRole('textbox', {name: 'Hex colour'}).fill('#F2A900');
  await capture('branding');

  await page
    .getByRole('textbox', {name: 'Organization name'})
    .fill('Swift Parcel and Furniture Logistics, Northern Region');
  await capture('branding-name');
});

scene('default centre', async ({capture, device, page, organization}) => {
  await device.launch(organization.admin);
  await openOrganization(page);
  await page.getByRole('button', {name: /^Default map centre/}).click();
  await capture('center');

  await page.getByRole('button', {name: 'Back'}).click();
  await device.updateSettings({
    isMapAvailable: false,
    locationPermission: 'blocked',
  });
  await page.getByRole('button', {name: /^Default map centre/}).click();
  await page.getByRole('button', {name: 'Use my position'}).click();
  await capture('center-unavailable');
});
