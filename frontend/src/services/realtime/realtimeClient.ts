import { SECOND_MS, type RealtimeEventName, type RealtimePayloads } from '@duebell/core';
import { io } from 'socket.io-client';

import type { ServiceContext } from '../serviceContext';

const MAX_RECONNECTION_DELAY_MS = 30 * SECOND_MS;

export interface RealtimeClient {
  setEnabled(isEnabled: boolean): void;
  addEventListener<Name extends RealtimeEventName>(
    eventName: Name,
    listener: (payload: RealtimePayloads[Name]) => void,
  ): void;
  /** Events sent while disconnected are lost, so `listener` should refetch. */
  addConnectListener(listener: () => void): void;
  /** Calls `listener` when the server refuses or closes the connection, as it does when a session ends. */
  addRefusalListener(listener: () => void): void;
}

export function createRealtimeClient(
  { platform }: ServiceContext,
  getSessionToken: () => Promise<string>,
): RealtimeClient {
  const refusalListeners: (() => void)[] = [];
  let cancelReconnection: (() => void) | undefined;
  const socket = io(platform.apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: sendAuth => {
      getSessionToken().then(
        token => sendAuth({ token }),
        () => sendAuth({}),
      );
    },
  });

  /** Socket.IO reconnects after a transport failure, but not after a refusal. */
  function handleRefusal(): void {
    cancelReconnection = platform.clock.setTimer(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
    refusalListeners.forEach(listener => listener());
  }

  socket.on('connect_error', () => !socket.active && handleRefusal());
  socket.on('disconnect', reason => reason === 'io server disconnect' && handleRefusal());

  return {
    setEnabled: isEnabled => {
      cancelReconnection?.();
      if (!isEnabled) {
        socket.disconnect();
      } else if (!socket.active) {
        socket.connect();
      }
    },
    addEventListener: (eventName, listener) => socket.on<string>(eventName, listener),
    addConnectListener: listener => socket.on('connect', listener),
    addRefusalListener: listener => refusalListeners.push(listener),
  };
}
