import {v4 as createUuid} from 'uuid';

import type {Schemas} from '@/shared/api/types';

import {Refusal, type Caller, type Router} from '../router';
import {resolveAddress} from './buildings';

type FakeStop = Pick<
  Schemas['Stop'],
  | 'id'
  | 'text'
  | 'unitNumber'
  | 'note'
  | 'status'
  | 'skipReason'
  | 'statusChangedAt'
>;

export interface FakeStopList {
  id: string;
  userId: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  stops: FakeStop[];
}

interface FakeStopLists {
  /** The lists that are not deleted. */
  getAll(): FakeStopList[];
  add(userId: string, name: string, texts?: string[]): FakeStopList;
  addStop(list: FakeStopList, text: string): void;
  remove(list: FakeStopList): void;
}

const MAX_STOP_COUNT = 200;

function createStop(input: Schemas['NewStop']): FakeStop {
  const {
    id = createUuid(),
    text,
    unitNumber = null,
    note = null,
    status = 'pending',
    skipReason = null,
    statusChangedAt = null,
  } = input;
  return {id, text, unitNumber, note, status, skipReason, statusChangedAt};
}

function capTime(timestamp?: string): string {
  const time = timestamp ? Date.parse(timestamp) : Infinity;
  return new Date(Math.min(time, Date.now())).toISOString();
}

function summarize({
  id,
  name,
  createdAt,
  updatedAt,
  stops,
}: FakeStopList): Schemas['StopListSummary'] {
  return {
    id,
    name,
    createdAt,
    updatedAt,
    stopCount: stops.length,
    doneCount: stops.filter(({status}) => status === 'done').length,
    skippedCount: stops.filter(({status}) => status === 'skipped').length,
  };
}

export function addStopListRoutes({database, addRoute}: Router): FakeStopLists {
  const listsById = new Map<string, FakeStopList>();
  const deletedIds = new Set<string>();

  function addList(
    userId: string,
    input: Schemas['NewStopList'],
  ): FakeStopList {
    const {id = createUuid(), name} = input;
    const times = {createdAt: capTime(input.createdAt), updatedAt: capTime()};
    const list = {id, userId, name, ...times, stops: []};
    listsById.set(id, list);
    return list;
  }

  function findList({user}: Caller, id: string): FakeStopList {
    const list = listsById.get(id);
    if (list?.userId !== user.id) {
      throw new Refusal(404, 'not_found', "This list doesn't exist");
    }
    if (deletedIds.has(id)) {
      throw new Refusal(410, 'stop_list_deleted', 'This list was deleted');
    }
    return list;
  }

  function touchList(caller: Caller, id: string): FakeStopList {
    return Object.assign(findList(caller, id), {updatedAt: capTime()});
  }

  function findStops(list: FakeStopList, ids: string[]): FakeStop[] {
    const stops = list.stops.filter(({id}) => ids.includes(id));
    if (stops.length < ids.filter(id => !deletedIds.has(id)).length) {
      throw new Refusal(404, 'not_found', "This stop isn't in the list");
    }
    return stops;
  }

  function toStopList(caller: Caller, list: FakeStopList): Schemas['StopList'] {
    const stops = list.stops.map((stop, index) => {
      const {result} = resolveAddress(database, caller, stop.text);
      const unitNumber = stop.unitNumber ?? result.unitNumber;
      return {...result, ...stop, unitNumber, order: index + 1};
    });
    return {...summarize(list), stops};
  }

  const getAll = (): FakeStopList[] =>
    [...listsById.values()].filter(({id}) => !deletedIds.has(id));

  addRoute('get', '/lists', 'courier', ({user}) => ({
    lists: getAll()
      .filter(({userId}) => userId === user.id)
      .map(summarize),
  }));

  addRoute('post', '/lists', 'courier', request => {
    const {id = ''} = request.body;
    const list = listsById.has(id)
      ? findList(request, id)
      : addList(request.user.id, request.body);
    return toStopList(request, list);
  });

  addRoute('get', '/lists/{id}', 'courier', request =>
    toStopList(request, findList(request, request.path.id)),
  );

  addRoute('patch', '/lists/{id}', 'courier', request => {
    touchList(request, request.path.id).name = request.body.name;
  });

  addRoute('delete', '/lists/{id}', 'courier', request => {
    if (!deletedIds.has(request.path.id)) {
      deletedIds.add(findList(request, request.path.id).id);
    }
  });

  addRoute('put', '/lists/{id}/order', 'courier', request => {
    const list = touchList(request, request.path.id);
    const {stopIds} = request.body;
    const named = stopIds.flatMap(id =>
      list.stops.filter(stop => stop.id === id),
    );
    list.stops = list.stops.map(
      stop => (stopIds.includes(stop.id) && named.shift()) || stop,
    );
  });

  addRoute('post', '/lists/{id}/stops', 'courier', request => {
    const {stops} = touchList(request, request.path.id);
    const newStops = request.body.stops
      .map(createStop)
      .filter(
        ({id}) => !deletedIds.has(id) && !stops.some(stop => stop.id === id),
      );
    if (stops.length + newStops.length > MAX_STOP_COUNT) {
      throw new Refusal(
        409,
        'stop_limit_reached',
        'A list holds up to 200 stops',
      );
    }
    const index = stops.findIndex(({id}) => id === request.body.beforeStopId);
    stops.splice(index === -1 ? stops.length : index, 0, ...newStops);
  });

  addRoute('put', '/lists/{id}/status', 'courier', request => {
    const {stopIds, status, skipReason = null} = request.body;
    const statusChangedAt = capTime(request.body.statusChangedAt);
    for (const stop of findStops(
      touchList(request, request.path.id),
      stopIds,
    )) {
      if (statusChangedAt >= (stop.statusChangedAt ?? '')) {
        Object.assign(stop, {status, skipReason, statusChangedAt});
      }
    }
  });

  addRoute('patch', '/lists/{id}/stops/{stop_id}', 'courier', request => {
    const list = touchList(request, request.path.id);
    for (const stop of findStops(list, [request.path.stop_id])) {
      stop.note = request.body.note;
    }
  });

  addRoute('delete', '/lists/{id}/stops/{stop_id}', 'courier', request => {
    const list = touchList(request, request.path.id);
    const stops = findStops(list, [request.path.stop_id]);
    list.stops = list.stops.filter(stop => !stops.includes(stop));
    deletedIds.add(request.path.stop_id);
  });

  return {
    getAll,
    add(userId, name, texts = []) {
      const list = addList(userId, {name});
      list.stops = texts.map(text => createStop({text}));
      return list;
    },
    addStop: (list, text) => list.stops.push(createStop({text})),
    remove: list => deletedIds.add(list.id),
  };
}
