import type { AgentToken, IdentityProviderName, Task, User } from '@duebell/core';
import { eq } from 'drizzle-orm';

import { AGENT_TOKEN_COLUMNS } from '../agentTokens/service';
import { agentTokens } from '../agentTokens/tables';
import { sessions } from '../auth/tables';
import type { ServiceContext } from '../context';
import { exportSharedData, type SharedData } from '../spaces/accountData';
import { TASK_COLUMNS } from '../tasks/queries';
import { tasks } from '../tasks/tables';
import { getUserRow, toUser } from './users';

interface AccountExport extends SharedData {
  exportedAt: string;
  user: User;
  identity: { provider: IdentityProviderName; subject: string };
  sessions: { lastUsedAt: string }[];
  tasks: Task[];
  agentTokens: AgentToken[];
}

/** Returns the data of `userId`, without token hashes and the refresh token. */
export async function exportAccount(
  { database, clock }: ServiceContext,
  userId: string,
): Promise<AccountExport> {
  const user = await getUserRow(database, userId);
  return {
    exportedAt: clock.getNow().toISOString(),
    user: toUser(user),
    identity: { provider: user.provider, subject: user.subject },
    sessions: await database
      .select({ lastUsedAt: sessions.lastUsedAt })
      .from(sessions)
      .where(eq(sessions.userId, userId)),
    tasks: await database
      .select(TASK_COLUMNS)
      .from(tasks)
      .where(eq(tasks.ownerId, userId))
      .orderBy(tasks.dueAt, tasks.id),
    agentTokens: await database
      .select(AGENT_TOKEN_COLUMNS)
      .from(agentTokens)
      .where(eq(agentTokens.userId, userId)),
    ...(await exportSharedData(database, userId)),
  };
}
