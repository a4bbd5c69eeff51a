import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Viewfinder from '../../assets/illustrations/viewfinder.svg';
import {SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {AppText} from '../common/AppText';
import {CURVE_HEIGHT, CurvedBackground} from '../common/CurvedBackground';

export function OnboardingHero(): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, {paddingTop: insets.top + spacing.sm}]}>
      <CurvedBackground />
      <View aria-hidden style={styles.illustration}>
        <Viewfinder width="100%" height="100%" style={StyleSheet.absoluteFill} />
      </View>
      <AppText
        variant="display"
        color="textInverse"
        accessibilityRole="header"
        isCentered
        maxFontSizeMultiplier={1.4}>
        {t('onboarding.title')}
      </AppText>
      <AppText color="textInverse" isCentered style={styles.description}>
        {t('onboarding.description')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: CURVE_HEIGHT + spacing.md,
  },
  illustration: {flexGrow: 1, minHeight: 72, maxHeight: 240, marginBottom: spacing.sm},
  description: {maxWidth: 300, alignSelf: 'center', marginTop: spacing.xs},
});
