import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { CancelFields } from '../../../data/teams/schedule/calls';
import type { EventView } from '../../../domain/teams/schedule/eventView';
import { canDeleteEvent } from '../../../domain/teams/schedule/involvement';
import { Menu, type MenuItem } from '../../Menu';
import { EventActionSheet, type EventAction } from './EventActionSheet';

interface ManageEventProps {
  view: EventView;
  onCopy: () => void;
  onRestore: (fields: CancelFields) => Promise<void>;
  onCancel: (fields: CancelFields) => Promise<void>;
  onDelete: (fields: CancelFields) => Promise<void>;
}

export function ManageEvent({ view, onCopy, onRestore, onCancel, onDelete }: ManageEventProps) {
  const { event, team, now } = view;
  const [action, setAction] = useState<EventAction>();
  const handlersByAction = { cancel: onCancel, restore: onRestore, delete: onDelete };

  const items: MenuItem[] = [
    { icon: Copy, title: 'Copy to another day', onPress: onCopy },
    event.status === 'cancelled'
      ? {
          icon: CalendarCheck,
          title: 'Put back on the schedule',
          onPress: () => setAction('restore'),
        }
      : {
          icon: CalendarX,
          title: 'Cancel event',
          danger: true,
          onPress: () => setAction('cancel'),
        },
  ];
  if (canDeleteEvent(event, team, now)) {
    items.push({
      icon: Trash,
      title: 'Delete event',
      danger: true,
      onPress: () => setAction('delete'),
    });
  }
  return (
    <>
      <Menu title="Manage" items={items} />
      {action && (
        <EventActionSheet
          action={action}
          isInSeries={event.seriesId !== null}
          onConfirm={handlersByAction[action]}
          onClose={() => setAction(undefined)}
        />
      )}
    </>
  );
}
