import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '@/components/ui/Card';
import {IconTile} from '@/components/ui/IconTile';
import {Text} from '@/components/ui/Text';

/** More than three lines hold, and little enough to lay out at once. */
const EXCERPT_LENGTH = 400;

export function SharedTextCard({text}: {text: string}): ReactElement | null {
  const {t} = useTranslation('shareIntake');
  const excerpt = text.trim().slice(0, EXCERPT_LENGTH).replace(/\n\s+/g, '\n');

  return excerpt === '' ? null : (
    <Card className="flex-row gap-3">
      <IconTile icon={MessageSquareText} />
      <View className="flex-1">
        <Text variant="strong">{t('source.text')}</Text>
        <Text variant="caption" numberOfLines={3}>
          {excerpt}
        </Text>
      </View>
    </Card>
  );
}
