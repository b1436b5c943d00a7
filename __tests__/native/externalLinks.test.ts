import {Linking} from 'react-native';

import {externalLinks} from '@/native/externalLinks';

test('reports whether an app handles a URL', async () => {
  Linking.canOpenURL.mockImplementation(async url => url === 'waze://');

  expect(await externalLinks.canOpenUrl('waze://')).toBe(true);
  expect(await externalLinks.canOpenUrl('comgooglemaps://')).toBe(false);
});

test('rejects when the URL cannot be opened', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(externalLinks.openUrl('waze://')).rejects.toThrow('No Activity');
});
