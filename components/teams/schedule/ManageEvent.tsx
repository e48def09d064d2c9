import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFeedback } from '../..';
import type { CancelFields } from '../../../data/teams/schedule/calls';
import type { EventView } from '../../../domain/teams/schedule/eventView';
import { canDeleteEvent } from '../../../domain/teams/schedule/involvement';
import { Menu, type MenuItem } from '../../Menu';
import { CancelEventSheet } from './CancelEventSheet';

interface ManageEventProps {
  view: EventView;
  onCopy: () => void;
  onRestore: () => Promise<void>;
  onCancel: (fields: CancelFields) => Promise<void>;
  onDelete: (fields: CancelFields) => Promise<void>;
}

const restoreQuestion = {
  title: 'Put this event back?',
  message: 'Families are told that it is on again.',
  confirmLabel: 'Put it back',
};

export function ManageEvent({ view: { event, team, now }, ...actions }: ManageEventProps) {
  const { confirm } = useFeedback();
  const [verb, setVerb] = useState<'Cancel' | 'Delete'>();
  const items: MenuItem[] = [
    { icon: Copy, title: 'Copy to another day', onPress: actions.onCopy },
    event.status === 'cancelled'
      ? {
          icon: CalendarCheck,
          title: 'Put back on the schedule',
          onPress: async () => (await confirm(restoreQuestion)) && actions.onRestore(),
        }
      : { icon: CalendarX, title: 'Cancel event', danger: true, onPress: () => setVerb('Cancel') },
  ];
  if (canDeleteEvent(event, team, now)) {
    items.push({
      icon: Trash,
      title: 'Delete event',
      danger: true,
      onPress: () => setVerb('Delete'),
    });
  }
  return (
    <>
      <Menu title="Manage" items={items} />
      {verb && (
        <CancelEventSheet
          verb={verb}
          repeats={event.seriesId !== null}
          onConfirm={verb === 'Cancel' ? actions.onCancel : actions.onDelete}
          onClose={() => setVerb(undefined)}
        />
      )}
    </>
  );
}
