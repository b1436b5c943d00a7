import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import type {Building} from '@/entities/building/model/types';
import {useIsOnline} from '@/shared/lib/useIsOnline';
import {useToast} from '@/shared/ui/Toast';

import {useSubmitContribution} from '../model/useSubmitContribution';
import {NoteSheet} from './NoteSheet';

interface ReportProblemSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The building whose directions are wrong. */
  building: Pick<Building, 'id' | 'formattedAddress'>;
}

export function ReportProblemSheet({
  building,
  ...sheet
}: ReportProblemSheetProps): ReactElement {
  const {t} = useTranslation(['contribution', 'common']);
  const {showToast} = useToast();
  const isOnline = useIsOnline();
  const submit = useSubmitContribution();
  const [isStorageFull, setIsStorageFull] = useState(false);

  function sendReport(authorNote: string): boolean {
    try {
      submit({
        submission: {
          id: createUuid(),
          type: 'request',
          buildingId: building.id,
          authorNote,
        },
        formattedAddress: building.formattedAddress,
      });
    } catch {
      setIsStorageFull(true);
      return false;
    }
    setIsStorageFull(false);
    showToast({message: isOnline ? t('report.sent') : t('report.queued')});
    return true;
  }

  return (
    <NoteSheet
      {...sheet}
      title={t('report.title')}
      message={t('report.message')}
      label={t('report.label')}
      placeholder={t('report.placeholder')}
      submitLabel={t('report.submit')}
      errorMessage={isStorageFull ? t('common:errors.storageFull') : null}
      onSubmit={sendReport}
    />
  );
}
