import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../assets/theme/tokens';
import {createThemedStyles, useTheme} from '../../hooks/useTheme';
import type {Place} from '../../models/place';
import {deleteHistoryEntry} from '../../redux/actions/historyActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectHistoryEntry} from '../../redux/slices/historySlice';
import {AppText} from '../common/AppText';
import {MapAttribution} from '../common/MapAttribution';
import {Touchable} from '../common/Touchable';

const ICON_SIZE = 16;

export function PlaceFooter({place}: {place: Place}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => selectHistoryEntry(state, place.id));
  return (
    <View style={styles.footer}>
      <MapAttribution />
      {entry && (
        <Touchable
          accessibilityLabel={t('place.deleteLabel')}
          onPress={() => dispatch(deleteHistoryEntry(entry))}
          style={styles.delete}>
          <Trash size={ICON_SIZE} color={colors.danger} />
          <AppText variant="secondaryBold" color="danger">
            {t('place.delete')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // The height is the same with and without the button, so that the sheet does not jump.
  footer: {
    minHeight: MIN_TOUCH_SIZE + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  delete: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
}));
