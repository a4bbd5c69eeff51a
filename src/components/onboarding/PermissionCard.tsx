import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../hooks/useTheme';
import type {PermissionName} from '../../models/permissions';
import {useAppSelector} from '../../redux/hooks';
import {Button} from '../common/Button';
import {FeatureCard} from '../common/FeatureCard';
import {IconDisc} from '../common/IconDisc';

const ICONS = {camera: Camera, location: MapPin};
const MIN_REGULAR_SCREEN_HEIGHT = 720;

interface PermissionCardProps {
  name: PermissionName;
  wasRequested: boolean;
  onRequest(): void;
}

export function PermissionCard({name, wasRequested, onRequest}: PermissionCardProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {permissions} = useServices();
  const status = useAppSelector(state => state.permissions[name]);
  const isCompact = useSafeAreaFrame().height < MIN_REGULAR_SCREEN_HEIGHT;
  const descriptions = {
    granted: t(`onboarding.${name}.purpose`),
    denied: t(`onboarding.${name}.${wasRequested ? 'declined' : 'purpose'}`),
    blocked: t(`onboarding.${name}.declined`),
    approximate: t('onboarding.approximate'),
    servicesDisabled: t('onboarding.servicesDisabled'),
  };
  return (
    <FeatureCard
      icon={ICONS[name]}
      isCompact={isCompact}
      title={t(`onboarding.${name}.title`)}
      description={descriptions[status]}>
      {status === 'granted' && (
        <View
          accessible
          accessibilityRole="image"
          accessibilityLabel={t(`onboarding.${name}.granted`)}>
          <IconDisc
            icon={Check}
            size={32}
            color={colors.surface}
            backgroundColor={colors.success}
          />
        </View>
      )}
      {(status === 'blocked' || status === 'servicesDisabled') && (
        <Button
          isCompact
          variant="secondary"
          label={t('onboarding.settings')}
          accessibilityLabel={t(`onboarding.${name}.openSettings`)}
          onPress={
            status === 'blocked' ? permissions.openAppSettings : permissions.openLocationSettings
          }
        />
      )}
      {(status === 'denied' || status === 'approximate') && (
        <Button
          isCompact
          variant="accent"
          label={t('onboarding.allow')}
          accessibilityLabel={t(`onboarding.${name}.allow`)}
          onPress={onRequest}
        />
      )}
    </FeatureCard>
  );
}
