import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '@/components/ui/Card';
import {FormScrollView} from '@/shared/ui/FormScrollView';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Screen} from '@/shared/ui/Screen';

import {useBrandingForm} from '../model/useBrandingForm';
import {BrandingPreview} from './BrandingPreview';
import {ColorWheel} from './ColorWheel';
import {LogoRow} from './LogoRow';
import {SaveFooter} from './SaveFooter';

export function BrandingScreen(): ReactElement {
  const {t} = useTranslation('organizationSettings');
  const form = useBrandingForm();
  const [isWheelDragging, setIsWheelDragging] = useState(false);

  return (
    <Screen
      title={t('branding.title')}
      layout="list"
      footer={<SaveFooter form={form} isDisabled={form.isUploadingLogo} />}>
      <FormScrollView scrollEnabled={!isWheelDragging}>
        <View className="gap-3 p-4">
          <BrandingPreview branding={form.preview} />
          <Card className="gap-3">
            <ColorWheel
              color={form.preview.primaryColor}
              onChange={form.setColor}
              onDraggingChange={setIsWheelDragging}
            />
            <FormTextField
              control={form.control}
              name="primaryColor"
              label={t('branding.hexLabel')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Card>
          <LogoRow
            hasLogo={form.preview.logoPhotoId !== null}
            isUploading={form.isUploadingLogo}
            error={form.logoError}
            onPick={form.pickLogo}
            onRemove={form.removeLogo}
          />
          <FormTextField
            control={form.control}
            name="name"
            label={t('branding.name')}
            autoCapitalize="words"
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}
