import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {createThemedStyles} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {CURVE_HEIGHT} from '../common/CurvedBackground';

/** The scrolling body of a screen of `SettingsGroup`s. */
export function SettingsList({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.scroller}
      contentContainerStyle={[styles.list, {paddingBottom: insets.bottom + spacing.xxl}]}>
      {children}
    </ScrollView>
  );
}

interface SettingsGroupProps {
  title?: string;
  children: ReactNode;
}

/** One card of rows, with a separator between them. */
export function SettingsGroup({title, children}: SettingsGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title && (
        <AppText
          variant="secondaryBold"
          color="textSecondary"
          accessibilityRole="header"
          style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // Scrolls under the header's curve.
  scroller: {marginTop: -CURVE_HEIGHT},
  list: {gap: spacing.xl, paddingHorizontal: SCREEN_MARGIN, paddingTop: CURVE_HEIGHT + spacing.lg},
  title: {marginBottom: spacing.sm, marginLeft: spacing.xs},
  card: {paddingVertical: spacing.xs},
  separator: {height: 1, backgroundColor: colors.surfaceMuted},
}));
