//! Several elements for one landmark, and landmarks inside buildings.

use super::extract::*;

const CHURCH: &str = "amenity=place_of_worship,religion=christian,name=St. Anne";

#[tokio::test]
async fn a_node_and_an_outline_with_one_name_become_one_place() {
    let app = Extract::new()
        .node(1, (0, 0), "historic=fort,name=The Old Kéep,height=21")
        .square(
            2,
            (0, 0),
            40,
            "building=yes,tourism=attraction,name=old keep",
        )
        .serve()
        .await;

    let place = get_only_place(&app).await;

    assert_eq!([&place["id"], &place["category"]], ["osm:w2", "fort"]);
    assert_eq!(place["heightM"], 21.0);
}

#[tokio::test]
async fn a_node_and_an_outline_with_one_wikidata_item_become_one_place() {
    let app = Extract::new()
        .node(1, (60, 0), "historic=fort,name=Forti,wikidata=Q1")
        .square(2, (0, 0), 40, "historic=fort,name=Fort,wikidata=Q1")
        .serve()
        .await;

    assert_eq!(list_names(&app).await, ["Fort"]);
}

#[tokio::test]
async fn distant_places_with_one_name_stay_apart() {
    let app = Extract::new()
        .node(1, (0, 0), MONUMENT)
        .node(2, (500, 0), MONUMENT)
        .serve()
        .await;

    assert_eq!(list_places(&app).await.len(), 2);
}

#[tokio::test]
async fn the_halves_of_a_park_become_one_place_with_both_footprints() {
    let app = Extract::new()
        .square(1, (0, 0), 100, "leisure=park,name=Green")
        .square(2, (100, 0), 60, "leisure=park,name=Green")
        .serve()
        .await;

    let place = get_only_place(&app).await;

    assert_eq!(place["polygonRings"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn a_statue_stays_apart_from_the_church_of_its_saint() {
    let app = Extract::new()
        .node(
            1,
            (30, 0),
            "tourism=artwork,artwork_type=statue,name=St. Anne",
        )
        .square(2, (0, 0), 40, &format!("building=yes,{CHURCH}"))
        .serve()
        .await;

    assert_eq!(list_places(&app).await.len(), 2);
}

#[tokio::test]
async fn a_monument_absorbs_the_park_of_the_same_name() {
    let app = Extract::new()
        .square(1, (0, 0), 300, "leisure=park,name=Column")
        .square(2, (0, 0), 20, MONUMENT)
        .serve()
        .await;

    assert_eq!(get_only_place(&app).await["id"], "osm:w2");
}

#[tokio::test]
async fn a_monument_node_gives_its_type_to_grounds_of_the_same_name() {
    let app = Extract::new()
        .square(1, (0, 0), 100, "leisure=park,name=Column")
        .node(2, (0, 0), MONUMENT)
        .serve()
        .await;

    let place = get_only_place(&app).await;

    assert_eq!([&place["category"], &place["kind"]], ["monument", "area"]);
}

#[tokio::test]
async fn the_segments_of_a_bridge_become_one_place() {
    let tags = "highway=primary,bridge=yes,name=High Street,bridge:name=Iron Bridge";
    let app = Extract::new()
        .way(1, &[(0, 0), (100, 0)], tags)
        .way(2, &[(200, 0), (300, 0)], tags)
        .way(3, &[(100, 0), (200, 0)], tags)
        .serve()
        .await;

    let place = get_only_place(&app).await;

    assert_eq!(
        [&place["name"], &place["featureType"]],
        ["Iron Bridge", "Bridge"]
    );
    assert_area(&place, 312.0 * 12.0);
}

#[tokio::test]
async fn a_bridge_outline_absorbs_its_road_under_another_name() {
    let app = Extract::new()
        .square(1, (0, 0), 60, "man_made=bridge,name=Key Bridge")
        .way(
            2,
            &[(-30, 0), (30, 0)],
            "highway=primary,bridge=yes,name=Francis Key Bridge",
        )
        .serve()
        .await;

    assert_eq!(list_names(&app).await, ["Key Bridge"]);
}

#[tokio::test]
async fn a_church_node_takes_the_outline_of_its_unnamed_building() {
    let app = Extract::new()
        .node(1, (0, 0), CHURCH)
        .square(2, (0, 0), 20, "building=yes")
        .serve()
        .await;

    assert_area(&get_only_place(&app).await, 400.0);
    assert_eq!(list_buildings(&app).await[0]["id"], "osm:n1");
}

#[tokio::test]
async fn a_tenant_does_not_take_the_outline_of_its_building() {
    let app = Extract::new()
        .node(1, (0, 0), CHURCH)
        .square(2, (0, 0), 90, "building=yes")
        .node(3, (200, 0), "tourism=museum,level=1,name=Stamps")
        .square(4, (200, 0), 20, "building=yes")
        .serve()
        .await;

    let places = list_places(&app).await;

    assert!(places[0]["polygon"].is_null() && places[1]["polygon"].is_null());
}

#[tokio::test]
async fn a_building_relation_takes_its_outline() {
    let app = Extract::new()
        .square(1, (0, 0), 20, "building=yes")
        .relation(9, &[(1, "outline")], &format!("type=building,{CHURCH}"))
        .serve()
        .await;

    assert_area(&get_only_place(&app).await, 400.0);
    assert_eq!(list_buildings(&app).await[0]["id"], "osm:r9");
}

#[tokio::test]
async fn a_statue_is_left_out_indoors_but_not_on_the_facade() {
    let app = Extract::new()
        .square(1, (0, 0), 40, "building=yes")
        .node(
            2,
            (0, 0),
            "tourism=artwork,artwork_type=statue,name=Indoors",
        )
        .node(
            3,
            (19, 0),
            "tourism=artwork,artwork_type=statue,name=Facade",
        )
        .serve()
        .await;

    assert_eq!(list_names(&app).await, ["Facade"]);
}
