import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {formatAge} from '@/shared/lib/format';
import {useDevice} from '@/shared/storage/device';
import {Notice} from '@/shared/ui/Notice';
import {RowGroup, Section} from '@/shared/ui/Section';
import {SheetFooter} from '@/shared/ui/SheetBody';

import type {QueueEntry} from '../model/types';
import {useMutationQueue, useQueueSnapshot} from '../model/useMutationQueue';
import {RefusedChange} from './RefusedChange';

const MAX_WAITING_ROW_COUNT = 20;

function WaitingChange({entry}: {entry: QueueEntry}): ReactElement {
  const {clock} = useDevice();
  const {title, detail} = useMutationQueue()
    .getHandler(entry.type)
    .type.describe(entry.payload);

  return (
    <View className="px-4 py-3">
      <Text className="font-medium">{title}</Text>
      {detail ? (
        <Text variant="caption" numberOfLines={3} className="text-content">
          {detail}
        </Text>
      ) : null}
      <Text variant="caption">{formatAge(entry.createdAt, clock.now())}</Text>
    </View>
  );
}

export function UnsentChanges({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation('sync');
  const queue = useMutationQueue();
  const {entries, unreadableCount} = useQueueSnapshot();
  const refused = entries.filter(({refusal}) => refusal);
  const waiting = entries.filter(({refusal}) => !refusal);
  const hiddenCount = waiting.length - MAX_WAITING_ROW_COUNT;

  if (entries.length + unreadableCount === 0) {
    return <Notice tone="success" icon={CircleCheck} message={t('allSent')} />;
  }

  return (
    <>
      {unreadableCount > 0 && (
        <Notice
          tone="danger"
          message={t('unreadableCount', {count: unreadableCount})}
          action={{
            label: t('discard'),
            onPress: () => queue.discardUnreadable(),
          }}
        />
      )}
      {refused.length > 0 && (
        <Section title={t('refusedSection')}>
          {refused.map(entry => (
            <RefusedChange key={entry.id} entry={entry} onClose={onClose} />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <>
          <Text className="text-muted">{t('waitingHint')}</Text>
          <Section
            title={t('waitingSection')}
            footer={
              hiddenCount > 0 ? t('moreCount', {count: hiddenCount}) : undefined
            }>
            <RowGroup>
              {waiting.slice(0, MAX_WAITING_ROW_COUNT).map(entry => (
                <WaitingChange key={entry.id} entry={entry} />
              ))}
            </RowGroup>
          </Section>
          <SheetFooter>
            <Button
              variant="soft"
              icon={RefreshCw}
              label={t('sendNow')}
              onPress={() => queue.start()}
            />
          </SheetFooter>
        </>
      )}
    </>
  );
}
