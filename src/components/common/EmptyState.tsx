import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../assets/theme/tokens';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import type {Icon} from './icon';
import {IconDisc} from './IconDisc';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  description: string;
  /** The first is the main action. */
  actions: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>[];
}

/** Fills the rest of a screen that is empty, offline or failed. */
export function EmptyState({icon, title, description, actions}: EmptyStateProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortScreen();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.xxxl}]}>
      <IconDisc icon={icon} size={isCompact ? 56 : 80} />
      <AppText
        variant={isCompact ? 'title' : 'display'}
        accessibilityRole="header"
        maxFontSizeMultiplier={1.4}
        style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary">{description}</AppText>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxxl,
    paddingTop: spacing.lg,
  },
  title: {marginTop: spacing.xl, marginBottom: spacing.sm},
  actions: {alignSelf: 'flex-start', minWidth: 180, gap: spacing.md, marginTop: spacing.xxl},
});
