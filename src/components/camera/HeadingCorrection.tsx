import Compass from 'lucide-react-native/icons/compass';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clamp, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {palette} from '../../assets/theme/tokens';
import {RADIANS_PER_DEGREE} from '../../domain/geo/sphere';
import {useViewport} from '../../hooks/useViewport';
import {useAppDispatch} from '../../redux/hooks';
import {headingCorrected} from '../../redux/slices/headingCorrectionSlice';
import {CameraPill} from './CameraPill';

const MAX_CORRECTION_DEG = 45;
const MIN_DRAG_DISTANCE = 16;

/** Fills its parent. A horizontal drag moves the labels with the finger. */
export function HeadingDragArea({
  correctionDeg,
}: {
  correctionDeg: SharedValue<number>;
}): ReactElement {
  const dispatch = useAppDispatch();
  const {focalLength} = useViewport();

  const drag = useMemo(() => {
    const storeCorrection = (degrees: number): void => {
      dispatch(headingCorrected(degrees));
    };
    return Gesture.Pan()
      .withTestId('headingDrag')
      .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
      .failOffsetY([-2 * MIN_DRAG_DISTANCE, 2 * MIN_DRAG_DISTANCE])
      .onChange(({changeX}) => {
        const degrees = correctionDeg.get() - changeX / focalLength / RADIANS_PER_DEGREE;
        correctionDeg.set(clamp(degrees, -MAX_CORRECTION_DEG, MAX_CORRECTION_DEG));
      })
      .onEnd(() => {
        // Whole degrees, so that a correction too small to display is none.
        const degrees = Math.round(correctionDeg.get());
        correctionDeg.set(degrees);
        scheduleOnRN(storeCorrection, degrees);
      });
  }, [correctionDeg, dispatch, focalLength]);

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

export function HeadingCorrectionReset({correctionDeg}: {correctionDeg: number}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <CameraPill
      text={t('camera.headingCorrection.summary', {degrees: Math.abs(correctionDeg)})}
      actionText={t('camera.headingCorrection.reset')}
      accessibilityLabel={t('camera.headingCorrection.resetLabel')}
      leading={<Compass size={16} color={palette.white} />}
      onPress={() => dispatch(headingCorrected(0))}
    />
  );
}
