/** Something on Home that waits for the person's answer. */
export interface ToDo {
  id: string;
  kind: 'invoice' | 'review' | 'signUp';
  title: string;
  detail: string;
  /** The in-app path that opens it, from `pathTo`. */
  path: string;
}
