import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {fontFamilies} from '../../assets/theme/tokens';
import {AppText} from '../common/AppText';
import {useMapColors} from './useMapColors';

/** A name on the map. Its size is fixed, since the overlap test assumes one. */
export function Caption({children}: {children: string}): ReactElement {
  const colors = useMapColors();
  return (
    <AppText
      variant="caption"
      isCentered
      numberOfLines={2}
      allowFontScaling={false}
      style={[styles.caption, {textShadowColor: colors.land}]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: {fontFamily: fontFamilies.bold, lineHeight: 14, textShadowRadius: 3},
});
