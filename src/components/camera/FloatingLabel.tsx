import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {FadeOut, type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import type {LabelLayout} from '../../domain/labels/labelLayout';
import {LABEL_FADE_MS, useLabelMotion} from '../../hooks/useLabelMotion';
import type {Place} from '../../models/place';
import {LabelPlate} from './LabelPlate';
import {EdgeArrow, LeaderLine} from './LabelPointer';
import {WalkButton} from './WalkButton';

/** An invisible plate waits here, where it takes no taps. */
const OFF_SCREEN_X = -1000;
const EXIT_ANIMATION = FadeOut.duration(LABEL_FADE_MS);

interface FloatingLabelProps {
  place: Place;
  distance: string;
  isAimed: boolean;
  isOccluded: boolean;
  isPersistent: boolean;
  layout: SharedValue<LabelLayout>;
  plateHeight: number;
  onPress(placeId: string): void;
  onMeasure(placeId: string, width: number): void;
}

function FloatingLabelView({
  place,
  distance,
  isAimed,
  isOccluded,
  isPersistent,
  layout,
  plateHeight,
  onPress,
  onMeasure,
}: FloatingLabelProps): ReactElement {
  const {t} = useTranslation();
  const motion = useLabelMotion(place.id, layout);
  const {placement, centerY, opacity} = motion;
  const plateStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      {translateX: opacity.get() > 0 ? (placement.get()?.left ?? OFF_SCREEN_X) : OFF_SCREEN_X},
      {translateY: centerY.get() - plateHeight / 2},
    ],
  }));
  const isDimmed = isOccluded && !isAimed;
  const summaryKey = isOccluded ? 'camera.occludedPlaceSummary' : 'camera.placeSummary';

  return (
    <>
      <LeaderLine motion={motion} plateHeight={plateHeight} isDimmed={isDimmed} />
      {isPersistent && <EdgeArrow motion={motion} />}
      <Animated.View
        testID="label"
        onLayout={({nativeEvent}) => onMeasure(place.id, nativeEvent.layout.width)}
        style={[styles.plate, plateStyle]}>
        <Animated.View exiting={EXIT_ANIMATION}>
          <LabelPlate
            place={place}
            distance={distance}
            isHighlighted={isAimed}
            isDimmed={isDimmed}
            button={{
              accessibilityLabel: t(summaryKey, {name: place.name, distance}),
              accessibilityHint: t('camera.labelHint'),
              onPress: () => onPress(place.id),
            }}>
            <WalkButton place={place} />
          </LabelPlate>
        </Animated.View>
      </Animated.View>
    </>
  );
}

export const FloatingLabel = memo(FloatingLabelView);

const styles = StyleSheet.create({
  // Lies above the leader lines of all labels.
  plate: {position: 'absolute', left: 0, top: 0, zIndex: 1},
});
