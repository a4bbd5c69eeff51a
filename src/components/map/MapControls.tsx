import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, spacing} from '../../assets/theme/tokens';
import {createThemedStyles} from '../../hooks/useTheme';
import {IconButton} from '../common/IconButton';
import {MapAttribution} from '../common/MapAttribution';

interface MapControlsProps {
  canLocate: boolean;
  onLocate(): void;
  onZoom(levels: number): void;
  /** Sits left of the buttons. */
  children: ReactNode;
}

/** Leaves the bottom left corner free, where Apple and Google put their logos. */
export function MapControls({
  canLocate,
  onLocate,
  onZoom,
  children,
}: MapControlsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <View style={styles.zoom}>
        <IconButton
          icon={Plus}
          accessibilityLabel={t('map.zoomIn')}
          onPress={() => onZoom(1)}
          style={styles.zoomButton}
        />
        <View style={styles.separator} />
        <IconButton
          icon={Minus}
          accessibilityLabel={t('map.zoomOut')}
          onPress={() => onZoom(-1)}
          style={styles.zoomButton}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.leading}>{children}</View>
        <IconButton
          icon={canLocate ? LocateFixed : LocateOff}
          variant="floating"
          size={52}
          accessibilityLabel={t('map.locate')}
          onPress={onLocate}
        />
      </View>
      <MapAttribution style={styles.attribution} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  controls: {alignItems: 'flex-end', gap: spacing.md, pointerEvents: 'box-none'},
  zoom: {
    marginRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  zoomButton: {backgroundColor: colors.surface},
  separator: {height: 1, marginHorizontal: spacing.sm, backgroundColor: colors.border},
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  leading: {flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none'},
  attribution: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
