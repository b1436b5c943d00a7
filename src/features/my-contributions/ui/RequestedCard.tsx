import {useNavigation} from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {IconButton} from '@/components/ui/IconButton';
import {createAddressReference} from '@/entities/contribution/model/createAddressReference';
import {ContributionHeading} from '@/entities/contribution/ui/ContributionHeading';
import {Note} from '@/entities/contribution/ui/Note';
import {useHasRole} from '@/entities/session/model/useSession';
import type {Schemas} from '@/shared/api/types';

import {CardFooter} from './CardFooter';

interface RequestedCardProps {
  address: Schemas['RequestedAddress'];
  onDismiss: () => void;
}

export function RequestedCard({
  address,
  onDismiss,
}: RequestedCardProps): ReactElement {
  const {t} = useTranslation('myContributions');
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const {
    formattedAddress,
    hasDirections,
    requesterCount: count,
    notes,
  } = address;

  // The button is the card's sibling: a screen reader cannot reach a nested one.
  return (
    <View>
      <Card
        className="gap-3"
        onPress={() =>
          navigation.navigate('ContributionEditor', {
            address: createAddressReference(address),
          })
        }>
        <View className={isAdmin ? 'pr-8' : undefined}>
          <ContributionHeading
            kind={hasDirections ? 'report' : 'request'}
            formattedAddress={formattedAddress}
            createdAt={address.lastRequestedAt}
          />
        </View>
        {notes.map((note, index) => (
          <Note key={index} text={note} />
        ))}
        <CardFooter
          actionLabel={hasDirections ? t('requested.fix') : t('requested.add')}>
          <Badge icon={Users} label={t('requested.requesterCount', {count})} />
        </CardFooter>
      </Card>
      {isAdmin && (
        <IconButton
          icon={X}
          color="muted"
          className="absolute right-1 top-1"
          label={t('dismissal.action', {address: formattedAddress})}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
