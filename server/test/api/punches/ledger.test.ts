import { expect, test } from 'vitest';
import { asAccepted, asVoided, openLedger, postPunches } from '../../../src/punches/ledger';
import { useTestServer } from '../../support/test-server';
import { lockMonth, punch, storedPunches, sync, syncOne, workplace } from './punching';

const server = useTestServer();

async function reviewing() {
  const place = await workplace(server);
  const decision = {
    reviewerId: place.company.owner.id,
    reviewedAt: server.clock.now,
    reviewNote: null,
  };
  const decide = (verdict: typeof asVoided, { id }: { id: string }) =>
    place.db.transaction(async tx => {
      const ledger = await openLedger(tx, place.worker.id);
      const rows = await tx.selectFrom('punches').selectAll().where('id', '=', id).execute();
      await postPunches(ledger, { change: rows.map(row => verdict(ledger, row, decision)) });
    });
  const record = async () =>
    (await storedPunches(place.phone)).map(
      each => `${each.reason ?? 'counts'}, review ${each.review}`,
    );
  return { ...place, decide, record };
}

test('an accepted punch stays in review until it counts', async () => {
  const { phone, decide, record } = await reviewing();
  const [start, end] = [punch('in', '2026-12-08T09:00'), punch('out', '2026-12-08T18:00')];
  await sync(phone, start, end);
  await decide(asAccepted, end);
  expect(await record()).toEqual(['too_old, review needed', 'bad_sequence, review needed']);
  await decide(asAccepted, start);
  expect(await record()).toEqual(['counts, review accepted', 'counts, review accepted']);
});

test('a void judges the later punches again, and is not undone by sending the punch again', async () => {
  const { phone, decide, record } = await reviewing();
  const start = punch('in', '08:59');
  await sync(phone, start, punch('out', '09:00'));
  await decide(asVoided, start);
  expect(await syncOne(phone, start)).toMatchObject({ syncState: 'rejected', reason: 'voided' });
  expect(await record()).toEqual(['voided, review voided', 'bad_sequence, review needed']);
});

test('a finalized day allows only the voiding of a punch that never counted', async () => {
  const { phone, worker, decide, record } = await reviewing();
  const [counted, late] = [punch('in', '08:59'), punch('out', '09:00')];
  await sync(phone, counted);
  await lockMonth(server, worker.companyId, '2026-12');
  await sync(phone, late);
  await expect(decide(asVoided, counted)).rejects.toThrow('period_locked');
  await expect(decide(asAccepted, late)).rejects.toThrow('period_locked');
  await decide(asVoided, late);
  expect(await record()).toEqual(['counts, review none', 'voided, review voided']);
});
