import {render} from '@testing-library/react-native';
import {SystemBars as EdgeToEdgeSystemBars} from 'react-native-edge-to-edge';

import {SystemBars} from '@/native/SystemBars';

jest.mock('react-native-edge-to-edge', () => ({
  SystemBars: jest.fn(() => null),
}));

test('styles only the status bar after the header', async () => {
  await render(<SystemBars style="light" />);

  expect(EdgeToEdgeSystemBars.mock.lastCall[0]).toEqual({
    style: {statusBar: 'light', navigationBar: 'auto'},
  });
});
