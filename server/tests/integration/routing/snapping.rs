use serde_json::json;

use super::map::{FOOTWAY, Map};

fn draw_street() -> Map {
    Map::new().way(&[(0, 0), (400, 0)], "highway=residential,name=Main Street")
}

#[tokio::test]
async fn joins_the_path_between_its_nodes() {
    let town = draw_street().serve().await;

    let walk = town.walk((100, 40), (300, -30)).await;

    assert_eq!(walk.points, [(100, 40), (100, 0), (300, 0), (300, -30)]);
}

#[tokio::test]
async fn starts_and_ends_exactly_at_the_requested_coordinates() {
    let town = draw_street().serve().await;
    let [from, to] = [(100, 40), (300, 0)].map(|point| town.map.to_coordinate(point));

    let route = town.walk((100, 40), (300, 0)).await.body["route"].take();

    assert_eq!(
        [&route[0], &route[2]],
        [
            &json!([from["lat"], from["lon"]]),
            &json!([to["lat"], to["lon"]])
        ]
    );
}

#[tokio::test]
async fn distance_includes_the_parts_off_the_path() {
    let town = draw_street().serve().await;

    let distance_m = town.walk((100, 40), (300, -30)).await.body["distanceM"]
        .as_f64()
        .unwrap();

    assert!((distance_m - 270.0).abs() < 0.5, "{distance_m}");
}

#[tokio::test]
async fn announces_the_remainder_beyond_the_path() {
    let town = draw_street().serve().await;

    let walk = town.walk((100, 0), (300, -30)).await;

    assert_eq!(walk.path_end, (300, 0));
    assert_eq!(
        walk.maneuvers,
        [
            "depart Main Street at (100, 0)",
            "leavePath at (300, 0)",
            "arrive at (300, -30)"
        ]
    );
}

#[tokio::test]
async fn a_walk_to_the_start_itself_has_no_length() {
    let town = draw_street().serve().await;

    let walk = town.walk((100, 0), (100, 0)).await;

    assert_eq!(
        (walk.points, walk.body["distanceM"].as_f64()),
        (vec![(100, 0)], Some(0.0))
    );
}

#[tokio::test]
async fn takes_the_shorter_side_of_a_loop() {
    let town = Map::new()
        .rectangle((0, 0), (100, 100), FOOTWAY)
        .serve()
        .await;

    assert_eq!(
        town.walk((20, 0), (0, 20)).await.points,
        [(20, 0), (0, 0), (0, 20)]
    );
}

#[tokio::test]
async fn ends_on_the_nearest_connected_path() {
    let town = draw_street()
        .way(&[(280, 60), (320, 60)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(town.walk((0, 0), (300, 62)).await.path_end, (300, 0));
}

#[tokio::test]
async fn does_not_start_on_a_disconnected_fragment() {
    let town = draw_street()
        .way(&[(80, 30), (120, 30)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(town.walk((100, 30), (400, 0)).await.path_start, (100, 0));
}

#[tokio::test]
async fn uses_the_paths_of_an_islet_when_both_ends_are_on_it() {
    let town = draw_street()
        .way(&[(0, 300), (50, 350), (100, 300)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(
        town.walk((0, 300), (100, 300)).await.points,
        [(0, 300), (50, 350), (100, 300)]
    );
}

#[tokio::test]
async fn starts_and_ends_on_the_surface_above_a_tunnel() {
    let town = draw_street()
        .way(
            &[(0, 0), (0, 30), (400, 30), (400, 0)],
            "highway=footway,tunnel=yes,layer=-1",
        )
        .serve()
        .await;

    let walk = town.walk((100, 30), (300, 30)).await;

    assert_eq!((walk.path_start, walk.path_end), ((100, 0), (300, 0)));
}

/// The street is nearer to (200, 40) than the path through the gate on the other side.
fn draw_fenced_grounds() -> Map {
    draw_street()
        .way(
            &[(400, 0), (400, 250), (200, 250), (200, 200), (200, 100)],
            FOOTWAY,
        )
        .polygon(
            &[(100, 10), (300, 10), (300, 200), (200, 200), (100, 200)],
            "barrier=fence",
        )
        .node((200, 200), "barrier=gate")
}

#[tokio::test]
async fn enters_fenced_grounds_through_the_gate() {
    let town = draw_fenced_grounds().serve().await;

    assert_eq!(town.walk((0, 0), (200, 40)).await.path_end, (200, 100));
}

#[tokio::test]
async fn gps_error_across_a_fence_does_not_move_the_start() {
    let town = draw_fenced_grounds().serve().await;

    assert_eq!(town.walk((200, 13), (0, 0)).await.path_start, (200, 0));
}
