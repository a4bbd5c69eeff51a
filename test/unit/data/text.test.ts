import fc from 'fast-check';
import {cleanText} from '../../../src/domain/text/cleanText';
import {isHttpsUrl} from '../../../src/domain/text/httpsUrl';
import {splitSentences} from '../../../src/domain/text/splitSentences';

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

test.each([
  'http://example.org',
  'file:///notes.txt',
  'intent://example.org',
  ' https://example.org',
  'https://example.org@example.net/',
  'https:///path',
])('%j is not an HTTPS link', url => {
  expect(isHttpsUrl(url)).toBe(false);
});
