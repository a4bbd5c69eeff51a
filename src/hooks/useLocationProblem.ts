import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import {requestPermission} from '../redux/actions/permissionActions';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectLocationProblem} from '../redux/selectors/selectLocationProblem';

interface Remedy {
  label: string;
  onPress(): void;
}

export interface PermissionProblemView {
  title: string;
  description: string;
  /** The most direct remedy first. */
  remedies: Remedy[];
}

/** Describes why there is no position and how to get one; null when nothing is wrong. */
export function useLocationProblem(): PermissionProblemView | null {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectLocationProblem);
  if (!problem) {
    return null;
  }

  const requestLocation = (): Promise<void> => dispatch(requestPermission('location'));
  const openSettings = {label: t('common.openSettings'), onPress: permissions.openAppSettings};
  const remedies = {
    denied: [{label: t('location.allow'), onPress: requestLocation}, openSettings],
    blocked: [openSettings],
    approximate: [{label: t('location.allowPrecise'), onPress: requestLocation}, openSettings],
    servicesDisabled: [{label: t('location.turnOn'), onPress: permissions.openLocationSettings}],
  };
  return {
    title: t(`location.${problem}.title`),
    description: t(`location.${problem}.description`),
    remedies: remedies[problem],
  };
}
