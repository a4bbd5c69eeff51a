import {type ReactElement, useCallback, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../assets/theme/tokens';
import {isPhoneLowered} from '../../domain/guidance/cameraView';
import type {CameraOrientation} from '../../domain/pose/orientation';
import {useCameraOrientation} from '../../hooks/useCameraOrientation';
import {useOrientationListener} from '../../hooks/useOrientationListener';
import type {ActiveSession, RoutingSession} from '../../models/guidance';
import {useAppSelector} from '../../redux/hooks';
import {selectCameraPermission} from '../../redux/slices/permissionsSlice';
import {GuidanceStatusLine} from './GuidanceStatusLine';
import {InstructionBanner} from './InstructionBanner';
import {RouteOverlay} from './RouteOverlay';
import {RoutePanel} from './RoutePanel';

interface ActiveGuidanceProps {
  session: RoutingSession | ActiveSession;
  onStop(): void;
}

export function ActiveGuidance({session, onStop}: ActiveGuidanceProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {height} = useSafeAreaFrame();
  const {orientation, headingAccuracyDeg, sensor} = useCameraOrientation();
  const hasCamera = useAppSelector(selectCameraPermission) === 'granted';
  const [freeRange, setFreeRange] = useState({top: 0, bottom: height});
  const [isMapRequested, setIsMapRequested] = useState(false);
  const wasLoweredRef = useRef(false);
  const isMapEnlarged = isMapRequested || !hasCamera;

  // Only a change of posture resizes the map, so a tap on it holds until the next one.
  const followPosture = useCallback(({pitchDeg}: CameraOrientation) => {
    const isLowered = isPhoneLowered(pitchDeg, wasLoweredRef.current);
    if (isLowered !== wasLoweredRef.current) {
      wasLoweredRef.current = isLowered;
      setIsMapRequested(isLowered);
    }
  }, []);
  useOrientationListener(orientation, followPosture);

  return (
    <>
      {sensor}
      {session.state === 'active' && !isMapEnlarged && !session.routeRequest && (
        <RouteOverlay session={session} orientation={orientation} freeRange={freeRange} />
      )}
      <View style={[styles.header, {paddingTop: insets.top + spacing.sm}]}>
        <InstructionBanner session={session} />
        <GuidanceStatusLine
          hasRoute={session.state === 'active'}
          headingAccuracyDeg={headingAccuracyDeg}
        />
      </View>
      <View
        style={!isMapEnlarged && styles.cameraArea}
        onLayout={({nativeEvent: {layout}}) =>
          setFreeRange({top: layout.y, bottom: layout.y + layout.height})
        }
      />
      <RoutePanel
        session={session}
        orientation={orientation}
        isMapEnlarged={isMapEnlarged}
        onToggleMap={hasCamera ? () => setIsMapRequested(!isMapRequested) : null}
        onStop={onStop}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', gap: spacing.sm, padding: spacing.md},
  cameraArea: {flex: 1},
});
