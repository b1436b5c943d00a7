import {createUniqueEmail} from '../support/devServer';
import {expect, scene} from '../support/scene';
import {openAddress, pressButton, searchAddress} from '../support/courier';

scene('sign-in', async ({capture, device, page, consoleMonitor}) => {
  consoleMonitor.allow(/Failed to load/);
  await device.launch();
  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
  await capture('sign-in');

  const email = createUniqueEmail();
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await device.setOffline(true);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await capture('sign-in-offline');

  await device.setOffline(false);
  await pressButton(page, 'Retry');
  await page.getByRole('textbox', {name: '6-digit code'}).fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-wrong-code');

  await device.launch();
  await device.signInByEmail(createUniqueEmail());
  await expect(
    page.getByText('Ask your organization for access'),
  ).toBeVisible();
  await capture('no-access');
});

scene(
  'organization picker',
  async ({capture, device, page, organization, createOrganization}) => {
    const other = await createOrganization({
      name: 'Redleaf Grocers',
      primaryColor: '#C62828',
      hasActivity: false,
    });
    await other.admin.api.post('/organization/members', {
      email: organization.courier.user.email,
      role: 'contributor',
    });
    await device.launch(organization.courier);
    await expect(page.getByText('Choose an organization')).toBeVisible();
    await capture('organization-picker');
  },
);

scene(
  'from search to the door',
  async ({capture, device, page, createOrganization}) => {
    const organization = await createOrganization({monthlyQuota: 40});
    await device.launch(organization.courier);
    await expect(page.getByText('Linden Street 12')).toBeVisible();
    await capture('home');

    await searchAddress(page, 'Linden Street');
    await capture('home-results');

    await openAddress(page, 'Linden Street 12');
    await expect(page.getByText('40 of 40 unlocks left')).toBeVisible();
    await capture('address-locked');

    await pressButton(page, 'Unlock directions');
    await expect(page.getByRole('radio', {name: /Front house/})).toBeVisible();
    await capture('address-door-picker');

    await page.getByRole('radio', {name: /Front house/}).click();
    await capture('address-unlocked');

    await pressButton(page, 'Drive there');
    await capture('drive-chooser');

    await pressButton(page, 'Waze');
    await device.returnToApp();
    await expect(
      page.getByRole('button', {name: 'Continue to door'}),
    ).toBeVisible();
    await capture('continue-to-door');

    await pressButton(page, 'Continue to door');
    await capture('guidance-approach');
    await pressButton(page, 'Next');
    await capture('guidance-door');
    await pressButton(page, 'Next');
    await capture('guidance-doorbell');
    for (let count = 0; count < 3; count++) {
      await pressButton(page, 'Next');
    }
    await capture('guidance-handover');

    await page
      .getByRole('group', {name: 'Step 6 of 6'})
      .getByRole('button', {name: /Enlarge/})
      .click();
    await capture('photo-viewer');
  },
);

scene(
  'addresses without directions',
  async ({capture, device, page, createOrganization, consoleMonitor}) => {
    consoleMonitor.allow(/Failed to load/);
    const organization = await createOrganization({
      monthlyQuota: 0,
      hasActivity: false,
    });
    await device.launch(organization.courier, {
      settings: {locationPermission: 'blocked'},
    });
    await expect(page.getByText('Location is off')).toBeVisible();
    await capture('home-location-denied');

    await openAddress(page, 'Linden Street 14');
    await capture('address-no-data');
    await pressButton(page, 'Back');

    await openAddress(page, 'Elm Grove 4');
    await capture('address-as-typed');
    await pressButton(page, 'Back');

    await openAddress(page, 'Mill Lane 1');
    await pressButton(page, 'Unlock directions');
    await expect(page.getByText('Monthly unlock limit reached')).toBeVisible();
    await capture('address-neighbour-quota-reached');
  },
);

