import type { SpaceEvent } from '@duebell/core';

import type { PushGateway, PushToken } from '../backend/src/push/pushGateway';

interface SendAttempt {
  userId: string;
  payload: SpaceEvent;
  hasFailed: boolean;
}

/** Records registrations and sends in memory. */
export class FakePushGateway implements PushGateway {
  readonly tokens: PushToken[] = [];
  readonly attempts: SendAttempt[] = [];
  /** Sends to these users reject. */
  readonly unreachableUserIds = new Set<string>();

  async register(token: PushToken): Promise<void> {
    this.tokens.push(token);
  }

  async send(userId: string, payload: SpaceEvent): Promise<void> {
    const hasFailed = this.unreachableUserIds.has(userId);
    this.attempts.push({ userId, payload, hasFailed });
    if (hasFailed) {
      throw new Error(`user ${userId} is in unreachableUserIds`);
    }
  }

  listSentPayloads(userId: string): SpaceEvent[] {
    return this.attempts
      .filter(attempt => attempt.userId === userId && !attempt.hasFailed)
      .map(attempt => attempt.payload);
  }
}
