import { pathTo } from '../../../data/links';

export const samplePhoto = 'assets/icon.png';

export const getThreadOptions = (conversationId) => ({ path: pathTo('Thread', conversationId) });

export async function sendText(phone, text, label = 'Message') {
  await phone.fill({ [label]: text });
  await phone.tap(/^Send$/);
}

/** Returns all AsyncStorage content as one string. */
export const readDeviceStorage = (phone) => phone.page.evaluate(() => JSON.stringify(localStorage));
