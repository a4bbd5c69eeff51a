import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Scene} from '../../domain/identification/scene';
import type {VerticalRange} from '../../domain/labels/labelRows';
import {useAimedTarget} from '../../hooks/useAimedTarget';
import type {OrientationTracking} from '../../hooks/useCameraOrientation';
import type {Identification} from '../../hooks/useIdentification';
import {FadingView} from '../common/FadingView';
import {HeadingDragArea} from './HeadingCorrection';
import {LabelLayer} from './LabelLayer';
import {Reticle} from './Reticle';

interface ViewfinderProps {
  scene: Scene | null;
  tracking: OrientationTracking;
  identification: Identification;
  freeRange: VerticalRange;
  /** Fades out, and stops following the aim, while the Place sheet is open. */
  isPaused: boolean;
}

/** Everything that is drawn in register with the camera image. */
export function Viewfinder({
  scene,
  tracking,
  identification,
  freeRange,
  isPaused,
}: ViewfinderProps): ReactElement {
  const aimedTarget = useAimedTarget(isPaused ? null : scene, tracking);
  const [unlabeledPlaceId, setUnlabeledPlaceId] = useState<string | null>(null);
  return (
    <FadingView isHidden={isPaused} style={StyleSheet.absoluteFill}>
      <HeadingDragArea correctionDeg={tracking.headingCorrectionDeg} />
      {scene && (
        <LabelLayer
          targets={scene.targets}
          aimedPlaceId={aimedTarget?.place.id}
          orientation={tracking.orientation}
          freeRange={freeRange}
          onPress={identification.identifyTarget}
          onUnlabeledAimChange={setUnlabeledPlaceId}
        />
      )}
      <Reticle
        aimedTarget={aimedTarget}
        showsName={aimedTarget?.place.id === unlabeledPlaceId}
        missMessage={identification.missMessage}
        onPress={identification.identifyAimedPlace}
      />
    </FadingView>
  );
}
