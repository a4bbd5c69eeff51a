//! Footprints, centres and heights.

use geo::{BoundingRect, Contains, Coord, Validation};
use serde_json::json;
use yonder_server::projection::Projection;

use super::extract::*;

const MUSEUM: &str = "building=yes,tourism=museum,name=Gallery";
const PARK_RELATION: &str = "type=multipolygon,leisure=park,name=Green";

#[tokio::test]
async fn the_center_of_a_u_shaped_building_lies_on_it() {
    let outline = [
        (0, 0),
        (90, 0),
        (90, 90),
        (80, 90),
        (80, 10),
        (10, 10),
        (10, 90),
        (0, 90),
        (0, 0),
    ];
    let app = Extract::new().way(1, &outline, MUSEUM).serve().await;

    let place = get_only_place(&app).await;

    let center = (
        place["lon"].as_f64().unwrap(),
        place["lat"].as_f64().unwrap(),
    );
    assert!(
        to_polygon(&place["polygon"]).contains(&Projection::new(ORIGIN).project(center.into()))
    );
}

#[tokio::test]
async fn a_multipolygon_joins_reversed_ways_and_keeps_holes_and_parts() {
    let app = Extract::new()
        .way(1, &[(0, 0), (100, 0), (100, 100)], "")
        .way(2, &[(0, 0), (0, 100), (100, 100)], "")
        .square(3, (50, 50), 20, "")
        .square(4, (300, 0), 40, "")
        .relation(
            9,
            &[(4, "outer"), (1, "outer"), (3, ""), (2, "outer")],
            PARK_RELATION,
        )
        .serve()
        .await;

    let place = get_only_place(&app).await;

    assert_area(&place, 10_000.0);
    assert_eq!(place["polygonRings"].as_array().unwrap().len(), 3);
}

#[tokio::test]
async fn a_multipolygon_with_a_missing_member_is_closed() {
    let app = Extract::new()
        .way(1, &[(0, 0), (100, 0), (100, 100)], "")
        .way(2, &[(100, 100), (0, 100)], "")
        .relation(
            9,
            &[(1, "outer"), (2, "outer"), (3, "outer")],
            PARK_RELATION,
        )
        .serve()
        .await;

    assert_area(&get_only_place(&app).await, 10_000.0);
}

#[tokio::test]
async fn a_fragment_of_a_multipolygon_is_left_out() {
    let app = Extract::new()
        .monument(5, (0, 0))
        .way(1, &[(0, 0), (100, 0), (100, 100)], "")
        .relation(
            9,
            &[(1, "outer"), (2, "outer"), (3, "outer")],
            PARK_RELATION,
        )
        .serve()
        .await;

    assert_eq!(list_names(&app).await, ["M5"]);
}

#[tokio::test]
async fn a_hole_without_its_outer_ring_is_left_out() {
    let app = Extract::new()
        .monument(5, (0, 0))
        .square(1, (0, 0), 100, "")
        .relation(9, &[(1, "inner"), (2, "outer")], PARK_RELATION)
        .serve()
        .await;

    assert_eq!(list_names(&app).await, ["M5"]);
}

#[tokio::test]
async fn a_self_intersecting_outline_is_repaired() {
    let app = Extract::new()
        .way(1, &[(0, 0), (100, 100), (100, 0), (0, 100), (0, 0)], MUSEUM)
        .serve()
        .await;

    let place = get_only_place(&app).await;

    assert!(to_polygon(&place["polygon"]).is_valid());
    assert_area(&place, 2500.0);
}

#[tokio::test]
async fn an_outline_without_area_becomes_a_point() {
    let app = Extract::new()
        .way(1, &[(0, 0), (0, 10), (0, 20), (0, 0)], MUSEUM)
        .serve()
        .await;

    assert_eq!(get_only_place(&app).await["polygon"], json!(null));
}

#[tokio::test]
async fn a_square_across_the_antimeridian_is_found_from_both_sides() {
    let origin = Coord { x: 180.0, y: -16.8 };
    let app = Extract::at(origin)
        .square(1, (0, 0), 200, "place=square,name=Date Line")
        .serve()
        .await;

    for lon in [179.998, -179.998] {
        let body = request_places(&app, (lon, origin.y).into(), 200)
            .await
            .expect_ok();
        let center_lon = body["places"][0]["lon"].as_f64().unwrap();
        assert!((179.9999..=180.0).contains(&center_lon.abs()), "{body}");
    }
}

