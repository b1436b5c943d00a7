import {useMutation} from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCacheUsage} from '@/entities/building/model/useCachedBuildings';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {ListRow} from '@/shared/ui/ListRow';
import {RowGroup, Section} from '@/shared/ui/Section';
import {useToast} from '@/shared/ui/Toast';

import {formatByteCount} from '../model/formatByteCount';

export function StorageSection(): ReactElement {
  const {t} = useTranslation('settings');
  const {showToast} = useToast();
  const {buildingCount, byteCount, clear} = useCacheUsage();
  const [isOpen, setIsOpen] = useState(false);
  const clearing = useMutation({
    mutationFn: () => clear(),
    onSuccess() {
      setIsOpen(false);
      showToast({message: t('storage.cleared')});
    },
  });
  const usage = [
    t('storage.buildings', {count: buildingCount}),
    ...(byteCount ? [formatByteCount(byteCount)] : []),
  ];

  return (
    <Section title={t('storage.title')}>
      <RowGroup>
        <ListRow
          icon={HardDrive}
          title={t('storage.clear')}
          subtitle={usage.join(' · ')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('storage.confirmTitle')}
        message={t('storage.confirmMessage')}
        confirmLabel={t('storage.clear')}
        isLoading={clearing.isPending}
        error={clearing.error}
        onConfirm={clearing.mutate}
      />
    </Section>
  );
}
