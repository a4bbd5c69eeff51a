import type {ReactElement} from 'react';
import type {PlaceSelection} from '../../models/place';
import {AppText} from '../common/AppText';
import {Sheet} from '../common/Sheet';

interface PlaceSheetProps {
  selection: PlaceSelection;
  onClose(): void;
}

export function PlaceSheet({selection, onClose}: PlaceSheetProps): ReactElement {
  return (
    <Sheet onClose={onClose}>
      <AppText variant="title">{selection.place.name}</AppText>
    </Sheet>
  );
}
