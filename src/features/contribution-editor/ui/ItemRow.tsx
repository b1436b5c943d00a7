import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {FieldError} from '@/components/ui/FieldError';
import {Text} from '@/components/ui/Text';
import type {LocalPhoto} from '@/entities/photo/capture/model/localPhoto';
import {UploadStatus} from '@/entities/photo/capture/ui/UploadStatus';
import {Photo} from '@/entities/photo/ui/Photo';

interface ItemRowProps {
  leading: ReactNode;
  title: string;
  details: (string | false | undefined)[];
  photoId: string | null;
  localPhoto: LocalPhoto | undefined;
  error: string | undefined;
  onPress: () => void;
  /** Controls beside the row's own button. */
  trailing?: ReactNode;
  /** Puts the photo under `leading`, to leave the text its width. */
  isPhotoLeading?: boolean;
}

/** A marker or a step in its list. */
export function ItemRow({
  leading,
  title,
  details,
  photoId,
  localPhoto,
  error,
  onPress,
  trailing,
  isPhotoLeading = false,
}: ItemRowProps): ReactElement {
  const {t} = useTranslation('photo');
  const detailText = details.filter(Boolean).join(' · ');
  const thumbnail = photoId ? (
    <Photo
      photoId={photoId}
      size="thumbnail"
      label={t('field.title')}
      className="h-12 w-12 rounded-sm"
    />
  ) : null;

  return (
    <View>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          onPress={() => onPress()}
          className="min-h-[72px] flex-1 flex-row items-center gap-3 self-stretch p-3 active:bg-inset">
          <View className="min-w-12 items-center gap-1.5">
            {leading}
            {isPhotoLeading && thumbnail}
          </View>
          <View className="flex-1 gap-0.5">
            <Text className="font-medium" numberOfLines={3}>
              {title}
            </Text>
            {detailText ? <Text variant="caption">{detailText}</Text> : null}
            {error ? <FieldError message={error} /> : null}
          </View>
          {!isPhotoLeading && thumbnail}
        </Pressable>
        {trailing}
      </View>
      {localPhoto && (
        <UploadStatus isCompact photo={localPhoto} className="mx-3 mb-3" />
      )}
    </View>
  );
}
