import type { Routes } from '../types';
import type { MoneyParams } from './params';

export const moneyRoutes: Routes<MoneyParams> = {};
