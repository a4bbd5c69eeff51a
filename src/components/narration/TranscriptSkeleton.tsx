import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {Skeleton} from '../common/Skeleton';

const LINE_WIDTHS = ['100%', '94%', '98%', '90%', '55%'] as const;

export function TranscriptSkeleton(): ReactElement {
  return (
    <View style={styles.lines}>
      {LINE_WIDTHS.map(width => (
        <Skeleton key={width} width={width} height={14} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {
    flex: 1,
    gap: spacing.md,
    padding: SCREEN_MARGIN,
    paddingTop: spacing.xxl,
    overflow: 'hidden',
  },
});
