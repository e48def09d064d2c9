/** Draws the app icon, splash mark and favicon in assets/ from the bib in theme/bib.ts. */
import { chromium } from '@playwright/test';
import { bib } from '../theme/bib';
import { brand } from '../theme/colors';
import { findChromium } from './findChromium';
import { runScript } from './runCommand';

const images = [
  { name: 'icon', size: 1024, margin: 14, background: brand.ink },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'mark', size: 1024, margin: 44, background: 'transparent' },
  { name: 'favicon', size: 96, margin: 6, background: brand.ink },
];

runScript(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, margin, background } of images) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const side = 100 + 2 * margin;
    await page.setContent(`<body style="margin:0;background:${background}">
      <svg style="display:block" viewBox="${-margin} ${-margin} ${side} ${side}">
        <path d="${bib.body}" fill="${brand.accent}"/>
        <path d="${bib.letter}" fill="none" stroke="${brand.ink}" stroke-width="${bib.letterWidth}" stroke-linecap="round" stroke-linejoin="round"/>
        <path d="${bib.mesh}" stroke="${brand.ink}" stroke-width="${bib.meshWidth}" stroke-linecap="round"/>
      </svg></body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
