import { AppState } from 'react-native';
import { io, type Socket } from 'socket.io-client';

import type { ServerEventName, ServerEvents } from './events';
import { useConnectionStore } from '../../stores/connectionStore';
import { expireSession, getAccountSession } from '../../stores/sessionStore';
import type { Unsubscribe } from '../../types/deviceServices';

const MAX_RECONNECT_DELAY_MS = 15_000;
// The server's limit for one socket.
const MAX_WATCHED_EQUIPMENT_COUNT = 20;

/** The Socket.IO connection of one account. It reconnects with backoff until it is closed. */
export class RealtimeConnection {
  private readonly socket: Socket;
  private readonly subscriptions: Unsubscribe[];
  /** One entry per watcher, so an id can occur more than once. */
  private readonly watchedEquipmentIds: string[] = [];

  constructor(accountKey: string) {
    const serverUrl = getAccountSession(accountKey)?.serverUrl ?? '';
    // socket.io-client would read a path in its URL as a namespace.
    const basePath = serverUrl.replace(/^https?:\/\/[^/]+/, '');
    let handshakeToken = '';
    this.socket = io(serverUrl.slice(0, serverUrl.length - basePath.length), {
      path: `${basePath}/socket.io/`,
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
      auth: (sendAuth) => {
        handshakeToken = getAccountSession(accountKey)?.token ?? '';
        sendAuth({ token: handshakeToken });
      },
    });

    useConnectionStore.setState({ socketStatus: 'connecting' });
    this.socket.on('connect', () => {
      useConnectionStore.setState({ socketStatus: 'connected' });
      this.sendWatchList();
    });
    this.socket.on('disconnect', () =>
      useConnectionStore.setState({ socketStatus: 'disconnected' }),
    );
    this.socket.on('connect_error', (error) => {
      useConnectionStore.setState({ socketStatus: 'disconnected' });
      if (error.message !== 'invalid_token') return;
      expireSession(handshakeToken);
      // The client does not retry a refused handshake, but the token may have been replaced since.
      if (getAccountSession(accountKey)) this.reconnect();
    });

    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && !this.socket.connected) this.reconnect();
    });
    this.subscriptions = [
      () => appStateSubscription.remove(),
      // A dead socket takes a heartbeat timeout to notice, and a waiting one a backoff to retry.
      useConnectionStore.subscribe((state, previousState) => {
        if (state.hasNetwork && !previousState.hasNetwork) this.reconnect();
      }),
    ];
  }

  onConnect(handler: () => void): Unsubscribe {
    this.socket.on('connect', handler);
    return () => this.socket.off('connect', handler);
  }

  onEvent<Name extends ServerEventName>(
    name: Name,
    handler: (data: ServerEvents[Name]) => void,
  ): Unsubscribe {
    const eventName: string = name;
    this.socket.on(eventName, handler);
    return () => this.socket.off(eventName, handler);
  }

  /** Asks for the `point:update` events of `equipmentId`. */
  watchEquipment(equipmentId: string): Unsubscribe {
    this.watchedEquipmentIds.push(equipmentId);
    this.sendWatchList();
    return () => {
      this.watchedEquipmentIds.splice(this.watchedEquipmentIds.indexOf(equipmentId), 1);
      this.sendWatchList();
    };
  }

  close(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.socket.off().disconnect();
  }

  private reconnect(): void {
    this.socket.disconnect().connect();
  }

  private sendWatchList(): void {
    if (!this.socket.connected) return;
    const equipmentIds = this.watchedEquipmentIds.slice(-MAX_WATCHED_EQUIPMENT_COUNT);
    this.socket.emit('equipment:watch', { equipmentIds });
  }
}
