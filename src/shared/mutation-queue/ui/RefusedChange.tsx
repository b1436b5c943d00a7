import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {FieldError} from '@/components/ui/FieldError';
import {Text} from '@/components/ui/Text';

import type {QueueEntry} from '../model/types';
import {useMutationQueue} from '../model/useMutationQueue';

interface RefusedChangeProps {
  entry: QueueEntry;
  onClose: () => void;
}

export function RefusedChange({
  entry,
  onClose,
}: RefusedChangeProps): ReactElement {
  const {t} = useTranslation(['sync', 'common']);
  const queue = useMutationQueue();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {type, EditAction} = queue.getHandler(entry.type);
  const {title, detail} = type.describe(entry.payload);

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text className="font-bold">{title}</Text>
        {entry.refusal && <FieldError message={entry.refusal.message} />}
        {detail ? (
          <Text selectable variant="caption" className="text-content">
            {detail}
          </Text>
        ) : null}
      </View>
      {isConfirmingDiscard ? (
        <View key="confirm" className="gap-2">
          <Text className="font-medium">{t('discardQuestion')}</Text>
          <Button
            variant="danger"
            label={t('discardConfirm')}
            onPress={() => queue.discard(entry.id)}
          />
          <Button
            variant="secondary"
            label={t('keep')}
            onPress={() => setIsConfirmingDiscard(false)}
          />
        </View>
      ) : (
        <View key="actions" className="gap-2">
          {EditAction && <EditAction entryId={entry.id} onClose={onClose} />}
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="secondary"
              className="grow"
              label={t('common:actions.retry')}
              onPress={() => queue.retry(entry.id)}
            />
            <Button
              variant="danger"
              className="grow"
              label={t('discard')}
              onPress={() => setIsConfirmingDiscard(true)}
            />
          </View>
        </View>
      )}
    </Card>
  );
}
