import KeyRound from 'lucide-react-native/icons/key-round';
import Menu from 'lucide-react-native/icons/menu';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {OrganizationLogo} from '@/entities/session/ui/OrganizationLogo';
import {ThemeProvider, useTheme} from '@/shared/theme/ThemeProvider';

import type {Branding} from '../model/useBrandingForm';

/** A picture of the header and a primary button, as members will see them. */
export function BrandingPreview({
  branding,
}: {
  branding: Branding;
}): ReactElement {
  const {t} = useTranslation('organizationSettings');
  const {scheme} = useTheme();

  return (
    <ThemeProvider scheme={scheme} brandColor={branding.primaryColor}>
      <View
        accessible
        role="img"
        aria-label={t('branding.previewLabel', {color: branding.primaryColor})}
        className="overflow-hidden rounded-lg border border-border bg-card">
        <View className="min-h-14 flex-row items-center gap-3 bg-header px-4">
          <Icon icon={Menu} color="on-header" />
          <OrganizationLogo organization={branding} />
          <Text
            numberOfLines={1}
            className="flex-1 text-lg font-bold text-on-header">
            {branding.name}
          </Text>
        </View>
        <View className="flex-row items-center gap-4 p-4">
          <View className="flex-1 gap-2">
            <View className="h-3.5 rounded-full bg-border" />
            <View className="h-3 w-3/5 rounded-full bg-brand-text" />
          </View>
          <View className="min-h-11 shrink flex-row items-center gap-2 rounded-md border border-brand-border bg-brand px-4">
            <Icon icon={KeyRound} color="on-brand" size={18} />
            <Text className="shrink font-bold text-on-brand">
              {t('branding.previewButton')}
            </Text>
          </View>
        </View>
      </View>
    </ThemeProvider>
  );
}
