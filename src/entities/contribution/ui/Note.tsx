import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';

interface NoteProps {
  text: string;
  authorName?: string;
  numberOfLines?: number;
}

/** What an author or a reviewer wrote. */
export function Note({
  text,
  authorName,
  numberOfLines,
}: NoteProps): ReactElement {
  const {t} = useTranslation('contribution');
  return (
    <View className="gap-0.5 rounded-md bg-inset px-3.5 py-3">
      {authorName ? (
        <Text variant="caption" className="font-medium">
          {t('noteFrom', {name: authorName})}
        </Text>
      ) : null}
      <Text numberOfLines={numberOfLines}>{text}</Text>
    </View>
  );
}
