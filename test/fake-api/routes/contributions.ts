import {v4 as createUuid} from 'uuid';

import {getPhotoIds} from '@/entities/building/model/directions';
import {toBuildingData} from '@/entities/contribution/model/toBuildingData';
import type {Schemas} from '@/shared/api/types';

import type {FakeBuilding} from '../database';
import {addBuilding} from '../factories';
import {Refusal, type Caller, type Router} from '../router';

const PAGE_SIZE = 20;

export type FakeContribution = Schemas['Contribution'] & {
  organizationId: string;
  base: Schemas['BuildingVersion'] | null;
};

export interface FakeContributions {
  /** Oldest first. */
  items: FakeContribution[];
  /** The ids of the uploaded photos. */
  photoIds: Set<string>;
  /** Stores a pending contribution, without the route's checks. */
  add(
    caller: Pick<Caller, 'user' | 'organization'>,
    submission: Schemas['Submission'],
  ): FakeContribution;
}

function formatAddress(address: Schemas['BuildingAddress']): string {
  const {street, houseNumber, postcode, city} = address;
  return `${street} ${houseNumber}, ${postcode} ${city}`;
}

function toVersion(building: FakeBuilding): Schemas['BuildingVersion'] {
  const {street, houseNumber, postcode, city, lat, lng, version} = building;
  return {
    version,
    building: {street, houseNumber, postcode, city, lat, lng},
    ...(building.directions ?? {markers: [], steps: []}),
  };
}

