import { spawn, type ChildProcess } from 'node:child_process';

import { vi } from 'vitest';

const OUTPUT_TIMEOUT_MS = 25_000;

/** A backend in its own Node process, on a free loopback port. */
export class ServerProcess {
  /** stdout and stderr, interleaved. */
  output = '';
  url: string;
  readonly exitCode: Promise<number | null>;
  private readonly child: ChildProcess;

  constructor(nodeArguments: string[], environment: NodeJS.ProcessEnv) {
    this.child = spawn(process.execPath, nodeArguments, {
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.on('data', chunk => (this.output += chunk));
    }
    this.exitCode = new Promise(resolve => this.child.once('close', resolve));
  }

  waitForOutput(pattern: RegExp) {
    return vi.waitFor(
      () => {
        const match = pattern.exec(this.output);
        if (match === null) {
          throw new Error(`the server's output does not match ${pattern}:\n${this.output}`);
        }
        return match[0];
      },
      { timeout: OUTPUT_TIMEOUT_MS },
    );
  }

  async waitUntilListening() {
    this.url = await this.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
  }

  /** Resolves to the exit code. */
  sendSignal(signal: NodeJS.Signals) {
    this.child.kill(signal);
    return this.exitCode;
  }
}
