import Footprints from 'lucide-react-native/icons/footprints';
import Headphones from 'lucide-react-native/icons/headphones';
import Layers from 'lucide-react-native/icons/layers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {FeatureCard} from '../common/FeatureCard';

const FEATURES = [
  {name: 'labels', icon: Layers},
  {name: 'guidance', icon: Footprints},
  {name: 'narration', icon: Headphones},
] as const;

export function ExplorerFeatures({isCompact}: {isCompact: boolean}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[styles.list, isCompact && styles.compact]}>
      {FEATURES.map(({name, icon}) => (
        <FeatureCard
          key={name}
          icon={icon}
          isCompact={isCompact}
          title={t(`unlock.features.${name}.title`)}
          description={t(`unlock.features.${name}.description`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.lg},
  compact: {gap: spacing.sm, paddingVertical: spacing.md},
});
