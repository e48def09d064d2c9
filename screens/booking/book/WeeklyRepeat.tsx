import CalendarX from 'lucide-react-native/icons/calendar-x';
import { Banner, ChipChoice, Field, Loaded, Stack, SwitchRow } from '../../../components';
import { maxSeriesWeeks } from '../../../data/booking/limits';
import type { Loadable } from '../../../data/loadable';
import type { SeriesPreview } from '../../../domain/booking/slotOptions';
import { range } from '../../../domain/lists';
import { formatDay } from '../../../domain/timeLabels';
import { counted } from '../../../domain/words';

const defaultWeekCount = 4;
const weekCountOptions = range(maxSeriesWeeks + 1)
  .slice(2)
  .map((weekCount) => ({ value: weekCount, label: String(weekCount) }));

export interface WeeklyRepeatProps {
  /** 1 for a single session. */
  weekCount: number;
  preview: Loadable<SeriesPreview>;
  onChangeWeekCount: (weekCount: number) => void;
}

export function WeeklyRepeat({ weekCount, preview, onChangeWeekCount }: WeeklyRepeatProps) {
  const isWeekly = weekCount > 1;
  return (
    <Stack>
      <SwitchRow
        label="Repeat weekly"
        hint={`The same time, for up to ${maxSeriesWeeks} weeks`}
        value={isWeekly}
        onChange={(on) => onChangeWeekCount(on ? defaultWeekCount : 1)}
      />
      {isWeekly && (
        <>
          <Field label="Number of weeks">
            <ChipChoice
              label="Number of weeks"
              options={weekCountOptions}
              value={weekCount}
              onChange={onChangeWeekCount}
            />
          </Field>
          <Loaded state={preview}>
            {({ unavailableWeeks }) =>
              unavailableWeeks.length === 0 ? (
                <Banner message={`All ${weekCount} weeks are available.`} />
              ) : (
                <Banner
                  tone="attention"
                  icon={CalendarX}
                  message={describeUnavailable(unavailableWeeks)}
                />
              )
            }
          </Loaded>
        </>
      )}
    </Stack>
  );
}

const describeUnavailable = (weeks: SeriesPreview['unavailableWeeks']) =>
  [
    `${counted(weeks.length, 'week is', 'weeks are')} unavailable and will be skipped:`,
    ...weeks.map(({ day, reason }) => `${formatDay(day, 'short')} · ${reason}`),
  ].join('\n');
