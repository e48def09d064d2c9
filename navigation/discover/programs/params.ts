export interface ProgramsParams {
  Register: { listingId: string };
  Registration: { registrationId: string };
  MyRegistrations: undefined;
  SignUps: { listingId: string };
}
