import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {getErrorMessage} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/types';
import {Notice} from '@/shared/ui/Notice';

import {useMemberActions} from '../model/useMemberActions';
import {MemberStatus} from './MemberStatus';
import {RolePicker} from './RolePicker';

interface MemberActionsProps {
  member: Schemas['Member'];
  onDone: () => void;
}

/** The content of a member's sheet. A confirmation replaces it in place. */
export function MemberActions({
  member,
  onDone,
}: MemberActionsProps): ReactElement {
  const {t} = useTranslation(['organizationSettings', 'common']);
  const actions = useMemberActions(member, onDone);
  const {confirmation, error, removal} = actions;
  const errorNotice = error && (
    <Notice tone="danger" message={getErrorMessage(error)} />
  );

  if (confirmation) {
    return (
      <>
        <Text className="text-muted">
          {t(`member.${confirmation}.message`)}
        </Text>
        {errorNotice}
        <View className="gap-2">
          <Button
            variant="danger"
            className="min-h-14"
            label={t(`member.${confirmation}.confirm`)}
            isLoading={actions.isConfirming}
            onPress={actions.confirm}
          />
          <Button
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={() => actions.setConfirmation(null)}
          />
        </View>
      </>
    );
  }

  return (
    <>
      <View className="-mt-3">
        {member.displayName !== null && (
          <Text className="text-muted">{member.email}</Text>
        )}
        <MemberStatus member={member} />
      </View>
      {errorNotice}
      <RolePicker value={actions.role} onChange={actions.selectRole} />
      <View className="gap-2">
        {member.status === 'invited' && (
          <Button
            variant="soft"
            icon={Send}
            label={t('member.resend')}
            isLoading={actions.isResending}
            onPress={actions.resendInvitation}
          />
        )}
        <Button
          variant="danger"
          icon={UserMinus}
          label={t(`member.${removal}.action`)}
          onPress={() => actions.setConfirmation(removal)}
        />
      </View>
    </>
  );
}
