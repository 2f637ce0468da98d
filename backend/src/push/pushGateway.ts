import type { SpaceEvent } from '@duebell/core';

import type { Session } from '../auth/sessions';

/** The address of a device, with the session that registered it. */
export interface PushToken extends Session {
  value: string;
}

/** The transport of pushes. */
export interface PushGateway {
  register(token: PushToken): Promise<void>;
  /**
   * Sends `payload` to each registered device of `userId`, or rejects. After a crash the same
   * payload can be passed again, so `payload.id` is the idempotency key.
   */
  send(userId: string, payload: SpaceEvent): Promise<void>;
}
