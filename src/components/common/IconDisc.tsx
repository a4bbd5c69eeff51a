import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/theme/tokens';
import {useTheme} from '../../hooks/useTheme';
import type {Icon} from './icon';

interface IconDiscProps {
  icon: Icon;
  size?: number;
  color?: string;
  backgroundColor?: string;
}

/** A decorative icon on a disc, in the accent colours by default. */
export function IconDisc({
  icon: DiscIcon,
  size = 44,
  color,
  backgroundColor,
}: IconDiscProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor: backgroundColor ?? colors.accentSoft},
      ]}>
      <DiscIcon size={Math.round(size * 0.5)} color={color ?? colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
