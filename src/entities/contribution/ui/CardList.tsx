import {FlashList} from '@shopify/flash-list';
import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {useIsOnline} from '@/shared/lib/useIsOnline';
import {useRefetchOnFocus} from '@/shared/lib/useRefetchOnFocus';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Notice} from '@/shared/ui/Notice';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

interface CardListProps<Item> {
  /** Gives the loading and error states, the refresh and the further pages. */
  query: UseQueryResult | UseInfiniteQueryResult;
  /** May include items from the phone, which show even when `query` fails. */
  items: Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

export function CardList<Item>({
  query,
  items,
  getKey,
  renderCard,
  emptyState,
}: CardListProps<Item>): ReactElement {
  const {t} = useTranslation(['contribution', 'common']);
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pages = 'fetchNextPage' in query ? query : null;
  useRefetchOnFocus(query.refetch);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (pages?.hasNextPage) {
      pages.fetchNextPage({cancelRefetch: false});
    }
  }

  function renderRetryNotice(
    message: string,
    onPress: () => void,
  ): ReactElement {
    const action = {label: t('common:actions.retry'), onPress};
    return (
      <Notice
        tone="warning"
        className="mb-3"
        message={message}
        action={action}
      />
    );
  }

  function renderFooter(): ReactElement | null {
    if (pages?.isFetchNextPageError && !pages.isFetching) {
      return renderRetryNotice(t('list.loadMoreFailed'), loadNextPage);
    }
    return query.isPending || pages?.hasNextPage ? (
      <SkeletonRows rowCount={1} />
    ) : null;
  }

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={{flexGrow: 1, paddingVertical: 8}}>
        {query.isPending && <SkeletonRows rowCount={6} />}
        {query.isError && <ErrorState error={query.error} onRetry={refresh} />}
        {query.isSuccess && emptyState}
      </ScrollView>
    );
  }

  // Offline, the screen's banner already says that the list may be old.
  const hasRefreshFailed =
    isOnline && query.isError && !pages?.isFetchNextPageError;
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({item}) => <View className="pb-3">{renderCard(item)}</View>}
      contentContainerStyle={{padding: 16, paddingBottom: 4}}
      // New items belong at the top, in view.
      maintainVisibleContentPosition={{disabled: true}}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        hasRefreshFailed
          ? renderRetryNotice(t('list.refreshFailed'), refresh)
          : null
      }
      ListFooterComponent={renderFooter()}
    />
  );
}
