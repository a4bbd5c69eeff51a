import Building from 'lucide-react-native/icons/building-2';
import Crosshair from 'lucide-react-native/icons/crosshair';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CITIES} from '../../assets/strings/en/cities';
import {i18n} from '../../assets/strings/i18n';
import {SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {type MapSearchResult, searchMap} from '../../domain/map/searchMap';
import {useBackHandler} from '../../hooks/useBackHandler';
import {createThemedStyles} from '../../hooks/useTheme';
import type {Place} from '../../models/place';
import {useAppSelector} from '../../redux/hooks';
import {selectHistoryEntries} from '../../redux/slices/historySlice';
import {AppText} from '../common/AppText';
import {CategoryBadge} from '../common/CategoryBadge';
import {IconDisc} from '../common/IconDisc';
import {SearchField} from '../common/SearchField';
import {Touchable} from '../common/Touchable';

interface ResultContent {
  badge: ReactElement;
  title: string;
  description: string;
}

function describeResult(result: MapSearchResult): ResultContent {
  switch (result.kind) {
    case 'city': {
      const {name, country} = result.city;
      const description = country ?? i18n.t('map.results.city');
      return {badge: <IconDisc icon={Building} />, title: name, description};
    }
    case 'place': {
      const {place} = result;
      const badge = <CategoryBadge place={place} />;
      return {badge, title: place.name, description: place.featureType};
    }
    case 'coordinate': {
      const {lat, lon} = result.coordinate;
      const description = i18n.t('map.results.coordinates');
      return {badge: <IconDisc icon={Crosshair} />, title: `${lat}, ${lon}`, description};
    }
  }
}

function ResultRow({result, onPress}: {result: MapSearchResult; onPress(): void}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {badge, title, description} = describeResult(result);
  return (
    <Touchable
      accessibilityLabel={t('map.results.label', {title, description})}
      onPress={onPress}
      style={styles.row}>
      {badge}
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

interface MapSearchProps {
  places: readonly Place[];
  onSelect(result: MapSearchResult): void;
  onClose(): void;
}

/** Covers the map. It finds cities, coordinates, `places` and the places in the history. */
export function MapSearch({places, onSelect, onClose}: MapSearchProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const historyEntries = useAppSelector(selectHistoryEntries);
  const [query, setQuery] = useState('');
  const results = searchMap(query, CITIES, [...historyEntries.map(({place}) => place), ...places]);
  useBackHandler(onClose);

  return (
    <KeyboardAvoidingView behavior="padding" accessibilityViewIsModal style={styles.overlay}>
      <View style={[styles.field, {paddingTop: insets.top + spacing.sm}]}>
        <SearchField
          label={t('map.search')}
          value={query}
          onChange={setQuery}
          onClose={onClose}
          onSubmit={() => query && results[0] && onSelect(results[0])}
        />
      </View>
      <FlatList
        data={results}
        renderItem={({item}) => <ResultRow result={item} onPress={() => onSelect(item)} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: insets.bottom}}
        ListEmptyComponent={
          <View style={styles.empty}>
            <AppText variant="heading">{t('map.results.none')}</AppText>
            <AppText color="textSecondary">{t('map.results.noneHint')}</AppText>
          </View>
        }
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  overlay: {...StyleSheet.absoluteFill, backgroundColor: colors.background},
  field: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
  empty: {gap: spacing.sm, padding: SCREEN_MARGIN},
}));
