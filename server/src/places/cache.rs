//! Finished, compressed response bodies. The app snaps its queries to a grid, so they repeat.

use std::{
    io::{self, Read, Write},
    sync::Arc,
};

use axum::{
    http::{HeaderMap, header},
    response::{IntoResponse, Response},
};
use bytes::Bytes;
use flate2::{Compression, read::GzDecoder, write::GzEncoder};
use moka::future::Cache;
use serde::Serialize;

use super::circle::Circle;
use crate::{config::HttpConfig, http::error::ApiError, language::Language};

/// An entry's key and bookkeeping, so that empty responses count against the bound too.
const ENTRY_OVERHEAD_BYTES: usize = 512;

#[derive(Clone, PartialEq, Eq, Hash)]
pub enum Resource {
    Places(Language),
    Buildings,
}

#[derive(Clone, PartialEq, Eq, Hash)]
pub struct CacheKey {
    pub resource: Resource,
    pub circle: Circle,
    pub dataset_version: i64,
    pub has_pending_tiles: bool,
}

pub struct ResponseCache(Cache<CacheKey, GzipJson>);

impl ResponseCache {
    /// A stored story does not change the dataset version. It reaches summaries as entries expire.
    pub fn new(config: &HttpConfig) -> Self {
        let weigh_entry = |_: &CacheKey, body: &GzipJson| {
            u32::try_from(body.0.len() + ENTRY_OVERHEAD_BYTES).unwrap_or(u32::MAX)
        };
        Self(
            Cache::builder()
                .max_capacity(config.response_cache_bytes)
                .weigher(weigh_entry)
                .time_to_live(config.response_cache_ttl)
                .build(),
        )
    }

    pub(super) async fn get(&self, key: &CacheKey) -> Option<GzipJson> {
        self.0.get(key).await
    }

    /// Concurrent calls with one key run one `load`.
    pub(super) async fn get_or_load(
        &self,
        key: &CacheKey,
        load: impl Future<Output = Result<GzipJson, ApiError>>,
    ) -> Result<GzipJson, ApiError> {
        self.0
            .try_get_with_by_ref(key, load)
            .await
            .map_err(Arc::unwrap_or_clone)
    }
}

#[derive(Clone)]
pub struct GzipJson(Bytes);

impl GzipJson {
    pub fn encode(value: &impl Serialize, compression: Compression) -> io::Result<Self> {
        let json = serde_json::to_vec(value)?;
        let mut encoder = GzEncoder::new(Vec::new(), compression);
        encoder.write_all(&json)?;
        // A boxed slice has no spare capacity, which the cache would not weigh.
        Ok(Self(encoder.finish()?.into_boxed_slice().into()))
    }

    pub fn build_response(self, request_headers: &HeaderMap) -> io::Result<Response> {
        let headers = [
            (header::CONTENT_TYPE, "application/json"),
            (header::VARY, "accept-encoding"),
        ];
        if accepts_gzip(request_headers) {
            return Ok((headers, [(header::CONTENT_ENCODING, "gzip")], self.0).into_response());
        }
        let mut json = Vec::new();
        GzDecoder::new(self.0.as_ref()).read_to_end(&mut json)?;
        Ok((headers, json).into_response())
    }
}

fn accepts_gzip(headers: &HeaderMap) -> bool {
    let lines = headers
        .get_all(header::ACCEPT_ENCODING)
        .iter()
        .filter_map(|line| line.to_str().ok());
    lines.flat_map(|line| line.split(',')).any(|entry| {
        let (coding, weight) = entry.split_once(';').unwrap_or((entry, "q=1"));
        let weight = weight
            .trim()
            .strip_prefix("q=")
            .and_then(|weight| weight.parse::<f32>().ok());
        coding.trim().eq_ignore_ascii_case("gzip") && weight.is_some_and(|weight| weight > 0.0)
    })
}
