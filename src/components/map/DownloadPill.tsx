import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {radii, spacing} from '../../assets/theme/tokens';
import {MAX_DOWNLOAD_RADIUS_M} from '../../domain/area/downloadPlan';
import {containsCircle} from '../../domain/geo/circle';
import {CITY_ZOOM, computeMetresPerPoint} from '../../domain/map/projection';
import {useIsConnected} from '../../hooks/useIsConnected';
import type {MapNavigation} from '../../hooks/useMapNavigation';
import {createThemedStyles, useTheme} from '../../hooks/useTheme';
import type {Circle} from '../../models/geo';
import {downloadArea, getDownloadedCircles} from '../../redux/actions/downloadActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectDownloadProgress} from '../../redux/slices/downloadSlice';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';

/** Reads the downloaded circles again after each download. */
function useDownloadedCircles(isDownloading: boolean): Circle[] {
  const dispatch = useAppDispatch();
  const [circles, setCircles] = useState<Circle[]>([]);
  useEffect(() => {
    if (!isDownloading) {
      dispatch(getDownloadedCircles()).then(setCircles);
    }
  }, [dispatch, isDownloading]);
  return circles;
}

function ProgressPill({fraction}: {fraction: number}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const label = t('map.download.progress', {percent});
  return (
    <View style={styles.shadow}>
      <View
        accessible
        accessibilityRole="progressbar"
        aria-label={label}
        style={[styles.pill, styles.clipped]}>
        <View style={[styles.progress, {width: `${percent}%`}]} />
        <AppText variant="label" isTabular style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

function DownloadedPill(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.shadow, styles.pill]}>
      <CircleCheck size={18} color={colors.success} />
      <AppText variant="label" style={styles.label}>
        {t('map.download.done')}
      </AppText>
    </View>
  );
}

interface DownloadPillProps {
  mapNavigation: MapNavigation;
  hasPlaces: boolean;
}

export function DownloadPill({
  mapNavigation: {viewport, moveTo},
  hasPlaces,
}: DownloadPillProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isConnected = useIsConnected();
  const progress = useAppSelector(selectDownloadProgress);
  const downloadedCircles = useDownloadedCircles(progress !== null);
  const {center, zoom} = viewport;
  const radiusM = (useSafeAreaFrame().height / 2) * computeMetresPerPoint(viewport);

  if (progress !== null) {
    return <ProgressPill fraction={progress} />;
  }
  if (downloadedCircles.some(circle => containsCircle(circle, {center, radiusM}))) {
    return <DownloadedPill />;
  }
  if (!hasPlaces || !isConnected) {
    return null;
  }
  return radiusM > MAX_DOWNLOAD_RADIUS_M ? (
    <Button
      variant="secondary"
      icon={ZoomIn}
      label={t('map.download.tooLarge')}
      onPress={() => moveTo({center, zoom: Math.max(CITY_ZOOM, zoom + 0.5)})}
      style={styles.shadow}
    />
  ) : (
    <Button
      icon={Download}
      label={t('map.download.start')}
      onPress={() => dispatch(downloadArea({center, radiusM}))}
      style={styles.shadow}
    />
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  shadow: {borderRadius: radii.lg, boxShadow: shadows.floating},
  pill: {
    minWidth: 210,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  progress: {position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.accentSoft},
  label: {flexShrink: 1},
  clipped: {overflow: 'hidden'},
}));
