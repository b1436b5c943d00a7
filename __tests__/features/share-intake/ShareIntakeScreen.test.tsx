import {screen} from '@testing-library/react-native';

import {MAX_SHARED_TEXT_LENGTH} from '@/features/share-intake/model/pendingShareStore';

import {
  advanceTime,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

const IMAGE = {type: 'image', uri: 'content://screenshots/1'};
const TWO_ADDRESSES = 'Mill Lane 12\nThen:\nStation Road 4';
const RESOLVE = /^post \/addresses\/resolve$/;

let app;

beforeEach(async () => {
  app = new TestApp();
  app.addBuilding({street: 'Mill Lane', houseNumber: '12'});
  await app.start();
});

async function shareText(text) {
  await app.device.share({type: 'text', text});
  await advanceTime(100);
}

function findRow(name) {
  return screen.findByRole('button', {name});
}

async function addAllToNewList() {
  await pressButton('Add all to a list');
  await pressButton('Create list');
  await advanceTime(1000);
}

function getSentStopTexts() {
  return app.api
    .findRequests(/^post \/lists\/.+\/stops$/)
    .flatMap(({body}) => body.stops.map(stop => stop.text));
}

test('acceptance 7: a shared screenshot lists its address, which opens Address Detail', async () => {
  app.device.recognizedText = [
    'Order #48213-77',
    'Mill Lane 12',
    '3500 Eastwick',
    'Call +44 7700 900123',
    '14:00 - 16:00',
  ].join('\n');

  await app.device.share(IMAGE);
  expect(await screen.findByText('1 address found')).toBeOnTheScreen();
  await pressButton(/^Mill Lane 12.*Available/);

  expect(await findRow('Unlock directions')).toBeOnTheScreen();
});

describe('candidates', () => {
  test('get their badges from one request', async () => {
    await shareText(TWO_ADDRESSES);

    expect(await findRow(/^Mill Lane 12.*Available/)).toBeOnTheScreen();
    expect(await findRow(/^Station Road 4.*No data/)).toBeOnTheScreen();
    expect(app.api.findRequests(RESOLVE)).toHaveLength(1);
  });

  test('are listed before their badges arrive', async () => {
    app.api.intercept(RESOLVE, () => new Promise(() => {}));

    await shareText('Mill Lane 12');

    expect(await findRow(/^Mill Lane 12.*Checking/)).toBeOnTheScreen();
  });

  test('get their badges on Retry after a server error', async () => {
    const restoreRoute = app.api.intercept(RESOLVE, () => ({
      status: 503,
      data: {error: 'Try again later.', code: 'service_unavailable'},
    }));
    await shareText('Mill Lane 12');
    await findRow(/^Mill Lane 12.*Not checked/);

    restoreRoute();
    await pressButton('Retry');

    expect(await findRow(/^Mill Lane 12.*Available/)).toBeOnTheScreen();
  });

  test('are limited to 10, with a notice', async () => {
    const lines = Array.from({length: 11}, (_, i) => `Station Road ${i + 1}`);

    await shareText(lines.join('\n'));

    expect(screen.getByText('10 addresses found')).toBeOnTheScreen();
    expect(screen.getByText('More than 10 addresses')).toBeOnTheScreen();
  });

  test('offer the matches of an ambiguous address', async () => {
    const {id} = app.addBuilding({postcode: '4100', city: 'Norwood'});
    await shareText('Mill Lane 12');

    await pressButton(/^Mill Lane 12.*Several matches/);
    await pressButton(/4100 Norwood/);

    await findRow('Unlock directions');
    expect(app.api.findRequests(new RegExp(`^get .*/${id}$`))).not.toEqual([]);
  });

  test('keep the coordinates of a map link for the drive', async () => {
    await shareText('geo:52.3702,4.8952');

    await pressButton(/Map location/);
    await pressButton('Drive there');
    await pressButton('Waze');

    expect(app.device.openedUrls).toEqual([
      'waze://?ll=52.370200,4.895200&navigate=yes',
    ]);
  });

  test('are all added to a new list, in order', async () => {
    await shareText(TWO_ADDRESSES);

    await addAllToNewList();

    expect(getSentStopTexts()).toEqual(['Mill Lane 12', 'Station Road 4']);
  });
});

describe('editing', () => {
  test('looks up the corrected address', async () => {
    await shareText('Mill Lane 17');

    await pressButton('Edit Mill Lane 17');
    await typeText('Address', 'Mill Lane 12');
    await pressButton('Save');

    expect(await findRow(/^Mill Lane 12.*Available/)).toBeOnTheScreen();
  });

  test('refuses an empty address', async () => {
    await shareText('Mill Lane 12');

    await pressButton('Edit Mill Lane 12');
    await typeText('Address', ' ');
    await pressButton('Save');

    expect(
      await screen.findByText('Enter a street and house number'),
    ).toBeOnTheScreen();
  });

  test('removes a candidate', async () => {
    await shareText(TWO_ADDRESSES);

    await pressButton('Edit Station Road 4');
    await pressButton('Remove this address');

    expect(await screen.findByText('1 address found')).toBeOnTheScreen();
  });

  test('merges a candidate that now equals another', async () => {
    await shareText(TWO_ADDRESSES);

    await pressButton('Edit Station Road 4');
    await typeText('Address', 'Mill Lane 12');
    await pressButton('Save');

    expect(await screen.findByText('1 address found')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('a candidate opens the saved directions', async () => {
    await shareText('Mill Lane 12');
    await pressButton(/^Mill Lane 12.*Available/);
    await pressButton('Unlock directions');
    await findRow('Start guidance');
    await app.device.setOnline(false);
    await app.restart();

    await shareText('Mill Lane 12');
    await pressButton(/^Mill Lane 12.*Not checked/);
    await pressButton(/^Mill Lane 12.*Unlocked/);

    expect(await findRow('Start guidance')).toBeOnTheScreen();
  });

  test('added candidates are sent after reconnecting', async () => {
    await app.device.setOnline(false);
    await shareText(TWO_ADDRESSES);
    await addAllToNewList();

    await app.device.setOnline(true);
    await advanceTime(1000);

    expect(getSentStopTexts()).toEqual(['Mill Lane 12', 'Station Road 4']);
  });

  test('badges arrive after reconnecting', async () => {
    await app.device.setOnline(false);
    await shareText('Mill Lane 12');

    await app.device.setOnline(true);

    expect(await findRow(/^Mill Lane 12.*Available/)).toBeOnTheScreen();
  });
});

describe('without an address', () => {
  test('prefills the field with the recognised text', async () => {
    app.device.recognizedText = 'Order #48213\nLeave at reception';

    await app.device.share(IMAGE);

    expect(await screen.findByText('No address found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      'Order #48213\nLeave at reception',
    );
  });

  test('finds the address in the corrected text', async () => {
    await shareText('Leave at reception');

    await typeText('Address', 'Leave at reception\nMill Lane 12');
    await pressButton('Find address');

    expect(await findRow(/^Mill Lane 12.*Available/)).toBeOnTheScreen();
  });

  test('takes a short text as the address', async () => {
    await shareText('Rose Cottage\nEastwick');

    await pressButton('Find address');

    expect(await findRow(/^Rose Cottage.*No data/)).toBeOnTheScreen();
  });

  test('asks to shorten a long text', async () => {
    await shareText('Hello\nplease\nring\ntwice');

    await pressButton('Find address');

    expect(
      await screen.findByText('Keep only the street, house number and town'),
    ).toBeOnTheScreen();
  });

  test('refuses a text over the limit', async () => {
    await shareText('a'.repeat(MAX_SHARED_TEXT_LENGTH + 1));

    expect(screen.getByText('This text is too long')).toBeOnTheScreen();
  });

  test('reads an image again after a failure', async () => {
    jest
      .spyOn(app.device.adapters.textRecognition, 'recognizeText')
      .mockRejectedValueOnce(new Error('Text recognition failed'))
      .mockResolvedValueOnce('Mill Lane 12');
    await app.device.share(IMAGE);

    await pressButton('Read the image again');

    expect(await findRow(/^Mill Lane 12.*Available/)).toBeOnTheScreen();
  });
});
