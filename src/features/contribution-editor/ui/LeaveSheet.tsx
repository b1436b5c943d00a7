import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {Sheet} from '@/shared/ui/Sheet';
import {SheetFooter} from '@/shared/ui/SheetBody';

import type {Editor} from '../model/useEditor';

interface LeaveSheetProps {
  editor: Editor;
  isOpen: boolean;
  onClose: () => void;
}

export function LeaveSheet({
  editor,
  isOpen,
  onClose,
}: LeaveSheetProps): ReactElement {
  const {t} = useTranslation('contributionEditor');
  const outcome = editor.hasSaveFailed ? 'unsaved' : 'saved';

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`leave.${outcome}.title`)}>
      <Text className="text-muted">{t(`leave.${outcome}.message`)}</Text>
      <SheetFooter>
        <Button
          label={t(`leave.${outcome}.keep`)}
          onPress={() => closeAndRun(editor.leave)}
        />
        <Button
          variant="danger"
          label={t('leave.discard')}
          onPress={() => closeAndRun(editor.discard)}
        />
      </SheetFooter>
    </Sheet>
  );
}
