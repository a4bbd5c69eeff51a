import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation from 'lucide-react-native/icons/navigation-2';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {type DerivedValue, useAnimatedStyle} from 'react-native-reanimated';
import {spacing} from '../../assets/theme/tokens';
import {useTheme} from '../../hooks/useTheme';
import type {Place} from '../../models/place';
import {AppText} from '../common/AppText';
import {PlaceRow} from '../common/PlaceRow';

const ICON_SIZE = 18;

interface DirectionArrowProps {
  bearingDeg: number;
  facingDeg: DerivedValue<number | null>;
}

/** Hidden while the compass has no reading. */
function DirectionArrow({bearingDeg, facingDeg}: DirectionArrowProps): ReactElement {
  const {colors} = useTheme();
  const rotationStyle = useAnimatedStyle(() => ({
    opacity: facingDeg.get() === null ? 0 : 1,
    transform: [{rotate: `${bearingDeg - (facingDeg.get() ?? 0)}deg`}],
  }));
  return (
    <Animated.View testID="direction-arrow" style={rotationStyle}>
      <Navigation size={ICON_SIZE} color={colors.accent} />
    </Animated.View>
  );
}

interface NearbyRowProps extends DirectionArrowProps {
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
        <AppText variant="label" color="accent" isTabular maxFontSizeMultiplier={1.4}>
          {distanceText}
        </AppText>
        {distance === null ? (
          <LocateFixed size={ICON_SIZE} color={colors.accent} />
        ) : (
          <DirectionArrow bearingDeg={bearingDeg} facingDeg={facingDeg} />
        )}
      </View>
    </PlaceRow>
  );
});

const styles = StyleSheet.create({
  distance: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
