// Browsers know every zone already.
export {};
