import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {palette} from '../../assets/theme/tokens';
import {useServices} from '../../context/ServicesContext';
import {useIsForeground} from '../../hooks/useIsForeground';
import {useAppSelector} from '../../redux/hooks';
import {selectCameraPermission} from '../../redux/slices/permissionsSlice';
import {VerticalGradient} from '../common/VerticalGradient';

/** The scrim darkens the top and the bottom, where white controls lie on the image. */
const SCRIM_STOPS = [
  {offset: 0, opacity: 0.5},
  {offset: 0.12, opacity: 0.5},
  {offset: 0.26, opacity: 0},
  {offset: 0.7, opacity: 0},
  {offset: 0.87, opacity: 0.7},
  {offset: 1, opacity: 0.92},
].map(stop => ({...stop, color: palette.navy}));

/** Stays under the status bar while the image and its scrim move up. */
const STATUS_BAR_STOPS = [
  {offset: 0, color: palette.navy, opacity: 0.65},
  {offset: 0.12, color: palette.navy, opacity: 0},
];

interface CameraBackdropProps {
  /** The top edge of an open sheet. The image moves up, so that its centre stays in view. */
  sheetTopY?: SharedValue<number>;
}

/** Fills its parent with the camera image, or with the brand colour while the camera is denied. */
export function CameraBackdrop({sheetTopY}: CameraBackdropProps): ReactElement {
  const {CameraView} = useServices().camera;
  const isGranted = useAppSelector(selectCameraPermission) === 'granted';
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const {height} = useSafeAreaFrame();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: sheetTopY ? Math.min(0, sheetTopY.get() - height) / 2 : 0}],
  }));
  return (
    <View aria-hidden style={styles.backdrop}>
      <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
        {isGranted && isFocused && <CameraView isActive={isForeground} />}
        <VerticalGradient stops={SCRIM_STOPS} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <VerticalGradient stops={STATUS_BAR_STOPS} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: palette.blue, pointerEvents: 'none'},
});
