/** An audit record. Only erasure changes it, by redacting names from `note`. */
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
