import BookOpen from 'lucide-react-native/icons/book-open';
import Database from 'lucide-react-native/icons/database';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatByteSize} from '../assets/strings/formatByteSize';
import {CurvedHeader} from '../components/common/CurvedHeader';
import {PromptSheet} from '../components/common/PromptSheet';
import {Screen} from '../components/common/Screen';
import {ExplorerGroup} from '../components/settings/ExplorerGroup';
import {PreferenceGroups} from '../components/settings/PreferenceGroups';
import {SettingsGroup, SettingsList} from '../components/settings/SettingsGroup';
import {ButtonRow} from '../components/settings/SettingsRow';
import {useCacheSize} from '../hooks/useCacheSize';
import type {ScreenProps} from '../navigation/routes';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const {sizeBytes, clear} = useCacheSize();
  const [isConfirming, setIsConfirming] = useState(false);
  const cacheDescription = sizeBytes
    ? t('settings.cache.size', {size: formatByteSize(sizeBytes)})
    : t(`settings.cache.${sizeBytes === null ? 'measuring' : 'empty'}`);

  const confirmationSheet = isConfirming && (
    <PromptSheet
      isDestructive
      icon={Database}
      title={t('settings.cache.confirmTitle')}
      description={t('settings.cache.confirmDescription')}
      actions={[{label: t('settings.cache.confirm'), onPress: clear}]}
      onClose={() => setIsConfirming(false)}
    />
  );

  return (
    <Screen sheet={confirmationSheet}>
      <CurvedHeader title={t('settings.title')} description={t('settings.description')} />
      <SettingsList>
        <PreferenceGroups />
        <ExplorerGroup />
        <SettingsGroup title={t('settings.groups.data')}>
          <ButtonRow
            icon={Database}
            title={t('settings.cache.title')}
            description={cacheDescription}
            isBusy={sizeBytes === null}
            onPress={() => setIsConfirming(true)}
          />
          <ButtonRow
            icon={ShieldCheck}
            title={t('privacy.title')}
            description={t('privacy.summary')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ButtonRow
            icon={BookOpen}
            title={t('credits.title')}
            description={t('credits.description')}
            onPress={() => navigation.navigate('Credits')}
          />
        </SettingsGroup>
      </SettingsList>
    </Screen>
  );
}
