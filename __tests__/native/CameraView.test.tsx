import {render, screen, waitFor} from '@testing-library/react-native';
import {createRef} from 'react';
import {VisionCamera} from 'react-native-vision-camera';

import {CameraView} from '@/native/CameraView';

jest.mock('react-native-vision-camera', () => {
  const {View} = require('react-native');
  return {
    Camera: props => <View testID="camera" {...props} />,
    CommonResolutions: {},
    VisionCamera: {createDeviceFactory: jest.fn()},
    usePhotoOutput: ({containerFormat}) => ({
      capturePhotoToFile: async () => ({filePath: `/tmp/1.${containerFormat}`}),
    }),
  };
});

async function renderCamera(device) {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: () => device,
  });
  const props = {ref: createRef(), onUnavailable: jest.fn()};
  await render(<CameraView {...props} />);
  return props;
}

test('captures a JPEG and returns its file URI', async () => {
  const {ref} = await renderCamera({id: 'back'});

  expect(await ref.current.capturePhoto()).toBe('file:///tmp/1.jpeg');
});

test('does not report a camera that is still loading', async () => {
  const {onUnavailable} = await renderCamera({id: 'back'});

  await screen.findByTestId('camera');

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('reports a device without a back camera', async () => {
  const {onUnavailable} = await renderCamera(undefined);

  await waitFor(() => expect(onUnavailable).toHaveBeenCalledTimes(1));
});

test('reports a camera session that fails', async () => {
  const {onUnavailable} = await renderCamera({id: 'back'});

  (await screen.findByTestId('camera')).props.onError(new Error('In use'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
