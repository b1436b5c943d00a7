import ShareMenu from 'react-native-share-menu';

import {shareReceiver} from '@/native/shareReceiver';

import {mockAppState} from '../../test/native/appState';

jest.mock('react-native-share-menu', () => ({getInitialShare: jest.fn()}));

// What each native module returns for a share, and after it has been read.
const PLATFORMS = [
  {
    name: 'Android',
    noShare: null,
    createShare: (data, mimeType) => ({data, mimeType}),
    clearedShare: {data: null, mimeType: 'text/plain'},
  },
  {
    name: 'iOS',
    noShare: {data: null},
    createShare: (data, mimeType) => ({data: [{data, mimeType}]}),
    clearedShare: {data: []},
  },
];

describe.each(PLATFORMS)('on $name', ({noShare, createShare, clearedShare}) => {
  let pendingShare;
  let emitState;
  let listener;

  beforeEach(() => {
    pendingShare = noShare;
    emitState = mockAppState();
    listener = jest.fn();
    ShareMenu.getInitialShare.mockImplementation(callback => {
      callback(pendingShare);
      pendingShare = clearedShare;
    });
  });

  test('delivers nothing after an ordinary launch', () => {
    shareReceiver.subscribe(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers the share that launched the app once', () => {
    pendingShare = createShare('Mill Lane 4', 'text/plain');

    shareReceiver.subscribe(listener);
    emitState('active');

    expect(listener.mock.calls).toEqual([
      [{type: 'text', text: 'Mill Lane 4'}],
    ]);
  });

  test('delivers an image that is shared while the app runs', () => {
    shareReceiver.subscribe(listener);

    pendingShare = createShare('file:///1.png', 'image/*');
    emitState('active');

    expect(listener.mock.calls).toEqual([
      [{type: 'image', uri: 'file:///1.png'}],
    ]);
  });

  test('leaves a share pending after unsubscribing', () => {
    shareReceiver.subscribe(listener)();

    pendingShare = createShare('Mill Lane 4', 'text/plain');
    emitState('active');

    expect(pendingShare).not.toBe(clearedShare);
  });
});
