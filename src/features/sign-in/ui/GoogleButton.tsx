import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {Text} from '@/components/ui/Text';

/** The four arcs of Google's mark, in the colours that its brand rules require. */
const ARCS = [
  {color: '#EA4335', path: 'M18.2 5.6A9 9 0 0 0 4 7.9'},
  {color: '#FBBC05', path: 'M4 7.9a9 9 0 0 0 0 8.2'},
  {color: '#34A853', path: 'M4 16.1a9 9 0 0 0 14 2.6'},
  {color: '#4285F4', path: 'M18 18.7A9 9 0 0 0 21 12h-9'},
];

interface GoogleButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function GoogleButton({
  isBusy,
  onPress,
}: GoogleButtonProps): ReactElement {
  const {t} = useTranslation('signIn');
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className="-mt-1 min-h-14 flex-row items-center justify-center gap-3 rounded-lg border border-outline px-4 active:opacity-70">
      <View aria-hidden>
        {isBusy ? (
          <ActivityIndicator />
        ) : (
          <Svg
            width={22}
            height={22}
            viewBox="0 0 24 24"
            fill="none"
            strokeWidth={4}>
            {ARCS.map(({color, path}) => (
              <Path key={color} d={path} stroke={color} />
            ))}
          </Svg>
        )}
      </View>
      <Text variant="strong" className="shrink">
        {t('google.action')}
      </Text>
    </Pressable>
  );
}
