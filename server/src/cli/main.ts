import { program } from 'commander';
import manifest from '../../package.json';
import { buildServer } from '../http/server';
import { openServices } from '../startup/open-services';
import { readSettings } from '../startup/settings';

program.name('paband').version(manifest.version);
program
  .command('serve')
  .description('serve the API and the web console')
  .action(async () => {
    const settings = readSettings(process.env);
    const server = await buildServer(await openServices(settings, import.meta.dirname));
    const address = await server.listen({ port: settings.PORT, host: settings.HOST });
    console.log(`Paband is ready at ${address}`);
  });
await program.parseAsync();
