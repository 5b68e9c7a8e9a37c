import { randomInt } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fixedScoreSettings } from '../fixed-score-settings';
import { startServerProcess, type ProcessSettings, type ServerProcess } from '../server-process';
import { checkKept } from './check-kept';
import { Rush } from './rush';

/** Built servers that share one data folder, to be put through disasters under load. */
export class Drill {
  readonly servers: ServerProcess[] = [];
  readonly #settings: ProcessSettings & { PABAND_DATA: string };
  #rush: Rush | undefined;

  constructor(settings: ProcessSettings = {}, disk = tmpdir()) {
    this.#settings = {
      ...fixedScoreSettings(),
      RATE_LIMIT_PER_MIN: '1000000',
      ...settings,
      PABAND_DATA: mkdtempSync(path.join(disk, 'paband-drill-')),
    };
  }

  async startServer(): Promise<ServerProcess> {
    const server = await startServerProcess(this.#settings);
    this.servers.push(server);
    return server;
  }

  async startRush(): Promise<Rush> {
    return (this.#rush = await Rush.start(this.servers));
  }

  /** The pause lets the kill fall anywhere in a request, not just after an answer. */
  async killOldestServer(): Promise<void> {
    await pause(randomInt(20));
    await this.servers.shift()?.stop('SIGKILL');
  }

  /** Ends the rush, and throws unless every server has all that was acknowledged. */
  async checkNothingLost(rush: Rush): Promise<void> {
    await rush.finish();
    for (const { url } of this.servers) await checkKept(rush, url);
  }

  async close(): Promise<void> {
    this.#rush?.abandon();
    while (this.servers.length > 0) await this.killOldestServer();
    rmSync(this.#settings.PABAND_DATA, { recursive: true });
  }
}

/** Kills the only server in the middle of a rush, again and again. */
export async function surviveKills(drill: Drill, kills: number): Promise<Rush> {
  await drill.startServer();
  const rush = await drill.startRush();
  for (let kill = 0; kill < kills; kill++) {
    await rush.until('acknowledged', 30);
    await drill.killOldestServer();
    await drill.startServer();
  }
  await drill.checkNothingLost(rush);
  return rush;
}
