import { issueBadge, printBadges } from '@paband/core/api/badges';
import {
  listDevices,
  pairDevice,
  revokeDevice,
  startPairing,
  updateDevice,
} from '@paband/core/api/devices';
import { getKioskCache, leaveKiosk, reportScan } from '@paband/core/api/kiosk';
import { route, type Route } from '../http/route';
import { badgeSheet } from './badge-sheet';
import { kioskCache } from './cache';
import { changeDevice, pageOfDevices, unpair, unpairWithPin } from './devices';
import { replaceBadge } from './issue-badges';
import { fileMissedScan } from './missed-scans';
import { completePairing, offerPairing } from './pairing';

export const kioskRoutes: Route[] = [
  route(issueBadge, async call => ({ qrToken: await replaceBadge(call, call.params.id) })),
  route(printBadges, badgeSheet),

  route(startPairing, offerPairing),
  route(pairDevice, completePairing),
  route(listDevices, pageOfDevices),
  route(updateDevice, changeDevice),
  route(revokeDevice, call => unpair(call.db, call, call.params.id)),

  route(getKioskCache, kioskCache),
  route(reportScan, fileMissedScan),
  route(leaveKiosk, unpairWithPin),
];
