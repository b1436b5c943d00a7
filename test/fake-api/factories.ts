import {v4 as createUuid} from 'uuid';

import type {Schemas} from '@/shared/api/types';

import type {FakeBuilding, FakeDatabase} from './database';

export const CENTER = {lat: 52.1, lng: 5.1};

const UNLOCK_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

export function createMarker(
  overrides: Partial<Schemas['Marker']> = {},
): Schemas['Marker'] {
  return {
    id: createUuid(),
    type: 'door',
    ...CENTER,
    label: 'Main entrance',
    photoId: null,
    unitRanges: null,
    accessCode: null,
    accessHours: null,
    ...overrides,
  };
}

export function createStep(
  overrides: Partial<Schemas['Step']> = {},
): Schemas['Step'] {
  return {
    id: createUuid(),
    order: 1,
    kind: 'door',
    text: 'Go in through the main entrance.',
    floor: null,
    doorbellName: null,
    elevator: false,
    trolleyOk: false,
    photoId: null,
    markerId: null,
    doorMarkerId: null,
    ...overrides,
  };
}

export function addOrganization(
  database: FakeDatabase,
  overrides: Partial<Schemas['Organization']> = {},
): Schemas['Organization'] {
  const organization: Schemas['Organization'] = {
    id: createUuid(),
    name: 'Harbour Couriers',
    logoPhotoId: null,
    primaryColor: '#0B6E6E',
    defaultLat: CENTER.lat,
    defaultLng: CENTER.lng,
    unlockPolicy: 'unlimited',
    monthlyQuota: null,
    timeZone: 'Europe/Amsterdam',
    country: 'NL',
    ...overrides,
  };
  database.organizations.push(organization);
  return organization;
}

export function addUser(
  database: FakeDatabase,
  overrides: Partial<Schemas['User']> = {},
): Schemas['User'] {
  const user: Schemas['User'] = {
    id: createUuid(),
    email: `user${database.users.length + 1}@example.com`,
    displayName: 'Sam Rivera',
    preferredNavApp: 'ask',
    units: 'metric',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  database.users.push(user);
  return user;
}

export function addSession(database: FakeDatabase, userId: string): string {
  const token = createUuid();
  database.userIdsByToken.set(token, userId);
  return token;
}

/** An available building with one door and one step, unless overridden. */
export function addBuilding(
  database: FakeDatabase,
  organizationId: string,
  overrides: Partial<FakeBuilding> = {},
): FakeBuilding {
  const {
    street = 'Mill Lane',
    houseNumber = '12',
    postcode = '3500',
    city = 'Eastwick',
  } = overrides;
  const hasDirections = overrides.directions !== null;
  const building: FakeBuilding = {
    id: createUuid(),
    organizationId,
    street,
    houseNumber,
    postcode,
    city,
    formattedAddress: `${street} ${houseNumber}, ${postcode} ${city}`,
    ...CENTER,
    version: hasDirections ? 1 : 0,
    lastVerifiedAt: hasDirections ? new Date().toISOString() : null,
    directions: {markers: [createMarker()], steps: [createStep()]},
    ...overrides,
  };
  database.buildings.push(building);
  return building;
}

export function addUnlock(
  database: FakeDatabase,
  userId: string,
  buildingId: string,
): void {
  const expiresAt = new Date(Date.now() + UNLOCK_DURATION_MS).toISOString();
  database.unlocks.push({userId, buildingId, expiresAt});
}
