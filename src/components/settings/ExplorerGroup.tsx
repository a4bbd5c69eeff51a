import {useNavigation} from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Footprints from 'lucide-react-native/icons/footprints';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {restorePurchasesWithNotice} from '../../redux/actions/purchaseActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsExplorer} from '../../redux/slices/entitlementSlice';
import {SettingsGroup} from './SettingsGroup';
import {ButtonRow, SettingsRow} from './SettingsRow';

export function ExplorerGroup(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isExplorer = useAppSelector(selectIsExplorer);
  const [isRestoring, setIsRestoring] = useState(false);

  async function handleRestore(): Promise<void> {
    setIsRestoring(true);
    await dispatch(restorePurchasesWithNotice());
    setIsRestoring(false);
  }

  return (
    <SettingsGroup title={t('settings.groups.explorer')}>
      {isExplorer ? (
        <SettingsRow
          icon={BadgeCheck}
          title={t('settings.explorer.owned')}
          description={t('settings.explorer.features')}
        />
      ) : (
        <ButtonRow
          icon={Footprints}
          title={t('unlock.title')}
          description={t('settings.explorer.features')}
          onPress={() => navigation.navigate('Unlock', {})}
        />
      )}
      <ButtonRow
        icon={RotateCcw}
        title={t('unlock.restore')}
        isBusy={isRestoring}
        onPress={handleRestore}
      />
    </SettingsGroup>
  );
}
