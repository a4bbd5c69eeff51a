import Ruler from 'lucide-react-native/icons/ruler';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../assets/theme/tokens';
import {createThemedStyles} from '../../hooks/useTheme';
import type {Units} from '../../models/settings';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {SettingsRow} from './SettingsRow';

const OPTIONS: Units[] = ['metric', 'imperial'];

interface UnitsRowProps {
  value: Units;
  onChange(units: Units): void;
}

export function UnitsRow({value, onChange}: UnitsRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <SettingsRow
      icon={Ruler}
      title={t('settings.units.title')}
      description={t(`settings.units.${value}.name`)}>
      <View accessibilityRole="radiogroup" style={styles.track}>
        {OPTIONS.map(units => (
          <Touchable
            key={units}
            accessibilityRole="radio"
            accessibilityLabel={t(`settings.units.${units}.name`)}
            aria-checked={units === value}
            onPress={() => onChange(units)}
            style={[styles.segment, units === value && styles.selected]}>
            <AppText variant="label" color={units === value ? 'onAccent' : 'text'}>
              {t(`settings.units.${units}.symbol`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </SettingsRow>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surfaceMuted},
  segment: {
    minWidth: 52,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  selected: {backgroundColor: colors.accent},
}));
