import { Icon, type Glyph } from './Icon';
import { Tile } from './Tile';

interface IconTileProps {
  icon: Glyph;
  size?: number;
  accent?: boolean;
}

export function IconTile({ icon, size = 44, accent }: IconTileProps) {
  return (
    <Tile size={size} accent={accent}>
      <Icon glyph={icon} size={size * 0.46} color={accent ? 'onAccent' : 'text'} />
    </Tile>
  );
}
