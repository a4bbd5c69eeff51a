use super::map::{FOOTWAY, Map};

const PIER: &str = "man_made=pier";

/// A quay along y = 0, and the opposite one 150 m to the south.
fn draw_harbor() -> Map {
    Map::new().way(&[(0, 0), (400, 0), (400, -150), (0, -150)], FOOTWAY)
}

#[tokio::test]
async fn enters_a_pier_that_stops_short_of_the_quay_at_its_root() {
    let town = draw_harbor()
        .way(&[(100, -10), (100, -120)], PIER)
        .serve()
        .await;

    assert_eq!(
        town.walk((50, 0), (100, -120)).await.points,
        [(50, 0), (100, 0), (100, -10), (100, -120)]
    );
}

#[tokio::test]
async fn links_several_piers_to_one_way() {
    let town = draw_harbor()
        .way(&[(100, -10), (100, -60)], PIER)
        .way(&[(200, -60), (200, -10)], PIER)
        .serve()
        .await;

    assert_eq!(
        town.walk((100, -60), (200, -60)).await.points,
        [
            (100, -60),
            (100, -10),
            (100, 0),
            (200, 0),
            (200, -10),
            (200, -60)
        ]
    );
}

#[tokio::test]
async fn enters_a_pier_that_is_drawn_as_an_area() {
    let town = draw_harbor()
        .polygon(&[(110, -120), (110, -12), (100, -10), (100, -120)], PIER)
        .serve()
        .await;

    assert_eq!(
        town.walk((50, 0), (105, -110)).await.points,
        [(50, 0), (100, 0), (100, -10), (105, -110)]
    );
}

#[tokio::test]
async fn does_not_link_a_pier_through_a_fence() {
    let town = draw_harbor()
        .way(&[(100, -10), (100, -60)], PIER)
        .way(&[(0, -5), (300, -5)], "barrier=fence")
        .serve()
        .await;

    assert_ne!(town.walk((50, 0), (100, -60)).await.path_end, (100, -60));
}

#[tokio::test]
async fn leaves_the_path_at_the_root_of_a_restricted_pier() {
    let town = draw_harbor()
        .way(&[(100, -10), (100, -120)], "man_made=pier,foot=permit")
        .serve()
        .await;

    let walk = town.walk((50, 0), (100, -120)).await;

    assert_eq!(
        walk.get_turns(),
        ["right at (100, 0)", "leavePath at (100, -10)"]
    );
}
