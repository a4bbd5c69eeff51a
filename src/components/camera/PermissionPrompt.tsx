import {useNavigation} from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {radii, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {useCameraProblem} from '../../hooks/useCameraProblem';
import {useLocationProblem} from '../../hooks/useLocationProblem';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconHeading} from '../common/IconHeading';

/** Explains the missing location, or else the missing camera, and offers each remedy. */
export function PermissionPrompt(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const locationProblem = useLocationProblem();
  const cameraProblem = useCameraProblem();
  const {title, description, remedies} = locationProblem ?? cameraProblem;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <IconHeading icon={locationProblem ? MapPinOff : CameraOff} title={title} />
        <AppText color="textSecondary">{description}</AppText>
        <View style={styles.actions}>
          {remedies.map((remedy, index) => (
            <Button
              key={remedy.label}
              variant={index === 0 ? 'primary' : 'secondary'}
              isCompact
              {...remedy}
            />
          ))}
          {locationProblem && (
            <Button
              variant="link"
              isCompact
              icon={MapIcon}
              label={t('location.browseMap')}
              onPress={() => navigation.navigate('Map')}
            />
          )}
        </View>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  card: {gap: spacing.md, padding: spacing.xl, borderRadius: radii.lg},
  actions: {gap: spacing.sm, marginTop: spacing.xs},
});
