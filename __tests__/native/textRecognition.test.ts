import MlKitTextRecognition from '@react-native-ml-kit/text-recognition';

import {textRecognition} from '@/native/textRecognition';

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
}));

function mockRejection(message, domain) {
  MlKitTextRecognition.recognize.mockRejectedValue(
    Object.assign(new Error(message), {domain}),
  );
}

test('returns the recognised lines', async () => {
  MlKitTextRecognition.recognize.mockResolvedValue({text: 'a\nb', blocks: []});

  expect(await textRecognition.recognizeText('file:///1.png')).toBe('a\nb');
});

test('returns no text when iOS rejects an empty result', async () => {
  mockRejection('Text recognition failed', 'RCTErrorDomain');

  expect(await textRecognition.recognizeText('file:///1.png')).toBe('');
});

test.each([
  ['Text recognition failed', 'com.google.mlkit'],
  ['The image cannot be decoded', 'RCTErrorDomain'],
  ['Permission Denial', undefined],
])('rejects with "%s" of domain %s', async (message, domain) => {
  mockRejection(message, domain);

  await expect(textRecognition.recognizeText('file:///1.png')).rejects.toThrow(
    message,
  );
});
