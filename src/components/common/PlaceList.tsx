import type {ReactElement} from 'react';
import {FlatList, type FlatListProps, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {AppText} from './AppText';
import {MapAttribution} from './MapAttribution';
import {PlaceRowSkeleton} from './PlaceRow';

const SKELETON_ROW_COUNT = 6;

type PlaceListProps<Item> = Required<Pick<FlatListProps<Item>, 'data' | 'keyExtractor'>> &
  Pick<FlatListProps<Item>, 'renderItem' | 'ListHeaderComponent'>;

/** A virtualised list of `PlaceRow`s that ends with the map credit. */
export function PlaceList<Item>(props: PlaceListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      {...props}
      initialNumToRender={12}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}
      ListFooterComponent={<MapAttribution style={styles.attribution} />}
    />
  );
}

export function PlaceListSkeleton({status}: {status: string}): ReactElement {
  return (
    <View style={[styles.content, styles.skeleton]}>
      <View accessible accessibilityRole="progressbar" aria-label={status} style={styles.status}>
        <AppText variant="secondaryBold" color="textSecondary" isCentered>
          {status}
        </AppText>
      </View>
      {Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
        <PlaceRowSkeleton key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs},
  attribution: {marginTop: spacing.sm},
  skeleton: {flex: 1, overflow: 'hidden'},
  status: {minHeight: 56, justifyContent: 'center'},
});
