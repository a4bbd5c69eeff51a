import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, type AppTextProps} from './AppText';

/** The credit that the ODbL requires wherever map data is shown. */
export function MapAttribution(textProps: Pick<AppTextProps, 'color' | 'style'>): ReactElement {
  const {t} = useTranslation();
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      isCentered
      maxFontSizeMultiplier={1.2}
      {...textProps}>
      {t('common.mapAttribution')}
    </AppText>
  );
}
