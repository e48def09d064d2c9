import { z } from 'zod';
import { Button, Sheet, SubmitButton, TextField, useForm } from '../..';
import { points } from '../../../data/teams/schedule/eventFields';
import type { Score } from '../../../data/teams/schedule/records';
import type { EventView } from '../../../domain/teams/schedule/eventView';

interface ResultSheetProps {
  view: EventView;
  onSave: (result: Score | null) => Promise<void>;
  onClose: () => void;
}

const typedPoints = z
  .string()
  .trim()
  .transform((typed) => (/^\d+$/.test(typed) ? Number(typed) : NaN))
  .pipe(points);

const typedScore = z.object({ us: typedPoints, them: typedPoints });

export function ResultSheet({ view: { event, team }, onSave, onClose }: ResultSheetProps) {
  const save = (result: Score | null) => onSave(result).then(onClose);
  const { us = '', them = '' } = event.result ?? {};
  const form = useForm(typedScore, { us: String(us), them: String(them) }, save);
  return (
    <Sheet title="Final score" onClose={onClose}>
      <TextField form={form} name="us" label={team.name} inputMode="numeric" />
      <TextField form={form} name="them" label={event.opponent || 'Opponent'} inputMode="numeric" />
      <SubmitButton form={form} label="Save result" />
      {event.result && <Button label="Clear the result" look="link" onPress={() => save(null)} />}
    </Sheet>
  );
}
