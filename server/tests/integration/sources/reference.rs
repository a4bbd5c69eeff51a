//! Replays recorded upstream responses through the real clients.

use std::path::Path;

use indicatif::ProgressBar;
use serde_json::{Value, json};
use yonder_server::{import::import_file, sources::text};

use super::{
    mock_nps::MockNps,
    mock_wikimedia::{MockWikimedia, match_geosearch, match_item, match_title, respond_json},
};
use crate::{
    routing::map::Map,
    support::{TestApp, find_reference_data},
};

fn read_json(directory: &Path, name: &str) -> Value {
    let json = std::fs::read_to_string(directory.join(name)).unwrap();
    serde_json::from_str(json.trim_start_matches('\u{feff}')).unwrap()
}

async fn start_recorded_nps(upstream: &Path) -> MockNps {
    let read_records = |names: &[&str]| {
        names
            .iter()
            .flat_map(|name| {
                read_json(upstream, &format!("nps/{name}.json"))["data"]
                    .as_array()
                    .unwrap()
                    .clone()
            })
            .collect()
    };
    let parks = read_records(&[
        "parks_in_extracts_2020",
        "parks_in_extracts_2023",
        "parks_page_last",
    ]);
    let places = read_records(&[
        "places_district_of_columbia",
        "places_page_50",
        "places_page_first",
        "places_search",
    ]);
    let mock = MockNps::start(parks, places, 50).await;
    mock.add_boundary("yell", &read_json(upstream, "nps/parkboundaries_yell.json"))
        .await;
    for file in std::fs::read_dir(upstream.join("nps_boundaries")).unwrap() {
        let name = file.unwrap().file_name().into_string().unwrap();
        let boundary = read_json(upstream, &format!("nps_boundaries/{name}"));
        let collection = if boundary["type"] == "Feature" {
            json!({"features": [boundary]})
        } else {
            boundary
        };
        mock.add_boundary(name.trim_end_matches(".geojson"), &collection)
            .await;
    }
    mock
}

#[tokio::test]
async fn washington_gets_the_recorded_park_stories() {
    let Some(data) = find_reference_data("") else {
        return;
    };
    let app = TestApp::start().await;
    import_file(
        &app.state.pool,
        &data.join("osm/district_of_columbia.osm.pbf"),
        &ProgressBar::hidden(),
    )
    .await
    .unwrap();
    let mock = start_recorded_nps(&data.join("upstream")).await;

    let app = mock.import_into(app.stop().await).await;

    for (name, expected) in [
        ("Lincoln Memorial", "https://www.nps.gov/linc/"),
        ("World War II Memorial", "https://www.nps.gov/wwii/"),
        ("Rock Creek Park", "https://www.nps.gov/rocr/"),
        ("Jefferson Memorial", "https://www.nps.gov/thje/"),
        ("Zero Milestone", "https://www.nps.gov/places/"),
        // A statue inside President's Park.
        (
            "Major General von Steuben",
            "https://www.openstreetmap.org/",
        ),
    ] {
        let source = app.fetch_best_source(name, "en").await;
        assert!(
            source["url"].as_str().unwrap().starts_with(expected),
            "{name}: {source}"
        );
    }
    // The extract has no name for it.
    let body = app
        .get("/places?lat=38.8895&lon=-77.0353&radius=30")
        .await
        .expect_ok();
    assert!(
        body["places"]
            .as_array()
            .unwrap()
            .iter()
            .any(|place| place["name"] == "Washington Monument")
    );
}

#[tokio::test]
async fn recorded_geosearch_leads_to_the_recorded_article() {
    let Some(recordings) = find_reference_data("upstream/wikipedia") else {
        return;
    };
    let mock = MockWikimedia::start().await;
    mock.add_json(
        match_geosearch("en"),
        &read_json(&recordings, "geosearch_washington_monument.json"),
    )
    .await;
    let article = read_json(&recordings, "extracts_washington_monument.json");
    mock.add_json(match_title("en", "Washington Monument"), &article)
        .await;
    let map = Map::at(38.8895, -77.0353).node((0, 0), "man_made=obelisk,name=Washington Monument");
    let town = map.serve_with(&mock.list_variables(&[])).await;

    let source = town
        .app
        .fetch_best_source("Washington Monument", "en")
        .await;

    let story = source["text"].as_str().unwrap();
    assert!(
        story.starts_with("The Washington Monument is a 555-foot (169 m) tall obelisk")
            && !story.contains("==")
    );
}

