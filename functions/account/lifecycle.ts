import { noticeTopicLabels } from '../../data/account/records';
import { standingOf } from '../../domain/account/standing';
import type { Lifecycle } from '../core/lifecycle';
import { collection, deleteByQuery } from '../core/store';

export const accountLifecycle: Lifecycle = {
  /** Notices hold children's names, times and locations, so a barred pro keeps only `account` ones. */
  async proChanged({ now }, pro) {
    if (standingOf(pro, now) !== 'barred') return;
    const notices = collection('notices').where('userId', '==', pro.id);
    await deleteByQuery(notices.where('topic', 'in', Object.keys(noticeTopicLabels)));
  },
};
