import Trash from 'lucide-react-native/icons/trash-2';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CurvedHeader} from '../components/common/CurvedHeader';
import {PromptSheet} from '../components/common/PromptSheet';
import {Screen} from '../components/common/Screen';
import {HistoryList} from '../components/history/HistoryList';
import {PlaceSheet} from '../components/place/PlaceSheet';
import {useSelectedPlace} from '../hooks/useSelectedPlace';
import {clearHistory} from '../redux/actions/historyActions';
import {useAppDispatch} from '../redux/hooks';

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {selection, selectPlace, clearSelection} = useSelectedPlace();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmationSheet = isConfirming && (
    <PromptSheet
      isDestructive
      icon={Trash}
      title={t('history.confirm.title')}
      description={t('history.confirm.description')}
      actions={[{label: t('history.confirm.action'), onPress: () => dispatch(clearHistory())}]}
      onClose={() => setIsConfirming(false)}
    />
  );
  const placeSheet = selection && <PlaceSheet selection={selection} onClose={clearSelection} />;

  return (
    <Screen sheet={confirmationSheet || placeSheet}>
      <CurvedHeader title={t('history.title')} description={t('history.description')} />
      <HistoryList onSelect={selectPlace} onClearAll={() => setIsConfirming(true)} />
    </Screen>
  );
}
