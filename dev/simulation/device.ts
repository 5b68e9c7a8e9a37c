import { PUNCH_TYPES } from '@paband/core/attendance/vocabulary';
import { MINUTE, toIso, type Instant } from '@paband/core/time/dates';
import { memoize, Mutex } from 'es-toolkit';
import type { PunchDraft } from '../../app/src/services/queue/entries';
import { Queue } from '../../app/src/services/queue/queue';
import type { Exclusive } from '../../app/src/services/storage/types';
import { sendFromCamera, sendRound, type Sender } from '../../app/src/services/sync/sender';
import { scriptedSample } from '../../server/test/support/scripted-matcher';
import type { ApiClient } from '../api-client';
import { SHOP } from '../sample-company';
import type { Dice } from './dice';
import { MortalStore, type Disk } from './mortal-store';
import type { Network } from './network';
import type { Actor } from './stage';

/** What really happened, to hold the server's record against. */
export interface Tap {
  draft: PunchDraft;
  actor: Actor;
  trueTime: Instant;
  photos: { bytes: Buffer; matches: boolean }[];
  /** Whether the app lived to tell the person so. */
  saved: boolean;
}

export interface World {
  dice: Dice;
  clock: { now: Instant };
  network: Network;
  taps: Tap[];
  /** Whatever the app's code threw. */
  errors: unknown[];
}

/** Locks that go when the app does. */
function freshLocks(): Exclusive {
  const lockNamed = memoize((_name: string) => new Mutex());
  return async (name, task) => {
    await lockNamed(name).acquire();
    return task().finally(() => lockNamed(name).release());
  };
}

/** A phone or a kiosk that runs the app's own queue and sender. */
export class Device {
  readonly #disk: Disk = new Map();
  readonly #clockError: number;
  #bootId: string;
  #launch: Sender & { store: MortalStore };

  /** With several `users` it is a kiosk. */
  constructor(
    private readonly world: World,
    private readonly api: ApiClient,
    private readonly users: Actor[],
  ) {
    this.#clockError = world.dice.oneIn(5) ? -40 * MINUTE : 0;
    this.#bootId = world.dice.uuid();
    this.#launch = this.#open();
  }

  /** The keys of the punches and photos that it still holds. */
  get held(): string[] {
    const ids = this.world.taps.map(({ draft }) => draft.punch.id);
    return [...this.#disk.keys()].filter(key => ids.some(id => key.includes(id)));
  }

  tap(): void {
    const { dice, clock, taps } = this.world;
    const actor = dice.pick(this.users);
    this.#run(async app => {
      const punch = {
        ...SHOP,
        id: dice.uuid(),
        type: dice.pick([...PUNCH_TYPES, 'in', 'in', 'out'] as const),
        at: toIso(app.now()),
        qrToken: this.users.length > 1 ? actor.qrToken : undefined,
      };
      const draft = { punch, stamp: app.takeStamp() };
      const tap: Tap = { draft, actor, trueTime: clock.now, photos: [], saved: false };
      taps.push(tap);
      if (actor.verify === 'face') await this.#faceCamera(app, tap);
      else await app.queue.savePunch(draft);
      tap.saved = true;
      await sendRound(app);
    });
  }

  sync(): void {
    this.#run(sendRound);
  }

  forgetAnswered(): void {
    this.#run(({ queue }) => queue.catchUp(async () => undefined));
  }

  /** The app dies at once, or a few steps into whatever it does next. */
  kill(): void {
    if (!this.#launch.store.killed) this.#launch.store.killAfter(this.world.dice.below(10));
  }

  async #faceCamera(app: Sender, tap: Tap): Promise<void> {
    const { dice } = this.world;
    for (let again = true; again;) {
      const matches = !dice.oneIn(3);
      const bytes = scriptedSample({ score: matches ? 0.9 : 0.4 });
      tap.photos.push({ bytes, matches });
      const entry = await app.queue.savePunch(tap.draft, {
        face: { bytes, mediaType: 'image/jpeg' },
      });
      tap.saved = true;
      const result = dice.oneIn(4) ? null : await sendFromCamera(app, entry).catch(() => null);
      again = result?.reason === 'no_match' && !dice.oneIn(5);
    }
    await app.queue.amend(tap.draft.punch.id, { atCamera: false });
  }

  #run(task: (app: Sender) => Promise<unknown>): void {
    const { dice, errors } = this.world;
    if (this.#launch.store.killed) {
      // Half of the kills are a dead battery, after which no punch's age can be proved.
      if (dice.oneIn(2)) this.#bootId = dice.uuid();
      this.#launch = this.#open();
    }
    task(this.#launch).catch((error: unknown) => errors.push(error));
  }

  #open(): Sender & { store: MortalStore } {
    const { clock, network } = this.world;
    const store = new MortalStore(this.#disk);
    const exclusive = freshLocks();
    return {
      store,
      exclusive,
      queue: new Queue({ owner: 'owner', store, exclusive }),
      now: () => clock.now + this.#clockError,
      takeStamp: () => ({ elapsedMs: clock.now, bootId: this.#bootId }),
      transport: {
        sendPunches: request => network.send(this.api, request),
        sendCorrection: () => Promise.reject(new Error('The simulation files no corrections')),
      },
    };
  }
}
