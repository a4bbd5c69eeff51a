import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {formatDirection} from '../../assets/strings/formatGuidance';
import {radii, spacing} from '../../assets/theme/tokens';
import {computeBearingDeg, computeDistanceM} from '../../domain/geo/sphere';
import {useDistanceFormatter} from '../../hooks/useDistanceFormatter';
import {useFacingDirection} from '../../hooks/useFacingDirection';
import {createThemedStyles} from '../../hooks/useTheme';
import type {Place} from '../../models/place';
import type {PositionSample} from '../../models/pose';
import {CameraPill} from '../camera/CameraPill';
import {LabelPlate} from '../camera/LabelPlate';
import {DirectionArrow} from '../common/DirectionArrow';

const DIRECTION_STEP_DEG = 1;
const MAX_POSITION_AGE_MS = 10_000;
const DIAL_HEIGHT_FRACTION = 0.17;

interface StraightLineArrowProps {
  position: PositionSample;
  place: Place;
}

/** Points at the destination where there is no route to follow. */
export function StraightLineArrow({position, place}: StraightLineArrowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatDistance = useDistanceFormatter();
  const {facingDeg, sensor} = useFacingDirection(true, DIRECTION_STEP_DEG);
  // The dial gives way to larger text in the panel below it.
  const {fontScale} = useWindowDimensions();
  const size = Math.round(
    (useSafeAreaFrame().height * DIAL_HEIGHT_FRACTION) / Math.max(fontScale, 1),
  );
  const isPositionStale = Date.now() - position.at > MAX_POSITION_AGE_MS;
  const bearingDeg = computeBearingDeg(position, place.featurePoint);
  const distance = formatDistance(computeDistanceM(position, place.featurePoint));

  return (
    <View
      accessible
      accessibilityLabel={t('guidance.straightLineLabel', {
        name: place.name,
        distance,
        direction: formatDirection(bearingDeg),
      })}
      style={styles.column}>
      {sensor}
      <LabelPlate place={place} distance={distance} isHighlighted />
      <View style={[styles.dial, {width: size, height: size}]}>
        <DirectionArrow bearingDeg={bearingDeg} facingDeg={facingDeg} size={size * 0.55} />
      </View>
      <CameraPill
        text={t(
          isPositionStale ? 'guidance.straightLineFromLastPosition' : 'guidance.straightLine',
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  column: {alignItems: 'center', gap: spacing.md},
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
