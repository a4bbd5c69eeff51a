import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE, palette, radii, spacing, typography} from '../../assets/theme/tokens';
import type {Place} from '../../models/place';
import {AppText} from '../common/AppText';
import {CategoryBadge} from '../common/CategoryBadge';
import {Touchable, type TouchableProps} from '../common/Touchable';

/** Larger plates would cover the landmarks that they name. */
export const MAX_LABEL_FONT_SCALE = 1.3;
export const TYPICAL_PLATE_WIDTH = 248;
/** Fits a name of about 25 characters, which most real names do not exceed. */
const MAX_PLATE_WIDTH = 304;
/** Leaves room on each side for the arrow of a pinned label. */
const SIDE_MARGIN = 32;

export function getPlateHeight(fontScale: number): number {
  const textHeight = typography.label.lineHeight + typography.caption.lineHeight;
  const scale = Math.min(Math.max(fontScale, 1), MAX_LABEL_FONT_SCALE);
  return Math.ceil(textHeight * scale) + 2 * spacing.xs;
}

interface LabelPlateProps {
  place: Place;
  /** The formatted distance. */
  distance: string;
  /** Teal instead of navy: the aimed place, or the destination. */
  isHighlighted?: boolean;
  /** A greyer, more translucent plate: the place is occluded. */
  isDimmed?: boolean;
  /** Makes the icon and text a button. */
  button?: Omit<TouchableProps, 'style' | 'children'>;
  /** A trailing control. */
  children?: ReactNode;
}

/** A place's name and distance, on a plate that reads over the camera image. */
export function LabelPlate({
  place,
  distance,
  isHighlighted,
  isDimmed,
  button,
  children,
}: LabelPlateProps): ReactElement {
  const maxWidth = Math.min(MAX_PLATE_WIDTH, useSafeAreaFrame().width - 2 * SIDE_MARGIN);
  const textProps = {
    color: 'textInverse',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;
  const content = (
    <>
      <View style={[isHighlighted && styles.outlinedBadge, isDimmed && styles.dimmedBadge]}>
        <CategoryBadge place={place} size={32} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" {...textProps}>
          {place.name}
        </AppText>
        <AppText variant="caption" isTabular style={styles.distance} {...textProps}>
          {distance}
        </AppText>
      </View>
    </>
  );
  const bodyStyle = [styles.body, !children && styles.bodyAlone];
  return (
    <View
      style={[
        styles.plate,
        {maxWidth},
        isHighlighted && styles.highlighted,
        isDimmed && styles.dimmed,
      ]}>
      {button ? (
        <Touchable {...button} style={bodyStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.plate,
    boxShadow: '0 3px 10px rgba(7, 25, 82, 0.3)',
  },
  highlighted: {backgroundColor: palette.deepTeal},
  // Still gives white text a contrast of 4.5:1 over a white sky.
  dimmed: {backgroundColor: 'rgba(58, 62, 84, 0.76)', boxShadow: []},
  // A teal badge would vanish on the teal plate.
  outlinedBadge: {borderRadius: radii.pill, boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.5)'},
  dimmedBadge: {opacity: 0.6},
  body: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  bodyAlone: {paddingRight: spacing.lg},
  text: {flexShrink: 1},
  distance: {fontSize: 13},
});
