//! Walks on real extracts, compared with the lengths that OSRM and Valhalla found.

use indicatif::ProgressBar;
use serde_json::{Value, json};
use yonder_server::import::import_file;

use crate::support::{TestApp, find_reference_data};

async fn check_route_cases(extract: &str) {
    let Some(directory) = find_reference_data("") else {
        return;
    };
    let app = TestApp::start().await;
    let extract_path = directory.join(format!("osm/{extract}.osm.pbf"));
    import_file(&app.state.pool, &extract_path, &ProgressBar::hidden())
        .await
        .unwrap();
    let cases =
        std::fs::read_to_string(directory.join(format!("cases/routes_{extract}.jsonl"))).unwrap();

    let (mut case_count, mut routed_count, mut matching_count) = (0, 0, 0);
    for line in cases.lines() {
        let case: Value = serde_json::from_str(line).unwrap();
        let response = app
            .post("/route", &json!({"from": case["from"], "to": case["to"]}))
            .await;
        let [osrm_m, valhalla_m] =
            ["osrmDistanceM", "valhallaDistanceM"].map(|key| case[key].as_f64().unwrap());
        let matching_range = 0.8 * osrm_m.min(valhalla_m)..=1.1 * osrm_m.max(valhalla_m);
        let distance_m = response.body["distanceM"].as_f64();
        case_count += 1;
        routed_count += u32::from(distance_m.is_some());
        matching_count +=
            u32::from(distance_m.is_some_and(|distance_m| matching_range.contains(&distance_m)));
    }

    println!("{extract}: {routed_count} of {case_count} routed, {matching_count} matching");
    assert!(
        case_count > 0
            && routed_count * 100 >= case_count * 99
            && matching_count * 100 >= case_count * 95
    );
}

#[tokio::test]
async fn routes_in_monaco_match_the_reference_routers() {
    check_route_cases("monaco").await;
}

#[tokio::test]
async fn routes_in_malta_match_the_reference_routers() {
    check_route_cases("malta").await;
}

#[tokio::test]
async fn routes_in_the_district_of_columbia_match_the_reference_routers() {
    check_route_cases("district_of_columbia").await;
}
