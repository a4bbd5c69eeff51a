import type {ReactElement} from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the one wrapper of Text.
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '../../assets/theme/themes';
import {type TextVariant, typography} from '../../assets/theme/tokens';
import {useTheme} from '../../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, so that a changing number does not jitter. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
