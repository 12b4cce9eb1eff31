import type { TranslationKey } from '../../i18n';
import type { DeviceServices } from '../../types/deviceServices';
import type { AccountStorage } from '../account/accountStorage';
import type { Credentials } from '../api/client';

export interface ActionContext {
  images: AccountStorage;
  services: DeviceServices;
}

export interface ActionRequest extends Credentials {
  headers: { 'Idempotency-Key': string };
}

export interface ActionDefinition<Payload, Result> {
  /** Names the action in the queue's list. */
  labelKey: TranslationKey;
  send(payload: Payload, request: ActionRequest, context: ActionContext): Promise<Result>;
  /** Frees what the action holds on the device, once it is sent or discarded. */
  release?(payload: Payload, context: ActionContext): Promise<void>;
}

type GeneratedCall = (options: never) => Promise<{ data?: unknown }>;
type CallOptions<Call extends GeneratedCall> = NonNullable<Parameters<Call>[0]>;
type CallPayload<Call extends GeneratedCall> = Pick<
  CallOptions<Call>,
  keyof CallOptions<Call> & ('path' | 'query' | 'body')
>;
type CallResult<Call extends GeneratedCall> = NonNullable<Awaited<ReturnType<Call>>['data']>;

/** Defines an action whose payload is the `path`, `query` and `body` of a generated call. */
export function defineAction<Call extends GeneratedCall>(
  call: Call,
  labelKey: TranslationKey,
): ActionDefinition<CallPayload<Call>, CallResult<Call>> {
  return {
    labelKey,
    async send(payload, request) {
      const { data } = await call({ ...payload, ...request } as never);
      // The client throws on an error status, so `data` is the body of a success.
      return data as CallResult<Call>;
    },
  };
}
