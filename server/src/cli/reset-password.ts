import { spacedCode } from '@paband/core/input/spacing';
import { issueResetCodes } from '../auth/resets';
import { createLog } from '../startup/log';
import { closeServices, openServices } from '../startup/open-services';
import { OperatorError } from '../startup/operator-error';
import type { Settings } from '../startup/settings';
import { withExistingDatabase } from '../startup/storage';

/** Prints a code rather than setting a password, so that the operator never learns it. */
export async function printResetCodes(
  settings: Settings,
  assetsDir: string,
  login: string,
): Promise<void> {
  const resets = await withExistingDatabase(settings, createLog('error'), async () => {
    const services = await openServices(settings, assetsDir);
    return issueResetCodes(services, login).finally(() => closeServices(services));
  });
  if (resets.length === 0) throw new OperatorError(`No active account signs in as ${login}.`);
  for (const { name, companyName, code } of resets) {
    console.log(`Reset code for ${name} of ${companyName}: ${spacedCode(code)}`);
  }
  console.log(
    'It works once, within an hour. At sign-in, choose "Forgot your password?", then ' +
      '"I already have a code".',
  );
}
