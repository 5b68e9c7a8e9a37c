import { onlineManager } from '@tanstack/react-query';
import canned from '../../../../dev/stand-in/canned.json';
import { draftPunch } from '../../../src/services/punching/submit-punch';
import { VerifiedPunch } from '../../../src/services/punching/verified-punch';
import { deviceQueue } from '../../../src/services/queue/device-queue';
import { saveSession } from '../../../src/services/session/session';
import { phone } from '../../support/native-mocks-phone';
import { photo } from '../../support/queue-rig';

const { face } = photo(9);
const queued = async () => (await deviceQueue().read()).entries;

beforeEach(async () => {
  onlineManager.setOnline(false);
  await saveSession({ accessToken: 'access', refreshToken: 'refresh', user: canned.user });
});

test('by the time of its toast an offline punch is free to be sent, should the app be closed', async () => {
  const draft = draftPunch('in');
  expect(await new VerifiedPunch(draft, ['face']).take('face', face)).toEqual({ status: 'queued' });
  phone.diskFull = true;
  expect(await queued()).toMatchObject([{ id: draft.punch.id, atCamera: false }]);
});

test('a photo taken over two minutes after the tap makes no punch', async () => {
  const punch = new VerifiedPunch(draftPunch('in'), ['face']);
  phone.uptime.elapsedMs += 120_001;
  expect(await punch.take('face', face)).toEqual({ status: 'expired' });
  expect(await queued()).toEqual([]);
});

test('leaving between the photo and the recording makes no punch', async () => {
  const punch = new VerifiedPunch(draftPunch('in'), ['face', 'voice']);
  expect(await punch.take('face', face)).toEqual({ status: 'sample', kind: 'voice' });
  expect(await punch.leave('cancelled')).toEqual({ status: 'cancelled' });
  expect(await queued()).toEqual([]);
});

test('a photo that does not fit is reported as not saved', async () => {
  phone.diskFull = true;
  const outcome = await new VerifiedPunch(draftPunch('in'), ['face']).take('face', face);
  expect(outcome).toMatchObject({ status: 'not_saved', error: { name: 'StoreFullError' } });
});
