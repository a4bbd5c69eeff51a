import type {ReactElement} from 'react';
import {CameraBackdrop} from '../components/camera/CameraBackdrop';
import {Screen} from '../components/common/Screen';
import {ActiveGuidance} from '../components/guidance/ActiveGuidance';
import {Arrival} from '../components/guidance/Arrival';
import {Failure} from '../components/guidance/Failure';
import {isTracking} from '../domain/guidance/guidanceSession';
import {useGoBackWhen} from '../hooks/useGoBackWhen';
import {useGuidanceSession} from '../hooks/useGuidanceSession';
import {usePositionWatch} from '../hooks/usePositionWatch';
import type {ScreenProps} from '../navigation/routes';

export function GuidanceScreen({navigation, route}: ScreenProps<'Guidance'>): ReactElement {
  const {place} = route.params;
  const session = useGuidanceSession(place);
  useGoBackWhen(session.state === 'cancelled');
  usePositionWatch(session.state !== 'arrived');

  return (
    <Screen>
      <CameraBackdrop />
      {isTracking(session) && <ActiveGuidance session={session} onStop={navigation.goBack} />}
      {session.state === 'arrived' && (
        <Arrival
          place={place}
          onListen={() => navigation.replace('Narration', {place})}
          onDone={navigation.goBack}
        />
      )}
      {session.state === 'failed' && <Failure session={session} onClose={navigation.goBack} />}
    </Screen>
  );
}
