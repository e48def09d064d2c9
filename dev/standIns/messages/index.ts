import type { Services } from '../../../services';
import { listenerPush } from './push';

export const messagesStandIns: Services = { push: listenerPush };
