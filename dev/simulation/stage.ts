import { getClockFacts } from '@paband/core/api/clock';
import type { VerifyMode } from '@paband/core/attendance/vocabulary';
import type { ShiftSources } from '@paband/core/schedules/model';
import { instantAt, type Instant } from '@paband/core/time/dates';
import type { CompanyDb } from '../../server/src/database/company-db';
import type { Services } from '../../server/src/services';
import { sweepDiscarded } from '../../server/src/verification/samples';
import type { ApiClient } from '../api-client';
import { sampleCompany, type SampleCompany, type SampleWorker } from '../sample-company';
import { badgeOf, pairKiosk } from '../sample-kiosk';
import { hireEnrolled } from '../sample-punches';

/** Every run's work days lie in here. The 13th is a Sunday, and so a day off. */
export const DAYS = { from: '2026-12-10', to: '2026-12-18' };

/** The real server, with a clock and a face matcher that the simulation controls. */
export interface SimulatedServer {
  api: ApiClient;
  services: Services;
  clock: { now: Instant };
  matchers: { face: { down: boolean } };
}

export interface Actor extends SampleWorker {
  qrToken: string;
  shifts: ShiftSources;
}

/** One company, used for run after run. Each employee has a phone, and a badge for the kiosk. */
export interface Stage extends SimulatedServer {
  db: CompanyDb;
  admin: ApiClient;
  kiosk: ApiClient;
  actors: Actor[];
}

async function hireActor(company: SampleCompany, verify: VerifyMode): Promise<Actor> {
  const worker = await hireEnrolled(company, verify);
  const { calendar } = await worker.api.call(getClockFacts);
  return { ...worker, qrToken: await badgeOf(company, worker), shifts: calendar };
}

export async function setStage(server: SimulatedServer): Promise<Stage> {
  // Signed in on the last day, nobody's token runs out during a run.
  server.clock.now = instantAt(DAYS.to);
  const company = await sampleCompany(server.api);
  return {
    ...server,
    db: server.services.database.forCompany(company.owner.companyId),
    admin: company.admin,
    kiosk: (await pairKiosk(company)).api,
    actors: [await hireActor(company, 'none'), await hireActor(company, 'face')],
  };
}

export async function clearStage({ services, db }: Stage): Promise<void> {
  await db.transaction(async tx => {
    await tx.deleteFrom('punches').execute();
    await tx.deleteFrom('mismatches').execute();
    await tx
      .update('samples')
      .set({ purpose: 'discarded' })
      .where('purpose', '<>', 'enrollment')
      .execute();
  });
  await sweepDiscarded(services, db);
}
