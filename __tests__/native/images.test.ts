import {Platform} from 'react-native';
import {openCropper} from 'react-native-image-crop-picker';
import {launchImageLibrary} from 'react-native-image-picker';

import {images} from '@/native/images';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-image-crop-picker', () => ({openCropper: jest.fn()}));

const SIZE = {width: 1200, height: 1600};

function createNativeError(code) {
  return Object.assign(new Error(code), {code});
}

afterEach(() => jest.restoreAllMocks());

describe('pickFromGallery', () => {
  test('corrects the JPEG type that iOS reports', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{uri: 'file:///1.jpg', type: 'image/jpg', fileSize: 9, ...SIZE}],
    });

    expect(await images.pickFromGallery()).toEqual({
      uri: 'file:///1.jpg',
      mimeType: 'image/jpeg',
      byteCount: 9,
      ...SIZE,
    });
  });

  test('limits both sides to maxSide', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    await images.pickFromGallery({maxSide: 512});

    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      maxWidth: 512,
      maxHeight: 512,
    });
  });

  test('resolves with null when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    expect(await images.pickFromGallery()).toBeNull();
  });

  test('rejects when the library resolves with an error code', async () => {
    launchImageLibrary.mockResolvedValue({errorCode: 'others'});

    await expect(images.pickFromGallery()).rejects.toThrow('others');
  });
});

describe('crop', () => {
  async function cropOn(platform, path) {
    jest.replaceProperty(Platform, 'OS', platform);
    openCropper.mockResolvedValue({path, mime: 'image/jpeg', size: 9, ...SIZE});
    return images.crop('file:///source.jpg', {maxSide: 1600});
  }

  test.each([
    ['ios', '/tmp/1.jpg'],
    ['android', 'file:///tmp/1.jpg'],
  ])('returns a file URI on %s', async (platform, path) => {
    expect(await cropOn(platform, path)).toEqual({
      uri: 'file:///tmp/1.jpg',
      mimeType: 'image/jpeg',
      byteCount: 9,
      ...SIZE,
    });
  });

  test('replaces the default size of 200 pixels on iOS', async () => {
    await cropOn('ios', '/tmp/1.jpg');

    expect(openCropper.mock.lastCall[0]).toMatchObject({
      width: 1600,
      height: 1600,
    });
  });

  test('limits the size without stretching on Android', async () => {
    await cropOn('android', 'file:///tmp/1.jpg');

    const [options] = openCropper.mock.lastCall;
    expect(options).not.toHaveProperty('width');
    expect(options).toMatchObject({
      compressImageMaxWidth: 1600,
      compressImageMaxHeight: 1600,
    });
  });

  test('resolves with null when the user cancels', async () => {
    openCropper.mockRejectedValue(createNativeError('E_PICKER_CANCELLED'));

    expect(await images.crop('file:///1.jpg', {maxSide: 1600})).toBeNull();
  });

  test('rejects on any other error', async () => {
    openCropper.mockRejectedValue(createNativeError('E_NO_IMAGE_DATA_FOUND'));

    await expect(images.crop('file:///1.jpg', {maxSide: 1600})).rejects.toThrow(
      'E_NO_IMAGE_DATA_FOUND',
    );
  });
});
