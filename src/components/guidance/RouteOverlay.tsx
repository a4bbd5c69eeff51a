import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getLookaheadPoint} from '../../domain/guidance/groundDots';
import type {VerticalRange} from '../../domain/labels/labelRows';
import {type RouteCamera, useRouteCamera} from '../../hooks/useRouteCamera';
import type {ActiveSession} from '../../models/guidance';
import {DestinationLabel} from './DestinationLabel';
import {GroundDots} from './GroundDots';
import {RouteArrow} from './RouteArrow';

interface RouteOverlayProps {
  session: ActiveSession;
  orientation: RouteCamera['orientation'];
  /** The part of the camera image between the instruction and the panel. */
  freeRange: VerticalRange;
}

/** Draws the route into the camera image. A screen reader gets the same from the instruction. */
export function RouteOverlay({session, orientation, freeRange}: RouteOverlayProps): ReactElement {
  const camera = useRouteCamera(session, orientation);
  return (
    <View aria-hidden style={styles.overlay}>
      <GroundDots progress={session.progress} camera={camera} />
      <DestinationLabel session={session} camera={camera} minY={freeRange.top} />
      <RouteArrow
        target={getLookaheadPoint(session.progress)}
        camera={camera}
        freeRange={freeRange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none'},
});
