use super::map::{FOOTWAY, Map};

const FORT: &str = "historic=fort,building=yes,name=Fort";
const PIER: &str = "man_made=pier,name=Pier";
const PARK: &str = "leisure=park,name=Park";

fn draw_street() -> Map {
    Map::new().way(&[(-300, 0), (0, 0), (400, 0)], "highway=residential")
}

#[tokio::test]
async fn a_node_is_its_own_feature_point() {
    let town = draw_street()
        .node((50, 40), "historic=monument,name=Column")
        .serve()
        .await;

    assert_eq!(town.get_feature_point("Column").await, (50, 40));
}

#[tokio::test]
async fn a_pier_is_reached_at_its_far_end_whichever_way_it_is_drawn() {
    for points in [
        [(0, 0), (0, -60), (20, -120)],
        [(20, -120), (0, -60), (0, 0)],
    ] {
        let town = draw_street().way(&points, PIER).serve().await;

        assert_eq!(town.get_feature_point("Pier").await, (20, -120));
    }
}

#[tokio::test]
async fn the_route_to_a_pier_follows_it_to_the_end() {
    let town = draw_street()
        .way(&[(0, 0), (0, -60), (20, -120)], PIER)
        .serve()
        .await;

    let walk = town
        .walk((-300, 0), town.get_feature_point("Pier").await)
        .await;

    assert_eq!(
        (walk.points, walk.path_end),
        (vec![(-300, 0), (0, 0), (0, -60), (20, -120)], (20, -120))
    );
}

#[tokio::test]
async fn a_footway_on_a_pier_does_not_count_as_land() {
    let town = draw_street()
        .rectangle((-4, -150), (4, -10), PIER)
        .way(&[(0, 0), (0, -12), (0, -149)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(town.get_feature_point("Pier").await, (0, -150));
}

#[tokio::test]
async fn a_building_is_reached_where_its_outline_is_nearest_to_a_path() {
    let town = draw_street()
        .polygon(&[(100, 50), (130, 20), (160, 50), (130, 80)], FORT)
        .serve()
        .await;

    assert_eq!(town.get_feature_point("Fort").await, (130, 20));
}

#[tokio::test]
async fn a_u_shaped_building_is_reached_on_its_outline() {
    let corners = [
        (100, 20),
        (110, 25),
        (110, 80),
        (150, 80),
        (150, 30),
        (160, 30),
        (160, 90),
        (100, 90),
    ];
    let town = draw_street().polygon(&corners, FORT).serve().await;

    assert_eq!(town.get_feature_point("Fort").await, (100, 20));
}

#[tokio::test]
async fn private_and_disconnected_paths_and_tunnels_do_not_attract_the_feature_point() {
    let town = draw_street()
        .polygon(&[(100, 50), (130, 20), (160, 50), (130, 80)], FORT)
        .way(&[(120, 82), (140, 82)], FOOTWAY)
        .way(&[(0, 0), (98, 50)], "highway=footway,access=private")
        .way(&[(400, 0), (162, 50)], "highway=footway,tunnel=yes")
        .serve()
        .await;

    assert_eq!(town.get_feature_point("Fort").await, (130, 20));
}

#[tokio::test]
async fn a_fort_in_fenced_grounds_is_reached_from_inside_the_fence() {
    let town = draw_street()
        .polygon(&[(100, 50), (130, 20), (160, 50), (130, 80)], FORT)
        .polygon(
            &[(50, 10), (200, 10), (200, 200), (130, 200), (50, 200)],
            "barrier=fence",
        )
        .way(
            &[(400, 0), (400, 250), (130, 250), (130, 200), (130, 120)],
            FOOTWAY,
        )
        .serve()
        .await;

    let walk = town
        .walk((0, 0), town.get_feature_point("Fort").await)
        .await;

    assert_eq!(
        walk.points[walk.points.len() - 2..],
        [(130, 120), (130, 80)]
    );
}

#[tokio::test]
async fn a_square_is_reached_at_its_centre() {
    let town = draw_street()
        .rectangle((0, 0), (100, 60), "place=square,name=Square")
        .serve()
        .await;

    assert_eq!(town.get_feature_point("Square").await, (50, 30));
}

#[tokio::test]
async fn a_park_is_reached_on_its_most_central_path() {
    let town = draw_street()
        .rectangle((0, 10), (200, 210), PARK)
        .way(&[(0, 0), (60, 20), (60, 200)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(town.get_feature_point("Park").await, (60, 110));
}

#[tokio::test]
async fn a_large_park_without_paths_is_reached_just_inside_its_outline() {
    let town = draw_street()
        .polygon(&[(100, 20), (1100, 1020), (100, 2020), (-900, 1020)], PARK)
        .serve()
        .await;

    assert_eq!(town.get_feature_point("Park").await, (100, 26));
}
