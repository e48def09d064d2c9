/** Each row is `zip|city|state|lat|lng|timeZone`, sorted by ZIP code. */
export const zipRows: string[];
