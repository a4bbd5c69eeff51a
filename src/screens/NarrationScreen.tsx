import VolumeOff from 'lucide-react-native/icons/volume-off';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {SCREEN_MARGIN, spacing} from '../assets/theme/tokens';
import {ProblemBanner} from '../components/common/ProblemBanner';
import {Screen} from '../components/common/Screen';
import {NarrationHeader} from '../components/narration/NarrationHeader';
import {PlayerControls} from '../components/narration/PlayerControls';
import {Transcript} from '../components/narration/Transcript';
import {TranscriptSkeleton} from '../components/narration/TranscriptSkeleton';
import {SourceLine} from '../components/place/SourceLine';
import {useGoBackWhen} from '../hooks/useGoBackWhen';
import type {ScreenProps} from '../navigation/routes';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {
  narrationOpened,
  selectNarrationContent,
  selectNarrationStatus,
} from '../redux/slices/narrationSlice';

/** Below this height, relative to the font scale, the artwork would crowd out the text. */
const MIN_SPACIOUS_HEIGHT = 760;

export function NarrationScreen({route}: ScreenProps<'Narration'>): ReactElement {
  const {place, keepsPlayback} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectNarrationStatus);
  const content = useAppSelector(state => selectNarrationContent(state, place.id));
  const {height, fontScale} = useWindowDimensions();
  const [hasOpened, setHasOpened] = useState(false);
  const hasFailed = status === 'failed' || status === 'voiceUnavailable';
  const isCompact = height / fontScale < MIN_SPACIOUS_HEIGHT || hasFailed;

  useEffect(() => {
    if (!keepsPlayback) {
      dispatch(narrationOpened(place));
    }
    setHasOpened(true);
  }, [dispatch, keepsPlayback, place]);
  useGoBackWhen(hasOpened && status === 'idle');

  return (
    <Screen>
      <NarrationHeader place={place} source={content?.source} isCompact={isCompact} />
      {content ? (
        <Transcript timeline={content.timeline}>
          <SourceLine
            source={content.source}
            modification={content.source.provider === 'mapProvider' ? null : 'shortened'}
          />
        </Transcript>
      ) : (
        <TranscriptSkeleton />
      )}
      {hasFailed && (
        <ProblemBanner
          icon={VolumeOff}
          tone="danger"
          title={t(`narration.status.${status}`)}
          description={t(`narration.remedy.${status}`)}
          style={styles.banner}
        />
      )}
      <PlayerControls isCompact={isCompact} hasFailed={hasFailed} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: SCREEN_MARGIN, marginTop: spacing.sm, marginBottom: spacing.md},
});
