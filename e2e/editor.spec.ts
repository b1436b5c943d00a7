import type {AxiosInstance} from 'axios';

import {EditorPage} from './pages/EditorPage';
import {pressButton} from './support/courier';
import {expect, test} from './support/test';

const withoutMap = {settings: {isMapAvailable: false}};

async function listPending(api: AxiosInstance) {
  return (await api.get('/contributions?scope=pending')).data.contributions;
}

async function waitForSubmission(api: AxiosInstance) {
  await expect.poll(() => listPending(api)).toHaveLength(1);
  return (await listPending(api))[0];
}

test('acceptance 9: a building without a door is not submitted', async ({
  device,
  page,
  createOrganization,
}) => {
  const {contributor, admin} = await createOrganization({hasActivity: false});
  const editor = new EditorPage(device);
  await device.launch(contributor, withoutMap);
  await editor.open('Linden Street 14');
  await editor.addStep({text: 'Ring at the gate.'});

  await editor.submit();

  await expect(page.getByText('Add at least one door')).toBeVisible();
  expect(await listPending(admin.api)).toEqual([]);
});

test('a draft made offline survives a restart and arrives with its photo', async ({
  device,
  page,
  createOrganization,
}) => {
  const {contributor, admin} = await createOrganization({hasActivity: false});
  const editor = new EditorPage(device);
  await device.launch(contributor, withoutMap);
  await editor.open('Linden Street 14');
  await editor.openStage('Markers');
  await device.setOffline(true);
  await editor.addDoor({
    label: 'Green door',
    accessCode: '1234',
    photo: 'Door',
  });
  await expect(page.getByText('Upload failed')).toBeVisible();

  await device.restart();
  await editor.openFromDrawer();
  await page.getByRole('button', {name: /^Linden Street 14/}).click();
  await editor.addStep({
    text: 'Ring for Berg.',
    floor: '-1',
    marker: 'Green door',
  });
  await editor.submit();
  await device.setOffline(false);

  const {payload} = await waitForSubmission(admin.api);
  const [door] = payload.markers;
  expect(door).toMatchObject({label: 'Green door', accessCode: '1234'});
  expect(payload.steps).toMatchObject([
    {order: 1, floor: -1, markerId: door.id},
  ]);
  const photo = await admin.api.get(`/photos/${door.photoId}`);
  expect(photo.headers['content-type']).toBe('image/jpeg');
});

test('a marker lands where the map was dragged to, with a camera photo', async ({
  device,
  page,
  createOrganization,
}) => {
  const {contributor, admin} = await createOrganization({hasActivity: false});
  const editor = new EditorPage(device);
  await device.launch(contributor, {settings: {cameraPermission: 'granted'}});
  await editor.open('Linden Street 14');
  await editor.openStage('Markers');
  await pressButton(page, 'Add door');
  const map = page.getByRole('group', {name: 'Satellite map'});
  await expect(map.locator('canvas')).toBeVisible();

  await device.drag(map, {x: -100, y: 0});
  await expect(page.getByText(/from the building’s pin/)).toBeVisible();
  await pressButton(page, 'Confirm position');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Capture');
  await device.pressSystemButton('Use photo');
  await expect(page.getByText('Uploaded')).toBeVisible();
  await pressButton(page, 'Done');
  await editor.addStep({text: 'Go in.'});
  await editor.submit();

  const {building, markers} = (await waitForSubmission(admin.api)).payload;
  expect(markers[0].lng).toBeGreaterThan(building.lng + 0.00005);
  expect(markers[0].lat).toBeCloseTo(building.lat, 5);
  expect(markers[0].photoId).not.toBeNull();
});

test('an edit changes only the field that was edited', async ({
  device,
  page,
  createOrganization,
}) => {
  const {contributor, admin} = await createOrganization({hasActivity: false});
  const editor = new EditorPage(device);
  await device.launch(contributor, withoutMap);
  await editor.open('Linden Street 12');
  await editor.openStage('Markers');
  await page.getByRole('button', {name: /^Front house/}).click();
  await editor.getField('Door code').fill('9000');
  await pressButton(page, 'Done');

  await editor.submit();

  const {payload, current} = await waitForSubmission(admin.api);
  expect(payload.building).toEqual(current.building);
  expect(payload.steps).toEqual(current.steps);
  expect(payload.markers).toEqual(
    current.markers.map((marker: {label: string}) =>
      marker.label === 'Front house' ? {...marker, accessCode: '9000'} : marker,
    ),
  );
});
