use std::sync::Arc;

use reqwest::{RequestBuilder, header::HeaderMap};
use serde_json::Value;
use tokio::task::JoinHandle;
use tokio_util::sync::CancellationToken;
use yonder_server::{config::Config, server::Server, state::AppState};

use super::TestDatabase;

/// A server with its job workers, on a free port and its own database. It reads no `.env`, so
/// every upstream is off unless the test names a mock.
pub struct TestApp {
    pub state: AppState,
    pub api: ApiClient,
    shutdown: CancellationToken,
    task: JoinHandle<()>,
    pub database: Arc<TestDatabase>,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    /// `variables` are settings by their environment names.
    pub async fn start_with(variables: &[(&str, &str)]) -> Self {
        Self::start_on(Arc::new(TestDatabase::create().await), variables).await
    }

    /// Starts a server on an existing database, as a second process or after a restart.
    pub async fn start_on(database: Arc<TestDatabase>, variables: &[(&str, &str)]) -> Self {
        let config = Config::from_variables(build_variables(&database, variables)).unwrap();
        let server = Server::bind(config).await.unwrap();
        let shutdown = CancellationToken::new();
        let state = server.state.clone();
        let api = ApiClient::new(format!("http://{}", server.address));
        let task = tokio::spawn(server.run(shutdown.clone()));
        Self {
            state,
            api,
            shutdown,
            task,
            database,
        }
    }

    /// Shuts down gracefully, and returns the database.
    pub async fn stop(self) -> Arc<TestDatabase> {
        self.shutdown.cancel();
        self.task.await.unwrap();
        self.database
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.api.get(path).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        self.api.post(path, body).await
    }
}

/// The settings of a test server: `overrides` on top of the tests' defaults.
pub fn build_variables(
    database: &TestDatabase,
    overrides: &[(&str, &str)],
) -> Vec<(String, String)> {
    let defaults = [
        ("DATABASE_URL", database.url.as_str()),
        ("DATABASE_POOL_SIZE", "5"),
        ("LISTEN_ADDRESS", "127.0.0.1:0"),
        ("RATE_LIMIT_PER_MINUTE", "0"),
        ("REQUEST_TIMEOUT_MS", "60000"),
    ];
    defaults
        .iter()
        .chain(overrides)
        .map(|&(name, value)| (name.to_owned(), value.to_owned()))
        .collect()
}

#[derive(Clone)]
pub struct ApiClient {
    pub base_url: String,
    client: reqwest::Client,
}

impl ApiClient {
    pub fn new(base_url: String) -> Self {
        Self {
            base_url,
            client: reqwest::Client::builder()
                .no_proxy()
                .tls_certs_only([])
                .build()
                .unwrap(),
        }
    }

    pub fn build_request(&self, method: reqwest::Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, format!("{}{path}", self.base_url))
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(reqwest::Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::receive(self.build_request(reqwest::Method::POST, path).json(body)).await
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Value,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let body = response
            .json()
            .await
            .unwrap_or_else(|error| panic!("status {status}: {error}"));
        Self {
            status,
            headers,
            body,
        }
    }

    /// Asserts status 200, and returns the body.
    #[track_caller]
    pub fn expect_ok(self) -> Value {
        assert_eq!(self.status, 200, "{}", self.body);
        self.body
    }

    /// Asserts a problem document, and returns its `detail`.
    #[track_caller]
    pub fn expect_problem(&self, status: u16, code: &str) -> &str {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (status, Some(code)),
            "{}",
            self.body
        );
        assert_eq!(self.headers["content-type"], "application/problem+json");
        self.body["detail"].as_str().unwrap()
    }
}
