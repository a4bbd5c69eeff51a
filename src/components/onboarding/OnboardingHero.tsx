import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import Viewfinder from '../../assets/illustrations/viewfinder.svg';
import {SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {AppText} from '../common/AppText';
import {CURVE_HEIGHT, CurvedBackground} from '../common/CurvedBackground';

/** The height of everything else on the screen, at the default text size. */
const CONTENT_HEIGHT = 480;
const MIN_ILLUSTRATION_HEIGHT = 64;
const MAX_ILLUSTRATION_HEIGHT = 230;

export function OnboardingHero(): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const freeHeight = useSafeAreaFrame().height - insets.top - insets.bottom - CONTENT_HEIGHT;
  const height = Math.min(MAX_ILLUSTRATION_HEIGHT, Math.max(MIN_ILLUSTRATION_HEIGHT, freeHeight));
  return (
    <View style={[styles.hero, {paddingTop: insets.top + spacing.sm}]}>
      <CurvedBackground />
      <View aria-hidden style={{marginBottom: height / 12}}>
        <Viewfinder width="100%" height={height} />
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
  description: {maxWidth: 300, alignSelf: 'center', marginTop: spacing.xs},
});
