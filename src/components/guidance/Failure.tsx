import CloudOff from 'lucide-react-native/icons/cloud-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../assets/theme/tokens';
import {useLocationProblem} from '../../hooks/useLocationProblem';
import type {FailedSession, GuidanceFailure} from '../../models/guidance';
import {startGuidance} from '../../redux/actions/guidanceActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectPosition} from '../../redux/slices/positionSlice';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import type {Icon} from '../common/icon';
import {IconHeading} from '../common/IconHeading';
import {GuidancePanel} from './GuidancePanel';
import {StraightLineArrow} from './StraightLineArrow';

const FAILURE_ICONS: Record<GuidanceFailure, Icon> = {
  routeNotFound: RouteOff,
  tooFar: Footprints,
  areaLoading: Hourglass,
  serverUnreachable: CloudOff,
  locationLost: SatelliteDish,
  locationUnavailable: MapPinOff,
};

interface FailureProps {
  session: FailedSession;
  onClose(): void;
}

/** While a setting withholds the position, its remedy takes the place of the retry. */
export function Failure({session: {failure, place}, onClose}: FailureProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const position = useAppSelector(selectPosition);
  const locationProblem = useLocationProblem();
  const {title, description, remedies} = locationProblem ?? {
    title: t(`guidance.failure.${failure}.title`),
    description: t(`guidance.failure.${failure}.description`),
    remedies: [{label: t('common.retry'), onPress: () => dispatch(startGuidance(place))}],
  };

  return (
    <>
      <View style={[styles.cameraArea, {marginTop: insets.top}]}>
        {position && <StraightLineArrow position={position} place={place} />}
      </View>
      <GuidancePanel>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.message}>
          <IconHeading icon={locationProblem ? MapPinOff : FAILURE_ICONS[failure]} title={title} />
          <AppText color="textSecondary">{description}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label={t('common.close')}
            variant="secondary"
            onPress={onClose}
            style={styles.action}
          />
          <Button {...remedies[0]} style={styles.action} />
        </View>
      </GuidancePanel>
    </>
  );
}

const styles = StyleSheet.create({
  cameraArea: {flexGrow: 1, justifyContent: 'center', padding: spacing.sm},
  message: {gap: spacing.sm, paddingBottom: spacing.xs},
  actions: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md},
  action: {flexGrow: 1},
});
