import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {MIN_TOUCH_SIZE, spacing} from '../../assets/theme/tokens';
import {usePlaceDescription} from '../../hooks/usePlaceDescription';
import {useTheme} from '../../hooks/useTheme';
import type {Place} from '../../models/place';
import type {PlaceDescription} from '../../services/sources/watchDescription';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {type Modification, SourceLine} from './SourceLine';

const ICON_SIZE = 16;

const FULL_TEXT_LABELS = {
  parkAuthority: 'place.readStory',
  encyclopedia: 'place.readArticle',
  mapProvider: 'place.readMapRecord',
} as const;

function getModification({introduction, source, completeness}: PlaceDescription): Modification {
  if (introduction.method === 'onDeviceModel') {
    return 'adapted';
  }
  const isOpeningOnly = completeness === 'summary' && source.provider !== 'mapProvider';
  const isWholeText = introduction.text === source.text.replace(/\s+/g, ' ');
  return isOpeningOnly || !isWholeText ? 'shortened' : null;
}

export function PlaceIntroduction({place}: {place: Place}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const description = usePlaceDescription(place);
  const {introduction, source, completeness, isPending} = description;
  const fullTextLabel = t(FULL_TEXT_LABELS[source.provider] ?? 'place.readStory');

  function openFullText(): void {
    const storedSource = {source, completeness};
    navigation.navigate('Source', {title: place.name, url: source.url, storedSource});
  }

  return (
    <View>
      <Animated.View key={introduction.text} entering={FadeIn} style={styles.text}>
        <AppText variant="story" accessibilityLanguage={source.language} selectable>
          {introduction.text}
        </AppText>
      </Animated.View>
      {introduction.method === 'onDeviceModel' && (
        <View style={styles.note}>
          <Sparkles size={ICON_SIZE} color={colors.textSecondary} />
          <AppText variant="secondary" color="textSecondary" style={styles.label}>
            {t('place.writtenOnDevice')}
          </AppText>
        </View>
      )}
      {isPending && (
        <View style={styles.note}>
          <ActivityIndicator aria-hidden size="small" color={colors.accent} />
          <AppText variant="secondary" color="textSecondary" style={styles.label}>
            {t('place.pending')}
          </AppText>
        </View>
      )}
      <SourceLine source={source} modification={getModification(description)} />
      <Touchable
        accessibilityRole="link"
        accessibilityLabel={fullTextLabel}
        onPress={openFullText}
        style={styles.link}>
        <AppText variant="label" color="accent" style={styles.label}>
          {fullTextLabel}
        </AppText>
        <ChevronRight size={ICON_SIZE} color={colors.accent} strokeWidth={2.5} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  text: {marginBottom: spacing.md},
  note: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs},
  label: {flexShrink: 1},
  link: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // The touch target is taller than its text, and supplies part of the gap below.
    marginBottom: -spacing.md,
  },
});
