import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, palette, radii, spacing} from '../../assets/theme/tokens';
import type {Place} from '../../models/place';
import {AppText} from '../common/AppText';
import {CategoryBadge} from '../common/CategoryBadge';
import {Touchable, type TouchableProps} from '../common/Touchable';

/** Larger plates would cover the landmarks that they name. */
export const MAX_LABEL_FONT_SCALE = 1.3;
export const MAX_LABEL_WIDTH = 248;

interface LabelPlateProps {
  place: Place;
  /** The formatted distance. */
  distance: string;
  /** Teal instead of navy: the aimed place, or the destination. */
  isHighlighted?: boolean;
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
  button,
  children,
}: LabelPlateProps): ReactElement {
  const textProps = {
    color: 'textInverse',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;
  const content = (
    <>
      <CategoryBadge place={place} size={32} />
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
    <View style={[styles.plate, isHighlighted && styles.highlighted]}>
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
    maxWidth: MAX_LABEL_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.plate,
    boxShadow: '0 3px 10px rgba(7, 25, 82, 0.3)',
  },
  highlighted: {backgroundColor: palette.deepTeal},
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
