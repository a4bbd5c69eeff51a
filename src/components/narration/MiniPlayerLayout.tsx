import {type ReactElement, type ReactNode, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {narrationClosed, selectNarrationStatus} from '../../redux/slices/narrationSlice';
import {MiniPlayer} from './MiniPlayer';

interface MiniPlayerLayoutProps {
  /** The full player replaces the mini player. */
  isPlayerOpen: boolean;
  children: ReactNode;
}

/**
 * Gives the mini player its own space below `children`. They see a safe area that ends above it,
 * so no screen has to know of it.
 */
export function MiniPlayerLayout({isPlayerOpen, children}: MiniPlayerLayoutProps): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectNarrationStatus);
  const isVisible = !isPlayerOpen && status !== 'idle' && status !== 'finished';
  const [playerHeight, setPlayerHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const contentInsets = useMemo(
    () => (isVisible ? {...insets, bottom: 0} : insets),
    [insets, isVisible],
  );
  const contentFrame = useMemo(
    () => (isVisible ? {...frame, height: frame.height - playerHeight} : frame),
    [frame, isVisible, playerHeight],
  );

  // Android can destroy the interface and keep the process, which would speak on without controls.
  useEffect(
    () => () => {
      dispatch(narrationClosed());
    },
    [dispatch],
  );

  return (
    <View style={styles.fill}>
      <SafeAreaFrameContext value={contentFrame}>
        <SafeAreaInsetsContext value={contentInsets}>
          <View style={styles.fill}>{children}</View>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      {isVisible && (
        <View onLayout={({nativeEvent}) => setPlayerHeight(nativeEvent.layout.height)}>
          <MiniPlayer />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
