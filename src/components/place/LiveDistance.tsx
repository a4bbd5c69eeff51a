import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme/tokens';
import {computePlaceDistanceM, findNearestOutlinePoint} from '../../domain/geo/footprint';
import {computeBearingDeg} from '../../domain/geo/sphere';
import {useDistanceFormatter} from '../../hooks/useDistanceFormatter';
import {useFacingDirection} from '../../hooks/useFacingDirection';
import {useTheme} from '../../hooks/useTheme';
import type {Place} from '../../models/place';
import {useAppSelector} from '../../redux/hooks';
import {selectPosition} from '../../redux/slices/positionSlice';
import {AppText} from '../common/AppText';
import {DirectionArrow} from '../common/DirectionArrow';

const ICON_SIZE = 15;
const DIRECTION_STEP_DEG = 2;

/** Renders nothing without a position. */
export function LiveDistance({place}: {place: Place}): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const formatDistance = useDistanceFormatter();
  const position = useAppSelector(selectPosition);
  const {facingDeg, sensor} = useFacingDirection(position !== null, DIRECTION_STEP_DEG);
  if (!position) {
    return null;
  }

  const distanceM = computePlaceDistanceM(position, place);
  const isInside = distanceM === 0;
  return (
    <View style={styles.row}>
      {sensor}
      {isInside ? (
        <LocateFixed size={ICON_SIZE} color={colors.accent} />
      ) : (
        <DirectionArrow
          size={ICON_SIZE}
          bearingDeg={computeBearingDeg(position, findNearestOutlinePoint(position, place))}
          facingDeg={facingDeg}
        />
      )}
      <AppText variant="label" color="accent" isTabular>
        {isInside ? t('place.here') : formatDistance(distanceM)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
