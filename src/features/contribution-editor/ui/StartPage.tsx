import {useNavigation} from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {
  MAX_QUERY_LENGTH,
  useAddressSearch,
} from '@/entities/building/api/useAddressSearch';
import {splitAddress} from '@/entities/building/model/splitAddress';
import {AddressRow} from '@/entities/building/ui/AddressRow';
import {formatDraftAddress} from '@/entities/contribution/model/formatDraftAddress';
import {useDrafts} from '@/entities/contribution/model/useDrafts';
import {formatAge} from '@/shared/lib/format';
import type {RootScreenProps} from '@/shared/navigation/routes';
import {useDevice} from '@/shared/storage/device';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {SearchField} from '@/shared/ui/SearchField';
import {RowGroup, Section} from '@/shared/ui/Section';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import type {EditorParams} from '../model/useInitialDraft';

/** Chooses the address to work on, or a draft to continue. */
export function StartPage(): ReactElement {
  const {t} = useTranslation('contributionEditor');
  const navigation =
    useNavigation<RootScreenProps<'ContributionEditor'>['navigation']>();
  const [text, setText] = useState('');
  const search = useAddressSearch(text);

  function openEditor(params: EditorParams): void {
    Keyboard.dismiss();
    navigation.push('ContributionEditor', params);
  }

  return (
    <Screen title={t('titles.new_building')}>
      <SearchField
        label={t('start.search')}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setText}
      />
      {search.status === 'idle' && (
        <DraftList onOpen={draftId => openEditor({draftId})} />
      )}
      {search.status === 'loading' && <SkeletonRows />}
      {search.status === 'error' && (
        <ErrorState error={search.error} onRetry={search.refetch} />
      )}
      {search.status === 'success' && (
        <RowGroup>
          {search.results.map(address => (
            <AddressRow
              key={address.buildingId ?? 'typed'}
              address={address}
              isBadgeHidden={search.isOffline && !address.buildingId}
              onPress={() => openEditor({address})}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}

function DraftList({
  onOpen,
}: {
  onOpen: (draftId: string) => void;
}): ReactElement {
  const {t} = useTranslation('contributionEditor');
  const {clock} = useDevice();
  const drafts = useDrafts();

  if (drafts.length === 0) {
    return (
      <EmptyState
        icon={HousePlus}
        title={t('start.emptyTitle')}
        message={t('start.emptyMessage')}
      />
    );
  }
  return (
    <Section title={t('start.drafts')} footer={t('start.draftsHint')}>
      <RowGroup>
        {drafts.map(draft => (
          <ListRow
            key={draft.id}
            icon={draft.type === 'edit' ? PencilLine : HousePlus}
            tone="brand"
            title={splitAddress(formatDraftAddress(draft)).title}
            subtitle={[
              t('counts.markers', {count: draft.markers.length}),
              t('counts.steps', {count: draft.steps.length}),
              formatAge(draft.updatedAt ?? clock.now(), clock.now()),
            ].join(' · ')}
            onPress={() => onOpen(draft.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
