import type {Schemas} from '@/shared/api/types';

export interface FakeMembership {
  userId: string;
  organizationId: string;
  role: Schemas['Role'];
}

export interface FakeBuilding extends Pick<
  Schemas['Building'],
  | 'id'
  | 'formattedAddress'
  | 'street'
  | 'houseNumber'
  | 'postcode'
  | 'city'
  | 'lat'
  | 'lng'
  | 'version'
  | 'lastVerifiedAt'
> {
  organizationId: string;
  /** Null for an imported address that nobody has described. */
  directions: Schemas['Directions'] | null;
  /** The building whose directions stand in for this one's. */
  neighbourId?: string;
  isRequested?: boolean;
}

export interface FakeUnlock {
  userId: string;
  buildingId: string;
  expiresAt: string;
}

export interface FakeDatabase {
  users: Schemas['User'][];
  organizations: Schemas['Organization'][];
  /** Active memberships only. */
  memberships: FakeMembership[];
  buildings: FakeBuilding[];
  unlocks: FakeUnlock[];
  userIdsByToken: Map<string, string>;
  codesByEmail: Map<string, string>;
}

export function createDatabase(): FakeDatabase {
  return {
    users: [],
    organizations: [],
    memberships: [],
    buildings: [],
    unlocks: [],
    userIdsByToken: new Map(),
    codesByEmail: new Map(),
  };
}
