import {
  DrawerActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';

import {useAdapters} from '../adapters/AdaptersContext';
import {useTheme} from '../theme/ThemeProvider';

const MAX_TITLE_FONT_SCALE = 1.4;

export interface HeaderProps {
  title: string;
  subtitle?: string | null;
  /** Shown before the title. */
  logo?: ReactNode;
  /** `IconButton`s with the `header` variant. */
  actions?: ReactNode;
  /** Replaces going back, for a screen with steps of its own. */
  onBack?: () => void;
}

export function Header({
  title,
  subtitle,
  logo,
  actions,
  onBack,
}: HeaderProps): ReactElement {
  const {t} = useTranslation();
  const {SystemBars} = useAdapters();
  const {colors, headerBarStyle} = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDrawerScreen = navigation.getState()?.type === 'drawer';

  return (
    <View
      role="banner"
      style={{paddingTop: insets.top, backgroundColor: colors.header}}>
      {isFocused && <SystemBars style={headerBarStyle} />}
      <View className="min-h-14 flex-row items-center px-1">
        {isDrawerScreen ? (
          <IconButton
            variant="header"
            icon={Menu}
            label={t('actions.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        ) : (
          <IconButton
            variant="header"
            icon={ArrowLeft}
            label={t('actions.back')}
            onPress={onBack ?? navigation.goBack}
          />
        )}
        {logo && <View className="mx-1">{logo}</View>}
        <View className="flex-1 px-1.5 py-1">
          <Text
            role="heading"
            numberOfLines={1}
            // An address keeps its house number and unit.
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            className="text-lg font-bold text-on-header">
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              className="text-on-header">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}
