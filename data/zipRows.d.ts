/** Rows of `zip|city|state|lat|lng|timeZone`, separated by semicolons. */
export const zipRows: string;
