import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '@/components/ui/Text';
import {useAddressSearch} from '@/entities/building/api/useAddressSearch';
import type {SearchResult} from '@/entities/building/model/types';
import {AddressRow} from '@/entities/building/ui/AddressRow';
import {ErrorState} from '@/shared/ui/ErrorState';
import {RowGroup} from '@/shared/ui/Section';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

interface MatchListProps {
  text: string;
  onSelect: (address: SearchResult) => void;
}

export function MatchList({text, onSelect}: MatchListProps): ReactElement {
  const {t} = useTranslation('shareIntake');
  const {status, results, isOffline, error, refetch} = useAddressSearch(text);

  if (status === 'error') {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    <>
      <Text className="text-muted">
        {isOffline
          ? t('matches.offlineHint', {text})
          : t('matches.hint', {text})}
      </Text>
      {status === 'success' ? (
        <RowGroup>
          {results.map(result => (
            <AddressRow
              key={result.buildingId ?? 'typed'}
              address={result}
              isBadgeHidden={isOffline && result.buildingId === null}
              onPress={() => onSelect(result)}
            />
          ))}
        </RowGroup>
      ) : (
        <SkeletonRows rowCount={2} />
      )}
    </>
  );
}
