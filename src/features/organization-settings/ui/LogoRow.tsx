import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {FieldError} from '@/components/ui/FieldError';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {getErrorMessage} from '@/shared/api/ApiError';

interface LogoRowProps {
  hasLogo: boolean;
  isUploading: boolean;
  error: Error | null;
  onPick: () => void;
  onRemove: () => void;
}

export function LogoRow({
  hasLogo,
  isUploading,
  error,
  onPick,
  onRemove,
}: LogoRowProps): ReactElement {
  const {t} = useTranslation('organizationSettings');
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Button
          variant="soft"
          className="flex-1"
          icon={ImagePlus}
          label={hasLogo ? t('branding.replaceLogo') : t('branding.addLogo')}
          isLoading={isUploading}
          onPress={onPick}
        />
        {hasLogo && (
          <IconButton
            variant="soft"
            icon={Trash}
            label={t('branding.removeLogo')}
            onPress={onRemove}
          />
        )}
      </View>
      {error ? (
        <FieldError message={getErrorMessage(error)} />
      ) : (
        <Text variant="caption">{t('branding.logoHint')}</Text>
      )}
    </View>
  );
}
