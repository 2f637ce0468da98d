import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';

import { retryRevocations } from './auth/revocations';
import type { ServiceContext } from './context';
import { deleteOldPushes, sendPendingPushes } from './push/jobs';
import { SEND_PUSHES_JOB_NAME } from './push/queue';
import { deleteExpiredRateLimits } from './rateLimits/service';
import { deleteOldMutationResults } from './sync/jobs';
import { markMissedTasks, purgeDeletedTasks } from './tasks/jobs';

const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '30 * * * *';
const JOB_CONCURRENCY = 3;

interface Job {
  name: string;
  cronPattern: string;
  runJob: (context: ServiceContext) => Promise<void>;
}

/**
 * A job has no payload: it reads its pending work from Duebell's tables. graphile-worker keeps a
 * job that a crash interrupted locked for 4 hours, and this way the next run finishes its work.
 */
const JOBS: Job[] = [
  { name: 'mark_missed_tasks', cronPattern: EVERY_MINUTE, runJob: markMissedTasks },
  { name: 'retry_revocations', cronPattern: EVERY_MINUTE, runJob: retryRevocations },
  { name: SEND_PUSHES_JOB_NAME, cronPattern: EVERY_MINUTE, runJob: sendPendingPushes },
  { name: 'delete_old_pushes', cronPattern: EVERY_HOUR, runJob: deleteOldPushes },
  { name: 'purge_deleted_tasks', cronPattern: EVERY_HOUR, runJob: purgeDeletedTasks },
  {
    name: 'delete_old_mutation_results',
    cronPattern: EVERY_HOUR,
    runJob: deleteOldMutationResults,
  },
  { name: 'delete_expired_rate_limits', cronPattern: EVERY_HOUR, runJob: deleteExpiredRateLimits },
];

/** Keeps the original error, whose message can hold user content, out of the job table. */
async function runLoggedJob(context: ServiceContext, { name, runJob }: Job): Promise<void> {
  try {
    await runJob(context);
  } catch (error) {
    context.log.error({ err: error }, `job ${name} failed`);
  }
}

/** Starts the scheduled jobs. The database must be migrated first. */
export function startWorker(context: ServiceContext): Promise<Runner> {
  return run({
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      context.log[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(JOBS.map(job => [job.name, () => runLoggedJob(context, job)])),
    parsedCronItems: parseCronItems(JOBS.map(job => ({ task: job.name, match: job.cronPattern }))),
  });
}
