import type { BackgroundFetch } from '../frontend/src/platform/backgroundFetch';
import { FakeHeadlessTask } from './FakeHeadlessTask';

export class FakeBackgroundFetch implements BackgroundFetch {
  readonly headlessTask = new FakeHeadlessTask<void>();

  async registerTask(task: () => Promise<void>): Promise<void> {
    this.headlessTask.registerHandler(task);
  }
}
