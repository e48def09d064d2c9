import type { ReactNode } from 'react';
import type { Team } from '../../data/teams/records';
import { formatTeamSubtitle } from '../../domain/teams/labels';
import { radius, space, useTheme } from '../../theme';
import { FieldDrawing } from '../FieldDrawing';
import { Row, Stack } from '../layout';
import { Text } from '../Text';

interface TeamBannerProps {
  team: Pick<Team, 'name' | 'season' | 'sport'>;
  details: string[];
  trailing?: ReactNode;
}

export function TeamBanner({ team, details, trailing }: TeamBannerProps) {
  const { colors } = useTheme();
  return (
    <Row
      style={{
        paddingHorizontal: space.lg,
        paddingVertical: space.xl,
        borderRadius: radius.card,
        overflow: 'hidden',
        backgroundColor: colors.hero,
      }}
    >
      <FieldDrawing sport={team.sport} />
      <Stack grow gap="xs">
        <Text variant="overline" color="accent">
          {formatTeamSubtitle(team)}
        </Text>
        <Text variant="title" color="onHero">
          {team.name}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="detail" color="onHeroSecondary">
            {detail}
          </Text>
        ))}
      </Stack>
      {trailing}
    </Row>
  );
}
