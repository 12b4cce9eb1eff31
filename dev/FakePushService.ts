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
  /** The user's answer to the system prompt. */
  promptResult: PushPermission = 'granted';
  promptCount = 0;
  deviceToken: string | null = 'fake-device-token';
  readonly registeredTokens: string[] = [];
  readonly presentedMessages: PushMessage[] = [];
  private readonly receiveHandlers = new Set<Handler>();
  private readonly openHandlers = new Set<Handler>();
  private readonly launchMessages: PushMessage[] = [];

  register = (token: string): Promise<void> => {
    this.registeredTokens.push(token);
    return Promise.resolve();
  };

  onReceive = (handler: Handler): Unsubscribe => addHandler(this.receiveHandlers, handler);
  getPermission = (): Promise<PushPermission> => Promise.resolve(this.permission);
  getDeviceToken = (): Promise<string | null> => Promise.resolve(this.deviceToken);

  onOpen = (handler: Handler): Unsubscribe => {
    this.launchMessages.splice(0).forEach((message) => handler(message));
    return addHandler(this.openHandlers, handler);
  };

  requestPermission = (): Promise<PushPermission> => {
    this.promptCount += 1;
    this.permission = this.promptResult;
    return this.getPermission();
  };

  presentMessage = (message: PushMessage): Promise<void> => {
    this.presentedMessages.push(message);
    this.receiveHandlers.forEach((handler) => handler(message));
    return Promise.resolve();
  };

  dismissMessages = (): Promise<void> => {
    this.presentedMessages.length = 0;
    return Promise.resolve();
  };

  /** Acts as if the user had tapped `message` in the notification centre. */
  openMessage(message: PushMessage): void {
    if (this.openHandlers.size === 0) this.launchMessages.push(message);
    this.openHandlers.forEach((handler) => handler(message));
  }
}

function addHandler(handlers: Set<Handler>, handler: Handler): Unsubscribe {
  handlers.add(handler);
  return () => handlers.delete(handler);
}
