import type { messagesCalls } from '../../data/messages/calls';
import type { Area } from '../core/area';

export const messagesArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<
  typeof messagesCalls
>;
