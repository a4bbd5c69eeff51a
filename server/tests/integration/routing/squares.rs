use super::map::{FOOTWAY, Map};

const PLAZA: &str = "highway=pedestrian,area=yes,name=Market Square";

/// A square of 100 m with a footway at its south-west and north-east corners.
fn draw_square(tags: &str) -> Map {
    Map::new()
        .rectangle((0, 0), (100, 100), tags)
        .way(&[(-50, 0), (0, 0)], FOOTWAY)
        .way(&[(100, 100), (150, 100)], FOOTWAY)
}

#[tokio::test]
async fn crosses_a_square_between_two_points_on_it() {
    let town = draw_square(PLAZA).serve().await;

    let walk = town.walk((10, 80), (90, 30)).await;

    assert_eq!(
        (walk.points, walk.path_end),
        (vec![(10, 80), (90, 30)], (90, 30))
    );
}

#[tokio::test]
async fn crosses_a_bare_square_that_no_way_leads_to() {
    let town = Map::new()
        .rectangle((0, 0), (100, 100), "place=square")
        .way(&[(-50, -10), (150, -10)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(
        town.walk((10, 20), (90, 30)).await.points,
        [(10, 20), (90, 30)]
    );
}

#[tokio::test]
async fn crosses_a_square_on_the_way() {
    let town = draw_square(PLAZA).serve().await;

    assert_eq!(
        town.walk((-50, 0), (150, 100)).await.points,
        [(-50, 0), (0, 0), (100, 100), (150, 100)]
    );
}

#[tokio::test]
async fn enters_a_square_from_a_footway_that_ends_inside_it() {
    let town = Map::new()
        .rectangle((0, 0), (100, 100), PLAZA)
        .way(&[(-50, 50), (10, 50)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(
        town.walk((-50, 50), (80, 90)).await.points,
        [(-50, 50), (10, 50), (80, 90)]
    );
}

#[tokio::test]
async fn stays_within_an_l_shaped_square() {
    let town = Map::new()
        .polygon(
            &[(0, 0), (100, 0), (100, 30), (30, 30), (30, 100), (0, 100)],
            PLAZA,
        )
        .serve()
        .await;

    assert_eq!(
        town.walk((90, 15), (15, 90)).await.points,
        [(90, 15), (30, 30), (15, 90)]
    );
}

#[tokio::test]
async fn goes_around_a_hole() {
    let town = draw_square("")
        .rectangle((40, 40), (60, 70), "")
        .multipolygon(1, 4, "highway=pedestrian")
        .serve()
        .await;

    assert_eq!(
        town.walk((10, 45), (90, 45)).await.points,
        [(10, 45), (40, 40), (60, 40), (90, 45)]
    );
}

#[tokio::test]
async fn goes_around_a_building_that_stands_on_the_square() {
    let town = draw_square(PLAZA)
        .rectangle((40, 40), (60, 70), "building=yes")
        .serve()
        .await;

    assert_eq!(
        town.walk((10, 45), (90, 45)).await.points,
        [(10, 45), (40, 40), (60, 40), (90, 45)]
    );
}

#[tokio::test]
async fn passes_between_adjoining_squares() {
    let town = Map::new()
        .rectangle((0, 0), (100, 20), PLAZA)
        .rectangle((100, 0), (200, 20), PLAZA)
        .serve()
        .await;

    assert_eq!(
        town.walk((10, 5), (190, 5)).await.points,
        [(10, 5), (100, 0), (190, 5)]
    );
}

#[tokio::test]
async fn does_not_cut_across_a_square_that_carries_traffic() {
    let town = Map::new()
        .rectangle((0, 0), (100, 100), "place=square")
        .way(&[(50, -50), (50, 0), (50, 150)], "highway=primary")
        .way(&[(10, 90), (10, 0), (50, 0), (90, 0), (90, 90)], FOOTWAY)
        .serve()
        .await;

    assert!(
        town.walk((10, 90), (90, 90))
            .await
            .points
            .contains(&(50, 0))
    );
}

#[tokio::test]
async fn does_not_drop_from_a_bridge_onto_the_square_below() {
    let town = draw_square(PLAZA)
        .way(
            &[(-50, 0), (-50, 50), (50, 50)],
            "highway=footway,bridge=yes",
        )
        .way(&[(50, 50), (150, 50)], "highway=footway,bridge=yes")
        .serve()
        .await;

    assert!(
        town.walk((140, 50), (60, 90))
            .await
            .points
            .contains(&(-50, 0))
    );
}

#[tokio::test]
async fn a_closed_pedestrian_street_is_not_an_area() {
    let town = draw_square("highway=pedestrian").serve().await;

    assert_eq!(
        town.walk((0, 20), (20, 0)).await.points,
        [(0, 20), (0, 0), (20, 0)]
    );
}

#[tokio::test]
async fn crosses_a_square_from_a_point_on_its_outline() {
    let town = draw_square(PLAZA).serve().await;

    assert_eq!(
        town.walk((100, 30), (-50, 0)).await.points,
        [(100, 30), (0, 0), (-50, 0)]
    );
}

#[tokio::test]
async fn crosses_a_square_to_a_destination_beside_it() {
    let town = draw_square(PLAZA).serve().await;

    assert_eq!(
        town.walk((0, 0), (110, 30)).await.points,
        [(0, 0), (100, 30), (110, 30)]
    );
}

#[tokio::test]
async fn leaves_a_square_on_a_way_that_has_no_node_on_its_outline() {
    let town = Map::new()
        .rectangle((0, 0), (100, 100), PLAZA)
        .way(&[(-50, 50), (95, 50)], FOOTWAY)
        .serve()
        .await;

    assert_eq!(
        town.walk((20, 55), (-30, 50)).await.points,
        [(20, 55), (20, 50), (-30, 50)]
    );
}
