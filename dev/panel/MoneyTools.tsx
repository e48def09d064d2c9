export const MoneyTools = () => null;
