import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useRequestedAddresses} from '@/entities/contribution/api/contributionQueries';
import {createAddressReference} from '@/entities/contribution/model/createAddressReference';
import {CardList} from '@/entities/contribution/ui/CardList';
import {ContributionHeading} from '@/entities/contribution/ui/ContributionHeading';
import {Note} from '@/entities/contribution/ui/Note';
import type {Schemas} from '@/shared/api/types';
import {EmptyState} from '@/shared/ui/EmptyState';

function RequestedCard({
  address,
}: {
  address: Schemas['RequestedAddress'];
}): ReactElement {
  const {t} = useTranslation('myContributions');
  const navigation = useNavigation();
  const {hasDirections, requesterCount: count, notes} = address;

  return (
    <Card
      className="gap-3"
      onPress={() =>
        navigation.navigate('ContributionEditor', {
          address: createAddressReference(address),
        })
      }>
      <ContributionHeading
        kind={hasDirections ? 'report' : 'request'}
        formattedAddress={address.formattedAddress}
        createdAt={address.lastRequestedAt}
      />
      {notes.map((note, index) => (
        <Note key={index} text={note} />
      ))}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge icon={Users} label={t('requested.requesterCount', {count})} />
        <View className="shrink flex-row items-center gap-0.5">
          <Text className="shrink font-bold text-brand-text">
            {hasDirections ? t('requested.fix') : t('requested.add')}
          </Text>
          <Icon icon={ChevronRight} color="brand-text" size={18} />
        </View>
      </View>
    </Card>
  );
}

export function RequestedList(): ReactElement {
  const {t} = useTranslation('myContributions');
  const query = useRequestedAddresses();

  return (
    <CardList
      query={query}
      items={query.data ?? []}
      getKey={address =>
        address.buildingId ??
        `${address.formattedAddress}/${address.lastRequestedAt}`
      }
      renderCard={address => <RequestedCard address={address} />}
      emptyState={
        <EmptyState
          icon={MessageSquarePlus}
          title={t('requested.emptyTitle')}
          message={t('requested.emptyMessage')}
        />
      }
    />
  );
}
