import Share from 'lucide-react-native/icons/share';
import { Banner, Button, Sheet, Stack, SwitchRow, Text } from '..';
import type { CalendarAccess } from '../../data/calendar/phoneCalendar';

interface SyncSheetProps {
  sync: {
    access: CalendarAccess;
    isEnabled: boolean;
    onChange: (isEnabled: boolean) => Promise<void>;
    onOpenSettings: () => Promise<void>;
  };
  /** What an export would hold, such as "12 items in March 2027". Null when there is nothing. */
  exportable: string | null;
  onExport: () => Promise<void>;
  onClose: () => void;
}

const explanations: Partial<Record<CalendarAccess, string>> = {
  denied:
    'Pinnie doesn’t have permission to use your calendar. Allow it in your phone’s Settings to sync. Export still works.',
  unavailable: 'Syncing needs the Pinnie app on your phone. Export works here.',
};

export function SyncSheet({ sync, exportable, onExport, onClose }: SyncSheetProps) {
  const explanation = explanations[sync.access];
  const settingsAction = { label: 'Open phone settings', onPress: sync.onOpenSettings };
  return (
    <Sheet title="Sync and export" onClose={onClose}>
      <SwitchRow
        label="Sync to device"
        hint="Keeps a Pinnie calendar on this phone up to date whenever the app is open."
        value={sync.isEnabled}
        disabled={Boolean(explanation)}
        onChange={sync.onChange}
      />
      {explanation ? (
        <Banner
          tone="attention"
          message={explanation}
          action={sync.access === 'denied' ? settingsAction : undefined}
        />
      ) : null}
      <Stack gap="sm">
        <Button label="Export (.ics file)" icon={Share} onPress={onExport} />
        <Text variant="detail" color="secondary" centered>
          {exportable
            ? `${exportable}, for Google, Apple or Outlook.`
            : 'This view is empty, so the file would hold only cancellations.'}
        </Text>
      </Stack>
    </Sheet>
  );
}
