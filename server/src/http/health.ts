import { getHealth } from '@paband/core/api/health';
import { SECOND, toIso } from '@paband/core/time/dates';
import { withTimeout } from 'es-toolkit';
import { tryLater } from './overload';
import { route } from './route';

const PATIENCE = 10 * SECOND;

export const healthRoute = route(getHealth, async ({ services, now }) => {
  const probe = services.database.acrossCompanies.selectFrom('installation').select('id');
  try {
    await withTimeout(() => probe.execute(), PATIENCE);
  } catch (err) {
    services.log.error({ err }, 'The database cannot be reached');
    throw tryLater();
  }
  return { status: 'ok', time: toIso(now) };
});
