import {screen} from '@testing-library/react-native';

import {addUnlock} from '../../../test/fake-api/factories';
import {emitLiveUpdate} from '../../../test/fake-api/sockets';
import {
  advanceTime,
  openAddress,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

async function rejectRequest(app: TestApp, reviewNote: string) {
  await advanceTime(100);
  const [request] = app.api.contributions.items;
  Object.assign(request, {status: 'rejected', reviewNote});
  emitLiveUpdate('contribution', request.id);
}

describe('Request data', () => {
  test.each(['Mill Lane 12', 'Elm Grove 4'])(
    'a rejection for %s shows its note and allows a new request',
    async address => {
      const app = new TestApp();
      app.addBuilding({directions: null});
      await app.start();
      await openAddress(address);
      await pressButton('Request data');

      await rejectRequest(app, 'Outside our area');

      expect(await screen.findByText('Outside our area')).toBeOnTheScreen();
      expect(
        screen.getByRole('button', {name: 'Request data'}),
      ).toBeOnTheScreen();
    },
  );

  test.each([
    ['an imported address', 'Mill Lane 12'],
    ['an address without a record', 'Elm Grove 4'],
  ])('%s is still requested after a restart', async (_, address) => {
    const app = new TestApp();
    app.addBuilding({directions: null});
    await app.start();
    await openAddress(address);

    await pressButton('Request data');
    await advanceTime(100);
    await app.restart();
    await openAddress(address);

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
    expect(app.api.contributions.items).toMatchObject([
      {type: 'request', formattedAddress: expect.stringContaining(address)},
    ]);
  });

  test('an offline request is no report when directions arrive first', async () => {
    const app = new TestApp();
    const building = app.addBuilding({directions: null});
    await app.start();
    await openAddress('Mill Lane 12');
    await app.device.setOnline(false);
    await pressButton('Request data');

    building.version = 1;
    await app.device.setOnline(true);
    await advanceTime(100);

    expect(app.api.contributions.items).toMatchObject([{baseVersion: 0}]);
  });

  test('an offline request is sent when the connection returns', async () => {
    const app = new TestApp();
    app.addBuilding({directions: null});
    await app.start();
    await openAddress('Mill Lane 12');
    await app.device.setOnline(false);

    await pressButton('Request data');
    expect(
      await screen.findByText(/when you’re back online/),
    ).toBeOnTheScreen();
    await app.device.setOnline(true);
    await advanceTime(100);

    expect(app.api.contributions.items).toHaveLength(1);
  });
});

describe('Something’s wrong', () => {
  async function openReportSheet() {
    const app = new TestApp();
    addUnlock(app.database, app.user.id, app.addBuilding().id);
    await app.start();
    await openAddress('Mill Lane 12');
    await pressButton('Something’s wrong');
    return app;
  }

  test('sends the note as a request', async () => {
    const app = await openReportSheet();

    await typeText('What’s wrong?', ' The gate is locked ');
    await pressButton('Send report');
    await advanceTime(100);

    expect(app.api.contributions.items).toMatchObject([
      {type: 'request', authorNote: 'The gate is locked'},
    ]);
  });

  test('a rejection shows its note', async () => {
    const app = await openReportSheet();
    await typeText('What’s wrong?', 'The gate is locked');
    await pressButton('Send report');

    await rejectRequest(app, 'It opens at 8');

    expect(await screen.findByText('It opens at 8')).toBeOnTheScreen();
  });

  test('needs a note', async () => {
    const app = await openReportSheet();

    await pressButton('Send report');

    expect(await screen.findByText('Write a short note')).toBeOnTheScreen();
    expect(app.api.contributions.items).toEqual([]);
  });

  test('keeps the note when the phone has no space', async () => {
    const app = await openReportSheet();
    app.device.storage.isFull = true;

    await typeText('What’s wrong?', 'The gate is locked');
    await pressButton('Send report');

    expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('The gate is locked')).toBeOnTheScreen();
  });
});
