import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import {classifyDirection} from '../domain/identification/relativeDirection';
import {rankCandidates} from '../domain/identification/rankCandidates';
import type {Scene} from '../domain/identification/scene';
import type {Target} from '../domain/identification/target';
import type {CameraOrientation} from '../domain/pose/orientation';
import type {PlaceSelection} from '../models/place';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {noticeShown} from '../redux/slices/noticeSlice';
import {selectPlacesStatus} from '../redux/slices/placesSlice';
import type {OrientationTracking} from './useCameraOrientation';
import {useDistanceFormatter} from './useDistanceFormatter';

const ALTERNATIVE_COUNT = 2;

export interface Identification {
  /** Identifies what the camera points at, or says why nothing can be identified. */
  identifyAimedPlace(): void;
  identifyTarget(target: Target): void;
}

export function useIdentification(
  scene: Scene | null,
  {orientation, headingAccuracyDeg}: OrientationTracking,
  onIdentify: (selection: PlaceSelection) => void,
): Identification {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const formatDistance = useDistanceFormatter();
  const placesStatus = useAppSelector(selectPlacesStatus);

  function identifyTarget({place, distanceM}: Target, otherTargets: Target[] = []): void {
    const alternatives = otherTargets.slice(0, ALTERNATIVE_COUNT).map(target => target.place);
    haptics.playFeedback('success');
    onIdentify({place, identification: {distanceM, alternatives}});
  }

  function describeMiss(current: CameraOrientation | null): string {
    if (!scene) {
      return t('location.searching');
    }
    const [nearest] = scene.targets;
    if (!nearest) {
      return t(
        placesStatus === 'ready' ? 'camera.noPlaces' : `common.placesStatus.${placesStatus}`,
      );
    }
    if (!current) {
      return t('camera.noHeading');
    }
    return t(
      `camera.noCandidate.${classifyDirection(nearest.anchor.bearingDeg, current.headingDeg)}`,
      {
        name: nearest.place.name,
        distance: formatDistance(nearest.distanceM),
      },
    );
  }

  function identifyAimedPlace(): void {
    const current = orientation.get();
    const [best, ...others] =
      scene && current ? rankCandidates(scene, {...current, headingAccuracyDeg}) : [];
    if (best) {
      identifyTarget(best, others);
    } else {
      haptics.playFeedback('warning');
      dispatch(noticeShown({message: describeMiss(current)}));
    }
  }

  return {identifyAimedPlace, identifyTarget};
}
