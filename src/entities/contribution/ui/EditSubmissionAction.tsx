import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {useHasRole} from '@/entities/session/model/useSession';
import type {EditActionProps} from '@/shared/mutation-queue/model/types';

import {useQueuedSubmission} from '../model/useQueuedSubmission';

/** Opens a refused building or edit in the editor. */
export function EditSubmissionAction({
  entryId,
  onClose,
}: EditActionProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isContributor = useHasRole('contributor');
  const submission = useQueuedSubmission(entryId)?.payload.submission;

  if (!isContributor || !submission || submission.type === 'request') {
    return null;
  }
  return (
    <Button
      variant="secondary"
      label={t('actions.edit')}
      onPress={() => {
        onClose();
        navigation.navigate('ContributionEditor', {contributionId: entryId});
      }}
    />
  );
}
