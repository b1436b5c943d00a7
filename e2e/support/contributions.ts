import type {Page} from '@playwright/test';

import type {Schemas} from '@/shared/api/types';

import {pressButton} from './courier';
import type {TestUser} from './devServer';

export async function openDrawerItem(page: Page, name: string | RegExp) {
  await pressButton(page, 'Open menu');
  await page.getByRole('navigation').getByRole('button', {name}).click();
}

/** Submits a building with one door and one step, and returns the contribution's id. */
export async function submitNewBuilding(
  author: TestUser,
  address: Pick<Schemas['BuildingInput'], 'street' | 'houseNumber'> &
    Partial<Schemas['BuildingInput']>,
): Promise<string> {
  const building = {
    lat: 53.075,
    lng: 8.8064,
    postcode: '28410',
    city: 'Aldermoor',
    ...address,
  };
  const {data} = await author.api.post('/contributions', {
    type: 'new_building',
    payload: {
      building,
      markers: [{type: 'door', lat: building.lat, lng: building.lng}],
      steps: [{order: 1, kind: 'door', text: 'Use the blue door.'}],
    },
  });
  return data.id;
}

/** Submits an edit of the building's doors, and returns the contribution's id. */
export async function submitEdit(
  author: TestUser,
  buildingId: string,
  doorChanges: Partial<Schemas['Marker']>,
): Promise<string> {
  const {data: building} = await author.api.get<Schemas['Building']>(
    `/buildings/${buildingId}`,
  );
  const {markers, steps} = building.directions!;
  const {data} = await author.api.post('/contributions', {
    type: 'edit',
    buildingId,
    baseVersion: building.version,
    payload: {
      building,
      markers: markers.map(marker =>
        marker.type === 'door' ? {...marker, ...doorChanges} : marker,
      ),
      steps,
    },
  });
  return data.id;
}
