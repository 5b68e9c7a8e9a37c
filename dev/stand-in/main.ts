import { parseArgs } from 'node:util';
import { VERIFY_MODES } from '@paband/core/attendance/vocabulary';
import { FAULTS, startStandIn } from './server';

const USAGE = `npm run stand-in -- [options]

  --fault ${FAULTS.join('|')}
  --only PATH       the one path that has the fault, such as /punches/sync
  --delay MS        how long the delay fault lasts (3000)
  --verify ${VERIFY_MODES.join('|')}
  --field-worker    punch from anywhere, not only at 31.52, 74.35
  --port PORT       (3900)`;

const { values } = parseArgs({
  options: {
    fault: { type: 'string' },
    only: { type: 'string' },
    delay: { type: 'string', default: '3000' },
    verify: { type: 'string', default: 'none' },
    'field-worker': { type: 'boolean', default: false },
    port: { type: 'string', default: '3900' },
    help: { type: 'boolean' },
  },
});
const fault = FAULTS.find(known => known === values.fault);
const verify = VERIFY_MODES.find(known => known === values.verify);
const delayMs = Number(values.delay);

if (values.help || fault !== values.fault || !verify || !(delayMs >= 0)) {
  console.log(USAGE);
  process.exit(values.help ? 0 : 2);
}

const employee = { verify, fieldWorker: values['field-worker'] };
const { url } = await startStandIn(
  { fault, only: values.only, delayMs, employee },
  Number(values.port),
);
const { port } = new URL(url);
console.log(`The stand-in backend is at ${url}, and takes any login.`);
console.log('Enter that address under Server on the sign-in screen of a debug build.');
console.log(`On Android, first run: adb reverse tcp:${port} tcp:${port}`);
