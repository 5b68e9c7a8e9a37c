// Keeps this release's data folder and backup, which every later release must be able to open.
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { version } from '../../package.json';
import { allRecords } from '../all-records';
import { ApiClient } from '../api-client';
import { fixedScoreSettings } from '../fixed-score-settings';
import { runCommand, startServerProcess } from '../server-process';
import { clockIn, makeUpCompany } from './company';
import { FIXTURE_SECRET, RELEASE_FIXTURES } from './folder';

// It refuses every SMS, which leaves an invite in the outbox.
const gateway = createServer((_request, response) => response.writeHead(503).end());
await once(gateway.listen(0, '127.0.0.1').unref(), 'listening');

const folder = path.join(RELEASE_FIXTURES, version);
const settings = {
  PABAND_DATA: path.join(folder, 'data'),
  PABAND_SECRET: FIXTURE_SECRET,
  SMS_URL: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`,
};

async function withServer<T>(face: number, work: (api: ApiClient) => Promise<T>): Promise<T> {
  const server = await startServerProcess({ ...settings, ...fixedScoreSettings({ face }) });
  return work(new ApiClient(server.url)).finally(() => server.stop());
}

rmSync(folder, { recursive: true, force: true });
const { expected, latecomer } = await withServer(0.95, makeUpCompany);
// A face that does not match leaves a pending punch and a count of attempts.
await withServer(0.3, api => clockIn(api.as(latecomer.api.accessToken!), 2, { canRetry: true }));
await runCommand(['backup', path.join(folder, 'backup.tar')], settings);
writeFileSync(path.join(folder, 'expected.json'), `${JSON.stringify(expected, null, 2)}\n`);

const records = await allRecords(settings);
const empty = Object.keys(records).filter(table => records[table]?.length === 0);
if (empty.length > 0) throw new Error(`Make company.ts fill these tables too: ${empty.join(', ')}`);
console.log(`Wrote ${folder}`);
