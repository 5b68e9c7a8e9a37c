import { issueBadge } from '@paband/core/api/badges';
import { pairDevice, startPairing, type Device } from '@paband/core/api/devices';
import type { ApiClient } from './api-client';
import type { SampleCompany } from './sample-company';

export const TEST_PIN = '493817';

export type SampleKiosk = Device & { api: ApiClient; refreshToken: string };

export async function pairingCodeOf({ admin, location }: SampleCompany): Promise<string> {
  const body = { locationId: location.id, pin: TEST_PIN };
  return (await admin.call(startPairing, { body })).pairingCode;
}

/** Pairs a kiosk at the company's shop, and gives a client signed in as it. */
export async function pairKiosk(company: SampleCompany, name = 'Gate'): Promise<SampleKiosk> {
  const { accessToken, refreshToken, device } = await company.admin.call(pairDevice, {
    body: { code: await pairingCodeOf(company), name },
  });
  return { ...device, api: company.admin.as(accessToken), refreshToken };
}

/** The token of a new badge, which replaces any earlier one. */
export async function badgeOf({ admin }: SampleCompany, { id }: { id: string }): Promise<string> {
  return (await admin.call(issueBadge, { params: { id } })).qrToken;
}