#[tokio::test]
async fn recordings_without_a_story_leave_the_map_record() {
    let Some(upstream) = find_reference_data("upstream") else {
        return;
    };
    let cases = [
        (
            "wikipedia=en:A",
            match_title("en", "A"),
            "wikipedia/extracts_disambiguation_formatversion2",
        ),
        (
            "wikipedia=en:B",
            match_title("en", "B"),
            "wikipedia/pageprops_normalized_disambiguation",
        ),
        (
            "wikipedia=en:C",
            match_title("en", "C"),
            "wikipedia/pageprops_redirect_to_fragment",
        ),
        (
            "wikipedia=en:D",
            match_title("en", "D"),
            "wikipedia/pageprops_missing",
        ),
        (
            "wikipedia=en:E",
            match_title("en", "E"),
            "wikipedia/pageprops_invalid_title",
        ),
        (
            "wikipedia=de:F",
            match_geosearch("de"),
            "wikipedia/geosearch_error_invalid_coord",
        ),
        (
            "wikipedia=fr:G",
            match_geosearch("fr"),
            "wikipedia/geosearch_empty",
        ),
        (
            "wikidata=Q1",
            match_item("Q1"),
            "wikidata/wbgetentities_error_no_such_entity",
        ),
        (
            "wikidata=Q10908976",
            match_item("Q10908976"),
            "wikidata/wbgetentities_missing",
        ),
        (
            "wikidata=Q42",
            match_item("Q42"),
            "wikidata/wbgetentities_q42_sitelinks",
        ),
    ];
    let mock = MockWikimedia::start().await;
    mock.add_article("en", "Douglas Adams", "A biography.")
        .await;
    let (mut map, mut names) = (Map::new(), Vec::new());
    for (index, (tags, matcher, name)) in (0..).zip(cases) {
        mock.add_json(matcher, &read_json(&upstream, &format!("{name}.json")))
            .await;
        map = map.node(
            (index * 500, 0),
            &format!("historic=fort,name={name},{tags}"),
        );
        names.push(name);
    }
    let town = map.serve_with(&mock.list_variables(&[])).await;

    for name in names {
        assert_eq!(
            town.app.fetch_best_source(name, "en").await["provider"],
            "mapProvider",
            "{name}"
        );
    }
}

#[tokio::test]
async fn recorded_maxlag_error_is_retried() {
    let Some(upstream) = find_reference_data("upstream") else {
        return;
    };
    let mock = MockWikimedia::start().await;
    let responses = [
        "wikidata/error_maxlag.json",
        "wikipedia/extracts_formatversion2.json",
    ]
    .map(|name| respond_json(&read_json(&upstream, name)).insert_header("retry-after", "1"));
    mock.respond_in_turn(responses.to_vec()).await;

    let source = mock
        .serve_fort("wikipedia=en:BPP")
        .await
        .app
        .fetch_best_source("Keep", "en")
        .await;

    assert_eq!(source["title"], "BPP (complexity)");
}

#[test]
fn real_leads_lose_their_pronunciation_guides() {
    let Some(path) = find_reference_data("text/wikipedia_leads.jsonl") else {
        return;
    };
    for line in std::fs::read_to_string(path).unwrap().lines() {
        let lead: Value = serde_json::from_str(line).unwrap();

        let summary = text::extract_summary(&text::join_paragraphs(
            lead["text"].as_str().unwrap().lines(),
        ));

        let remnants = ["ˈ", "pronunciation", "(listen)", "()", "（）", "( ", "(;"];
        assert!(
            !remnants.iter().any(|remnant| summary.contains(remnant)),
            "{summary}"
        );
    }
}
