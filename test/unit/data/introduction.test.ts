import fc from 'fast-check';
import {extractExcerpt} from '../../../src/domain/introduction/excerpt';
import {validateIntroduction} from '../../../src/domain/introduction/validateIntroduction';
import {cleanText} from '../../../src/domain/text/cleanText';
import {countWords} from '../../../src/domain/text/words';

const ARBITRARY_TEXT = fc
  .array(fc.oneof(fc.constantFrom(...'.!?。 \n()[]/;:"<>&'), fc.string({unit: 'grapheme'})))
  .map(parts => parts.join(''));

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
