export const reportKindLabels = {
  message: 'Message',
  person: 'Person',
  listing: 'Listing',
  review: 'Review',
  media: 'Photo or video',
  invoice: 'Invoice',
} as const;

export const reportReasonLabels = {
  unsafe: 'It feels unsafe',
  unkind: 'It’s mean or bullying',
  inappropriate: 'It’s not okay for kids',
  misleading: 'It’s false, spam or a scam',
  other: 'Something else',
} as const;

export type ReportKind = keyof typeof reportKindLabels;

export const reportStatusLabels = {
  open: 'Open',
  removed: 'Removed',
  suspended: 'Suspended',
  dismissed: 'Dismissed',
} as const;

/** A piece of what was reported or of what surrounds it, copied so that later edits cannot hide it. */
export interface Evidence {
  authorId: string;
  authorName: string;
  text: string;
  mediaUrl: string | null;
  /** False for context, such as the messages before the reported one. */
  reported: boolean;
}

/** A file at the MediaStore `path`, or a directory that holds it, served at `url`. */
export interface RetainedFile {
  ownerId: string;
  path: string;
  url: string;
}

export interface Report {
  id: string;
  kind: ReportKind;
  targetId: string;
  /** The conversation that a message or a person was reported from. */
  conversationId: string | null;
  reason: keyof typeof reportReasonLabels;
  note: string;
  reporterId: string;
  reporterName: string;
  fromChild: boolean;
  /** Whose content or conduct it is. */
  accusedId: string;
  accusedName: string;
  evidence: Evidence[];
  /** Files in `evidence` that their owner has removed. They are deleted with the decision. */
  retainedFiles?: RetainedFile[];
  /** Everyone whom the report names or quotes. */
  aboutIds: string[];
  status: keyof typeof reportStatusLabels;
  createdAt: Date;
}

export interface ReportsCollections {
  reports: Report;
}
