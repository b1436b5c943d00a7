import {useBottomSheetScrollableCreator} from '@gorhom/bottom-sheet';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Text} from '@/components/ui/Text';
import {
  MIN_QUERY_LENGTH,
  type AddressSearch,
} from '@/entities/building/api/useAddressSearch';
import {AddressRow} from '@/entities/building/ui/AddressRow';
import {useNextStop} from '@/entities/stop-list/model/useStop';
import type {AddressReference} from '@/shared/navigation/routes';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Notice} from '@/shared/ui/Notice';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import {StartPanel} from './StartPanel';

interface HomeSheetProps {
  hasText: boolean;
  search: AddressSearch;
  keyboardHeight: number;
  onOpenAddress: (address: AddressReference) => void;
}

function Divider(): ReactElement {
  return <View className="mx-4 h-px bg-border" />;
}

export function HomeSheet({
  hasText,
  search,
  keyboardHeight,
  onOpenAddress,
}: HomeSheetProps): ReactElement {
  const {t} = useTranslation('home');
  const insets = useSafeAreaInsets();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const nextStop = useNextStop();
  const {status, results, isOffline} = search;

  function renderHeader(): ReactElement {
    switch (status) {
      case 'idle':
        return hasText ? (
          <Text className="px-5 py-2 text-muted">
            {t('keepTyping', {count: MIN_QUERY_LENGTH})}
          </Text>
        ) : (
          <StartPanel nextStop={nextStop} onOpenAddress={onOpenAddress} />
        );
      case 'loading':
        return <SkeletonRows />;
      case 'error':
        return <ErrorState error={search.error} onRetry={search.refetch} />;
      case 'success':
        return isOffline && results[0]?.buildingId === null ? (
          <Notice className="mx-4" tone="neutral" message={t('noSavedMatch')} />
        ) : (
          <Text role="heading" variant="label" className="px-4">
            {isOffline ? t('savedResults') : t('results')}
          </Text>
        );
    }
  }

  return (
    <FlashList
      data={results}
      keyExtractor={result => result.buildingId ?? 'typed'}
      renderItem={({item}) => (
        <AddressRow
          address={item}
          isBadgeHidden={isOffline && item.buildingId === null}
          onPress={() => onOpenAddress(item)}
        />
      )}
      ListHeaderComponent={renderHeader()}
      ItemSeparatorComponent={Divider}
      renderScrollComponent={renderScrollComponent}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingBottom: keyboardHeight + insets.bottom + 16,
      }}
    />
  );
}
