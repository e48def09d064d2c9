import Archive from 'lucide-react-native/icons/archive';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactNode } from 'react';
import {
  Banner,
  Icon,
  IconButton,
  List,
  ListRow,
  LoadStatus,
  Screen,
  Section,
  StatTiles,
  Tappable,
} from '../../components';
import { TeamBanner } from '../../components/teams/TeamBanner';
import { TodayRow } from '../../components/teams/TodayRow';
import type { Loadable } from '../../data/loadable';
import type { Team } from '../../data/teams/records';
import type { TeamEvent } from '../../data/teams/schedule/records';
import { unique } from '../../domain/lists';
import { formatStaffRole } from '../../domain/teams/labels';
import { formatEventStart } from '../../domain/teams/schedule/eventLabels';
import { formatEventTitle } from '../../domain/teams/schedule/title';
import { dayIn } from '../../domain/time';
import { formatDay } from '../../domain/timeLabels';
import { counted } from '../../domain/words';

interface TeamsScreenProps {
  userId: string;
  teams: Loadable<Team[]>;
  /** Scheduled events in the seven days from `today`, sorted by start. */
  weekEvents: Loadable<TeamEvent[]>;
  now: Date;
  today: string;
  standingBanner: ReactNode;
  onCreate: () => void;
  onOpenTeam: (team: Team) => void;
  onOpenEvent: (event: TeamEvent) => void;
  onOpenPastSeasons: () => void;
}

export function TeamsScreen(props: TeamsScreenProps) {
  const { userId, teams, weekEvents, now, standingBanner, onCreate, onOpenTeam } = props;

  function describeTeam(team: Team): string[] {
    const role = team.staffIds.includes(userId) ? formatStaffRole(team, userId) : 'Parent';
    const summary = `${role} · ${counted(team.childIds.length, 'active player')}`;
    const next = weekEvents.data?.find(({ teamId, end }) => teamId === team.id && end > now);
    return next
      ? [summary, `Next: ${formatEventTitle(next)}, ${formatEventStart(next)}`]
      : [summary];
  }

  return (
    <Screen
      fixed
      title="Teams"
      subtitle={formatDay(props.today)}
      actions={<IconButton icon={Plus} look="primary" label="New team" onPress={onCreate} />}
    >
      <List
        state={teams}
        header={
          <>
            {standingBanner}
            <Overview {...props} />
          </>
        }
        renderItem={(team) => (
          <Tappable
            aria-label={[team.name, ...describeTeam(team)].join(', ')}
            onPress={() => onOpenTeam(team)}
          >
            <TeamBanner
              team={team}
              details={describeTeam(team)}
              trailing={<Icon glyph={ChevronRight} color="onHero" />}
            />
          </Tappable>
        )}
        empty={{
          icon: Shirt,
          title: 'Create your first team',
          message: 'Keep the roster, schedule, attendance, dues and announcements in one place.',
          action: { label: 'Create a team', onPress: onCreate },
        }}
        footer={
          <ListRow
            frame="ruled"
            icon={Archive}
            title="Past seasons"
            onPress={props.onOpenPastSeasons}
          />
        }
      />
    </Screen>
  );
}

function Overview({ teams: teamsState, weekEvents, today, onOpenEvent }: TeamsScreenProps) {
  const teams = teamsState.data ?? [];
  if (teams.length === 0) return null;
  const playerCount = unique(teams.flatMap(({ childIds }) => childIds)).length;
  const todayEvents = weekEvents.data?.filter(
    ({ start, timeZone }) => dayIn(start, timeZone) <= today,
  );
  return (
    <>
      <StatTiles
        stats={[
          {
            label: 'Today',
            ...describeEventCount(todayEvents),
            highlighted: Boolean(todayEvents?.length),
          },
          { label: 'Next 7 days', ...describeEventCount(weekEvents.data) },
          {
            label: 'Players',
            value: String(playerCount),
            note: `on ${counted(teams.length, 'team')}`,
          },
        ]}
      />
      <Section title="Today">
        <LoadStatus state={weekEvents} />
        {todayEvents?.length === 0 && (
          <Banner icon={CalendarCheck} message="Nothing is scheduled today." />
        )}
        {todayEvents?.map((event) => {
          const team = teams.find(({ id }) => id === event.teamId);
          if (!team) return null;
          return (
            <TodayRow key={event.id} event={event} team={team} onPress={() => onOpenEvent(event)} />
          );
        })}
      </Section>
      <Section title="Your teams" />
    </>
  );
}

const describeEventCount = (events: TeamEvent[] | undefined) => ({
  value: events ? String(events.length) : '–',
  note: events?.length === 1 ? 'event' : 'events',
});
