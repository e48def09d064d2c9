/** A file on this phone or in this browser, ready to upload. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  bytes: number;
}
