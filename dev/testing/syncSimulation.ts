import { randomUUID } from 'node:crypto';

import { getLocalDue, hasDueTime, HOUR_MS, MINUTE_MS, toTimestamp, type Task } from '@duebell/core';
import { eq } from 'drizzle-orm';

import { markMissedTasks } from '../../backend/src/tasks/jobs';
import { TASK_COLUMNS } from '../../backend/src/tasks/queries';
import { tasks } from '../../backend/src/tasks/tables';
import { ServiceError } from '../../frontend/src/services/serviceError';
import { createUserClient } from './httpClient';
import { buildDraft, TEST_NOW } from './taskFixtures';
import { startSignedInDevice, type TestDevice } from './TestDevice';
import type { TestServer } from './testServer';

export function getDueDate(task: Task) {
  return hasDueTime(task) ? getLocalDue(task).date : null;
}

function buildRelativeSchedule({ platform: { clock } }: TestDevice, { hourCount, rrule, tzMode }) {
  const dueAt = toTimestamp(clock.getNow().getTime() + hourCount * HOUR_MS);
  return { dueAt, localDueTime: null, tzMode, tz: clock.timezone, rrule };
}

/** One account with two devices and a REST client. It records what its users did. */
export class SyncSimulation {
  /** The due date that the user saw, for each completion. */
  readonly completions: { task: Task; dueDate: string | null; mutationId?: string }[] = [];
  readonly reopenedTaskIds = new Set<string>();
  readonly rescheduledTaskIds = new Set<string>();
  readonly devices: TestDevice[] = [];
  private readonly server: TestServer;
  private restClient;
  private networkFault = 'none';

  constructor(server: TestServer) {
    this.server = server;
  }

  async startClients(clockSkewsMin: number[]) {
    const subject = randomUUID();
    this.server.clock.advanceTo(TEST_NOW);
    this.restClient = await createUserClient(this.server, { identityToken: `test:${subject}` });
    for (const clockSkewMin of clockSkewsMin) {
      const now = toTimestamp(Date.parse(TEST_NOW) + clockSkewMin * MINUTE_MS);
      this.devices.push(
        this.injectNetworkFaults(await startSignedInDevice(this.server, { subject, now })),
      );
    }
  }

  async runStep(step) {
    this.networkFault = step.networkFault;
    await this.runAction(step, this.devices[step.deviceIndex]);
    await this.syncDevices();
  }

  /** Removes every fault and clock skew, and syncs until each device has every change. */
  async converge() {
    this.networkFault = 'none';
    this.devices.forEach(device => device.platform.connectivity.setHasNetwork(true));
    await this.syncDevices();
    const { timezone } = (await this.restClient.get('/account')).body;
    await this.restartDevices(({ clock }) => {
      clock.timezone = timezone;
      clock.advanceTo(this.server.clock.getNow().toISOString());
    });
    await markMissedTasks(this.server.context);
    await this.syncDevices();
    await this.syncDevices();
  }

  listServerTasks() {
    return this.server.context.database
      .select(TASK_COLUMNS)
      .from(tasks)
      .where(eq(tasks.ownerId, this.restClient.user.id))
      .orderBy(tasks.seriesId, tasks.occurrenceIndex);
  }

  /** Deletes the tasks too, so that the missed job of later simulations does not process them. */
  async stopClients() {
    this.devices.forEach(device => device.killApp());
    await this.server.context.database
      .delete(tasks)
      .where(eq(tasks.ownerId, this.restClient.user.id));
  }

  private async runAction(step, device: TestDevice) {
    switch (step.action) {
      case 'goOffline':
      case 'goOnline':
        return device.platform.connectivity.setHasNetwork(step.action === 'goOnline');
      case 'travel':
        device.platform.clock.timezone = step.timezone;
        return this.restartDevices(() => undefined);
      case 'advanceTime':
        this.server.clock.advanceBy(step.hourCount * HOUR_MS);
        return this.restartDevices(({ clock }) => clock.advanceBy(step.hourCount * HOUR_MS));
      case 'runMissedJob':
        return markMissedTasks(this.server.context);
      case 'create':
        return device.services.taskEditor.createTask(
          buildDraft({ level: 'gentle', ...buildRelativeSchedule(device, step) }),
        );
      case 'createOverRest':
        return this.createOverRest(buildRelativeSchedule(device, step));
      case 'completeOverRest':
        return this.completeOverRest(step);
      default:
        return this.editTask(step, device).catch(error => {
          // The app refuses, with a message, an edit that cannot apply to its own state.
          if (!(error instanceof ServiceError)) {
            throw error;
          }
        });
    }
  }

  private async createOverRest({ dueAt, rrule }) {
    const { statusCode } = await this.restClient.post('/tasks', {
      title: 'REST',
      level: 'gentle',
      dueAt,
      rrule,
    });
    if (statusCode !== 201) {
      throw new Error(`POST /tasks returned ${statusCode}`);
    }
  }

  private async completeOverRest({ taskIndex }) {
    const serverTasks = (await this.restClient.get('/tasks')).body.tasks;
    const task = serverTasks[taskIndex % serverTasks.length];
    if (task) {
      await this.restClient.post(`/tasks/${task.id}/complete`);
      this.completions.push({ task, dueDate: getDueDate(task) });
    }
  }

  private async editTask(step, device: TestDevice) {
    const { taskEditor } = device.services;
    const visibleTasks = device
      .listTasks()
      .filter(task => step.includesHistory || task.missedAt === null);
    const task = visibleTasks[step.taskIndex % visibleTasks.length];
    switch (task && step.action) {
      case 'complete': {
        await taskEditor.completeTask(task);
        const mutationId = device.getState().taskQueue.pendingMutations.at(-1)?.id;
        return (
          task.status === 'done' ||
          this.completions.push({ task, dueDate: getDueDate(task), mutationId })
        );
      }
      case 'reopen':
        this.reopenedTaskIds.add(task.id);
        return taskEditor.reopenTask(task);
      case 'reschedule':
        this.rescheduledTaskIds.add(task.id);
        return taskEditor.updateTask(task, { schedule: buildRelativeSchedule(device, step) });
      case 'rename':
        return taskEditor.updateTask(task, { title: `Title ${step.taskIndex}` });
      case 'snooze':
        return taskEditor.snoozeTask(task, buildRelativeSchedule(device, step).dueAt);
      case 'skip':
        return taskEditor.skipTask(task);
      case 'delete':
        return taskEditor.deleteSeries(task);
      case 'deleteAndRestore':
        await taskEditor.deleteSeries(task);
        return taskEditor.restoreSeries(task);
    }
  }

  private async syncDevices() {
    for (const device of this.devices) {
      await device.syncNow();
    }
  }

  private async restartDevices(changePlatform: (platform: TestDevice['platform']) => void) {
    for (const device of this.devices) {
      device.killApp();
      changePlatform(device.platform);
      const startup = device.startApp();
      this.injectNetworkFaults(device);
      await startup;
    }
  }

  private injectNetworkFaults(device: TestDevice) {
    const { http } = device.services.session;
    const sendRequest = http.post;
    http.post = async (path, body) => {
      const response = await sendRequest(path, body);
      if (this.networkFault === 'lostReply') {
        throw new ServiceError('server_unreachable', 'simulated lost reply');
      }
      return this.networkFault === 'repeatedRequest' ? sendRequest(path, body) : response;
    };
    return device;
  }
}
