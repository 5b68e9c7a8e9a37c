import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious accessibility fault. With `SCREENSHOTS=folder`, saves a picture too. */
export async function inspect(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  await page.evaluate(axe.source);
  // Polled, since contrast is wrong while something is still fading in.
  const faults = async () => {
    const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ preload: false })');
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
  };
  await expect.soft.poll(faults, { message: `accessibility of ${name}` }).toEqual([]);
  if (folder) {
    await page.screenshot({ path: path.join(folder, `${name}-${page.viewportSize()?.width}.png`) });
  }
}
