import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {NO_FILTER, type PlaceFilter} from '../../domain/nearby/placeFilter';
import type {PlaceCategory} from '../../models/place';
import {Chip} from '../common/Chip';
import {IconButton} from '../common/IconButton';
import {SearchField} from '../common/SearchField';

interface FilterBarProps {
  filter: PlaceFilter;
  categories: PlaceCategory[];
  onChange(filter: PlaceFilter): void;
}

/** The search field replaces the chips, which leaves room for results above the keyboard. */
export function FilterBar({filter, categories, onChange}: FilterBarProps): ReactElement {
  const {t} = useTranslation();
  if ('query' in filter) {
    return (
      <View style={styles.bar}>
        <SearchField
          label={t('nearby.search')}
          value={filter.query}
          onChange={query => onChange({query})}
          onClose={() => onChange(NO_FILTER)}
        />
      </View>
    );
  }
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.bar, styles.chips]}>
        <IconButton
          icon={Search}
          accessibilityLabel={t('nearby.search')}
          onPress={() => onChange({query: ''})}
        />
        {[null, ...categories].map(category => (
          <Chip
            key={category ?? 'all'}
            label={t(`nearby.categories.${category ?? 'all'}`)}
            isSelected={category === filter.category}
            onPress={() => onChange({category})}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md, paddingBottom: spacing.sm},
  chips: {alignItems: 'center', gap: spacing.sm},
});
