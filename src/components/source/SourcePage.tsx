import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type DimensionValue, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {useServices} from '../../context/ServicesContext';
import {createThemedStyles} from '../../hooks/useTheme';
import {CURVE_HEIGHT} from '../common/CurvedBackground';
import {Skeleton} from '../common/Skeleton';

const PAGE_TIMEOUT_MS = 15_000;
const SKELETON_LINE_WIDTHS: DimensionValue[] = ['100%', '94%', '98%', '62%', '100%', '90%', '76%'];

interface SourcePageProps {
  url: string;
  onError(): void;
}

/** The web view, under a skeleton until its page has loaded. */
export function SourcePage({url, onError}: SourcePageProps): ReactElement {
  const {t} = useTranslation();
  const {WebView} = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isLoaded, setIsLoaded] = useState(false);
  const handleTimeout = useEffectEvent(onError);

  useEffect(() => {
    const timer = isLoaded ? undefined : setTimeout(() => handleTimeout(), PAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <View style={[styles.page, {paddingBottom: insets.bottom}]}>
      <WebView url={url} onLoad={() => setIsLoaded(true)} onError={onError} />
      {!isLoaded && (
        <View
          accessible
          accessibilityRole="progressbar"
          accessibilityLabel={t('common.loading')}
          style={styles.skeleton}>
          <Skeleton width="56%" height={28} />
          {SKELETON_LINE_WIDTHS.map((width, index) => (
            <Skeleton key={index} width={width} height={14} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // The background continues behind the header's curve.
  page: {
    flex: 1,
    zIndex: -1,
    marginTop: -CURVE_HEIGHT,
    paddingTop: CURVE_HEIGHT,
    backgroundColor: colors.surface,
  },
  skeleton: {
    ...StyleSheet.absoluteFill,
    top: CURVE_HEIGHT,
    gap: spacing.lg,
    padding: SCREEN_MARGIN,
    backgroundColor: colors.surface,
  },
}));
