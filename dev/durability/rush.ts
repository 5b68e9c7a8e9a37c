import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { syncPunches } from '@paband/core/api/sync';
import { range, sample } from 'es-toolkit';
import { ApiClient, type ApiReply } from '../api-client';
import { sampleCompany, SHOP, type SampleWorker } from '../sample-company';
import { hireEnrolled, syncInput, type TestPunch } from '../sample-punches';

const DEVICES_EACH = 2;
const PHOTO_BYTES = 60_000;
const RETRY_AFTER_MS = 20;

export interface Puncher extends SampleWorker {
  acknowledged: TestPunch[];
}

/** `failed` is a 5xx answer, and `unanswered` a connection that broke. */
type Outcome = 'acknowledged' | 'failed' | 'unanswered';

function outcomeOf(reply: ApiReply | null): Outcome {
  if (!reply) return 'unanswered';
  if (reply.status >= 500) return 'failed';
  assert.equal(reply.status, 200, JSON.stringify(reply.body));
  return 'acknowledged';
}

/** Eight devices punch without a pause. Each repeats a punch until it is acknowledged, no longer. */
export class Rush {
  readonly counts: Record<Outcome, number> = { acknowledged: 0, failed: 0, unanswered: 0 };
  readonly #outcomes = new EventEmitter();
  readonly #devices: Promise<unknown>;
  #finishing = false;
  #abandoned = false;

  /** Each request goes to any of `servers`, which may change meanwhile. */
  private constructor(
    readonly punchers: Puncher[],
    private readonly servers: readonly { url: string }[],
  ) {
    const devices = punchers.flatMap(each =>
      range(DEVICES_EACH).map(() => this.#keepPunching(each)),
    );
    this.#devices = Promise.all(devices);
  }

  static async start(servers: readonly { url: string }[]): Promise<Rush> {
    const company = await sampleCompany(new ApiClient(sample(servers).url));
    const punchers: Puncher[] = [];
    for (const verify of ['none', 'none', 'face', 'face'] as const) {
      punchers.push({ ...(await hireEnrolled(company, verify)), acknowledged: [] });
    }
    return new Rush(punchers, servers);
  }

  /** Waits for so many more requests to end that way. */
  async until(outcome: Outcome, count: number): Promise<void> {
    const target = this.counts[outcome] + count;
    while (this.counts[outcome] < target && !this.#abandoned) {
      await Promise.race([once(this.#outcomes, outcome), this.#devices]);
    }
  }

  /** Waits for the punches that are under way. */
  async finish(): Promise<void> {
    this.#finishing = true;
    await this.#devices;
  }

  abandon(): void {
    this.#finishing = this.#abandoned = true;
  }

  async #keepPunching(puncher: Puncher): Promise<void> {
    for (let turn = 0; !this.#finishing; turn++) {
      const punch = {
        ...SHOP,
        id: randomUUID(),
        type: turn % 2 === 0 ? 'in' : 'out',
        at: new Date().toISOString(),
        photo: puncher.verify === 'face' ? randomBytes(PHOTO_BYTES) : undefined,
      };
      while (!this.#abandoned && !(await this.#send(puncher, punch))) await pause(RETRY_AFTER_MS);
    }
  }

  async #send({ api, acknowledged }: Puncher, punch: TestPunch): Promise<boolean> {
    if (this.servers.length === 0) return false;
    const device = new ApiClient(sample(this.servers).url, api.accessToken);
    const outcome = outcomeOf(await device.send(syncPunches, syncInput([punch])).catch(() => null));
    if (outcome === 'acknowledged') acknowledged.push(punch);
    this.counts[outcome]++;
    this.#outcomes.emit(outcome);
    return outcome === 'acknowledged';
  }
}
