//! When Wikipedia is asked, and what happens when it is slow or fails.

use std::time::{Duration, Instant};

use futures::future::join_all;
use serde_json::json;
use wiremock::ResponseTemplate;

use super::mock_wikimedia::{MockWikimedia, draw_fort, respond_article, respond_json};
use crate::{
    routing::map::Map,
    support::{TestApp, wait_until},
};

const LINK: &str = "wikipedia=en:Keep";

fn draw_forts(count: i32) -> Map {
    (0..count).fold(Map::new(), |map, index| {
        map.node(
            (index * 200, 0),
            &format!("historic=fort,name=Keep {index},wikipedia=en:Keep {index}"),
        )
    })
}

#[tokio::test]
async fn concurrent_requests_to_two_servers_cause_one_upstream_call() {
    let mock = MockWikimedia::start().await;
    mock.respond_in_turn(vec![
        respond_article("Story.").set_delay(Duration::from_millis(300)),
    ])
    .await;
    let town = mock.serve_fort(LINK).await;
    let other = TestApp::start_on(town.app.database.clone(), &mock.list_variables(&[])).await;

    let sources = join_all(
        [&town.app, &other]
            .repeat(5)
            .iter()
            .map(|app| app.fetch_best_source("Keep", "en")),
    )
    .await;

    assert!(sources.iter().all(|source| source["text"] == "Story."));
    assert_eq!(mock.list_requests().await.len(), 1);
}

#[tokio::test]
async fn place_without_an_article_is_not_looked_up_again() {
    let mock = MockWikimedia::start().await;
    let town = mock.serve_fort("").await;

    town.app.fetch_best_source("Keep", "en").await;
    town.app.fetch_best_source("Keep", "en").await;

    assert_eq!(mock.list_requests().await.len(), 1);
}

#[tokio::test]
async fn slow_or_failing_upstream_gives_the_map_record_and_pending_sources() {
    for response in [
        respond_article("Late.").set_delay(Duration::from_secs(25)),
        ResponseTemplate::new(503),
        ResponseTemplate::new(200).set_body_string("<html>"),
        respond_json(&json!({"error": {"code": "internal_api_error"}})),
    ] {
        let mock = MockWikimedia::start().await;
        mock.respond_in_turn(vec![response]).await;
        let app = mock.serve_fort(LINK).await.app;

        let body = app
            .get(&app.build_sources_path("Keep", "en").await)
            .await
            .expect_ok();

        assert_eq!(
            json!([body["sources"][0]["provider"], body["hasPendingSources"]]),
            json!(["mapProvider", true])
        );
    }
}

#[tokio::test]
async fn failed_lookup_is_retried_with_growing_delays() {
    let mock = MockWikimedia::start().await;
    let failure = ResponseTemplate::new(500);
    let arrivals = mock
        .respond_in_turn(vec![failure.clone(), failure, respond_article("Story.")])
        .await;

    let source = mock
        .serve_fort(LINK)
        .await
        .app
        .fetch_best_source("Keep", "en")
        .await;

    let arrivals = arrivals.lock().unwrap();
    assert_eq!(source["text"], "Story.");
    assert!(
        arrivals[1] - arrivals[0] >= Duration::from_secs(1)
            && arrivals[2] - arrivals[1] >= Duration::from_secs(4)
    );
}

#[tokio::test]
async fn retry_after_pauses_the_lookups_of_all_places() {
    let mock = MockWikimedia::start().await;
    let refusal = ResponseTemplate::new(429).insert_header("retry-after", "3");
    let arrivals = mock
        .respond_in_turn(vec![refusal, respond_article("Story.")])
        .await;
    let app = draw_forts(2)
        .serve_with(&mock.list_variables(&[]))
        .await
        .app;
    app.get(&app.build_sources_path("Keep 0", "en").await)
        .await
        .expect_ok();
    let query = "SELECT bool_or(attempts > 0) FROM apalis.jobs";
    wait_until("the lookup fails", async || {
        sqlx::query_scalar(query)
            .fetch_one(&app.state.pool)
            .await
            .unwrap()
    })
    .await;

    app.fetch_best_source("Keep 1", "en").await;

    let arrivals = arrivals.lock().unwrap();
    assert!(arrivals[1] - arrivals[0] >= Duration::from_secs(3));
}

#[tokio::test]
async fn unfinished_lookup_survives_a_restart() {
    let mock = MockWikimedia::start().await;
    mock.respond_in_turn(vec![ResponseTemplate::new(500)]).await;
    let app = mock.serve_fort(LINK).await.app;
    app.get(&app.build_sources_path("Keep", "en").await)
        .await
        .expect_ok();
    let database = app.stop().await;
    let recovered = MockWikimedia::start().await;
    recovered.add_article("en", "Keep", "Story.").await;

    let app = TestApp::start_on(database, &recovered.list_variables(&[])).await;

    wait_until("the job finishes", async || {
        app.count_unfinished_jobs().await == 0
    })
    .await;
    assert_eq!(recovered.list_requests().await.len(), 1);
}

