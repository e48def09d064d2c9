export interface AdminParams {
  VerificationReview: { proId: string };
}
