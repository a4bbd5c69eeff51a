import CameraOff from 'lucide-react-native/icons/camera-off';
import Compass from 'lucide-react-native/icons/compass';
import Eye from 'lucide-react-native/icons/eye';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {palette} from '../../assets/theme/tokens';
import {MAX_USABLE_ACCURACY_M} from '../../domain/guidance/guidanceMachine';
import {isCalibrationNeeded} from '../../domain/pose/orientation';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useCameraProblem} from '../../hooks/useCameraProblem';
import {useLocationProblem} from '../../hooks/useLocationProblem';
import {useAppSelector} from '../../redux/hooks';
import {selectCameraPermission} from '../../redux/slices/permissionsSlice';
import {selectPosition} from '../../redux/slices/positionSlice';
import {CameraPill} from '../camera/CameraPill';
import type {Icon} from '../common/icon';

/** Counted from the moment that there is a route to walk. */
const SAFETY_REMINDER_MS = 8000;

interface Status {
  icon: Icon;
  text: string;
  remedy?: {label: string; onPress(): void};
}

interface GuidanceStatusLineProps {
  hasRoute: boolean;
  headingAccuracyDeg: number;
}

function useStatus({hasRoute, headingAccuracyDeg}: GuidanceStatusLineProps): Status | null {
  const {t} = useTranslation();
  const locationProblem = useLocationProblem();
  const cameraProblem = useCameraProblem();
  const hasCamera = useAppSelector(selectCameraPermission) === 'granted';
  const isSignalWeak = useAppSelector(
    state => (selectPosition(state)?.accuracyM ?? 0) > MAX_USABLE_ACCURACY_M,
  );
  const [isReminderDue, setIsReminderDue] = useState(true);

  useEffect(() => {
    if (!hasRoute) {
      return undefined;
    }
    const timer = setTimeout(() => setIsReminderDue(false), SAFETY_REMINDER_MS);
    return () => clearTimeout(timer);
  }, [hasRoute]);

  if (locationProblem) {
    return {icon: MapPinOff, text: locationProblem.title, remedy: locationProblem.remedies[0]};
  }
  if (isReminderDue) {
    return {icon: Eye, text: t('guidance.status.safety')};
  }
  if (isSignalWeak) {
    return {icon: SatelliteDish, text: t('guidance.status.weakSignal')};
  }
  if (isCalibrationNeeded(headingAccuracyDeg)) {
    return {icon: Compass, text: t('camera.calibration.title')};
  }
  return hasCamera
    ? null
    : {icon: CameraOff, text: t('guidance.status.cameraOff'), remedy: cameraProblem.remedies[0]};
}

/** Shows the most pressing condition, if any. */
export function GuidanceStatusLine(props: GuidanceStatusLineProps): ReactElement | null {
  const status = useStatus(props);
  useAnnouncement(status?.text ?? null);
  if (!status) {
    return null;
  }
  const {text, remedy} = status;
  return (
    <CameraPill
      text={text}
      leading={<status.icon size={16} color={palette.mint} />}
      actionText={remedy?.label}
      accessibilityLabel={remedy && `${text}. ${remedy.label}`}
      onPress={remedy?.onPress}
    />
  );
}
