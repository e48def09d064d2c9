import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { ListRow, Section, SwitchRow } from '../../components';
import { formatWhen, localZone } from '../../domain/timeLabels';
import { counted } from '../../domain/words';
import { browserCalendar } from '../standIns/calendar/browserCalendar';

const shownEntries = 3;

export function CalendarTools() {
  const { store } = browserCalendar;
  const { denied, entries } = useStore(store);
  if (Platform.OS !== 'web') return null;
  return (
    <Section title="Test calendar">
      <SwitchRow
        label="Deny calendar access"
        hint={`${counted(entries.length, 'entry', 'entries')} synced`}
        value={denied}
        onChange={(next) => store.setState({ denied: next })}
      />
      {entries.slice(0, shownEntries).map(({ id, title, start }) => (
        <ListRow key={id} frame="ruled" title={title} detail={formatWhen(start, localZone())} />
      ))}
    </Section>
  );
}
