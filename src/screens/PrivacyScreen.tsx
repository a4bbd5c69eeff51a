import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Globe from 'lucide-react-native/icons/globe';
import Headphones from 'lucide-react-native/icons/headphones';
import History from 'lucide-react-native/icons/history';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {CurvedHeader} from '../components/common/CurvedHeader';
import {Screen} from '../components/common/Screen';
import {SettingsGroup, SettingsList} from '../components/settings/SettingsGroup';
import {RowNote, SettingsRow} from '../components/settings/SettingsRow';
import {useServices} from '../context/ServicesContext';

const TOPIC_ICONS = {
  'kept.camera': Camera,
  'kept.storage': History,
  'kept.speech': Headphones,
  'server.places': MapPin,
  'server.stories': BookOpen,
  'server.routes': Footprints,
  'server.retention': EyeOff,
  'others.tiles': MapIcon,
  'others.location': LocateFixed,
  'others.pages': Globe,
  'others.store': ShoppingBag,
  'others.mlKit': Sparkles,
};

function Topic({name}: {name: keyof typeof TOPIC_ICONS}): ReactElement {
  const {t} = useTranslation();
  const vendor = t(`privacy.vendors.${Platform.OS === 'android' ? 'android' : 'ios'}`);
  return (
    <SettingsRow
      icon={TOPIC_ICONS[name]}
      title={t(`privacy.${name}.title`)}
      footer={<RowNote>{t(`privacy.${name}.text`, {vendor})}</RowNote>}
    />
  );
}

/** Lists only the recipients that this build has. */
export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  const {TileMap, introModel} = useServices();
  return (
    <Screen>
      <CurvedHeader title={t('privacy.title')} description={t('privacy.description')} />
      <SettingsList>
        <SettingsGroup title={t('privacy.kept.title')}>
          <Topic name="kept.camera" />
          <Topic name="kept.storage" />
          <Topic name="kept.speech" />
        </SettingsGroup>
        <SettingsGroup title={t('privacy.server.title')}>
          <Topic name="server.places" />
          <Topic name="server.stories" />
          <Topic name="server.routes" />
          <Topic name="server.retention" />
        </SettingsGroup>
        <SettingsGroup title={t('privacy.others.title')}>
          {TileMap && <Topic name="others.tiles" />}
          <Topic name="others.location" />
          <Topic name="others.pages" />
          <Topic name="others.store" />
          {introModel.requiresConsent && <Topic name="others.mlKit" />}
        </SettingsGroup>
      </SettingsList>
    </Screen>
  );
}
