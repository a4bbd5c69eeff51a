import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {palette} from '../../assets/theme/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {CameraStatus} from '../../hooks/useCameraStatus';
import {CameraPill} from './CameraPill';

/** A status without an icon is in progress, and shows a spinner. */
const STATUS_LINES = {
  locating: {textKey: 'location.searching', icon: null},
  loading: {textKey: 'common.placesStatus.loading', icon: null},
  areaLoading: {textKey: 'common.placesStatus.areaLoading', icon: null},
  areaNotCovered: {textKey: 'common.placesStatus.areaNotCovered', icon: MapPinOff},
  offline: {textKey: 'common.placesStatus.offline', icon: CloudOff},
  noPlaces: {textKey: 'camera.noPlaces', icon: MapPinOff},
  weakGps: {textKey: 'camera.weakGps', icon: SatelliteDish},
} as const;

export function StatusLine({status}: {status: CameraStatus}): ReactElement | null {
  const {t} = useTranslation();
  const line = status in STATUS_LINES ? STATUS_LINES[status as keyof typeof STATUS_LINES] : null;
  useAnnouncement(line && t(line.textKey));
  if (!line) {
    return null;
  }
  const leading = line.icon ? (
    <line.icon size={16} color={palette.mint} />
  ) : (
    <ActivityIndicator aria-hidden color={palette.mint} />
  );
  return <CameraPill text={t(line.textKey)} leading={leading} />;
}
