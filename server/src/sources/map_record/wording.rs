//! English grammar and units.

const FEET_PER_METRE: f32 = 3.280_84;

pub fn format_length(metres: f32) -> String {
    let rounded = if metres < 10.0 {
        (metres * 10.0).round() / 10.0
    } else {
        metres.round()
    };
    let format_quantity = |value: f32, singular: &str, plural: &str| {
        let number = value.to_string();
        format!("{number} {}", if number == "1" { singular } else { plural })
    };
    format!(
        "{} ({})",
        format_quantity(rounded, "metre", "metres"),
        format_quantity((metres * FEET_PER_METRE).round(), "foot", "feet")
    )
}

pub fn prepend_article(phrase: &str) -> String {
    let lowercase = phrase.to_lowercase();
    let starts_with_vowel_sound = lowercase.starts_with(['a', 'e', 'i', 'o', 'u'])
        && !lowercase.starts_with("uni")
        && !lowercase.starts_with("ukr");
    format!(
        "{} {phrase}",
        if starts_with_vowel_sound { "an" } else { "a" }
    )
}

pub fn capitalize_word(word: &str) -> String {
    let mut characters = word.chars();
    characters
        .next()
        .into_iter()
        .flat_map(char::to_uppercase)
        .chain(characters)
        .collect()
}

pub fn capitalize_words(phrase: &str) -> String {
    let capitalize = |word| {
        if matches!(word, "and" | "of") {
            word.to_owned()
        } else {
            capitalize_word(word)
        }
    };
    phrase
        .split(' ')
        .map(capitalize)
        .collect::<Vec<_>>()
        .join(" ")
}

pub fn end_sentence(mut sentence: String) -> String {
    if !sentence.ends_with(['.', '!', '?', '。']) {
        sentence.push('.');
    }
    sentence
}
