import type {Route} from '@playwright/test';

import {EditorPage} from '../pages/EditorPage';
import {openDrawerItem} from '../support/contributions';
import {pressButton} from '../support/courier';
import {expect, scene} from '../support/scene';

scene('a new building', async ({capture, device, page, organization}) => {
  const editor = new EditorPage(device);
  await device.launch(organization.contributor, {
    settings: {cameraPermission: 'granted'},
  });
  await editor.openFromDrawer();
  await capture('start');

  await editor.chooseAddress('Linden Street 14');
  await expect(editor.getField('Street')).toBeVisible();
  await capture('address');

  await pressButton(page, 'Next: markers');
  await pressButton(page, 'Next: steps');
  await capture('markers-no-door');

  await pressButton(page, 'Add door');
  await capture('position');

  await pressButton(page, 'Confirm position');
  await pressButton(page, 'Take photo');
  await capture('camera');

  await pressButton(page, 'Close camera');
  await pressButton(page, 'Done');
  await pressButton(page, 'Next: steps');
  await capture('steps-empty');

  await pressButton(page, 'Close editor');
  await capture('leave');

  await pressButton(page, 'Keep draft');
  await pressButton(page, 'Clear');
  await capture('drafts');

  await pressButton(page, 'Back');
  await openDrawerItem(page, 'My contributions');
  await expect(page.getByText('Draft', {exact: true})).toBeVisible();
  await capture('drafts-in-my-contributions');
});

scene('an edit', async ({capture, device, page, organization}) => {
  const editor = new EditorPage(device);
  await device.launch(organization.contributor);
  await editor.open('Linden Street 12');
  await editor.openStage('Markers');
  await capture('markers');

  await page.getByRole('button', {name: /^Rear house/}).click();
  await capture('marker');

  await pressButton(page, 'Delete marker');
  await capture('marker-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Done');
  await editor.openStage('Steps');
  await capture('steps');

  await page
    .getByRole('button', {name: /Doorbell · Only for Front house/})
    .click();
  await capture('step');

  await page.getByRole('radio', {name: 'None'}).scrollIntoViewIfNeeded();
  await capture('step-links');

  await pressButton(page, 'Done');
  await editor.openStage('Preview');
  await capture('preview');

  await editor.getField('Note for the reviewer').scrollIntoViewIfNeeded();
  await capture('preview-guidance');
});

scene('failures', async ({capture, device, page, organization}) => {
  const editor = new EditorPage(device);
  await device.launch(organization.contributor, {
    settings: {
      isMapAvailable: false,
      cameraPermission: 'blocked',
      locationPermission: 'blocked',
    },
  });
  await editor.open('Elm Grove 4');
  await editor.getField('House number').fill('');
  await pressButton(page, 'Next: markers');
  await capture('address-errors');

  await pressButton(page, 'Place the pin');
  await pressButton(page, 'My position');
  await capture('position-no-map');

  await pressButton(page, 'Back');
  await editor.openStage('Steps');
  await device.setOffline(true);
  await pressButton(page, 'Add step');
  await editor.getField('Floor').fill('2.5');
  await pressButton(page, 'Done');
  await capture('step-errors');

  await editor.addPhoto('Door');
  await page.getByRole('button', {name: 'Gallery'}).scrollIntoViewIfNeeded();
  await expect(page.getByText('Upload failed')).toBeVisible();
  await capture('upload-failed');

  await pressButton(page, 'Back');
  await pressButton(page, 'Next: preview');
  await capture('steps-errors');
});

scene('a correction', async ({capture, device, page, organization}) => {
  await device.launch(organization.contributor);
  await pressButton(page, 'Open menu');
  await pressButton(page, 'My contributions');
  await page.getByRole('button', {name: /Mill Lane 9/}).click();
  await page.getByRole('button', {name: /Correct/}).click();
  await expect(page.getByText('What to correct')).toBeVisible();
  await capture('correction');
});

scene(
  'loading a building',
  async ({capture, consoleMonitor, device, page, organization}) => {
    consoleMonitor.allow(/Failed to load/);
    const buildingId = organization.buildingIds['Linden Street 12'];
    await device.launch(organization.contributor, {
      settings: {isMapAvailable: false},
    });
    const heldRoute = new Promise<Route>(resolve => {
      page.route(`**/api/buildings/${buildingId}`, resolve);
    });
    await new EditorPage(device).open('Linden Street 12');
    const route = await heldRoute;
    await capture('loading');

    await route.fulfill({
      status: 503,
      json: {error: 'Try again in a moment.', code: 'service_unavailable'},
    });
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
    await capture('error');
  },
);
