import type { RealtimeEventName, RealtimePayloads } from '@duebell/core';
import type { Server } from 'socket.io';

/** Reaches sockets in every server process. Each socket joins a room per user id and session id. */
export interface RealtimeEmitter {
  emitToUser<Name extends RealtimeEventName>(
    userId: string,
    eventName: Name,
    payload: RealtimePayloads[Name],
  ): void;
  disconnectSession(sessionId: string): void;
  disconnectUser(userId: string): void;
}

export function createRealtimeEmitter(io: Server): RealtimeEmitter {
  return {
    emitToUser: (userId, eventName, payload) => io.to(userId).emit<string>(eventName, payload),
    disconnectSession: sessionId => io.in(sessionId).disconnectSockets(true),
    disconnectUser: userId => io.in(userId).disconnectSockets(true),
  };
}
