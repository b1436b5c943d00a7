import {EditorPage} from './pages/EditorPage';
import {
  openDrawerItem,
  submitEdit,
  submitNewBuilding,
} from './support/contributions';
import {openAddress, pressButton} from './support/courier';
import {expect, test} from './support/test';

const withoutMap = {settings: {isMapAvailable: false}};

test('acceptance 10: approval makes the building available at version 1, and the author sees it', async ({
  createDevice,
  createOrganization,
  device,
  page,
}) => {
  const {admin, contributor, courier} = await createOrganization({
    hasActivity: false,
  });
  const contributionId = await submitNewBuilding(contributor, {
    street: 'Elm Grove',
    houseNumber: '4',
  });
  const authorDevice = await createDevice();
  await authorDevice.launch(contributor, withoutMap);
  await openDrawerItem(authorDevice.page, 'My contributions');
  await expect(authorDevice.page.getByText('Pending')).toBeVisible();
  await device.launch(admin, withoutMap);
  await openDrawerItem(page, 'Review queue, 1 waiting');
  await pressButton(page, /^Elm Grove 4/);

  await pressButton(page, 'Approve');

  await expect(page.getByText('All caught up')).toBeVisible();
  await expect(authorDevice.page.getByText('Approved')).toBeVisible();
  const {data: contribution} = await admin.api.get(
    `/contributions/${contributionId}`,
  );
  const {data: building} = await courier.api.get(
    `/buildings/${contribution.buildingId}`,
  );
  expect(building).toMatchObject({availability: 'available', version: 1});
});

test('a requested building reaches the courier’s open screen', async ({
  createDevice,
  createOrganization,
  device,
  page,
}) => {
  test.slow();
  const {admin, contributor, courier} = await createOrganization({
    hasActivity: false,
  });
  const contributorDevice = await createDevice();
  const adminDevice = await createDevice();

  await test.step('the courier requests data', async () => {
    await device.launch(courier, withoutMap);
    await openAddress(page, 'Linden Street 14', 'Linden Street 14, apt 40');
    await pressButton(page, 'Request data');
    await expect(page.getByText('Requested', {exact: true})).toBeVisible();
  });

  await test.step('the admin approves the request', async () => {
    await adminDevice.launch(admin, withoutMap);
    await openDrawerItem(adminDevice.page, /^Review queue/);
    await pressButton(adminDevice.page, /^Linden Street 14.*Data request/);
    await pressButton(adminDevice.page, 'Approve');
    await expect(adminDevice.page.getByText('All caught up')).toBeVisible();
  });

  await test.step('the contributor adds two doors with photos', async () => {
    const editor = new EditorPage(contributorDevice);
    await contributorDevice.launch(contributor, withoutMap);
    await openDrawerItem(contributorDevice.page, 'My contributions');
    await contributorDevice.page
      .getByRole('radio', {name: 'Requested'})
      .click();
    await pressButton(contributorDevice.page, /^Linden Street 14.*1 request/);
    await editor.addDoor({
      label: 'Street door',
      unitRanges: '1-36',
      accessCode: '1111',
      photo: 'Door',
    });
    await editor.addDoor({
      label: 'Yard door',
      unitRanges: '37-72',
      accessCode: '2222',
      photo: 'Doorbell',
      eastStepCount: 5,
    });
    await editor.addStep({
      text: 'Ring at the street door.',
      door: 'Street door',
    });
    await editor.addStep({text: 'Cross the yard.', door: 'Yard door'});
    await editor.submit();
    await expect(contributorDevice.page.getByText('Pending')).toBeVisible();
  });

  await test.step('the admin approves the building', async () => {
    await pressButton(adminDevice.page, /^Linden Street 14.*2 doors.*2 photos/);
    await pressButton(adminDevice.page, 'Approve');
    await expect(contributorDevice.page.getByText('Approved')).toBeVisible();
  });

  await test.step('unit 40 selects the door for 37-72', async () => {
    await pressButton(page, 'Unlock directions');
    await expect(page.getByRole('radio', {name: /Yard door/})).toBeChecked();
    await expect(page.getByText('2222')).toBeVisible();
    await expect(
      page.getByRole('button', {name: /^Enlarge .*Yard door/}),
    ).toBeVisible();
  });
});

test('a rejected contribution is corrected and resubmitted', async ({
  createOrganization,
  device,
  page,
}) => {
  const {admin, contributor} = await createOrganization({hasActivity: false});
  const rejectedId = await submitNewBuilding(contributor, {
    street: 'Elm Grove',
    houseNumber: '4',
  });
  await admin.api.post(`/contributions/${rejectedId}/reject`, {
    note: 'Which floor?',
  });
  const editor = new EditorPage(device);
  await device.launch(contributor, withoutMap);
  await openDrawerItem(page, 'My contributions');
  await pressButton(page, /Rejected.*Which floor\?/);

  await pressButton(page, 'Correct and resubmit');
  await editor.addStep({text: 'Go up to the third floor.'});
  await editor.submit();

  await expect(
    page.getByRole('button', {name: /^Elm Grove 4.*Pending/}),
  ).toBeVisible();
  const {data} = await admin.api.get('/contributions?scope=pending');
  expect(data.contributions[0].payload.steps).toMatchObject([
    {text: 'Use the blue door.'},
    {text: 'Go up to the third floor.'},
  ]);
});

test('an outdated edit is approved after a re-review', async ({
  createOrganization,
  device,
  page,
}) => {
  const {admin, contributor, buildingIds} = await createOrganization({
    hasActivity: false,
  });
  const buildingId = buildingIds['Linden Street 16']!;
  await submitEdit(contributor, buildingId, {label: 'Green door'});
  await device.launch(admin, withoutMap);
  await openDrawerItem(page, /^Review queue/);
  await pressButton(page, /^Linden Street 16/);

  const newerId = await submitEdit(admin, buildingId, {accessCode: '7391'});
  await admin.api.post(`/contributions/${newerId}/approve`);
  await expect(page.getByText('Data changed, re-review')).toBeVisible();
  await expect(page.getByLabel('Door code: was 7391, now 2580')).toBeVisible();
  await pressButton(page, 'Approve anyway');
  await pressButton(page, 'Replace and approve');

  await expect(page.getByText('All caught up')).toBeVisible();
  expect((await admin.api.get(`/buildings/${buildingId}`)).data.version).toBe(
    3,
  );
});

test('live updates resume after the connection returns', async ({
  createOrganization,
  device,
  page,
}) => {
  const {admin, contributor} = await createOrganization({hasActivity: false});
  await device.launch(admin, withoutMap);
  await openDrawerItem(page, /^Review queue/);
  await expect(page.getByText('All caught up')).toBeVisible();

  await device.setOffline(true);
  await submitNewBuilding(contributor, {street: 'Elm Grove', houseNumber: '4'});
  await device.setOffline(false);
  await expect(page.getByText('1 waiting')).toBeVisible();
  await submitNewBuilding(contributor, {street: 'Elm Grove', houseNumber: '6'});

  await expect(page.getByText('2 waiting')).toBeVisible();
});
