import assert from 'node:assert/strict';
import { setImmediate as devicesSettled } from 'node:timers/promises';
import { DAY, HOUR, instantAt, MINUTE, SECOND } from '@paband/core/time/dates';
import { checkRecord } from './check-record';
import { Device, type World } from './device';
import { Dice } from './dice';
import { Network } from './network';
import { clearStage, DAYS, type Stage } from './stage';

const STEPS = 70;
const CALM_ROUNDS = 5;
/** Short of the 72 hours after which a punch is too old. */
const LONGEST_RUN = 60 * HOUR;

/** How often each is tried. One that finds nothing to act on gives false. */
type Events = Record<string, [weight: number, happen: () => unknown]>;

function eventsOf({ matchers }: Stage, { dice, clock, network }: World, devices: Device[]): Events {
  const end = clock.now + LONGEST_RUN;
  return {
    taps: [7, () => dice.pick(devices).tap()],
    syncs: [3, () => dice.pick(devices).sync()],
    'queues tidied': [1, () => dice.pick(devices).forgetAnswered()],
    'apps killed': [3, () => dice.pick(devices).kill()],
    'packets delivered': [14, () => network.deliver()],
    'packets dropped': [2, () => network.drop()],
    'packets repeated': [2, () => network.repeat()],
    'requests broken off': [2, () => network.breakOff()],
    'false answers': [1, () => network.answerFalsely()],
    'matcher outages': [1, () => (matchers.face.down = dice.oneIn(2))],
    'waits of seconds': [3, () => network.pass(dice.below(40) * SECOND)],
    'waits of hours': [
      2,
      () => network.pass(Math.max(0, Math.min(dice.below(15 * HOUR), end - clock.now))),
    ],
  };
}

/** The signal comes back, and stays. */
async function calmDown({ matchers }: Stage, { network }: World, devices: Device[]): Promise<void> {
  matchers.face.down = false;
  const held = (): string[] => devices.flatMap(device => device.held);
  for (let round = 0; held().length > 0; round++) {
    assert.ok(round < CALM_ROUNDS, `a queue never emptied: ${held().join(', ')}`);
    network.pass(5 * MINUTE);
    for (const device of devices) device.sync();
    do await devicesSettled();
    while (await network.deliver());
    for (const device of devices) device.forgetAnswered();
    await devicesSettled();
  }
}

async function play(stage: Stage, dice: Dice): Promise<string[]> {
  const { clock, actors, kiosk, matchers } = stage;
  await clearStage(stage);
  clock.now = instantAt(DAYS.from) + DAY + dice.below(3 * DAY);
  matchers.face.down = false;
  const world: World = { dice, clock, network: new Network(dice, clock), taps: [], errors: [] };
  const phones = actors.map(actor => new Device(world, actor.api, [actor]));
  const devices = [...phones, new Device(world, kiosk, actors)];

  const lots = Object.entries(eventsOf(stage, world, devices)).flatMap(([name, [weight, happen]]) =>
    Array.from({ length: weight }, () => ({ name, happen })),
  );
  const happened: string[] = [];
  for (let step = 0; step < STEPS; step++) {
    const { name, happen } = dice.pick(lots);
    if ((await happen()) !== false) happened.push(name);
    await devicesSettled();
  }

  await calmDown(stage, world, devices);
  assert.deepEqual(world.errors, []);
  await checkRecord(stage, world.taps);
  return happened;
}

/**
 * A few days of punching over a bad network, from apps that keep being killed. Gives the names of
 * what happened, and throws unless the record ends right. A seed always plays the same way.
 */
export function simulate(stage: Stage, seed: number): Promise<string[]> {
  return play(stage, new Dice(seed)).catch((cause: Error) => {
    throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
  });
}
