import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {palette} from '../../assets/theme/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import type {Place} from '../../models/place';
import {CameraPill} from './CameraPill';

interface ContainingAreaBannerProps {
  area: Place;
  onPress(): void;
}

export function ContainingAreaBanner({area, onPress}: ContainingAreaBannerProps): ReactElement {
  const {t} = useTranslation();
  const text = t('camera.youAreHere', {name: area.name});
  const isShortScreen = useIsShortScreen();
  useAnnouncement(text);
  return (
    <CameraPill
      tone="white"
      text={text}
      maxLineCount={isShortScreen ? 1 : 2}
      leading={<MapPin size={16} color={palette.teal} />}
      onPress={onPress}
    />
  );
}
