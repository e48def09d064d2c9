import type { Child } from '../../family/records';

/** A pending erasure. `child` is the deleted document, kept until every lifecycle hook has run. */
export interface ChildErasure {
  id: string;
  child: Child;
  startedAt: Date;
}

export interface PrivacyCollections {
  childErasures: ChildErasure;
  /** Tombstones. Other families' conversations keep an erased child's id, so it is never reused. */
  erasedChildren: { id: string };
}
