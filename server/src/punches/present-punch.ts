import type { Punch } from '@paband/core/api/punches';
import { toIso, toIsoOrNull } from '@paband/core/time/dates';
import { fromJson } from '../database/columns';
import type { PunchRow } from './tables';

type Checks = Pick<
  Punch,
  'distanceM' | 'insideGeofence' | 'faceScore' | 'voiceScore' | 'verifyResult' | 'flags'
>;

/** What the checks of place, time, face and voice found. */
export function presentChecks(row: PunchRow): Checks {
  return {
    distanceM: row.distanceM,
    insideGeofence: row.insideGeofence === null ? null : row.insideGeofence === 1,
    faceScore: row.faceScore,
    voiceScore: row.voiceScore,
    verifyResult: row.verifyResult,
    flags: fromJson(row.flags),
  };
}

export function presentPunch(row: PunchRow, employeeName: string): Punch {
  return {
    id: row.id,
    employeeId: row.employeeId,
    employeeName,
    type: row.type,
    at: toIso(row.at),
    deviceAt: toIsoOrNull(row.deviceAt),
    receivedAt: toIso(row.receivedAt),
    workDay: row.workDay,
    pinnedDay: row.pinnedDay,
    source: row.source,
    platform: row.platform,
    deviceId: row.deviceId,
    lat: row.lat,
    lng: row.lng,
    accuracyM: row.accuracyM,
    ...presentChecks(row),
    photoRef: row.photoRef,
    syncState: row.syncState,
    reason: row.reason,
    note: row.note,
    review: row.review,
    reviewNote: row.reviewNote,
  };
}
