//! Extractors whose rejections name the parameter. axum's own quote the value, which can be a
//! user's location.

use std::fmt::Display;

use axum::{
    extract::{FromRequest, FromRequestParts, Request},
    http::{StatusCode, request::Parts},
};
use bytes::Bytes;
use serde::{Deserialize, de::DeserializeOwned};
use utoipa::IntoParams;

use super::{MAX_BODY_BYTES, error::ApiError};
use crate::language::Language;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LanguageParameter {
    /// The reader's BCP 47 language tag. The default is `en`.
    #[serde(default)]
    #[param(value_type = String, required = false)]
    pub language: Language,
}

pub struct QueryParameters<T>(pub T);

impl<T: DeserializeOwned, S: Sync> FromRequestParts<S> for QueryParameters<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, ApiError> {
        let pairs = url::form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
            .map(Self)
            .map_err(|error| reject_field(&error))
    }
}

pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for JsonBody<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> Result<Self, ApiError> {
        let body = Bytes::from_request(request, state)
            .await
            .map_err(|rejection| {
                if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
                    let detail = format!("The request body exceeds {MAX_BODY_BYTES} bytes.");
                    ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, "body_too_large", detail)
                } else {
                    reject_body()
                }
            })?;
        serde_json::from_slice(&body)
            .map(Self)
            .map_err(|_| locate_json_error::<T>(&body))
    }
}

/// Tracking the path allocates, so only a body that failed to parse pays for it.
fn locate_json_error<T: DeserializeOwned>(body: &[u8]) -> ApiError {
    match serde_path_to_error::deserialize::<_, T>(&mut serde_json::Deserializer::from_slice(body))
    {
        Err(error) if error.inner().is_data() => reject_field(&error),
        _ => reject_body(),
    }
}

fn reject_body() -> ApiError {
    ApiError::new(
        StatusCode::BAD_REQUEST,
        "invalid_body",
        "The request body is not valid JSON.",
    )
}

fn reject_field<E: Display>(error: &serde_path_to_error::Error<E>) -> ApiError {
    let mut path: Vec<String> = error.path().iter().map(ToString::to_string).collect();
    let message = error.inner().to_string();
    // serde reports these two at the parent, and names the field only in its message.
    let reasons = [
        ("missing field `", "is required"),
        ("duplicate field `", "is given more than once"),
    ];
    let named_field = reasons.into_iter().find_map(|(prefix, reason)| {
        Some((message.strip_prefix(prefix)?.split_once('`')?.0, reason))
    });
    path.extend(named_field.map(|(field, _)| field.to_owned()));
    let name = if path.is_empty() {
        "body".to_owned()
    } else {
        path.join(".")
    };
    let reason = named_field.map_or("has the wrong type or format", |(_, reason)| reason);
    ApiError::invalid_parameter(format!("{name} {reason}"))
}
