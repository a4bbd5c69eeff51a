import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {palette, radii, spacing} from '../../assets/theme/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {AreaContentView} from '../../hooks/useAreaContent';
import {createThemedStyles} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';

interface MapStatusProps {
  /** Null while the map is too far out to show places. */
  content: AreaContentView | null;
}

/** Says why the map shows no places. */
export function MapStatus({content}: MapStatusProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const status = content?.status ?? 'pickCity';
  const message = {
    pickCity: t('map.status.pickCity'),
    loading: t('common.placesStatus.loading'),
    areaLoading: t('map.status.areaLoading'),
    areaNotCovered: t('common.placesStatus.areaNotCovered'),
    offline: t('common.placesStatus.offline'),
    ready: content?.places.length ? null : t('map.status.empty'),
  }[status];
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.status}>
      {(status === 'loading' || status === 'areaLoading') && (
        <ActivityIndicator color={palette.white} />
      )}
      <AppText
        variant="secondaryBold"
        color="textInverse"
        maxFontSizeMultiplier={1.4}
        style={styles.message}>
        {message}
      </AppText>
      {content?.status === 'offline' && (
        <Touchable
          accessibilityLabel={t('common.retry')}
          hitSlop={spacing.md}
          onPress={content.retry}>
          <AppText variant="secondaryBold" maxFontSizeMultiplier={1.4} style={styles.retry}>
            {t('common.retry')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({shadows}) => ({
  status: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: palette.plate,
    boxShadow: shadows.floating,
  },
  message: {flexShrink: 1},
  retry: {color: palette.mint},
}));
