use std::{sync::Arc, time::Duration};

use serde_json::json;

use super::map::{FOOTWAY, Map};
use crate::support::TestApp;

fn draw_path() -> Map {
    Map::new().way(&[(0, 0), (11_000, 0)], FOOTWAY)
}

#[tokio::test]
async fn accepts_ends_just_under_10_km_apart() {
    let town = draw_path().serve().await;

    assert_eq!(town.walk((0, 0), (9_990, 0)).await.path_end, (9_990, 0));
}

#[tokio::test]
async fn rejects_ends_over_10_km_apart() {
    let town = draw_path().serve().await;

    let response = town.request_route((0, 0), (10_010, 0)).await;

    assert_eq!(
        response.expect_problem(422, "route_too_long"),
        "from and to are more than 10000 m apart"
    );
}

#[tokio::test]
async fn rejects_an_end_far_from_every_path() {
    let town = draw_path().serve().await;

    town.request_route((0, 0), (100, 510))
        .await
        .expect_problem(422, "route_not_found");
}

#[tokio::test]
async fn finds_no_route_between_two_islands() {
    let town = draw_path()
        .way(&[(0, 300), (3_000, 300)], FOOTWAY)
        .serve()
        .await;

    town.request_route((100, 0), (100, 300))
        .await
        .expect_problem(422, "route_not_found");
}

#[tokio::test]
async fn finds_no_route_at_the_limits_of_the_coordinates() {
    let app = TestApp::start().await;

    for (lat, lon) in [
        (90.0, 0.0),
        (-90.0, 180.0),
        (85.0, 180.0),
        (0.0, -180.0),
        (0.0, 0.0),
    ] {
        let body = json!({"from": {"lat": lat, "lon": lon}, "to": {"lat": lat, "lon": -lon}});
        app.post("/route", &body)
            .await
            .expect_problem(422, "route_not_found");
    }
}

#[tokio::test]
async fn names_the_coordinate_that_is_out_of_range() {
    let app = TestApp::start().await;

    let response = app
        .post(
            "/route",
            &json!({"from": {"lat": 1, "lon": 1}, "to": {"lat": 1, "lon": 181}}),
        )
        .await;

    assert_eq!(
        response.expect_problem(400, "invalid_parameter"),
        "to.lon must be a number from -180 to 180"
    );
}

#[tokio::test]
async fn routes_without_retaining_a_graph_that_exceeds_the_cache() {
    let town = draw_path().serve_with(&[("GRAPH_CACHE_MB", "0")]).await;

    town.walk((0, 0), (100, 0)).await;

    assert_eq!(town.app.state.router.measure_cache_bytes().await, 0);
}

#[tokio::test]
async fn a_second_request_uses_the_cached_graph() {
    let town = draw_path().serve().await;
    town.walk((0, 0), (100, 0)).await;

    sqlx::query("DELETE FROM walk_features")
        .execute(&town.app.state.pool)
        .await
        .unwrap();

    assert_eq!(town.walk((10, 0), (90, 0)).await.points, [(10, 0), (90, 0)]);
}

#[tokio::test]
async fn an_import_elsewhere_rebuilds_no_graph() {
    let town = draw_path().serve().await;
    town.walk((0, 0), (100, 0)).await;
    let before = town.app.state.router.list_cached_graphs();

    town.import(&Map::at(10.0, 10.0).node((0, 900), "historic=monument,name=Column"))
        .await;
    // The route handler tolerates a recently read version, and this read replaces it.
    town.app
        .state
        .dataset_version
        .read(Duration::ZERO)
        .await
        .unwrap();
    town.walk((0, 0), (100, 0)).await;

    let after = town.app.state.router.list_cached_graphs();
    assert_eq!(after.len(), 1);
    assert!(Arc::ptr_eq(&before[0], &after[0]));
}