export function addContributionRoutes({
  database,
  addRoute,
}: Router): FakeContributions {
  const items: FakeContribution[] = [];
  const photoIds = new Set<string>();

  function findBuilding(id?: string | null): FakeBuilding | undefined {
    return database.buildings.find(building => building.id === id);
  }

  function listItems({organization}: Caller): FakeContribution[] {
    return items.filter(item => item.organizationId === organization.id);
  }

  function findItem(caller: Caller, id: string): FakeContribution {
    const item = listItems(caller).find(candidate => candidate.id === id);
    if (!item) {
      throw new Refusal(404, 'not_found', 'This no longer exists');
    }
    return item;
  }

  function findPendingItem(caller: Caller, id: string): FakeContribution {
    const item = findItem(caller, id);
    if (item.status !== 'pending') {
      const message = 'This contribution is no longer pending';
      throw new Refusal(409, 'already_reviewed', message);
    }
    return item;
  }

  function toDetail(item: FakeContribution): Schemas['ContributionDetail'] {
    const building = findBuilding(item.buildingId);
    const current =
      building && item.payload && item.status === 'pending'
        ? toVersion(building)
        : null;
    const isOutdated = current && current.version !== item.baseVersion;
    return {...item, current, base: isOutdated ? item.base : null};
  }

  const add: FakeContributions['add'] = ({user, organization}, submission) => {
    const building = findBuilding(submission.buildingId);
    const isRequest = submission.type === 'request';
    const payload = isRequest ? null : toBuildingData(submission.payload);
    const typedText = isRequest ? submission.addressText : null;
    const item: FakeContribution = {
      id: submission.id ?? createUuid(),
      organizationId: organization.id,
      type: submission.type,
      status: 'pending',
      buildingId: building?.id ?? null,
      formattedAddress: payload
        ? formatAddress(payload.building)
        : (building?.formattedAddress ?? typedText ?? ''),
      baseVersion: submission.baseVersion ?? building?.version ?? 0,
      base: building ? toVersion(building) : null,
      payload,
      author: {id: user.id, displayName: user.displayName},
      authorNote: submission.authorNote ?? null,
      reviewer: null,
      reviewNote: null,
      createdAt: new Date().toISOString(),
      reviewedAt: null,
      resolvedAt: null,
    };
    if (building && isRequest) {
      building.isRequested = true;
    }
    items.push(item);
    return item;
  };

  function recordReview(
    {user}: Caller,
    item: FakeContribution,
    fields: Partial<FakeContribution>,
  ): FakeContribution {
    return Object.assign(item, fields, {
      reviewer: {id: user.id, displayName: user.displayName},
      reviewedAt: new Date().toISOString(),
    });
  }

  addRoute('post', '/photos', 'contributor', ({body}) => {
    const id = String(body.getAll('id')[0] ?? createUuid());
    photoIds.add(id);
    return {id, width: 1600, height: 1200};
  });

  addRoute('post', '/contributions', 'courier', request => {
    const {body, role} = request;
    const earlierAttempt = items.find(item => item.id === body.id);
    if (!earlierAttempt && body.type !== 'request') {
      if (role === 'courier') {
        throw new Refusal(403, 'forbidden', 'Your role doesn’t allow this');
      }
      const publishedIds = database.buildings.flatMap(({directions}) =>
        directions ? getPhotoIds(directions) : [],
      );
      const isPhotoMissing = getPhotoIds(toBuildingData(body.payload)).some(
        id => !photoIds.has(id) && !publishedIds.includes(id),
      );
      if (isPhotoMissing) {
        const message = 'A photo is missing. Add it again.';
        throw new Refusal(422, 'photo_missing', message);
      }
    }
    return earlierAttempt ?? add(request, body);
  });

  addRoute('get', '/contributions', 'courier', request => {
    const {scope, cursor} = request.query;
    const scopedItems =
      scope === 'pending'
        ? listItems(request).filter(item => item.status === 'pending')
        : listItems(request)
            .filter(item => item.author?.id === request.user.id)
            .reverse();
    const start = Number(cursor ?? 0);
    const end = start + PAGE_SIZE;
    return {
      contributions: scopedItems.slice(start, end).map(toDetail),
      nextCursor: end < scopedItems.length ? String(end) : null,
      pendingCount: scopedItems.filter(item => item.status === 'pending')
        .length,
    };
  });

  addRoute(
    'get',
    '/contributions/requested-addresses',
    'contributor',
    caller => {
      const requests = listItems(caller).filter(
        item => item.type === 'request' && item.status === 'approved',
      );
      const latestRequests = new Map(
        requests.map(item => [item.formattedAddress, item]),
      );
      const addresses = [...latestRequests].map(([address, latest]) => {
        const group = requests.filter(
          item => item.formattedAddress === address,
        );
        return {
          id: latest.id,
          buildingId: latest.buildingId,
          formattedAddress: address,
          hasDirections: latest.baseVersion > 0,
          requesterCount: new Set(group.map(item => item.author?.id)).size,
          lastRequestedAt: latest.createdAt,
          notes: group.flatMap(item => item.authorNote ?? []),
        };
      });
      addresses.sort((a, b) => b.requesterCount - a.requesterCount);
      return {addresses};
    },
  );

  addRoute(
    'post',
    '/contributions/requested-addresses/{id}/dismiss',
    'admin',
    request => {
      const {formattedAddress} = findItem(request, request.path.id);
      for (const item of listItems(request)) {
        if (
          item.type === 'request' &&
          item.formattedAddress === formattedAddress
        ) {
          recordReview(request, item, {
            status: 'rejected',
            reviewNote: request.body.note,
          });
        }
      }
    },
  );

  addRoute('get', '/contributions/request-status', 'courier', request => {
    const {buildingId, addressText} = request.query;
    const requests = listItems(request).filter(
      item =>
        item.type === 'request' &&
        item.author?.id === request.user.id &&
        (buildingId
          ? item.buildingId === buildingId
          : item.formattedAddress === addressText),
    );
    return {
      isRequested: requests.some(item =>
        ['pending', 'approved'].includes(item.status),
      ),
      rejectionNote: requests.at(-1)?.reviewNote ?? null,
    };
  });

  addRoute('get', '/contributions/{id}', 'courier', request =>
    toDetail(findItem(request, request.path.id)),
  );

  addRoute('delete', '/contributions/{id}', 'courier', request => {
    Object.assign(findPendingItem(request, request.path.id), {
      status: 'withdrawn',
      payload: null,
      authorNote: null,
    });
  });

  addRoute('post', '/contributions/{id}/approve', 'admin', request => {
    const item = findPendingItem(request, request.path.id);
    if (item.payload) {
      const existing = findBuilding(item.buildingId);
      const version = existing?.version ?? 0;
      if (version !== (request.body.expectedVersion ?? item.baseVersion)) {
        throw new Refusal(409, 'version_conflict', 'Data changed, re-review');
      }
      const {building: address, ...directions} = item.payload;
      const building = existing ?? addBuilding(database, item.organizationId);
      Object.assign(building, address, {
        formattedAddress: item.formattedAddress,
        directions,
        version: version + 1,
        lastVerifiedAt: new Date().toISOString(),
        isRequested: false,
      });
      item.buildingId = building.id;
    }
    return recordReview(request, item, {status: 'approved'});
  });

  addRoute('post', '/contributions/{id}/reject', 'admin', request =>
    recordReview(request, findPendingItem(request, request.path.id), {
      status: 'rejected',
      reviewNote: request.body.note,
    }),
  );

  return {items, photoIds, add};
}
