use reqwest::Method;
use serde_json::json;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
};

use super::lock_places;
use crate::support::{TestApp, TestResponse};

const ONE_PER_MINUTE: (&str, &str) = ("RATE_LIMIT_PER_MINUTE", "1");

/// Returns the statuses of requests with these `X-Forwarded-For` values.
async fn list_statuses(app: &TestApp, forwarded_values: &[&str]) -> Vec<u16> {
    let mut statuses = Vec::new();
    for value in forwarded_values {
        let request = app
            .api
            .build_request(Method::GET, "/openapi.json")
            .header("x-forwarded-for", *value);
        statuses.push(TestResponse::receive(request).await.status);
    }
    statuses
}

#[tokio::test]
async fn oversized_body_is_refused() {
    let app = TestApp::start().await;

    let response = app
        .post("/route", &json!({"padding": "x".repeat(5000)}))
        .await;

    assert_eq!(
        response.expect_problem(413, "body_too_large"),
        "The request body exceeds 4096 bytes."
    );
}

#[tokio::test]
async fn invalid_body_is_described_without_its_values() {
    let app = TestApp::start().await;

    for (body, code, expected) in [
        (
            r#"{"from": {"lat": 48.1}}"#,
            "invalid_parameter",
            "from.lon is required",
        ),
        (
            r#"{"from": {"lat": "48.1"}}"#,
            "invalid_parameter",
            "from.lat has the wrong type or format",
        ),
        (
            "48.1",
            "invalid_parameter",
            "body has the wrong type or format",
        ),
        (
            r#"{"from": 48.1."#,
            "invalid_parameter",
            "from has the wrong type or format",
        ),
        (
            "{48.1",
            "invalid_body",
            "The request body is not valid JSON.",
        ),
    ] {
        let response =
            TestResponse::receive(app.api.build_request(Method::POST, "/route").body(body)).await;
        assert_eq!(response.expect_problem(400, code), expected);
    }
}

#[tokio::test]
async fn request_that_takes_too_long_is_refused() {
    let app = TestApp::start_with(&[("REQUEST_TIMEOUT_MS", "200")]).await;
    let _lock = lock_places(&app.database).await;

    app.get("/places/osm:n1/sources")
        .await
        .expect_problem(503, "request_timeout");
}

#[tokio::test]
async fn connection_with_an_unfinished_request_head_is_closed() {
    let app = TestApp::start_with(&[("IDLE_TIMEOUT_SECONDS", "1")]).await;
    let mut stream = TcpStream::connect(app.api.base_url.trim_start_matches("http://"))
        .await
        .unwrap();

    stream.write_all(b"GET /health HTTP/1.1\r\n").await.unwrap();

    assert_eq!(stream.read_to_end(&mut Vec::new()).await.unwrap(), 0);
}

#[tokio::test]
async fn request_over_the_rate_limit_is_refused_with_retry_after() {
    let app = TestApp::start_with(&[ONE_PER_MINUTE]).await;
    app.get("/openapi.json").await.expect_ok();

    let response = app.get("/openapi.json").await;

    response.expect_problem(429, "rate_limited");
    assert!(
        (1..=60).contains(
            &response.headers["retry-after"]
                .to_str()
                .unwrap()
                .parse()
                .unwrap()
        )
    );
    assert_eq!(
        response.headers["access-control-expose-headers"],
        "retry-after"
    );
}

#[tokio::test]
async fn health_is_exempt_from_the_rate_limit() {
    let app = TestApp::start_with(&[ONE_PER_MINUTE]).await;
    app.get("/openapi.json").await.expect_ok();

    app.get("/health").await.expect_ok();
}

#[tokio::test]
async fn forwarded_address_is_ignored_by_default() {
    let app = TestApp::start_with(&[ONE_PER_MINUTE]).await;

    assert_eq!(
        list_statuses(&app, &["192.0.2.1", "192.0.2.2"]).await,
        [200, 429]
    );
}

#[tokio::test]
async fn behind_a_proxy_the_address_that_the_proxy_appended_counts() {
    let app = TestApp::start_with(&[ONE_PER_MINUTE, ("TRUSTED_PROXY_COUNT", "1")]).await;

    let statuses = list_statuses(
        &app,
        &["192.0.2.1", "192.0.2.2:5000", "192.0.2.9, 192.0.2.1"],
    )
    .await;

    assert_eq!(statuses, [200, 200, 429]);
}

#[tokio::test]
async fn ipv6_addresses_of_one_network_share_a_limit() {
    let app = TestApp::start_with(&[ONE_PER_MINUTE, ("TRUSTED_PROXY_COUNT", "1")]).await;

    let statuses = list_statuses(&app, &["2001:db8::1", "2001:db8::2", "2001:db8:0:1::1"]).await;

    assert_eq!(statuses, [200, 429, 200]);
}
