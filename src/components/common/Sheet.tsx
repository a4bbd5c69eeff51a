import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {type ReactElement, type ReactNode, useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {useBackHandler} from '../../hooks/useBackHandler';
import {createThemedStyles} from '../../hooks/useTheme';

interface SheetProps {
  /** Called after a drag, a tap on the backdrop or Android's back has closed the sheet. */
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.25}
      accessibilityLabel={t('common.close')}
    />
  );
}

/** A modal bottom sheet that is as tall as its content. Mount it last in a screen to open it. */
export function Sheet({onClose, children}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  useBackHandler(useCallback(() => sheetRef.current?.close(), []));

  return (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose} accessibilityViewIsModal>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        enablePanDownToClose
        onClose={onClose}
        topInset={insets.top + spacing.xxxl}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}>
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  background: {
    backgroundColor: colors.surface,
    borderRadius: 0,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  handle: {width: 40, height: 5, backgroundColor: colors.border},
  content: {paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs},
}));
