import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {classifyDirection} from '../domain/identification/relativeDirection';
import {rankCandidates} from '../domain/identification/rankCandidates';
import type {Scene} from '../domain/identification/scene';
import type {Target} from '../domain/identification/target';
import type {CameraOrientation} from '../domain/pose/orientation';
import type {PlaceSelection} from '../models/place';
import type {OrientationTracking} from './useCameraOrientation';
import {useDistanceFormatter} from './useDistanceFormatter';
import {useScenePlacesStatus} from './useScenePlacesStatus';

const ALTERNATIVE_COUNT = 2;
const MISS_DURATION_MS = 5000;

export interface Identification {
  /** Identifies what the camera points at, or says why nothing can be identified. */
  identifyAimedPlace(): void;
  identifyTarget(target: Target): void;
  /** Why the last tap identified nothing. It clears after a few seconds. */
  missMessage: string | null;
}

export function useIdentification(
  scene: Scene | null,
  {orientation, headingAccuracyDeg}: OrientationTracking,
  onIdentify: (selection: PlaceSelection) => void,
): Identification {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const formatDistance = useDistanceFormatter();
  const placesStatus = useScenePlacesStatus(scene);
  // An object, so that the same message after another tap restarts the timer.
  const [miss, setMiss] = useState<{message: string} | null>(null);

  useEffect(() => {
    if (!miss) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(miss.message);
    const timer = setTimeout(() => setMiss(null), MISS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [miss]);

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
      setMiss({message: describeMiss(current)});
    }
  }

  return {identifyAimedPlace, identifyTarget, missMessage: miss?.message ?? null};
}
