import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, palette, spacing} from '../../assets/theme/tokens';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {MAX_LABEL_FONT_SCALE} from './LabelPlate';

const MIN_HEIGHT = 32;
const TOUCH_OVERHANG = (MIN_TOUCH_SIZE - MIN_HEIGHT) / 2;

interface CameraPillProps {
  text: string;
  leading?: ReactNode;
  maxLineCount?: number;
  tone?: 'navy' | 'teal' | 'white';
  /** Makes the whole pill a button. */
  onPress?(): void;
  /** Names what a press does, after `text`. */
  actionText?: string;
  accessibilityLabel?: string;
}

/** A short message over the camera image. */
export function CameraPill({
  text,
  leading,
  maxLineCount = 2,
  tone = 'navy',
  onPress,
  actionText,
  accessibilityLabel = text,
}: CameraPillProps): ReactElement {
  const textProps = {
    variant: 'secondaryBold',
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;
  const pill = (
    <View style={[styles.pill, styles[tone]]}>
      {leading}
      <AppText
        {...textProps}
        isCentered={!leading}
        numberOfLines={maxLineCount}
        style={[styles.text, tone === 'white' && styles.darkText]}>
        {text}
      </AppText>
      {actionText !== undefined && (
        <AppText {...textProps} style={styles.action}>
          {actionText}
        </AppText>
      )}
    </View>
  );
  return onPress ? (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.touchArea}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const styles = StyleSheet.create({
  touchArea: {maxWidth: '100%', paddingVertical: TOUCH_OVERHANG, marginVertical: -TOUCH_OVERHANG},
  pill: {
    minHeight: MIN_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: 18,
  },
  navy: {backgroundColor: palette.plate},
  teal: {backgroundColor: palette.deepTeal},
  white: {minHeight: 36, backgroundColor: palette.white},
  text: {flexShrink: 1, color: palette.white},
  darkText: {color: palette.navy},
  action: {color: palette.mint},
});
