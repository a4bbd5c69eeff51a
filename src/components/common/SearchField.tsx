import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {MIN_TOUCH_SIZE, radii, spacing, typography} from '../../assets/theme/tokens';
import {createThemedStyles, useTheme} from '../../hooks/useTheme';
import {IconButton} from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange(value: string): void;
  onClose(): void;
  onSubmit?(): void;
}

/** Takes the focus when it mounts. */
export function SearchField({
  label,
  value,
  onChange,
  onClose,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Search size={18} color={colors.accent} />
        <TextInput
          accessibilityLabel={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={2}
          style={styles.input}
        />
      </View>
      <IconButton icon={X} accessibilityLabel={t('common.closeSearch')} onPress={onClose} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  field: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    // A line height shifts the text of a single-line input on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
