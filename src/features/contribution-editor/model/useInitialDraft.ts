import {useState} from 'react';

import {
  useBuilding,
  useResolvedAddresses,
} from '@/entities/building/api/buildingQueries';
import type {Draft} from '@/entities/contribution/model/draft';
import {useDraftStorage} from '@/entities/contribution/model/draftStorage';
import {useResubmissionSource} from '@/entities/contribution/model/useResubmissionSource';
import {hasErrorCode} from '@/shared/api/ApiError';
import {useIsOnline} from '@/shared/lib/useIsOnline';
import type {
  AddressReference,
  RootStackParams,
} from '@/shared/navigation/routes';

import {
  createAddressDraft,
  createBuildingDraft,
  createCorrectionDraft,
} from './createDraft';

export type EditorParams = NonNullable<RootStackParams['ContributionEditor']>;

interface DraftSource {
  draft: Draft | undefined;
  isError: boolean;
  error: unknown;
  retry: () => void;
}

function isDraftFor(
  draft: Draft,
  {draftId, contributionId, address}: EditorParams,
): boolean {
  if (draftId) {
    return draft.id === draftId;
  }
  if (contributionId) {
    return draft.correction?.contributionId === contributionId;
  }
  return address?.buildingId
    ? draft.buildingId === address.buildingId
    : draft.sourceAddress === address?.formattedAddress;
}

/** Geocodes `address`: by its record, or by matching its text to one. */
function useAddressSource(address: AddressReference | undefined): DraftSource {
  const isOnline = useIsOnline();
  const typedText =
    address && !address.buildingId ? [address.formattedAddress] : [];
  const resolution = useResolvedAddresses(typedText);
  const resolved = resolution.data?.[0];
  const reference = resolved?.result ?? address;
  const building = useBuilding(reference?.buildingId ?? null);
  const query = reference?.buildingId ? building : resolution;

  function createDraft(): Draft | undefined {
    // Online, a cached building is refreshed first: an edit of an old version conflicts.
    if (!reference || query.isPending || (query.isFetching && isOnline)) {
      return undefined;
    }
    if (building.data) {
      // Directions that expired on the phone must load again before they are edited.
      const {status, directions} = building.data;
      return status === 'available' && !directions
        ? undefined
        : createBuildingDraft(building.data);
    }
    // Offline, a new building can still be entered, but existing directions cannot be edited.
    const hasDirections =
      reference.buildingId !== null &&
      reference.directionsBuildingId === reference.buildingId;
    const isUsable =
      query.isSuccess || hasErrorCode(query.error, 'unreachable');
    return isUsable && !hasDirections
      ? createAddressDraft(reference, resolved?.parts)
      : undefined;
  }

  return {
    draft: createDraft(),
    isError: query.isError && !query.isFetching,
    error: query.error,
    retry: query.refetch,
  };
}

function useCorrectionSource(contributionId: string | null): DraftSource {
  const {data, isError, error, refetch} = useResubmissionSource(contributionId);
  return {
    draft: data && createCorrectionDraft(data),
    isError,
    error,
    retry: refetch,
  };
}

/** The stored draft for `params`, or else a new one. It is chosen once. */
export function useInitialDraft(params: EditorParams): DraftSource {
  const storage = useDraftStorage();
  const [draft, setDraft] = useState(() =>
    storage.list().find(stored => isDraftFor(stored, params)),
  );
  const addressSource = useAddressSource(draft ? undefined : params.address);
  const correctionSource = useCorrectionSource(
    draft ? null : (params.contributionId ?? null),
  );
  const source = params.contributionId ? correctionSource : addressSource;

  if (!draft && source.draft) {
    // Typed text can resolve to a building that already has a draft.
    const {buildingId, correction} = source.draft;
    const stored = storage
      .list()
      .find(other => buildingId !== null && other.buildingId === buildingId);
    setDraft(correction ? source.draft : (stored ?? source.draft));
  }
  return {...source, draft};
}
