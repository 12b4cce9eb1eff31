import type { CheckItemInput, TemplateRead } from '../types/api';
import type { PendingAction } from '../types/queue';

export interface LocalTemplate extends Pick<
  TemplateRead,
  'id' | 'projectId' | 'name' | 'frequency' | 'equipmentIds'
> {
  items: CheckItemInput[];
  /** Absent while a queued change has only the assignee's id. */
  assignee?: TemplateRead['assignee'];
  isPending?: boolean;
}

function applyTemplateAction(
  templates: readonly LocalTemplate[],
  action: PendingAction,
): readonly LocalTemplate[] {
  const isPending = action.status === 'pending';
  switch (action.kind) {
    case 'createTemplate':
      // The server chooses the id, so a sent template could not be told from its fetched copy.
      return isPending
        ? [{ ...action.payload.body, id: action.id, isPending }, ...templates]
        : templates;
    case 'updateTemplate':
      return templates.map((template) =>
        template.id === action.payload.path.id
          ? { ...template, ...action.payload.body, assignee: undefined, isPending }
          : template,
      );
    case 'deleteTemplate':
      return templates.filter(({ id }) => id !== action.payload.path.id);
    default:
      return templates;
  }
}

export function applyTemplateActions(
  templates: readonly LocalTemplate[],
  actions: readonly PendingAction[],
): readonly LocalTemplate[] {
  return actions.reduce(applyTemplateAction, templates);
}
