import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {palette} from '../../assets/theme/tokens';
import {useServices} from '../../context/ServicesContext';
import {useIsForeground} from '../../hooks/useIsForeground';
import {useAppSelector} from '../../redux/hooks';
import {selectCameraPermission} from '../../redux/slices/permissionsSlice';

/** The scrim darkens the top and the bottom, where white controls lie on the image. */
const SCRIM_STOPS = [
  {offset: 0, opacity: 0.75},
  {offset: 0.12, opacity: 0.5},
  {offset: 0.26, opacity: 0},
  {offset: 0.7, opacity: 0},
  {offset: 0.87, opacity: 0.7},
  {offset: 1, opacity: 0.92},
];

/** Fills its parent with the camera image, or with the brand colour while the camera is denied. */
export function CameraBackdrop(): ReactElement {
  const {CameraView} = useServices().camera;
  const isGranted = useAppSelector(selectCameraPermission) === 'granted';
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      {isGranted && isFocused && <CameraView isActive={isForeground} />}
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {SCRIM_STOPS.map(({offset, opacity}) => (
              <Stop key={offset} offset={offset} stopColor={palette.navy} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: palette.blue, pointerEvents: 'none'},
});
