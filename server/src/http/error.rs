//! Errors as RFC 9457 problem documents.

use std::{sync::Arc, time::Duration};

use axum::{
    Json,
    http::{StatusCode, header},
    response::{AppendHeaders, IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{coordinate::CoordinateError, database};

const DATABASE_RETRY_AFTER: Duration = Duration::from_secs(2);

/// An RFC 9457 problem document. It never repeats a value from the request.
#[derive(Serialize, ToSchema)]
pub struct Problem {
    /// Always `about:blank`; `code` identifies the problem.
    r#type: &'static str,
    title: &'static str,
    status: u16,
    detail: String,
    /// A stable identifier, such as `area_not_covered`.
    code: &'static str,
}

#[derive(Clone, Debug)]
pub struct ApiError {
    status: StatusCode,
    code: &'static str,
    detail: String,
    retry_after: Option<Duration>,
}

impl ApiError {
    /// `detail` must not hold a value from the request.
    pub fn new(status: StatusCode, code: &'static str, detail: impl Into<String>) -> Self {
        Self {
            status,
            code,
            detail: detail.into(),
            retry_after: None,
        }
    }

    /// `detail` starts with the parameter's name.
    pub fn invalid_parameter(detail: impl Into<String>) -> Self {
        Self::new(StatusCode::BAD_REQUEST, "invalid_parameter", detail)
    }

    pub fn internal() -> Self {
        Self::new(
            StatusCode::INTERNAL_SERVER_ERROR,
            "internal_error",
            "The server failed to process the request.",
        )
    }

    #[must_use]
    pub fn with_retry_after(self, delay: Duration) -> Self {
        Self {
            retry_after: Some(delay),
            ..self
        }
    }
}

impl From<&sqlx::Error> for ApiError {
    fn from(error: &sqlx::Error) -> Self {
        tracing::error!("query failed: {}", database::describe_error(error));
        if database::is_unavailable(error) {
            Self::new(
                StatusCode::SERVICE_UNAVAILABLE,
                "database_unavailable",
                "The database is unavailable.",
            )
            .with_retry_after(DATABASE_RETRY_AFTER)
        } else {
            Self::internal()
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        Self::from(&error)
    }
}

/// A cache shares one failure among all requests that waited for the entry.
impl From<Arc<sqlx::Error>> for ApiError {
    fn from(error: Arc<sqlx::Error>) -> Self {
        Self::from(error.as_ref())
    }
}

impl From<std::io::Error> for ApiError {
    fn from(error: std::io::Error) -> Self {
        tracing::error!("cannot encode the response: {}", error.kind());
        Self::internal()
    }
}

/// The panic hook has already reported the cause.
impl From<tokio::task::JoinError> for ApiError {
    fn from(_: tokio::task::JoinError) -> Self {
        Self::internal()
    }
}

impl From<CoordinateError> for ApiError {
    fn from(error: CoordinateError) -> Self {
        Self::invalid_parameter(error.to_string())
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let problem = Problem {
            r#type: "about:blank",
            title: self.status.canonical_reason().unwrap_or_default(),
            status: self.status.as_u16(),
            detail: self.detail,
            code: self.code,
        };
        let retry_after = self.retry_after.map(|delay| {
            (
                header::RETRY_AFTER,
                delay.as_millis().div_ceil(1000).max(1).to_string(),
            )
        });
        let content_type = [(header::CONTENT_TYPE, "application/problem+json")];
        (
            self.status,
            content_type,
            AppendHeaders(retry_after),
            Json(problem),
        )
            .into_response()
    }
}
