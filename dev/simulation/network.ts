import { syncPunches, type SyncResult } from '@paband/core/api/sync';
import type { Instant } from '@paband/core/time/dates';
import { remove } from 'es-toolkit';
import { ApiError, unanswered } from '../../app/src/services/api/api-error';
import { LONGEST_TIMEOUT, type PunchRequest } from '../../app/src/services/sync/requests';
import type { ApiClient, ApiInput, FormField } from '../api-client';
import type { Dice } from './dice';

type Answer = { results: SyncResult[] };

/** A request or a reply on its way. */
interface Packet {
  goneAt: Instant;
  arrive(): Promise<void> | void;
}

/** A device that waits for an answer. Only the first of these that is called has any effect. */
interface Wait {
  endsAt: Instant;
  hear(answer: Answer): void;
  fail(error: ApiError): void;
}

const FAILURES = [
  unanswered('no_connection'),
  unanswered('not_our_server'),
  unanswered('server_error'),
  unanswered('server_error', 5),
  new ApiError({ status: 401, code: 'signed_out', detail: '' }),
];

export function inputOf({ punches, files }: PunchRequest): ApiInput {
  const body = { punches: punches() };
  const parts = files.map(([field, { bytes }]): FormField => [field, bytes]);
  return parts.length > 0 ? { form: [['batch', JSON.stringify(body)], ...parts] } : { body };
}

/** Holds every request and reply until the dice say what becomes of it. */
export class Network {
  readonly #packets: Packet[] = [];
  readonly #waits: Wait[] = [];

  constructor(
    private readonly dice: Dice,
    private readonly clock: { now: Instant },
  ) {}

  send(api: ApiClient, request: PunchRequest): Promise<Answer> {
    const input = inputOf(request);
    // A request may still arrive after its device has given up on it.
    const goneAt = this.clock.now + LONGEST_TIMEOUT;
    let wait: Wait;
    return new Promise<Answer>((hear, fail) => {
      wait = { endsAt: this.clock.now + request.timeoutMs, hear, fail };
      this.#waits.push(wait);
      this.#packets.push({
        goneAt,
        arrive: async () => {
          const answer = await api.call(syncPunches, input);
          this.#packets.push({ goneAt, arrive: () => hear(answer) });
        },
      });
    }).finally(() => remove(this.#waits, each => each === wait));
  }

  // Each of these picks its victim by the dice, and says whether there was one.

  async deliver(): Promise<boolean> {
    const packet = this.#take(this.#packets);
    await packet?.arrive();
    return !!packet;
  }

  drop(): boolean {
    return !!this.#take(this.#packets);
  }

  repeat(): boolean {
    const packet = this.#take(this.#packets);
    if (packet) this.#packets.push(packet, packet);
    return !!packet;
  }

  /** The device hears of a failure, whatever became of its request. */
  breakOff(): boolean {
    const wait = this.#take(this.#waits);
    wait?.fail(this.dice.pick(FAILURES));
    return !!wait;
  }

  /** As a Wi-Fi login page might: a success that says nothing of the punches. */
  answerFalsely(): boolean {
    const wait = this.#take(this.#waits);
    wait?.hear(this.dice.pick([{ results: [] }, {} as Answer]));
    return !!wait;
  }

  pass(milliseconds: number): void {
    const now = (this.clock.now += milliseconds);
    remove(this.#packets, ({ goneAt }) => goneAt <= now);
    for (const wait of remove(this.#waits, ({ endsAt }) => endsAt <= now)) {
      wait.fail(unanswered('timed_out'));
    }
  }

  #take<T>(from: T[]): T | undefined {
    return from.length > 0 ? from.splice(this.dice.below(from.length), 1)[0] : undefined;
  }
}
