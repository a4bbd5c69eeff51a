//! The map provider's record: English sentences composed from a place's OpenStreetMap tags.

mod date;
mod wording;

use std::collections::BTreeMap;

use chrono::{DateTime, Utc};

use self::wording::{
    capitalize_word, capitalize_words, end_sentence, format_length, prepend_article,
};
use super::{
    model::{SourceProvider, SourceRecord, format_source_id},
    text,
};
use crate::{language::ENGLISH, places::model::PlaceSummary};

const LICENSE: &str = "ODbL 1.0";
const LICENSE_URL: &str = "https://www.openstreetmap.org/copyright";

pub type PlaceTags = BTreeMap<String, String>;

/// The import labels a prominent structure without a name by its height, as in "170 m tower".
pub fn is_unnamed(name: &str, tags: &PlaceTags) -> bool {
    name.ends_with(" m tower") && !tags.contains_key("name")
}

pub struct MapFeature<'a> {
    pub id: &'a str,
    pub name: &'a str,
    pub feature_type: &'a str,
    pub height_m: Option<f32>,
    pub tags: &'a PlaceTags,
}

impl MapFeature<'_> {
    pub fn compose_record(&self, fetched_at: DateTime<Utc>) -> SourceRecord {
        let facts = self.compose_facts().collect::<Vec<_>>().join(" ");
        let paragraphs = [
            Some(facts),
            self.quote_description(),
            self.quote_inscription(),
        ];
        SourceRecord {
            id: format_source_id(self.id, SourceProvider::MapProvider, ENGLISH),
            place_id: self.id.to_owned(),
            provider: SourceProvider::MapProvider,
            title: self.name.to_owned(),
            text: paragraphs
                .into_iter()
                .flatten()
                .collect::<Vec<_>>()
                .join("\n\n"),
            url: self.build_url(),
            license: LICENSE.to_owned(),
            license_url: LICENSE_URL.to_owned(),
            language: ENGLISH.to_owned(),
            fetched_at,
        }
    }

    /// The record's first two sentences.
    pub fn compose_summary(&self) -> PlaceSummary {
        let mut sentences = self.compose_facts();
        let first = sentences.next().unwrap_or_default();
        let second = sentences
            .next()
            .or_else(|| Some(text::extract_summary(&self.quote_description()?)));
        PlaceSummary {
            text: second.map_or_else(|| first.clone(), |second| format!("{first} {second}")),
            provider: SourceProvider::MapProvider,
            url: self.build_url(),
            license: LICENSE.to_owned(),
            license_url: LICENSE_URL.to_owned(),
            language: ENGLISH.to_owned(),
        }
    }

    fn build_url(&self) -> String {
        let element_path = match self.id.split_at_checked("osm:n".len()) {
            // A negative id was never uploaded, so it has no page.
            Some((_, number)) if number.starts_with('-') => String::new(),
            Some(("osm:n", number)) => format!("node/{number}"),
            Some(("osm:w", number)) => format!("way/{number}"),
            Some(("osm:r", number)) => format!("relation/{number}"),
            _ => String::new(),
        };
        format!("https://www.openstreetmap.org/{element_path}")
    }

    fn compose_facts(&self) -> impl Iterator<Item = String> {
        let composers = [
            Self::describe_type,
            Self::describe_origin,
            Self::describe_heritage,
            Self::describe_height,
            Self::describe_elevation,
            Self::describe_material,
            Self::describe_former_name,
        ];
        composers
            .into_iter()
            .filter_map(|compose| compose(self))
            .map(end_sentence)
    }

    #[expect(
        clippy::unnecessary_wraps,
        reason = "it shares the other composers' signature"
    )]
    fn describe_type(&self) -> Option<String> {
        let noun = match self.feature_type.to_lowercase().as_str() {
            "ruins" => "ruin".to_owned(),
            "ferris wheel" => "Ferris wheel".to_owned(),
            "artwork" => "work of public art".to_owned(),
            "attraction" => "visitor attraction".to_owned(),
            noun => noun.to_owned(),
        };
        let denomination = self
            .get_value("denomination")
            .filter(|_| self.tags.contains_key("religion"));
        let phrase = match denomination {
            Some(denomination) => format!("{} {noun}", capitalize_words(&denomination)),
            None => noun,
        };
        let subject = if is_unnamed(self.name, self.tags) {
            "This"
        } else {
            self.name
        };
        Some(format!("{subject} is {}", prepend_article(&phrase)))
    }

    fn describe_origin(&self) -> Option<String> {
        let date = ["start_date", "construction_date", "year_of_construction"]
            .into_iter()
            .find_map(|key| date::describe_date(self.tags.get(key)?))
            .map(|date| format!("dates from {date}"));
        let creator = match (self.get_value("architect"), self.get_value("artist_name")) {
            (Some(architect), _) => Some(format!("was designed by {architect}")),
            (None, artist) => artist.map(|artist| format!("is the work of {artist}")),
        };
        let clauses: Vec<String> = [date, creator].into_iter().flatten().collect();
        (!clauses.is_empty()).then(|| format!("It {}", clauses.join(" and ")))
    }

    fn describe_heritage(&self) -> Option<String> {
        let is_listed_by = |register: &str| {
            let operators = self
                .tags
                .get("heritage:operator")
                .map_or("", String::as_str);
            operators
                .split(';')
                .any(|operator| operator.trim() == register)
                || self.tags.contains_key(&format!("ref:{register}"))
        };
        let status = if is_listed_by("whc") {
            "is on the UNESCO World Heritage List"
        } else if is_listed_by("nrhp") {
            "is listed in the National Register of Historic Places"
        } else {
            self.tags.get("heritage").filter(|level| *level != "no")?;
            "is a protected heritage site"
        };
        Some(format!("It {status}"))
    }

    fn describe_height(&self) -> Option<String> {
        Some(format!("It stands {} tall", format_length(self.height_m?)))
    }

    fn describe_elevation(&self) -> Option<String> {
        self.tags
            .get("natural")
            .filter(|value| matches!(value.as_str(), "peak" | "volcano" | "hill"))?;
        let elevation_m = self
            .tags
            .get("ele")?
            .parse()
            .ok()
            .filter(|metres| (1.0..9000.0).contains(metres))?;
        Some(format!(
            "It rises {} above sea level",
            format_length(elevation_m)
        ))
    }

    fn describe_material(&self) -> Option<String> {
        let material = self
            .get_value("material")
            .or_else(|| self.get_value("building:material"))?;
        Some(format!("It is made of {}", material.to_lowercase()))
    }

    fn describe_former_name(&self) -> Option<String> {
        let former_name = self
            .get_value("old_name:en")
            .or_else(|| self.get_value("old_name"))?;
        (former_name != self.name).then(|| format!("It was once known as {former_name}"))
    }

    fn quote_description(&self) -> Option<String> {
        let description = self.get_prose("description")?;
        Some(end_sentence(capitalize_word(&description)))
    }

    fn quote_inscription(&self) -> Option<String> {
        let inscription = self
            .get_prose("inscription")
            .filter(|value| value != "yes" && value != "no")?;
        Some(format!(
            "Its inscription reads: “{}”",
            inscription.trim_matches(['"', '“', '”'])
        ))
    }

    /// Reads a tag of free text, in English where it is translated.
    fn get_prose(&self, key: &str) -> Option<String> {
        let value = self
            .tags
            .get(&format!("{key}:en"))
            .or_else(|| self.tags.get(key))?;
        Some(text::clean_paragraph(value)).filter(|value| !value.is_empty())
    }

    /// Reads a tag of keywords or names: `a_b;c;d` becomes "a b, c and d".
    fn get_value(&self, key: &str) -> Option<String> {
        let value = self.tags.get(key)?.replace('_', " ");
        let is_informative =
            |item: &&str| !matches!(item.to_lowercase().as_str(), "" | "yes" | "no" | "unknown");
        let items: Vec<&str> = value
            .split(';')
            .map(str::trim)
            .filter(is_informative)
            .collect();
        Some(match items.split_last()? {
            (only, []) => (*only).to_owned(),
            (last, others) => format!("{} and {last}", others.join(", ")),
        })
    }
}

#[cfg(test)]
mod tests;
