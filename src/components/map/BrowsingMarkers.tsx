import type {ReactElement} from 'react';
import {View} from 'react-native';
import {i18n} from '../../assets/strings/i18n';
import {fontFamilies, MIN_TOUCH_SIZE, palette, radii} from '../../assets/theme/tokens';
import type {MapPin} from '../../domain/map/clusters';
import {createThemedStyles} from '../../hooks/useTheme';
import type {City} from '../../models/map';
import type {MapMarker} from '../../services/device/map';
import {AppText} from '../common/AppText';
import {PIN_FRAME, PlacePin} from './PlacePin';

export const CITY_DOT_RADIUS = 6;
/** Leaves room for the count beside the pin. */
const CLUSTER_WIDTH = 56;
const MAX_SHOWN_COUNT = 99;

function CountBadge({count}: {count: number}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.count}>
      <AppText
        variant="caption"
        color="textInverse"
        allowFontScaling={false}
        style={styles.countText}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

export function buildPinMarker(
  {coordinate, place, cluster}: MapPin,
  onPress: () => void,
): MapMarker {
  const {name, featureType} = place;
  const accessibilityLabel = cluster
    ? i18n.t('map.cluster', {name, otherCount: cluster.placeCount - 1})
    : i18n.t('map.pin', {name, featureType});
  return {
    ...PIN_FRAME,
    width: cluster ? CLUSTER_WIDTH : PIN_FRAME.width,
    key: `pin:${place.id}:${cluster?.placeCount}`,
    coordinate,
    view: (
      <>
        <PlacePin place={place} />
        {cluster && <CountBadge count={cluster.placeCount} />}
      </>
    ),
    button: {accessibilityLabel, onPress},
  };
}

function CityDot(): ReactElement {
  return <View style={useStyles().cityDot} />;
}

export function buildCityMarker(city: City, onPress: () => void): MapMarker {
  return {
    ...PIN_FRAME,
    key: `city:${city.name}`,
    coordinate: city,
    view: <CityDot />,
    button: {accessibilityLabel: city.name, onPress},
  };
}

const useStyles = createThemedStyles(({colors}) => ({
  count: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: palette.white,
    backgroundColor: palette.navy,
  },
  countText: {fontFamily: fontFamilies.bold, fontSize: 11},
  cityDot: {
    width: 2 * CITY_DOT_RADIUS,
    height: 2 * CITY_DOT_RADIUS,
    margin: MIN_TOUCH_SIZE / 2 - CITY_DOT_RADIUS,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
