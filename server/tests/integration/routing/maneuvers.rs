use super::map::{FOOTWAY, Map};

const MAIN_STREET: &str = "highway=residential,name=Main Street";
const OAK_STREET: &str = "highway=residential,name=Oak Street";
const SIDEWALK: &str = "highway=footway,footway=sidewalk";
const NO_TURNS: [&str; 0] = [];

fn draw_crossroads() -> Map {
    Map::new()
        .way(&[(-100, 0), (0, 0), (100, 0)], MAIN_STREET)
        .way(&[(0, -100), (0, 0), (0, 100)], OAK_STREET)
}

#[tokio::test]
async fn names_the_turn_and_the_street() {
    let town = draw_crossroads().serve().await;

    assert_eq!(
        town.walk((-100, 0), (0, 100)).await.maneuvers,
        [
            "depart Main Street at (-100, 0)",
            "left Oak Street at (0, 0)",
            "arrive at (0, 100)"
        ]
    );
}

#[tokio::test]
async fn grades_turns_by_their_angle() {
    let ends = [
        (77, 64),
        (0, 100),
        (-82, 57),
        (77, -64),
        (0, -100),
        (-82, -57),
    ];
    let star = Map::new().way(&[(-100, 0), (0, 0), (100, 0)], FOOTWAY);
    let town = ends
        .iter()
        .fold(star, |map, &end| map.way(&[(0, 0), end], FOOTWAY))
        .serve()
        .await;

    let mut turns = Vec::new();
    for end in ends {
        turns.push(
            town.walk((-100, 0), end)
                .await
                .get_turns()
                .concat()
                .replace(" at (0, 0)", ""),
        );
    }

    assert_eq!(
        turns,
        [
            "slightLeft",
            "left",
            "sharpLeft",
            "slightRight",
            "right",
            "sharpRight"
        ]
    );
}

#[tokio::test]
async fn going_straight_over_a_junction_is_not_a_turn() {
    let town = draw_crossroads().serve().await;

    assert_eq!(town.walk((-100, 0), (100, 0)).await.get_turns(), NO_TURNS);
}

#[tokio::test]
async fn a_bend_in_a_path_is_not_a_turn() {
    let town = Map::new()
        .way(&[(0, 0), (100, 0), (100, 100)], FOOTWAY)
        .way(&[(100, 100), (0, 100)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(town.walk((0, 0), (0, 100)).await.get_turns(), NO_TURNS);
}

#[tokio::test]
async fn a_street_that_curves_past_a_side_road_is_not_a_turn() {
    let town = Map::new()
        .way(&[(0, 0), (100, 0), (170, 70)], MAIN_STREET)
        .way(&[(100, 0), (100, -100)], OAK_STREET)
        .serve()
        .await;

    assert_eq!(town.walk((0, 0), (170, 70)).await.get_turns(), NO_TURNS);
}

#[tokio::test]
async fn a_corner_into_another_street_is_a_turn() {
    let town = Map::new()
        .way(&[(0, 0), (100, 0)], MAIN_STREET)
        .way(&[(100, 0), (100, -100)], OAK_STREET)
        .serve()
        .await;

    assert_eq!(
        town.walk((0, 0), (100, -100)).await.get_turns(),
        ["right Oak Street at (100, 0)"]
    );
}

#[tokio::test]
async fn says_which_branch_of_a_fork_to_take() {
    let town = Map::new()
        .way(&[(0, 0), (100, 0), (200, 40)], FOOTWAY)
        .way(&[(100, 0), (200, -40)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(
        town.walk((0, 0), (200, 40)).await.get_turns(),
        ["slightLeft at (100, 0)"]
    );
}

/// Draws `points` as a footway with a stub at each inner point, which makes it a junction.
fn draw_junctions(points: &[(i32, i32)]) -> Map {
    let inner_points = &points[1..points.len() - 1];
    inner_points
        .iter()
        .fold(Map::new().way(points, FOOTWAY), |map, &(x, y)| {
            map.way(&[(x, y), (x + 3, y - 2)], FOOTWAY)
        })
}

#[tokio::test]
async fn a_jog_at_a_street_crossing_is_not_announced() {
    let town = draw_junctions(&[(0, 0), (100, 0), (100, 6), (112, 6), (112, 0), (200, 0)])
        .serve()
        .await;

    assert_eq!(town.walk((0, 0), (200, 0)).await.get_turns(), NO_TURNS);
}

#[tokio::test]
async fn the_turns_of_a_street_crossing_are_one_maneuver() {
    let town = draw_junctions(&[(0, 0), (100, 0), (100, 8), (112, 8), (112, 100)])
        .serve()
        .await;

    assert_eq!(
        town.walk((0, 0), (112, 100)).await.get_turns(),
        ["left at (100, 0)"]
    );
}

#[tokio::test]
async fn a_sidewalk_takes_the_name_of_its_street() {
    let town = draw_crossroads()
        .way(&[(-100, 0), (-100, 8), (-8, 8)], SIDEWALK)
        .way(&[(-8, 0), (-8, 8), (-8, 100)], SIDEWALK)
        .serve()
        .await;

    assert_eq!(
        town.walk((-90, 8), (-8, 100)).await.maneuvers,
        [
            "depart Main Street at (-90, 8)",
            "left Oak Street at (-8, 8)",
            "arrive at (-8, 100)"
        ]
    );
}

#[tokio::test]
async fn crossing_a_street_to_go_back_names_the_side() {
    let town = draw_junctions(&[(0, 0), (100, 0), (100, 10), (0, 10)])
        .serve()
        .await;

    assert_eq!(
        town.walk((0, 0), (0, 10)).await.get_turns(),
        ["sharpLeft at (100, 0)"]
    );
}

#[tokio::test]
async fn a_wide_sidestep_is_announced_although_the_direction_stays() {
    let town = draw_junctions(&[(0, 0), (100, 0), (100, 12), (108, 12), (108, 24), (200, 24)])
        .serve()
        .await;

    assert_eq!(
        town.walk((0, 0), (200, 24)).await.get_turns(),
        ["slightLeft at (100, 0)"]
    );
}
