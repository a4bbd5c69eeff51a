//! Turns upstream text into plain paragraphs that read well aloud.

mod clean;
mod html;
mod summary;

pub use clean::clean_paragraph;
pub use html::convert_html;
pub use summary::extract_summary;

/// About twenty minutes of narration.
const MAX_STORY_CHARS: usize = 20_000;

/// Cleans and joins paragraphs, and leaves out those that would make the story too long.
pub fn join_paragraphs<'a>(paragraphs: impl IntoIterator<Item = &'a str>) -> String {
    let mut char_count = 0;
    paragraphs
        .into_iter()
        .map(clean_paragraph)
        .filter(|paragraph| paragraph.contains(char::is_alphanumeric))
        .take_while(|paragraph| {
            let is_first = char_count == 0;
            char_count += paragraph.chars().count();
            is_first || char_count <= MAX_STORY_CHARS
        })
        .collect::<Vec<_>>()
        .join("\n\n")
}

fn compile_pattern(pattern: &str) -> regex::Regex {
    regex::Regex::new(pattern).expect("the pattern is valid")
}

#[cfg(test)]
pub(super) mod tests;