#[tokio::test]
async fn a_pier_drawn_as_a_line_gets_a_thin_footprint() {
    let app = Extract::new()
        .way(1, &[(0, 0), (0, 100)], "man_made=pier,name=Jetty")
        .serve()
        .await;

    let footprint = to_polygon(&get_only_place(&app).await["polygon"]);

    let extent = footprint.bounding_rect().unwrap();
    assert!((3.0..5.0).contains(&extent.width()), "{extent:?}");
    assert!((100.0..106.0).contains(&extent.height()), "{extent:?}");
}

#[tokio::test]
async fn a_closed_city_wall_does_not_cover_the_city() {
    let app = Extract::new()
        .square(1, (0, 0), 500, "historic=citywalls,name=Ramparts")
        .serve()
        .await;

    let place = get_only_place(&app).await;

    assert_eq!(place["kind"], "point");
    assert_eq!(place["polygonRings"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn fort_grounds_are_an_area_and_a_fort_building_is_not() {
    let app = Extract::new()
        .square(1, (0, 0), 100, "historic=fort,name=Grounds")
        .square(2, (300, 0), 100, "historic=fort,building=yes,name=Keep")
        .serve()
        .await;

    let places = list_places(&app).await;

    assert_eq!([&places[0]["kind"], &places[1]["kind"]], ["area", "point"]);
}

#[tokio::test]
async fn a_site_relation_has_the_footprints_of_its_members() {
    let app = Extract::new()
        .square(1, (0, 0), 40, "building=yes")
        .square(2, (100, 0), 20, "building=yes")
        .relation(
            9,
            &[(1, ""), (2, "")],
            "type=site,historic=monastery,name=Abbey",
        )
        .serve()
        .await;

    let place = get_only_place(&app).await;

    assert_eq!(place["polygonRings"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn a_landmark_without_a_height_takes_that_of_its_tallest_part() {
    let app = Extract::new()
        .square(1, (0, 0), 60, MUSEUM)
        .square(2, (-10, 0), 10, "building:part=yes,height=42")
        .square(3, (10, 0), 10, "building:part=yes,height=12")
        .serve()
        .await;

    assert_eq!(get_only_place(&app).await["heightM"], 42.0);
}

#[tokio::test]
async fn only_a_tall_slender_part_is_a_landmark_without_a_name() {
    let app = Extract::new()
        .square(1, (0, 0), 16, "building:part=yes,height=170")
        .square(2, (500, 0), 60, "building:part=yes,height=170")
        .serve()
        .await;

    assert_eq!(list_names(&app).await, ["170 m tower"]);
}

#[tokio::test]
async fn a_building_has_its_mapped_height_or_that_of_its_levels() {
    let app = Extract::new()
        .square(
            1,
            (0, 0),
            20,
            "building=yes,height=100 ft,building:levels=2",
        )
        .square(2, (50, 0), 20, "building=yes,building:levels=5")
        .square(3, (100, 0), 20, "building=yes")
        .serve()
        .await;

    let mut buildings = list_buildings(&app).await;

    buildings.sort_by_key(|building| building["id"].to_string());
    let heights_m: Vec<_> = buildings
        .iter()
        .map(|b| b["heightM"].as_f64().map(f64::round))
        .collect();
    assert_eq!(heights_m, [Some(30.0), Some(16.0), None]);
}

#[tokio::test]
async fn a_very_long_park_loses_details_under_5_m() {
    let bank = (0..=600).map(|index| (index * 100 - 30_000, index % 2 * 3));
    let outline: Vec<Point> = bank
        .chain([(30_000, 100), (-30_000, 100), (-30_000, 0)])
        .collect();
    let app = Extract::new()
        .way(1, &outline, "leisure=park,name=Towpath")
        .serve()
        .await;

    let place = get_only_place(&app).await;

    assert_eq!(place["polygon"].as_array().unwrap().len(), 5);
}
