import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatSourceName} from '../../assets/strings/formatSourceName';
import {spacing} from '../../assets/theme/tokens';
import type {SourceRecord} from '../../models/source';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';

/** How the shown text differs from the source, which its licence requires the app to say. */
export type Modification = 'shortened' | 'adapted' | null;

const SEPARATOR = ' · ';

interface SourceLineProps {
  source: SourceRecord;
  modification: Modification;
}

export function SourceLine({source, modification}: SourceLineProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {license, licenseUrl} = source;

  return (
    <View style={styles.line}>
      <AppText variant="secondary" color="textSecondary">
        {t('place.source', {name: formatSourceName(source)})}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {SEPARATOR}
        {modification && t(`place.${modification}`) + SEPARATOR}
      </AppText>
      <Touchable
        accessibilityRole="link"
        accessibilityLabel={t('place.licenseLabel', {license})}
        onPress={() =>
          navigation.dispatch(StackActions.push('Source', {title: license, url: licenseUrl}))
        }
        style={styles.link}>
        <AppText variant="secondary" color="textSecondary" style={styles.linkText}>
          {license}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  // Extends the touch target to 44 points without making the line taller.
  link: {maxWidth: '100%', paddingVertical: spacing.md, marginVertical: -spacing.md},
  linkText: {textDecorationLine: 'underline'},
});
