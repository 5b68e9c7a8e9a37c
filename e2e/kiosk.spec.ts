import { readFileSync } from 'node:fs';
import { enterPunch, listCorrections } from '@paband/core/api/corrections';
import { listDevices } from '@paband/core/api/devices';
import { deactivateEmployee } from '@paband/core/api/employees';
import { enroll } from '@paband/core/api/enrollments';
import { MINUTE, toIso } from '@paband/core/time/dates';
import { expect } from '@playwright/test';
import type { FormField } from '../dev/api-client';
import { hire, sampleCompany } from '../dev/sample-company';
import { badgeOf } from '../dev/sample-kiosk';
import { lacksSharedData, sharedEntries } from '../dev/shared-data';
import { hireWithFace, ownPhotos, standAt, storedPunches, test } from './support/clock';
import { press } from './support/controls';
import { inspect } from './support/inspect';
import { qrPicture, Tablet } from './support/kiosk';
import { attachMicrophone } from './support/microphone';

// The page's own timers keep their order, however busy the machine is.
function headingThreeSecondsAfterAnswer() {
  return new Promise(resolve => {
    new MutationObserver((_changes, observer) => {
      if (!document.body.textContent?.includes('Clocked in')) return;
      observer.disconnect();
      setTimeout(() => resolve(document.querySelector('h1')?.textContent), 3000);
    }).observe(document, { subtree: true, childList: true });
  });
}

test('a badge and a face make a kiosk punch, and the old badge is not valid once regenerated', async ({
  page,
  context,
  company,
}) => {
  test.skip(lacksSharedData('faces'), 'needs ../shared/faces');
  const worker = await hireWithFace(company, { name: 'Abdul Ghafoor' });
  const badge = await badgeOf(company, worker);
  await standAt(context, 80);
  const tablet = await Tablet.pairedWith(company, page);
  await inspect(page, 'kiosk-scanner');

  const heading = page.evaluate(headingThreeSecondsAfterAnswer);
  await tablet.scan(badge, ownPhotos()[3]);
  await tablet.expectShown(/^Abdul Ghafoor Clocked in at [\d:]+ [ap]m$/m);
  expect(await heading).toBe('Show your badge');
  const [device] = (await company.admin.call(listDevices)).items;
  const punch = {
    type: 'in',
    source: 'kiosk',
    deviceId: device!.id,
    verifyResult: 'passed',
    distanceM: 80,
  };
  expect(await storedPunches(company, worker)).toMatchObject([punch]);

  await badgeOf(company, worker);
  await tablet.scan(badge);
  await tablet.expectShown('Badge not valid');
  expect(await storedPunches(company, worker)).toMatchObject([punch]);
});

test('a badge that stays in view makes one punch, and a scan soon after asks', async ({
  page,
  company,
}) => {
  const tablet = await Tablet.pairedWith(company, page);
  const [asma, bilal] = [
    await hire(company, { name: 'Asma' }),
    await hire(company, { name: 'Bilal' }),
  ];
  const held = await qrPicture(await badgeOf(company, asma));

  await tablet.scan(held, held);
  await tablet.expectShown(/Asma Clocked in at[^]*Asma Already clocked in/);
  expect(await storedPunches(company, asma)).toMatchObject([{ type: 'in', syncState: 'synced' }]);

  const at = toIso(Date.now() - 5 * MINUTE);
  await company.admin.call(enterPunch, {
    body: { employeeId: bilal.id, type: 'in', at, reason: 'Seen' },
  });
  await tablet.camera.show(await qrPicture(await badgeOf(company, bilal)));
  await tablet.expectShown(/Bilal Clocked in at .*Punch again\?/);
  await press(page, 'Start break');
  await tablet.expectShown('Bilal Break started');
  await expect
    .poll(() => storedPunches(company, bilal))
    .toMatchObject([{ type: 'in' }, { type: 'break_start' }]);
});

test("an inactive employee's badge, another company's and any other QR code are not valid", async ({
  page,
  api,
  company,
}) => {
  const [leaver, other] = [await hire(company), await sampleCompany(api)];
  const codes = [
    await badgeOf(company, leaver),
    await badgeOf(other, await hire(other)),
    'Chai Rs 60',
  ];
  const tablet = await Tablet.pairedWith(company, page);
  await company.admin.call(deactivateEmployee, { params: leaver, body: {} });

  for (const code of codes) {
    await tablet.scan(code);
    await tablet.expectShown('Badge not valid');
  }
  expect(await storedPunches(company, leaver)).not.toContainEqual(
    expect.objectContaining({ syncState: 'synced' }),
  );
  expect((await company.admin.call(listCorrections)).items).toEqual([]);
});

test('a kiosk checks a voice, alone or after the face, and asks again after a stranger speaks', async ({
  page,
  context,
  company,
}) => {
  test.skip(lacksSharedData('voices') || lacksSharedData('faces'), 'needs ../shared');
  const [hers, his] = [sharedEntries('voices', '52f'), sharedEntries('voices', '20m')];
  const nadia = await hire(company, { name: 'Nadia', verify: 'voice' });
  const ghafoor = await hireWithFace(company, { name: 'Ghafoor', verify: 'face_voice' });
  for (const [{ id }, takes] of [
    [nadia, hers],
    [ghafoor, his],
  ] as const) {
    const samples = takes.slice(0, 3).map((file): FormField => ['sample', readFileSync(file)]);
    await company.admin.call(enroll, {
      params: { id, kind: 'voice' },
      form: [['consent', 'true'], ...samples],
    });
  }
  const microphone = await attachMicrophone(context);
  const tablet = await Tablet.pairedWith(company, page);

  microphone.say(his[3]!);
  await tablet.scan(await badgeOf(company, nadia));
  await expect(page.getByText('2 attempts left')).toBeVisible({ timeout: 45_000 });
  microphone.say(hers[3]!);
  await press(page, 'Try again');
  await tablet.expectShown('Nadia Clocked in');

  microphone.say(his[4]!);
  await tablet.scan(await badgeOf(company, ghafoor), ownPhotos()[3]);
  await tablet.expectShown('Ghafoor Clocked in');
  const passed = { source: 'kiosk', verifyResult: 'passed', voiceScore: expect.any(Number) };
  await expect
    .poll(() => storedPunches(company, nadia))
    .toMatchObject([{ ...passed, faceScore: null }]);
  await expect
    .poll(() => storedPunches(company, ghafoor))
    .toMatchObject([{ ...passed, faceScore: expect.any(Number) }]);
});
