//! The parts of the Action API's responses that the client reads.

use std::collections::BTreeMap;

use serde::{Deserialize, de::IgnoredAny};
use serde_json::Value;

#[derive(Deserialize)]
pub struct Envelope<T> {
    pub error: Option<ErrorBody>,
    #[serde(flatten)]
    pub body: T,
}

#[derive(Deserialize)]
pub struct ErrorBody {
    pub code: String,
}

#[derive(Default, Deserialize)]
#[serde(default)]
pub struct EntitiesBody {
    /// Untyped, because Wikibase writes an empty object as `[]`.
    pub entities: BTreeMap<String, Value>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
pub struct QueryBody {
    pub query: Query,
}

#[derive(Default, Deserialize)]
#[serde(default)]
pub struct Query {
    pub redirects: Vec<Redirect>,
    pub pages: Option<Pages>,
    pub geosearch: Vec<Page>,
}

#[derive(Deserialize)]
pub struct Redirect {
    pub tofragment: Option<IgnoredAny>,
}

/// A list in format version 2, and a map by page id in version 1.
#[derive(Deserialize)]
#[serde(untagged)]
pub enum Pages {
    List(Vec<Page>),
    Map(BTreeMap<String, Page>),
}

impl Pages {
    pub fn into_first(self) -> Option<Page> {
        match self {
            Self::List(pages) => pages.into_iter().next(),
            Self::Map(pages) => pages.into_values().next(),
        }
    }
}

#[derive(Default, Deserialize)]
#[serde(default)]
pub struct Page {
    pub ns: Option<i32>,
    pub title: String,
    pub extract: String,
    pub pageprops: PageProperties,
}

#[derive(Default, Deserialize)]
pub struct PageProperties {
    pub disambiguation: Option<IgnoredAny>,
    pub wikibase_item: Option<String>,
}
