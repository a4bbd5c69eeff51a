import Footprints from 'lucide-react-native/icons/footprints';
import Headphones from 'lucide-react-native/icons/headphones';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../assets/theme/tokens';
import {useExplorerActions} from '../../hooks/useExplorerActions';
import type {Place} from '../../models/place';
import {useAppSelector} from '../../redux/hooks';
import {selectPosition} from '../../redux/slices/positionSlice';
import {Button} from '../common/Button';

/** Scaled by the font, so that large text stacks the buttons instead of breaking their labels. */
const MIN_BUTTON_WIDTH = 130;

export function PlaceActions({place}: {place: Place}): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {isLocked, openGuidance, openNarration} = useExplorerActions();
  const hasPosition = useAppSelector(state => selectPosition(state) !== null);
  const buttonStyle = [styles.button, {flexBasis: MIN_BUTTON_WIDTH * fontScale}];
  return (
    <View style={styles.row}>
      <Button
        label={t('place.listen')}
        icon={Headphones}
        isLocked={isLocked}
        onPress={() => openNarration(place)}
        style={buttonStyle}
      />
      {hasPosition && (
        <Button
          label={t('place.walk')}
          icon={Footprints}
          variant="secondary"
          isLocked={isLocked}
          onPress={() => openGuidance(place)}
          style={buttonStyle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  button: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
