import type { Services } from '../../../services';

export const messagesStandIns: Services = {};
