import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {createUnchangedDiff} from '@/entities/contribution/model/diffContribution';
import {toBuildingData} from '@/entities/contribution/model/toBuildingData';
import type {SubmissionEntry} from '@/entities/contribution/model/useQueuedSubmission';
import {useLocalPhotoUris} from '@/entities/photo/capture/model/useLocalPhotoUris';
import {LocalPhotoUrisContext} from '@/entities/photo/ui/Photo';
import {useMutationQueue} from '@/shared/mutation-queue/model/useMutationQueue';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';

import {summarizeEntry} from '../model/contributionSummary';
import {CorrectButton} from './CorrectButton';
import {DetailLayout} from './DetailLayout';

/** A contribution that is still in this phone's queue. */
export function UnsentDetail({entry}: {entry: SubmissionEntry}): ReactElement {
  const {t} = useTranslation(['myContributions', 'common']);
  const navigation = useNavigation();
  const queue = useMutationQueue();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const {submission, localPhotos} = entry.payload;
  const photoUris = useLocalPhotoUris(localPhotos);
  const diff = useMemo(
    () =>
      submission.type === 'request'
        ? null
        : createUnchangedDiff(toBuildingData(submission.payload)),
    [submission],
  );

  const footer = (
    <>
      <View className="flex-row gap-2">
        <Button
          variant="danger"
          className="flex-1"
          label={t('detail.discard')}
          onPress={() => setIsDiscarding(true)}
        />
        <Button
          variant="secondary"
          className="flex-1"
          label={t('common:actions.retry')}
          onPress={() => queue.retry(entry.id)}
        />
      </View>
      {entry.refusal && diff && <CorrectButton contributionId={entry.id} />}
    </>
  );

  return (
    <LocalPhotoUrisContext value={photoUris}>
      <DetailLayout
        summary={summarizeEntry(entry)}
        diff={diff}
        footer={footer}
      />
      <ConfirmSheet
        isOpen={isDiscarding}
        onClose={() => setIsDiscarding(false)}
        title={t('discarding.title')}
        message={t('discarding.message')}
        confirmLabel={t('discarding.confirm')}
        onConfirm={() => {
          navigation.goBack();
          queue.discard(entry.id);
        }}
      />
    </LocalPhotoUrisContext>
  );
}
