import { Option, program } from 'commander';
import { version } from '../../package.json';
import type { RestoreOptions } from '../backup/restore';
import { OperatorError } from '../startup/operator-error';
import { loadSettings } from '../startup/settings';
import { terminalTask } from './terminal-task';

const ASSETS_DIR = import.meta.dirname;

const MAIN_SETTINGS = `
Settings come from the environment, or from a file named .env in this folder:
  PORT, HOST       where to listen (3000, 127.0.0.1)
  PABAND_DATA      the folder for records, photos and the key (./data)
  DATABASE_URL     a PostgreSQL database to use instead of SQLite
docs/running-a-server.md lists them all.`;

const LOST_KEY_HELP = `
If a server's key is lost, run \`paband backup\`, which needs none, and restore
that with --lost-key. People, passwords, punches and payslips come back. Photos
and recordings do not; faces and voices must be enrolled, badges issued and
kiosks paired again.`;

// Each command loads its own code, so that a server does not hold the others' in memory.
program
  .name('paband')
  .description('Attendance, schedules and payroll for small businesses in Pakistan')
  .version(version)
  .addHelpText('after', MAIN_SETTINGS);

program
  .command('serve')
  .description('serve the API and the web console')
  .action(async () => {
    const settings = await loadSettings();
    const { serve } = await import('./serve');
    await serve(settings, ASSETS_DIR);
  });

program
  .command('backup')
  .description('save all records, photos and recordings; the server may be running')
  .argument('<file>', 'the archive to create, such as paband.tar')
  .option('--with-key', 'put the key in the archive, so that it restores on its own')
  .action(async (file: string, options: { withKey?: boolean }) => {
    const { backUp } = await import('../backup/back-up');
    const { databaseLabel } = await import('../startup/storage');
    const task = await terminalTask();
    await backUp(task, file, options);
    // After a move, a job that lacks DATABASE_URL would go on saving the old SQLite file.
    console.log(`Saved ${file} from ${databaseLabel(task.settings)}`);
  });

program
  .command('restore')
  .description('fill a new data folder or an empty database from a backup')
  .argument('<file>', 'an archive made by `paband backup`')
  .option('--key <file>', "the old server's secret.key")
  .addOption(new Option('--lost-key', 'restore only what needs no key').conflicts('key'))
  .addHelpText('after', LOST_KEY_HELP)
  .action(async (file: string, options: RestoreOptions) => {
    const { restore } = await import('../backup/restore');
    const { takenAt } = await restore(await terminalTask(), file, options);
    console.log(`Restored the backup of ${takenAt}. Run \`paband serve\` with the same settings.`);
  });

program
  .command('reset-password')
  .description('print a code with which an owner can choose a new password')
  .argument('<login>', 'the e-mail address or mobile number that they sign in with')
  .action(async (login: string) => {
    const { printResetCodes } = await import('./reset-password');
    await printResetCodes(await loadSettings(), ASSETS_DIR, login);
  });

// Whatever Paband writes is for its own user alone.
process.umask(0o077);
try {
  await program.parseAsync();
} catch (error) {
  const explainsItself =
    error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(explainsItself ? error.message : error);
  process.exitCode = 1;
}
// A connection to a database or mail server that has gone silent must not keep the process alive.
process.exit();
