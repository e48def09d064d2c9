import { Refusal } from '../data/refusal';

export interface ZipPlace {
  zip: string;
  city: string;
  state: string;
  lat: number;
  lng: number;
  timeZone: string;
}

// Half a megabyte, so it loads on first use and not with the app.
const loadRows = async () => (await import('../data/zipRows.js')).zipRows;

function parseRow(row: string): ZipPlace {
  const [zip = '', city = '', state = '', lat, lng, timeZone = ''] = row.split('|');
  return { zip, city, state, lat: Number(lat), lng: Number(lng), timeZone };
}

let everyPlace: ZipPlace[] | undefined;

export async function allZipPlaces(): Promise<readonly ZipPlace[]> {
  everyPlace ??= (await loadRows()).split(';').map(parseRow);
  return everyPlace;
}

export async function findZipPlace(zip: string): Promise<ZipPlace | undefined> {
  const row = /^\d{5}$/.test(zip) && new RegExp(`${zip}\\|[^;]+`).exec(await loadRows())?.[0];
  return row ? parseRow(row) : undefined;
}

/** Where a five-digit ZIP is. Refuses, naming the `zip` field, when there is no such ZIP. */
export async function placeOfZip(zip: string): Promise<ZipPlace> {
  const place = await findZipPlace(zip);
  if (!place) throw new Refusal('unknown-zip', `We can’t find the ZIP code ${zip}.`, 'zip');
  return place;
}
