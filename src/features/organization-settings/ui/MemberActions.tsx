import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {getErrorMessage} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/types';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Notice} from '@/shared/ui/Notice';
import {SheetFooter} from '@/shared/ui/SheetBody';

import {useMemberActions} from '../model/useMemberActions';
import {MemberStatus} from './MemberStatus';
import {RolePicker} from './RolePicker';

interface MemberActionsProps {
  member: Schemas['Member'];
  onDone: () => void;
}

export function MemberActions({
  member,
  onDone,
}: MemberActionsProps): ReactElement {
  const {t} = useTranslation('organizationSettings');
  const actions = useMemberActions(member, onDone);
  const {confirmation, error, removal} = actions;
  const question = confirmation ?? removal;

  return (
    <>
      <View className="-mt-3">
        {member.displayName !== null && (
          <Text className="text-muted">{member.email}</Text>
        )}
        <MemberStatus member={member} />
      </View>
      {error && !confirmation && (
        <Notice tone="danger" message={getErrorMessage(error)} />
      )}
      <RolePicker value={actions.role} onChange={actions.selectRole} />
      <SheetFooter>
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
      </SheetFooter>
      <ConfirmSheet
        isOpen={confirmation !== null}
        onClose={() => actions.setConfirmation(null)}
        title={t(`member.${question}.title`, {
          name: member.displayName ?? member.email,
        })}
        message={t(`member.${question}.message`)}
        confirmLabel={t(`member.${question}.confirm`)}
        isDestructive={question !== 'promote'}
        isLoading={actions.isConfirming}
        error={error}
        onConfirm={actions.confirm}
      />
    </>
  );
}
