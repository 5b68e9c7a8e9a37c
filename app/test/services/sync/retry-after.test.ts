import { onlineManager } from '@tanstack/react-query';
import canned from '../../../../dev/stand-in/canned.json';
import { unanswered } from '../../../src/services/api/api-error';
import { draftPunch } from '../../../src/services/punching/submit-punch';
import { VerifiedPunch } from '../../../src/services/punching/verified-punch';
import { saveSession } from '../../../src/services/session/session';
import { deviceSender } from '../../../src/services/sync/device-sender';
import { pauseAskedBy } from '../../../src/services/sync/retry-after';
import { sendRound } from '../../../src/services/sync/sender';
import { backend, doze, requestsTo } from '../../support/app-on-phone';
import { photo } from '../../support/queue-rig';

const punchWithFace = () =>
  new VerifiedPunch(draftPunch('in'), ['face']).take('face', photo(9).face);
const sendWaiting = () => sendRound(deviceSender(canned.user.id));

test('a Retry-After that answers the camera holds back both that photo and the next', async () => {
  onlineManager.setOnline(true);
  await saveSession({ accessToken: 'access', refreshToken: 'refresh', user: canned.user });
  backend.settings.fault = '503';
  expect(await punchWithFace()).toEqual({ status: 'queued' });

  backend.settings.fault = undefined;
  expect(await punchWithFace()).toEqual({ status: 'queued' });
  expect(await sendWaiting()).toMatchObject({ waiting: 2 });
  expect(requestsTo('/punches/sync')).toHaveLength(1);

  doze(30_000);
  expect(await sendWaiting()).toMatchObject({ settled: 2, waiting: 0 });
});

test('a pause of a day is cut to five minutes', () => {
  expect(pauseAskedBy(unanswered('server_error', 86_400))).toBe(300_000);
});
