import {Platform} from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import {type Asset, launchImageLibrary} from 'react-native-image-picker';

import type {Images, LocalImage} from '@/shared/adapters/types';

import {toFileUri} from './toFileUri';

const JPEG_QUALITY = 0.8;

function toLocalImage(asset: Asset | undefined): LocalImage {
  if (!asset?.uri || !asset.type || !asset.width || !asset.height) {
    throw new Error('The image picker returned no readable image.');
  }
  return {
    uri: asset.uri,
    // iOS builds the type from the file extension.
    mimeType: asset.type === 'image/jpg' ? 'image/jpeg' : asset.type,
    width: asset.width,
    height: asset.height,
    byteCount: asset.fileSize ?? 0,
  };
}

function isCropCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'E_PICKER_CANCELLED'
  );
}

export const images: Images = {
  async pickFromGallery(options) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      // Converts HEIC, which the server cannot decode.
      assetRepresentationMode: 'compatible',
      ...(options && {maxWidth: options.maxSide, maxHeight: options.maxSide}),
    });
    if (response.didCancel) {
      return null;
    }
    if (response.errorCode) {
      throw new Error(
        `The image picker failed with ${response.errorCode}: ${response.errorMessage}`,
      );
    }
    return toLocalImage(response.assets?.[0]);
  },

  async crop(uri, {maxSide}) {
    try {
      const image = await ImageCropPicker.openCropper({
        path: uri,
        mediaType: 'photo',
        freeStyleCropEnabled: true,
        compressImageMaxWidth: maxSide,
        compressImageMaxHeight: maxSide,
        compressImageQuality: JPEG_QUALITY,
        // iOS fits the result into this size, which defaults to 200 × 200.
        // Android would stretch the result to it.
        ...(Platform.OS === 'ios' && {width: maxSide, height: maxSide}),
      });
      return {
        uri: toFileUri(image.path),
        mimeType: image.mime,
        width: image.width,
        height: image.height,
        byteCount: image.size,
      };
    } catch (error) {
      if (isCropCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
