import type { RoundDetail, StaffReference } from '../../../types/api';
import {
  assignRound,
  createTemplate,
  deleteTemplate,
  startRound,
  submitRound,
  updateTemplate,
} from '../../api';
import { defineAction, type ActionDefinition } from '../actionDefinition';

/** Holds the whole assignee, whose name is shown while the action is queued. */
const assignRoundAction: ActionDefinition<
  { path: { id: string }; assignee: StaffReference | null },
  RoundDetail
> = {
  labelKey: 'inspections.actions.assign',
  async send({ path, assignee }, request) {
    const body = { assigneeId: assignee?.userId ?? null };
    return (await assignRound({ ...request, path, body })).data;
  },
};

export const inspectionActions = {
  assignRound: assignRoundAction,
  startRound: defineAction(startRound, 'inspections.actions.start'),
  submitRound: defineAction(submitRound, 'inspections.actions.submit'),
  createTemplate: defineAction(createTemplate, 'inspections.actions.createTemplate'),
  updateTemplate: defineAction(updateTemplate, 'inspections.actions.updateTemplate'),
  deleteTemplate: defineAction(deleteTemplate, 'inspections.actions.deleteTemplate'),
};
