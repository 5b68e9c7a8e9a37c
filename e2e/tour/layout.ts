import { expect, type Page, type Request } from '@playwright/test';

const LEAST_TARGET = 48;

function findFaults(least: number) {
  const controls = ['button', 'link', 'radio', 'checkbox', 'switch', 'combobox', 'tab']
    .map(role => `[role=${role}]`)
    .concat('button', 'a', 'input', 'select', 'textarea')
    .join();
  function splitsAWord({ firstChild: text }: Element) {
    if (!(text instanceof Text)) return false;
    return [...text.data.matchAll(/[\p{L}\d][\p{L}\d:,]+/gu)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return new Set(Array.from(range.getClientRects(), line => line.top)).size > 1;
    });
  }

  const faults: string[] = [];
  for (const element of document.querySelectorAll<HTMLElement>('body :not(svg *)')) {
    const { width, height, left, right } = element.getBoundingClientRect();
    if (width === 0 || !element.checkVisibility({ visibilityProperty: true })) continue;
    const note = (fault: string) =>
      faults.push(`${fault}: ${(element.ariaLabel ?? element.innerText)?.slice(0, 60)}`);
    const { overflowX, textOverflow } = getComputedStyle(element);
    const spills = element.scrollWidth > element.clientWidth + 1;

    if (spills && ['auto', 'scroll'].includes(overflowX)) note('scrolls sideways');
    if (element.matches('div[dir=auto], [role=heading]')) {
      if (spills && textOverflow !== 'ellipsis') note('is wider than its box');
      if (splitsAWord(element)) note('splits a word');
      if (left < -1 || right > innerWidth + 1) note('leaves the screen');
    }
    if (element.matches(controls)) {
      if (Math.min(width, height) < least - 0.5) note(`is only ${width} by ${height}`);
      if (left < -1 || right > innerWidth + 1) note('leaves the screen');
    }
  }
  return faults;
}

/** What scrolls sideways, is cut off at a side, or is too small for a thumb. */
export const layoutFaults = (page: Page) => page.evaluate(findFaults, LEAST_TARGET);

/** Gives a function that waits until the screen has all its data and has stopped moving. */
export function settler(page: Page) {
  const waiting = new Set<Request>();
  page.on('request', request => request.resourceType() === 'xhr' && waiting.add(request));
  page.on('requestfinished', request => waiting.delete(request));
  page.on('requestfailed', request => waiting.delete(request));
  page.on('domcontentloaded', () => waiting.clear());

  const readScreen = async () => {
    await document.fonts.ready;
    const moving = document.getAnimations().some(({ playState }) => playState === 'running');
    return moving ? '' : document.body.innerText;
  };
  return async () => {
    let last = '';
    async function state() {
      const before = last;
      last = await page.evaluate(readScreen);
      const [request] = waiting;
      if (request) return (last = `waiting for ${request.url()}`);
      return last && last === before ? 'settled' : 'changing';
    }
    await expect.poll(state, { intervals: [80] }).toBe('settled');
  };
}
