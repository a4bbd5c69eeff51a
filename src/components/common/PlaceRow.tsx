import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {radii, spacing} from '../../assets/theme/tokens';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {createThemedStyles} from '../../hooks/useTheme';
import type {Place} from '../../models/place';
import {AppText} from './AppText';
import {CategoryBadge} from './CategoryBadge';
import {Skeleton} from './Skeleton';
import {Touchable, type TouchableProps} from './Touchable';

const BADGE_SIZE = 44;

interface PlaceRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  place: Place;
  description: string;
  /** Trailing content; below the description with large text. */
  children?: ReactNode;
}

export function PlaceRow({
  place,
  description,
  children,
  ...touchableProps
}: PlaceRowProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {!isStacked && <CategoryBadge place={place} size={BADGE_SIZE} />}
      <View style={styles.text}>
        <AppText variant="bodyBold" numberOfLines={3}>
          {place.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {description}
        </AppText>
        {isStacked && children}
      </View>
      {!isStacked && children}
    </Touchable>
  );
}

export function PlaceRowSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Skeleton width={BADGE_SIZE} height={BADGE_SIZE} />
      <View style={[styles.text, styles.skeletonText]}>
        <Skeleton width="75%" height={14} />
        <Skeleton width="40%" height={12} />
      </View>
      <Skeleton width={52} height={14} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  text: {flex: 1},
  skeletonText: {gap: spacing.sm},
}));
