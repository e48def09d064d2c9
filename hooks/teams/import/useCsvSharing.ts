import type { Team } from '../../../data/teams/records';
import { useDevice } from '../../handedIn';

/** Gives the action that builds one of a team's CSV files and shares it. */
export function useCsvSharing(team: Team, subject: string, build: () => Promise<string>) {
  const { files } = useDevice();
  const file = { name: `${team.name} ${subject}.csv`, mimeType: 'text/csv' };
  return async () => files.shareText(file, await build());
}
