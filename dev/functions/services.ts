import type { ServerServices } from '../../functions/core/context';
import { mailbox } from './mailbox';
import { moneyServerStandIns } from './money';

export const devServices: ServerServices = { mailer: mailbox, ...moneyServerStandIns };
