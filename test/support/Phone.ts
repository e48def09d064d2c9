import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { formatDay, formatTimeOfDay } from '../../domain/timeLabels';

const axeSource = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

const startingWith = (name) =>
  typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}(?!\\w)`)
    : name;

/** One person's browser, driven by what they can see. A string matches the start of a control's name. */
export class Phone {
  constructor(page) {
    this.page = page;
    this.spinners = page.getByRole('progressbar', { name: 'Loading', exact: true });
  }

  /** The last match, since a sheet is drawn after the screen that it covers. */
  control(role, name, container = this.page) {
    return container.getByRole(role, { name: startingWith(name) }).last();
  }

  text(words) {
    // Tabs that are not in front stay in the page, hidden only from assistive technology.
    const notAriaHidden = 'xpath=self::*[not(ancestor::*[@aria-hidden="true"])]';
    return this.page.getByText(words).locator(notAriaHidden).filter({ visible: true });
  }

  /** Waits until nothing is loading, because new content can move the button during the click. */
  tap(name) {
    const loadedBody = this.page.locator('body', { hasNot: this.spinners });
    return this.control('button', name, loadedBody).click();
  }

  tab(name) {
    return this.control('tab', name).click();
  }

  /** Taps a radio, a checkbox or a switch. */
  choose(name) {
    const [radio, checkbox, toggle] = ['radio', 'checkbox', 'switch'].map((role) =>
      this.control(role, name),
    );
    return radio.or(checkbox).or(toggle).last().click();
  }

  async fill(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.control('textbox', label).fill(value);
  }

  /** Also waits for the render in which the sheet replaces its backdrop with the confirming one. */
  async fillSheet(valuesByLabel) {
    await this.fill(valuesByLabel);
    await expect(this.control('button', 'Bottom sheet backdrop')).toBeHidden();
  }

  async inPicker(label, pick) {
    await this.tap(`${label}:`);
    const sheet = this.page.getByRole('dialog', { name: label, exact: true });
    await pick(sheet, (name) => sheet.getByRole('radio', { name: startingWith(name) }).click());
    await expect(sheet).toBeHidden();
  }

  select(label, option) {
    return this.inPicker(label, (_, choose) => choose(option));
  }

  /** `day` is `YYYY-MM-DD`, in or after the month that `sheet` shows. */
  async tapDay(sheet, day) {
    const month = sheet.getByText(/^[A-Z][a-z]+ \d{4}$/);
    while ((await month.textContent()) !== formatDay(day, 'month')) {
      const previousMonth = await month.textContent();
      await sheet.getByRole('button', { name: 'Next month' }).click();
      await expect(month).not.toHaveText(previousMonth);
    }
    await sheet.getByRole('button', { name: startingWith(formatDay(day)) }).click();
  }

  pickDate(label, day) {
    return this.inPicker(label, (sheet) => this.tapDay(sheet, day));
  }

  /** `time` is `HH:mm`. */
  pickTime(label, time) {
    return this.inPicker(label, async (_, choose) => {
      for (const part of formatTimeOfDay(time).split(/(?=:)| /)) await choose(part);
      await this.tap(`Set ${formatTimeOfDay(time)}`);
    });
  }

  async upload(buttonName, files) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(buttonName),
    ]);
    await chooser.setFiles(files);
  }

  async expectText(...phrases) {
    for (const words of phrases) await expect(this.text(words).first()).toBeVisible();
  }

  expectNoText(words) {
    return expect(this.text(words)).toHaveCount(0);
  }

  /** Checks the screen with axe. With SCREENSHOTS=directory, also saves it narrow and light, then wide and dark. */
  async audit(name) {
    await expect(this.spinners).toHaveCount(0);
    await this.expectAccessible(name);
    const directory = process.env.SCREENSHOTS;
    if (!directory) return;
    const usual = this.page.viewportSize();
    for (const [colorScheme, width] of [
      ['light', 360],
      ['dark', 430],
    ]) {
      await this.page.emulateMedia({ colorScheme });
      if (usual.width < 500) await this.page.setViewportSize({ width, height: usual.height });
      await this.page.waitForTimeout(300);
      await this.page.screenshot({ path: `${directory}/${name}-${colorScheme}.png` });
    }
    await this.page.emulateMedia({ colorScheme: 'light' });
    await this.page.setViewportSize(usual);
  }

  async expectAccessible(name) {
    const isAxeLoaded = await this.page.evaluate(() => 'axe' in globalThis);
    if (!isAxeLoaded) await this.page.evaluate(axeSource);
    const violations = await this.page.evaluate(
      async () => (await globalThis.axe.run({ resultTypes: ['violations'] })).violations,
    );
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
    expect.soft(serious, `axe on ${name}`).toEqual([]);
  }
}
