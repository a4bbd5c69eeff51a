import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme/tokens';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {AppText} from './AppText';
import type {Icon} from './icon';
import {IconDisc} from './IconDisc';

/** The title of a card or a panel. Large text takes the icon's width. */
export function IconHeading({icon, title}: {icon: Icon; title: string}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconDisc icon={icon} size={48} />}
      <AppText
        variant="heading"
        accessibilityRole="header"
        maxFontSizeMultiplier={1.7}
        style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
