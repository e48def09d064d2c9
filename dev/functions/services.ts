import type { ServerServices } from '../../functions/core/context';
import { mailbox } from './mailbox';
import { mediaDirectory } from './mediaDirectory';
import { moneyServerStandIns } from './money';

export const devServices: ServerServices = {
  mailer: mailbox,
  mediaStore: mediaDirectory,
  ...moneyServerStandIns,
};
