#![cfg(unix)]

use std::time::Duration;

use super::{lock_places, wait_for_blocked_query};
use crate::{
    sources::mock_wikimedia::{MockWikimedia, draw_fort, respond_article},
    support::{ServerProcess, wait_until},
};

#[tokio::test]
async fn sigterm_lets_a_running_request_finish() {
    let town = draw_fort("").serve().await;
    let mut server = ServerProcess::start(&town.app.database, &[]).await;
    let query = town.build_query("/places", "500");
    let mut lock = lock_places(&town.app.database).await;
    let termination = async {
        wait_for_blocked_query(&mut lock).await;
        server.terminate().await;
        drop(lock);
    };

    let (response, ()) = tokio::join!(server.api.get(&query), termination);

    response.expect_ok();
    assert!(server.wait_for_exit().await.success());
}

#[tokio::test]
async fn sigterm_lets_a_running_job_finish() {
    let mock = MockWikimedia::start().await;
    mock.respond_in_turn(vec![
        respond_article("Story.").set_delay(Duration::from_secs(2)),
    ])
    .await;
    let town = draw_fort("wikipedia=en:Keep").serve().await;
    let mut server = ServerProcess::start(&town.app.database, &mock.list_variables(&[])).await;
    server
        .api
        .get(&town.build_query("/places", "500"))
        .await
        .expect_ok();
    wait_until("the job runs", async || {
        !mock.list_requests().await.is_empty()
    })
    .await;

    server.terminate().await;

    assert!(server.wait_for_exit().await.success());
    assert_eq!(town.app.count_unfinished_jobs().await, 0);
    assert_eq!(
        town.app.fetch_best_source("Keep", "en").await["text"],
        "Story."
    );
}

#[tokio::test]
async fn two_processes_answer_alike_and_run_a_job_once() {
    let mock = MockWikimedia::start().await;
    mock.add_article("en", "Keep", "Story.").await;
    let town = draw_fort("wikipedia=en:Keep").serve().await;
    let variables = mock.list_variables(&[]);
    let start = || ServerProcess::start(&town.app.database, &variables);
    let (first, second) = tokio::join!(start(), start());
    let sources_path = town.app.build_sources_path("Keep", "en").await;

    tokio::join!(first.api.get(&sources_path), second.api.get(&sources_path));

    wait_until("the job finishes", async || {
        town.app.count_unfinished_jobs().await == 0
    })
    .await;
    for path in [sources_path, town.build_query("/places", "500")] {
        assert_eq!(
            first.api.get(&path).await.expect_ok(),
            second.api.get(&path).await.expect_ok()
        );
    }
    assert_eq!(mock.list_requests().await.len(), 1);
}
