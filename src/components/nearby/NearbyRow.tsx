import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme/tokens';
import {useTheme} from '../../hooks/useTheme';
import type {Place} from '../../models/place';
import {AppText} from '../common/AppText';
import {DirectionArrow, type DirectionArrowProps} from '../common/DirectionArrow';
import {PlaceRow} from '../common/PlaceRow';

const ICON_SIZE = 18;

interface NearbyRowProps extends Omit<DirectionArrowProps, 'size'> {
  place: Place;
  /** Formatted; null when the user is inside the place. */
  distance: string | null;
  onPress(place: Place): void;
}

export const NearbyRow = memo(function NearbyRowContent({
  place,
  distance,
  bearingDeg,
  facingDeg,
  onPress,
}: NearbyRowProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {name, featureType} = place;
  const distanceText = distance ?? t('nearby.here');
  return (
    <PlaceRow
      place={place}
      description={featureType}
      accessibilityLabel={t('nearby.rowLabel', {name, featureType, distance: distanceText})}
      onPress={() => onPress(place)}>
      <View style={styles.distance}>
        <AppText variant="label" color="accent" isTabular>
          {distanceText}
        </AppText>
        {distance === null ? (
          <LocateFixed size={ICON_SIZE} color={colors.accent} />
        ) : (
          <DirectionArrow bearingDeg={bearingDeg} facingDeg={facingDeg} size={ICON_SIZE} />
        )}
      </View>
    </PlaceRow>
  );
});

const styles = StyleSheet.create({
  distance: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
