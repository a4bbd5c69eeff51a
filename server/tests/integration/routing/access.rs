use super::map::{FOOTWAY, Map};

/// Returns those of `tag_lists` for which a 200 m shortcut wins over a 600 m footway. Each is
/// drawn by `draw_shortcut` from (0, y) to (200, y), on a rung of one ladder.
async fn list_used<'a>(
    tag_lists: &[&'a str],
    draw_shortcut: fn(Map, i32, &str) -> Map,
) -> Vec<&'a str> {
    let rungs = || tag_lists.iter().copied().zip((0..).step_by(500));
    let mut map = Map::new();
    for (tags, y) in rungs() {
        map = draw_shortcut(map, y, tags)
            .way(&[(0, y), (0, y + 200), (200, y + 200), (200, y)], FOOTWAY)
            .way(&[(0, y + 200), (0, y + 500)], FOOTWAY);
    }
    let town = map.serve().await;
    let mut used = Vec::new();
    for (tags, y) in rungs() {
        if town.walk((0, y), (200, y)).await.points.contains(&(100, y)) {
            used.push(tags);
        }
    }
    used
}

fn draw_tagged_way(map: Map, y: i32, tags: &str) -> Map {
    map.way(&[(0, y), (100, y), (200, y)], tags)
}

fn draw_tagged_node(map: Map, y: i32, tags: &str) -> Map {
    draw_tagged_way(map, y, FOOTWAY).node((100, y), tags)
}

#[tokio::test]
async fn uses_ways_that_are_open_to_pedestrians() {
    let tag_lists = [
        "highway=steps",
        "man_made=pier",
        "highway=primary_link",
        "highway=residential,oneway=-1",
        "highway=footway,tunnel=yes",
        "highway=path,sac_scale=hiking",
        "highway=service,access=private,foot=yes",
        "highway=service,access=private;permissive",
        "highway=cycleway,foot=designated",
        "highway=footway,oneway:foot=yes",
    ];
    assert_eq!(list_used(&tag_lists, draw_tagged_way).await, tag_lists);
}

#[tokio::test]
async fn avoids_ways_that_are_closed_to_pedestrians() {
    let tag_lists = [
        "highway=motorway",
        "highway=trunk,motorroad=yes",
        "highway=construction",
        "highway=via_ferrata",
        "route=ferry",
        "highway=path,sac_scale=alpine_hiking",
        "highway=footway,access=private",
        "highway=residential,access=yes,foot=no",
        "man_made=pier,access=no",
        "highway=footway,oneway:foot=-1",
        "highway=steps,conveying=backward",
    ];
    assert_eq!(list_used(&tag_lists, draw_tagged_way).await, [""; 0]);
}

#[tokio::test]
async fn passes_open_gates() {
    let tag_lists = [
        "barrier=gate",
        "barrier=bollard",
        "barrier=gate,access=private,foot=yes",
    ];
    assert_eq!(list_used(&tag_lists, draw_tagged_node).await, tag_lists);
}

#[tokio::test]
async fn stops_at_closed_gates_and_walls() {
    let tag_lists = [
        "barrier=gate,access=private",
        "barrier=gate,locked=yes",
        "barrier=gate,foot=no",
        "barrier=wall",
    ];
    assert_eq!(list_used(&tag_lists, draw_tagged_node).await, [""; 0]);
}

#[tokio::test]
async fn prefers_a_slightly_longer_footway_to_a_main_road() {
    let town = Map::new()
        .way(&[(0, 0), (200, 0)], "highway=primary")
        .way(&[(0, 0), (100, 45), (200, 0)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(
        town.walk((0, 0), (200, 0)).await.points,
        [(0, 0), (100, 45), (200, 0)]
    );
}

#[tokio::test]
async fn does_not_walk_back_along_a_one_way_edge() {
    let town = Map::new()
        .way(&[(0, 0), (100, 0)], "highway=footway,oneway:foot=yes")
        .way(&[(100, 0), (50, 50), (0, 0)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(
        town.walk((70, 0), (30, 0)).await.points,
        [(70, 0), (100, 0), (50, 50), (0, 0), (30, 0)]
    );
}

#[tokio::test]
async fn does_not_join_ways_that_only_share_a_position() {
    let town = Map::new()
        .way(&[(0, 0), (100, 0), (200, 0), (100, 100)], FOOTWAY)
        .way(&[(100, 100), (100, 101)], FOOTWAY)
        .unjoined_way(
            &[(100, -100), (100, 0), (100, 100)],
            "highway=footway,bridge=yes",
        )
        .serve()
        .await;

    assert!(
        town.walk((0, 0), (120, 80))
            .await
            .points
            .contains(&(200, 0))
    );
}
