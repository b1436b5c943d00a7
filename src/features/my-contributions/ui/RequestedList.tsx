import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRequestedAddresses} from '@/entities/contribution/api/contributionQueries';
import {CardList} from '@/entities/contribution/ui/CardList';
import type {Schemas} from '@/shared/api/types';
import {EmptyState} from '@/shared/ui/EmptyState';

import {DismissalSheet} from './DismissalSheet';
import {RequestedCard} from './RequestedCard';

interface Dismissal {
  address: Schemas['RequestedAddress'];
  isOpen: boolean;
}

export function RequestedList(): ReactElement {
  const {t} = useTranslation('myContributions');
  const query = useRequestedAddresses();
  const [dismissal, setDismissal] = useState<Dismissal | null>(null);

  return (
    <>
      <CardList
        query={query}
        items={query.data ?? []}
        getKey={address => address.id}
        renderCard={address => (
          <RequestedCard
            address={address}
            onDismiss={() => setDismissal({address, isOpen: true})}
          />
        )}
        emptyState={
          <EmptyState
            icon={MessageSquarePlus}
            title={t('requested.emptyTitle')}
            message={t('requested.emptyMessage')}
          />
        }
      />
      {dismissal && (
        <DismissalSheet
          key={dismissal.address.id}
          {...dismissal}
          onClose={() => setDismissal({...dismissal, isOpen: false})}
        />
      )}
    </>
  );
}
