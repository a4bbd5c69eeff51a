import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme/tokens';
import type {Place} from '../../models/place';
import {AppText} from '../common/AppText';
import {CategoryBadge} from '../common/CategoryBadge';
import {Chip} from '../common/Chip';

const BADGE_SIZE = 22;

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
      <View style={styles.chips}>
        {places.map(place => (
          <Chip
            key={place.id}
            label={place.name}
            accessibilityLabel={t('place.alternativeLabel', {name: place.name})}
            leading={<CategoryBadge place={place} size={BADGE_SIZE} />}
            onPress={() => onChoose(place)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
