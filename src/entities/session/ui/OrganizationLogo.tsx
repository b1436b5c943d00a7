import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import {usePhotoUri} from '@/entities/photo/api/usePhotoUri';
import type {Schemas} from '@/shared/api/types';
import {useTheme} from '@/shared/theme/ThemeProvider';

import {OrganizationMonogram} from './OrganizationMonogram';

interface OrganizationLogoProps {
  organization: Pick<Schemas['Organization'], 'name' | 'logoPhotoId'>;
  size?: number;
}

/** The logo on a white tile, so that it shows on any brand colour. */
export function OrganizationLogo({
  organization,
  size = 36,
}: OrganizationLogoProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {name, logoPhotoId} = organization;
  const {data: uri} = usePhotoUri(logoPhotoId, 'thumbnail');

  if (!uri) {
    return (
      <OrganizationMonogram name={name} color={colors.white} size={size} />
    );
  }
  return (
    <View className="rounded-md bg-white p-1">
      <Image
        accessible
        role="img"
        aria-label={t('organizationLogo', {name})}
        source={{uri}}
        resizeMode="contain"
        style={{width: size - 8, height: size - 8}}
      />
    </View>
  );
}
