import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getTitleVariant, spacing} from '../../assets/theme/tokens';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import type {Place} from '../../models/place';
import {AppText} from '../common/AppText';
import {CategoryBadge} from '../common/CategoryBadge';
import {LiveDistance} from './LiveDistance';
import {SaveButton} from './SaveButton';

const BADGE_SIZE = 48;
const MAX_NAME_FONT_SCALE = 1.4;

export function IdentificationCard({place}: {place: Place}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.card}>
      {!isLargeText && <CategoryBadge place={place} size={BADGE_SIZE} />}
      <View style={styles.titles}>
        <AppText
          variant={getTitleVariant(place.name)}
          accessibilityRole="header"
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
          {place.name}
        </AppText>
        {place.localName !== null && (
          <AppText variant="secondary" color="textSecondary">
            {place.localName}
          </AppText>
        )}
        <View style={styles.details}>
          <AppText variant="secondary" color="textSecondary">
            {place.featureType}
          </AppText>
          <LiveDistance place={place} />
        </View>
      </View>
      <SaveButton place={place} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
});
