//! The Action API of Wikipedia and Wikidata.

use std::{collections::BTreeMap, time::Duration};

use serde::de::DeserializeOwned;

use super::{
    article::{self, Article},
    response::{EntitiesBody, Envelope, Pages, Query, QueryBody},
};
use crate::{
    config::{LANGUAGE_PLACEHOLDER, WikipediaConfig},
    coordinate::Coordinate,
    jobs::JobError,
    sources::throttle::Throttle,
    state::AppState,
    upstream::{self, UpstreamError},
};

const MAX_RESPONSE_BYTES: usize = 8 << 20;
/// With the default rate, no minute holds more than Wikimedia's 200 requests.
const BURST_COUNT: u32 = 15;
const DEFAULT_PAUSE: Duration = Duration::from_secs(5);
const INSTANCE_OF: &str = "P31";
const HUMAN: &str = "Q5";

/// Article titles by language code.
pub type Sitelinks = BTreeMap<String, String>;

pub enum Item {
    Missing,
    Person,
    Other(Sitelinks),
}

pub struct WikimediaClient<'a> {
    http: &'a reqwest::Client,
    config: &'a WikipediaConfig,
    throttle: Throttle<'a>,
    is_background: bool,
}

impl<'a> WikimediaClient<'a> {
    /// A background client leaves the burst allowance to lookups that a reader waits for.
    pub fn new(state: &'a AppState, config: &'a WikipediaConfig, is_background: bool) -> Self {
        let throttle = Throttle {
            pool: &state.pool,
            upstream: "wikimedia",
            interval: Duration::from_mins(1) / config.requests_per_minute.get(),
            burst_count: if is_background { 0 } else { BURST_COUNT },
            default_pause: DEFAULT_PAUSE,
        };
        Self {
            http: &state.upstream_client,
            config,
            throttle,
            is_background,
        }
    }

    pub async fn fetch_item(&self, item_id: &str) -> Result<Item, JobError> {
        let parameters = [
            ("action", "wbgetentities"),
            ("props", "sitelinks|claims"),
            ("ids", item_id),
        ];
        let body: EntitiesBody = self
            .call(self.config.wikidata_url.as_str(), &parameters)
            .await?;
        let Some(entity) = body
            .entities
            .get(item_id)
            .filter(|entity| entity.get("missing").is_none())
        else {
            return Ok(Item::Missing);
        };
        let mut classes = entity["claims"][INSTANCE_OF]
            .as_array()
            .into_iter()
            .flatten();
        if classes.any(|claim| claim["mainsnak"]["datavalue"]["value"]["id"] == HUMAN) {
            return Ok(Item::Person);
        }
        let sitelinks = entity["sitelinks"]
            .as_object()
            .into_iter()
            .flatten()
            .filter_map(|(site, link)| {
                let language = site
                    .strip_suffix("wiki")
                    .filter(|code| is_language_code(code))?;
                Some((language.to_owned(), link["title"].as_str()?.to_owned()))
            });
        Ok(Item::Other(sitelinks.collect()))
    }

    /// Returns `None` for a missing or empty article, a disambiguation page, and a redirect to a
    /// section of a broader article.
    pub async fn fetch_article(
        &self,
        language: &str,
        title: &str,
    ) -> Result<Option<Article>, JobError> {
        let parameters = [
            ("prop", "extracts|pageprops"),
            ("ppprop", "disambiguation|wikibase_item"),
            ("explaintext", "1"),
            ("exsectionformat", "wiki"),
            ("redirects", "1"),
            ("titles", title),
        ];
        let query = self.query_wikipedia(language, &parameters).await?;
        if query
            .redirects
            .iter()
            .any(|redirect| redirect.tofragment.is_some())
        {
            return Ok(None);
        }
        let page = query.pages.and_then(Pages::into_first);
        let page =
            page.filter(|page| page.ns == Some(0) && page.pageprops.disambiguation.is_none());
        let article = page.map(|page| Article {
            language: language.to_owned(),
            title: page.title.replace(char::is_control, ""),
            text: article::select_story(&page.extract),
            item_id: page.pageprops.wikibase_item,
        });
        Ok(article.filter(|article| !article.text.is_empty()))
    }

    /// Lists the titles of articles around a place, the nearest first.
    pub async fn search_nearby(
        &self,
        language: &str,
        center: Coordinate,
        radius_m: u32,
    ) -> Result<Vec<String>, JobError> {
        let (center, radius) = (
            format!("{}|{}", center.lat, center.lon),
            radius_m.to_string(),
        );
        let parameters = [
            ("list", "geosearch"),
            ("gscoord", &center),
            ("gsradius", &radius),
            ("gslimit", "100"),
        ];
        let query = self.query_wikipedia(language, &parameters).await?;
        Ok(query.geosearch.into_iter().map(|page| page.title).collect())
    }

    async fn query_wikipedia(
        &self,
        language: &str,
        parameters: &[(&str, &str)],
    ) -> Result<Query, JobError> {
        // The code becomes part of a host name.
        if !is_language_code(language) {
            return Ok(Query::default());
        }
        let url = self
            .config
            .url_template
            .replace(LANGUAGE_PLACEHOLDER, language);
        let maxlag: &[_] = if self.is_background {
            &[("maxlag", "5")]
        } else {
            &[]
        };
        let body: QueryBody = self
            .call(&url, &[&[("action", "query")], parameters, maxlag].concat())
            .await?;
        Ok(body.query)
    }

    /// Returns an empty body if the upstream says that the subject does not exist.
    async fn call<T: DeserializeOwned + Default>(
        &self,
        url: &str,
        parameters: &[(&str, &str)],
    ) -> Result<T, JobError> {
        let request = self
            .http
            .get(url)
            .query(&[("format", "json"), ("formatversion", "2")])
            .query(parameters);
        let exchange = async {
            let response = match upstream::send_request(request).await {
                // A language without a Wikipedia redirects to another project.
                Err(error)
                    if error
                        .get_status()
                        .is_some_and(|status| status.is_redirection()) =>
                {
                    tracing::warn!("{error}; redirects are not followed");
                    return Ok(T::default());
                }
                response => response?,
            };
            let retry_after = upstream::parse_retry_after(response.headers());
            let envelope: Envelope<T> = upstream::read_json(response, MAX_RESPONSE_BYTES).await?;
            match envelope.error.as_ref().map(|error| error.code.as_str()) {
                None => Ok(envelope.body),
                Some("no-such-entity" | "invalid-coord") => Ok(T::default()),
                Some("maxlag" | "ratelimited") => Err(UpstreamError::Refused {
                    retry_after: retry_after.or(Some(DEFAULT_PAUSE)),
                }),
                Some(_) => Err(UpstreamError::Refused { retry_after }),
            }
        };
        Ok(self.throttle.run(exchange).await??)
    }
}

pub fn is_language_code(code: &str) -> bool {
    (2..=3).contains(&code.len()) && code.bytes().all(|byte| byte.is_ascii_lowercase())
}
