import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useRemoveMember,
  useResendInvitation,
  useSetMemberRole,
} from '@/entities/organization/api/memberQueries';
import {useMember} from '@/entities/session/model/useSession';
import type {Schemas} from '@/shared/api/types';
import {useToast} from '@/shared/ui/Toast';

type Role = Schemas['Role'];
type Removal = 'remove' | 'revoke' | 'leave';

/** The actions that ask first. Each names its group of strings. */
type Confirmation = Removal | 'promote' | 'demoteSelf';

interface MemberActions {
  role: Role;
  selectRole: (role: Role) => void;
  resendInvitation: () => void;
  isResending: boolean;
  removal: Removal;
  confirmation: Confirmation | null;
  setConfirmation: (confirmation: Confirmation | null) => void;
  confirm: () => void;
  isConfirming: boolean;
  error: Error | null;
}

/** Calls `onDone` after an action has succeeded. */
export function useMemberActions(
  member: Schemas['Member'],
  onDone: () => void,
): MemberActions {
  const {t} = useTranslation(['organizationSettings', 'common']);
  const {showToast} = useToast();
  const isSelf = useMember().user.id === member.userId;
  const roleChange = useSetMemberRole(member.userId);
  const removal = useRemoveMember(member.userId);
  const resending = useResendInvitation(member.userId);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [roleToConfirm, setRoleToConfirm] = useState(member.role);
  const [error, setError] = useState<Error | null>(null);

  const name = member.displayName ?? member.email;
  const ownOrOtherRemoval = isSelf ? 'leave' : 'remove';
  const removalKind =
    member.status === 'invited' ? 'revoke' : ownOrOtherRemoval;

  function finishWith(request: Promise<unknown>, message: string): void {
    setError(null);
    request.then(() => {
      setConfirmation(null);
      onDone();
      showToast({message});
    }, setError);
  }

  function showConfirmation(nextConfirmation: Confirmation | null): void {
    setError(null);
    setConfirmation(nextConfirmation);
  }

  function changeRole(role: Role): void {
    finishWith(
      roleChange.mutateAsync(role),
      t('member.roleChanged', {name, role: t(`common:roles.${role}`)}),
    );
  }

  return {
    role: roleChange.isPending ? roleChange.variables : member.role,
    selectRole(role) {
      if (role === member.role || roleChange.isPending) {
        return;
      }
      if (isSelf || role === 'admin') {
        setRoleToConfirm(role);
        showConfirmation(isSelf ? 'demoteSelf' : 'promote');
      } else {
        changeRole(role);
      }
    },
    resendInvitation: () =>
      finishWith(resending.mutateAsync(), t('member.resent', {name})),
    isResending: resending.isPending,
    removal: removalKind,
    confirmation,
    setConfirmation: showConfirmation,
    confirm: () =>
      confirmation === 'promote' || confirmation === 'demoteSelf'
        ? changeRole(roleToConfirm)
        : finishWith(
            removal.mutateAsync(),
            t(`member.${removalKind}.done`, {name}),
          ),
    isConfirming: removal.isPending || roleChange.isPending,
    error,
  };
}
