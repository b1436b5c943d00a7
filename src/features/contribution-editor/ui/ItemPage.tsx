import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {FieldError} from '@/components/ui/FieldError';
import {IconButton} from '@/components/ui/IconButton';
import {formatDraftAddress} from '@/entities/contribution/model/formatDraftAddress';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Screen} from '@/shared/ui/Screen';

import type {Editor} from '../model/useEditor';
import {useFocusedBackHandler} from '../model/useFocusedBackHandler';
import {SaveFailedNotice} from './DraftNotices';

interface ItemPageProps {
  editor: Editor;
  title: string;
  onBack: () => void;
  onDone: () => void;
  /** True after Done was refused, until the fields are valid. */
  hasErrors: boolean;
  deletion: {
    label: string;
    title: string;
    message: string;
    onConfirm: () => void;
  };
  children: ReactNode;
}

/** The frame of the marker and step forms. Their edits are already in the draft. */
export function ItemPage({
  editor,
  title,
  onBack,
  onDone,
  hasErrors,
  deletion,
  children,
}: ItemPageProps): ReactElement {
  const {t} = useTranslation(['common', 'contributionEditor']);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  useFocusedBackHandler(onBack);

  return (
    <Screen
      title={title}
      subtitle={formatDraftAddress(editor.draft)}
      onBack={onBack}
      actions={
        <IconButton
          variant="header"
          icon={Trash2}
          label={deletion.label}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      }
      footer={
        <>
          {hasErrors && (
            <FieldError message={t('contributionEditor:errors.seeAbove')} />
          )}
          <Button label={t('actions.done')} onPress={onDone} />
        </>
      }>
      <SaveFailedNotice editor={editor} />
      {children}
      <ConfirmSheet
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
        title={deletion.title}
        message={deletion.message}
        confirmLabel={t('actions.delete')}
        onConfirm={deletion.onConfirm}
      />
    </Screen>
  );
}
