import { getHealth } from '@paband/core/api/health';
import { toIso } from '@paband/core/time/dates';
import { Problem } from './problem';
import { route } from './route';

export const healthRoute = route(getHealth, async ({ services, now }) => {
  try {
    const { acrossCompanies } = services.database;
    await acrossCompanies.selectFrom('companies').select('createdAt').limit(1).execute();
  } catch (err) {
    services.log.error({ err }, 'The database cannot be reached');
    throw new Problem(503, 'server_error');
  }
  return { status: 'ok', time: toIso(now) };
});
