import fc from 'fast-check';
import {extractExcerpt} from '../../../src/domain/introduction/excerpt';
import {validateIntroduction} from '../../../src/domain/introduction/validateIntroduction';
import {cleanText} from '../../../src/domain/text/cleanText';
import {splitSentences} from '../../../src/domain/text/splitSentences';
import {countWords} from '../../../src/domain/text/words';

const ARBITRARY_TEXT = fc
  .array(fc.oneof(fc.constantFrom(...'.!?。 \n()[]/;:"<>&'), fc.string({unit: 'grapheme'})))
  .map(parts => parts.join(''));

describe('cleanText', () => {
  test.each([
    ['Tern (/tɜːrn/) stands.', 'Tern stands.'],
    ['Tern (/ˈtɜːrnhoʊm/ TURN-hohm) stands.', 'Tern stands.'],
    ['Tern Holm ( TURN HOH-lum) stands.', 'Tern Holm stands.'],
    ['Tern (French pronunciation: [tɛʁn] (listen)) stands.', 'Tern stands.'],
    ['Tern (pronounced TURN, built 1704) stands.', 'Tern (built 1704) stands.'],
    ['Tern (Maltese: Forti Tern, IPA: [tɛrn]) stands.', 'Tern (Maltese: Forti Tern) stands.'],
    ['Tern (English: /tɜːn/ or /tɜːrn/; Welsh: Môr) stands.', 'Tern (Welsh: Môr) stands.'],
    ['Tern (; ) stands ( ).', 'Tern stands.'],
    ['燕堡（、）是一座城堡。', '燕堡是一座城堡。'],
    ['Built in 1704.[1][a] It fell [citation needed].', 'Built in 1704. It fell.'],
    ['<p>Salt &amp; <b>sand</b></p><p>It&#39;s old.</p>', "Salt & sand\n\nIt's old."],
    ['高10-{zh-hans:米;zh-hant:公尺}-。', '高10米。'],
  ])('cleans %j', (text, expected) => {
    expect(cleanText(text)).toBe(expected);
  });

  test.each([
    'The Salt Board (SB) met at 5 km/h and/or less.',
    'It is listed (UNESCO) and tall (12 m; 39 ft).',
    'He wrote "the [north] wall fell" in 1704 (c. 300 years ago).',
    'Depth < 5 m and width > 2 m.',
    'The dome (a pronounced bulge) leans.',
    'It was a base (ex-NATO) until 1990.',
  ])('leaves %j alone', text => {
    expect(cleanText(text)).toBe(text);
  });
});

