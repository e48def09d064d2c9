import Building from 'lucide-react-native/icons/building';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Medal from 'lucide-react-native/icons/medal';
import Shirt from 'lucide-react-native/icons/shirt';
import Tent from 'lucide-react-native/icons/tent';
import Trophy from 'lucide-react-native/icons/trophy';
import type { Glyph } from '..';
import type { ListingType } from '../../data/discover/records';

export const listingIcons: Record<ListingType, Glyph> = {
  team: Shirt,
  trainer: Dumbbell,
  media: Camera,
  camp: Tent,
  tryout: ClipboardCheck,
  league: Medal,
  tournament: Trophy,
  facility: Building,
};
