import Sparkles from 'lucide-react-native/icons/sparkles';
import Volume from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {updateSettings} from '../../redux/actions/settingsActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectSettings} from '../../redux/slices/settingsSlice';
import {LabelCapRow} from './LabelCapRow';
import {SettingsGroup} from './SettingsGroup';
import {RowNote, SwitchRow} from './SettingsRow';
import {UnitsRow} from './UnitsRow';

export function PreferenceGroups(): ReactElement {
  const {t} = useTranslation();
  const {introModel} = useServices();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <>
      <SettingsGroup title={t('settings.groups.general')}>
        <UnitsRow value={settings.units} onChange={units => dispatch(updateSettings({units}))} />
        <SwitchRow
          icon={Volume}
          title={t('settings.voice.title')}
          description={t('settings.voice.description')}
          value={settings.voice}
          onChange={voice => dispatch(updateSettings({voice}))}
        />
        <LabelCapRow
          value={settings.labelCap}
          onChange={labelCap => dispatch(updateSettings({labelCap}))}
        />
      </SettingsGroup>
      {introModel.requiresConsent && (
        <SettingsGroup title={t('settings.groups.stories')}>
          <SwitchRow
            icon={Sparkles}
            title={t('settings.introModel.title')}
            description={t('settings.introModel.description')}
            footer={<RowNote>{t('settings.introModel.note')}</RowNote>}
            value={settings.hasIntroModelConsent}
            onChange={hasIntroModelConsent => dispatch(updateSettings({hasIntroModelConsent}))}
          />
        </SettingsGroup>
      )}
    </>
  );
}
