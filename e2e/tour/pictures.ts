import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { LOGINS } from '../../dev/demo/cast';
import { portrait } from '../../dev/demo/portrait';
import { standAt } from '../support/clock';
import { Tablet } from '../support/kiosk';
import { signInAs } from '../support/sign-in';
import { prefer, test } from './demo';
import { settler } from './layout';

// `npm run pictures`. The demo follows the real clock, so run it in Lahore's office hours.

const FOLDER = path.join(import.meta.dirname, '../../docs/images');
const [WIDTH, GAP, EDGE] = [1760, 28, 5];

/** Sets screens side by side in rounded frames, on a ground that suits any page. */
async function save(name: string, screens: Buffer[], radius: number) {
  const slot = (WIDTH + GAP) / screens.length;
  const width = slot - GAP - 2 * EDGE;
  const size = await sharp(screens[0]).metadata();
  const height = Math.round((width * size.height) / size.width);
  const box = `width="${width}" height="${height}"`;
  const frames = screens.map(
    (screen, index) => `<g transform="translate(${index * slot + EDGE} ${EDGE})">
      <rect ${box} rx="${radius}" stroke="#4A4A4A" stroke-width="${2 * EDGE}"/>
      <image ${box} clip-path="url(#screen)" href="data:image/png;base64,${screen.toString('base64')}"/>
    </g>`,
  );
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height + 2 * EDGE}">
    <clipPath id="screen"><rect ${box} rx="${radius}"/></clipPath>${frames.join('')}
  </svg>`;
  mkdirSync(FOLDER, { recursive: true });
  await sharp(Buffer.from(drawing))
    .png({ palette: true, dither: 0 })
    .toFile(path.join(FOLDER, `${name}.png`));
}

async function shoot(page: Page, address: string) {
  const settle = settler(page);
  await page.goto(`/app/${address}`);
  await page.mouse.move(0, 0);
  await settle();
  return page.screenshot();
}

test('phone', async ({ page, context, demo }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await standAt(context, 80, 15);
  await signInAs(page, { phone: LOGINS.worker });
  const screens = [await shoot(page, 'clock'), await shoot(page, 'timesheet')];
  await prefer(page, { scheme: 'light', language: 'en' });
  screens.push(await shoot(page, `payslips/${demo.payslip.id}`));
  await prefer(page, { scheme: 'light', language: 'ur' });
  await save('phone', [...screens, await shoot(page, 'clock')], 26);
});

test('board and payroll', async ({ page, demo }) => {
  await page.setViewportSize({ width: 1440, height: 920 });
  await signInAs(page, { email: LOGINS.owner });
  await save('board', [await shoot(page, 'board')], 14);
  await prefer(page, { scheme: 'light', language: 'en' });
  await save('payroll', [await shoot(page, `payroll?month=${demo.payslip.month}`)], 14);
});

test('kiosk', async ({ page, demo }) => {
  const tablet = await Tablet.open(page);
  await tablet.pair(await demo.pairingCode());
  await page.setViewportSize({ width: 600, height: 760 });
  const atTheGate = sharp(await portrait(2, true, 1)).extend({
    top: 40,
    left: 120,
    right: 120,
    extendWith: 'copy',
  });
  await tablet.camera.show(await atTheGate.toBuffer());
  const screens = [await shoot(page, 'kiosk')];
  await tablet.scan(demo.worker.qrToken);
  for (const words of [demo.worker.name, 'Clocked']) {
    await tablet.expectShown(words);
    screens.push(await page.screenshot());
  }
  await save('kiosk', screens, 22);
});
