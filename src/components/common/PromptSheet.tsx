import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme/tokens';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import type {Icon} from './icon';
import {IconDisc} from './IconDisc';
import {Sheet} from './Sheet';

interface PromptSheetProps {
  icon: Icon;
  title: string;
  description: string;
  /** The first is the main action. Cancel follows them. */
  actions: Pick<ButtonProps, 'label' | 'onPress'>[];
  isDestructive?: boolean;
  /** Called after any answer. */
  onClose(): void;
}

export function PromptSheet({
  icon,
  title,
  description,
  actions,
  isDestructive,
  onClose,
}: PromptSheetProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const mainVariant = isDestructive ? 'danger' : 'primary';
  const iconColors = isDestructive && {color: colors.danger, backgroundColor: colors.dangerSoft};
  return (
    <Sheet onClose={onClose}>
      <View style={styles.content}>
        <IconDisc icon={icon} size={56} {...iconColors} />
        <AppText variant="title" accessibilityRole="header" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.description}>
          {description}
        </AppText>
        {actions.map(({label, onPress}, index) => (
          <Button
            key={label}
            variant={index === 0 ? mainVariant : 'secondary'}
            label={label}
            onPress={() => {
              onPress();
              onClose();
            }}
          />
        ))}
        <Button variant="link" isCompact label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  description: {marginTop: -spacing.xs, marginBottom: spacing.sm},
});
