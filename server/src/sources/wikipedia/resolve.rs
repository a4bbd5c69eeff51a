//! Finds the article that is about a place, in the best language for a reader.

use super::{
    article::Article,
    client::{Item, Sitelinks, WikimediaClient, is_language_code},
};
use crate::{
    coordinate::Coordinate,
    jobs::JobError,
    language::ENGLISH,
    places::model::PlaceKind,
    sources::{names, store::StoredPlace},
};

/// The tags that link a place to its own item and article.
pub const LINK_KEYS: [&str; 2] = ["wikidata", "wikipedia"];

const POINT_SEARCH_RADIUS_M: u32 = 300;
const UNNAMED_SEARCH_RADIUS_M: u32 = 30;
const AREA_SEARCH_RADIUS_M: u32 = 1000;

/// The Wikipedias that are searched by position. Not every language code has a host.
const SEARCHED_LANGUAGES: [&str; 44] = [
    "ar", "bg", "ca", "cs", "da", "de", "el", "en", "es", "et", "eu", "fa", "fi", "fr", "he", "hi",
    "hr", "hu", "id", "is", "it", "ja", "ka", "ko", "lt", "lv", "ms", "mt", "nl", "no", "pl", "pt",
    "ro", "ru", "sk", "sl", "sr", "sv", "th", "tr", "uk", "vi", "zh", "cy",
];
/// Wikipedias that consist mostly of generated stubs, and so say nothing of a place's language.
const GENERATED_LANGUAGES: [&str; 3] = ["ceb", "war", "arz"];

pub async fn find_article(
    client: &WikimediaClient<'_>,
    place: &StoredPlace,
    reader_language: &str,
) -> Result<Option<Article>, JobError> {
    let link = get_own_tag(place, "wikipedia").and_then(parse_link);
    let mut languages = vec![reader_language, ENGLISH];
    languages.extend(link.as_ref().map(|link| link.language));
    languages.extend(
        place
            .names
            .iter()
            .filter(|(_, name)| **name == place.name)
            .map(|(code, _)| code.as_str()),
    );
    let mut seen = std::collections::HashSet::new();
    languages.retain(|language| seen.insert(*language));
    let search = Search {
        client,
        place,
        languages,
    };

    if let Some(item_id) = get_own_tag(place, "wikidata").filter(|value| is_item_id(value)) {
        match client.fetch_item(item_id).await? {
            // Graves and statues are often tagged with the person they commemorate.
            Item::Person => return search.find_nearby().await,
            Item::Other(sitelinks)
                if !link
                    .as_ref()
                    .is_some_and(|link| link.is_section_of(&sitelinks)) =>
            {
                if let Some(article) = search.follow_sitelinks(item_id, &sitelinks, None).await? {
                    return Ok(Some(article));
                }
            }
            Item::Other(_) | Item::Missing => {}
        }
    }
    if let Some(link) = link.as_ref().filter(|link| !link.has_section)
        && let Some(article) = search.follow_title(link.language, &link.title).await?
    {
        return Ok(Some(article));
    }
    search.find_nearby().await
}

struct Search<'a> {
    client: &'a WikimediaClient<'a>,
    place: &'a StoredPlace,
    /// The reader's language, English, then the local ones.
    languages: Vec<&'a str>,
}

