import { listAuditEntries } from '@paband/core/api/audit';
import { getKioskCache } from '@paband/core/api/kiosk';
import type { ApiClient } from '../../../../dev/api-client';
import { badgeOf, pairKiosk } from '../../../../dev/sample-kiosk';
import type { TestServer } from '../../support/test-server';
import { workplace } from '../punches/punching';

/** A company with a paired kiosk, and one employee who has a badge. */
export async function gate(server: TestServer) {
  const place = await workplace(server);
  const { company, worker } = place;
  return { ...place, kiosk: await pairKiosk(company), qrToken: await badgeOf(company, worker) };
}

export async function cacheOf({ api }: { api: ApiClient }, tags?: string[]) {
  const { facts, groups } = await api.call(getKioskCache, { body: { tags } });
  return { facts, groups, holders: groups.flatMap(group => group.holders) };
}

export async function audited(admin: ApiClient, action: string) {
  return (await admin.call(listAuditEntries, { query: { action } })).items;
}
