use serde_json::{Value, json};

use super::list_field;
use crate::{
    routing::map::{Map, Town},
    support::TestApp,
};

async fn list_buildings(town: &Town, radius: &str) -> Vec<Value> {
    let body = town
        .app
        .get(&town.build_query("/buildings", radius))
        .await
        .expect_ok();
    body["buildings"].as_array().unwrap().clone()
}

#[tokio::test]
async fn lists_the_places_whose_geometry_intersects_the_circle() {
    let town = Map::new()
        .node((0, 490), "historic=monument,name=Inside")
        .node((400, 400), "historic=monument,name=In the corner")
        .rectangle((-900, -100), (-490, 100), "leisure=park,name=Edge inside")
        .rectangle((-2000, -2000), (2000, 2000), "leisure=park,name=All around")
        .serve()
        .await;

    assert_eq!(
        list_field(&town.list_places("500").await, "name"),
        ["All around", "Edge inside", "Inside"]
    );
}

#[tokio::test]
async fn lists_the_most_notable_place_first() {
    let town = Map::new()
        .node((0, 10), "tourism=artwork,name=Mural")
        .node((0, 300), "historic=fort,name=Fort,wikidata=Q1,heritage=1")
        .serve()
        .await;

    assert_eq!(town.list_places("500").await[0]["name"], "Fort");
}

#[tokio::test]
async fn polygon_is_a_closed_ring_of_lat_lon_pairs() {
    let town = Map::at(10.0, 50.0)
        .polygon(&[(0, 0), (219, 0), (0, 111)], "leisure=park,name=Wedge")
        .serve()
        .await;

    let place = &town.list_places("500").await[0];

    let ring = place["polygon"].as_array().unwrap();
    assert_eq!((ring.len(), ring.first()), (4, ring.last()));
    assert!(
        [json!([10.0, 50.002]), json!([10.001, 50.0])]
            .iter()
            .all(|corner| ring.contains(corner)),
        "{ring:?}"
    );
    assert!(place.get("polygonRings").is_none());
}

#[tokio::test]
async fn place_with_a_hole_has_all_its_rings() {
    let town = Map::new()
        .rectangle((0, 0), (200, 200), "")
        .rectangle((50, 50), (100, 100), "")
        .multipolygon(1, 2, "leisure=park,name=Ring")
        .serve()
        .await;

    let place = &town.list_places("500").await[0];

    assert_eq!(place["polygonRings"].as_array().unwrap().len(), 2);
    assert_eq!(place["polygonRings"][0], place["polygon"]);
}

#[tokio::test]
async fn name_is_in_the_requested_language_where_mapped() {
    let tags = "historic=fort,name=Forti,name:en=Fort,name:zh=堡垒,name:zh-Hant=堡壘,name:mt=Forti";
    let town = Map::new().node((0, 0), tags).serve().await;

    for (language, expected) in [
        ("en-GB", json!(["Fort", "Forti"])),
        ("zh-TW", json!(["堡壘", "Forti"])),
        ("zh-Hans", json!(["堡垒", "Forti"])),
        ("mt", json!(["Forti", null])),
        ("de", json!(["Forti", null])),
    ] {
        let place = &town.list_places(&format!("500&language={language}")).await[0];
        assert_eq!(
            json!([place["name"], place["localName"]]),
            expected,
            "{language}"
        );
    }
}

#[tokio::test]
async fn summary_comes_from_the_tags_when_no_story_is_stored() {
    let town = Map::new()
        .node((0, 0), "historic=fort,name=Keep,start_date=1552,heritage=2")
        .serve()
        .await;

    let summary = &town.list_places("500").await[0]["summary"];

    assert_eq!(summary["text"], "Keep is a fort. It dates from 1552.");
    assert_eq!(summary["provider"], "mapProvider");
}

#[tokio::test]
async fn places_on_both_sides_of_the_antimeridian_are_listed() {
    let town = Map::at(-16.8, 179.9999)
        .node((-200, 0), "historic=monument,name=West")
        .node((200, 0), "historic=monument,name=East")
        .rectangle((-50, -50), (50, 50), "place=square,name=Across")
        .node((900, 0), "historic=monument,name=Too far")
        .serve()
        .await;

    assert_eq!(
        list_field(&town.list_places("500").await, "name"),
        ["Across", "East", "West"]
    );
}

#[tokio::test]
async fn place_is_listed_around_a_pole_and_at_the_origin_of_the_coordinates() {
    for (place_lat, center_lat) in [(89.999, 90.0), (-89.999, -89.9995), (0.0, 0.002)] {
        let town = Map::at(place_lat, 0.0)
            .node((0, 0), "historic=monument,name=Marker")
            .serve()
            .await;

        let body = town
            .app
            .get(&format!("/places?lat={center_lat}&lon=0&radius=6000"))
            .await
            .expect_ok();

        assert_eq!(body["places"][0]["name"], "Marker", "{center_lat}");
    }
}

#[tokio::test]
async fn lists_the_buildings_that_intersect_the_circle() {
    let town = Map::new()
        .rectangle((290, 0), (330, 20), "building=yes,height=12")
        .rectangle((250, 250), (270, 270), "building=yes")
        .serve()
        .await;

    let buildings = list_buildings(&town, "300").await;

    assert_eq!(list_field(&buildings, "id"), ["osm:w1"]);
    assert_eq!(buildings[0]["heightM"], 12.0);
}

#[tokio::test]
async fn buildings_on_both_sides_of_the_antimeridian_are_listed() {
    for lon in [179.9999, -179.9999] {
        let town = Map::at(-16.8, lon)
            .rectangle((-220, 0), (-200, 20), "building=yes")
            .rectangle((200, 0), (220, 20), "building=yes")
            .rectangle((-40, 50), (40, 70), "building=yes")
            .rectangle((-40, 900), (40, 920), "building=yes")
            .serve()
            .await;

        assert_eq!(
            list_field(&list_buildings(&town, "300").await, "id"),
            ["osm:w1", "osm:w2", "osm:w3"]
        );
    }
}

#[tokio::test]
async fn area_without_data_is_an_error() {
    let app = TestApp::start().await;

    for path in ["/places", "/buildings"] {
        app.get(&format!("{path}?lat=1&lon=2&radius=500"))
            .await
            .expect_problem(404, "area_not_covered");
    }
}

#[tokio::test]
async fn invalid_parameter_is_named_without_its_value() {
    let app = TestApp::start().await;

    for (query, expected) in [
        ("/places?lon=2&radius=5", "lat is required"),
        (
            "/places?lat=48,13&lon=2&radius=5",
            "lat has the wrong type or format",
        ),
        (
            "/places?lat=1&lat=2&lon=2&radius=5",
            "lat is given more than once",
        ),
        (
            "/places?lat=NaN&lon=2&radius=5",
            "lat must be a number from -90 to 90",
        ),
        (
            "/places?lat=1&lon=180.5&radius=5",
            "lon must be a number from -180 to 180",
        ),
        (
            "/places?lat=1&lon=2&radius=6001",
            "radius must be above 0 and at most 6000",
        ),
        (
            "/places?lat=1&lon=2&radius=5&language=English",
            "language has the wrong type or format",
        ),
        (
            "/buildings?lat=1&lon=2&radius=1501",
            "radius must be above 0 and at most 1500",
        ),
        (
            "/buildings?lat=1&lon=2&radius=0",
            "radius must be above 0 and at most 1500",
        ),
    ] {
        assert_eq!(
            app.get(query)
                .await
                .expect_problem(400, "invalid_parameter"),
            expected
        );
    }
}
