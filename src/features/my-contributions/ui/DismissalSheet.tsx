import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {splitAddress} from '@/entities/building/model/splitAddress';
import {useDismissRequestedAddress} from '@/entities/contribution/api/contributionMutations';
import {NoteSheet} from '@/entities/contribution/ui/NoteSheet';
import {getErrorMessage} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/types';
import {useToast} from '@/shared/ui/Toast';

interface DismissalSheetProps {
  address: Schemas['RequestedAddress'];
  isOpen: boolean;
  onClose: () => void;
}

export function DismissalSheet({
  address,
  ...sheet
}: DismissalSheetProps): ReactElement {
  const {t} = useTranslation('myContributions');
  const {showToast} = useToast();
  const dismissal = useDismissRequestedAddress(address.id);

  return (
    <NoteSheet
      {...sheet}
      isDestructive
      title={t('dismissal.title')}
      message={t('dismissal.message', {
        address: splitAddress(address.formattedAddress).title,
      })}
      label={t('dismissal.label')}
      placeholder={t('dismissal.placeholder')}
      submitLabel={t('dismissal.submit')}
      errorMessage={dismissal.error && getErrorMessage(dismissal.error)}
      onSubmit={note =>
        dismissal
          .mutateAsync(
            {note},
            {onSuccess: () => showToast({message: t('dismissal.done')})},
          )
          .then(
            () => true,
            () => false,
          )
      }
    />
  );
}
