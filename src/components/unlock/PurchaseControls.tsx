import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {type PurchaseFlow, usePurchaseFlow} from '../../hooks/usePurchaseFlow';
import {createThemedStyles} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {PurchaseProblemBanner} from './PurchaseProblemBanner';

function BuyButton({price, operation, buy, loadPrice}: PurchaseFlow): ReactElement {
  const {t} = useTranslation();
  if (operation === 'loadingPrice' || operation === 'buying') {
    return <Button label={t(`unlock.${operation}`)} onPress={buy} isBusy />;
  }
  const isDisabled = operation === 'restoring';
  return price === null ? (
    <Button label={t('common.retry')} onPress={loadPrice} isDisabled={isDisabled} />
  ) : (
    <Button label={t('unlock.buy', {price})} onPress={buy} isDisabled={isDisabled} />
  );
}

export function PurchaseControls(): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const flow = usePurchaseFlow();
  const isRestoring = flow.operation === 'restoring';
  return (
    <View style={[styles.controls, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}>
      {flow.problem && <PurchaseProblemBanner problem={flow.problem} />}
      <BuyButton {...flow} />
      <View>
        <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3} isCentered>
          {t('unlock.terms')}
        </AppText>
        <Button
          variant="link"
          isCompact
          label={t(isRestoring ? 'unlock.restoring' : 'unlock.restore')}
          isBusy={isRestoring}
          isDisabled={flow.operation !== null && !isRestoring}
          onPress={flow.restore}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  controls: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
