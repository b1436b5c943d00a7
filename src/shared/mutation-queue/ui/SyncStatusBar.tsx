import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {tones} from '@/components/ui/tones';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {useIsOnline} from '@/shared/lib/useIsOnline';
import {Sheet} from '@/shared/ui/Sheet';

import {useQueueSnapshot} from '../model/useMutationQueue';
import {UnsentChanges} from './UnsentChanges';

/** Hidden while changes go out at once, so that no tap makes the screen jump. */
export function SyncStatusBar(): ReactElement {
  const {t} = useTranslation('sync');
  const {entries, unreadableCount} = useQueueSnapshot();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  const failedCount =
    entries.filter(({refusal}) => refusal).length + unreadableCount;
  const hasFailures = failedCount > 0;
  const isDelayed = entries.some(entry => !isOnline || entry.failureCount > 0);
  const tone = tones[hasFailures ? 'danger' : 'warning'];
  const label = hasFailures
    ? t('failedCount', {count: failedCount})
    : t('waitingCount', {count: entries.length});
  useAnnouncement(hasFailures ? label : null);

  return (
    <>
      {(hasFailures || isDelayed) && (
        <Pressable
          role="button"
          onPress={() => setIsOpen(true)}
          className={`min-h-12 flex-row items-center gap-3 px-4 py-1 active:opacity-70 ${tone.fillClassName}`}>
          <Icon
            icon={hasFailures ? CircleAlert : CloudUpload}
            color={tone.color}
            size={20}
          />
          <Text
            variant="caption"
            className={`flex-1 font-bold ${tone.textClassName}`}>
            {label}
          </Text>
          <Icon icon={ChevronRight} color={tone.color} size={20} />
        </Pressable>
      )}
      <Sheet isOpen={isOpen} onClose={close} title={t('title')}>
        <UnsentChanges onClose={close} />
      </Sheet>
    </>
  );
}
