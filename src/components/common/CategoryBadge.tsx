import Anchor from 'lucide-react-native/icons/anchor';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Bridge from 'lucide-react-native/icons/bridge';
import Building from 'lucide-react-native/icons/building-2';
import Castle from 'lucide-react-native/icons/castle';
import Church from 'lucide-react-native/icons/church';
import Drama from 'lucide-react-native/icons/drama';
import Droplets from 'lucide-react-native/icons/droplets';
import Landmark from 'lucide-react-native/icons/landmark';
import Library from 'lucide-react-native/icons/library-big';
import Lighthouse from 'lucide-react-native/icons/lighthouse';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mosque from 'lucide-react-native/icons/mosque';
import Mountain from 'lucide-react-native/icons/mountain';
import Palette from 'lucide-react-native/icons/palette';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trees from 'lucide-react-native/icons/trees';
import University from 'lucide-react-native/icons/university';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type {ReactElement} from 'react';
import {categoryColors, palette} from '../../assets/theme/tokens';
import type {Place, PlaceCategory} from '../../models/place';
import type {Icon} from './icon';
import {IconDisc} from './IconDisc';

type PlaceType = Pick<Place, 'category' | 'featureType'>;

const CATEGORY_ICONS: Record<PlaceCategory, Icon> = {
  fort: Castle,
  monument: Landmark,
  square: SquareDashed,
  lighthouse: Lighthouse,
  park: Trees,
  building: Building,
  other: MapPin,
};

/** Replaces the category's icon where that would be vague or misleading. */
const FEATURE_TYPE_ICONS = new Map<string, Icon>([
  ['Artwork', Palette],
  ['Basilica', Church],
  ['Beach', Waves],
  ['Bridge', Bridge],
  ['Cathedral', Church],
  ['Chapel', Church],
  ['Church', Church],
  ['Fountain', Droplets],
  ['Lake', Waves],
  ['Library', Library],
  ['Mosque', Mosque],
  ['Museum', University],
  ['Peak', Mountain],
  ['Pier', Anchor],
  ['Pool', Waves],
  ['Theatre', Drama],
  ['Viewpoint', Binoculars],
]);

export function getPlaceIcon({category, featureType}: PlaceType): Icon {
  return FEATURE_TYPE_ICONS.get(featureType) ?? CATEGORY_ICONS[category];
}

export function CategoryBadge({place, size}: {place: PlaceType; size?: number}): ReactElement {
  return (
    <IconDisc
      icon={getPlaceIcon(place)}
      size={size}
      color={palette.white}
      backgroundColor={categoryColors[place.category]}
    />
  );
}
