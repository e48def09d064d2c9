import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { EmptyState, IconTile, ListRow, LoadStatus, Screen, Section } from '../../../components';
import { BookingRow } from '../../../components/booking/BookingRow';
import { AgendaRow } from '../../../components/calendar/AgendaRow';
import { AttendanceQuestionCard } from '../../../components/calendar/home/AttendanceQuestionCard';
import { LoadFailureBanner } from '../../../components/calendar/home/LoadFailureBanner';
import { NextUpCard } from '../../../components/calendar/home/NextUpCard';
import { ToDoRow } from '../../../components/calendar/home/ToDoRow';
import type { User } from '../../../data/account/records';
import type { Booking } from '../../../data/booking/records';
import type { AgendaEntry } from '../../../data/calendar/items';
import type { ToDo } from '../../../data/calendar/toDo';
import { pathTo } from '../../../data/links';
import type { Loadable } from '../../../data/loadable';
import type { Answer } from '../../../data/teams/schedule/records';
import type { AttendanceQuestion } from '../../../domain/calendar/home/attendanceQuestions';
import { getGreeting } from '../../../domain/calendar/home/greeting';
import { firstNameOf } from '../../../domain/words';

interface HomeScreenProps {
  user: User;
  now: Date;
  today: string;
  /** Null for a child without the calendar permission. */
  upcoming: Loadable<AgendaEntry[]> | null;
  questions: AttendanceQuestion[];
  toDos: ToDo[];
  requests: Booking[];
  /** The load state of the sections that are hidden when empty, by display name. */
  sectionSources: Record<string, Loadable<unknown>>;
  headerActions: ReactNode;
  proOverview: ReactNode;
  failedUploads: ReactNode;
  unsavedAttendance: ReactNode;
  teams: ReactNode;
  unreadMessages: ReactNode;
  onAnswer: (question: AttendanceQuestion, answer: Answer) => Promise<void>;
  onOpen: (path: string) => void;
  onOpenCalendar: () => void;
  onOpenRequests: () => void;
  /** Undefined for a child. */
  onOpenDiscover?: () => void;
  /** Defined only for a parent with no children. */
  onAddChild?: () => void;
}

export function HomeScreen(props: HomeScreenProps) {
  const { user, now, upcoming, onOpenDiscover, onAddChild } = props;
  // The sections wait for the first load of `upcoming`, which would move them under a finger.
  const [hasLoadedOnce, setHasLoadedOnce] = useState(false);
  if (!hasLoadedOnce && !upcoming?.loading) setHasLoadedOnce(true);

  return (
    <Screen
      subtitle={getGreeting(now.getHours())}
      title={firstNameOf(user.name)}
      actions={props.headerActions}
    >
      {onOpenDiscover && (
        <ListRow
          frame="tinted"
          icon={Search}
          title="Find teams, trainers and camps"
          onPress={onOpenDiscover}
        />
      )}
      {props.failedUploads}
      {props.unsavedAttendance}
      {props.proOverview}
      {onAddChild && (
        <ListRow
          leading={<IconTile icon={UserPlus} accent />}
          title="Who’s playing?"
          detail="Add your child to book, register and join a team."
          onPress={onAddChild}
        />
      )}
      <NextUp {...props} />
      {hasLoadedOnce && <HomeSections {...props} />}
    </Screen>
  );
}

function HomeSections(props: HomeScreenProps) {
  const { user, now, today, upcoming, requests, onOpen, onOpenCalendar } = props;
  const laterEntries = upcoming?.data?.slice(1) ?? [];
  return (
    <>
      <LoadFailureBanner sources={props.sectionSources} />
      <OpenQuestions {...props} />
      {requests.length > 0 && (
        <Section
          title="Pending requests"
          link={{ label: 'All requests', onPress: props.onOpenRequests }}
        >
          {requests.map((booking) => (
            <BookingRow
              key={booking.id}
              booking={booking}
              viewerId={user.id}
              now={now}
              onPress={() => onOpen(pathTo('Booking', booking.id))}
            />
          ))}
        </Section>
      )}
      {props.unreadMessages}
      {props.teams}
      {laterEntries.length > 0 && (
        <Section title="Coming up" link={{ label: 'Full calendar', onPress: onOpenCalendar }}>
          {laterEntries.map((entry) => (
            <AgendaRow key={entry.id} entry={entry} today={today} onOpen={onOpen} />
          ))}
        </Section>
      )}
    </>
  );
}

function NextUp({ user, upcoming, today, onOpen }: HomeScreenProps) {
  if (!upcoming) {
    return (
      <EmptyState
        icon={Lock}
        title="Your calendar is off"
        message="A parent can turn it on, so you see your games and practices here."
      />
    );
  }
  const nextEntry = upcoming.data?.[0];
  return (
    <>
      <LoadStatus state={upcoming} />
      {nextEntry && (
        <NextUpCard
          entry={nextEntry}
          today={today}
          sport={user.sports[0] ?? 'other'}
          onOpen={onOpen}
        />
      )}
      {upcoming.data?.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          title="Nothing coming up"
          message="Your next practice, game or booking will show here."
        />
      )}
    </>
  );
}

function OpenQuestions({ questions, toDos, today, onAnswer, onOpen }: HomeScreenProps) {
  if (questions.length === 0 && toDos.length === 0) return null;
  return (
    <Section title="Needs your answer">
      {questions.map((question) => (
        <AttendanceQuestionCard
          key={`${question.eventId}/${question.childId}`}
          question={question}
          today={today}
          onAnswer={(answer) => onAnswer(question, answer)}
          onOpen={onOpen}
        />
      ))}
      {toDos.map((toDo) => (
        <ToDoRow key={toDo.id} toDo={toDo} onOpen={onOpen} />
      ))}
    </Section>
  );
}
