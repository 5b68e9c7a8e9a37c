import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** The built product. `PABAND_DIST` names a build made with `npm run build -- --out`. */
export const DIST = path.resolve(import.meta.dirname, '..', process.env.PABAND_DIST ?? 'dist');

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has printed so far. */
  output(): string;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the built `paband serve` on loopback, with these settings and no others. */
export async function startServerProcess(
  settings: Record<string, string | undefined>,
  dist = DIST,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [path.join(dist, 'cli.js'), 'serve'], {
    env: { HOST: '127.0.0.1', PORT: '0', TRUSTED_PROXIES: '127.0.0.1', ...settings },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const address = /ready at (http:\/\/[\d.:]+)/.exec(text)?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
  return {
    url,
    pid: child.pid as number,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
