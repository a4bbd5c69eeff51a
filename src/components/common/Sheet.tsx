import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {type ReactElement, type ReactNode, useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {useBackHandler} from '../../hooks/useBackHandler';
import {createThemedStyles} from '../../hooks/useTheme';

export interface SheetProps {
  /** Called after a drag, a tap on the backdrop or Android's back has closed the sheet. */
  onClose(): void;
  /** Receives the sheet's top edge, for a screen that stays in view above it and is not dimmed. */
  topEdgeY?: SharedValue<number>;
  children: ReactNode;
}

function Backdrop({
  opacity = 0.25,
  ...props
}: BottomSheetBackdropProps & {opacity?: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacity}
      accessibilityLabel={t('common.close')}
    />
  );
}

function ClearBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} opacity={0} />;
}

/** The library's background and handle are screen-reader stops that have no action. */
function Background({style}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** A modal bottom sheet that is as tall as its content. It opens when it mounts. */
export function Sheet({onClose, topEdgeY, children}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const hasOpenedRef = useRef(false);

  // The library ignores close() until it has measured the sheet.
  useBackHandler(
    useCallback(() => (hasOpenedRef.current ? sheetRef.current?.close() : onClose()), [onClose]),
  );
  // A search field keeps the focus when a result is tapped, and its keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose} accessibilityViewIsModal>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        enablePanDownToClose
        onChange={() => (hasOpenedRef.current = true)}
        onClose={onClose}
        topInset={insets.top + spacing.xxxl}
        animatedPosition={topEdgeY}
        backdropComponent={topEdgeY ? ClearBackdrop : Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}>
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  background: {
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: {paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs},
}));
