import {useNavigation} from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {getErrorMessage} from '@/shared/api/ApiError';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {UnsavedChangesGuard} from '@/shared/ui/UnsavedChangesGuard';

import {useInvitationForm} from '../model/useInvitationForm';
import {InvitationResults} from './InvitationResults';
import {RolePicker} from './RolePicker';

/** A long pasted list scrolls inside the field, so that the role stays in reach. */
const FIELD_STYLE = {height: 148};

export function InviteMembersScreen(): ReactElement {
  const {t} = useTranslation(['organizationSettings', 'common']);
  const navigation = useNavigation();
  const form = useInvitationForm();
  const {emailCount, error, results} = form;

  if (results) {
    const invalidCount = results.filter(
      ({outcome}) => outcome === 'invalid_email',
    ).length;
    return (
      <Screen
        key="results"
        title={t('invite.title')}
        footer={
          <>
            <Button
              variant="secondary"
              label={t('invite.returnToForm', {count: invalidCount})}
              onPress={form.returnToForm}
            />
            <Button
              label={t('common:actions.done')}
              onPress={navigation.goBack}
            />
          </>
        }>
        <InvitationResults results={results} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('invite.title')}
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button
            icon={Send}
            label={t('invite.send', {count: emailCount})}
            isLoading={form.isSending}
            onPress={form.send}
          />
        </>
      }>
      <FormTextField
        control={form.control}
        name="text"
        label={t('invite.emails')}
        hint={t('invite.hint')}
        placeholder={t('invite.placeholder')}
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={FIELD_STYLE}
      />
      <RolePicker value={form.role} onChange={form.setRole} />
      <UnsavedChangesGuard isActive={emailCount > 0} />
    </Screen>
  );
}
