import {yupResolver} from '@hookform/resolvers/yup';
import {useRoute} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {limits} from '@/shared/api/generated/limits';
import {useTrackUnsavedInput} from '@/shared/navigation/unsavedInput';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Notice} from '@/shared/ui/Notice';
import {Sheet} from '@/shared/ui/Sheet';
import {SheetFooter} from '@/shared/ui/SheetBody';

interface NoteFormProps {
  message: string;
  label: string;
  placeholder: string;
  submitLabel: string;
  isDestructive?: boolean;
  errorMessage?: string | null;
  /** Resolves with true when the note is sent, which closes the sheet. */
  onSubmit: (note: string) => boolean | Promise<boolean>;
}

interface NoteSheetProps extends NoteFormProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

/** Asks for a required note. Unsent text is still there when it reopens. */
export function NoteSheet({
  isOpen,
  onClose,
  title,
  onSubmit,
  ...formProps
}: NoteSheetProps): ReactElement {
  const [unsentNote, setUnsentNote] = useState('');
  useTrackUnsavedInput(useRoute().key, unsentNote !== '');

  async function submitNote(note: string): Promise<boolean> {
    const isSent = await onSubmit(note);
    if (isSent) {
      setUnsentNote('');
      onClose();
    }
    return isSent;
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <NoteForm
        {...formProps}
        initialNote={unsentNote}
        onNoteChange={setUnsentNote}
        onSubmit={submitNote}
      />
    </Sheet>
  );
}

function NoteForm({
  message,
  label,
  placeholder,
  submitLabel,
  isDestructive,
  errorMessage,
  initialNote,
  onNoteChange,
  onSubmit,
}: NoteFormProps & {
  initialNote: string;
  onNoteChange: (note: string) => void;
}): ReactElement {
  const {t} = useTranslation('contribution');
  const [isSent, setIsSent] = useState(false);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {note: initialNote},
    resolver: yupResolver(
      object({note: string().trim().required(t('noteRequired'))}),
    ),
  });
  const typedNote = useWatch({control, name: 'note'});

  useEffect(() => onNoteChange(typedNote), [typedNote, onNoteChange]);

  return (
    <>
      <Text className="text-muted">{message}</Text>
      <FormTextField
        control={control}
        name="note"
        label={label}
        placeholder={placeholder}
        multiline
        maxLength={limits.Rejection.note.maxLength}
      />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <SheetFooter>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          className="min-h-14"
          label={submitLabel}
          isLoading={formState.isSubmitting || isSent}
          onPress={handleSubmit(async ({note}) =>
            setIsSent(await onSubmit(note)),
          )}
        />
      </SheetFooter>
    </>
  );
}
