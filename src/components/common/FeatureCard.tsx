import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../assets/theme/tokens';
import {AppText} from './AppText';
import {Card} from './Card';
import type {Icon} from './icon';
import {IconDisc} from './IconDisc';

/** Of the screen, divided by the font scale. A narrower card has no room for its icon. */
const MIN_WIDTH_WITH_CONTROL = 340;

interface FeatureCardProps {
  icon: Icon;
  title: string;
  description: string;
  /** Has less padding and a smaller icon, for a short screen. */
  isCompact?: boolean;
  /** A trailing control or status. */
  children?: ReactNode;
}

export function FeatureCard({
  icon,
  title,
  description,
  isCompact,
  children,
}: FeatureCardProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const hasIcon = !children || width / fontScale >= MIN_WIDTH_WITH_CONTROL;
  return (
    <Card style={[styles.card, isCompact && styles.compact]}>
      {hasIcon && <IconDisc icon={icon} size={isCompact ? 36 : undefined} />}
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  compact: {padding: spacing.md},
  text: {flex: 1},
});
