import {v4 as createUuid} from 'uuid';

import type {Directions} from '@/entities/building/model/types';
import type {
  DirectionsSubmission,
  QueuedSubmission,
  Submission,
} from '@/entities/contribution/model/types';
import type {LocalPhoto} from '@/entities/photo/capture/model/localPhoto';
import type {Schemas} from '@/shared/api/types';
import {writeEntry} from '@/shared/mutation-queue/model/entryStore';
import {createPartitions} from '@/shared/storage/partitions';

import type {FakeBuilding} from './fake-api/database';
import {CENTER, createMarker, createStep} from './fake-api/factories';
import type {TestApp} from './TestApp';

/** A proposal for "Mill Lane `houseNumber`" with one door and one step. */
export function createNewBuilding(
  houseNumber = '12',
  directions: Partial<Directions> = {},
): DirectionsSubmission {
  return {
    id: createUuid(),
    type: 'new_building',
    payload: {
      building: {
        street: 'Mill Lane',
        houseNumber,
        postcode: '3500',
        city: 'Eastwick',
        ...CENTER,
      },
      markers: [createMarker()],
      steps: [createStep()],
      ...directions,
    },
  };
}

export function createEdit(
  building: FakeBuilding,
  changes: Partial<Directions>,
): DirectionsSubmission {
  return {
    ...createNewBuilding(building.houseNumber, {
      ...building.directions,
      ...changes,
    }),
    type: 'edit',
    buildingId: building.id,
    baseVersion: building.version,
  };
}

/** Stores a pending contribution on the fake server. */
export function addContribution(
  app: TestApp,
  submission: Submission,
  user: Schemas['User'] = app.user,
) {
  return app.api.contributions.add(
    {user, organization: app.organization},
    submission,
  );
}

/** Stores a submission and its photo files on the phone, for the next start. */
export function storeQueuedSubmission(
  app: TestApp,
  submission: DirectionsSubmission,
) {
  const {storage, files} = app.device;
  const {work} = createPartitions(storage, files).open(
    app.user.id,
    app.organization.id,
  );
  const {building, steps} = submission.payload;
  const localPhotos: LocalPhoto[] = steps.flatMap(({photoId: id}) =>
    id ? [{id, fileName: `${id}.jpg`}] : [],
  );
  for (const {fileName} of localPhotos) {
    files.sources.set(`${work.directory}/photos/${fileName}`, 'file:///photo');
  }
  const payload: QueuedSubmission = {
    submission,
    formattedAddress: `${building.street} ${building.houseNumber}`,
    localPhotos,
  };
  writeEntry(work.storage, {
    id: submission.id,
    sequence: storage.values.size,
    type: 'contribution',
    payload,
    createdAt: Date.now(),
    refusal: null,
  });
}
