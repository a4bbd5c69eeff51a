import CloudOff from 'lucide-react-native/icons/cloud-off';
import Compass from 'lucide-react-native/icons/compass';
import Globe from 'lucide-react-native/icons/globe';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocationProblem} from '../../hooks/useLocationProblem';
import {retryPlaces} from '../../redux/actions/placeActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectPlacesStatus} from '../../redux/slices/placesSlice';
import {selectPosition} from '../../redux/slices/positionSlice';
import {EmptyState} from '../common/EmptyState';
import {PlaceListSkeleton} from '../common/PlaceList';

/** Explains why there is no list, and what to do next. */
export function NearbyPlaceholder({onOpenMap}: {onOpenMap(): void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const locationProblem = useLocationProblem();
  const hasPosition = useAppSelector(state => selectPosition(state) !== null);
  const status = useAppSelector(selectPlacesStatus);
  const browseMap = {label: t('location.browseMap'), icon: MapIcon, onPress: onOpenMap};

  if (locationProblem) {
    const {title, description, remedies} = locationProblem;
    const actions = [...remedies, browseMap];
    return <EmptyState icon={LocateOff} {...{title, description, actions}} />;
  }
  if (!hasPosition) {
    return <PlaceListSkeleton status={t('location.searching')} />;
  }
  switch (status) {
    case 'loading':
    case 'areaLoading':
      return <PlaceListSkeleton status={t(`common.placesStatus.${status}`)} />;
    case 'offline':
      return (
        <EmptyState
          icon={CloudOff}
          title={t('common.placesStatus.offline')}
          description={t('nearby.offline')}
          actions={[{label: t('common.retry'), onPress: () => dispatch(retryPlaces())}]}
        />
      );
    case 'areaNotCovered':
      return (
        <EmptyState
          icon={Globe}
          title={t('common.placesStatus.areaNotCovered')}
          description={t('nearby.areaNotCovered')}
          actions={[browseMap]}
        />
      );
    case 'ready':
      return (
        <EmptyState
          icon={Compass}
          title={t('nearby.empty.title')}
          description={t('nearby.empty.description')}
          actions={[browseMap]}
        />
      );
  }
}
