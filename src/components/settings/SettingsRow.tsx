import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, Switch, View} from 'react-native';
import {palette, spacing} from '../../assets/theme/tokens';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import type {Icon} from '../common/icon';
import {IconDisc} from '../common/IconDisc';
import {Touchable} from '../common/Touchable';

interface RowContent {
  icon: Icon;
  title: string;
  description?: string;
  /** Content below the title, across the whole row. */
  footer?: ReactNode;
}

export function SettingsRow({
  icon,
  title,
  description,
  footer,
  children,
}: RowContent & {children?: ReactNode}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {!isLargeText && <IconDisc icon={icon} size={36} />}
        <View style={styles.text}>
          <AppText variant="bodyBold">{title}</AppText>
          {description && (
            <AppText variant="secondary" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {children}
      </View>
      {footer}
    </View>
  );
}

/** A paragraph for a row's `footer`. */
export function RowNote({children}: {children: string}): ReactElement {
  return (
    <AppText variant="secondary" color="textSecondary">
      {children}
    </AppText>
  );
}

interface ButtonRowProps extends RowContent {
  onPress(): void;
  isBusy?: boolean;
}

export function ButtonRow({onPress, isBusy, ...content}: ButtonRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      accessibilityLabel={[content.title, content.description].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}>
      <SettingsRow {...content}>
        {isBusy ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <ChevronRight size={20} color={colors.textSecondary} />
        )}
      </SettingsRow>
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({value, onChange, ...content}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <SettingsRow {...content}>
      <Switch
        accessibilityLabel={content.title}
        value={value}
        onValueChange={onChange}
        trackColor={{false: colors.border, true: palette.teal}}
        thumbColor={palette.white}
        hitSlop={spacing.md}
      />
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm, paddingVertical: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
