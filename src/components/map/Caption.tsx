import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {fontFamilies} from '../../assets/theme/tokens';
import {CAPTION_SIZE, type CaptionSide} from '../../domain/map/captions';
import type {Coordinate} from '../../models/geo';
import type {MapMarker} from '../../services/device/map';
import {AppText} from '../common/AppText';
import {useMapColors} from './useMapColors';

interface CaptionProps {
  name: string;
  side: CaptionSide;
  /** From the coordinate to the text, in points. */
  gap: number;
}

/** Its text size is fixed, since the overlap test assumes one. */
function Caption({name, side, gap}: CaptionProps): ReactElement {
  const colors = useMapColors();
  return (
    <View aria-hidden style={[styles.caption, side === 'below' ? {top: gap} : {bottom: gap}]}>
      <AppText
        variant="caption"
        isCentered
        numberOfLines={2}
        allowFontScaling={false}
        style={[styles.text, {textShadowColor: colors.land}]}>
        {name}
      </AppText>
    </View>
  );
}

/** A name is a marker of its own, so that its box takes no press from a neighbouring pin. */
export function buildCaptionMarker(
  id: string,
  coordinate: Coordinate,
  caption: CaptionProps,
): MapMarker {
  const height = caption.gap + CAPTION_SIZE.height;
  return {
    key: `caption:${id}:${caption.side}`,
    coordinate,
    width: CAPTION_SIZE.width,
    height,
    anchorY: caption.side === 'below' ? 0 : height,
    view: <Caption {...caption} />,
  };
}

const styles = StyleSheet.create({
  caption: {position: 'absolute', left: 0, right: 0},
  text: {fontFamily: fontFamilies.bold, lineHeight: 14, textShadowRadius: 3},
});
