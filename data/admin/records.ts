/** Who decided what about whom, and why. Never changed once written. */
export interface AdminDecision {
  id: string;
  adminId: string;
  queue: 'verification' | 'consent' | 'report';
  subjectId: string;
  outcome: string;
  note: string;
  decidedAt: Date;
}

export interface AdminCollections {
  adminDecisions: AdminDecision;
}
