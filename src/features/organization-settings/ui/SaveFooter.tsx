import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {getErrorMessage} from '@/shared/api/ApiError';
import {Notice} from '@/shared/ui/Notice';
import {UnsavedChangesGuard} from '@/shared/ui/UnsavedChangesGuard';

import type {SaveState} from '../model/useSaveOrganization';

interface SaveFooterProps {
  form: {isDirty: boolean; save: () => void; saveState: SaveState};
  isDisabled?: boolean;
}

export function SaveFooter({form, isDisabled}: SaveFooterProps): ReactElement {
  const {t} = useTranslation();
  const {isSaving, isSaved, error} = form.saveState;
  return (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('actions.save')}
        isDisabled={isDisabled || !form.isDirty}
        isLoading={isSaving}
        onPress={form.save}
      />
      <UnsavedChangesGuard isActive={form.isDirty && !isSaved} />
    </>
  );
}
