import Compass from 'lucide-react-native/icons/compass';
import Footprints from 'lucide-react-native/icons/footprints';
import Headphones from 'lucide-react-native/icons/headphones';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE, palette, radii, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import type {ExplorerIntent} from '../../navigation/routes';
import {AppText} from '../common/AppText';
import {CURVE_HEIGHT, CurvedBackground} from '../common/CurvedBackground';
import {IconDisc} from '../common/IconDisc';

const INTENT_ICONS = {Guidance: Footprints, Narration: Headphones};

interface UnlockHeroProps {
  intent?: ExplorerIntent;
  /** Leaves out the icon, so that a short screen has room for the features. */
  isCompact: boolean;
}

export function UnlockHero({intent, isCompact}: UnlockHeroProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const topMargin = isCompact ? MIN_TOUCH_SIZE + spacing.md : spacing.xxl;
  return (
    <View style={[styles.hero, {paddingTop: insets.top + topMargin}]}>
      <CurvedBackground />
      {!isCompact && (
        <View style={styles.halo}>
          <IconDisc
            icon={intent ? INTENT_ICONS[intent.screen] : Compass}
            size={80}
            color={palette.white}
            backgroundColor={palette.translucentWhite}
          />
        </View>
      )}
      <AppText
        variant={isCompact ? 'title' : 'display'}
        color="textInverse"
        accessibilityRole="header"
        maxFontSizeMultiplier={1.4}
        isCentered>
        {t('unlock.title')}
      </AppText>
      <AppText color="textInverse" numberOfLines={3} isCentered>
        {intent
          ? t(`unlock.subtitle.${intent.screen}`, {name: intent.place.name})
          : t('unlock.subtitle.default')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: CURVE_HEIGHT + spacing.lg,
  },
  halo: {
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.translucentWhite,
  },
});
