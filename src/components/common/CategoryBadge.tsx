import Anchor from 'lucide-react-native/icons/anchor';
import Bridge from 'lucide-react-native/icons/bridge';
import Building from 'lucide-react-native/icons/building-2';
import Castle from 'lucide-react-native/icons/castle';
import Church from 'lucide-react-native/icons/church';
import Landmark from 'lucide-react-native/icons/landmark';
import Lighthouse from 'lucide-react-native/icons/lighthouse';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trees from 'lucide-react-native/icons/trees';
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

/** Refines the two catch-all categories, `building` and `other`. */
const FEATURE_TYPE_ICONS = new Map<string, Icon>([
  ['Basilica', Church],
  ['Bridge', Bridge],
  ['Cathedral', Church],
  ['Chapel', Church],
  ['Church', Church],
  ['Peak', Mountain],
  ['Pier', Anchor],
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
