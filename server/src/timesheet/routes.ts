import { getBoard, listBoardPeople } from '@paband/core/api/board';
import {
  approveCorrection,
  enterPunch,
  listCorrections,
  previewCorrection,
  rejectCorrection,
  requestCorrection,
} from '@paband/core/api/corrections';
import {
  acceptPunches,
  confirmDay,
  getReviewCounts,
  listDaysToCheck,
  listPunchesInReview,
  voidPunch,
} from '@paband/core/api/review';
import { getTimesheet } from '@paband/core/api/timesheet';
import { ownEmployeeId } from '../access/reach';
import { route, type Route } from '../http/route';
import { accept } from './accept-punches';
import { pageOfBoardPeople, readBoard } from './board';
import { confirm, pageOfDaysToCheck } from './days-to-check';
import { decideCorrection } from './decide-correction';
import { enter } from './enter-punch';
import { fileCorrection } from './file-correction';
import { correctionPreview, pageOfCorrections } from './read-corrections';
import { readTimesheet } from './read-timesheet';
import { countWaiting, pageOfPunchesInReview } from './review-lists';
import { annul } from './void-punch';

export const timesheetRoutes: Route[] = [
  route(getTimesheet, readTimesheet),
  route(getBoard, readBoard),
  route(listBoardPeople, pageOfBoardPeople),

  route(requestCorrection, call => fileCorrection(call, ownEmployeeId(call.caller), call.body)),
  route(listCorrections, pageOfCorrections),
  route(previewCorrection, call => correctionPreview(call, call.params.id)),
  route(approveCorrection, call =>
    decideCorrection(call, call.params.id, { ...call.body, status: 'approved' }),
  ),
  route(rejectCorrection, call =>
    decideCorrection(call, call.params.id, { ...call.body, status: 'rejected' }),
  ),
  route(enterPunch, enter),

  route(getReviewCounts, countWaiting),
  route(listPunchesInReview, pageOfPunchesInReview),
  route(acceptPunches, accept),
  route(voidPunch, annul),
  route(listDaysToCheck, pageOfDaysToCheck),
  route(confirmDay, confirm),
];
