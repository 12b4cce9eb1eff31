import type { ActionKind, ActionPayload, ActionResult } from '../services/queue/actions';
import type { Failure } from '../utils/errors';

export type { ActionKind, ActionPayload, ActionResult };

export interface NewAction<Kind extends ActionKind> {
  kind: Kind;
  payload: ActionPayload<Kind>;
  /** What the action is about, in the user's words, such as a work order's title. */
  subject: string;
  /** The records that it changes. It waits while an earlier action on one has failed. */
  recordIds: string[];
  /** The images that it refers to. It waits while the upload of one has failed. */
  imageIds?: string[];
}

export interface ActionProgress {
  /** Also the Idempotency-Key. */
  id: string;
  sequence: number;
  createdAt: number;
  attempts: number;
  /** A sent action is kept for a while, to be shown over data that was cached before it. */
  status: 'pending' | 'failed' | 'sent';
  failure?: Failure;
  sentAt?: number;
  /** Set when the server answered a create with an existing record instead of the client's id. */
  idChange?: { from: string; to: string };
}

/** A union that `kind` discriminates. */
export type PendingAction<Kinds extends ActionKind = ActionKind> = {
  [Kind in Kinds]: NewAction<Kind> & ActionProgress;
}[Kinds];

export type ActionOutcome<Kind extends ActionKind> =
  { status: 'sent'; data: ActionResult<Kind> } | { status: 'queued' };
