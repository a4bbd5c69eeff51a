import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {buildLinePath} from '../../domain/map/footprintPaths';
import {createProjector} from '../../domain/map/projection';
import {splitRoute} from '../../domain/map/splitRoute';
import {useTheme} from '../../hooks/useTheme';
import type {MapRoute, MapViewport} from '../../models/map';

interface RouteLayerProps {
  route: MapRoute;
  viewport: MapViewport;
}

export function RouteLayer({route, viewport}: RouteLayerProps): ReactElement {
  const {colors} = useTheme();
  const project = createProjector(viewport);
  const {onPath, offPathParts} = splitRoute(route);
  const onPathData = buildLinePath(onPath, project);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={onPathData} stroke={colors.surface} strokeWidth={9} />
      <Path d={onPathData} stroke={colors.accent} strokeWidth={5} />
      <Path
        d={offPathParts.map(part => buildLinePath(part, project)).join('')}
        stroke={colors.accent}
        strokeWidth={3.5}
        strokeDasharray={[3, 7]}
      />
    </G>
  );
}
