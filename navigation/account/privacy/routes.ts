import type { Routes } from '../../types';
import type { PrivacyParams } from './params';

export const privacyRoutes: Routes<PrivacyParams> = {};
