//! A landmark's name and its translations.

use crate::folding::fold_case_and_accents;
use crate::osm::Tags;

const NAME_KEYS: [&str; 4] = ["name", "name:en", "official_name", "int_name"];

/// "Bridge" in the languages that write it as the first or last word of a name.
const BRIDGE_WORDS: [&str; 16] = [
    "bridge",
    "viaduct",
    "pont",
    "ponte",
    "puente",
    "viaduc",
    "viadotto",
    "viaducto",
    "most",
    "мост",
    "міст",
    "híd",
    "köprüsü",
    "γέφυρα",
    "جسر",
    "cầu",
];
/// "Bridge" in the languages that join it to the name.
const BRIDGE_SUFFIXES: [&str; 10] = [
    "footbridge",
    "brücke",
    "brug",
    "bron",
    "broen",
    "brua",
    "silta",
    "橋",
    "桥",
    "대교",
];

/// Falls back to the title of the object's own article.
pub fn find_name(tags: &Tags) -> Option<&str> {
    NAME_KEYS.iter().find_map(|key| tags.get(key)).or_else(|| {
        let (language, title) = tags.get("wikipedia")?.split_once(':')?;
        let name = title.split(" (").next()?.trim();
        (is_language_tag(language) && !name.is_empty() && !name.contains('#')).then_some(name)
    })
}

/// Pairs of a language tag and a name.
pub fn list_translations(tags: &Tags) -> impl Iterator<Item = (&str, &str)> {
    tags.iter().filter_map(|(key, name)| {
        let language = key.strip_prefix("name:")?;
        is_language_tag(language).then_some((language, name))
    })
}

/// Accepts `de` and `zh-Hant`, but not `etymology` or `en:pronunciation`.
fn is_language_tag(text: &str) -> bool {
    let (language, subtags) = text.split_once('-').unwrap_or((text, ""));
    matches!(language.len(), 2 | 3)
        && language.chars().all(|c| c.is_ascii_lowercase())
        && subtags
            .chars()
            .all(|c| c.is_ascii_alphanumeric() || c == '-')
}

/// Equal for names that differ only in case, accents, punctuation, spacing or a leading "The".
pub fn normalize_name(name: &str) -> String {
    fold_case_and_accents(name)
        .trim_start_matches("the ")
        .chars()
        .filter(|c| c.is_alphanumeric())
        .collect()
}

/// Tells "Key Bridge" from "Chain Bridge Road", a street that has a bridge in it.
pub fn is_bridge_name(name: &str) -> bool {
    let lowercase = name.to_lowercase();
    let mut words = lowercase.split_whitespace();
    let first_word = words.next().filter(|&word| word != "bridge");
    [first_word, words.next_back()]
        .into_iter()
        .flatten()
        .any(|word| BRIDGE_WORDS.contains(&word))
        || BRIDGE_SUFFIXES
            .iter()
            .any(|suffix| lowercase.ends_with(suffix))
}