describe('splitSentences', () => {
  test.each([
    ['en', ['St. Mary stands on Mt. Hope.', 'It is old.']],
    ['en', ['The U.S. Army left in 1921.', 'Dr. J. R. Pell stayed.']],
    ['en', ['It stands in Washington, D.C.', 'The dome is 4.5 m wide.']],
    ['en', ['It was built c. 1672 for Henry V.', 'He never came.']],
    ['en', ['They called it "the Rock."', 'Why?', 'Nobody knows!']],
    ['en', ['The keep (rebuilt by Gen. Pell. See below) is square.', 'It leans.']],
    ['en', ['He wrote "at dawn [...] Pell fled".', 'It was true.']],
    ['de', ['Die Burg entstand im 13. Jahrhundert.', 'Sie steht noch.']],
    ['zh', ['燕堡建于1704年。', '高4.5米！', '它还在吗？']],
  ])('splits %s text into %j', (language, sentences) => {
    const text = sentences.join(language === 'zh' ? '' : ' ');
    expect(splitSentences(text, language).map(sentence => sentence.text)).toEqual(sentences);
  });

  test('a line break ends a sentence', () => {
    expect(splitSentences('No full stop\n\nSecond.')).toEqual([
      {text: 'No full stop', startOffset: 0, endOffset: 12},
      {text: 'Second.', startOffset: 14, endOffset: 21},
    ]);
  });

  test('the offsets locate every character but whitespace exactly once', () => {
    fc.assert(
      fc.property(ARBITRARY_TEXT, text => {
        const slices = splitSentences(text).map(({startOffset, endOffset}) =>
          text.slice(startOffset, endOffset),
        );
        expect(slices.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
      {seed: 1},
    );
  });
});

describe('extractExcerpt', () => {
  const createExcerpt = text => extractExcerpt({text: cleanText(text), language: 'en'});
  const buildSentence = wordCount => `Word${' word'.repeat(wordCount - 1)}.`;

  test('gives two whole sentences without the pronunciation', () => {
    expect(
      createExcerpt("St. Mary's (/ˈmɛəriz/; ) was built c. 1250. It has a spire. It leans."),
    ).toBe("St. Mary's was built c. 1250. It has a spire.");
  });

  test('drops a second sentence that would pass 90 words', () => {
    expect(createExcerpt(`${buildSentence(60)} ${buildSentence(31)}`)).toBe(buildSentence(60));
  });

  test('cuts a longer first sentence at 90 words', () => {
    expect(createExcerpt(buildSentence(91))).toBe(buildSentence(90).replace('.', '…'));
  });

  test('cuts Chinese text, which has no spaces', () => {
    expect(createExcerpt('城堡'.repeat(200))).toBe(`${'城堡'.repeat(90)}…`);
  });

  test('stays within 90 words for any text', () => {
    fc.assert(
      fc.property(ARBITRARY_TEXT, text => countWords(createExcerpt(text.repeat(30))) <= 90),
      {seed: 1},
    );
  });
});

describe('validateIntroduction', () => {
  const SOURCE =
    'Fort Tern is a coastal fort in Eastmere. It was designed by Ada B. Merriman and completed in ' +
    '1704. Its five bastions were cut from red sandstone, and it once held 1,200 soldiers. King ' +
    'Edmund II visited in the 18th century. The garrison left in 1921, and the barracks became a school.';
  const validate = text => validateIntroduction(text, SOURCE, 'en');

  test.each([
    'Welcome to Fort Tern! Ada Merriman designed this coastal fort, completed in 1704.',
    "Perched on Eastmere's coast, Fort Tern has 5 bastions of red sandstone.",
    'Fort Tern once held 1200 soldiers. Its garrison left in 1921.',
    'You are looking at Fort Tern, which King Edmund II visited in the eighteenth century.',
    'Take a look at one of the five sandstone bastions of Fort Tern.',
  ])('accepts %j', text => {
    expect(validate(text)).toBe('valid');
  });

  test.each([
    ['unsupportedNumber', 'Fort Tern was completed in 1740.'],
    ['unsupportedNumber', 'Fort Tern has six bastions of red sandstone.'],
    ['unsupportedNumber', 'Fort Tern once held 200 soldiers.'],
    ['unsupportedNumber', 'Merriman designed it, and it was completed in 1921.'],
    ['unsupportedNumber', 'King Edmund II visited in the 19th century.'],
    ['unsupportedName', 'Fort Tern was designed by Ada Marlowe.'],
    ['unsupportedName', 'Marlowe designed Fort Tern, a coastal fort.'],
    ['unsupportedName', 'Alfred designed Fort Tern, a coastal fort.'],
    ['unsupportedName', 'Fort Tern was designed by Edmund Merriman.'],
    ['unsupportedName', 'King Edmund III visited Fort Tern.'],
    ['ungrounded', 'Fort Tern is a coastal fort in Eastmere. A ghost haunts its dungeon.'],
    ['ungrounded', 'Fort Tern is the oldest coastal fort in Eastmere.'],
    ['ungrounded', 'Fort Tern was never completed.'],
    ['ungrounded', 'Welcome! Enjoy your visit.'],
    ['ungrounded', ''],
    ['tooLong', 'Fort Tern is a coastal fort. '.repeat(16)],
  ])('gives %s for %j', (verdict, text) => {
    expect(validate(text)).toBe(verdict);
  });

  test.each([
    "I'm sorry, but I can't help with that request.",
    'As a language model, writing about Fort Tern is against the guidelines.',
    'Here is a short, friendly introduction: Fort Tern is a fort.',
  ])('rejects the reply %j', text => {
    expect(validate(text)).not.toBe('valid');
  });

  test.each([
    ['欢迎来到燕堡！它由林文达设计，建于1704年。', 'valid'],
    ['欢迎来到燕堡！它由王文达设计，建于1704年。', 'unsupportedName'],
  ])('in Chinese, %j is %s', (text, verdict) => {
    expect(validateIntroduction(text, '燕堡是一座城堡，由林文达设计，建于1704年。', 'zh')).toBe(
      verdict,
    );
  });
});
