import { watchMedicalNote, watchTeamMedicalNotes } from '../../api/teams/medicalNotes';
import { mapLoadable, type Loadable } from '../../data/loadable';
import type { MedicalNote } from '../../data/teams/records';
import { isStaffRole } from '../../domain/teams/viewer';
import { useLive } from '../useLive';
import type { TeamMembership } from './useTeamMembership';

/** Staff read from the team's whole list, whose offline copy the Roster tab has already stored. */
export function useMedicalNote(
  { team, role }: TeamMembership,
  childId: string,
): Loadable<MedicalNote | null> {
  const isStaff = isStaffRole(role);
  const teamNotes = useLive(isStaff ? watchTeamMedicalNotes(team.id) : null);
  const ownNote = useLive(isStaff ? null : watchMedicalNote(team.id, childId));
  if (!isStaff) return ownNote;
  return mapLoadable(teamNotes, (notes) => notes.find(({ id }) => id === childId) ?? null);
}
