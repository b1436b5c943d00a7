import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';

import {selectMember, useSession} from '@/entities/session/model/useSession';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {OfflineAnnouncer} from '@/shared/ui/OfflineBanner';
import {SheetHost} from '@/shared/ui/SheetHost';

import {EntryNavigator} from './EntryNavigator';
import {MemberNavigator} from './MemberNavigator';

export function RootNavigator(): ReactElement {
  const {scheme, colors} = useTheme();
  const isMember = useSession(state => selectMember(state) !== null);
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        background: colors.background,
        card: colors.background,
      },
    };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <SheetHost>
        {isMember ? <MemberNavigator /> : <EntryNavigator />}
      </SheetHost>
      {isMember && <OfflineAnnouncer />}
    </NavigationContainer>
  );
}
