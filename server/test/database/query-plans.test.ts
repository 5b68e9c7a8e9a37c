import Sqlite from 'better-sqlite3';
import { expect, test, vi } from 'vitest';
import { validRequests } from '../api/access/requests';
import { useStage } from '../api/access/stage';

// SQLite keeps no statistics here, so a small company's plans are a large one's too.
const prepare = vi.spyOn(Sqlite.prototype, 'prepare');
const stage = useStage();

const WHOLE_COMPANY = /^SCAN punches|^SEARCH punches .*\(companyId=\?\)/;
const WHOLE_DAYS = /punches_workDay/;
const WANTS_FEW = /"employeeId" (= \?|in \(\?)|"review" = /;

test("no request reads the whole company's punches to find a few", async () => {
  for (const route of Object.keys(validRequests(stage.places.ours, 'admin'))) {
    if (/company\/(export|delete)/.test(route)) continue;
    await stage.attempt(route, route.includes('/kiosk/') ? 'kiosk' : 'admin');
  }
  const queries = prepare.mock.calls.map(([text]) => text).filter(text => /"punches"/.test(text));
  const reads = [...new Set(queries)].filter(text => /^(select|update|delete).*\?/s.test(text));
  const sqlite = prepare.mock.contexts[0] as Sqlite.Database;

  const wasteful = reads.flatMap(text => {
    const values = text.match(/\?/g)!.map(() => null);
    const steps = sqlite.prepare(`explain query plan ${text}`).all(values) as { detail: string }[];
    return steps
      .filter(({ detail }) =>
        WHOLE_COMPANY.test(detail)
          ? text.includes(' and ')
          : WHOLE_DAYS.test(detail) && WANTS_FEW.test(text),
      )
      .map(({ detail }) => `${detail}: ${text}`);
  });
  expect(reads.length).toBeGreaterThan(15);
  expect(wasteful).toEqual([]);
});
