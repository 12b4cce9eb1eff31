import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface TokenStorage {
  loadToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  alarmId: string;
  severity: 'alarm' | 'offline';
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Registers `token` with the server for the signed-in user. */
  register: (token: string) => Promise<void>;
  /** Reports each push that arrives while the app is in the foreground. */
  onReceive: (handler: (message: PushMessage) => void) => Unsubscribe;
  /** Reports each tapped notification, including one that was tapped before the subscription. */
  onOpen: (handler: (message: PushMessage) => void) => Unsubscribe;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Resolves to null where the device has no push token. */
  getDeviceToken: () => Promise<string | null>;
  /** Shows a push that arrived over the socket, and passes it to the `onReceive` handlers. */
  presentMessage: (message: PushMessage) => Promise<void>;
  /** Removes the app's notifications from the notification centre. */
  dismissMessages: () => Promise<void>;
}

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** Wall-clock text without a zone: `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface QrScannerProps {
  /** Called for every camera frame that contains a code. */
  onScan: (content: string) => void;
}

/** What the app needs from the device. The entry point passes it to `App`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  push: PushService;
  DatePicker: ComponentType<DatePickerProps>;
  QrScanner: ComponentType<QrScannerProps>;
  /** Converts a data URI to a value that the platform's `FormData` uploads as a file. */
  createUploadPart: (dataUri: string) => Promise<Blob>;
  openSystemSettings: () => Promise<void>;
  /** Prefills the server address at the first sign-in. */
  defaultServerUrl?: string;
  /** Permits an `http://` server address, over which passwords and tokens travel unencrypted. */
  allowsHttp?: boolean;
}
