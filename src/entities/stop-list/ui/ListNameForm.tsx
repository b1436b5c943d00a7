import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_NAME_LENGTH} from '../model/limits';
import {TextForm} from './TextForm';

interface ListNameFormProps {
  /** The name of an existing list. A new list is named after the weekday. */
  currentName?: string;
  onSubmit: (name: string) => void;
}

export function ListNameForm({
  currentName,
  onSubmit,
}: ListNameFormProps): ReactElement {
  const {t} = useTranslation(['stopLists', 'common']);
  return (
    <TextForm
      label={t('name.label')}
      initialText={
        currentName ?? t('name.default', {weekday: dayjs().format('dddd')})
      }
      selectTextOnFocus
      maxLength={MAX_NAME_LENGTH}
      requiredMessage={t('name.required')}
      submitLabel={currentName ? t('common:actions.save') : t('name.create')}
      onSubmit={onSubmit}
    />
  );
}
