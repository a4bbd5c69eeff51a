const HTML_ENTITIES = new Map([
  ['amp', '&'],
  ['apos', '’'],
  ['gt', '>'],
  ['lt', '<'],
  ['mdash', '—'],
  ['nbsp', ' '],
  ['ndash', '–'],
  ['quot', '"'],
]);

const HTML_BREAK = /<\/p>|<br\s*\/?>/gi;
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
const HTML_ENTITY = /&(?:#(\d{1,5})|([a-z]+));/g;
const REFERENCE_MARK = / ?\[(?:\d{1,3}|[a-z]{1,2}|(?:note|nb) \d+|[a-z ]+ needed|[a-z ]+\?)\]/g;
/** The two machine-readable repeats that follow a coordinate in Wikipedia's text. */
const COORDINATE_REPEATS = / \/ [\d.]+°[NS] [\d.]+°[EW] \/ -?[\d.]+; -?\d+\.\d+/g;
/** MediaWiki's markup for script variants, such as `-{zh-hans:千米;zh-hant:公里}-`. */
const SCRIPT_VARIANTS = /-\{(?:[a-z-]+:)?([^;{}]*)[^{}]*\}-/g;

/** IPA letters, stress and length marks, and the IPA's Latin and Greek letters. */
const IPA_CHARACTER = /[\u0250-\u02ad\u02b0\u02b2\u02b7\u02c8\u02cc\u02d0æðŋœθ\u0303]/;
const TRANSCRIPTION = /\[[^[\]\n]{1,120}\]|(?<![^\s(:;,])\/[^/\n]{1,120}\/(?![^\s),;.])/g;
/** A parenthesis with at most one nested level, and the space before it. */
const PARENTHESIS = /( ?)([(（])((?:[^()（）\n]|[(（][^()（）\n]*[)）])*)([)）])/g;
const AUDIO_LINK = / ?\(\s*(?:listen|help·info)?\s*\)|ⓘ|^ ?listen$/g;
const PRONUNCIATION_LABEL =
  /(?:^|,)(?: ?(?:locally )?pronounced\b|[^,]*\b(?:pronunciation|IPA) ?(?::|$))[^,]*/gi;
/**
 * Wikipedia's respelling, such as `trə-FAL-gər`, with the stressed syllable in capitals. The gap
 * that the transcription left before it tells it from an acronym.
 */
const RESPELLING = /(^|: |, ) (?:[a-zə]+[- ])*[A-Z]{2,}(?:[- ](?:[a-zə]+|[A-Z]+))*(?=,|$)/g;
const EMPTY_LABEL = /(?:^|,)[^,:：]*[:：](?:\s|\bor\b)*(?=,|$)/g;
const OUTER_PUNCTUATION = /^[\s,，、\]]+|[\s,，、\]]+$/g;

function decodeEntity(entity: string, codePoint?: string, name?: string): string {
  return codePoint
    ? String.fromCodePoint(Number(codePoint))
    : (HTML_ENTITIES.get(name ?? '') ?? entity);
}

/** Keeps what a part of a parenthesis says besides how to pronounce the name. */
function cleanParenthesisPart(part: string): string {
  return part
    .replace(AUDIO_LINK, '')
    .replace(RESPELLING, '$1')
    .replace(PRONUNCIATION_LABEL, '')
    .replace(EMPTY_LABEL, '')
    .replace(OUTER_PUNCTUATION, '');
}

function cleanParenthesis(
  _match: string,
  space: string,
  opening: string,
  content: string,
  closing: string,
): string {
  const parts = content
    .split(/[;；] ?/)
    .map(cleanParenthesisPart)
    .filter(Boolean);
  return parts.length > 0 ? `${space}${opening}${parts.join('; ')}${closing}` : '';
}

/** Removes HTML, reference marks, pronunciation guides and the parentheses that they leave empty. */
export function cleanText(text: string): string {
  return text
    .replace(HTML_BREAK, '\n\n')
    .replace(HTML_TAG, '')
    .replace(HTML_ENTITY, decodeEntity)
    .replace(/[\u200b\u200e\ufeff]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(SCRIPT_VARIANTS, '$1')
    .replace(COORDINATE_REPEATS, '')
    .replace(REFERENCE_MARK, '')
    .replace(TRANSCRIPTION, match => (IPA_CHARACTER.test(match) ? '' : match))
    .replace(PARENTHESIS, cleanParenthesis)
    .replace(/ +(?=[ ,]|\.(?: |$))/gm, '')
    .replace(/ ?\n\s*/g, '\n\n')
    .trim();
}
