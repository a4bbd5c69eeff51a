//! The map provider's record, and records from `import-sources`.

use serde_json::{Value, json};
use yonder_server::sources::import_records;

use super::mock_wikimedia::{MockWikimedia, draw_fort};
use crate::support::TestApp;

async fn build_record(app: &TestApp, provider: &str, text: &str) -> Value {
    json!({
        "placeId": app.find_place_id("Keep").await, "provider": provider, "title": "Keep", "text": text,
        "url": "https://example.org/keep", "license": "CC0", "licenseUrl": "https://example.org/cc0", "language": "en",
    })
}

/// The file has a byte-order mark, as Windows editors save it.
async fn import_json(app: &TestApp, records: &Value) -> Result<usize, String> {
    let file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&file, format!("\u{feff}{records}")).unwrap();
    import_records(&app.state.pool, file.path())
        .await
        .map_err(|error| error.to_string())
}

async fn list_texts(app: &TestApp) -> Vec<Value> {
    let body = app
        .get(&app.build_sources_path("Keep", "en").await)
        .await
        .expect_ok();
    body["sources"]
        .as_array()
        .unwrap()
        .iter()
        .map(|source| source["text"].clone())
        .collect()
}

#[tokio::test]
async fn every_place_has_the_record_of_the_map_provider() {
    let app = draw_fort("name:de=Bergfried").serve().await.app;
    let id = app.find_place_id("Keep").await;

    let source = app.fetch_best_source("Keep", "de").await;

    assert_eq!(source["text"], "Bergfried is a fort.");
    assert_eq!(
        source["url"],
        format!(
            "https://www.openstreetmap.org/node/{}",
            &id["osm:n".len()..]
        )
    );
    assert_eq!(
        json!([source["placeId"], source["license"], source["language"]]),
        json!([id, "ODbL 1.0", "en"])
    );
}

#[tokio::test]
async fn unknown_and_malformed_ids_are_told_apart() {
    let app = TestApp::start().await;

    app.get("/places/osm%3An1/sources")
        .await
        .expect_problem(404, "place_not_found");
    app.get("/places/n1%00/sources")
        .await
        .expect_problem(400, "invalid_parameter");
}

#[tokio::test]
async fn sources_are_in_priority_order() {
    let app = draw_fort("").serve().await.app;
    let records = [
        build_record(&app, "encyclopedia", "Article.").await,
        build_record(&app, "parkAuthority", "Park.").await,
    ];

    import_json(&app, &json!(records)).await.unwrap();

    assert_eq!(
        list_texts(&app).await,
        ["Park.", "Article.", "Keep is a fort."]
    );
}

#[tokio::test]
async fn place_lists_the_ids_of_its_sources_and_quotes_the_best_at_once() {
    let town = draw_fort("").serve().await;
    town.list_places("500").await;

    import_json(
        &town.app,
        &json!([build_record(&town.app, "parkAuthority", "Park.").await]),
    )
    .await
    .unwrap();

    let place = &town.list_places("500").await[0];
    let sources = &town
        .app
        .get(&town.app.build_sources_path("Keep", "en").await)
        .await
        .expect_ok()["sources"];
    assert_eq!(place["summary"]["text"], "Park.");
    assert_eq!(
        place["sourceIds"],
        json!([sources[0]["id"], sources[1]["id"]])
    );
}

#[tokio::test]
async fn importing_again_replaces_the_record() {
    let app = draw_fort("").serve().await.app;

    for text in ["First.", "Second."] {
        import_json(
            &app,
            &json!([build_record(&app, "encyclopedia", text).await]),
        )
        .await
        .unwrap();
    }

    assert_eq!(list_texts(&app).await, ["Second.", "Keep is a fort."]);
}

#[tokio::test]
async fn invalid_record_is_named_and_nothing_is_imported() {
    let app = draw_fort("").serve().await.app;
    let valid = build_record(&app, "parkAuthority", "Park.").await;

    for (field, value, expected) in [
        ("placeId", "osm:n7", "no place has the id osm:n7"),
        ("url", "http://example.org", "url must be an https:// URL"),
        ("text", " ", "text is empty"),
        ("language", "English", "language must be a tag"),
        ("provider", "parkAuthority", "record 1 has the same placeId"),
    ] {
        let mut invalid = build_record(&app, "encyclopedia", "Article.").await;
        invalid[field] = json!(value);
        let message = import_json(&app, &json!([valid, invalid]))
            .await
            .unwrap_err();
        assert!(
            message.starts_with("record 2 ") && message.contains(expected),
            "{message}"
        );
    }
    assert_eq!(list_texts(&app).await, ["Keep is a fort."]);
}

#[tokio::test]
async fn wikipedia_does_not_replace_a_record_of_the_operator() {
    let mock = MockWikimedia::start().await;
    mock.add_article("en", "Keep", "Fetched.").await;
    let app = mock.serve_fort("wikipedia=en:Keep").await.app;

    import_json(
        &app,
        &json!([build_record(&app, "encyclopedia", "Supplied.").await]),
    )
    .await
    .unwrap();

    assert_eq!(
        app.fetch_best_source("Keep", "en").await["text"],
        "Supplied."
    );
}
