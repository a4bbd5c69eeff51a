import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../assets/theme/tokens';
import type {PurchaseProblem} from '../../hooks/usePurchaseFlow';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';

const APPEARANCES = {
  priceUnavailable: {icon: CloudOff, tone: 'danger'},
  unreachable: {icon: CloudOff, tone: 'danger'},
  declined: {icon: CreditCard, tone: 'danger'},
  pending: {icon: Clock, tone: 'accent'},
  notOwned: {icon: SearchX, tone: 'accent'},
} as const;

/** The banner stays above the buttons, so at twice its size it would push them off a small phone. */
const MAX_FONT_SCALE = 1.3;

export function PurchaseProblemBanner({problem}: {problem: PurchaseProblem}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {icon: ProblemIcon, tone} = APPEARANCES[problem];
  const title = t(`unlock.status.${problem}.title`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View accessible style={[styles.banner, {backgroundColor: colors[`${tone}Soft`]}]}>
      <ProblemIcon size={20} color={colors[tone]} />
      <View style={styles.text}>
        <AppText variant="secondaryBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`unlock.status.${problem}.description`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.md},
  text: {flex: 1},
});
