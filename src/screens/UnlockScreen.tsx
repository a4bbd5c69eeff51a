import X from 'lucide-react-native/icons/x';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, spacing} from '../assets/theme/tokens';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {StatusBarBackground} from '../components/common/StatusBarBackground';
import {ExplorerFeatures} from '../components/unlock/ExplorerFeatures';
import {PurchaseControls} from '../components/unlock/PurchaseControls';
import {UnlockHero} from '../components/unlock/UnlockHero';
import {useIsScreenActive} from '../hooks/useIsScreenActive';
import type {ScreenProps} from '../navigation/routes';
import {useAppSelector} from '../redux/hooks';
import {selectIsExplorer} from '../redux/slices/entitlementSlice';

const COMPACT_HEIGHT = 720;

export function UnlockScreen({navigation, route}: ScreenProps<'Unlock'>): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const isCompact = useSafeAreaFrame().height / fontScale < COMPACT_HEIGHT;
  const isExplorer = useAppSelector(selectIsExplorer);
  // Guidance and narration must not start unseen, where the system refuses their background session.
  const canContinue = useIsScreenActive() && isExplorer;
  const {intent} = route.params;

  // Watching the entitlement also covers a pending payment that is approved while the screen is open.
  useEffect(() => {
    if (canContinue && intent) {
      navigation.replace(intent.screen, {place: intent.place});
    } else if (canContinue) {
      navigation.goBack();
    }
  }, [canContinue, intent, navigation]);

  return (
    <Screen>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <UnlockHero intent={intent} isCompact={isCompact} />
        <IconButton
          icon={X}
          variant="inverse"
          accessibilityLabel={t('common.close')}
          onPress={navigation.goBack}
          style={[styles.close, {top: insets.top + spacing.sm}]}
        />
        <ExplorerFeatures isCompact={isCompact} />
      </ScrollView>
      <StatusBarBackground />
      <PurchaseControls />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  close: {position: 'absolute', left: SCREEN_MARGIN},
});
