//! Importing again, and importing neighbours.

use geo::Coord;

use super::extract::*;
use crate::support::TestApp;

#[tokio::test]
async fn importing_a_file_again_updates_in_place() {
    let extract = Extract::new()
        .monument(1, (0, 0))
        .square(2, (50, 0), 20, "building=yes");
    let app = extract.serve().await;

    let counts = extract.import_into(&app).await.place_counts;

    assert_eq!((counts.added, counts.updated, counts.removed), (0, 1, 0));
    assert_eq!(list_buildings(&app).await.len(), 1);
}

#[tokio::test]
async fn a_newer_file_of_the_region_removes_what_is_gone() {
    let region = Extract::new().bounds(50_000).monument(1, (0, 0));
    let app = region
        .clone()
        .monument(2, (5000, 0))
        .square(3, (50, 0), 20, "building=yes")
        .serve()
        .await;

    region.monument(4, (100, 0)).import_into(&app).await;

    assert_eq!(list_names(&app).await, ["M1", "M4"]);
    assert!(list_buildings(&app).await.is_empty());
}

#[tokio::test]
async fn a_newer_file_without_bounds_removes_what_is_gone() {
    let region = Extract::new().monument(1, (0, 0)).monument(2, (100, 0));
    let app = region.clone().monument(3, (4000, 0)).serve().await;

    region.import_into(&app).await;

    assert_eq!(list_names(&app).await, ["M1", "M2"]);
}

#[tokio::test]
async fn a_smaller_export_removes_what_is_gone_inside_it_only() {
    let center = |extract: Extract| extract.monument(1, (0, 0)).monument(2, (20, 0));
    let region = center(Extract::new().bounds(50_000));
    let app = region
        .monument(3, (40, 0))
        .monument(4, (300, 0))
        .serve()
        .await;

    center(Extract::new().bounds(100)).import_into(&app).await;

    assert_eq!(list_names(&app).await, ["M1", "M2", "M4"]);
}

#[tokio::test]
async fn a_region_keeps_the_places_of_a_neighbor_inside_its_bounds() {
    let app = Extract::new()
        .bounds(3000)
        .monument(1, (0, 0))
        .monument(2, (100, 0))
        .serve()
        .await;

    Extract::new()
        .bounds(50_000)
        .monument(2, (100, 0))
        .monument(3, (200, 0))
        .import_into(&app)
        .await;

    assert_eq!(list_names(&app).await, ["M1", "M2", "M3"]);
}

#[tokio::test]
async fn distant_regions_with_the_same_bounds_are_both_kept() {
    let app = Extract::new()
        .bounds(50_000)
        .monument(1, (0, 0))
        .serve()
        .await;

    Extract::new()
        .bounds(50_000)
        .monument(2, (5000, 0))
        .import_into(&app)
        .await;

    assert_eq!(list_names(&app).await, ["M1", "M2"]);
}

#[tokio::test]
async fn overlapping_files_without_bounds_give_each_place_once() {
    let app = Extract::new()
        .monument(1, (0, 0))
        .monument(2, (100, 0))
        .serve()
        .await;

    Extract::new()
        .monument(2, (100, 0))
        .monument(3, (200, 0))
        .import_into(&app)
        .await;

    assert_eq!(list_names(&app).await, ["M1", "M2", "M3"]);
}

#[tokio::test]
async fn bounds_and_ferry_routes_do_not_count_as_coverage() {
    let extract = Extract::new().bounds(50_000).monument(1, (0, 0));
    let app = extract
        .way(2, &[(0, 10), (0, 22_239)], "route=ferry")
        .serve()
        .await;

    let ferry_end = ORIGIN + Coord { x: 0.0, y: 0.2 };

    request_places(&app, ferry_end, 500)
        .await
        .expect_problem(404, "area_not_covered");
}

#[tokio::test]
async fn a_clipped_copy_does_not_replace_a_whole_one() {
    let (outline, tags) = (
        build_square((0, 0), 100),
        "building=yes,tourism=museum,name=Gallery",
    );
    let app = Extract::new()
        .bounds(3000)
        .way(1, &outline, tags)
        .serve()
        .await;

    Extract::new()
        .bounds(9000)
        .clipped_way(1, &outline, &[outline[2]], tags)
        .import_into(&app)
        .await;

    assert_area(&get_only_place(&app).await, 10_000.0);
    assert_area(&list_buildings(&app).await[0], 10_000.0);
}

#[tokio::test]
async fn a_node_from_one_file_stays_merged_into_an_outline_from_another() {
    let node_only = Extract::new().bounds(3000).node(1, (0, 0), MONUMENT);
    let both = Extract::new()
        .bounds(9000)
        .node(1, (0, 0), MONUMENT)
        .square(2, (0, 0), 20, MONUMENT);

    for [first, second] in [[&node_only, &both], [&both, &node_only]] {
        let app = first.serve().await;
        second.import_into(&app).await;
        assert_eq!(get_only_place(&app).await["id"], "osm:w2");
    }
}

#[tokio::test]
async fn two_files_can_use_the_same_negative_id() {
    let app = Extract::new()
        .node(-1, (0, 0), "historic=fort,name=Keep")
        .serve()
        .await;

    Extract::new()
        .node(-1, (100, 0), MONUMENT)
        .import_into(&app)
        .await;

    assert_eq!(list_names(&app).await, ["Column", "Keep"]);
}

#[tokio::test]
async fn a_working_file_can_renumber_its_negative_ids() {
    let app = Extract::new().node(-1, (0, 0), MONUMENT).serve().await;

    Extract::new()
        .node(-7, (10, 0), MONUMENT)
        .import_into(&app)
        .await;

    assert_eq!(get_only_place(&app).await["id"], "osm:n-7");
}

#[tokio::test]
async fn concurrent_imports_of_one_file_give_each_object_once() {
    let app = TestApp::start().await;
    let extract = Extract::new()
        .monument(-1, (0, 0))
        .square(2, (50, 0), 20, "building=yes");

    tokio::join!(
        extract.import_into(&app),
        extract.import_into(&app),
        extract.import_into(&app)
    );

    assert_eq!(list_names(&app).await, ["M-1"]);
    assert_eq!(list_buildings(&app).await.len(), 1);
}
