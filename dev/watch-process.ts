import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';

export interface WatchedProcess {
  pid: number;
  /** Its exit code, which is null if a signal ended it. */
  exited: Promise<number | null>;
  /** All that it has printed so far. */
  output(): string;
  /** Waits for a match in the output and gives its first group. Rejects if the process ends. */
  printed(pattern: RegExp): Promise<string>;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export function watchProcess(child: ChildProcessWithoutNullStreams): WatchedProcess {
  const exited = once(child, 'close').then(() => child.exitCode);
  const watchers = new Set<() => void>();
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      for (const look of watchers) look();
    });
  }
  return {
    pid: child.pid as number,
    exited,
    output: () => output,
    printed: pattern =>
      new Promise((resolve, reject) => {
        function look(): void {
          const match = pattern.exec(output);
          if (match && watchers.delete(look)) resolve(match[1] ?? match[0]);
        }
        watchers.add(look);
        look();
        exited.then(() => reject(new Error(`The process stopped:\n${output}`)), reject);
      }),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
