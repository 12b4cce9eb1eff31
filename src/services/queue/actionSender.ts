import type { ActionContext, ActionDefinition } from './actionDefinition';
import type { QueueOptions } from './ActionQueue';
import { ACTIONS, type ActionKind } from './actions';
import { useConnectionStore } from '../../stores/connectionStore';
import { getAccountSession } from '../../stores/sessionStore';
import { AppError } from '../../utils/errors';

export function getActionDefinition(kind: ActionKind): ActionDefinition<unknown, unknown> {
  return ACTIONS[kind];
}

/** Connects a queue to the API. Its actions are sent only with the token of `accountKey`. */
export function createActionSender(
  accountKey: string,
  context: ActionContext,
): Pick<QueueOptions, 'sendAction' | 'releaseAction'> {
  return {
    async sendAction({ id, kind, payload }) {
      const session = getAccountSession(accountKey);
      if (!session) throw new AppError('invalid_token', 401);
      if (!useConnectionStore.getState().hasNetwork) throw new AppError('network');
      const request = {
        baseURL: session.serverUrl,
        auth: session.token,
        headers: { 'Idempotency-Key': id },
      };
      return getActionDefinition(kind).send(payload, request, context);
    },
    async releaseAction({ kind, payload }) {
      await getActionDefinition(kind).release?.(payload, context);
    },
  };
}
