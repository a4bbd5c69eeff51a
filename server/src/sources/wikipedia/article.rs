//! The part of an article that tells a place's story: its lead and its history section.

use url::Url;

use crate::sources::{model::SourceProvider, store::NewRecord, text};

const LICENSE: &str = "CC BY-SA 4.0";
const LICENSE_URL: &str = "https://creativecommons.org/licenses/by-sa/4.0/";

/// Words by which a heading names the history section, in the larger Wikipedias' languages.
const HISTORY_WORDS: [&str; 34] = [
    "history",
    "histoire",
    "historique",
    "historia",
    "história",
    "història",
    "historie",
    "historik",
    "storia",
    "storja",
    "istorie",
    "geschichte",
    "baugeschichte",
    "geschiedenis",
    "dzieje",
    "dějiny",
    "története",
    "povijest",
    "zgodovina",
    "tarihçe",
    "sejarah",
    "история",
    "історія",
    "историја",
    "ιστορία",
    "היסטוריה",
    "تاريخ",
    "التاريخ",
    "इतिहास",
    "歴史",
    "沿革",
    "历史",
    "歷史",
    "역사",
];

pub struct Article {
    /// Two or three lowercase ASCII letters.
    pub language: String,
    pub title: String,
    pub text: String,
    /// The Wikidata item that the article is about.
    pub item_id: Option<String>,
}

impl Article {
    pub fn into_record(self, place_id: &str) -> NewRecord {
        NewRecord {
            place_id: place_id.to_owned(),
            provider: SourceProvider::Encyclopedia,
            url: self.build_url(),
            title: self.title,
            text: self.text,
            license: LICENSE.to_owned(),
            license_url: LICENSE_URL.to_owned(),
            language: self.language,
        }
    }

    /// Built here, because a URL in an upstream's response could lead anywhere.
    fn build_url(&self) -> String {
        let mut url = Url::parse(&format!("https://{}.wikipedia.org", self.language))
            .expect("a language code is a valid host label");
        url.set_path(&format!(
            "wiki/{}",
            self.title.replace('%', "%25").replace(' ', "_")
        ));
        url.into()
    }
}

/// Selects the lead and the first history section of an extract with `== Heading ==` lines.
pub fn select_story(extract: &str) -> String {
    let mut is_selected = true;
    let mut has_history = false;
    text::join_paragraphs(extract.lines().filter(|line| {
        let Some(heading) = line
            .trim()
            .strip_prefix("==")
            .and_then(|line| line.strip_suffix("=="))
        else {
            return is_selected;
        };
        let is_subsection = heading.starts_with('=');
        if !is_subsection {
            is_selected = !has_history && is_history_heading(heading);
            has_history |= is_selected;
        }
        false
    }))
}

fn is_history_heading(heading: &str) -> bool {
    heading
        .to_lowercase()
        .split([' ', ','])
        .any(|word| HISTORY_WORDS.contains(&word))
}
