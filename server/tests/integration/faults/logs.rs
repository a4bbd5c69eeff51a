use reqwest::Method;
use serde_json::json;
use wiremock::ResponseTemplate;

use crate::{
    routing::map::{FOOTWAY, Map},
    sources::mock_wikimedia::MockWikimedia,
    support::{ServerProcess, wait_until},
};

#[tokio::test]
async fn logs_hold_no_coordinate_place_or_address_at_any_level() {
    let mock = MockWikimedia::start().await;
    mock.respond_in_turn(vec![ResponseTemplate::new(500)]).await;
    let map = Map::at(47.6543, 13.8765)
        .way(&[(0, 0), (200, 0)], FOOTWAY)
        .node((0, 20), "historic=fort,name=Secret");
    let town = map.serve().await;
    let place_id = town.app.find_place_id("Secret").await;
    let overpass_url = mock.server.uri();
    let variables = mock.list_variables(&[
        ("RUST_LOG", "trace,sqlx=trace,hyper_util=trace"),
        ("TRUSTED_PROXY_COUNT", "1"),
        ("OVERPASS_URL", &overpass_url),
    ]);
    let server = ServerProcess::start(&town.app.database, &variables).await;

    for path in [
        "/places?lat=47.6543&lon=13.8765&radius=500",
        "/buildings?lat=47.6543&lon=13.8765&radius=500",
        "/places?lat=47.6543x&lon=13.8765&radius=500",
        "/places?lat=-47.6543&lon=13.8765&radius=500",
        "/47.6543/13.8765",
        &format!("/places/{place_id}/sources"),
    ] {
        server
            .api
            .build_request(Method::GET, path)
            .header("x-forwarded-for", "192.0.2.77")
            .send()
            .await
            .unwrap();
    }
    let route =
        json!({"from": town.map.to_coordinate((0, 0)), "to": town.map.to_coordinate((200, 0))});
    server.api.post("/route", &route).await.expect_ok();
    // PostgreSQL's message for this failure quotes a coordinate.
    town.app
        .execute_sql("ALTER TABLE places RENAME TO stored_places")
        .await;
    town.app
        .execute_sql("CREATE VIEW places AS SELECT * FROM stored_places WHERE lat::text::int > 0")
        .await;
    server
        .api
        .get("/places?lat=47.6543&lon=13.8765&radius=501")
        .await
        .expect_problem(500, "internal_error");
    wait_until("the failed job is logged", async || {
        server.read_log().contains("job failed")
    })
    .await;

    let log = server.read_log().replacen(&server.api.base_url, "", 1);
    assert!(
        log.contains("route=\"/places/{id}/sources\" status=200"),
        "{log}"
    );
    // A timestamp's seconds can look like a coordinate.
    let messages: String = log
        .lines()
        .filter_map(|line| Some(line.split_once(' ')?.1))
        .collect();
    for secret in [
        "47.6",
        "13.8",
        &place_id["osm:n".len()..],
        "Secret",
        "192.0.2.77",
        "127.0.0.1",
    ] {
        assert!(!messages.contains(secret), "the log holds {secret}:\n{log}");
    }
}
