import type {Voice} from 'expo-speech';

/** Codes under which speech engines list a language that Wikipedia names differently. */
const LANGUAGE_ALIASES = new Map([
  ['he', 'iw'],
  ['id', 'in'],
  ['no', 'nb'],
  ['tl', 'fil'],
]);

/** The region whose voice phones install by default, where it differs from the language code. */
const DEFAULT_REGIONS = new Map([
  ['en', 'US'],
  ['pt', 'BR'],
  ['zh', 'CN'],
]);

/**
 * expo-speech omits Android's `networkConnectionRequired`. Google's engine ends the name of a
 * server voice in `-network`, and that of an alias that may resolve to one in `-language`.
 */
const ONLINE_VOICE_PATTERN = /-(network|language)$/;

export function getPrimarySubtag(languageTag: string): string {
  return languageTag.split('-')[0].toLowerCase();
}

/** Returns one offline voice per region: the user's region first, then the language's default. */
export function findOfflineVoices(
  voices: Voice[],
  languageTag: string,
  userRegion: string | null,
): Voice[] {
  const language = getPrimarySubtag(languageTag);
  const codes = [language, LANGUAGE_ALIASES.get(language)];
  const matches = voices.filter(
    voice =>
      codes.includes(getPrimarySubtag(voice.language)) &&
      !ONLINE_VOICE_PATTERN.test(voice.identifier),
  );
  const preferredVoices = [
    userRegion,
    DEFAULT_REGIONS.get(language) ?? language.toUpperCase(),
  ].flatMap(region => matches.filter(voice => voice.language.endsWith(`-${region}`)));

  return [...preferredVoices, ...matches].filter(
    (voice, index, all) => all.findIndex(other => other.language === voice.language) === index,
  );
}
