import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { ApiClient } from '../../../../dev/api-client';
import { simulate } from '../../../../dev/simulation/simulate';
import { setStage, type Stage } from '../../../../dev/simulation/stage';
import { useTestServer } from '../../support/test-server';
import { storedPunches } from './punching';

const server = useTestServer();

let stage: Stage;
beforeAll(async () => {
  stage = await setStage({ ...server, api: new ApiClient(server.url) });
});

test("the app's queue stores each punch once, through a bad network and kills", async () => {
  const happened = new Set();
  for (const seed of range(1, 41))
    for (const name of await simulate(stage, seed)) happened.add(name);
  expect([...happened]).toEqual(
    expect.arrayContaining(['apps killed', 'packets dropped', 'packets repeated', 'false answers']),
  );
});

test('a seed plays the same way again, so that a failure can be looked into', async () => {
  async function story() {
    const happened = await simulate(stage, 7);
    const punches = await storedPunches(stage.admin);
    return { happened, punches: punches.map(each => ({ ...each, photoRef: null })) };
  }
  expect(await story()).toEqual(await story());
});
