import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {
  MAX_QUERY_LENGTH,
  useAddressSearch,
} from '@/entities/building/api/useAddressSearch';
import {createTypedResult} from '@/entities/building/model/searchCachedBuildings';
import type {SearchResult} from '@/entities/building/model/types';
import {AddressRow} from '@/entities/building/ui/AddressRow';
import {getStopLimitError} from '@/entities/stop-list/model/formatStop';
import type {StopInput} from '@/entities/stop-list/model/types';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Notice} from '@/shared/ui/Notice';
import {SearchField} from '@/shared/ui/SearchField';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

interface StopSearchProps {
  stopCount: number;
  onAdd: (input: StopInput) => boolean;
}

export function StopSearch({stopCount, onAdd}: StopSearchProps): ReactElement {
  const {t} = useTranslation('stopLists');
  const [text, setText] = useState('');
  const search = useAddressSearch(text);
  const limitError = getStopLimitError(stopCount, 1);
  // The typed row follows the field, because results lag behind it.
  const results = [
    ...search.results.filter(({buildingId}) => buildingId !== null),
    createTypedResult(text.trim()),
  ];

  function addResult(result: SearchResult): void {
    if (onAdd({text: result.formattedAddress, result})) {
      setText('');
    }
  }

  function renderResults(): ReactElement {
    switch (search.status) {
      case 'idle':
        return (
          <EmptyState
            icon={Search}
            title={t('add.searchTitle')}
            message={t('add.searchMessage')}
          />
        );
      case 'loading':
        return <SkeletonRows rowCount={3} />;
      case 'error':
        return <ErrorState error={search.error} onRetry={search.refetch} />;
      case 'success':
        return (
          <View className="-mx-4 border-t border-border bg-card">
            {results.map(result => (
              <View
                key={result.buildingId ?? 'typed'}
                className="border-b border-border">
                <AddressRow
                  address={result}
                  isBadgeHidden={result.buildingId === null}
                  trailing={<Icon icon={Plus} color="brand-text" />}
                  onPress={() => addResult(result)}
                />
              </View>
            ))}
          </View>
        );
    }
  }

  if (limitError) {
    return <Notice tone="warning" message={limitError} />;
  }
  return (
    <>
      <SearchField
        autoFocus
        label={t('add.searchLabel')}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {renderResults()}
      {search.isOffline && <Notice message={t('add.offlineSearch')} />}
    </>
  );
}
