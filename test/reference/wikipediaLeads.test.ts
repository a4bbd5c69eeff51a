import {extractExcerpt, extractModelInput} from '../../src/domain/introduction/excerpt';
import {validateIntroduction} from '../../src/domain/introduction/validateIntroduction';
import {cleanText} from '../../src/domain/text/cleanText';
import {countWords} from '../../src/domain/text/words';
import {
  describeWithReferenceData,
  readJsonLines,
  resolveReferencePath,
} from '../support/referenceData';

const PRONUNCIATION_GUIDE =
  /[ˈˌːɐ-ʭ]|pronounced|pronunciation|\bIPA\b|\(listen\)|[(（][\s;,、]*[)）]/;
const SENTENCE_END = /[.!?。！？]["'”)）」]*$/;
/** Written independently of the splitter's own list. */
const DANGLING_ABBREVIATION = /(?:\b(?:St|Mt|Dr|Mrs?|Col|Fr|No|lit|i\.e)|\([cr]|\[\.\.)\.\]?$/;

const NUMBER = /\d+/g;
const NUMBER_WORDS = ['two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const NUMBER_WORD = new RegExp(`\\b(?:${NUMBER_WORDS.join('|')})\\b`, 'g');
const CAPITALIZED_WORD = /(?<!\p{L})\p{Lu}\p{Ll}{2,}(?!\p{L})/gu;
/** The name before a word such as "city", "church" or "square". */
const CHINESE_NAME = /\p{Script=Han}{2}(?=市|省|教堂|广场|寺|灯塔|国家公园)/gu;

function loadLeads() {
  return readJsonLines(resolveReferencePath('text/wikipedia_leads.jsonl')).map(row => {
    const source = {text: cleanText(row.text), language: row.lang};
    return {...source, excerpt: extractExcerpt(source), modelInput: extractModelInput(source)};
  });
}

function hasBalancedParentheses(text) {
  return text.split(/[(（]/).length === text.split(/[)）]/).length;
}

/** Returns one copy of `text` per match, with that match replaced. */
function replaceEachMatch(text, pattern, getReplacement) {
  return [...text.matchAll(pattern)].map(
    ({0: match, index}) =>
      text.slice(0, index) + getReplacement(match, index) + text.slice(index + match.length),
  );
}

describeWithReferenceData('Wikipedia leads', () => {
  let leads;

  beforeAll(() => {
    leads = loadLeads();
  });

  const findExcerpts = isFaulty => leads.filter(isFaulty).map(lead => lead.excerpt);
  const isAccepted = (text, lead) =>
    validateIntroduction(text, lead.modelInput, lead.language) === 'valid';

  function measureRejectedShare(changeExcerpt) {
    const outcomes = leads.flatMap(lead => changeExcerpt(lead).map(text => isAccepted(text, lead)));
    expect(outcomes.length).toBeGreaterThan(100);
    return outcomes.filter(outcome => !outcome).length / outcomes.length;
  }

  /** Replaces each name in an excerpt with a name from the whole corpus. */
  function createNameChanger(pattern) {
    const corpus = leads.map(lead => lead.text).join(' ');
    const corpusWords = new Set(corpus.split(' '));
    const isName = word => word === word.toLowerCase() || !corpusWords.has(word.toLowerCase());
    const names = [...new Set(corpus.match(pattern))].filter(isName);
    return ({excerpt}) =>
      replaceEachMatch(excerpt, pattern, (match, index) =>
        names.includes(match) ? names[(index * 131 + excerpt.length) % names.length] : match,
      ).filter(text => text !== excerpt);
  }

  test('no excerpt keeps a pronunciation guide', () => {
    expect(findExcerpts(({excerpt}) => PRONUNCIATION_GUIDE.test(excerpt))).toEqual([]);
  });

  test('no excerpt is cut mid-sentence, except at the 90-word limit', () => {
    const isCut = ({excerpt, text}) =>
      !SENTENCE_END.test(excerpt) ||
      DANGLING_ABBREVIATION.test(excerpt) ||
      !hasBalancedParentheses(excerpt) ||
      /^ \p{Ll}/u.test(text.replace(/\s+/g, ' ').slice(excerpt.length));
    expect(findExcerpts(lead => isCut(lead) && countWords(lead.excerpt) !== 90)).toEqual([]);
  });

  test('validation accepts every unchanged excerpt', () => {
    expect(findExcerpts(lead => !isAccepted(lead.excerpt, lead))).toEqual([]);
  });

  test('validation rejects 99% of excerpts in which one number was changed', () => {
    const share = measureRejectedShare(({excerpt}) => [
      ...replaceEachMatch(excerpt, NUMBER, (digits, index) => Number(digits) + 1 + (index % 9)),
      ...replaceEachMatch(excerpt, NUMBER_WORD, word =>
        NUMBER_WORDS.at(NUMBER_WORDS.indexOf(word) - 1),
      ),
    ]);
    expect(share).toBeGreaterThanOrEqual(0.99);
  });

  test.each([
    ['capitalized', CAPITALIZED_WORD],
    ['Chinese', CHINESE_NAME],
  ])('validation rejects 99% of excerpts in which one %s name was changed', (_, pattern) => {
    expect(measureRejectedShare(createNameChanger(pattern))).toBeGreaterThanOrEqual(0.99);
  });
});
