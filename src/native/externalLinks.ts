import {Linking, Platform} from 'react-native';

import type {ExternalLinks} from '@/shared/adapters/types';

export const externalLinks: ExternalLinks = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  canOpenUrl: url => Linking.canOpenURL(url),
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
