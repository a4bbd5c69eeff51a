//! The National Park Service's data API.

use std::time::Duration;

use reqwest::StatusCode;
use serde::{Deserialize, Deserializer, Serialize, de::DeserializeOwned};
use serde_json::Value;

use crate::{
    config::NpsConfig,
    jobs::JobError,
    sources::throttle::Throttle,
    state::AppState,
    upstream::{self, UpstreamError},
};

const PAGE_SIZE: usize = 500;
/// Several times the catalogue's size. It ends the paging of an upstream that ignores `start`.
const MAX_RECORD_COUNT: usize = 100_000;
const MAX_RESPONSE_BYTES: usize = 64 << 20;
/// A whole import fits in the burst, and no hour holds more than the key's 1,000 requests.
const BURST_COUNT: u32 = 650;
const REQUEST_INTERVAL: Duration = Duration::from_secs(12);
/// A key that exceeds its limit is blocked for this long.
const DEFAULT_PAUSE: Duration = Duration::from_hours(1);

pub struct NpsClient<'a> {
    http: &'a reqwest::Client,
    config: &'a NpsConfig,
    throttle: Throttle<'a>,
}

impl<'a> NpsClient<'a> {
    pub fn new(state: &'a AppState, config: &'a NpsConfig) -> Self {
        let throttle = Throttle {
            pool: &state.pool,
            upstream: "nps",
            interval: REQUEST_INTERVAL,
            burst_count: BURST_COUNT,
            default_pause: DEFAULT_PAUSE,
        };
        Self {
            http: &state.upstream_client,
            config,
            throttle,
        }
    }

    pub async fn fetch_parks(&self) -> Result<Vec<Record>, JobError> {
        let mut parks = self.fetch_all_pages("parks").await?;
        // The code becomes part of a URL.
        parks.retain(|park| {
            !park.park_code.is_empty()
                && park
                    .park_code
                    .bytes()
                    .all(|byte| byte.is_ascii_alphanumeric())
        });
        Ok(parks)
    }

    pub async fn fetch_places(&self) -> Result<Vec<Record>, JobError> {
        self.fetch_all_pages("places").await
    }

    /// Returns no polygons if the service has no boundary for the park.
    pub async fn fetch_boundary(&self, park_code: &str) -> Result<Vec<Polygons>, JobError> {
        let path = format!("mapdata/parkboundaries/{park_code}");
        let features = match self.fetch_json::<FeatureCollection>(&path, &[]).await? {
            Err(error) if error.get_status() == Some(StatusCode::NOT_FOUND) => Vec::new(),
            collection => collection?.features,
        };
        Ok(features
            .into_iter()
            .filter_map(|feature| serde_json::from_value(feature.geometry).ok())
            .collect())
    }

    async fn fetch_all_pages(&self, path: &str) -> Result<Vec<Record>, JobError> {
        let mut records = Vec::new();
        loop {
            let page: Page = self
                .fetch_json(path, &[("start", records.len()), ("limit", PAGE_SIZE)])
                .await??;
            let total: usize = page.total.parse().map_err(|_| UpstreamError::Malformed)?;
            // An import deletes what it did not receive, so a catalogue that ends early is an error.
            if total > MAX_RECORD_COUNT || (page.data.is_empty() && records.len() < total) {
                return Err(UpstreamError::Malformed.into());
            }
            records.extend(page.data);
            if records.len() >= total {
                return Ok(records);
            }
        }
    }

    async fn fetch_json<T: DeserializeOwned>(
        &self,
        path: &str,
        parameters: &[(&str, usize)],
    ) -> Result<Result<T, UpstreamError>, JobError> {
        let url = format!(
            "{}/{path}",
            self.config.base_url.as_str().trim_end_matches('/')
        );
        let request = self
            .http
            .get(url)
            .query(parameters)
            .header("X-Api-Key", &self.config.api_key);
        let exchange = async {
            upstream::read_json(upstream::send_request(request).await?, MAX_RESPONSE_BYTES).await
        };
        match self.throttle.run(exchange).await? {
            Err(error) if error.get_status() == Some(StatusCode::FORBIDDEN) => {
                sqlx::query!("UPDATE nps_status SET is_key_rejected = true")
                    .execute(self.throttle.pool)
                    .await?;
                Err(JobError {
                    message: format!("{error}; check NPS_API_KEY"),
                    retry_after: None,
                })
            }
            outcome => Ok(outcome),
        }
    }
}

#[derive(Deserialize)]
struct Page {
    #[serde(deserialize_with = "deserialize_text")]
    total: String,
    data: Vec<Record>,
}

/// A park or a place. A field that the record lacks is empty.
#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct Record {
    #[serde(deserialize_with = "deserialize_text")]
    pub id: String,
    #[serde(deserialize_with = "deserialize_text")]
    pub park_code: String,
    #[serde(alias = "fullName", deserialize_with = "deserialize_text")]
    pub title: String,
    /// A park's name without its designation.
    #[serde(deserialize_with = "deserialize_text")]
    pub name: String,
    #[serde(alias = "listingDescription", deserialize_with = "deserialize_text")]
    pub description: String,
    #[serde(deserialize_with = "deserialize_text")]
    pub body_text: String,
    #[serde(deserialize_with = "deserialize_text")]
    pub url: String,
    #[serde(deserialize_with = "deserialize_text")]
    pub latitude: String,
    #[serde(deserialize_with = "deserialize_text")]
    pub longitude: String,
    #[serde(deserialize_with = "deserialize_text")]
    pub lat_long: String,
    pub related_parks: Option<Vec<Record>>,
}

/// The API writes numbers as strings or as numbers, and absent values as `""` or null.
fn deserialize_text<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(match Value::deserialize(deserializer)? {
        Value::String(text) => text.trim().replace('\0', ""),
        Value::Number(number) => number.to_string(),
        _ => String::new(),
    })
}

#[derive(Deserialize)]
struct FeatureCollection {
    features: Vec<Feature>,
}

#[derive(Deserialize)]
struct Feature {
    #[serde(default)]
    geometry: Value,
}

type Ring = Vec<Vec<f64>>;

/// A GeoJSON geometry with an area.
#[derive(Serialize, Deserialize)]
#[serde(tag = "type")]
pub enum Polygons {
    Polygon { coordinates: Vec<Ring> },
    MultiPolygon { coordinates: Vec<Vec<Ring>> },
}
