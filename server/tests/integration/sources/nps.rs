//! Which places get the park authority's story.

use serde_json::{Value, json};
use wiremock::{
    Mock, ResponseTemplate,
    matchers::{path, query_param},
};

use super::{mock_nps::MockNps, mock_wikimedia::respond_json};
use crate::{
    routing::map::{Map, Point},
    support::{TestApp, wait_until},
};

const OVERVIEW: &str = "The park preserves the home and the gardens of the botanist Ann Lee.";
const STORY: &str = "The mill ground corn for the valley from 1820 until its wheel broke.";

fn draw_map() -> Map {
    Map::at(39.0, -78.0)
}

fn build_park() -> Value {
    json!({
        "id": "P", "parkCode": "anle", "fullName": "Ann Lee National Historic Site", "name": "Ann Lee",
        "description": OVERVIEW, "url": "https://www.nps.gov/anle/index.htm",
        "latitude": "", "longitude": "", "latLong": "lat:39.0, long:-78.0",
    })
}

fn build_place(title: &str, point: Point) -> Value {
    let position = draw_map().to_coordinate(point);
    json!({
        "id": title, "title": title, "bodyText": format!("<h2>Mill</h2><p>{STORY}</p>"), "listingDescription": null,
        "url": "http://www.nps.gov/places/mill.htm", "relatedParks": [{"parkCode": "anle", "fullName": "Ann Lee"}],
        "latitude": position["lat"].to_string(), "longitude": position["lon"],
    })
}

/// Two squares, 500 m around (0, 0) and (3000, 0), as the rings of one invalid polygon.
fn build_boundary() -> Value {
    let build_ring = |center_x: i32| {
        [
            (-500, -500),
            (500, -500),
            (500, 500),
            (-500, 500),
            (-500, -500),
        ]
        .map(|(x, y)| {
            let corner = draw_map().to_coordinate((center_x + x, y));
            json!([corner["lon"], corner["lat"]])
        })
    };
    json!({"features": [{"geometry": {"type": "Polygon", "coordinates": [build_ring(0), build_ring(3000)]}}]})
}

async fn start_mock(places: Vec<Value>) -> MockNps {
    let mock = MockNps::start(vec![build_park()], places, 2).await;
    mock.add_boundary("anle", &build_boundary()).await;
    mock
}

async fn serve_map(mock: &MockNps, map: Map) -> TestApp {
    mock.import_into(map.serve().await.app.stop().await).await
}

async fn wait_for_failed_import(app: &TestApp) {
    wait_until("the import fails", async || {
        let query =
            sqlx::query_scalar("SELECT EXISTS (SELECT FROM apalis.jobs WHERE status = 'Failed')");
        query.fetch_one(&app.state.pool).await.unwrap()
    })
    .await;
}

async fn fetch_provider(app: &TestApp, name: &str) -> Value {
    app.fetch_best_source(name, "en").await["provider"].take()
}

#[tokio::test]
async fn place_gets_the_entry_with_its_name_from_any_page() {
    let titles = [
        "Restrooms",
        "Old Mill: Plaque",
        "Parking",
        "Kiosk",
        "The Old Mill",
    ];
    let mock = start_mock(titles.map(|title| build_place(title, (100, 0))).to_vec()).await;
    let app = serve_map(
        &mock,
        draw_map().node((120, 0), "tourism=museum,name=Old Mill"),
    )
    .await;

    let source = app.fetch_best_source("Old Mill", "de").await;

    assert_eq!(
        json!([
            source["provider"],
            source["title"],
            source["text"],
            source["url"]
        ]),
        json!([
            "parkAuthority",
            "The Old Mill",
            STORY,
            "https://www.nps.gov/places/mill.htm"
        ])
    );
}

#[tokio::test]
async fn overview_goes_to_the_park_and_not_to_a_statue_in_it() {
    let mock = start_mock(Vec::new()).await;
    let map = draw_map()
        .rectangle(
            (2800, -100),
            (3200, 100),
            "leisure=park,name=Ann Lee Historic Site",
        )
        .node((10, 0), "historic=statue,name=Ann Lee");
    let app = serve_map(&mock, map).await;

    assert_eq!(
        app.fetch_best_source("Ann Lee Historic Site", "en").await["text"],
        OVERVIEW
    );
    assert_eq!(fetch_provider(&app, "Ann Lee").await, "mapProvider");
}

#[tokio::test]
async fn namesake_far_from_the_entry_gets_no_record() {
    let mock = start_mock(vec![build_place("Old Mill", (-400, 0))]).await;
    let app = serve_map(
        &mock,
        draw_map().node((400, 0), "tourism=museum,name=Old Mill"),
    )
    .await;

    assert_eq!(fetch_provider(&app, "Old Mill").await, "mapProvider");
}

#[tokio::test]
async fn only_places_inside_a_part_of_the_boundary_get_a_record() {
    let mock = start_mock(vec![
        build_place("Inside", (3000, 0)),
        build_place("Between", (1500, 0)),
    ])
    .await;
    let map = draw_map()
        .node((3000, 0), "tourism=museum,name=Inside")
        .node((1500, 0), "tourism=museum,name=Between");
    let app = serve_map(&mock, map).await;

    assert_eq!(fetch_provider(&app, "Inside").await, "parkAuthority");
    assert_eq!(fetch_provider(&app, "Between").await, "mapProvider");
}

