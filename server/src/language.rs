//! The reader's language, from a BCP 47 tag.

use std::{str::FromStr, sync::LazyLock};

use regex::Regex;
use serde::Deserialize;

pub const ENGLISH: &str = "en";

static LANGUAGE_TAG: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?i-u)([a-z]{2,3})(?:[-_]([a-z]{4}))?(?:[-_]([a-z]{2}|\d{3}))?(?:[-_][a-z\d]{1,8}){0,8}$")
        .expect("the pattern is valid")
});

#[derive(Debug, thiserror::Error)]
#[error("language must be a tag such as en or zh-Hant")]
pub struct LanguageError;

/// A language and its script. Regions are dropped, because map names and stories have none.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Deserialize)]
#[serde(try_from = "String")]
pub struct Language {
    /// Two or three lowercase ASCII letters.
    pub code: String,
    script: Option<String>,
}

impl Language {
    /// The suffixes of the `name:*` tags to try, the more specific first.
    pub fn list_name_keys(&self) -> [String; 2] {
        let specific = match &self.script {
            Some(script) => format!("{}-{script}", self.code),
            None => self.code.clone(),
        };
        [specific, self.code.clone()]
    }
}

impl Default for Language {
    fn default() -> Self {
        Self {
            code: ENGLISH.to_owned(),
            script: None,
        }
    }
}

impl FromStr for Language {
    type Err = LanguageError;

    fn from_str(tag: &str) -> Result<Self, LanguageError> {
        if tag.is_empty() {
            return Ok(Self::default());
        }
        let tag = tag.to_ascii_lowercase();
        let subtags = LANGUAGE_TAG.captures(&tag).ok_or(LanguageError)?;
        let code = match &subtags[1] {
            // Android reports withdrawn codes, and Bokmål is filed under Norwegian.
            "iw" => "he",
            "in" => "id",
            "nb" => "no",
            code => code,
        };
        let region = subtags.get(3).map(|region| region.as_str());
        let script = match (subtags.get(2).map(|script| script.as_str()), code, region) {
            (Some(script), ..) => Some(script[..1].to_ascii_uppercase() + &script[1..]),
            (None, "zh", Some("tw" | "hk" | "mo")) => Some("Hant".to_owned()),
            (None, "zh", Some(_)) => Some("Hans".to_owned()),
            _ => None,
        };
        Ok(Self {
            code: code.to_owned(),
            script,
        })
    }
}

impl TryFrom<String> for Language {
    type Error = LanguageError;

    fn try_from(tag: String) -> Result<Self, LanguageError> {
        tag.parse()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn tags_resolve_to_name_keys() {
        for (tag, expected) in [
            ("de-AT", ["de", "de"]),
            ("en_US", ["en", "en"]),
            ("ZH-hant-tw", ["zh-Hant", "zh"]),
            ("zh-TW", ["zh-Hant", "zh"]),
            ("iw", ["he", "he"]),
            ("", ["en", "en"]),
        ] {
            assert_eq!(
                tag.parse::<Language>().unwrap().list_name_keys(),
                expected,
                "{tag}"
            );
        }
    }

    #[test]
    fn text_that_is_no_tag_is_rejected() {
        for tag in ["english", "e", "en.example.org", "en/", "de\0", "éé"] {
            assert!(tag.parse::<Language>().is_err(), "{tag}");
        }
    }
}
