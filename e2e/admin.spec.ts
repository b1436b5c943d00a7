import type {Locator, Page} from '@playwright/test';
import {io} from 'socket.io-client';

import {openAddress, pressButton} from './support/courier';
import {
  createSession,
  createUniqueEmail,
  waitForMail,
} from './support/devServer';
import {expect, test} from './support/test';

const withoutMap = {settings: {isMapAvailable: false}};

async function openOrganization(page: Page) {
  await pressButton(page, 'Open menu');
  await pressButton(page, 'Organization');
}

async function openRow(page: Page, title: string) {
  await page.getByRole('button', {name: new RegExp(`^${title}`)}).click();
}

async function saveForm(page: Page) {
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('heading', {name: 'Team', exact: true}),
  ).toBeVisible();
}

/** Lists the storage keys and the files of the phone that name `organizationId`. */
function listDeviceData(page: Page, organizationId: string) {
  return page.evaluate(async id => {
    const files = await (await caches.open('files')).keys();
    const entries = Object.entries(localStorage).map(entry => entry.join('='));
    return [...entries, ...files.map(file => file.url)].filter(text =>
      text.includes(id),
    );
  }, organizationId);
}

/** Returns the lowest and the highest alpha value among the pixels of `image`. */
function getAlphaRange(image: Locator) {
  return image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    const {naturalWidth: width, naturalHeight: height} = element;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(element, 0, 0);
    const alphas = context
      .getImageData(0, 0, width, height)
      .data.filter((_value, index) => index % 4 === 3)
      .sort();
    return [alphas[0], alphas.at(-1)];
  });
}

/** Opens a socket that, unlike the app's, keeps listening after a removal. */
async function openSocket(token: string, organizationId: string) {
  const socket = io(process.env.E2E_PREVIEW_URL, {
    path: '/api/socket.io',
    transports: ['websocket'],
    auth: {token, organizationId},
    forceNew: true,
  });
  const events: string[] = [];
  socket.onAny(event => events.push(event));
  await expect.poll(() => socket.connected).toBe(true);
  return {socket, events};
}

test('an admin onboards a courier and removes them again', async ({
  createDevice,
  createOrganization,
  device,
  page,
}) => {
  test.slow();
  const organization = await createOrganization({
    hasLogo: false,
    hasActivity: false,
  });
  const email = createUniqueEmail();
  const courierDevice = await createDevice();
  const courierPage = courierDevice.page;

  await test.step('the admin invites the courier', async () => {
    await device.launch(organization.admin, withoutMap);
    await openOrganization(page);
    await openRow(page, 'Invite people');
    await page.getByRole('textbox', {name: 'Email addresses'}).fill(email);
    await pressButton(page, 'Send 1 invitation');
    await pressButton(page, 'Done');
    await waitForMail(email, /Swift Parcel/);
  });

  await test.step('the admin sets red, a logo and a quota of 2', async () => {
    await openRow(page, 'Branding');
    await page.getByRole('textbox', {name: 'Hex colour'}).fill('#C62828');
    await pressButton(page, 'Add a logo');
    await device.pickFromGallery('Logo');
    await expect(
      page.getByRole('button', {name: 'Replace logo'}),
    ).toBeVisible();
    await saveForm(page);

    await openRow(page, 'Unlock policy');
    await page.getByRole('radio', {name: /Monthly quota/}).click();
    await page.getByRole('textbox', {name: /Unlocks per courier/}).fill('2');
    await saveForm(page);
  });

  await test.step('the courier signs in and sees all three', async () => {
    await courierDevice.launch(undefined, withoutMap);
    await courierDevice.signInByEmail(email);
    const header = courierPage.getByRole('banner');
    await expect(header).toHaveCSS('background-color', 'rgb(198, 40, 40)');
    const logo = header.getByLabel('Swift Parcel logo');
    await expect(logo).toBeVisible();
    expect(await getAlphaRange(logo.locator('img'))).toEqual([0, 255]);
    await openAddress(courierPage, 'Linden Street 16');
    await expect(
      courierPage.getByText('2 of 2 unlocks left this month'),
    ).toBeVisible();
    await pressButton(courierPage, 'Unlock directions');
    await expect(courierPage.getByText('2580')).toBeVisible();
    expect(await listDeviceData(courierPage, organization.id)).not.toEqual([]);
  });

  const {token} = await createSession(email);
  const courierSocket = await openSocket(token, organization.id);
  const adminSocket = await openSocket(
    organization.admin.token,
    organization.id,
  );

  await test.step('the admin removes the courier', async () => {
    await openRow(page, 'Members');
    await page
      .getByRole('button', {name: new RegExp(`${email}.*1 of 2 unlocks used`)})
      .click();
    await pressButton(page, 'Remove member');
    await pressButton(page, 'Yes, remove');
    await expect(page.getByText(/was removed/)).toBeVisible();
  });

  await test.step('the next request of the courier gets 403', async () => {
    const response = await courierPage.request.get('/api/me/unlock-quota', {
      headers: {
        Authorization: `Bearer ${token}`,
        'X-Organization-Id': organization.id,
      },
    });
    expect(response.status()).toBe(403);
  });

  await test.step('the phone holds no data of the organization', async () => {
    await expect(
      courierPage.getByText('Ask your organization for access'),
    ).toBeVisible();
    await expect
      .poll(() => listDeviceData(courierPage, organization.id))
      .toEqual([]);
  });

  await test.step('the socket of the courier receives nothing', async () => {
    await organization.admin.api.patch('/organization', {name: 'Renamed'});
    await expect.poll(() => adminSocket.events).toContain('organization');
    expect(courierSocket.events).toEqual([]);
    expect(courierSocket.socket.connected).toBe(false);
    adminSocket.socket.disconnect();
  });
});

