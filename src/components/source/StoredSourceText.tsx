import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import type {BestSource} from '../../models/source';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconDisc} from '../common/IconDisc';
import {SourceLine} from '../place/SourceLine';

interface StoredSourceTextProps {
  storedSource: BestSource;
  isConnected: boolean;
  /** Offered only with a connection. */
  onRetry(): void;
}

export function StoredSourceText({
  storedSource: {source, completeness},
  isConnected,
  onRetry,
}: StoredSourceTextProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const cause = isConnected ? 'failed' : 'offline';
  const extent = completeness === 'summary' ? 'opening' : 'copy';
  return (
    <ScrollView
      contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.xxl}]}>
      <Card style={styles.notice}>
        <View style={styles.noticeRow}>
          <IconDisc icon={CloudOff} size={36} />
          <AppText variant="secondary" color="textSecondary" style={styles.noticeText}>
            {t(`place.sourceScreen.${cause}.${extent}`)}
          </AppText>
        </View>
        {isConnected && (
          <Button label={t('common.retry')} variant="secondary" isCompact onPress={onRetry} />
        )}
      </Card>
      <AppText variant="heading" accessibilityRole="header">
        {source.title}
      </AppText>
      {source.text.split('\n\n').map((paragraph, index) => (
        <AppText key={index} variant="story" accessibilityLanguage={source.language} selectable>
          {paragraph}
        </AppText>
      ))}
      <SourceLine
        source={source}
        modification={source.provider === 'mapProvider' ? null : 'shortened'}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.lg},
  notice: {gap: spacing.md, padding: spacing.md},
  noticeRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  noticeText: {flex: 1},
});
