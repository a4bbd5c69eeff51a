//! The National Park Service's API on a local port.

use std::sync::Arc;

use serde_json::{Value, json};
use wiremock::{
    Mock, MockServer, Request,
    matchers::{header, path},
};

use super::mock_wikimedia::respond_json;
use crate::support::{TestApp, TestDatabase, wait_until};

const API_KEY: &str = "test-key";

/// A request without the key, or for a boundary that was not added, gets status 404.
pub struct MockNps {
    pub server: MockServer,
}

impl MockNps {
    /// A page holds at most `page_size` records, whatever `limit` asks for.
    pub async fn start(parks: Vec<Value>, places: Vec<Value>, page_size: usize) -> Self {
        let server = MockServer::builder().start().await;
        for (resource, records) in [("parks", parks), ("places", places)] {
            let respond = move |request: &Request| {
                let (_, start) = request
                    .url
                    .query_pairs()
                    .find(|(name, _)| name == "start")
                    .unwrap();
                let page: Vec<_> = records
                    .iter()
                    .skip(start.parse().unwrap())
                    .take(page_size)
                    .collect();
                respond_json(
                    &json!({"total": records.len().to_string(), "start": start, "data": page}),
                )
            };
            Mock::given(path(resource))
                .and(header("x-api-key", API_KEY))
                .respond_with(respond)
                .mount(&server)
                .await;
        }
        Self { server }
    }

    pub async fn add_boundary(&self, park_code: &str, collection: &Value) {
        let matcher = Mock::given(path(format!("mapdata/parkboundaries/{park_code}")));
        matcher
            .respond_with(respond_json(collection))
            .mount(&self.server)
            .await;
    }

    pub async fn start_app(&self, database: Arc<TestDatabase>) -> TestApp {
        TestApp::start_on(
            database,
            &[("NPS_API_KEY", API_KEY), ("NPS_URL", &self.server.uri())],
        )
        .await
    }

    /// Starts a server, and waits until it has imported the catalogue and the boundaries.
    pub async fn import_into(&self, database: Arc<TestDatabase>) -> TestApp {
        let app = self.start_app(database).await;
        wait_until("the catalogue is imported", async || {
            let query = sqlx::query_scalar(
                "SELECT catalog_fetched_at > now() - interval '1 day' IS TRUE FROM nps_status",
            );
            query.fetch_one(&app.state.pool).await.unwrap()
                && app.count_unfinished_jobs().await == 0
        })
        .await;
        app
    }
}
