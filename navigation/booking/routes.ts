import type { AreaTabs, Routes } from '../types';
import type { BookingParams } from './params';

export const bookingRoutes: Routes<BookingParams> = {};

export const bookingTabs: AreaTabs = {};
