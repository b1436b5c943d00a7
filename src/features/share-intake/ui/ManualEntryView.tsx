import {yupResolver} from '@hookform/resolvers/yup';
import ImageOff from 'lucide-react-native/icons/image-off';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';

import {findTypedCandidates, manualFormSchema} from '../model/addressText';
import type {AddressCandidates} from '../model/extractAddressCandidates';
import type {SharedText} from '../model/useSharedText';

/** A native text input lags with much more. */
const MAX_PREFILL_LENGTH = 5000;

interface ManualEntryViewProps {
  source: ReactNode;
  sharedText: SharedText;
  onSubmit: (candidates: AddressCandidates) => void;
}

function getReason({
  status,
  text,
}: SharedText): 'unreadable' | 'tooLong' | 'noText' | 'notFound' {
  if (status === 'unreadable' || status === 'tooLong') {
    return status;
  }
  return text.trim() === '' ? 'noText' : 'notFound';
}

export function ManualEntryView({
  source,
  sharedText,
  onSubmit,
}: ManualEntryViewProps): ReactElement {
  const {t} = useTranslation('shareIntake');
  const [hasFocusedField, setHasFocusedField] = useState(false);
  const text = sharedText.text.trim();
  const {control, handleSubmit} = useForm({
    defaultValues: {text: text.slice(0, MAX_PREFILL_LENGTH)},
    resolver: yupResolver(manualFormSchema),
  });
  const submit = handleSubmit(values =>
    onSubmit(findTypedCandidates(values.text)),
  );
  const reason = getReason(sharedText);
  const isUnreadable = reason === 'unreadable';
  const title = t(`manual.${reason}.title`);
  const message = t(`manual.${reason}.message`);
  const retryAction = isUnreadable
    ? {label: t('manual.retry'), onPress: sharedText.retry}
    : undefined;
  useAnnouncement(title);

  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('manual.submit')} onPress={submit} />}>
      {/* The illustration would push the field under the keyboard. */}
      {hasFocusedField ? (
        <Notice title={title} message={message} action={retryAction} />
      ) : (
        <EmptyState
          className="grow-0 px-0 pb-0 pt-2"
          icon={isUnreadable ? ImageOff : SearchX}
          title={title}
          message={message}
          action={retryAction}
        />
      )}
      <FormTextField
        control={control}
        name="text"
        label={t('manual.label')}
        placeholder={t('manual.placeholder')}
        hint={
          text.length > MAX_PREFILL_LENGTH ? t('manual.shortened') : undefined
        }
        multiline
        autoCorrect={false}
        autoCapitalize="words"
        onFocus={() => setHasFocusedField(true)}
        style={{maxHeight: 160}}
      />
      {source}
    </Screen>
  );
}
