import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {useAccountQuery} from '@/entities/session/api/useAccountQuery';
import {DeleteAccountSheet} from '@/entities/session/ui/DeleteAccountSheet';
import {getErrorMessage} from '@/shared/api/ApiError';
import {EmptyState} from '@/shared/ui/EmptyState';
import {useToast} from '@/shared/ui/Toast';

import {EntryLayout} from './EntryLayout';
import {SignOutButton} from './SignOutButton';

export function NoAccessScreen(): ReactElement {
  const {t} = useTranslation(['signIn', 'settings']);
  const {showToast} = useToast();
  const {data: account, isFetching, refetch} = useAccountQuery();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  async function checkAgain(): Promise<void> {
    const {data, error} = await refetch();
    if (error || data?.memberships.length === 0) {
      showToast({
        message: error ? getErrorMessage(error) : t('noAccess.stillNone'),
      });
    }
  }

  return (
    <EntryLayout>
      <EmptyState
        className="p-0"
        icon={MailQuestionMark}
        title={t('noAccess.title')}
        message={t('noAccess.message', {email: account?.user.email ?? ''})}
      />
      <View className="gap-2">
        <Button
          label={t('noAccess.checkAgain')}
          isLoading={isFetching}
          onPress={checkAgain}
        />
        <SignOutButton />
        <Button
          variant="plain"
          label={t('settings:account.delete')}
          onPress={() => setIsDeletionOpen(true)}
        />
      </View>
      <DeleteAccountSheet
        isOpen={isDeletionOpen}
        onClose={() => setIsDeletionOpen(false)}
      />
    </EntryLayout>
  );
}
