import { listEnrollments } from '@paband/core/api/enrollments';
import { getPunchPhoto } from '@paband/core/api/punches';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { hire } from '../dev/sample-company';
import { lacksSharedData, sharedEntries } from '../dev/shared-data';
import {
  expectState,
  expectToast,
  hireWithFace,
  ownPhotos,
  signOut,
  standAt,
  storedPunches,
  strangerPhotos,
  takePhoto,
  test,
} from './support/clock';
import { press, shown } from './support/controls';
import { inspect } from './support/inspect';
import { attachMicrophone } from './support/microphone';
import { signInAs } from './support/sign-in';

test.skip(lacksSharedData('faces'), 'needs ../shared/faces');

test('80 m from the shop with a matching face, one tap clocks in', async ({
  page,
  context,
  camera,
  company,
}) => {
  const worker = await hireWithFace(company, { name: 'Imran Butt' });
  await standAt(context, 80);
  await camera.show(ownPhotos()[3]);
  await signInAs(page, worker);
  await press(page, 'Clock in');
  await expectToast(page, 'Clocked in at');
  await expectState(page, 'In');
  await inspect(page, 'clock-toast');

  await expect
    .poll(() => storedPunches(company, worker))
    .toMatchObject([
      { syncState: 'synced', distanceM: 80, insideGeofence: true, verifyResult: 'passed' },
    ]);
  const [punch] = await storedPunches(company, worker);
  const photo = await company.admin.call(getPunchPhoto, { params: punch });
  const { width, height } = await sharp(photo).metadata();
  expect(Math.max(width, height)).toBeLessThanOrEqual(640);
  expect(photo.length).toBeLessThan(60_000);
});

test('each refusal says why, the camera is live again, and one punch results', async ({
  page,
  camera,
  company,
}) => {
  const worker = await hireWithFace(company);
  await signInAs(page, worker);
  await press(page, 'Clock in');
  await expect(shown(page, 'No face found')).toBeVisible();
  await expect(shown(page, '2 attempts left')).toBeVisible();

  await camera.show(strangerPhotos()[0]);
  await press(page, 'Try again');
  await expect(shown(page, 'Face did not match')).toBeVisible();
  await expect(shown(page, '1 attempt left')).toBeVisible();
  await inspect(page, 'capture-retry');

  await camera.show(ownPhotos()[3]);
  await press(page, 'Try again');
  await expectToast(page, 'Clocked in at');
  await expect
    .poll(() => storedPunches(company, worker))
    .toMatchObject([{ syncState: 'synced', verifyResult: 'passed' }]);
});

test("another person's photo fails three times, and the punch is saved as failed", async ({
  page,
  camera,
  company,
}) => {
  const worker = await hireWithFace(company, { name: 'Imran Butt' });
  const photos = strangerPhotos();
  await camera.show(photos[0]);
  await signInAs(page, worker);
  await press(page, 'Clock in');
  for (const [attempt, left] of ['2 attempts left', '1 attempt left'].entries()) {
    await expect(shown(page, left)).toBeVisible();
    await camera.show(photos[attempt + 1]);
    await press(page, 'Try again');
  }
  await expectToast(page, 'Saved, but not verified');
  await expectState(page, 'In');
  await inspect(page, 'clock-failed');
  expect(await storedPunches(company, worker)).toMatchObject([
    { syncState: 'synced', verifyResult: 'failed', review: 'needed' },
  ]);
});

test('when the signal drops between attempts, the punch waits with its latest photo', async ({
  page,
  context,
  camera,
  company,
}) => {
  const worker = await hireWithFace(company);
  await camera.show(strangerPhotos()[0]);
  await signInAs(page, worker);
  await press(page, 'Clock in');
  await expect(shown(page, '2 attempts left')).toBeVisible();

  await context.setOffline(true);
  await camera.show(ownPhotos()[3]);
  await press(page, 'Try again');
  await expectToast(page, /Clocked in at .*Saved on this device/);
  await context.setOffline(false);
  await expect
    .poll(() => storedPunches(company, worker))
    .toMatchObject([{ syncState: 'synced', verifyResult: 'passed' }]);
});

test('enrollment needs consent and three good photos of one person, and points out a double', async ({
  page,
  context,
  camera,
  company,
}) => {
  await hireWithFace(company, { name: 'Imran Butt' });
  const worker = await hire(company, { name: 'Kamran Butt', verify: 'face' });
  const photos = ownPhotos();
  await signInAs(page, company.owner);
  await page.goto(`/app/employees/${worker.id}/enroll/face`);
  await press(page, 'Open the camera');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeHidden();
  await inspect(page, 'enroll-consent');
  await page.getByRole('checkbox').click();
  await press(page, 'Open the camera');
  await press(page, 'Take photo');
  await expect(shown(page, 'No face found')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Photo 1 of 3' })).toBeVisible();
  await inspect(page, 'enroll-retake');
  await takePhoto(page, camera, photos[3]);
  await inspect(page, 'enroll-camera');
  await takePhoto(page, camera, strangerPhotos()[0]);
  await context.setOffline(true);
  await takePhoto(page, camera, photos[4]);
  await context.setOffline(false);
  await press(page, 'Save enrollment');
  await expect(shown(page, 'Does not match the others')).toHaveCount(1);
  await inspect(page, 'enroll-refused');

  await press(page, 'Retake: Photo 2');
  await takePhoto(page, camera, photos[5]);
  await press(page, 'Save enrollment');
  await expect(shown(page, 'Face enrolled')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Imran Butt' })).toBeVisible();
  await inspect(page, 'enroll-done');
  const { items } = await company.admin.call(listEnrollments, { params: worker });
  expect(items).toMatchObject([{ kind: 'face', status: 'enrolled', samples: 3 }]);
});

test('a voice is enrolled, and a punch that needs face and voice asks again only for the one that failed', async ({
  page,
  context,
  camera,
  company,
}) => {
  test.skip(lacksSharedData('voices'), 'needs ../shared/voices');
  const worker = await hireWithFace(company, { name: 'Imran Butt', verify: 'face_voice' });
  const takes = sharedEntries('voices', '20m');
  const microphone = await attachMicrophone(context);
  await signInAs(page, company.owner);
  await page.goto(`/app/employees/${worker.id}/enroll/voice`);
  await page.getByRole('checkbox').click();
  await press(page, 'Open the microphone');
  for (const number of [1, 2, 3]) {
    await expect(page.getByRole('heading', { name: `Recording ${number} of 3` })).toBeVisible();
    microphone.say(takes[number - 1]);
    await press(page, 'Start recording');
  }
  await press(page, 'Save enrollment');
  await expect(shown(page, 'Voice enrolled')).toBeVisible();
  await signOut(page);

  await camera.show(ownPhotos()[3]);
  microphone.say(sharedEntries('voices', '52f')[0]);
  await signInAs(page, worker);
  await press(page, 'Clock in');
  await expect(shown(page, 'Speak now')).toBeVisible();
  await expect(shown(page, 'Voice did not match')).toBeVisible();
  await inspect(page, 'capture-voice');
  microphone.say(takes[3]);
  await press(page, 'Try again');
  await expectToast(page, 'Clocked in at');
  await expect
    .poll(() => storedPunches(company, worker))
    .toMatchObject([
      {
        syncState: 'synced',
        verifyResult: 'passed',
        faceScore: expect.any(Number),
        voiceScore: expect.any(Number),
      },
    ]);
});
