import LottieView from 'lottie-react-native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import figureEight from '../../assets/animations/figureEight.json';
import {palette, radii, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from '../common/AppText';

export function CalibrationPrompt(): ReactElement {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  useAnnouncement(t('camera.calibration.title'));
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.card}>
        <View aria-hidden style={styles.animation}>
          <LottieView
            source={figureEight}
            autoPlay={!isMotionReduced}
            loop
            style={styles.animation}
          />
        </View>
        <AppText variant="bodyBold" color="textInverse" isCentered accessibilityRole="header">
          {t('camera.calibration.title')}
        </AppText>
        <AppText variant="secondary" color="textInverse" isCentered>
          {t('camera.calibration.description')}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', padding: SCREEN_MARGIN},
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: palette.plate,
  },
  animation: {width: 216, height: 126},
});
