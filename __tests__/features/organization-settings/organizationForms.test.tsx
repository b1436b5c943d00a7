import {act, fireEvent, screen} from '@testing-library/react-native';

import type {Schemas} from '@/shared/api/types';

import {
  openDrawerItem,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

async function openForm(
  name: RegExp,
  organization?: Partial<Schemas['Organization']>,
) {
  const app = new TestApp({role: 'admin', organization});
  await app.start();
  await openDrawerItem('Organization');
  await pressButton(name);
  return app;
}

async function selectOption(name: RegExp) {
  await fireEvent.press(await screen.findByRole('radio', {name}));
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Saved for everyone');
}

describe('unlock policy', () => {
  const QUOTA_LABEL = 'Unlocks per courier each month';

  test('a saved quota shows on the Organization screen', async () => {
    await openForm(/^Unlock policy/);
    await selectOption(/^Monthly quota/);
    await typeText(QUOTA_LABEL, '2');

    await saveForm();

    expect(
      await screen.findByText('2 unlocks per courier each month'),
    ).toBeOnTheScreen();
  });

  test.each(['', '2.5', '-1', '1e3', '100001'])(
    'refuses the quota "%s"',
    async text => {
      await openForm(/^Unlock policy/);
      await selectOption(/^Monthly quota/);
      await typeText(QUOTA_LABEL, text);

      await pressButton('Save');

      expect(
        await screen.findByText('Enter a whole number from 0 to 100,000'),
      ).toBeOnTheScreen();
    },
  );

  test('going unlimited keeps the former quota for later', async () => {
    const app = await openForm(/^Unlock policy/, {
      unlockPolicy: 'quota',
      monthlyQuota: 7,
    });
    await selectOption(/^Unlimited/);

    await saveForm();

    expect(app.organization).toMatchObject({
      unlockPolicy: 'unlimited',
      monthlyQuota: 7,
    });
  });

  test('saves a time zone that was found by its country', async () => {
    const app = await openForm(/^Unlock policy/);
    await pressButton(/^Time zone/);
    await typeText('Search by city or country', 'india');
    await selectOption(/^Kolkata/);

    await saveForm();

    expect(app.organization.timeZone).toBe('Asia/Kolkata');
  });

  test('keeps the form when saving fails', async () => {
    const app = await openForm(/^Unlock policy/);
    await selectOption(/^Monthly quota/);
    await typeText(QUOTA_LABEL, '2');
    await app.device.setOnline(false);

    await pressButton('Save');

    await screen.findByText(/can’t be reached/);
    expect(screen.getByLabelText(QUOTA_LABEL)).toHaveDisplayValue('2');
  });
});

describe('branding', () => {
  test('saves a typed colour exactly', async () => {
    const app = await openForm(/^Branding/);
    await typeText('Hex colour', 'c62828');

    await saveForm();

    expect(app.organization.primaryColor).toBe('#C62828');
  });

  test('saving a colour keeps the name that another admin set meanwhile', async () => {
    const app = await openForm(/^Branding/);
    await typeText('Hex colour', '#C62828');
    app.organization.name = 'Renamed';

    await saveForm();

    expect(app.organization.name).toBe('Renamed');
  });

  test('the preview keeps the last complete colour', async () => {
    await openForm(/^Branding/);

    await typeText('Hex colour', '#C62828');
    await typeText('Hex colour', '#C6');

    expect(
      screen.getByRole('img', {name: 'Preview of the app in #C62828'}),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Hex colour', 'red', 'Enter six hex digits, such as #1A62D6'],
    ['Organization name', '  ', 'Enter your organization’s name'],
  ])('refuses the %s "%s"', async (label, text, message) => {
    await openForm(/^Branding/);
    await typeText(label, text);

    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('saves an uploaded logo', async () => {
    const app = await openForm(/^Branding/);
    await pressButton('Add a logo');
    await screen.findByRole('button', {name: 'Replace logo'});

    await saveForm();

    expect([...app.api.contributions.photoIds]).toEqual([
      app.organization.logoPhotoId,
    ]);
  });

  test('shows why a logo was refused', async () => {
    const app = await openForm(/^Branding/);
    app.api.intercept(/post \/photos/, () => ({
      status: 422,
      data: {error: 'Not an image', code: 'validation_failed'},
    }));

    await pressButton('Add a logo');

    expect(await screen.findByText('Not an image')).toBeOnTheScreen();
  });

  test('removes the logo', async () => {
    const app = await openForm(/^Branding/, {logoPhotoId: 'logo'});
    await pressButton('Remove logo');

    await saveForm();

    expect(app.organization.logoPhotoId).toBeNull();
  });
});

describe('default map centre', () => {
  test('saves the centre of the moved map', async () => {
    const app = await openForm(/^Default map centre/);
    await act(() => app.device.mapProps?.onCenterChange?.({lat: 52, lng: 5}));

    await saveForm();

    expect(app.organization).toMatchObject({defaultLat: 52, defaultLng: 5});
  });

  test('saves the position of the device', async () => {
    const app = await openForm(/^Default map centre/);
    app.device.position = {lat: 48, lng: 11};
    await pressButton('Use my position');
    await screen.findByText('Latitude 48.0000, longitude 11.0000');

    await saveForm();

    expect(app.organization).toMatchObject({defaultLat: 48, defaultLng: 11});
  });

  test('a denied location leads to the system settings', async () => {
    const app = await openForm(/^Default map centre/);
    app.device.permissions.location = 'blocked';
    await pressButton('Use my position');

    await pressButton('Open settings');

    expect(app.device.adapters.permissions.openSettings).toHaveBeenCalled();
  });
});
