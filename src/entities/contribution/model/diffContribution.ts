import type {Schemas} from '@/shared/api/types';

import {diffBuildingData, type BuildingDiff} from './diffBuildingData';
import type {BuildingData} from './types';

type Versions = Pick<
  Schemas['ContributionListItem'],
  'baseVersion' | 'current'
>;

/** True when the building has changed since the author began. */
export function isOutdated({baseVersion, current}: Versions): boolean {
  return current !== null && current.version !== baseVersion;
}

/** Compares a pending contribution's `payload` with what it would replace. */
export function diffContribution(
  payload: BuildingData,
  contribution: Versions & {base?: BuildingData | null},
): BuildingDiff {
  const {current, base, baseVersion} = contribution;
  // The author of a building's first version began with nothing.
  const isEmptyBase = baseVersion === 0 && isOutdated(contribution);
  return diffBuildingData({
    proposed: payload,
    current,
    base: isEmptyBase ? {...payload, markers: [], steps: []} : base,
  });
}

/** A diff without changes, for showing `data` on its own. */
export function createUnchangedDiff(data: BuildingData): BuildingDiff {
  return diffBuildingData({proposed: data, current: data});
}
