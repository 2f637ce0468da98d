/** The payload of each Socket.IO event. An event names what changed and the client refetches it. */
export interface RealtimePayloads {
  /** Tasks or settings changed. A client whose sync cursor is below `cursor` syncs. */
  'task:changed': { cursor: number };
  'assignment:new': { assignmentId: string };
  'assignment:update': { assignmentId: string };
  'event:new': { eventId: string };
  /** A space's members, owner or invite code changed, or one of its events was retracted. */
  'space:update': { spaceId: string };
  /** The outbox holds a push, which a sync to `cursor` receives. */
  'push:new': { cursor: number };
}

export type RealtimeEventName = keyof RealtimePayloads;
