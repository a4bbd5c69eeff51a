import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {formatWalkingTime} from '../../assets/strings/formatGuidance';
import {radii, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {getInstruction} from '../../domain/guidance/instruction';
import {estimateWalkingMinutes, getRemainingM} from '../../domain/guidance/routeProgress';
import {useDistanceFormatter} from '../../hooks/useDistanceFormatter';
import type {RouteCamera} from '../../hooks/useRouteCamera';
import {createThemedStyles, useTheme} from '../../hooks/useTheme';
import type {ActiveSession, RouteProgress, RoutingSession} from '../../models/guidance';
import {useAppDispatch} from '../../redux/hooks';
import {guidanceEventOccurred} from '../../redux/slices/guidanceSlice';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {MapAttribution} from '../common/MapAttribution';
import {Skeleton} from '../common/Skeleton';
import {Touchable} from '../common/Touchable';
import {GuidancePanel} from './GuidancePanel';
import {RouteMap} from './RouteMap';

const INSET_HEIGHT_FRACTION = 0.17;

function RemainingDistance({progress}: {progress: RouteProgress}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatDistance = useDistanceFormatter();
  const remainingM = getRemainingM(progress);
  const distance = formatDistance(remainingM);
  const duration = formatWalkingTime(estimateWalkingMinutes(remainingM));
  return (
    <View
      accessible
      accessibilityLabel={t('guidance.remainingLabel', {distance, duration})}
      style={styles.remaining}>
      <AppText variant="title" isTabular maxFontSizeMultiplier={1.4}>
        {distance}
      </AppText>
      <AppText color="textSecondary" maxFontSizeMultiplier={1.4}>
        {duration}
      </AppText>
    </View>
  );
}

interface RoutePanelProps {
  session: RoutingSession | ActiveSession;
  orientation: RouteCamera['orientation'];
  isMapEnlarged: boolean;
  /** Null where the map has one size only. */
  onToggleMap: (() => void) | null;
  onStop(): void;
}

export function RoutePanel({
  session,
  orientation,
  isMapEnlarged,
  onToggleMap,
  onStop,
}: RoutePanelProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const insetHeight = useSafeAreaFrame().height * INSET_HEIGHT_FRACTION;
  const ResizeIcon = isMapEnlarged ? ChevronDown : ChevronUp;
  const isActive = session.state === 'active';

  return (
    <GuidancePanel style={isMapEnlarged && styles.fill}>
      <View style={[styles.mapSection, isMapEnlarged && styles.fill]}>
        <View style={[styles.map, isMapEnlarged ? styles.fill : {height: insetHeight}]}>
          {isActive && (
            <RouteMap session={session} orientation={orientation} isEnlarged={isMapEnlarged} />
          )}
        </View>
        <MapAttribution style={styles.attribution} />
        {onToggleMap && (
          <Touchable
            accessibilityLabel={t(isMapEnlarged ? 'guidance.shrinkMap' : 'guidance.enlargeMap')}
            onPress={onToggleMap}
            style={styles.resizeButton}>
            <ResizeIcon size={20} color={colors.textSecondary} />
          </Touchable>
        )}
      </View>
      {isActive && getInstruction(session.progress).type === 'offPath' && (
        <Button
          label={t('guidance.confirmArrival')}
          variant="secondary"
          icon={Check}
          isCompact
          onPress={() => dispatch(guidanceEventOccurred({type: 'arrivalConfirmed'}))}
        />
      )}
      <View style={styles.footer}>
        <View style={styles.fill}>
          {isActive ? (
            <RemainingDistance progress={session.progress} />
          ) : (
            <Skeleton width={140} height={20} />
          )}
        </View>
        <Button
          label={t('guidance.stop')}
          accessibilityLabel={t('guidance.stopLabel')}
          variant="danger"
          icon={X}
          isCompact
          onPress={onStop}
        />
      </View>
    </GuidancePanel>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  fill: {flex: 1},
  // Reaches into the panel's top padding, where the chevron of the resize button sits.
  mapSection: {
    flexShrink: 1,
    marginTop: -SCREEN_MARGIN,
    paddingTop: SCREEN_MARGIN,
    marginBottom: -spacing.sm,
  },
  map: {
    flexShrink: 1,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  attribution: {textAlign: 'left', marginTop: spacing.xs},
  resizeButton: {...StyleSheet.absoluteFill, alignItems: 'center'},
  remaining: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
}));
