import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isHttpsUrl} from '../../domain/text/httpsUrl';
import {useIsConnected} from '../../hooks/useIsConnected';
import type {BestSource} from '../../models/source';
import {EmptyState} from '../common/EmptyState';
import {SourcePage} from './SourcePage';
import {StoredSourceText} from './StoredSourceText';

interface SourceContentProps {
  url: string;
  storedSource?: BestSource;
}

/** The page, else the stored text, else the reason why there is neither. */
export function SourceContent({url, storedSource}: SourceContentProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const [hasFailed, setHasFailed] = useState(false);
  const retry = (): void => setHasFailed(false);

  if (!isHttpsUrl(url)) {
    return (
      <EmptyState
        icon={ShieldAlert}
        title={t('place.sourceScreen.insecureTitle')}
        description={t('place.sourceScreen.insecureDescription')}
        actions={[{label: t('place.sourceScreen.goBack'), onPress: navigation.goBack}]}
      />
    );
  }
  if (!hasFailed) {
    return <SourcePage url={url} onError={() => setHasFailed(true)} />;
  }
  if (storedSource) {
    return (
      <StoredSourceText storedSource={storedSource} isConnected={isConnected} onRetry={retry} />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      title={t('place.sourceScreen.failedTitle')}
      description={t('place.sourceScreen.failedDescription')}
      actions={[{label: t('common.retry'), onPress: retry}]}
    />
  );
}
