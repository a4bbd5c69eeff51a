//! The on-demand fill, against a mock Overpass server.

use geo::Coord;
use serde_json::{Value, json};
use wiremock::matchers::{body_string_contains, method};
use wiremock::{Mock, MockServer, ResponseTemplate};
use yonder_server::coverage::{Tile, TileJob};

use super::extract::*;
use crate::support::{TestApp, find_reference_data, wait_until};

/// Inside the tile from 48.00, 11.02 to 48.02, 11.04, and over 100 m from its edges.
const USER: Coord = Coord {
    x: 11.031_234,
    y: 48.004_321,
};
const USER_TILE_BOX: &str = "(48,11.02,48.02,11.04)";

fn build_reply() -> Value {
    json!({"elements": [
        {"type": "node", "id": 1, "lat": 48.0044, "lon": 11.0313, "tags": {"historic": "fort", "name": "Keep"}},
    ]})
}

fn respond_with_json(body: &Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(body)
}

async fn start_with_overpass(
    response: ResponseTemplate,
    variables: &[(&str, &str)],
) -> (TestApp, MockServer) {
    let server = MockServer::start().await;
    let mock = Mock::given(method("POST")).and(body_string_contains("data="));
    mock.respond_with(response).mount(&server).await;
    let app =
        TestApp::start_with(&[&[("OVERPASS_URL", server.uri().as_str())], variables].concat())
            .await;
    (app, server)
}

async fn wait_for_places(app: &TestApp, center: Coord, radius_m: u32) -> Value {
    wait_until("no tile is pending", async || {
        request_places(app, center, radius_m).await.body["hasPendingTiles"] == false
    })
    .await;
    request_places(app, center, radius_m).await.expect_ok()["places"].take()
}

async fn wait_for_failed_jobs(app: &TestApp, count: i64) {
    wait_until("the jobs have failed", async || {
        let query =
            sqlx::query_scalar("SELECT count(*) >= $1 FROM apalis.jobs WHERE status = 'Failed'");
        query.bind(count).fetch_one(&app.state.pool).await.unwrap()
    })
    .await;
}

async fn list_queries(server: &MockServer) -> Vec<String> {
    let requests = server.received_requests().await.unwrap();
    let fields = requests
        .iter()
        .flat_map(|request| url::form_urlencoded::parse(&request.body));
    fields.map(|(_, query)| query.into_owned()).collect()
}

async fn assert_nothing_is_stored(response: ResponseTemplate) {
    let (app, _server) = start_with_overpass(response, &[]).await;
    request_places(&app, USER, 100).await;
    wait_for_failed_jobs(&app, 1).await;
    request_places(&app, USER, 100)
        .await
        .expect_problem(503, "area_loading");
}

#[tokio::test]
async fn an_uncovered_area_loads_and_then_has_places() {
    let (app, _server) = start_with_overpass(respond_with_json(&build_reply()), &[]).await;

    let first = request_places(&app, USER, 100).await;

    first.expect_problem(503, "area_loading");
    assert_eq!(first.headers["retry-after"], "3");
    assert_eq!(wait_for_places(&app, USER, 100).await[0]["name"], "Keep");
}

#[tokio::test]
async fn overpass_learns_the_tile_and_the_operator_but_not_the_position() {
    let contact = [("WIKIMEDIA_CONTACT", "operator@example.org")];
    let (app, server) =
        start_with_overpass(respond_with_json(&json!({"elements": []})), &contact).await;

    wait_for_places(&app, USER, 100).await;

    let queries = list_queries(&server).await;
    assert!(queries[0].contains(USER_TILE_BOX), "{}", queries[0]);
    assert!(!queries[0].contains("48.004") && !queries[0].contains("11.031"));
    let user_agent = server.received_requests().await.unwrap()[0].headers["user-agent"].clone();
    assert!(
        user_agent
            .to_str()
            .unwrap()
            .contains("operator@example.org")
    );
}

