import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { loadActions, saveAction } from './queueStorage';
import type { ActionKind, ActionOutcome, NewAction, PendingAction } from '../../types/queue';
import { getFailure } from '../../utils/errors';
import {
  applyFailure,
  applyIdChange,
  findIdChange,
  findNextAction,
  getRetryDelayMs,
} from '../../utils/queueRules';
import { getServerTime } from '../../utils/serverClock';
import type { AccountStorage } from '../account/accountStorage';

const MAX_SENT_ACTION_COUNT = 200;
const MAX_SUBMIT_WAIT_MS = 15_000;
const STORAGE_RETRY_DELAY_MS = 10_000;
const QUEUED = { status: 'queued' } as const;

export interface QueueOptions {
  storage: AccountStorage;
  sendAction: (action: PendingAction) => Promise<unknown>;
  releaseAction: (action: PendingAction) => Promise<void>;
  isOffline: () => boolean;
  /** Called when the queue stops, if the server has answered an action since the last call. */
  onSettled: () => void;
  /** Called when an action is stored as failed. */
  onFailed?: () => void;
}

/** A caller of `submit` that waits for the first attempt of its action. */
interface Waiter {
  resolve: (outcome: { status: 'sent'; data: unknown } | { status: 'queued' }) => void;
  reject: (error: unknown) => void;
}

/** The one path of business writes. It stores each action, then sends them one by one in order. */
export class ActionQueue {
  readonly store: StoreApi<{ actions: PendingAction[] }>;
  private readonly waiters = new Map<string, Waiter>();
  private lastWrite: Promise<unknown> = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isSending = false;
  private isClosed = false;

  private constructor(
    private readonly options: QueueOptions,
    actions: PendingAction[],
  ) {
    this.store = createStore(() => ({ actions }));
  }

  static async open(options: QueueOptions): Promise<ActionQueue> {
    const queue = new ActionQueue(options, await loadActions(options.storage));
    queue.resume();
    return queue;
  }

  get actions(): PendingAction[] {
    return this.store.getState().actions;
  }

  /** Resolves once the action is on disk. If the server refuses it, it stays as failed. */
  async enqueue<Kind extends ActionKind>(newAction: NewAction<Kind>): Promise<void> {
    await this.addAction(randomUUID(), newAction);
    void this.sendActions();
  }

  /**
   * Like `enqueue`, but waits for the first attempt when one can be made now. If that attempt is
   * refused, this rejects and keeps nothing: the caller still has the user's input.
   */
  async submit<Kind extends ActionKind>(newAction: NewAction<Kind>): Promise<ActionOutcome<Kind>> {
    const id = randomUUID();
    await this.addAction(id, newAction);
    const outcome = this.options.isOffline() || this.retryTimer ? QUEUED : this.waitForOutcome(id);
    void this.sendActions();
    return (await outcome) as ActionOutcome<Kind>;
  }

  async retry(actionId: string): Promise<void> {
    await this.updateAction(actionId, (action) => ({
      ...action,
      status: 'pending',
      attempts: 0,
      failure: undefined,
    }));
    this.resume();
  }

  async discard(actionId: string): Promise<void> {
    const action = this.actions.find(({ id }) => id === actionId);
    await this.writeActions((actions) => actions.filter(({ id }) => id !== actionId));
    if (action) await this.options.releaseAction(action);
    void this.sendActions();
  }

