import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  createLocation,
  getLocation,
  listLocations,
  removeLocation,
  restoreLocation,
  updateLocation,
} from '@paband/core/api/locations';
import { matchKey } from '@paband/core/input/match-key';
import { pick, sortBy } from 'es-toolkit';
import { recordAudit, type AuditEvent } from '../audit/record';
import { lockCompany } from '../company/locks';
import type { CompanyDb } from '../database/company-db';
import { mapPage, slicePage } from '../database/paging';
import { found } from '../http/problem';
import { route, type Route, type Visit } from '../http/route';
import { presentLocation } from './present-location';
import type { LocationRow } from './tables';

function audited(location: LocationRow): AuditEvent['after'] {
  return pick(presentLocation(location), ['name', 'address', 'lat', 'lng', 'radiusM', 'archived']);
}

async function readLocation(db: CompanyDb, id: string): Promise<LocationRow> {
  return found(
    await db.selectFrom('locations').selectAll().where('id', '=', id).executeTakeFirst(),
  );
}

/** No index leads from a location to its punches, so other requests get a turn after each day. */
async function hasPunches(db: CompanyDb, locationId: string): Promise<boolean> {
  const punches = db.selectFrom('punches').select('workDay').limit(1);
  const newest = punches.orderBy('workDay', 'desc');
  let day = await newest.executeTakeFirst();
  while (day) {
    const { workDay } = day;
    if (await punches.where(eb => eb.and({ workDay, locationId })).executeTakeFirst()) return true;
    await nextTurn();
    day = await newest.where('workDay', '<', workDay).executeTakeFirst();
  }
  return false;
}

async function isOccupied(db: CompanyDb, locationId: string): Promise<boolean> {
  for (const table of ['employees', 'devices'] as const) {
    const naming = db.selectFrom(table).select('id').where('locationId', '=', locationId);
    if (await naming.limit(1).executeTakeFirst()) return true;
  }
  return false;
}

function changeLocation(
  visit: Visit,
  id: string,
  changes: Partial<LocationRow>,
): Promise<LocationRow> {
  return visit.db.transaction(async tx => {
    await lockCompany(tx);
    const before = await readLocation(tx, id);
    const after = { ...before, ...changes };
    await tx.update('locations').set(changes).where('id', '=', id).execute();
    await recordAudit(tx, visit, {
      action: 'location_changed',
      subject: after,
      before: audited(before),
      after: audited(after),
    });
    return after;
  });
}

export const locationRoutes: Route[] = [
  route(listLocations, async ({ db, query }) => {
    const all = await db.selectFrom('locations').selectAll().execute();
    const shown = all.filter(location => query.includeArchived || !location.archived);
    const byName = sortBy(shown, [location => matchKey(location.name), 'id']);
    return mapPage(slicePage(byName, query), presentLocation);
  }),

  route(getLocation, async ({ db, params }) => presentLocation(await readLocation(db, params.id))),

  route(createLocation, call =>
    call.db.transaction(async tx => {
      await lockCompany(tx);
      const location: LocationRow = {
        ...call.body,
        id: randomUUID(),
        companyId: tx.companyId,
        archived: 0,
      };
      await tx.insert('locations', location).execute();
      await recordAudit(tx, call, {
        action: 'location_added',
        subject: location,
        after: { ...audited(location), archived: undefined },
      });
      return presentLocation(location);
    }),
  ),

  route(updateLocation, async call =>
    presentLocation(await changeLocation(call, call.params.id, call.body)),
  ),

  route(restoreLocation, async call =>
    presentLocation(await changeLocation(call, call.params.id, { archived: 0 })),
  ),

  route(removeLocation, async call => {
    const { db } = call;
    const { id } = await readLocation(db, call.params.id);
    // Before the lock, which stops every clock-in. A place that nobody occupies gains no punch.
    const wasUsed = (await isOccupied(db, id)) || (await hasPunches(db, id));
    return db.transaction(async tx => {
      await lockCompany(tx);
      const location = await readLocation(tx, id);
      const archived = wasUsed || (await isOccupied(tx, id));
      if (archived)
        await tx.update('locations').set({ archived: 1 }).where('id', '=', id).execute();
      else await tx.deleteFrom('locations').where('id', '=', id).execute();
      await recordAudit(tx, call, {
        action: 'location_removed',
        subject: location,
        before: audited(location),
        after: archived ? audited({ ...location, archived: 1 }) : undefined,
      });
      return { archived };
    });
  }),
];
