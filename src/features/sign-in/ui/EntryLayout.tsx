import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Text} from '@/components/ui/Text';
import {useSession} from '@/entities/session/model/useSession';
import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {FormScrollView} from '@/shared/ui/FormScrollView';
import {Logo} from '@/shared/ui/Logo';
import {Notice} from '@/shared/ui/Notice';

import {StreetScene} from './StreetScene';

interface EntryLayoutProps {
  /** Lets the brand block take the room that the content leaves. */
  isHero?: boolean;
  children: ReactNode;
}

/** The brand block over a panel, shared by the screens before Home. */
export function EntryLayout({
  isHero = false,
  children,
}: EntryLayoutProps): ReactElement {
  const {t} = useTranslation(['signIn', 'common']);
  const {SystemBars} = useAdapters();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const interruption = useSession(state => state.interruption);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{flex: 1, backgroundColor: colors.card}}>
      <SystemBars style="light" />
      <View className="bg-header" style={{height: insets.top}} />
      <FormScrollView bounces={false} contentContainerStyle={{flexGrow: 1}}>
        <View className="bg-header pb-7" style={{flexGrow: isHero ? 1 : 0}}>
          <View className="gap-1 px-5 py-5">
            <View className="-ml-1.5 flex-row items-center gap-1.5">
              <Logo size={isHero ? 56 : 44} />
              <Text role="heading" variant="display" className="text-on-header">
                {t('common:appName')}
              </Text>
            </View>
            {isHero && (
              <Text variant="heading" className="font-normal text-on-header">
                {t('tagline')}
              </Text>
            )}
          </View>
          {isHero && <StreetScene />}
        </View>
        <View
          className="-mt-7 gap-4 rounded-t-3xl bg-card px-5 pt-6"
          style={{flexGrow: isHero ? 0 : 1, paddingBottom: insets.bottom + 16}}>
          {interruption && (
            <Notice
              tone="warning"
              message={t(`interruptions.${interruption}`)}
            />
          )}
          {children}
        </View>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}
