import {type ReactElement, useId} from 'react';
import Svg, {Circle, Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import {palette} from '../../assets/theme/tokens';
import {normalizeBearingDeg} from '../../domain/geo/sphere';
import type {Coordinate} from '../../models/geo';
import type {MapMarker} from '../../services/device/map';

const SIZE = 72;
const COLOR = '#1479E0';
/** Each step redraws the marker. */
export const HEADING_STEP_DEG = 10;

function UserDot({headingDeg}: {headingDeg: number | null}): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-36 -36 72 72">
      <Defs>
        <RadialGradient id={gradientId} cx="0" cy="0" r="36" gradientUnits="userSpaceOnUse">
          <Stop offset="0.25" stopColor={COLOR} stopOpacity={0.65} />
          <Stop offset="1" stopColor={COLOR} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {headingDeg === null ? (
        <Circle r={18} fill={COLOR} fillOpacity={0.18} />
      ) : (
        <Path
          d="M0 0L-20 -30A36 36 0 0 1 20 -30Z"
          fill={`url(#${gradientId})`}
          transform={`rotate(${headingDeg})`}
        />
      )}
      <Circle r={11} fill={palette.navy} fillOpacity={0.15} />
      <Circle r={8.5} fill={COLOR} stroke={palette.white} strokeWidth={3} />
    </Svg>
  );
}

export function buildUserMarker(position: Coordinate, headingDeg: number | null): MapMarker {
  const stepDeg =
    headingDeg === null
      ? null
      : normalizeBearingDeg(Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG);
  return {
    key: `user:${stepDeg}`,
    coordinate: position,
    width: SIZE,
    height: SIZE,
    anchorY: SIZE / 2,
    view: <UserDot headingDeg={stepDeg} />,
  };
}
