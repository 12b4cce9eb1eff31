import type {
  PushMessage,
  PushPermission,
  PushService,
  Unsubscribe,
} from '../src/types/deviceServices';

type Handler = (message: PushMessage) => void;

/** Emits scripted notifications, and records what the app registers and presents. */
export class FakePushService implements PushService {
  permission: PushPermission = 'granted';
  readonly registeredTokens: string[] = [];
  readonly presentedMessages: PushMessage[] = [];
  private readonly receiveHandlers = new Set<Handler>();
  private readonly openHandlers = new Set<Handler>();

  register = (token: string): Promise<void> => {
    this.registeredTokens.push(token);
    return Promise.resolve();
  };

  onReceive = (handler: Handler): Unsubscribe => addHandler(this.receiveHandlers, handler);
  onOpen = (handler: Handler): Unsubscribe => addHandler(this.openHandlers, handler);
  getPermission = (): Promise<PushPermission> => Promise.resolve(this.permission);
  requestPermission = this.getPermission;
  getDeviceToken = (): Promise<string | null> => Promise.resolve('fake-device-token');

  presentMessage = (message: PushMessage): Promise<void> => {
    this.presentedMessages.push(message);
    this.receiveHandlers.forEach((handler) => handler(message));
    return Promise.resolve();
  };

  /** Acts as if the user had tapped `message` in the notification centre. */
  openMessage(message: PushMessage): void {
    this.openHandlers.forEach((handler) => handler(message));
  }
}

function addHandler(handlers: Set<Handler>, handler: Handler): Unsubscribe {
  handlers.add(handler);
  return () => handlers.delete(handler);
}
