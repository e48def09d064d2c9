import type { Block } from '../../data/messages/records';
import { collection, readAll } from '../core/store';

export const readBlocks = (field: 'ownerId' | 'blockedId', userId: string): Promise<Block[]> =>
  readAll(collection('blocks').where(field, '==', userId));