  /** Sends now, without waiting for the current backoff to end. */
  resume(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    void this.sendActions();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  private waitForOutcome(id: string): Promise<unknown> {
    // Earlier actions, such as photo uploads, can take longer than a user will wait at a button.
    const timer = setTimeout(() => this.waiters.get(id)?.resolve(QUEUED), MAX_SUBMIT_WAIT_MS);
    return new Promise((resolve, reject) => this.waiters.set(id, { resolve, reject })).finally(
      () => {
        clearTimeout(timer);
        this.waiters.delete(id);
      },
    );
  }

  private addAction<Kind extends ActionKind>(
    id: string,
    newAction: NewAction<Kind>,
  ): Promise<void> {
    return this.writeActions((actions) => {
      const sequence = (actions.at(-1)?.sequence ?? 0) + 1;
      const action = {
        ...newAction,
        id,
        sequence,
        createdAt: getServerTime(),
        attempts: 0,
        status: 'pending',
      } as PendingAction;
      // A screen that is still open may use an id that the server has replaced.
      return [
        ...actions,
        actions.reduce((result, { idChange }) => applyIdChange(result, idChange), action),
      ];
    });
  }

  private async sendActions(): Promise<void> {
    if (this.isSending || this.retryTimer) return;
    this.isSending = true;
    let hasAnswer = false;
    try {
      for (
        let action = findNextAction(this.actions);
        action && !this.isClosed;
        action = findNextAction(this.actions)
      ) {
        if (!(await this.attemptAction(action))) {
          this.scheduleRetry(getRetryDelayMs(action));
          break;
        }
        hasAnswer = true;
      }
    } catch (error) {
      console.error('Failed to store the state of the queue', error);
      this.scheduleRetry(STORAGE_RETRY_DELAY_MS);
    }
    this.isSending = false;
    this.waiters.forEach((waiter) => waiter.resolve(QUEUED));
    if (hasAnswer && !this.isClosed) this.options.onSettled();
  }

  /** Returns false if `action` is still pending afterwards. */
  private async attemptAction(action: PendingAction): Promise<boolean> {
    let result: unknown;
    try {
      result = await this.options.sendAction(action);
    } catch (error) {
      return !this.isClosed && this.recordFailure(action, error);
    }
    // Once closed, the storage may belong to a newer queue, which replays the action.
    if (!this.isClosed) await this.recordSuccess(action, result);
    return true;
  }

  private async recordSuccess(action: PendingAction, data: unknown): Promise<void> {
    const idChange = findIdChange(action, data);
    const sentAction: PendingAction = { ...action, status: 'sent', sentAt: Date.now(), idChange };
    await this.writeActions((actions) =>
      actions.map((other) =>
        other.id === action.id ? sentAction : applyIdChange(other, idChange),
      ),
    );
    await this.writeActions((actions) => {
      const oldestSentActions = actions
        .filter(({ status }) => status === 'sent')
        .slice(0, -MAX_SENT_ACTION_COUNT);
      return actions.filter((other) => !oldestSentActions.includes(other));
    });
    await this.options.releaseAction(action);
    this.waiters.get(action.id)?.resolve({ status: 'sent', data });
  }

  private async recordFailure(action: PendingAction, error: unknown): Promise<boolean> {
    const failure = getFailure(error);
    const nextAction = applyFailure(action, failure, this.options.isOffline());
    const waiter = this.waiters.get(action.id);
    if (waiter && nextAction.status === 'failed') {
      await this.discard(action.id);
      waiter.reject(error);
    } else {
      await this.updateAction(action.id, () => nextAction);
      if (nextAction.status === 'failed') this.options.onFailed?.();
    }
    return nextAction.status === 'failed';
  }

  private scheduleRetry(delayMs: number): void {
    if (!this.isClosed) this.retryTimer = setTimeout(() => this.resume(), delayMs);
  }

  private updateAction(
    id: string,
    update: (action: PendingAction) => PendingAction,
  ): Promise<void> {
    return this.writeActions((actions) =>
      actions.map((action) => (action.id === id ? update(action) : action)),
    );
  }

  /** Applies one update at a time, to the disk before the store that screens read. */
  private writeActions(update: (actions: PendingAction[]) => PendingAction[]): Promise<void> {
    const write = this.lastWrite.then(async () => {
      const { storage } = this.options;
      const previousActions = new Set(this.actions);
      const actions = update(this.actions);
      const keptIds = new Set(actions.map(({ id }) => id));
      // Last first: after a crash in between, a create is replayed and finds its id change again.
      for (const action of [...actions].reverse()) {
        if (!previousActions.has(action)) await saveAction(storage, action);
      }
      for (const { id } of previousActions) {
        if (!keptIds.has(id)) await storage.removeItem(id);
      }
      this.store.setState({ actions });
    });
    this.lastWrite = write.catch(() => undefined);
    return write;
  }
}
