import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import {useBuilding} from '@/entities/building/api/buildingQueries';
import {useToast} from '@/shared/ui/Toast';

import {useRequestStatus} from '../api/contributionQueries';
import type {RequestSubject} from './types';
import {useQueuedSubmissions} from './useQueuedSubmission';
import {useSubmitContribution} from './useSubmitContribution';

interface DataRequest {
  status: 'none' | 'queued' | 'requested';
  requestData: () => void;
}

export function useDataRequest({
  buildingId,
  formattedAddress,
}: RequestSubject): DataRequest {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const submit = useSubmitContribution();
  const addressText = buildingId ? null : formattedAddress;
  // The screen already has the building, which answers while the status loads.
  const building = useBuilding(buildingId).data;
  const serverStatus = useRequestStatus({buildingId, formattedAddress}).data;
  const isQueued = useQueuedSubmissions().some(
    ({payload: {submission}, refusal}) =>
      !refusal &&
      submission.type === 'request' &&
      (buildingId
        ? submission.buildingId === buildingId
        : submission.addressText === addressText),
  );

  function requestData(): void {
    try {
      submit({
        submission: {
          id: createUuid(),
          type: 'request',
          baseVersion: 0,
          buildingId,
          addressText,
        },
        formattedAddress,
      });
    } catch {
      showToast({message: t('errors.storageFull')});
    }
  }

  if ((serverStatus ?? building)?.isRequested) {
    return {status: 'requested', requestData};
  }
  return {status: isQueued ? 'queued' : 'none', requestData};
}
