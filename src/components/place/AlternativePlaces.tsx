import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import type {Place} from '../../models/place';
import {AppText} from '../common/AppText';
import {CategoryBadge} from '../common/CategoryBadge';
import {Chip} from '../common/Chip';

const BADGE_SIZE = 22;
/** Leaves the second chip in view on the narrowest phone. */
const MAX_CHIP_WIDTH = 240;

interface AlternativePlacesProps {
  places: Place[];
  onChoose(place: Place): void;
}

export function AlternativePlaces({places, onChoose}: AlternativePlacesProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.section}>
      <AppText variant="secondaryBold" color="textSecondary" accessibilityRole="header">
        {t('place.alternatives')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}>
        {places.map(place => (
          <View key={place.id} style={styles.chip}>
            <Chip
              label={place.name}
              accessibilityLabel={t('place.alternativeLabel', {name: place.name})}
              leading={<CategoryBadge place={place} size={BADGE_SIZE} />}
              onPress={() => onChoose(place)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  scroller: {marginHorizontal: -SCREEN_MARGIN},
  chips: {gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN},
  chip: {maxWidth: MAX_CHIP_WIDTH},
});
