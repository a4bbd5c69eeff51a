use super::map::{FOOTWAY, Map, Town};
use crate::support::wait_until;

async fn count_stored_rows(town: &Town) -> i64 {
    sqlx::query_scalar("SELECT count(*) FROM walk_features")
        .fetch_one(&town.app.state.pool)
        .await
        .unwrap()
}

/// Nine footways of 1 km in a row.
fn draw_long_path() -> Map {
    (0..9).fold(Map::new(), |map, index| {
        map.way(&[(index * 1000, 0), (index * 1000 + 1000, 0)], FOOTWAY)
    })
}

#[tokio::test]
async fn routes_across_several_tiles() {
    let town = draw_long_path().serve().await;

    assert_eq!(town.walk((0, 0), (9000, 0)).await.points.len(), 10);
}

/// Two banks 600 m apart, in ways of 1 km, that a bridge joins 7 km upstream.
fn draw_river() -> Map {
    let bridge = draw_long_path().way(&[(7000, 0), (7000, 600)], FOOTWAY);
    (0..9).fold(bridge, |map, index| {
        map.way(&[(index * 1000, 600), (index * 1000 + 1000, 600)], FOOTWAY)
    })
}

#[tokio::test]
async fn finds_a_detour_that_leaves_the_first_tile() {
    let town = draw_river().serve().await;

    assert!(
        town.walk((0, 0), (0, 600))
            .await
            .points
            .contains(&(7000, 600))
    );
}

#[tokio::test]
async fn prefers_a_shorter_route_outside_the_first_tile_to_a_longer_one_inside() {
    let zigzag: Vec<_> = (0..=20)
        .map(|index| (-1000 * (index % 2), index * 30))
        .collect();
    let town = draw_river().way(&zigzag, FOOTWAY).serve().await;

    assert!(
        town.walk((0, 0), (0, 600))
            .await
            .points
            .contains(&(7000, 600))
    );
}

#[tokio::test]
async fn routes_across_the_border_of_two_extracts() {
    let map = draw_long_path();
    let town = map.select_ways(0..4500).serve().await;

    town.import(&map.select_ways(4500..9001)).await;

    assert_eq!(town.walk((2000, 0), (7000, 0)).await.points.len(), 6);
}

#[tokio::test]
async fn joins_a_way_of_which_each_extract_has_a_part() {
    let map = Map::new().way(&[(0, 0), (2000, 10), (4000, 0), (6000, 10)], FOOTWAY);
    let town = map.clip_nodes(0..3000).serve().await;

    town.import(&map.clip_nodes(3000..6001)).await;

    assert_eq!(
        town.walk((0, 0), (6000, 10)).await.points,
        [(0, 0), (2000, 10), (4000, 0), (6000, 10)]
    );
}

#[tokio::test]
async fn does_not_bridge_the_nodes_that_an_extract_lacks() {
    let map = Map::new().way(
        &[
            (0, 0),
            (900, 0),
            (2000, 0),
            (2000, 800),
            (900, 800),
            (0, 800),
        ],
        FOOTWAY,
    );
    let town = map.clip_nodes(0..1000).serve().await;

    town.request_route((0, 0), (0, 800))
        .await
        .expect_problem(422, "route_not_found");
}

#[tokio::test]
async fn overlapping_extracts_store_a_way_once() {
    let map = draw_long_path();
    let town = map.select_ways(0..6000).serve().await;

    town.import(&map.select_ways(3000..9001)).await;

    assert_eq!(count_stored_rows(&town).await, 9);
}

#[tokio::test]
async fn a_way_that_a_new_import_lacks_is_no_longer_used() {
    let map = Map::new()
        .way(&[(0, 0), (200, 0)], FOOTWAY)
        .way(&[(0, 0), (0, 100)], FOOTWAY)
        .way(&[(0, 100), (200, 100), (200, 0)], FOOTWAY);
    let town = map.clone().serve().await;
    assert_eq!(town.walk((0, 0), (200, 0)).await.points, [(0, 0), (200, 0)]);

    town.import(&map.remove_way(1)).await;

    wait_until("the route takes the detour", async || {
        town.walk((0, 0), (200, 0)).await.points.contains(&(0, 100))
    })
    .await;
}

#[tokio::test]
async fn routes_along_a_way_across_the_antimeridian() {
    let town = Map::at(-16.8, 180.0)
        .way(&[(-300, 0), (-100, 50), (100, 50), (300, 0)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(
        town.walk((300, 0), (-300, 0)).await.points,
        [(300, 0), (100, 50), (-100, 50), (-300, 0)]
    );
}

#[tokio::test]
async fn joins_ways_that_end_on_either_side_of_the_antimeridian() {
    let town = Map::at(-16.8, 180.0)
        .way(&[(-900, 0), (0, 50)], FOOTWAY)
        .unjoined_way(&[(0, 50), (900, 0)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(
        town.walk((-900, 0), (900, 0)).await.points,
        [(-900, 0), (0, 50), (900, 0)]
    );
}
