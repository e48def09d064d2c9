import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  Button,
  Icon,
  List,
  MonthGrid,
  optionsOf,
  Row,
  Screen,
  Section,
  Segmented,
  Stack,
  ScrollingTabs,
  Text,
} from '../../components';
import { AgendaRow } from '../../components/calendar/AgendaRow';
import { KindDot } from '../../components/calendar/KindTile';
import { calendarKindLabels, type AgendaEntry } from '../../data/calendar/items';
import { mapLoadable, type Loadable } from '../../data/loadable';
import { grouped, unique } from '../../domain/lists';
import { formatDay, formatRelativeDay } from '../../domain/timeLabels';
import { counted } from '../../domain/words';

const viewLabels = { agenda: 'Agenda', month: 'Month' };

export interface CalendarChoices {
  view: keyof typeof viewLabels;
  /** The month view shows this day's month, and lists this day. */
  day: string;
  /** Empty for everyone. */
  childId: string;
}

interface CalendarScreenProps {
  choices: CalendarChoices;
  today: string;
  entries: Loadable<AgendaEntry[]>;
  /** First names by id, where there is anyone to filter by. */
  childNames: Record<string, string>;
  /** The agenda's last day. */
  through: string;
  onChoose: (change: Partial<CalendarChoices>) => void;
  onLookFurther: () => void;
  onOpen: (path: string) => void;
  onSyncAndExport?: () => void;
}

export function CalendarScreen(props: CalendarScreenProps) {
  const { choices, childNames, onChoose, onSyncAndExport } = props;
  const children = optionsOf(childNames);
  return (
    <Screen
      fixed
      title="Calendar"
      actions={
        onSyncAndExport && (
          <Button
            small
            look="tinted"
            icon={CalendarSync}
            label="Sync and export"
            onPress={onSyncAndExport}
          />
        )
      }
      toolbar={
        <>
          <Segmented
            label="View"
            options={optionsOf(viewLabels)}
            value={choices.view}
            onChange={(view) => onChoose({ view })}
          />
          {children.length > 0 && (
            <ScrollingTabs
              label="Whose calendar"
              options={[{ value: '', label: 'Everyone' }, ...children]}
              value={choices.childId}
              onChange={(childId) => onChoose({ childId })}
            />
          )}
        </>
      }
    >
      {choices.view === 'agenda' ? <Agenda {...props} /> : <Month {...props} />}
    </Screen>
  );
}

function Agenda({ entries, today, through, onLookFurther, onOpen }: CalendarScreenProps) {
  return (
    <List
      state={entries}
      empty={{
        icon: CalendarDays,
        title: 'Nothing planned yet',
        message: 'Bookings, practices, games and camps show up here by themselves.',
      }}
      renderItem={(entry, index) => (
        <Stack gap="sm">
          {entry.day !== entries.data?.[index - 1]?.day && (
            <Section title={formatRelativeDay(entry.day, today)} />
          )}
          <AgendaRow entry={entry} onOpen={onOpen} />
        </Stack>
      )}
      footer={
        entries.data && (
          <Button
            look="link"
            label={`Look past ${formatDay(through, 'month')}`}
            onPress={onLookFurther}
          />
        )
      }
    />
  );
}

const kindsIn = (entries: AgendaEntry[]) =>
  unique(entries.filter(({ item }) => item.status !== 'cancelled').map(({ item }) => item.kind));

function Month({ entries, choices: { day }, today, onChoose, onOpen }: CalendarScreenProps) {
  const byDay = grouped(entries.data ?? [], (entry) => entry.day);
  return (
    <List
      state={mapLoadable(entries, () => byDay.get(day) ?? [])}
      empty={{
        icon: CalendarDays,
        title: 'A free day',
        message: 'Pick a day with a dot to see what’s on.',
      }}
      renderItem={(entry) => <AgendaRow entry={entry} onOpen={onOpen} />}
      header={
        <>
          <MonthGrid
            month={day.slice(0, 7)}
            onMonthChange={(month) =>
              onChoose({ day: today.startsWith(month) ? today : `${month}-01` })
            }
            today={today}
            selected={day}
            onSelect={(picked) => onChoose({ day: picked })}
            markOf={(marked) => markFor(byDay.get(marked))}
          />
          <Row wrap gap="md" style={{ justifyContent: 'center', rowGap: 2 }}>
            {kindsIn(entries.data ?? []).map((kind) => (
              <Row key={kind} gap="xs">
                <KindDot kind={kind} />
                <Text variant="caption" color="secondary">
                  {calendarKindLabels[kind]}
                </Text>
              </Row>
            ))}
          </Row>
          <Section
            title={formatDay(day)}
            link={
              day === today
                ? undefined
                : { label: 'Today', onPress: () => onChoose({ day: today }) }
            }
          />
        </>
      }
    />
  );
}

function markFor(entries: AgendaEntry[] | undefined) {
  if (!entries) return undefined;
  const clash = entries.some(({ clashes }) => clashes.length > 0);
  return {
    spoken: counted(entries.length, 'item') + (clash ? ', with a clash' : ''),
    drawing: (
      <Row style={{ gap: 2, height: 8 }}>
        {kindsIn(entries)
          .slice(0, 3)
          .map((kind) => (
            <KindDot key={kind} kind={kind} />
          ))}
        {clash && <Icon glyph={TriangleAlert} size={11} color="error" />}
      </Row>
    ),
  };
}
