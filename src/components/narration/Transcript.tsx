import {
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {type LayoutRectangle, ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {findSentence, groupParagraphs, type Timeline} from '../../domain/narration/timeline';
import type {Sentence} from '../../domain/text/splitSentences';
import {useTheme} from '../../hooks/useTheme';
import {useAppSelector} from '../../redux/hooks';
import {selectNarration} from '../../redux/slices/narrationSlice';
import {AppText} from '../common/AppText';
import {EdgeFade} from './EdgeFade';

/** After the user scrolls, the text stays where they put it for this long. */
const FOLLOW_DELAY_MS = 5000;
/** The text scrolls again after this many characters, so a long sentence stays in view. */
const FOLLOW_STEP_LENGTH = 40;
/** The spoken line rests this far down the visible height. */
const FOLLOW_ANCHOR_FRACTION = 0.35;

interface ParagraphProps {
  text: string;
  sentences: Sentence[];
  currentSentence: Sentence | null;
  onMeasure(sentences: Sentence[], layout: LayoutRectangle): void;
}

const Paragraph = memo(({text, sentences, currentSentence, onMeasure}: ParagraphProps) => {
  const {colors} = useTheme();
  const {startOffset} = sentences[0];
  const {endOffset} = sentences[sentences.length - 1];
  return (
    <AppText
      variant="story"
      color="textSecondary"
      onLayout={({nativeEvent}) => onMeasure(sentences, nativeEvent.layout)}>
      {text.slice(startOffset, currentSentence?.startOffset ?? endOffset)}
      {currentSentence && (
        <AppText
          testID="current-sentence"
          variant="story"
          style={{backgroundColor: colors.highlight}}>
          {currentSentence.text}
        </AppText>
      )}
      {currentSentence && text.slice(currentSentence.endOffset, endOffset)}
    </AppText>
  );
});

interface TranscriptProps {
  timeline: Timeline;
  /** Follows the text. */
  children: ReactNode;
}

/** The whole text, which highlights the current sentence and scrolls along with the voice. */
export function Transcript({timeline, children}: TranscriptProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const lastDragAtRef = useRef(0);
  const layoutsRef = useRef(new Map<Sentence[], LayoutRectangle>());
  const [visibleHeight, setVisibleHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const paragraphs = useMemo(() => groupParagraphs(timeline), [timeline]);
  const currentSentence = useAppSelector(state =>
    findSentence(timeline, selectNarration(state).offset),
  );
  const stepOffset = useAppSelector(
    state => Math.floor(selectNarration(state).offset / FOLLOW_STEP_LENGTH) * FOLLOW_STEP_LENGTH,
  );
  const currentParagraph = paragraphs.find(sentences =>
    sentences.some(sentence => sentence === currentSentence),
  );

  // Nested text has no layout of its own, so the line is interpolated within its paragraph.
  const scrollToVoice = useCallback(() => {
    const layout = currentParagraph && layoutsRef.current.get(currentParagraph);
    if (!layout || Date.now() - lastDragAtRef.current < FOLLOW_DELAY_MS) {
      return;
    }
    const {startOffset} = currentParagraph[0];
    const {endOffset} = currentParagraph[currentParagraph.length - 1];
    const fraction = Math.max(0, stepOffset - startOffset) / (endOffset - startOffset);
    const y = layout.y + fraction * layout.height - FOLLOW_ANCHOR_FRACTION * visibleHeight;
    scrollRef.current?.scrollTo({y: Math.max(0, y), animated: !isMotionReduced});
  }, [currentParagraph, isMotionReduced, stepOffset, visibleHeight]);
  useEffect(scrollToVoice, [scrollToVoice]);

  const recordLayout = useCallback((sentences: Sentence[], layout: LayoutRectangle) => {
    layoutsRef.current.set(sentences, layout);
  }, []);

  function recordDrag(): void {
    lastDragAtRef.current = Date.now();
  }

  return (
    <View style={styles.transcript}>
      <ScrollView
        ref={scrollRef}
        onLayout={({nativeEvent}) => setVisibleHeight(nativeEvent.layout.height)}
        onContentSizeChange={scrollToVoice}
        onScrollBeginDrag={recordDrag}
        onScrollEndDrag={recordDrag}
        contentContainerStyle={styles.content}>
        {paragraphs.map(sentences => (
          <Paragraph
            key={sentences[0].startOffset}
            text={timeline.text}
            sentences={sentences}
            currentSentence={sentences === currentParagraph ? currentSentence : null}
            onMeasure={recordLayout}
          />
        ))}
        {children}
      </ScrollView>
      <EdgeFade edge="top" />
      <EdgeFade edge="bottom" />
    </View>
  );
}

const styles = StyleSheet.create({
  transcript: {flex: 1},
  content: {gap: spacing.lg, padding: SCREEN_MARGIN},
});
