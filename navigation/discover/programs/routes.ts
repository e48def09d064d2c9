import { adultRoles } from '../../../data/account/records';
import type { Routes } from '../../types';
import type { ProgramsParams } from './params';
import { RegisterRoute } from './RegisterRoute';
import { MyRegistrationsRoute, RegistrationRoute } from './registrationRoutes';
import { SignUpsRoute } from './SignUpsRoute';

export const programsRoutes: Routes<ProgramsParams> = {
  Register: { component: RegisterRoute, audience: adultRoles },
  Registration: { component: RegistrationRoute, audience: [...adultRoles, 'child'] },
  MyRegistrations: { component: MyRegistrationsRoute, audience: adultRoles },
  SignUps: { component: SignUpsRoute, audience: ['coach'] },
};
