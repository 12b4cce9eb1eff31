import {
  buildBuilding,
  buildEquipment,
  buildPage,
  buildProfile,
  buildProject,
  getPastTime,
} from './factories/core';
import { Refusal, type FakeServer } from './FakeServer';
import * as api from '../src/services/api';
import type { AlarmDetail } from '../src/types/api';

export function createServerData() {
  return {
    profile: buildProfile(),
    projects: [buildProject()],
    buildings: [buildBuilding()],
    equipment: [buildEquipment()],
    alarms: [] as AlarmDetail[],
  };
}

export function findRecord<Item extends { id: string }>(items: Item[], id: string) {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Refusal(404, 'not_found');
  return item;
}

/** Serves `data` on the routes that most screens use. A test adds those of its own domain. */
export function handleCoreRoutes(server: FakeServer, data: ReturnType<typeof createServerData>) {
  server.handle(api.renewToken, ({ headers }) => ({
    accessToken: headers.authorization.replace('Bearer ', ''),
  }));
  server.handle(api.signOut, () => undefined);
  server.handle(api.getProfile, () => data.profile);
  server.handle(api.updateProfile, ({ body }) => Object.assign(data.profile, body));
  server.handle(api.listProjects, () => buildPage(data.projects));
  server.handle(api.listBuildings, () => buildPage(data.buildings));
  server.handle(api.getEquipment, ({ path }) => findRecord(data.equipment, path.id));
  server.handle(api.listEquipment, ({ query }) =>
    buildPage(
      data.equipment.filter(
        ({ name, status }) =>
          name.includes(query.search ?? '') && status === (query.status ?? status),
      ),
    ),
  );
  server.handle(api.getTrend, () => ({
    startsAt: getPastTime(86_400),
    endsAt: getPastTime(0),
    bucketSec: 300,
    maxGapSec: 900,
    buckets: [],
  }));

  const countAlarms = (fields: Partial<AlarmDetail>) =>
    data.alarms.filter(
      (alarm) =>
        alarm.state !== 'resolved' &&
        Object.entries(fields).every(([key, value]) => alarm[key] === value),
    ).length;
  const updateAlarms = (alarmIds: string[], changes: Partial<AlarmDetail>) => ({
    changedCount: alarmIds.map((id) => Object.assign(findRecord(data.alarms, id), changes)).length,
  });
  const resolveAlarms = (alarmIds: string[], resolveNote: string) =>
    updateAlarms(alarmIds, { state: 'resolved', resolvedAt: getPastTime(0), resolveNote });

  server.handle(api.getAlarm, ({ path }) => findRecord(data.alarms, path.id));
  server.handle(api.listAlarms, ({ query }) => {
    const alarms = data.alarms.filter(
      ({ state, severity }) =>
        (state === 'resolved') === (query.state === 'resolved') &&
        severity === (query.severity ?? severity),
    );
    return { ...buildPage(alarms), groups: alarms.flatMap(({ group }) => group ?? []) };
  });
  server.handle(api.countAlarms, () => ({
    alarm: countAlarms({ severity: 'alarm' }),
    offline: countAlarms({ severity: 'offline' }),
    warning: countAlarms({ severity: 'warning' }),
    unacknowledged: countAlarms({ state: 'active' }),
    total: countAlarms({}),
  }));
  server.handle(api.acknowledgeAlarms, ({ body }) =>
    updateAlarms(body.alarmIds, { state: 'acknowledged' }),
  );
  server.handle(api.resolveAlarms, ({ body }) => resolveAlarms(body.alarmIds, body.note));
  server.handle(api.resolveAlarm, ({ path, body }) => {
    resolveAlarms([path.id], body.note);
    return findRecord(data.alarms, path.id);
  });
}
