use std::sync::LazyLock;

use regex::{Captures, Regex};

use super::compile_pattern;

/// Stands for a removed transcription until the clause around it has been examined.
const TRANSCRIPTION_MARK: &str = "\u{fffc}";

static TRANSCRIPTION: LazyLock<Regex> = LazyLock::new(|| {
    let symbol = r"[\u{250}-\u{2ba}\u{2bd}-\u{2ff}ŋθðæ]";
    compile_pattern(&format!(
        r"\B/[^/;]{{0,60}}{symbol}[^/;]{{0,60}}/|\[[^\[\]]*{symbol}[^\[\]]*\]"
    ))
});
static NOISE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(?x) \[(?:[0-9]{1,3}|[a-z]|(?:note|nb|n)\ ?[0-9]+|[a-z\ ]+\ needed|[a-z\ ]+\?)\]
             | \(\s*listen\s*\) | ⓘ | </?[a-zA-Z][a-zA-Z0-9]*(?:\s[^<>]*)?/?>
             | [\u{200b}\u{200e}\u{200f}\u{feff}\p{Cc}&&\S]",
    )
});
static PARENTHESIS: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"(\s*[(（])([^()（）]*)([)）])"));
static PRONUNCIATION_CLAUSE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(?x) (?:[Pp]ronunciation|IPA|[Pp]inyin|Jyutping|Wade–Giles|Pe̍h-ōe-jī|Aussprache)\s*:
             | \bpronounced\s*(?:$|[:\[/\u{fffc}]|\S*[A-Z]{2}) | ^\s*listen\s*$ | :[\s\]]*$",
    )
});
static STRAY_TRANSCRIPTION: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r",? ?(?:pronounced )?\u{fffc}"));
static SPACE_BEFORE_PUNCTUATION: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r" ([,.])(\s|$)"));

/// Removes pronunciation guides, empty parentheses, reference marks, markup and extra whitespace.
pub fn clean_paragraph(paragraph: &str) -> String {
    let text = NOISE.replace_all(paragraph, "");
    let text = TRANSCRIPTION.replace_all(&text, TRANSCRIPTION_MARK);
    // The second pass reaches a parenthesis whose inner one the first pass removed.
    let text = PARENTHESIS.replace_all(&text, clean_parenthesis);
    let text = PARENTHESIS.replace_all(&text, clean_parenthesis);
    let text = STRAY_TRANSCRIPTION.replace_all(&text, "");
    let text = text.split_whitespace().collect::<Vec<_>>().join(" ");
    SPACE_BEFORE_PUNCTUATION
        .replace_all(&text, "$1$2")
        .into_owned()
}

fn clean_parenthesis(parenthesis: &Captures) -> String {
    let segments: Vec<String> = parenthesis[2]
        .split(';')
        .map(|segment| {
            segment
                .split(',')
                .filter_map(clean_clause)
                .collect::<Vec<_>>()
                .join(",")
        })
        .filter(|segment| !segment.is_empty())
        .collect();
    if segments.is_empty() {
        return String::new();
    }
    format!(
        "{}{}{}",
        &parenthesis[1],
        segments.join(";").trim(),
        &parenthesis[3]
    )
}

/// What follows a transcription in its clause is a respelling, so it is removed too.
fn clean_clause(clause: &str) -> Option<&str> {
    let kept = clause.split(TRANSCRIPTION_MARK).next()?.trim_end();
    (kept.contains(char::is_alphanumeric) && !PRONUNCIATION_CLAUSE.is_match(kept)).then_some(kept)
}
