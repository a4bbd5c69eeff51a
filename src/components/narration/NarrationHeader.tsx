import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatSourceName} from '../../assets/strings/formatSourceName';
import {getTitleVariant, palette, radii, spacing} from '../../assets/theme/tokens';
import type {Place} from '../../models/place';
import type {SourceRecord} from '../../models/source';
import {AppText} from '../common/AppText';
import {getPlaceIcon} from '../common/CategoryBadge';
import {CurvedHeader} from '../common/CurvedHeader';
import {IconDisc} from '../common/IconDisc';

interface NarrationHeaderProps {
  place: Place;
  source: SourceRecord | undefined;
  /** Leaves out the artwork, which gives the text its room. */
  isCompact: boolean;
}

export function NarrationHeader({place, source, isCompact}: NarrationHeaderProps): ReactElement {
  const {t} = useTranslation();
  const credit = source
    ? t('place.source', {name: formatSourceName(source)})
    : t('narration.status.loading');
  if (isCompact) {
    return <CurvedHeader title={place.name} description={credit} />;
  }
  return (
    <CurvedHeader title={t('narration.title')} description={t('narration.description')}>
      <View style={styles.artwork}>
        <IconDisc
          icon={getPlaceIcon(place)}
          size={100}
          color={palette.white}
          backgroundColor={palette.translucentWhite}
        />
      </View>
      <AppText
        variant={getTitleVariant(place.name)}
        color="textInverse"
        isCentered
        numberOfLines={2}>
        {place.name}
      </AppText>
      <AppText variant="secondary" color="textInverse" isCentered>
        {credit}
      </AppText>
    </CurvedHeader>
  );
}

const styles = StyleSheet.create({
  artwork: {
    alignSelf: 'center',
    padding: spacing.md,
    marginTop: spacing.xl,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.08)',
  },
});
