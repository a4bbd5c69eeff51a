import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../assets/theme/tokens';
import {createThemedStyles, useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {Touchable} from '../common/Touchable';

export function MapTopBar({onSearch}: {onSearch(): void}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        variant="floating"
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
      />
      <Touchable accessibilityLabel={t('map.search')} onPress={onSearch} style={styles.search}>
        <Search size={18} color={colors.accent} />
        <AppText
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.label}>
          {t('map.search')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  bar: {flexDirection: 'row', gap: spacing.sm},
  search: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  label: {flex: 1},
}));
