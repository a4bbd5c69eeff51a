use std::{cell::RefCell, sync::Arc};

use futures::future::join_all;

use super::{lock_places, wait_for_blocked_query};
use crate::{
    sources::mock_wikimedia::{MockWikimedia, draw_fort},
    support::{DatabaseProxy, TestApp, wait_until},
};

#[tokio::test]
async fn requests_under_load_get_503_during_an_outage_and_200_after_it() {
    let town = draw_fort("").serve().await;
    let proxy = DatabaseProxy::start(&town.app.database).await;
    let app = TestApp::start_on(
        Arc::clone(&town.app.database),
        &[("DATABASE_URL", &proxy.url)],
    )
    .await;
    let paths = [
        town.build_query("/places", "500"),
        town.build_query("/buildings", "500"),
        app.build_sources_path("Keep", "en").await,
        "/health".to_owned(),
    ];
    let last_statuses = RefCell::new([0; 4]);
    let load = join_all(paths.iter().enumerate().map(async |(index, path)| {
        loop {
            let response = app.get(path).await;
            if response.status != 200 {
                response.expect_problem(503, "database_unavailable");
                assert!(response.headers.contains_key("retry-after"));
            }
            last_statuses.borrow_mut()[index] = response.status;
        }
    }));
    let outage = async {
        for (is_online, status) in [(true, 200), (false, 503), (true, 200)] {
            proxy.set_online(is_online);
            wait_until(&format!("all endpoints answer {status}"), async || {
                *last_statuses.borrow() == [status; 4]
            })
            .await;
        }
    };

    tokio::select! {
        _ = load => unreachable!(),
        () = outage => {}
    }
}

#[tokio::test]
async fn request_whose_backend_is_terminated_gets_503_and_the_next_succeeds() {
    let town = draw_fort("").serve().await;
    let query = town.build_query("/places", "500");
    let mut lock = lock_places(&town.app.database).await;
    let termination = async move {
        wait_for_blocked_query(&mut lock).await;
        let statement = "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
                         WHERE datname = current_database() AND pid <> pg_backend_pid()";
        sqlx::query(statement).execute(&mut lock).await.unwrap();
    };

    let (response, ()) = tokio::join!(town.app.get(&query), termination);

    response.expect_problem(503, "database_unavailable");
    town.app.get(&query).await.expect_ok();
}

#[tokio::test]
async fn jobs_run_again_after_an_outage() {
    let mock = MockWikimedia::start().await;
    mock.add_article("en", "Keep", "Story.").await;
    let database = draw_fort("wikipedia=en:Keep")
        .serve()
        .await
        .app
        .stop()
        .await;
    let proxy = DatabaseProxy::start(&database).await;
    let app = TestApp::start_on(
        database,
        &mock.list_variables(&[("DATABASE_URL", &proxy.url)]),
    )
    .await;

    // The server's tasks share this thread, so its worker meets the outage at its first query.
    proxy.set_online(false);
    app.get("/health")
        .await
        .expect_problem(503, "database_unavailable");
    proxy.set_online(true);

    assert_eq!(app.fetch_best_source("Keep", "en").await["text"], "Story.");
}
