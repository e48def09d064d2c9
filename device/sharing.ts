import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

export const clipboard = {
  async copy(text: string): Promise<void> {
    await setStringAsync(text);
  },
};

export const otherApps = {
  async open(url: string): Promise<void> {
    await openURL(url);
  },
  directionsTo: (place: string): Promise<void> =>
    otherApps.open(
      `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(place)}`,
    ),
};
