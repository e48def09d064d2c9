export const maxImportRows = 2000;
export const maxImportBytes = 2 * 1024 * 1024;
export const maxImportColumns = 500;

/** The header must be among this many leading non-empty rows. */
export const headerSearchRowCount = 30;

export const tooManyRowsMessage = 'This has over 2,000 rows. Import up to 2,000 rows at a time.';
