import {type ReactElement, useId, useMemo, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {normalizeOffsetDeg, RADIANS_PER_DEGREE} from '../../../src/domain/geo/sphere';
import {useAppSelector} from '../../../src/redux/hooks';
import {selectBuildings, selectPlaces} from '../../../src/redux/slices/placesSlice';
import type {Camera} from '../../../src/services/device/camera';
import type {SimulatedDevice} from '../SimulatedDevice';
import {buildScene, type Surface} from './buildScene';
import {projectPolygon, type SceneCamera} from './sceneProjection';

const SIMULATED_FIELD_OF_VIEW_DEG = 67;

/** Half the side of the sky and ground, which must cover the image at any pitch and roll. */
const BACKDROP_EXTENT = 50_000;
const MAX_VISIBLE_OFFSET_DEG = 70;

function isAhead({polygons}: Surface, {headingDeg}: SceneCamera): boolean {
  return polygons.flat().some(([eastM, northM]) => {
    const bearingDeg = Math.atan2(eastM, northM) / RADIANS_PER_DEGREE;
    return Math.abs(normalizeOffsetDeg(bearingDeg - headingDeg)) < MAX_VISIBLE_OFFSET_DEG;
  });
}

function Backdrop({horizonY}: {horizonY: number}): ReactElement {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1="0"
          x2="0"
          y1={horizonY - 400}
          y2={horizonY + 400}>
          <Stop offset="0" stopColor="#5E9FD8" />
          <Stop offset="0.5" stopColor="#DDEEF6" />
          <Stop offset="0.5" stopColor="#CDBF9F" />
          <Stop offset="1" stopColor="#A9987B" />
        </LinearGradient>
      </Defs>
      <Rect
        x={-BACKDROP_EXTENT}
        y={-BACKDROP_EXTENT}
        width={2 * BACKDROP_EXTENT}
        height={2 * BACKDROP_EXTENT}
        fill={`url(#${gradientId})`}
      />
    </G>
  );
}

/** Draws the footprints that the app has loaded, in perspective from the device's true pose. */
export function createSimulatedCamera(device: SimulatedDevice): Camera {
  function CameraView(): ReactElement {
    const {lat, lon, headingDeg, pitchDeg, rollDeg} = useSyncExternalStore(
      device.subscribe,
      device.getState,
    );
    const {width, height} = useSafeAreaFrame();
    const places = useAppSelector(selectPlaces);
    const buildings = useAppSelector(selectBuildings);
    const surfaces = useMemo(
      () => buildScene({lat, lon}, places, buildings),
      [lat, lon, places, buildings],
    );

    const focalLength =
      height / 2 / Math.tan((SIMULATED_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE);
    const camera = {headingDeg, pitchDeg, focalLength};
    return (
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
          preserveAspectRatio="xMidYMid slice">
          <G transform={`rotate(${-rollDeg})`}>
            <Backdrop horizonY={focalLength * Math.tan(pitchDeg * RADIANS_PER_DEGREE)} />
            {surfaces.map(
              (surface, index) =>
                isAhead(surface, camera) && (
                  <Path
                    key={index}
                    fill={surface.color}
                    d={surface.polygons.map(polygon => projectPolygon(polygon, camera)).join('')}
                  />
                ),
            )}
          </G>
        </Svg>
      </View>
    );
  }

  return {CameraView, getFieldOfViewDeg: () => SIMULATED_FIELD_OF_VIEW_DEG};
}
