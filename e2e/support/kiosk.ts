import { expect, type Page } from '@playwright/test';
import qrcode from 'qrcode';
import type { SampleCompany } from '../../dev/sample-company';
import { pairingCodeOf, TEST_PIN } from '../../dev/sample-kiosk';
import { attachCamera, type FakeCamera } from './camera';
import { field, press } from './controls';

const TABLET = { width: 1024, height: 640 };
const SCANNER = 'Show your badge';
export const EMPTY_GATE = Buffer.from('<svg width="4" height="3"/>');

export const qrPicture = (text: string) => qrcode.toBuffer(text, { margin: 12, scale: 10 });

// A kiosk's screens pass by themselves, sooner than a busy machine may look, so each is noted.
function noteScreens() {
  const { noteScreen } = window as unknown as { noteScreen(text: string): void };
  let last = '';
  new MutationObserver(() => {
    const lines = document.querySelector('h1')?.parentElement?.children ?? [];
    const text = Array.from(lines, line => line.textContent)
      .join(' ')
      .trim();
    if (text !== last) noteScreen((last = text));
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

/** A browser that is paired as a kiosk, and whoever stands before its camera. */
export class Tablet {
  /** What it has shown since the last scan. */
  private screens: string[] = [];

  private constructor(
    readonly page: Page,
    readonly camera: FakeCamera,
  ) {}

  static async open(page: Page) {
    const tablet = new Tablet(page, await attachCamera(page.context()));
    await page.exposeFunction('noteScreen', (text: string) => tablet.screens.push(text));
    await page.addInitScript(noteScreens);
    await page.setViewportSize(TABLET);
    await page.goto('/app/');
    return tablet;
  }

  static async pairedWith(company: SampleCompany, page: Page) {
    const tablet = await Tablet.open(page);
    await tablet.pair(await pairingCodeOf(company));
    return tablet;
  }

  async pair(code: string) {
    await press(this.page, 'Set up a kiosk');
    await field(this.page, 'Pairing code').fill(code);
    await field(this.page, 'Kiosk name').fill('Main gate');
    await press(this.page, 'Start kiosk mode');
    await this.expectScanner();
  }

  expectScanner() {
    return expect(this.page.getByRole('heading', { name: SCANNER })).toBeVisible();
  }

  /** Holds up a QR code, or the one for a text, until the kiosk reacts. Then `next` is in view. */
  async scan(code: string | Buffer, next: string | Buffer = EMPTY_GATE) {
    await expect.poll(() => this.screens.at(-1), { intervals: [50] }).toBe(SCANNER);
    this.screens = [];
    await this.camera.show(typeof code === 'string' ? await qrPicture(code) : code);
    await expect.poll(() => this.screens, { intervals: [20] }).not.toEqual([]);
    await this.camera.show(next);
  }

  expectShown(words: string | RegExp) {
    return expect
      .poll(() => this.screens.join('\n'), { intervals: [50], timeout: 45_000 })
      .toMatch(words);
  }

  async cutOff() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
    await this.page.context().setOffline(true);
  }

  reconnect() {
    return this.page.context().setOffline(false);
  }

  async restart() {
    await this.page.goto('/app/');
    await this.expectScanner();
  }

  async typePin(pin = TEST_PIN) {
    await field(this.page, 'Admin PIN').fill(pin);
    await press(this.page, 'Unlock');
    await expect(
      this.page.locator('input[value=""], [role=dialog]:not(:has(input))'),
    ).toBeAttached();
  }
}
