/** firestore.rules holds the same size and caption limits for portfolio items. */
const maxFileMegabytes = 30;

export const maxFileBytes = maxFileMegabytes * 1024 * 1024;
export const maxFileSizeLabel = `${maxFileMegabytes} MB`;
export const fileTooLargeMessage = `This file is over the ${maxFileSizeLabel} limit.`;
export const maxCaptionLength = 200;
export const maxFilesInDelivery = 500;
