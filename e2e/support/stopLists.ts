import type {Locator, Page} from '@playwright/test';

import type {Schemas} from '@/shared/api/types';

import type {Device} from './Device';
import type {TestUser} from './devServer';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true}).last();
}

/** The row of the stop at `position`, from 1, if it shows `address`. */
export function getStopRow(
  page: Page,
  position: number,
  address: string,
): Locator {
  return getButton(page, new RegExp(`^${position} ${address}`));
}

export async function createList(
  {api}: TestUser,
  name: string,
  stops: (string | Schemas['NewStop'])[],
): Promise<string> {
  const {data} = await api.post<Schemas['StopList']>('/lists', {name});
  if (stops.length > 0) {
    await api.post(`/lists/${data.id}/stops`, {
      stops: stops.map(stop =>
        typeof stop === 'string' ? {text: stop} : stop,
      ),
    });
  }
  return data.id;
}

export async function fetchStops(
  {api}: TestUser,
  listId: string,
): Promise<Schemas['Stop'][]> {
  return (await api.get<Schemas['StopList']>(`/lists/${listId}`)).data.stops;
}

export async function openStopLists(page: Page): Promise<void> {
  await getButton(page, 'Open menu').click();
  await getButton(page, 'Stop lists').click();
}

export async function openList(page: Page, name: string): Promise<void> {
  await openStopLists(page);
  await getButton(page, new RegExp(`^${name} `)).click();
  await getButton(page, 'List options').waitFor();
}

export async function launchWithoutMap(
  device: Device,
  user: TestUser,
): Promise<void> {
  await device.launch(user, {settings: {isMapAvailable: false}});
}