scene(
  'offline and without a map',
  async ({capture, device, page, organization, consoleMonitor}) => {
    consoleMonitor.allow(/Failed to load/);
    await device.launch(organization.admin, {
      settings: {isMapAvailable: false},
    });
    await openAddress(page, 'Orchard Way 36');
    await pressButton(page, 'Start guidance');
    await capture('guidance-no-photo');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await openAddress(page, 'Market Street 30');
    await expect(
      page.getByRole('button', {name: 'Start guidance'}),
    ).toBeVisible();
    await device.setOffline(true);
    await capture('address-offline');

    await pressButton(page, 'Back');
    await searchAddress(page, 'market');
    await capture('home-offline');
    await page.getByRole('searchbox').fill('Birch Lane 3');
    await page.getByRole('button', {name: /^Birch Lane 3/}).click();
    await expect(page.getByText('Not saved on this phone')).toBeVisible();
    await capture('address-offline-unknown');
    await pressButton(page, 'Back');

    await device.setOffline(false);
    await pressButton(page, 'Clear');
    await capture('home-recent');

    await pressButton(page, 'Open menu');
    await capture('drawer');
  },
);

scene(
  'search is slow, then fails',
  async ({capture, device, page, organization, consoleMonitor}) => {
    consoleMonitor.allow(/Failed to load/);
    await device.launch(organization.courier, {
      settings: {isMapAvailable: false},
    });
    await page.route('**/api/buildings/search*', route =>
      route.fulfill({
        status: 503,
        json: {
          code: 'service_unavailable',
          error: 'The service is busy. Try again shortly.',
        },
      }),
    );
    await expect(page.getByText('Next stop')).toBeVisible();
    await page.getByRole('searchbox').fill('Linden');
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
    await capture('home-error');

    await page.unrouteAll();
    await page.route(/\/api\/buildings\/[\da-f-]{36}$/, () => {});
    await openAddress(page, 'Linden Street 16');
    await capture('address-loading');
  },
);

scene('a stop from Home', async ({capture, device, page, organization}) => {
  await device.launch(organization.courier, {
    settings: {isMapAvailable: false},
  });
  await page.getByRole('button', {name: /Linden Street 12/}).click();
  await pressButton(page, 'Unlock directions');
  await expect(page.getByRole('radio', {name: /Front house/})).toBeChecked();
  await capture('address-from-stop');
});

scene('long text', async ({capture, device, page, organization}) => {
  const street = 'Bürgermeister-Doktor-Wilhelmine-Schwarzenberg-Promenade';
  const building = {lat: 53.075, lng: 8.8064};
  const {data: contribution} = await organization.contributor.api.post(
    '/contributions',
    {
      type: 'new_building',
      payload: {
        building: {
          ...building,
          street,
          houseNumber: '128-134',
          postcode: '28410',
          city: 'Aldermoor upon the Lower Weser',
        },
        markers: [
          {
            ...building,
            type: 'door',
            label: 'Side entrance between the pharmacy and the bicycle cellar',
            accessCode: '#204918*7731B',
            accessHours: 'Mon–Fri 6:30–12:00 and 13:30–19:00, Sat 8:00–12:00',
          },
        ],
        steps: [
          {
            order: 1,
            kind: 'doorbell',
            floor: -2,
            doorbellName: 'Featherstonehaugh-Papadopoulos & Partners',
            text: 'Pass the pharmacy and take the narrow passage on its left. The bell panel is behind the second pillar, under the lamp. Ring twice and wait, because the office is far from the door and the intercom is broken.',
          },
        ],
      },
    },
  );
  await organization.admin.api.post(
    `/contributions/${contribution.id}/approve`,
    {},
  );
  await device.launch(organization.admin, {settings: {isMapAvailable: false}});
  await openAddress(page, `${street} 128-134`);
  await expect(page.getByText('#204918*7731B')).toBeVisible();
  await capture('address-long-text');
  await pressButton(page, 'Start guidance');
  await capture('guidance-long-text');
});

scene('a crash', async ({capture, device, page, consoleMonitor}) => {
  consoleMonitor.allow(/Keychain is locked/);
  await page.addInitScript(() => {
    const {getItem} = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('keychain/')) {
        throw new Error('Keychain is locked');
      }
      return getItem.call(this, key);
    };
  });
  await device.launch();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('crash');
});
