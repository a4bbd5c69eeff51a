import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {palette} from '../../assets/theme/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Place} from '../../models/place';
import {CameraPill} from './CameraPill';

interface ContainingAreaBannerProps {
  area: Place;
  onPress(): void;
}

export function ContainingAreaBanner({area, onPress}: ContainingAreaBannerProps): ReactElement {
  const {t} = useTranslation();
  const text = t('camera.youAreHere', {name: area.name});
  useAnnouncement(text);
  return (
    <CameraPill
      isLight
      text={text}
      leading={<MapPin size={16} color={palette.teal} />}
      onPress={onPress}
    />
  );
}
