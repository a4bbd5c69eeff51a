import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {formatGuidanceStatus} from '../../assets/strings/formatGuidance';
import {palette, radii, spacing} from '../../assets/theme/tokens';
import {getInstruction, type Instruction} from '../../domain/guidance/instruction';
import {useDistanceFormatter} from '../../hooks/useDistanceFormatter';
import type {ActiveSession, RoutingSession, TurnType} from '../../models/guidance';
import {AppText} from '../common/AppText';
import type {Icon} from '../common/icon';

const ICON_SIZE = 40;
/** Within this distance a turn reads "Now". */
const IMMINENT_TURN_M = 10;
/** The banner shares a small screen with the camera image and the panel. */
const TEXT_PROPS = {color: 'textInverse', maxFontSizeMultiplier: 1.5} as const;

const ICONS: Record<TurnType | Exclude<Instruction['type'], 'turn'>, Icon> = {
  straight: ArrowUp,
  slightLeft: ArrowUpLeft,
  left: CornerUpLeft,
  sharpLeft: CornerUpLeft,
  slightRight: ArrowUpRight,
  right: CornerUpRight,
  sharpRight: CornerUpRight,
  uTurn: Undo2,
  leavePath: Footprints,
  joinPath: Footprints,
  offPath: Footprints,
  destination: Flag,
};

export function InstructionBanner({
  session,
}: {
  session: RoutingSession | ActiveSession;
}): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const status = formatGuidanceStatus(session);
  if (session.state === 'routing' || session.routeRequest) {
    return (
      <View accessible aria-busy style={styles.banner}>
        <ActivityIndicator color={palette.white} style={styles.icon} />
        <View style={styles.text}>
          <AppText variant="heading" {...TEXT_PROPS}>
            {status}
          </AppText>
          <AppText numberOfLines={1} {...TEXT_PROPS}>
            {t('guidance.walkingTo', {name: session.place.name})}
          </AppText>
        </View>
      </View>
    );
  }

  const instruction = getInstruction(session.progress);
  const InstructionIcon =
    ICONS[instruction.type === 'turn' ? instruction.turn.type : instruction.type];
  const isImminent = instruction.type === 'turn' && instruction.distanceM < IMMINENT_TURN_M;
  return (
    <View accessible style={styles.banner}>
      <InstructionIcon size={ICON_SIZE} strokeWidth={2.25} color={palette.white} />
      <View style={styles.text}>
        <AppText variant="title" isTabular {...TEXT_PROPS}>
          {isImminent ? t('guidance.now') : formatDistance(instruction.distanceM)}
        </AppText>
        <AppText numberOfLines={3} {...TEXT_PROPS}>
          {status}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 82,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: palette.blue,
    boxShadow: '0 4px 16px rgba(7, 25, 82, 0.35)',
  },
  icon: {width: ICON_SIZE},
  text: {flex: 1},
});
