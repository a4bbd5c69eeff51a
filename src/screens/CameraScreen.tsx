import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, spacing} from '../assets/theme/tokens';
import {CalibrationPrompt} from '../components/camera/CalibrationPrompt';
import {CameraBackdrop} from '../components/camera/CameraBackdrop';
import {CameraMenu} from '../components/camera/CameraMenu';
import {CompassStrip} from '../components/camera/CompassStrip';
import {ContainingAreaBanner} from '../components/camera/ContainingAreaBanner';
import {ExplorerChip} from '../components/camera/ExplorerChip';
import {HeadingCorrectionReset} from '../components/camera/HeadingCorrection';
import {PermissionPrompt} from '../components/camera/PermissionPrompt';
import {StatusLine} from '../components/camera/StatusLine';
import {Viewfinder} from '../components/camera/Viewfinder';
import {FadingView} from '../components/common/FadingView';
import {MapAttribution} from '../components/common/MapAttribution';
import {Screen} from '../components/common/Screen';
import {PlaceSheet} from '../components/place/PlaceSheet';
import type {VerticalRange} from '../domain/labels/labelRows';
import {useCameraOrientation} from '../hooks/useCameraOrientation';
import {useCameraStatus} from '../hooks/useCameraStatus';
import {useIdentification} from '../hooks/useIdentification';
import {usePositionWatch} from '../hooks/usePositionWatch';
import {useScene} from '../hooks/useScene';
import type {PlaceSelection} from '../models/place';
import {useAppSelector} from '../redux/hooks';
import {selectLacksCameraOrLocation} from '../redux/selectors/selectLacksCameraOrLocation';
import {selectHeadingCorrectionDeg} from '../redux/slices/headingCorrectionSlice';

export function CameraScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const {height} = useSafeAreaFrame();
  const [freeRange, setFreeRange] = useState<VerticalRange>({top: 0, bottom: height});
  const [selection, setSelection] = useState<PlaceSelection | null>(null);
  const sheetTopY = useSharedValue(height);

  usePositionWatch();
  const scene = useScene();
  const tracking = useCameraOrientation(!useAppSelector(selectLacksCameraOrLocation));
  const status = useCameraStatus(scene, tracking.headingAccuracyDeg);
  const identification = useIdentification(scene, tracking, setSelection);
  const correctionDeg = useAppSelector(selectHeadingCorrectionDeg);
  const canAim = status !== 'permission' && status !== 'calibration';
  const containingArea = scene?.containingAreas[0];
  const placeSheet = selection && (
    <PlaceSheet selection={selection} topEdgeY={sheetTopY} onClose={() => setSelection(null)} />
  );

  return (
    <Screen sheet={placeSheet}>
      {tracking.sensor}
      <CameraBackdrop sheetTopY={selection ? sheetTopY : undefined} />
      {canAim && (
        <Viewfinder
          scene={scene}
          tracking={tracking}
          identification={identification}
          freeRange={freeRange}
          isPaused={selection !== null}
        />
      )}
      <FadingView
        isHidden={selection !== null}
        style={[styles.bar, {paddingTop: insets.top + spacing.xs}]}>
        {canAim && <CompassStrip orientation={tracking.orientation} />}
        {containingArea && (
          <ContainingAreaBanner
            area={containingArea.place}
            onPress={() => identification.identifyTarget(containingArea)}
          />
        )}
        <StatusLine status={status} />
      </FadingView>
      <View
        style={styles.center}
        onLayout={({nativeEvent: {layout}}) =>
          setFreeRange({top: layout.y, bottom: layout.y + layout.height})
        }>
        {status === 'permission' && <PermissionPrompt />}
        {status === 'calibration' && <CalibrationPrompt />}
      </View>
      <View style={[styles.bar, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}>
        {canAim && correctionDeg !== 0 && <HeadingCorrectionReset correctionDeg={correctionDeg} />}
        {canAim && correctionDeg === 0 && !identification.missMessage && (
          <ExplorerChip placeCount={scene?.targets.length ?? 0} />
        )}
        <CameraMenu />
        <MapAttribution color="textInverse" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  center: {flex: 1, marginVertical: spacing.xs, pointerEvents: 'box-none'},
});