#[tokio::test]
async fn job_of_a_crashed_server_returns_to_the_queue() {
    let mock = MockWikimedia::start().await;
    mock.add_article("en", "Keep", "Story.").await;
    let app = mock.serve_fort(LINK).await.app;
    app.fetch_best_source("Keep", "en").await;
    let pool = app.state.pool.clone();
    let database = app.stop().await;
    let crash = "DELETE FROM wikipedia_lookups; UPDATE apalis.jobs SET status = 'Running';
                 UPDATE apalis.workers SET last_seen = now() - interval '2 minutes'";
    sqlx::raw_sql(crash).execute(&pool).await.unwrap();

    let app = TestApp::start_on(database, &mock.list_variables(&[])).await;

    wait_until("the job finishes", async || {
        app.count_unfinished_jobs().await == 0
    })
    .await;
    assert_eq!(mock.list_requests().await.len(), 2);
}

#[tokio::test]
async fn expired_article_is_served_while_a_job_refreshes_it() {
    let mock = MockWikimedia::start().await;
    let refreshed = respond_article("New.").set_delay(Duration::from_secs(2));
    mock.respond_in_turn(vec![respond_article("Old."), refreshed])
        .await;
    let app = mock.serve_fort(LINK).await.app;
    app.fetch_best_source("Keep", "en").await;
    app.execute_sql("UPDATE wikipedia_lookups SET expires_at = now()")
        .await;

    let body = app
        .get(&app.build_sources_path("Keep", "en").await)
        .await
        .expect_ok();

    assert_eq!(
        json!([body["sources"][0]["text"], body["hasPendingSources"]]),
        json!(["Old.", false])
    );
    wait_until("the article is new", async || {
        app.fetch_best_source("Keep", "en").await["text"] == "New."
    })
    .await;
}

#[tokio::test]
async fn prefetched_article_reaches_the_summary() {
    let mock = MockWikimedia::start().await;
    mock.add_article("en", "Keep", "It is old. It is tall. It is grey.")
        .await;
    let town = draw_fort(LINK)
        .serve_with(&mock.list_variables(&[("RESPONSE_CACHE_TTL_SECONDS", "1")]))
        .await;

    wait_until("the summary quotes the article", async || {
        town.list_places("500").await[0]["summary"]["text"] == "It is old. It is tall."
    })
    .await;

    assert!(
        mock.list_requests().await[0]
            .url
            .query()
            .unwrap()
            .contains("maxlag=5")
    );
}

#[tokio::test]
async fn two_servers_together_keep_to_three_concurrent_requests() {
    let (mock, delay) = (MockWikimedia::start().await, Duration::from_secs(1));
    let arrivals = mock
        .respond_in_turn(vec![respond_article("Story.").set_delay(delay)])
        .await;
    let town = draw_forts(8).serve_with(&mock.list_variables(&[])).await;
    let _other = TestApp::start_on(town.app.database.clone(), &mock.list_variables(&[])).await;

    town.list_places("3000").await;

    wait_until("all places are looked up", async || {
        arrivals.lock().unwrap().len() == 8
    })
    .await;
    assert!(
        arrivals
            .lock()
            .unwrap()
            .windows(4)
            .all(|window| window[3] - window[0] >= delay)
    );
}

#[tokio::test]
async fn prefetch_keeps_to_the_request_rate() {
    let mock = MockWikimedia::start().await;
    let arrivals = mock.respond_in_turn(vec![respond_article("Story.")]).await;
    let town = draw_forts(4)
        .serve_with(&mock.list_variables(&[("WIKIMEDIA_REQUESTS_PER_MINUTE", "120")]))
        .await;
    let started_at = Instant::now();

    town.list_places("3000").await;

    wait_until("all places are looked up", async || {
        arrivals.lock().unwrap().len() == 4
    })
    .await;
    assert!(arrivals.lock().unwrap()[3] - started_at >= Duration::from_millis(1500));
}

#[tokio::test]
async fn client_cannot_start_more_lookups_than_its_limit() {
    let mock = MockWikimedia::start().await;
    mock.respond_in_turn(vec![respond_article("Story.")]).await;
    let limits = [
        ("RATE_LIMIT_PER_MINUTE", "100000"),
        ("UPSTREAM_LIMIT_PER_HOUR", "2"),
    ];
    let app = draw_forts(5)
        .serve_with(&mock.list_variables(&limits))
        .await
        .app;

    for index in 0..5 {
        app.get(&app.build_sources_path(&format!("Keep {index}"), "en").await)
            .await
            .expect_ok();
    }

    wait_until("the jobs finish", async || {
        app.count_unfinished_jobs().await == 0
    })
    .await;
    assert_eq!(mock.list_requests().await.len(), 2);
}
