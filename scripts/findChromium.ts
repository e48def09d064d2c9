import which from 'which';

export function findChromium(): string {
  const path = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path) throw new Error('Chromium is not on your PATH. Install it, or set CHROMIUM to it.');
  return path;
}
