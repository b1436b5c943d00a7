import type {Schemas} from '@/shared/api/types';

export type Role = Schemas['Membership']['role'];

const ROLE_RANKS: Record<Role, number> = {courier: 0, contributor: 1, admin: 2};

export function hasRole(role: Role, minimumRole: Role): boolean {
  return ROLE_RANKS[role] >= ROLE_RANKS[minimumRole];
}
