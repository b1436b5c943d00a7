import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';

import {getErrorMessage} from '../api/ApiError';
import {Notice} from './Notice';
import {Sheet} from './Sheet';
import {SheetFooter} from './SheetBody';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  /** The caller closes the sheet, so that it can wait for a request first. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  isDestructive = true,
  isLoading,
  error,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text className="text-muted">{message}</Text>
      {error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
      <SheetFooter>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          className="min-h-14"
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={t('actions.cancel')}
          onPress={sheet.onClose}
        />
      </SheetFooter>
    </Sheet>
  );
}
