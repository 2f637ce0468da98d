import type { PlatformServices } from '../platform/platformServices';
import { createAppStore } from '../redux/store';
import { createAgentTokenClient, type AgentTokenClient } from './agentTokens/agentTokenClient';
import { createAlertManager, type AlertManager } from './alerts/alertManager';
import { createMutex } from './concurrency';
import { createRealtimeClient, type RealtimeClient } from './realtime/realtimeClient';
import type { ServiceContext } from './serviceContext';
import { createSessionManager, type SessionManager } from './session/sessionManager';
import { createSettingsEditor, type SettingsEditor } from './settings/settingsEditor';
import { createSpaceClient, type SpaceClient } from './spaces/spaceClient';
import { createSynchronizer, type Synchronizer } from './sync/synchronizer';
import { createTaskEditor, type TaskEditor } from './tasks/taskEditor';

/** Everything that runs without React. One instance serves the screens and the headless tasks. */
export interface AppServices extends ServiceContext {
  session: SessionManager;
  taskEditor: TaskEditor;
  settingsEditor: SettingsEditor;
  synchronizer: Synchronizer;
  realtime: RealtimeClient;
  alerts: AlertManager;
  spaces: SpaceClient;
  agentTokens: AgentTokenClient;
}

export function createAppServices(platform: PlatformServices): AppServices {
  const context: ServiceContext = {
    platform,
    store: createAppStore(),
    withStorageLock: createMutex(),
    reportError: error => platform.crashReporter.captureException(error),
  };
  const session = createSessionManager(context);
  const taskEditor = createTaskEditor(context);
  const synchronizer = createSynchronizer(context, session.http);
  return {
    ...context,
    session,
    taskEditor,
    settingsEditor: createSettingsEditor(context),
    synchronizer,
    realtime: createRealtimeClient(context, session.getSessionToken),
    alerts: createAlertManager(context, taskEditor),
    spaces: createSpaceClient(context, session.http, synchronizer),
    agentTokens: createAgentTokenClient(context, session.http),
  };
}
