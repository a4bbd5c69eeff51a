declare module '*.svg' {
  import type {FC} from 'react';
  import type {SvgProps} from 'react-native-svg';

  const Svg: FC<SvgProps>;
  export default Svg;
}

declare module 'magvar' {
  /** Returns the declination of the World Magnetic Model in degrees, positive to the east. */
  export function magvar(latitude: number, longitude: number): number;
}
