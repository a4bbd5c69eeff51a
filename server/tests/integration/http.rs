use serde_json::Value;

use crate::support::TestApp;

#[tokio::test]
async fn health_reports_ready() {
    let app = TestApp::start().await;

    assert_eq!(app.get("/health").await.expect_ok()["status"], "ok");
}

#[tokio::test]
async fn unknown_path_is_a_problem_document() {
    let app = TestApp::start().await;

    app.get("/nowhere").await.expect_problem(404, "not_found");
}

#[tokio::test]
async fn committed_openapi_document_matches_the_handlers() {
    let app = TestApp::start().await;
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();

    let served = app.get("/openapi.json").await.expect_ok();

    assert!(
        served == committed,
        "server/openapi.json is out of date: run `npm run generate:api`"
    );
}
