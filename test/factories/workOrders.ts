import { randomUUID } from 'node:crypto';

import { buildEquipment, getPastTime } from './core';
import type { WorkOrderDetail } from '../../src/types/api';
import type {
  ActionKind,
  ActionPayload,
  ActionProgress,
  PendingAction,
} from '../../src/types/queue';

export const TECHNICIAN = { userId: 'user-1', name: 'Technician' };
export const MANAGER = { userId: 'user-2', name: 'Site manager' };
export const UNASSIGNED = { state: 'open', assigneeId: null, assignee: null } as const;

/** Builds an order that is assigned to the signed-in user. */
export function buildWorkOrder(fields: Partial<WorkOrderDetail> = {}): WorkOrderDetail {
  return {
    id: 'order-1',
    number: 'WO-1001',
    version: 1,
    projectId: 'project-1',
    projectName: 'Riverside Tower',
    timeZone: 'Asia/Shanghai',
    equipmentId: 'equipment-1',
    equipment: buildEquipment(),
    title: 'Clean the strainer',
    description: '',
    priority: 'normal',
    state: 'assigned',
    assigneeId: TECHNICIAN.userId,
    assignee: TECHNICIAN,
    dueAt: null,
    photos: [],
    createdAt: getPastTime(3600),
    createdBy: MANAGER.userId,
    source: 'manual',
    alarmId: null,
    alarm: null,
    roundId: null,
    round: null,
    itemId: null,
    item: null,
    answer: null,
    planId: null,
    workedSec: 0,
    runningSince: null,
    finishedAt: null,
    doneAt: null,
    completer: null,
    completionNote: null,
    timeline: [],
    ...fields,
  };
}

export function buildAction<Kind extends ActionKind>(
  kind: Kind,
  payload: ActionPayload<Kind>,
  progress: Partial<ActionProgress> = {},
) {
  return {
    id: randomUUID(),
    kind,
    payload,
    subject: 'Clean the strainer',
    recordIds: [],
    sequence: 1,
    createdAt: 0,
    attempts: 0,
    status: 'pending',
    ...progress,
  } as PendingAction;
}
