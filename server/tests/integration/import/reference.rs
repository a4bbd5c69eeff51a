//! Real extracts, read as a traveller would.

use indicatif::ProgressBar;
use yonder_server::import::import_file;

use crate::support::{TestApp, find_reference_data};

/// Asserts that each of `expected` (name and category) is there once, and each of `noise` not at all.
async fn assert_places(extract_name: &str, expected: &[(&str, &str)], noise: &[&str]) {
    let Some(path) = find_reference_data(&format!("osm/{extract_name}.osm.pbf")) else {
        return;
    };
    let app = TestApp::start().await;
    import_file(&app.state.pool, &path, &ProgressBar::hidden())
        .await
        .unwrap();

    let list_categories = async |name: &str| -> Vec<String> {
        let query = sqlx::query_scalar("SELECT category FROM places WHERE name = $1");
        query.bind(name).fetch_all(&app.state.pool).await.unwrap()
    };
    for (name, category) in expected {
        assert_eq!(list_categories(name).await, [*category], "{name}");
    }
    for name in noise {
        assert!(list_categories(name).await.is_empty(), "{name}");
    }
}

#[tokio::test]
async fn malta_has_the_landmarks_of_valletta() {
    let expected = [
        ("Forti Sant'Iermu", "fort"),
        ("Saluting Battery", "fort"),
        ("Kon-Katidral ta' San Ġwann", "building"),
        ("Grand Master's Palace", "building"),
        ("Misraħ San Ġorġ", "square"),
        ("Il-Barrakka ta Fuq", "park"),
        ("Il-Funtana tat-Tritoni", "other"),
        ("Fanal Sant'Iermu", "lighthouse"),
    ];
    assert_places("malta", &expected, &["City of Valletta", "Cash point"]).await;
}

#[tokio::test]
async fn the_district_of_columbia_has_the_landmarks_of_the_national_mall() {
    let expected = [
        ("White House", "building"),
        ("United States Capitol", "building"),
        ("Lincoln Memorial", "monument"),
        ("Jefferson Memorial", "monument"),
        ("World War II Memorial", "monument"),
        ("National Mall", "park"),
        ("Arlington Memorial Bridge", "other"),
        ("170 m tower", "other"),
    ];
    assert_places(
        "district_of_columbia",
        &expected,
        &["The Mall", "United States Senate"],
    )
    .await;
}

#[tokio::test]
async fn monaco_has_its_casino() {
    assert_places(
        "monaco",
        &[("Casino de Monte Carlo", "building")],
        &["Sanctuaire Pelagos"],
    )
    .await;
}

#[tokio::test]
async fn baltimore_has_its_fort() {
    assert_places(
        "baltimore_harbor",
        &[("Fort McHenry", "fort")],
        &["Fort McHenry Tunnel"],
    )
    .await;
}

#[tokio::test]
async fn moscow_has_the_kremlin_and_red_square() {
    assert_places(
        "moscow_kremlin",
        &[("Московский Кремль", "fort"), ("Красная площадь", "square")],
        &[],
    )
    .await;
}

#[tokio::test]
async fn the_virgin_islands_have_their_lighthouse() {
    assert_places(
        "us_virgin_islands",
        &[("Hams Bluff Light", "lighthouse")],
        &[],
    )
    .await;
}
