import {getDoors, getPhotoIds} from '@/entities/building/model/directions';
import {createTypedResult} from '@/entities/building/model/searchCachedBuildings';
import type {Schemas} from '@/shared/api/types';
import {getCoordinates, getDistanceMeters} from '@/shared/lib/coordinates';

import type {FakeBuilding, FakeDatabase} from '../database';
import {addUnlock} from '../factories';
import {Refusal, type Caller, type Router} from '../router';

const UNIT_PATTERN = /,? *\b(?:apt|unit) (\w+)/i;

export function toBuilding(
  database: FakeDatabase,
  caller: Caller,
  building: FakeBuilding,
): Schemas['Building'] {
  const {neighbourId, directions, isRequested = false} = building;
  const source = directions
    ? building
    : database.buildings.find(({id}) => id === neighbourId);
  const unlock = database.unlocks.find(
    ({userId, buildingId, expiresAt}) =>
      userId === caller.user.id &&
      buildingId === source?.id &&
      Date.parse(expiresAt) > Date.now(),
  );
  const isReadable = unlock !== undefined || caller.role !== 'courier';
  const ownDirections = directions ?? {markers: [], steps: []};

  return {
    id: building.id,
    formattedAddress: building.formattedAddress,
    street: building.street,
    houseNumber: building.houseNumber,
    postcode: building.postcode,
    city: building.city,
    lat: building.lat,
    lng: building.lng,
    version: building.version,
    lastVerifiedAt: building.lastVerifiedAt,
    isRequested,
    status: directions ? 'available' : 'draft',
    availability: source ? (isReadable ? 'unlocked' : 'available') : 'no_data',
    directionsBuildingId: source?.id ?? null,
    directionsAddress:
      source && source !== building ? source.formattedAddress : null,
    unlockExpiresAt: unlock?.expiresAt ?? null,
    directions: isReadable ? directions : null,
    counts: {
      doors: getDoors(ownDirections).length,
      markers: ownDirections.markers.length,
      steps: ownDirections.steps.length,
      photos: getPhotoIds(ownDirections).length,
    },
  };
}

/** The buildings whose address contains every word of `text`. */
function search(
  database: FakeDatabase,
  caller: Caller,
  text: string,
): Schemas['SearchResult'][] {
  const splitWords = (value: string): string[] =>
    value
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean);
  const words = splitWords(text.replace(UNIT_PATTERN, ''));

  return database.buildings
    .filter(building => building.organizationId === caller.organization.id)
    .filter(building =>
      words.every(word => splitWords(building.formattedAddress).includes(word)),
    )
    .map(building => {
      const {
        id,
        formattedAddress,
        lat,
        lng,
        availability,
        directionsBuildingId,
        directionsAddress,
      } = toBuilding(database, caller, building);
      return {
        buildingId: id,
        formattedAddress,
        lat,
        lng,
        availability,
        directionsBuildingId,
        directionsAddress,
        distanceMeters: null,
        unitNumber: UNIT_PATTERN.exec(text)?.[1] ?? null,
      };
    });
}

export function resolveAddress(
  database: FakeDatabase,
  caller: Caller,
  text: string,
): Schemas['ResolvedAddress'] {
  const [match, ...otherMatches] = search(database, caller, text);
  const isAmbiguous = otherMatches.length > 0;
  const [, street = text, houseNumber = '', postcode = '', city = ''] =
    /^(\D+) (\d+\w?)(?:, (\d+)? ?(\D*))?$/.exec(text) ?? [];
  return {
    text,
    isAmbiguous,
    result:
      match && !isAmbiguous
        ? match
        : {
            ...createTypedResult(text),
            unitNumber: UNIT_PATTERN.exec(text)?.[1] ?? null,
          },
    parts: {street, houseNumber, postcode, city},
  };
}

export function addBuildingRoutes({database, addRoute}: Router): void {
  function findBuilding(caller: Caller, id: string): FakeBuilding {
    const building = database.buildings.find(
      candidate =>
        candidate.id === id &&
        candidate.organizationId === caller.organization.id,
    );
    if (!building) {
      throw new Refusal(404, 'not_found', 'This building does not exist.');
    }
    return building;
  }

  function getQuota({user, organization}: Caller): Schemas['UnlockQuota'] {
    const limit =
      organization.unlockPolicy === 'quota' ? organization.monthlyQuota : null;
    const used = database.unlocks.filter(
      ({userId}) => userId === user.id,
    ).length;
    const now = new Date();
    return {
      limit,
      used,
      remaining: limit === null ? null : Math.max(0, limit - used),
      resetsAt: new Date(now.getFullYear(), now.getMonth() + 1).toISOString(),
    };
  }

  addRoute('get', '/buildings/search', 'courier', request => {
    const position = getCoordinates(request.query);
    const results = search(database, request, request.query.q).map(result => {
      const coordinates = getCoordinates(result);
      return {
        ...result,
        distanceMeters:
          position && coordinates && getDistanceMeters(position, coordinates),
      };
    });
    return {
      results:
        results.length > 0 ? results : [createTypedResult(request.query.q)],
    };
  });

  addRoute('post', '/addresses/resolve', 'courier', request => ({
    results: request.body.lines.map(text =>
      resolveAddress(database, request, text),
    ),
  }));

  addRoute('get', '/buildings/{id}', 'courier', request =>
    toBuilding(database, request, findBuilding(request, request.path.id)),
  );

  addRoute('post', '/buildings/{id}/unlock', 'courier', request => {
    const building = findBuilding(request, request.path.id);
    if (toBuilding(database, request, building).availability === 'available') {
      if (getQuota(request).remaining === 0) {
        throw new Refusal(
          402,
          'unlock_limit_reached',
          'Monthly unlock limit reached',
        );
      }
      addUnlock(database, request.user.id, building.id);
    }
    return toBuilding(database, request, building);
  });

  addRoute('post', '/buildings/{id}/verify', 'courier', request => {
    const building = findBuilding(request, request.path.id);
    building.lastVerifiedAt = new Date().toISOString();
    return toBuilding(database, request, building);
  });

  addRoute('get', '/me/unlock-quota', 'courier', getQuota);

  addRoute('get', '/photos/{id}', 'courier', () => {});
}
