/** A handler that the OS runs in the background. Its input is queued while the app has no process. */
export class FakeHeadlessTask<Input> {
  private handler: ((input: Input) => Promise<void>) | null = null;
  private readonly queuedInputs: Input[] = [];
  private readonly activeRuns = new Set<Promise<void>>();

  registerHandler(handler: (input: Input) => Promise<void>): void {
    this.handler = handler;
    this.queuedInputs.splice(0).forEach(input => this.startRun(input));
  }

  startRun(input: Input): void {
    if (this.handler === null) {
      this.queuedInputs.push(input);
      return;
    }
    const run = this.handler(input).finally(() => this.activeRuns.delete(run));
    this.activeRuns.add(run);
  }

  /** True if the OS would now start the app's process. */
  needsProcess(): boolean {
    return this.queuedInputs.length > 0;
  }

  listActiveRuns(): Promise<void>[] {
    return [...this.activeRuns];
  }

  endProcess(): void {
    this.handler = null;
    this.activeRuns.clear();
  }
}
