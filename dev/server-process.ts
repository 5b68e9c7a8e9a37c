import { spawn } from 'node:child_process';
import { devNull } from 'node:os';
import path from 'node:path';
import { watchProcess, type WatchedProcess } from './watch-process';

/** The built product. `PABAND_DIST` names a build made with `npm run build -- --out`. */
export const DIST = path.resolve(import.meta.dirname, '..', process.env.PABAND_DIST ?? 'dist');

export type ProcessSettings = Record<string, string | undefined>;

export interface ServerProcess extends WatchedProcess {
  url: string;
}

/** Starts the built `paband` with these settings and no others. */
export function startCommand(
  args: string[],
  settings: ProcessSettings,
  dist = DIST,
): WatchedProcess {
  return watchProcess(
    spawn(process.execPath, [path.join(dist, 'cli.js'), ...args], {
      env: {
        HOST: '127.0.0.1',
        PORT: '0',
        TRUSTED_PROXIES: '127.0.0.1',
        PABAND_SETTINGS: devNull,
        ...settings,
      },
    }),
  );
}

/** Runs `paband serve` on loopback, and waits until it is ready. */
export async function startServerProcess(
  settings: ProcessSettings,
  dist = DIST,
): Promise<ServerProcess> {
  const server = startCommand(['serve'], settings, dist);
  return { ...server, url: await server.printed(/ready at (http:\/\/[\d.:]+)\n/) };
}

/** Runs a `paband` command that must succeed, and gives what it printed. */
export async function runCommand(args: string[], settings: ProcessSettings): Promise<string> {
  const command = startCommand(args, settings);
  if ((await command.exited) !== 0)
    throw new Error(`paband ${args[0]} failed:\n${command.output()}`);
  return command.output();
}
