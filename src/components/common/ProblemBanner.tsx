import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {radii, spacing} from '../../assets/theme/tokens';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import type {Icon} from './icon';

/** The banner stays above the buttons, so at twice its size it would push them off a small phone. */
const MAX_FONT_SCALE = 1.3;

interface ProblemBannerProps {
  icon: Icon;
  tone: 'danger' | 'accent';
  title: string;
  description: string;
  style?: StyleProp<ViewStyle>;
}

/** Says why the controls below it did not work, to screen readers as well. */
export function ProblemBanner({
  icon: ProblemIcon,
  tone,
  title,
  description,
  style,
}: ProblemBannerProps): ReactElement {
  const {colors} = useTheme();

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View accessible style={[styles.banner, {backgroundColor: colors[`${tone}Soft`]}, style]}>
      <ProblemIcon size={20} color={colors[tone]} />
      <View style={styles.text}>
        <AppText variant="secondaryBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.md},
  text: {flex: 1},
});
