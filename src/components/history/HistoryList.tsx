import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme/tokens';
import type {Place} from '../../models/place';
import {loadHistory} from '../../redux/actions/historyActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectHistoryEntries, selectHistoryStatus} from '../../redux/slices/historySlice';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {PlaceList, PlaceListSkeleton} from '../common/PlaceList';
import {HistoryRow} from './HistoryRow';

interface HistoryListProps {
  onSelect(place: Place): void;
  onClearAll(): void;
}

export function HistoryList({onSelect, onClearAll}: HistoryListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectHistoryEntries);
  const status = useAppSelector(selectHistoryStatus);

  if (entries.length > 0) {
    return (
      <PlaceList
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({item}) => <HistoryRow entry={item} onPress={onSelect} />}
        ListHeaderComponent={
          <View style={styles.toolbar}>
            <AppText variant="secondary" color="textSecondary" style={styles.hint}>
              {t('history.swipeHint')}
            </AppText>
            <Button variant="link" isCompact label={t('history.clearAll')} onPress={onClearAll} />
          </View>
        }
      />
    );
  }
  switch (status) {
    case 'loading':
      return <PlaceListSkeleton status={t('common.loading')} />;
    case 'failed':
      return (
        <EmptyState
          icon={TriangleAlert}
          title={t('history.failed.title')}
          description={t('history.failed.description')}
          actions={[
            {label: t('common.retry'), onPress: () => dispatch(loadHistory())},
            {label: t('history.clearAll'), onPress: onClearAll},
          ]}
        />
      );
    case 'ready':
      return (
        <EmptyState
          icon={History}
          title={t('history.empty.title')}
          description={t('history.empty.description')}
          actions={[{label: t('history.empty.action'), icon: Camera, onPress: navigation.goBack}]}
        />
      );
  }
}

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md},
  hint: {flex: 1, marginLeft: spacing.xs},
});
