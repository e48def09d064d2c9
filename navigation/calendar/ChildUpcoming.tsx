import { useLinkTo } from '@react-navigation/native';
import { Loaded, Section, Text } from '../../components';
import { AgendaRow } from '../../components/calendar/AgendaRow';
import { mapLoadable } from '../../data/loadable';
import { markClashes } from '../../domain/calendar/clashes';
import { entriesWithin, nextUp, spanCovering } from '../../domain/calendar/days';
import { shiftDay } from '../../domain/time';
import { useCalendarItems } from '../../hooks/calendar/useCalendarItems';
import { useHousehold } from '../../hooks/calendar/useHousehold';
import { useNow } from '../../hooks/useNow';
import { useToday } from '../../hooks/useToday';

const daysAhead = 30;
const shown = 3;

export function ChildUpcoming({ childId }: { childId: string }) {
  const linkTo = useLinkTo();
  const [now, today, household] = [useNow(), useToday(), useHousehold()];
  const days = { first: today, last: shiftDay(today, daysAhead) };
  const entries = mapLoadable(
    useCalendarItems(household, { span: spanCovering(days), storedAs: 'soon' }),
    (items) =>
      markClashes(entriesWithin(items, days), household.data?.names ?? {}).filter(({ item }) =>
        item.childIds.includes(childId),
      ),
  );
  return (
    <Section title="Coming up">
      <Loaded state={mapLoadable(entries, (all) => nextUp(all, now, shown))}>
        {(next) =>
          next.length > 0 ? (
            next.map((entry) => (
              <AgendaRow key={entry.id} entry={entry} today={today} onOpen={linkTo} />
            ))
          ) : (
            <Text color="secondary">Nothing in the next {daysAhead} days.</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
