import type { SchemaModule } from 'kysely';
import { createCompanyTable } from './create-table';

export async function createPunchTables(schema: SchemaModule): Promise<void> {
  await createCompanyTable(schema, 'punches', {
    columns: {
      id: 'text',
      employeeId: 'text',
      type: 'text',
      at: 'big',
      deviceAt: 'big?',
      receivedAt: 'big',
      workDay: 'text',
      pinnedDay: 'text?',
      syncState: 'text',
      reason: 'text?',
      source: 'text',
      platform: 'text?',
      deviceId: 'text?',
      locationId: 'text',
      lat: 'real?',
      lng: 'real?',
      accuracyM: 'int?',
      distanceM: 'int?',
      insideGeofence: 'bit?',
      faceScore: 'real?',
      voiceScore: 'real?',
      verifyResult: 'text?',
      photoRef: 'text?',
      voiceRef: 'text?',
      flags: 'text',
      enteredBy: 'text?',
      note: 'text?',
      review: 'text',
      reviewerId: 'text?',
      reviewedAt: 'big?',
      reviewNote: 'text?',
    },
    references: { employeeId: 'employees' },
    indexes: [
      // With the last four, hours are worked out from the index alone.
      ['employeeId', 'at', 'syncState', 'type', 'workDay', 'pinnedDay'],
      ['workDay', 'at', 'id'],
      ['review', 'workDay', 'reason'],
    ],
  });
  await createCompanyTable(schema, 'pendingPunches', {
    columns: {
      id: 'text',
      objection: 'text?',
      lastSent: 'text',
      mismatched: 'text',
      triedAt: 'big',
    },
    references: { id: 'punches' },
  });
}
