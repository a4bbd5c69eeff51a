import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import {requestPermission} from '../redux/actions/permissionActions';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectCameraPermission} from '../redux/slices/permissionsSlice';
import type {PermissionProblemView} from './useLocationProblem';

/** Describes a missing camera permission and how to grant it. */
export function useCameraProblem(): PermissionProblemView {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const dispatch = useAppDispatch();
  const canRequest = useAppSelector(selectCameraPermission) === 'denied';
  const allow = {
    label: t('camera.permission.allow'),
    onPress: () => dispatch(requestPermission('camera')),
  };
  const openSettings = {label: t('common.openSettings'), onPress: permissions.openAppSettings};
  return {
    title: t('camera.permission.title'),
    description: t('camera.permission.description'),
    remedies: canRequest ? [allow, openSettings] : [openSettings],
  };
}