test('the colour wheel changes the header of a courier who is signed in', async ({
  createDevice,
  device,
  organization,
  page,
}) => {
  const courierDevice = await createDevice();
  await courierDevice.launch(organization.courier, withoutMap);
  await device.launch(organization.admin, withoutMap);
  await openOrganization(page);
  await openRow(page, 'Branding');
  const hexField = page.getByRole('textbox', {name: 'Hex colour'});
  await expect(page.getByRole('button', {name: 'Save'})).toBeDisabled();

  await device.drag(page.getByTestId('color-wheel'), {x: 30, y: -30});
  await expect(hexField).not.toHaveValue(organization.primaryColor);
  const channels = (await hexField.inputValue())
    .match(/\w\w/g)!
    .map(digits => parseInt(digits, 16));
  await saveForm(page);

  await expect(courierDevice.page.getByRole('banner')).toHaveCSS(
    'background-color',
    `rgb(${channels.join(', ')})`,
  );
});

test('dragging the map sets the default centre', async ({
  device,
  organization,
  page,
}) => {
  await device.launch(organization.admin);
  await openOrganization(page);
  await openRow(page, 'Default map centre');
  const map = page.getByRole('group', {name: /default centre/});

  await expect(async () => {
    await device.drag(map, {x: 0, y: 100});
    await expect(page.getByRole('button', {name: 'Save'})).toBeEnabled({
      timeout: 2000,
    });
  }).toPass();
  await saveForm(page);

  const {data} = await organization.admin.api.get('/organization');
  expect(data.defaultLat).toBeGreaterThan(organization.defaultLat);
  expect(data.defaultLng).toBeCloseTo(organization.defaultLng, 3);
});

test('a deleted account loses its session and its membership', async ({
  device,
  organization,
  page,
}) => {
  const {admin, courier} = organization;
  await device.launch(courier, withoutMap);
  await pressButton(page, 'Open menu');
  await pressButton(page, 'Settings');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
  await expect(courier.api.get('/me')).rejects.toThrow(/401/);
  const {data} = await admin.api.get('/organization/members', {
    params: {q: courier.user.email},
  });
  expect(data.members).toEqual([]);
  await expect.poll(() => listDeviceData(page, organization.id)).toEqual([]);
});
