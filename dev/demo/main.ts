import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { signIn } from '@paband/core/api/auth';
import { startPairing } from '@paband/core/api/devices';
import { listLocations } from '@paband/core/api/locations';
import { ApiClient } from '../api-client';
import { TEST_PASSWORD } from '../sample-company';
import { TEST_PIN } from '../sample-kiosk';
import { startServerProcess } from '../server-process';
import { CAST, COMPANY, LOGINS } from './cast';
import { seedDemo } from './seed';

async function newPairingCode(api: ApiClient): Promise<string> {
  const login = { email: LOGINS.owner, password: TEST_PASSWORD };
  const admin = api.as((await api.call(signIn, { body: login })).accessToken);
  const [location] = (await admin.call(listLocations)).items;
  const body = { locationId: location?.id, pin: TEST_PIN };
  return (await admin.call(startPairing, { body })).pairingCode;
}

function welcome(url: string, pairingCode: string): string {
  return `
  Owner         ${LOGINS.owner}
  Manager       ${LOGINS.manager}
  Worker        ${LOGINS.worker}   punches only inside the geofence, in Lahore
  Field worker  ${LOGINS.fieldWorker}   punches from wherever you are
  Password      ${TEST_PASSWORD}

  Kiosk         pairing code ${pairingCode}, Admin PIN ${TEST_PIN}
                The code lasts 10 minutes. The owner gets another under Kiosks.

To try your own face: as the owner, open ${CAST.bilal.name} under Employees, enroll
your face and set his verification to Face. Then sign in as the field worker.

Ctrl+C stops the demo and deletes its data.
The demo is ready at ${url}`;
}

async function runDemo(folder: string): Promise<void> {
  console.log(`Making up ${COMPANY.companyName}, from last month to this minute…`);
  await seedDemo(folder, Date.now());
  // Not the usual port, so that the browser keeps the demo's sign-ins and punches apart.
  const server = await startServerProcess({
    PABAND_DATA: folder,
    PORT: process.env.PORT ?? '3001',
  });
  process.prependListener('exit', () => void server.stop('SIGKILL'));
  console.log(welcome(server.url, await newPairingCode(new ApiClient(server.url))));
  if (await server.exited) throw new Error(server.output());
}

const folder = mkdtempSync(path.join(tmpdir(), 'paband-demo-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

await runDemo(folder).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
