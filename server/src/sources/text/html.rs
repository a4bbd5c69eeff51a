use scraper::{Html, Node};

use super::join_paragraphs;

/// Elements whose text is no part of the story.
const SKIPPED_ELEMENTS: [&str; 12] = [
    "h1", "h2", "h3", "h4", "h5", "h6", "script", "style", "figure", "table", "iframe", "audio",
];
const BREAKING_ELEMENTS: [&str; 6] = ["p", "br", "div", "li", "blockquote", "hr"];

/// Converts an HTML fragment to clean paragraphs.
pub fn convert_html(html: &str) -> String {
    let fragment = Html::parse_fragment(html);
    let mut text = String::new();
    // A stack instead of recursion, because the nesting depth is not ours. `None` ends an element.
    let mut pending = vec![Some(fragment.tree.root())];
    while let Some(entry) = pending.pop() {
        let Some(node) = entry else {
            text.push('\n');
            continue;
        };
        match node.value() {
            Node::Text(content) => text.push_str(&content.replace('\n', " ")),
            Node::Element(element) if SKIPPED_ELEMENTS.contains(&element.name()) => {
                text.push('\n');
                continue;
            }
            Node::Element(element) if BREAKING_ELEMENTS.contains(&element.name()) => {
                text.push('\n');
                pending.push(None);
            }
            _ => {}
        }
        pending.extend(node.children().rev().map(Some));
    }
    join_paragraphs(text.lines())
}
