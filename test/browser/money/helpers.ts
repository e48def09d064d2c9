import { expect } from '../../support/browser';

export async function openFinances(phone) {
  await phone.tab('Profile');
  await phone.tap('Finances');
}

/** Asserts that the stat tile titled `label` shows `amount`. */
export async function expectTotal(phone, label, amount) {
  const tile = phone
    .text(new RegExp(`^${label}$`))
    .first()
    .locator('..');
  await expect(tile).toHaveText(label + amount);
}
