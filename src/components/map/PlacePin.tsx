import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, palette, radii} from '../../assets/theme/tokens';
import type {Place} from '../../models/place';
import type {MapMarker} from '../../services/device/map';
import {CategoryBadge} from '../common/CategoryBadge';

export const PIN_FRAME = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  anchorY: MIN_TOUCH_SIZE / 2,
};

export function PlacePin({place}: {place: Place}): ReactElement {
  return (
    <View style={styles.box}>
      <View style={styles.ring}>
        <CategoryBadge place={place} size={28} />
      </View>
    </View>
  );
}

export function buildDestinationMarker(place: Place): MapMarker {
  return {
    key: `destination:${place.id}`,
    coordinate: place.featurePoint,
    ...PIN_FRAME,
    view: <PlacePin place={place} />,
  };
}

const styles = StyleSheet.create({
  box: {height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
  ring: {
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: palette.white,
    boxShadow: '0 1px 4px rgba(7, 25, 82, 0.4)',
  },
});
