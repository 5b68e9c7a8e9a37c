import { expect, type Locator, type Page } from '@playwright/test';
import { LOGINS } from '../dev/demo/cast';
import { DESKTOP } from './support/fixtures';
import { inspect } from './support/inspect';
import { Tablet } from './support/kiosk';
import { signInAs } from './support/sign-in';
import { prefer, test, type Demo } from './tour/demo';
import { layoutFaults, settler } from './tour/layout';
import { addressOf, declaredPaths, STOPS, type Stop } from './tour/stops';

/** Theme, language, window and text size. Ask for others with `TOUR=light-en-375x812-200,...`. */
const PAIRINGS = (process.env.TOUR ?? 'dark-en-320x640,light-ur-1280x800').split(',');

async function arrive(page: Page, who: string, demo: Demo) {
  if (who === 'kiosk') return (await Tablet.open(page)).pair(await demo.pairingCode());
  if (who in LOGINS) return signInAs(page, { email: LOGINS[who] });
  await page.goto('/app/');
  await page.getByRole('heading').first().waitFor();
}

// In one worker, so that the demo is seeded once.
test.describe.configure({ mode: 'default' });

test('the tour leaves no screen out', () => {
  const visited = Object.values<Stop[]>(STOPS).flatMap(stops => stops.map(stop => stop.path));
  expect(new Set(visited)).toEqual(new Set(declaredPaths()));
});

for (const pairing of PAIRINGS) {
  const [scheme, language, size, textPercent = 100] = pairing.split('-');
  const [width, height] = size.split('x').map(Number);
  for (const [who, stops] of Object.entries<Stop[]>(STOPS)) {
    test(`every screen of the ${who} is accessible and fits: ${pairing}`, async ({
      page,
      demo,
    }) => {
      test.slow();
      const settle = settler(page);
      async function examine(name: string) {
        await settle();
        await inspect(page, `${pairing}/${who}-${name.replace(/\W+/g, '-')}`);
        expect.soft(await layoutFaults(page), `layout of ${name}`).toEqual([]);
      }
      // A crashed screen or a refused request leaves an error page, which would pass the rest.
      const errors: string[] = [];
      page.on('console', message => message.type() === 'error' && errors.push(message.text()));

      await arrive(page, who, demo);
      await prefer(page, { scheme, language });
      await page.setViewportSize({ width, height });
      const browser = await page.context().newCDPSession(page);
      await browser.send('Page.setFontSizes', {
        fontSizes: { standard: Math.round(0.16 * Number(textPercent)) },
      });
      for (const stop of stops) {
        const name = `${stop.path} ${stop.query ?? ''}`.trim();
        await page.goto(addressOf(stop, demo));
        await examine(name);
        await expect(page, 'the address survives a fresh load').toHaveURL(addressOf(stop, demo));
        if (!stop.open) continue;
        await stop.open(page);
        await expect(page.getByRole('dialog')).toBeVisible();
        await examine(`${name} opened`);
      }
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      await expect(page.locator('html')).toHaveCSS('color-scheme', scheme);
      expect(errors).toEqual([]);
    });
  }
}

test('the console works by keyboard, and a view survives reload and Back', async ({ page }) => {
  async function pressByKeyboard(control: Locator) {
    await control.waitFor();
    const hasFocus = () => control.evaluate(element => element === document.activeElement);
    for (let tabs = 0; tabs < 40 && !(await hasFocus()); tabs++) await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
    await expect(control).toHaveCSS('outline-style', 'solid');
    await page.keyboard.press('Enter');
  }
  await page.setViewportSize(DESKTOP);
  await signInAs(page, { email: LOGINS.owner });
  const menu = page.getByRole('navigation').getByRole('link');
  await expect(menu).toHaveCount(16);
  for (const entry of await menu.all()) await expect(entry).toBeInViewport({ ratio: 1 });

  const onLeave = page.getByRole('button', { name: /^On leave/ });
  await pressByKeyboard(onLeave);
  await pressByKeyboard(menu.filter({ hasText: 'Corrections' }));
  await expect(page.getByRole('main')).toBeFocused();
  const request = page.getByRole('button', { name: /^Open Hina Shahid/ });
  await pressByKeyboard(request);
  await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(request).toBeFocused();

  await page.reload();
  await expect(request).toBeVisible();
  await page.goBack();
  await expect(onLeave).toHaveAttribute('aria-pressed', 'true');
  await page.goForward();
  await expect(request).toBeVisible();
});
