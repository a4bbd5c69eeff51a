import Check from 'lucide-react-native/icons/check';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {formatWalkingTime} from '../../assets/strings/formatGuidance';
import {radii, spacing} from '../../assets/theme/tokens';
import type {ActiveSession, RoutingSession} from '../../domain/guidance/guidanceSession';
import {getInstruction} from '../../domain/guidance/instruction';
import {
  estimateWalkingMinutes,
  getRemainingM,
  type RouteProgress,
} from '../../domain/guidance/routeProgress';
import {useDistanceFormatter} from '../../hooks/useDistanceFormatter';
import type {RouteCamera} from '../../hooks/useRouteCamera';
import {createThemedStyles, useTheme} from '../../hooks/useTheme';
import {useAppDispatch} from '../../redux/hooks';
import {guidanceEventOccurred} from '../../redux/slices/guidanceSlice';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {IconDisc} from '../common/IconDisc';
import {MapAttribution} from '../common/MapAttribution';
import {Skeleton} from '../common/Skeleton';
import {Touchable} from '../common/Touchable';
import {GuidancePanel} from './GuidancePanel';
import {RouteMap} from './RouteMap';

const INSET_HEIGHT_FRACTION = 0.16;

function RemainingDistance({progress}: {progress: RouteProgress}): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const remainingM = getRemainingM(progress);
  const distance = formatDistance(remainingM);
  const duration = formatWalkingTime(estimateWalkingMinutes(remainingM));
  return (
    <AppText
      variant="title"
      isTabular
      maxFontSizeMultiplier={1.4}
      accessibilityLabel={t('guidance.remainingLabel', {distance, duration})}>
      {distance}
      <AppText color="textSecondary" maxFontSizeMultiplier={1.4}>{` · ${duration}`}</AppText>
    </AppText>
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
  const isActive = session.state === 'active';

  return (
    <GuidancePanel style={isMapEnlarged && styles.fill}>
      <View style={[styles.map, isMapEnlarged ? styles.fill : {height: insetHeight}]}>
        {isActive && (
          <RouteMap session={session} orientation={orientation} isEnlarged={isMapEnlarged} />
        )}
        {onToggleMap && (
          <Touchable
            accessibilityLabel={t(isMapEnlarged ? 'guidance.shrinkMap' : 'guidance.enlargeMap')}
            onPress={onToggleMap}
            style={styles.resizeButton}>
            <IconDisc
              icon={isMapEnlarged ? Minimize2 : Maximize2}
              size={28}
              color={colors.text}
              backgroundColor={colors.surface}
            />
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
            <View style={styles.skeleton}>
              <Skeleton width={140} height={20} />
            </View>
          )}
          <MapAttribution style={styles.attribution} />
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
  map: {
    flexShrink: 1,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  resizeButton: {flex: 1, alignItems: 'flex-end', padding: spacing.sm},
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  skeleton: {paddingVertical: 6},
  attribution: {textAlign: 'left'},
}));
