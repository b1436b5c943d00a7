import History from 'lucide-react-native/icons/history';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {IconTile} from '@/components/ui/IconTile';
import {Text} from '@/components/ui/Text';
import {Photo} from '@/entities/photo/ui/Photo';
import {Notice} from '@/shared/ui/Notice';

import type {ItemDescription} from '../../model/describeDiff';
import {changeAppearances} from '../appearance';
import {FieldRow} from './FieldRow';

interface ComparedPhotoProps {
  caption: string;
  name: string;
  photoId: string | null;
}

function ComparedPhoto({
  caption,
  name,
  photoId,
}: ComparedPhotoProps): ReactElement {
  const {t} = useTranslation('contribution');
  return (
    <View className="flex-1 gap-1">
      <Text variant="caption">{caption}</Text>
      {photoId ? (
        <Photo
          isZoomable
          photoId={photoId}
          size="thumbnail"
          label={t('diff.pin', {name, change: caption})}
          className="aspect-square w-full rounded-md"
        />
      ) : (
        <View className="aspect-square w-full items-center justify-center rounded-md border border-dashed border-outline">
          <Text variant="caption">{t('diff.noPhoto')}</Text>
        </View>
      )}
    </View>
  );
}

export function ItemCard({item}: {item: ItemDescription}): ReactElement {
  const {t} = useTranslation(['contribution', 'building']);
  const {icon, title, subtitle, kind, text, photoId, previousPhotoId} = item;
  const appearance = kind && changeAppearances[kind];

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <IconTile icon={icon} tone={appearance?.tone} />
        <View className="min-w-[40%] flex-1">
          <Text variant="strong" className="font-bold">
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {appearance && (
          <View>
            <Badge {...appearance} label={t(`diff.kinds.${kind}`)} />
          </View>
        )}
      </View>
      {item.isRevert && (
        <Notice tone="warning" icon={History} message={t('diff.revert')} />
      )}
      {text ? (
        <Text className={kind === 'removed' ? 'text-muted line-through' : ''}>
          {text}
        </Text>
      ) : null}
      {item.fields.map(field => (
        <FieldRow key={field.label} {...field} />
      ))}
      {previousPhotoId !== undefined && (
        <View className="flex-row gap-3">
          <ComparedPhoto
            caption={t('diff.before')}
            name={title}
            photoId={previousPhotoId}
          />
          <ComparedPhoto
            caption={t('diff.after')}
            name={title}
            photoId={photoId}
          />
        </View>
      )}
      {previousPhotoId === undefined && photoId && (
        <Photo
          isZoomable
          photoId={photoId}
          size="thumbnail"
          label={t('building:photoOf', {name: title})}
          className="h-24 w-32 rounded-md"
        />
      )}
    </Card>
  );
}
