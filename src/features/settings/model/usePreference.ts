import {useUpdateUser} from '@/entities/session/api/useAccountQuery';
import {useMember} from '@/entities/session/model/useSession';
import {getErrorMessage} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/types';
import {useToast} from '@/shared/ui/Toast';

type User = Schemas['User'];

/** A preference of the account. A change shows at once and is undone if it fails. */
export function usePreference<Name extends 'preferredNavApp' | 'units'>(
  name: Name,
): [User[Name], (value: User[Name]) => void] {
  const {user} = useMember();
  const {showToast} = useToast();
  const {isPending, mutate, variables} = useUpdateUser();

  return [
    isPending ? (variables[name] as User[Name]) : user[name],
    value =>
      mutate(
        {[name]: value},
        {onError: error => showToast({message: getErrorMessage(error)})},
      ),
  ];
}
