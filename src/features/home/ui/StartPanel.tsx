import {useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useOfflineBuildingIds} from '@/entities/building/model/useCachedBuildings';
import {useRecentAddresses} from '@/entities/building/model/useRecentAddresses';
import {AddressRow} from '@/entities/building/ui/AddressRow';
import type {StopInList} from '@/entities/stop-list/model/useStop';
import {getStopRouteParams} from '@/entities/stop-list/model/useStopNavigation';
import {StopSummary} from '@/entities/stop-list/ui/StopSummary';
import type {AddressReference} from '@/shared/navigation/routes';
import {Notice} from '@/shared/ui/Notice';

import {useLocationAccess} from '../model/useLocationAccess';

interface StartPanelProps {
  nextStop: StopInList | null;
  onOpenAddress: (address: AddressReference) => void;
}

/** What the sheet shows before a search: the next stop and recent addresses. */
export function StartPanel({
  nextStop,
  onOpenAddress,
}: StartPanelProps): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {isDenied, requestAccess} = useLocationAccess();
  const recentAddresses = useRecentAddresses();
  const offlineBuildingIds = useOfflineBuildingIds();

  return (
    <View className="gap-4">
      {isDenied && (
        <Notice
          className="mx-4"
          tone="neutral"
          icon={LocateOff}
          message={t('locationOff')}
          action={{label: t('turnOnLocation'), onPress: requestAccess}}
        />
      )}
      {nextStop && (
        <Card
          className="mx-4 flex-row items-center gap-3 border-brand-text"
          onPress={() =>
            navigation.navigate(
              'AddressDetail',
              getStopRouteParams(nextStop.reference.listId, nextStop.stop),
            )
          }>
          <View className="flex-1">
            <StopSummary {...nextStop} />
          </View>
          <View className="h-12 w-12 items-center justify-center rounded-full border border-brand-border bg-brand">
            <Icon icon={ArrowRight} color="on-brand" size={24} />
          </View>
        </Card>
      )}
      {!nextStop && recentAddresses.length === 0 && (
        <View className="gap-1 px-5">
          <Text role="heading" variant="title">
            {t('empty.title')}
          </Text>
          <Text className="text-muted">{t('empty.message')}</Text>
          <Button
            variant="soft"
            className="mt-3"
            icon={ListChecks}
            label={t('planRound')}
            onPress={() => navigation.navigate('Drawer', {screen: 'StopLists'})}
          />
        </View>
      )}
      {recentAddresses.length > 0 && (
        <View>
          <Text role="heading" variant="label" className="px-4">
            {t('recent')}
          </Text>
          {recentAddresses.map(address => (
            // A stored availability may be out of date, except for a saved building.
            <AddressRow
              key={address.formattedAddress}
              address={{...address, availability: 'unlocked'}}
              isBadgeHidden={
                !offlineBuildingIds.has(address.directionsBuildingId ?? '')
              }
              onPress={() => onOpenAddress(address)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
