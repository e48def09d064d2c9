export const maxImportRows = 2000;
export const maxImportBytes = 2 * 1024 * 1024;
export const maxImportColumns = 500;
