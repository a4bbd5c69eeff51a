import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {rankCandidates} from '../domain/identification/rankCandidates';
import type {Scene} from '../domain/identification/scene';
import type {Target} from '../domain/identification/target';
import type {CameraOrientation} from '../domain/pose/orientation';
import type {OrientationTracking} from './useCameraOrientation';
import {useOrientationListener} from './useOrientationListener';

/** Returns the place that a tap on the reticle would identify, and ticks when it changes. */
export function useAimedTarget(
  scene: Scene | null,
  {orientation, headingAccuracyDeg}: OrientationTracking,
): Target | null {
  const {haptics} = useServices();
  const [aimedTarget, setAimedTarget] = useState<Target | null>(null);

  const updateAimedTarget = useCallback(
    ({headingDeg, pitchDeg}: CameraOrientation) => {
      const candidates = scene && rankCandidates(scene, {headingDeg, headingAccuracyDeg, pitchDeg});
      setAimedTarget(candidates?.[0] ?? null);
    },
    [headingAccuracyDeg, scene],
  );
  useOrientationListener(orientation, updateAimedTarget);

  const aimedPlaceId = aimedTarget?.place.id;
  useEffect(() => {
    if (aimedPlaceId) {
      haptics.playFeedback('tick');
    }
  }, [aimedPlaceId, haptics]);

  return aimedTarget;
}
