import type {Stop} from '@/entities/stop-list/model/types';

export interface NumberedStop {
  stop: Stop;
  position: number;
}

export interface PlannedBuilding {
  id: string;
  needsUnlock: boolean;
  stops: NumberedStop[];
}

export interface DownloadPlan {
  /** In the order of their first stops, each building once. */
  buildings: PlannedBuilding[];
  unlockCount: number;
  savedCount: number;
  noDataCount: number;
  /** Stops whose only directions are a neighbour's that nothing else needs. */
  neighbourStops: NumberedStop[];
}

function groupByDirections(stops: NumberedStop[]): PlannedBuilding[] {
  const buildingsById = new Map<string, PlannedBuilding>();
  for (const numbered of stops) {
    const {directionsBuildingId: id, availability} = numbered.stop;
    if (id !== null) {
      const building = buildingsById.get(id) ?? {
        id,
        needsUnlock: false,
        stops: [],
      };
      building.needsUnlock ||= availability === 'available';
      building.stops.push(numbered);
      buildingsById.set(id, building);
    }
  }
  return [...buildingsById.values()];
}

function isNeighbourOnly({stops}: PlannedBuilding): boolean {
  return stops.every(({stop}) => stop.directionsAddress !== null);
}

/** Plans the download of the directions that the pending `stops` still lack. */
export function planDownload(
  stops: Stop[],
  offlineIds: ReadonlySet<string>,
  includesNeighbours: boolean,
): DownloadPlan {
  const pending = stops
    .map((stop, index) => ({stop, position: index + 1}))
    .filter(({stop}) => stop.status === 'pending');
  const needed = groupByDirections(pending);
  const missing = needed.filter(({id}) => !offlineIds.has(id));
  const buildings = missing.filter(
    building => includesNeighbours || !isNeighbourOnly(building),
  );
  return {
    buildings,
    unlockCount: buildings.filter(({needsUnlock}) => needsUnlock).length,
    savedCount: needed.length - missing.length,
    noDataCount: pending.filter(({stop}) => !stop.directionsBuildingId).length,
    neighbourStops: missing
      .filter(isNeighbourOnly)
      .flatMap(building => building.stops),
  };
}
