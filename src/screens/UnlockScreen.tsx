import X from 'lucide-react-native/icons/x';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, spacing} from '../assets/theme/tokens';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {ExplorerFeatures} from '../components/unlock/ExplorerFeatures';
import {PurchaseControls} from '../components/unlock/PurchaseControls';
import {UnlockHero} from '../components/unlock/UnlockHero';
import type {ScreenProps} from '../navigation/routes';
import {useAppSelector} from '../redux/hooks';
import {selectIsExplorer} from '../redux/slices/entitlementSlice';

const COMPACT_HEIGHT = 720;

export function UnlockScreen({navigation, route}: ScreenProps<'Unlock'>): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isExplorer = useAppSelector(selectIsExplorer);
  const {intent} = route.params;

  // Watching the entitlement also covers a pending payment that is approved while the screen is open.
  useEffect(() => {
    if (isExplorer && intent) {
      navigation.replace(intent.screen, {place: intent.place});
    } else if (isExplorer) {
      navigation.goBack();
    }
  }, [isExplorer, intent, navigation]);

  return (
    <Screen>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <UnlockHero intent={intent} isCompact={height < COMPACT_HEIGHT} />
        <IconButton
          icon={X}
          variant="inverse"
          accessibilityLabel={t('common.close')}
          onPress={navigation.goBack}
          style={[styles.close, {top: insets.top + spacing.sm}]}
        />
        <ExplorerFeatures />
      </ScrollView>
      <PurchaseControls />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  close: {position: 'absolute', left: SCREEN_MARGIN},
});
