import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {type StatusBarProps, StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaFrameContext, SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {palette} from '../../src/assets/theme/tokens';
import {AppText} from '../../src/components/common/AppText';

const NOTCHED_INSETS = {top: 47, bottom: 34, left: 0, right: 0};
const CLASSIC_INSETS = {top: 20, bottom: 0, left: 0, right: 0};
const MIN_NOTCHED_HEIGHT = 800;

const SetIsDarkContentContext = createContext((_isDarkContent: boolean) => {});

/** Stands in for React Native's `StatusBar`, which has no effect in a browser. */
export function PreviewStatusBar({barStyle}: Pick<StatusBarProps, 'barStyle'>): null {
  const setIsDarkContent = use(SetIsDarkContentContext);
  useEffect(() => {
    setIsDarkContent(barStyle === 'dark-content');
    return () => setIsDarkContent(false);
  }, [barStyle, setIsDarkContent]);
  return null;
}

/** Gives the app a phone's safe area, and draws the status bar and home indicator over it. */
export function PhoneScreen({children}: {children: ReactNode}): ReactElement {
  const {width, height} = useWindowDimensions();
  const [isDarkContent, setIsDarkContent] = useState(false);
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : CLASSIC_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <SetIsDarkContentContext value={setIsDarkContent}>{children}</SetIsDarkContentContext>
        <View aria-hidden style={[styles.statusBar, {height: insets.top}]}>
          <AppText
            variant="secondaryBold"
            color="textInverse"
            style={isDarkContent && styles.darkContent}>
            9:41
          </AppText>
        </View>
        {insets.bottom > 0 && <View style={styles.homeIndicator} />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  statusBar: {position: 'absolute', left: 34, justifyContent: 'center', pointerEvents: 'none'},
  darkContent: {color: palette.navy},
  homeIndicator: {
    position: 'absolute',
    left: '33%',
    right: '33%',
    bottom: 8,
    height: 5,
    borderRadius: 3,
    backgroundColor: 'rgba(128, 138, 160, 0.6)',
    pointerEvents: 'none',
  },
});
