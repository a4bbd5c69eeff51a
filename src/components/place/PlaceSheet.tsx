import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme/tokens';
import {usePlaceSelection} from '../../hooks/usePlaceSelection';
import {usePositionWatch} from '../../hooks/usePositionWatch';
import type {PlaceSelection} from '../../models/place';
import {Sheet, type SheetProps} from '../common/Sheet';
import {AlternativePlaces} from './AlternativePlaces';
import {IdentificationCard} from './IdentificationCard';
import {PlaceActions} from './PlaceActions';
import {PlaceFooter} from './PlaceFooter';
import {PlaceIntroduction} from './PlaceIntroduction';

interface PlaceSheetProps extends Omit<SheetProps, 'children'> {
  selection: PlaceSelection;
}

function PlaceSheetContent({selection}: {selection: PlaceSelection}): ReactElement {
  const {place, alternatives, chooseAlternative} = usePlaceSelection(selection);
  usePositionWatch();
  return (
    <View testID="place-sheet" style={styles.content}>
      <IdentificationCard place={place} />
      <PlaceActions place={place} />
      <PlaceIntroduction key={place.id} place={place} />
      {alternatives.length > 0 && (
        <AlternativePlaces places={alternatives} onChoose={chooseAlternative} />
      )}
      <PlaceFooter place={place} />
    </View>
  );
}

export function PlaceSheet({selection, ...sheetProps}: PlaceSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <PlaceSheetContent key={selection.place.id} selection={selection} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
});
