import {createOrganization} from '../support/devServer';
import {expect, scene} from '../support/scene';

scene('settings', async ({capture, device, page, organization}) => {
  const other = await createOrganization({
    name: 'Redleaf Grocers',
    primaryColor: '#C62828',
    hasActivity: false,
  });
  await other.admin.api.post('/organization/members', {
    email: organization.admin.user.email,
    role: 'courier',
  });
  await device.launch(organization.admin, {
    settings: {isMapAvailable: false, installedNavigationApps: ['google_maps']},
  });
  await page.getByRole('button', {name: /Swift Parcel/}).click();
  await page.getByRole('button', {name: 'Open menu'}).click();
  await page.getByRole('button', {name: 'Settings', exact: true}).click();
  await capture('settings');

  for (const [row, name] of [
    [/Amira Haddad/, 'name'],
    [/Switch/, 'switch-organization'],
    [/^Navigation app/, 'navigation-app'],
    [/^Clear cache/, 'clear-cache'],
  ] as const) {
    await page.getByRole('button', {name: row}).click();
    await capture(name);
    await page.getByRole('button', {name: 'Close'}).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await page.getByText(/^Doorpath \d/).scrollIntoViewIfNeeded();
  await capture('account');
  await page.getByRole('button', {name: 'Delete account'}).click();
  await capture('delete-account');
});
