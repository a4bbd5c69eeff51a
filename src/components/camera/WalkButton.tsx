import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, palette, radii} from '../../assets/theme/tokens';
import {useExplorerActions} from '../../hooks/useExplorerActions';
import type {Place} from '../../models/place';
import {IconDisc} from '../common/IconDisc';
import {Touchable} from '../common/Touchable';

export function WalkButton({place}: {place: Place}): ReactElement {
  const {t} = useTranslation();
  const {isLocked, openGuidance} = useExplorerActions();
  const label = t('camera.walkTo', {name: place.name});
  return (
    <Touchable
      accessibilityLabel={isLocked ? t('common.locked', {label}) : label}
      onPress={() => openGuidance(place)}
      style={styles.button}>
      <IconDisc
        icon={Footprints}
        size={32}
        color={palette.white}
        backgroundColor={palette.translucentWhite}
      />
      {isLocked && (
        <View style={styles.lock}>
          <Lock size={9} strokeWidth={3} color={palette.navy} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lock: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: palette.white,
  },
});
