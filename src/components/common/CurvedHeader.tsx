import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getTitleVariant, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {AppText} from './AppText';
import {CURVE_HEIGHT, CurvedBackground} from './CurvedBackground';
import {IconButton} from './IconButton';

/** A fixed header at twice its size would leave a small phone no room for content. */
const MAX_FONT_SCALE = 1.4;

export interface CurvedHeaderProps {
  title: string;
  description: string;
  /** A trailing control. */
  action?: ReactNode;
  /** Content below the title, on the gradient. */
  children?: ReactNode;
}

export function CurvedHeader({
  title,
  description,
  action,
  children,
}: CurvedHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: insets.top + spacing.sm}]}>
      <CurvedBackground />
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          variant="inverse"
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
        <View style={styles.titles}>
          <AppText
            variant={getTitleVariant(title)}
            color="textInverse"
            accessibilityRole="header"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="secondary"
            color="textInverse"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {description}
          </AppText>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {zIndex: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: CURVE_HEIGHT + spacing.xl},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
});
