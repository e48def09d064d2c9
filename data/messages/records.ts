import type { Notice } from './notice';

export interface MessagesCollections {
  notices: Notice;
}
