import { useShallow } from 'zustand/react/shallow';
import type { OutboxEntry } from '../../data/messages/outbox';
import { useOutbox } from '../../stores/messages/outbox';

/** The pending and failed messages of one conversation, oldest first. */
export const useOutboxEntries = (conversationId: string): OutboxEntry[] =>
  useOutbox(
    useShallow(({ entries }) => entries.filter((entry) => entry.conversationId === conversationId)),
  );
