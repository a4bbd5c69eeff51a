import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {palette, spacing} from '../../assets/theme/tokens';
import {AppText} from '../common/AppText';
import {IconDisc} from '../common/IconDisc';
import {Touchable} from '../common/Touchable';
import {MAX_LABEL_FONT_SCALE} from './LabelPlate';

const MENU_ITEMS = [
  {screen: 'Nearby', icon: List, labelKey: 'camera.nearby'},
  {screen: 'History', icon: History, labelKey: 'camera.history'},
  {screen: 'Settings', icon: Settings, labelKey: 'camera.settings'},
] as const;

function CameraMenuView(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.menu}>
      {MENU_ITEMS.map(({screen, icon, labelKey}) => (
        <Touchable
          key={screen}
          accessibilityLabel={t(labelKey)}
          onPress={() => navigation.navigate(screen)}
          style={styles.item}>
          <IconDisc
            icon={icon}
            size={48}
            color={palette.white}
            backgroundColor={palette.translucentWhite}
          />
          <AppText
            variant="secondaryBold"
            color="textInverse"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

export const CameraMenu = memo(CameraMenuView);

const styles = StyleSheet.create({
  menu: {alignSelf: 'stretch', flexDirection: 'row'},
  item: {flex: 1, alignItems: 'center', gap: spacing.xs},
});
