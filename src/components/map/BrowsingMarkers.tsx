import type {ReactElement} from 'react';
import {View} from 'react-native';
import {i18n} from '../../assets/strings/i18n';
import {fontFamilies, MIN_TOUCH_SIZE, palette, radii} from '../../assets/theme/tokens';
import {CAPTION_SIZE, type CaptionSide, PIN_RADIUS} from '../../domain/map/captions';
import type {MapPin} from '../../domain/map/clusters';
import {createThemedStyles} from '../../hooks/useTheme';
import type {City} from '../../models/map';
import type {MapMarker} from '../../services/device/map';
import {AppText} from '../common/AppText';
import {Caption} from './Caption';
import {PlacePin} from './PlacePin';

const PIN_ANCHOR_Y = MIN_TOUCH_SIZE / 2;
/** Leaves room for the count beside the pin. */
const CLUSTER_WIDTH = 64;
const MAX_SHOWN_COUNT = 99;
const CITY_DOT_SIZE = 12;

function PinView({pin, captionSide}: {pin: MapPin; captionSide?: CaptionSide}): ReactElement {
  const styles = useStyles();
  const placeCount = pin.cluster?.placeCount;
  return (
    <View style={[styles.pin, captionSide === 'above' && styles.reversed]}>
      <PlacePin place={pin.place} />
      {captionSide && (
        <View style={styles.caption}>
          <Caption>{pin.place.name}</Caption>
        </View>
      )}
      {placeCount && (
        <View style={styles.count}>
          <AppText
            variant="caption"
            color="textInverse"
            allowFontScaling={false}
            style={styles.countText}>
            {placeCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : placeCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function buildPinMarker(
  pin: MapPin,
  captionSide: CaptionSide | undefined,
  onPress: () => void,
): MapMarker {
  const {coordinate, place, cluster} = pin;
  const {name, featureType} = place;
  const size = captionSide
    ? {width: CAPTION_SIZE.width, height: PIN_ANCHOR_Y + PIN_RADIUS + CAPTION_SIZE.height}
    : {width: cluster ? CLUSTER_WIDTH : MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE};
  const accessibilityLabel = cluster
    ? i18n.t('map.cluster', {name, otherCount: cluster.placeCount - 1})
    : i18n.t('map.pin', {name, featureType});
  return {
    key: `${place.id}:${cluster?.placeCount ?? captionSide}`,
    coordinate,
    ...size,
    anchorY: captionSide === 'above' ? size.height - PIN_ANCHOR_Y : PIN_ANCHOR_Y,
    view: <PinView pin={pin} captionSide={captionSide} />,
    button: {accessibilityLabel, onPress},
  };
}

function CityView({name}: {name: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.city}>
      <View style={styles.cityDot} />
      <Caption>{name}</Caption>
    </View>
  );
}

export function buildCityMarker(city: City, onPress: () => void): MapMarker {
  return {
    key: `city:${city.name}`,
    coordinate: city,
    width: CAPTION_SIZE.width,
    height: MIN_TOUCH_SIZE,
    anchorY: CITY_DOT_SIZE / 2,
    view: <CityView name={city.name} />,
    button: {accessibilityLabel: city.name, onPress},
  };
}

const useStyles = createThemedStyles(({colors}) => ({
  count: {
    position: 'absolute',
    top: 0,
    left: CLUSTER_WIDTH / 2 + 2,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: palette.white,
    backgroundColor: palette.navy,
  },
  countText: {fontFamily: fontFamilies.bold, fontSize: 11},
  pin: {flex: 1},
  reversed: {flexDirection: 'column-reverse'},
  caption: {marginVertical: PIN_RADIUS - PIN_ANCHOR_Y},
  city: {alignItems: 'center', gap: 1},
  cityDot: {
    width: CITY_DOT_SIZE,
    height: CITY_DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
