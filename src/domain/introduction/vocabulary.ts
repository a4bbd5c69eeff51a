import {createWordSet} from '../text/words';

export const PREPOSITIONS_AND_ARTICLES = createWordSet(
  `a about above across after against along amid among an around as at atop before behind below
  beneath beside between beyond by despite during for from in inside into like near next of off on
  onto out outside over past since than the through throughout to toward towards under until up upon
  with within`,
);

/** Words that state no fact of their own: grammar, and the phrases of a friendly guide. */
export const NEUTRAL_WORDS = new Set([
  ...PREPOSITIONS_AND_ARTICLES,
  ...createWordSet(
    `all along also although and another any are back be became because become been being both but can
    could d did do does each even ever every had has have he her here him his how however if is it its
    itself just later let ll many may might more most much now once one only or originally other our own
    quite re s several she so some still such that their them then there these they this those though
    today together too us ve very was we well were what when where whether which while who whose why
    will would yet you your
    admire ahead approach beautiful boasts called charming check come discover enjoy explore famous fascinating
    feel find follow fun gaze get glimpse go goes grand hello hi historic history home imagine impressive know known lies
    located look looking lovely made make makes meet moment name named nestled note notice offers pause picture place quiet
    ready relax remarkable right say see set sight site sits situated special spot stand standing stands step stop
    story striking stroll stunning take thanks time tucked visit visiting walk wander way
    welcome wonderful work worth`,
  ),
]);

/** Each of these changes a statement, so it must come from the source. */
export const NEGATIONS = createWordSet('cannot neither never no nor not t');
export const SUPERLATIVES = createWordSet(
  `biggest busiest deepest earliest finest greatest highest largest last longest newest oldest smallest
  tallest widest`,
);

/** Chinese and Japanese characters that serve grammar or a greeting. */
export const NEUTRAL_CJK_CHARACTER =
  /[\u3040-\u309f的了是在于於和与與及也由为為它其该該这這那里裡座个個一位有被曾就都还還又而并並以从從到至您你们們欢歡迎来來建今如现現坐落属屬着著称稱名字眼前正对對叫做很非常之原达達创創始所]/;

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen twenty`;
const ORDINALS = `zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`;
const TENS = 'thirty forty fifty sixty seventy eighty ninety hundred';

function listNumberWords(words: string, getValue: (index: number) => number): [string, string][] {
  return [...createWordSet(words)].map((word, index) => [word, String(getValue(index))]);
}

/** Maps an English number word to its digits, so that "five" and "5" are the same number. */
export const NUMBER_WORDS: ReadonlyMap<string, string> = new Map([
  ...listNumberWords(UNITS, index => index),
  ...listNumberWords(ORDINALS, index => index),
  ...listNumberWords(TENS, index => 30 + 10 * index),
  ...listNumberWords('thousand million billion', index => 1000 ** (index + 1)),
  ['dozen', '12'],
]);
