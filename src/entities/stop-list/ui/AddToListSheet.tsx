import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Sheet} from '@/shared/ui/Sheet';

import type {StopInput} from '../model/types';
import {ListPicker} from './ListPicker';

interface AddToListSheetProps {
  isOpen: boolean;
  onClose: () => void;
  addresses: StopInput[];
  onAdded?: (listId: string) => void;
}

export function AddToListSheet({
  isOpen,
  onClose,
  addresses,
  onAdded,
}: AddToListSheetProps): ReactElement {
  const {t} = useTranslation('stopLists');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('addToList.title', {count: addresses.length})}>
      <ListPicker
        addresses={addresses}
        onAdded={listId => {
          onClose();
          onAdded?.(listId);
        }}
      />
    </Sheet>
  );
}
