import { useState } from 'react';
import { Button, Row } from '../..';
import type { Score } from '../../../data/teams/schedule/records';
import type { EventView } from '../../../domain/teams/schedule/eventView';
import { canRecordResult } from '../../../domain/teams/schedule/results';
import { ResultSheet } from './ResultSheet';

interface GameDayButtonsProps {
  view: EventView;
  onAttendance: () => void;
  onResult: (result: Score | null) => Promise<void>;
}

export function GameDayButtons({ view, onAttendance, onResult }: GameDayButtonsProps) {
  const [scoring, setScoring] = useState(false);
  const { event, team, now } = view;
  return (
    <Row>
      <Button
        grow
        small
        look={event.attendanceTaken ? 'tinted' : 'primary'}
        label={event.attendanceTaken ? 'Edit attendance' : 'Take attendance'}
        onPress={onAttendance}
      />
      {canRecordResult(event, now) && !team.archivedAt && (
        <Button
          grow
          small
          look={event.result ? 'tinted' : 'strong'}
          label={event.result ? 'Edit result' : 'Record result'}
          onPress={() => setScoring(true)}
        />
      )}
      {scoring && <ResultSheet view={view} onSave={onResult} onClose={() => setScoring(false)} />}
    </Row>
  );
}
