import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, spacing} from '../assets/theme/tokens';
import {AppText} from '../components/common/AppText';
import {Button} from '../components/common/Button';
import {Screen} from '../components/common/Screen';
import {StatusBarBackground} from '../components/common/StatusBarBackground';
import {OnboardingHero} from '../components/onboarding/OnboardingHero';
import {PermissionCard} from '../components/onboarding/PermissionCard';
import {useTheme} from '../hooks/useTheme';
import type {PermissionName} from '../models/permissions';
import {completeOnboarding} from '../redux/actions/onboardingActions';
import {requestPermission} from '../redux/actions/permissionActions';
import {useAppDispatch} from '../redux/hooks';

const PERMISSION_NAMES: PermissionName[] = ['camera', 'location'];

export function OnboardingScreen(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const [unrequestedNames, setUnrequestedNames] = useState(PERMISSION_NAMES);
  const [isCompleting, setIsCompleting] = useState(false);

  async function handleRequest(name: PermissionName): Promise<void> {
    await dispatch(requestPermission(name));
    setUnrequestedNames(names => names.filter(other => other !== name));
  }

  function handleContinue(): void {
    setIsCompleting(true);
    dispatch(completeOnboarding(unrequestedNames));
  }

  return (
    <Screen>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <OnboardingHero />
        <View style={styles.permissions}>
          {PERMISSION_NAMES.map(name => (
            <PermissionCard
              key={name}
              name={name}
              wasRequested={!unrequestedNames.includes(name)}
              onRequest={() => handleRequest(name)}
            />
          ))}
          <View style={styles.promise}>
            <ShieldCheck size={18} color={colors.accent} />
            <AppText variant="secondary" color="textSecondary" style={styles.promiseText}>
              {t('onboarding.promise')}
            </AppText>
          </View>
        </View>
      </ScrollView>
      <StatusBarBackground />
      <Button
        label={t('onboarding.continue')}
        isBusy={isCompleting}
        onPress={handleContinue}
        style={[styles.button, {marginBottom: insets.bottom + spacing.md}]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  permissions: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  promise: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
  promiseText: {flexShrink: 1},
  button: {marginHorizontal: SCREEN_MARGIN, marginTop: spacing.sm},
});