impl Search<'_> {
    /// Fetches the item's article in the best language. `known` is one that was already fetched.
    async fn follow_sitelinks(
        &self,
        item_id: &str,
        sitelinks: &Sitelinks,
        known: Option<Article>,
    ) -> Result<Option<Article>, JobError> {
        let other = sitelinks.keys().map(String::as_str).find(|language| {
            !self.languages.contains(language) && !GENERATED_LANGUAGES.contains(language)
        });
        for language in self.languages.iter().copied().chain(other) {
            if known
                .as_ref()
                .is_some_and(|known| known.language == language)
            {
                break;
            }
            let Some(title) = sitelinks.get(language) else {
                continue;
            };
            // A sitelink can redirect to the article of another item.
            let is_about_item =
                |article: &Article| article.item_id.as_ref().is_none_or(|id| id == item_id);
            if let Some(article) = self
                .client
                .fetch_article(language, title)
                .await?
                .filter(is_about_item)
            {
                return Ok(Some(article));
            }
        }
        Ok(known)
    }

    /// Fetches an article, or its translation into a better language.
    async fn follow_title(&self, language: &str, title: &str) -> Result<Option<Article>, JobError> {
        let Some(article) = self.client.fetch_article(language, title).await? else {
            return Ok(None);
        };
        let Some(item_id) = article.item_id.clone().filter(|id| is_item_id(id)) else {
            return Ok(Some(article));
        };
        match self.client.fetch_item(&item_id).await? {
            Item::Person => Ok(None),
            Item::Missing => Ok(Some(article)),
            Item::Other(sitelinks) => {
                self.follow_sitelinks(&item_id, &sitelinks, Some(article))
                    .await
            }
        }
    }

    /// Looks for a nearby article whose title is the place's name.
    async fn find_nearby(&self) -> Result<Option<Article>, JobError> {
        let center = Coordinate {
            lat: self.place.lat,
            lon: self.place.lon,
        };
        let radius_m = match self.place.kind {
            _ if self.place.is_unnamed() => UNNAMED_SEARCH_RADIUS_M,
            PlaceKind::Point => POINT_SEARCH_RADIUS_M,
            PlaceKind::Area => AREA_SEARCH_RADIUS_M,
        };
        for language in self
            .languages
            .iter()
            .filter(|language| SEARCHED_LANGUAGES.contains(language))
            .take(3)
        {
            let titles = self
                .client
                .search_nearby(language, center, radius_m)
                .await?;
            if let Some(title) = select_title(self.place, &titles)
                && let Some(article) = self.follow_title(language, title).await?
            {
                return Ok(Some(article));
            }
        }
        Ok(None)
    }
}

/// An unnamed structure takes an article only if no other is on its spot.
fn select_title<'a>(place: &StoredPlace, titles: &'a [String]) -> Option<&'a String> {
    if place.is_unnamed() {
        return titles.first().filter(|_| titles.len() == 1);
    }
    let matches = titles
        .iter()
        .filter_map(|title| Some((names::match_title(title, place.list_names())?, title)));
    matches
        .min_by_key(|(name_match, _)| *name_match)
        .map(|(_, title)| title)
}

/// Reads a link tag, unless it repeats the tag that names what the place depicts.
fn get_own_tag<'a>(place: &'a StoredPlace, key: &str) -> Option<&'a str> {
    let value = place.tags.get(key)?;
    (place.tags.get(&format!("subject:{key}")) != Some(value)).then_some(value)
}

fn is_item_id(value: &str) -> bool {
    value
        .strip_prefix('Q')
        .is_some_and(|number| number.parse::<u32>().is_ok() && !number.starts_with('+'))
}

/// A `wikipedia` tag: `language:Title`, or `language:Title#Section`.
struct Link<'a> {
    language: &'a str,
    title: String,
    has_section: bool,
}

impl Link<'_> {
    /// Whether the item with these sitelinks is the broader article that has a section on the place.
    fn is_section_of(&self, sitelinks: &Sitelinks) -> bool {
        self.has_section && sitelinks.get(self.language) == Some(&self.title)
    }
}

fn parse_link(value: &str) -> Option<Link<'_>> {
    let (language, target) = value.split_once(':')?;
    let (title, section) = target.split_once('#').unwrap_or((target, ""));
    // `|` separates titles in a request.
    (is_language_code(language) && !title.contains('|')).then(|| Link {
        language,
        title: title.trim().replace('_', " "),
        has_section: !section.is_empty(),
    })
}
