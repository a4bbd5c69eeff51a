use std::sync::LazyLock;

use regex::Regex;

use super::compile_pattern;

const SENTENCE_COUNT: usize = 2;
/// A second sentence is left out beyond this length, because a response holds many summaries.
const PREFERRED_CHARS: usize = 280;
/// A first sentence is cut beyond this length.
const MAX_CHARS: usize = 600;

const ABBREVIATIONS: [&str; 44] = [
    "St", "Ste", "Sts", "Sta", "Mt", "Ft", "Pt", "Mr", "Mrs", "Ms", "Dr", "Jr", "Sr", "Prof",
    "Rev", "Fr", "Hon", "Gen", "Col", "Lt", "Maj", "Capt", "Sgt", "Adm", "Brig", "Gov", "Sen",
    "Rep", "No", "Nr", "Ave", "Co", "Inc", "Bros", "Chr", "ca", "vs", "lit", "approx", "est",
    "bzw", "av", "ул", "им",
];

static SENTENCE_END: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r#"[.!?؟।]["”’»)]*\s+|[。！？][”」』]*|\n\n"#));

/// Returns the first one or two sentences of clean text.
pub fn extract_summary(text: &str) -> String {
    let mut ends = find_sentence_ends(text).take(SENTENCE_COUNT);
    let first_end = ends.next().unwrap_or(text.len());
    let end = ends
        .find(|&end| text[..end].chars().count() <= PREFERRED_CHARS)
        .unwrap_or(first_end);
    let summary = text[..end].trim().replace("\n\n", " ");
    match summary.char_indices().nth(MAX_CHARS) {
        Some((limit, _)) => format!(
            "{}…",
            summary[..limit]
                .rsplit_once(' ')
                .map_or(&summary[..limit], |(words, _)| words)
        ),
        None => summary,
    }
}

fn find_sentence_ends(text: &str) -> impl Iterator<Item = usize> {
    let inner_ends = SENTENCE_END.find_iter(text).filter(|mark| {
        let (before, after) = (&text[..mark.start()], &text[mark.end()..]);
        let is_in_parenthesis =
            before.rfind(['(', '（']) > before.rfind([')', '）']) && !mark.as_str().contains(')');
        let is_abbreviated = mark.as_str().starts_with('.') && ends_with_abbreviation(before);
        mark.as_str().contains('\n')
            || !(is_in_parenthesis || is_abbreviated || after.starts_with(char::is_lowercase))
    });
    inner_ends.map(|mark| mark.end()).chain([text.len()])
}

/// Also true of an initial, and of a short number, which is an ordinal in several languages.
fn ends_with_abbreviation(text: &str) -> bool {
    let word = text
        .rsplit(|character: char| !character.is_alphanumeric())
        .next()
        .unwrap_or_default();
    let is_short_number =
        (1..=2).contains(&word.len()) && word.bytes().all(|byte| byte.is_ascii_digit());
    word.chars().count() == 1 || is_short_number || ABBREVIATIONS.contains(&word)
}
