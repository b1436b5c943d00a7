import {useNavigation} from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import type {Draft} from '@/entities/contribution/model/draft';
import {formatDraftAddress} from '@/entities/contribution/model/formatDraftAddress';
import {ContributionHeading} from '@/entities/contribution/ui/ContributionHeading';
import {useDevice} from '@/shared/storage/device';

import {CardFooter} from './CardFooter';

export function DraftCard({draft}: {draft: Draft}): ReactElement {
  const {t} = useTranslation('myContributions');
  const navigation = useNavigation();
  const {clock} = useDevice();

  return (
    <Card
      className="gap-3"
      onPress={() =>
        navigation.navigate('ContributionEditor', {draftId: draft.id})
      }>
      <ContributionHeading
        kind={draft.type}
        formattedAddress={formatDraftAddress(draft)}
        createdAt={draft.updatedAt ?? clock.now()}
      />
      <CardFooter actionLabel={t('draft.continue')}>
        <Badge icon={FilePen} label={t('draft.status')} />
      </CardFooter>
    </Card>
  );
}
