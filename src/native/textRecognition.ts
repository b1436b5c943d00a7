import MlKitTextRecognition from '@react-native-ml-kit/text-recognition';

import type {TextRecognition} from '@/shared/adapters/types';

/** On iOS, an image without text rejects with no underlying `NSError`. */
function isEmptyResult(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.message === 'Text recognition failed' &&
    'domain' in error &&
    error.domain === 'RCTErrorDomain'
  );
}

export const textRecognition: TextRecognition = {
  async recognizeText(imageUri) {
    try {
      const {text} = await MlKitTextRecognition.recognize(imageUri);
      return text;
    } catch (error) {
      if (isEmptyResult(error)) {
        return '';
      }
      throw error;
    }
  },
};
