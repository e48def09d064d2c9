import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { SyncSheet } from '../../components/calendar/SyncSheet';
import { AskYourParent } from '../../components/family/AskYourParent';
import type { CalendarItem } from '../../data/calendar/items';
import { mapLoadable } from '../../data/loadable';
import { markClashes } from '../../domain/calendar/clashes';
import { daysOfMonths, entriesWithin, spanCovering } from '../../domain/calendar/days';
import { unique } from '../../domain/lists';
import { formatDay } from '../../domain/timeLabels';
import { counted } from '../../domain/words';
import { useAccount } from '../../hooks/account/useAccount';
import { useArchivedTeams } from '../../hooks/calendar/useArchivedTeams';
import { useCalendarExport } from '../../hooks/calendar/useCalendarExport';
import { useCalendarItems } from '../../hooks/calendar/useCalendarItems';
import { useHousehold } from '../../hooks/calendar/useHousehold';
import { useMaySeeCalendar } from '../../hooks/calendar/useMaySeeCalendar';
import { useSyncSwitch } from '../../hooks/calendar/useSyncSwitch';
import { useToday } from '../../hooks/useToday';
import { CalendarScreen, type CalendarChoices } from '../../screens/calendar/CalendarScreen';

const agendaStepMonths = 3;

export function CalendarRoute() {
  return useMaySeeCalendar() ? <Calendar /> : <AskYourParent area="Calendar" />;
}

function Calendar() {
  const { user, pro } = useAccount();
  const today = useToday();
  const exportItems = useCalendarExport();
  const [choices, setChoices] = useState<CalendarChoices>({
    view: 'agenda',
    day: today,
    childId: '',
  });
  const [agenda, setAgenda] = useState<{ months: number; shown?: CalendarItem[] }>({
    months: agendaStepMonths,
  });
  const [sharing, setSharing] = useState(false);
  const sync = useSyncSwitch(sharing);

  const month = choices.day.slice(0, 7);
  const ahead = { ...daysOfMonths(today.slice(0, 7), agenda.months), first: today };
  const inMonth = choices.view === 'month';
  const days = inMonth ? daysOfMonths(month) : ahead;
  const span = spanCovering(days);
  const household = useArchivedTeams(useHousehold(), days.first < today ? span.start : null);
  const loaded = useCalendarItems(household, { span, storedAs: inMonth ? month : 'agenda' });
  // Keeps the previous items, and so the scroll position, while a longer agenda loads.
  const items = loaded.loading && !inMonth ? { ...loaded, data: agenda.shown } : loaded;

  const names = household.data?.names ?? {};
  const childId = choices.childId in names ? choices.childId : '';
  const matchesFilter = (item: CalendarItem) => !childId || item.childIds.includes(childId);
  const entries = mapLoadable(items, (all) =>
    markClashes(entriesWithin(all, days), names).filter(({ item }) => matchesFilter(item)),
  );
  const visible = unique((entries.data ?? []).map(({ item }) => item));

  return (
    <>
      <CalendarScreen
        choices={{ ...choices, childId }}
        today={today}
        entries={entries}
        childNames={pro || Object.keys(names).length > 1 ? names : {}}
        through={ahead.last}
        onChoose={(change) => setChoices({ ...choices, ...change })}
        onLookFurther={() =>
          setAgenda({ months: agenda.months + agendaStepMonths, shown: items.data })
        }
        onOpen={useLinkTo()}
        onSyncAndExport={user.child ? undefined : () => setSharing(true)}
      />
      {sharing && (
        <SyncSheet
          sync={sync}
          exportable={
            visible.length > 0
              ? `${counted(visible.length, 'item')} ${inMonth ? 'in' : 'through'} ${formatDay(days.last, 'month')}`
              : null
          }
          onExport={async () =>
            household.data && exportItems(household.data, visible, days, matchesFilter)
          }
          onClose={() => setSharing(false)}
        />
      )}
    </>
  );
}
