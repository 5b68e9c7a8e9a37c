import { pino } from 'pino';
import { CompanyDb } from '../../../src/database/company-db';
import { openDatabase } from '../../../src/database/database';
import { buildServer } from '../../../src/http/server';

// A second server on a test's database, which is killed as it starts its nth write to a table.
process.once('message', async ({ address, now, write, table, nth, ...services }) => {
  const method = write as 'deleteFrom';
  const original = CompanyDb.prototype[method];
  let count = 0;
  CompanyDb.prototype[method] = function (this: CompanyDb, ...args) {
    if (args[0] === table && ++count === nth) process.kill(process.pid, 'SIGKILL');
    return original.apply(this, args) as never;
  };

  const log = pino({ level: 'error' });
  const database = await openDatabase(address, log);
  const http = await buildServer({ ...services, database, log, now: () => now });
  process.send!(await http.listen({ host: '127.0.0.1', port: 0 }));
});
