/** The payload of each Socket.IO event. An event names what changed and the client refetches it. */
export interface RealtimePayloads {
  /** Tasks or settings changed. A client whose sync cursor is below `cursor` syncs. */
  'task:changed': { cursor: number };
  'assignment:new': { assignmentId: string };
  'assignment:update': { assignmentId: string };
  'event:new': { eventId: string };
  'space:update': { spaceId: string };
}

export type RealtimeEventName = keyof RealtimePayloads;