#[tokio::test]
async fn tiles_are_fetched_once_each_and_nearest_first() {
    let (app, server) = start_with_overpass(respond_with_json(&build_reply()), &[]).await;

    let places = wait_for_places(&app, USER, 700).await;

    let queries = list_queries(&server).await;
    let boxes = [
        USER_TILE_BOX,
        "(47.98,11.02,48,11.04)",
        "(48,11.04,48.02,11.06)",
    ];
    assert_eq!(queries.len(), boxes.len());
    assert!(std::iter::zip(&queries, boxes).all(|(query, expected)| query.contains(expected)));
    assert_eq!(places.as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn a_route_crosses_the_border_between_fetched_tiles() {
    let build_footway = |id: i64, node_ids: [i64; 2], lats: [f64; 2]| {
        let geometry = lats.map(|lat| json!({"lat": lat, "lon": 11.03}));
        let way = json!({"type": "way", "id": id, "nodes": node_ids, "geometry": geometry, "tags": {"highway": "footway"}});
        respond_with_json(&json!({"elements": [way]}))
    };
    let (app, server) = start_with_overpass(build_footway(1, [1, 2], [47.99, 48.0]), &[]).await;
    Mock::given(body_string_contains("%2848%2C11.02%2C"))
        .respond_with(build_footway(2, [2, 3], [48.0, 48.01]))
        .with_priority(1)
        .mount(&server)
        .await;
    wait_for_places(&app, (11.03, 48.0).into(), 100).await;

    let ends = json!({"from": {"lat": 47.99, "lon": 11.03}, "to": {"lat": 48.01, "lon": 11.03}});
    let route = app.post("/route", &ends).await.expect_ok();

    assert_eq!(route["distanceM"], 2223.9);
}

/// A worker skips a locked job, and would then fetch a farther tile first.
#[tokio::test]
async fn enqueueing_a_waiting_job_again_does_not_lock_it() {
    let app = TestApp::start().await;
    let job = TileJob(Tile { x: 1, y: 1 });
    app.state.jobs.enqueue(&job, 5).await.unwrap();

    app.state.jobs.enqueue(&job, 5).await.unwrap();

    let query = sqlx::query_scalar("SELECT xmax::text FROM apalis.jobs");
    let locker_id: String = query.fetch_one(&app.state.pool).await.unwrap();
    assert_eq!(locker_id, "0");
}

#[tokio::test]
async fn enqueueing_a_waiting_job_again_keeps_the_higher_priority() {
    let app = TestApp::start().await;
    let job = TileJob(Tile { x: 1, y: 1 });

    for priority in [1, 7, 3] {
        app.state.jobs.enqueue(&job, priority).await.unwrap();
    }

    let query = sqlx::query_scalar("SELECT priority FROM apalis.jobs");
    let priorities: Vec<i32> = query.fetch_all(&app.state.pool).await.unwrap();
    assert_eq!(priorities, [7]);
}

#[tokio::test]
async fn an_empty_tile_is_covered() {
    let (app, _server) =
        start_with_overpass(respond_with_json(&json!({"elements": []})), &[]).await;

    assert_eq!(wait_for_places(&app, USER, 100).await, json!([]));
}

#[tokio::test]
async fn an_imported_tile_is_not_fetched() {
    let (app, server) = start_with_overpass(respond_with_json(&build_reply()), &[]).await;
    Extract::new()
        .square(1, (400, 500), 800, "highway=footway")
        .import_into(&app)
        .await;

    let body = request_places(&app, USER, 100).await.expect_ok();

    assert_eq!(body["hasPendingTiles"], false);
    assert!(list_queries(&server).await.is_empty());
}

#[tokio::test]
async fn an_old_tile_is_refreshed_and_loses_what_is_gone() {
    let (app, server) = start_with_overpass(respond_with_json(&build_reply()), &[]).await;
    wait_for_places(&app, USER, 100).await;
    server.reset().await;
    Mock::given(method("POST"))
        .respond_with(respond_with_json(&json!({"elements": []})))
        .mount(&server)
        .await;

    let query = sqlx::query("UPDATE extracts SET imported_at = now() - interval '31 days'");
    query.execute(&app.state.pool).await.unwrap();

    wait_until("the place is gone", async || {
        request_places(&app, USER, 200).await.expect_ok()["places"] == json!([])
    })
    .await;
}

#[tokio::test]
async fn a_reply_with_a_runtime_error_is_not_stored() {
    let mut reply = build_reply();
    reply["remark"] = json!("runtime error: Query run out of memory");

    assert_nothing_is_stored(respond_with_json(&reply)).await;
}

#[tokio::test]
async fn a_truncated_reply_is_not_stored() {
    let reply = build_reply().to_string();

    assert_nothing_is_stored(ResponseTemplate::new(200).set_body_string(&reply[..reply.len() - 2]))
        .await;
}

#[tokio::test]
async fn status_429_pauses_the_requests_for_all_tiles() {
    let (app, server) = start_with_overpass(
        ResponseTemplate::new(429).insert_header("retry-after", "200"),
        &[],
    )
    .await;

    request_places(&app, USER, 700).await;
    wait_for_failed_jobs(&app, 3).await;

    assert_eq!(list_queries(&server).await.len(), 1);
}

#[tokio::test]
async fn the_daily_limit_stops_the_fill() {
    let limit = [("OVERPASS_DAILY_LIMIT", "1")];
    let (app, server) = start_with_overpass(respond_with_json(&build_reply()), &limit).await;

    request_places(&app, USER, 700).await;
    wait_for_failed_jobs(&app, 2).await;

    assert_eq!(list_queries(&server).await.len(), 1);
}

#[tokio::test]
async fn one_request_starts_few_jobs_even_at_a_pole() {
    let (app, _server) = start_with_overpass(ResponseTemplate::new(429), &[]).await;

    request_places(&app, (180.0, 90.0).into(), 6000)
        .await
        .expect_problem(503, "area_loading");

    let query = sqlx::query_scalar("SELECT count(*) FROM apalis.jobs");
    let job_count: i64 = query.fetch_one(&app.state.pool).await.unwrap();
    assert_eq!(job_count, 9);
}

fn read_recording(name: &str) -> Option<String> {
    let path = find_reference_data(&format!("upstream/overpass/{name}"))?;
    Some(std::fs::read_to_string(path).unwrap())
}

#[tokio::test]
async fn recorded_failures_are_not_stored() {
    for (name, status) in [
        ("bad_request_400.html", 400),
        ("rate_limited_429.html", 429),
        ("server_busy_504.html", 504),
        ("server_busy_504.html", 200),
        ("remark_runtime_error_200.json", 200),
        ("way_out_center.json", 200),
    ] {
        let Some(body) = read_recording(name) else {
            return;
        };
        assert_nothing_is_stored(ResponseTemplate::new(status).set_body_string(body)).await;
    }
}

#[tokio::test]
async fn a_recorded_harmless_remark_is_accepted() {
    let Some(body) = read_recording("remark_runtime_remark_200.json") else {
        return;
    };
    let (app, _server) =
        start_with_overpass(ResponseTemplate::new(200).set_body_string(body), &[]).await;

    assert_eq!(wait_for_places(&app, USER, 100).await, json!([]));
}

#[tokio::test]
async fn a_recorded_way_becomes_a_place() {
    let Some(body) = read_recording("way_out_geom.json") else {
        return;
    };
    let (app, _server) =
        start_with_overpass(ResponseTemplate::new(200).set_body_string(body), &[]).await;

    let places = wait_for_places(&app, (9.9841, 53.5412).into(), 100).await;

    assert_eq!(
        [&places[0]["localName"], &places[0]["featureType"]],
        ["Elbphilharmonie", "Theatre"]
    );
    assert_eq!(places[0]["heightM"], 110.0);
}

#[tokio::test]
async fn a_recorded_invalid_building_is_stored() {
    let Some(element) = read_recording("invalid_building_geometry.json") else {
        return;
    };
    let response =
        ResponseTemplate::new(200).set_body_string(format!(r#"{{"elements": [{element}]}}"#));
    let (app, _server) = start_with_overpass(response, &[]).await;

    wait_for_places(&app, (-0.1103, 51.5141).into(), 100).await;

    let body = app
        .get("/buildings?lat=51.5141&lon=-0.1103&radius=100")
        .await
        .expect_ok();
    assert_eq!(body["buildings"][0]["id"], "osm:r16006124");
}