#[tokio::test]
async fn park_without_a_boundary_still_gives_its_places_a_record() {
    let mock = MockNps::start(vec![build_park()], vec![build_place("Old Mill", (0, 0))], 2).await;
    let app = serve_map(
        &mock,
        draw_map().node((0, 0), "tourism=museum,name=Old Mill"),
    )
    .await;

    assert_eq!(fetch_provider(&app, "Old Mill").await, "parkAuthority");
}

#[tokio::test]
async fn entry_that_links_to_another_host_is_ignored() {
    let mut place = build_place("Old Mill", (0, 0));
    place["url"] = json!("https://nps.gov.invalid/mill");
    let app = serve_map(
        &start_mock(vec![place]).await,
        draw_map().node((0, 0), "tourism=museum,name=Old Mill"),
    )
    .await;

    assert_eq!(fetch_provider(&app, "Old Mill").await, "mapProvider");
}

#[tokio::test]
async fn place_imported_after_the_catalogue_is_matched() {
    let mock = start_mock(vec![build_place("Old Mill", (0, 0))]).await;
    let town = draw_map()
        .node((0, 300), "historic=statue,name=Lion")
        .serve()
        .await;
    let app = mock.import_into(town.app.database.clone()).await;

    town.import(&draw_map().node((0, 0), "tourism=museum,name=Old Mill"))
        .await;

    assert_eq!(fetch_provider(&app, "Old Mill").await, "parkAuthority");
}

#[tokio::test]
async fn catalogue_that_ends_early_does_not_replace_the_stored_one() {
    let mock = start_mock(vec![build_place("Old Mill", (0, 0))]).await;
    let app = serve_map(
        &mock,
        draw_map().node((0, 0), "tourism=museum,name=Old Mill"),
    )
    .await;
    app.execute_sql("UPDATE nps_status SET catalog_fetched_at = now() - interval '8 days'")
        .await;
    let truncated = respond_json(&json!({"total": "1", "data": []}));
    Mock::given(path("places"))
        .respond_with(truncated)
        .with_priority(1)
        .mount(&mock.server)
        .await;

    let app = mock.start_app(app.stop().await).await;

    wait_for_failed_import(&app).await;
    assert_eq!(fetch_provider(&app, "Old Mill").await, "parkAuthority");
}

#[tokio::test]
async fn import_elsewhere_leaves_a_matched_record_untouched() {
    let mock = start_mock(vec![build_place("Old Mill", (0, 0))]).await;
    let town = draw_map()
        .node((0, 0), "tourism=museum,name=Old Mill")
        .serve()
        .await;
    let app = mock.import_into(town.app.database.clone()).await;
    let source = app.fetch_best_source("Old Mill", "en").await;

    town.import(&Map::new().node((0, 50), "tourism=museum,name=Bavaria"))
        .await;

    assert_eq!(source["provider"], "parkAuthority");
    assert_eq!(app.fetch_best_source("Old Mill", "en").await, source);
}

#[tokio::test]
async fn renamed_place_loses_its_record() {
    let mock = start_mock(vec![build_place("Old Mill", (0, 0))]).await;
    let town = draw_map()
        .node((0, 0), "tourism=museum,name=Old Mill")
        .serve()
        .await;
    let app = mock.import_into(town.app.database.clone()).await;

    town.import(&draw_map().node((0, 0), "tourism=museum,name=Toy Museum"))
        .await;

    assert_eq!(fetch_provider(&app, "Toy Museum").await, "mapProvider");
}

async fn start_failing_mock(status: u16) -> MockNps {
    let mock = start_mock(Vec::new()).await;
    let failure =
        Mock::given(query_param("start", "0")).respond_with(ResponseTemplate::new(status));
    failure.with_priority(1).mount(&mock.server).await;
    mock
}

#[tokio::test]
async fn rejected_key_leaves_no_place_pending() {
    let mock = start_failing_mock(403).await;
    let town = draw_map()
        .node((0, 0), "tourism=museum,name=Virginia")
        .serve()
        .await;
    let app = mock.start_app(town.app.stop().await).await;
    wait_for_failed_import(&app).await;

    let path = app.build_sources_path("Virginia", "en").await;

    assert_eq!(app.get(&path).await.expect_ok()["hasPendingSources"], false);
}

#[tokio::test]
async fn missing_catalogue_leaves_only_american_places_pending() {
    let mock = start_failing_mock(503).await;
    let town = draw_map()
        .node((0, 0), "tourism=museum,name=Virginia")
        .serve()
        .await;
    town.import(&Map::new().node((0, 50), "tourism=museum,name=Bavaria"))
        .await;
    let app = mock.start_app(town.app.stop().await).await;

    for (name, expected) in [("Virginia", true), ("Bavaria", false)] {
        let body = app
            .get(&app.build_sources_path(name, "en").await)
            .await
            .expect_ok();
        assert_eq!(body["hasPendingSources"], expected, "{name}");
    }
}
