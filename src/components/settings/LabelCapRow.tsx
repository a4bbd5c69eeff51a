import Slider from '@react-native-community/slider';
import Layers from 'lucide-react-native/icons/layers';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../assets/theme/tokens';
import {useTheme} from '../../hooks/useTheme';
import {MAX_LABEL_CAP, MIN_LABEL_CAP} from '../../models/settings';
import {useAppSelector} from '../../redux/hooks';
import {selectIsExplorer} from '../../redux/slices/entitlementSlice';
import {AppText} from '../common/AppText';
import {SettingsRow} from './SettingsRow';

interface LabelCapRowProps {
  value: number;
  onChange(labelCap: number): void;
}

export function LabelCapRow({value, onChange}: LabelCapRowProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isExplorer = useAppSelector(selectIsExplorer);
  // The slider owns its position: feeding `value` back makes the thumb lag behind the finger.
  const [initialValue] = useState(value);
  const slider = (
    <Slider
      accessibilityLabel={t('settings.labelCap.title')}
      minimumValue={MIN_LABEL_CAP}
      maximumValue={MAX_LABEL_CAP}
      step={1}
      value={initialValue}
      // A screen reader's adjustment ends no slide, so `onSlidingComplete` would miss it.
      onValueChange={labelCap => onChange(Math.round(labelCap))}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
  return (
    <SettingsRow
      icon={Layers}
      title={t('settings.labelCap.title')}
      description={t(`settings.labelCap.${isExplorer ? 'explorer' : 'free'}`)}
      footer={slider}>
      <AppText variant="heading" color="accent" isTabular>
        {value}
      </AppText>
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_SIZE, marginVertical: -6},
});
