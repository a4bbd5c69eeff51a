import LottieView from 'lottie-react-native';
import Check from 'lucide-react-native/icons/check';
import Headphones from 'lucide-react-native/icons/headphones';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import arrivalAnimation from '../../assets/animations/arrival.json';
import {palette, spacing} from '../../assets/theme/tokens';
import type {Place} from '../../models/place';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {IconDisc} from '../common/IconDisc';
import {GuidancePanel} from './GuidancePanel';

const ANIMATION_HEIGHT_FRACTION = 0.16;

interface ArrivalProps {
  place: Place;
  onListen(): void;
  onDone(): void;
}

export function Arrival({place, onListen, onDone}: ArrivalProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const size = Math.round(useSafeAreaFrame().height * ANIMATION_HEIGHT_FRACTION);
  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <GuidancePanel>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.summary}>
          {isMotionReduced ? (
            <IconDisc icon={Check} size={72} color={palette.white} backgroundColor={palette.teal} />
          ) : (
            <View aria-hidden style={{width: size, height: size}}>
              <LottieView
                source={arrivalAnimation}
                autoPlay
                loop={false}
                style={styles.animation}
              />
            </View>
          )}
          <AppText
            variant="title"
            maxFontSizeMultiplier={1.4}
            isCentered
            accessibilityRole="header">
            {t('guidance.arrived.title')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {place.name}
          </AppText>
        </ScrollView>
        <Button label={t('guidance.arrived.listen')} icon={Headphones} onPress={onListen} />
        <Button label={t('guidance.arrived.done')} variant="secondary" onPress={onDone} />
      </GuidancePanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, justifyContent: 'flex-end'},
  summary: {alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm},
  animation: {flex: 1},
});
