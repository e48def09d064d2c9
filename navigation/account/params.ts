type WithEmail = { email?: string } | undefined;

export interface AccountParams {
  Welcome: undefined;
  SignUp: WithEmail;
  SignIn: WithEmail;
  ForgotPassword: WithEmail;
  RolePicker: undefined;
  ProfileSetup: { role: string };
  FirstVerification: undefined;
  Verification: undefined;
  Settings: undefined;
  EditProfile: undefined;
  PaymentHandles: undefined;
}
