export interface FileSizeLimit {
  maxBytes: number;
  label: string;
}

/** The app passes a delivered file by its URI, and never reads it into memory. */
export const deliveryFileLimit: FileSizeLimit = { maxBytes: 10 * 1024 ** 3, label: '10 GB' };

/**
 * A portfolio video is read into memory to erase its metadata. firestore.rules repeats this limit
 * and `maxCaptionLength`.
 */
export const portfolioFileLimit: FileSizeLimit = { maxBytes: 30 * 1024 ** 2, label: '30 MB' };

export const formatSizeError = ({ label }: FileSizeLimit): string =>
  `This file is over the ${label} limit.`;

export const maxCaptionLength = 200;
export const maxFilesInDelivery = 500;
