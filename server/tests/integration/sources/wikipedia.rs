//! Which article a place gets, and what is stored of it.

use serde_json::json;
use wiremock::{MockServer, ResponseTemplate};

use super::mock_wikimedia::{MockWikimedia, draw_fort, match_title};
use crate::routing::map::Map;

const FORT: &str = "Q57821";
const HUMAN: &str = "Q5";

async fn fetch_text(mock: &MockWikimedia, tags: &str, language: &str) -> String {
    let source = mock
        .serve_fort(tags)
        .await
        .app
        .fetch_best_source("Keep", language)
        .await;
    source["text"].as_str().unwrap().to_owned()
}

#[tokio::test]
async fn story_is_the_cleaned_lead_and_history_with_its_licence() {
    let mock = MockWikimedia::start().await;
    let extract = "The Keep (/kiːp/) is a fort.\nIt is old.\n\n\n== Access ==\nBy bus.\n\n\n== Early history ==\n\n\n\
                   === Siege ===\nIt fell in 1565.[3]\n\n\n== See also ==\nWalls";
    mock.add_article("en", "Keep? 100% (Gozo)", extract).await;
    let town = mock.serve_fort("wikipedia=en:Keep? 100% (Gozo)").await;

    let source = town.app.fetch_best_source("Keep", "en").await;

    assert_eq!(
        source["text"],
        "The Keep is a fort.\n\nIt is old.\n\nIt fell in 1565."
    );
    assert_eq!(
        source["url"],
        "https://en.wikipedia.org/wiki/Keep%3F_100%25_(Gozo)"
    );
    assert_eq!(
        json!([source["provider"], source["license"], source["language"]]),
        json!(["encyclopedia", "CC BY-SA 4.0", "en"])
    );
}

#[tokio::test]
async fn request_names_the_operator() {
    let mock = MockWikimedia::start().await;

    fetch_text(&mock, "", "en").await;

    assert_eq!(
        mock.list_requests().await[0].headers["user-agent"],
        "Yonder/1.0.0 (operator@example.org)"
    );
}

#[tokio::test]
async fn article_is_in_the_language_of_the_reader_or_else_in_english() {
    let mock = MockWikimedia::start().await;
    mock.add_item(
        "Q1",
        FORT,
        &[("de", "Burg"), ("en", "Keep"), ("mt", "Forti")],
    )
    .await;
    mock.add_article("de", "Burg", "Deutsch.").await;
    mock.add_article("en", "Keep", "English.").await;
    let town = mock.serve_fort("wikidata=Q1,wikipedia=mt:Forti").await;

    for (language, expected) in [
        ("de-AT", "Deutsch."),
        ("fr", "English."),
        ("en", "English."),
        ("de", "Deutsch."),
    ] {
        assert_eq!(
            town.app.fetch_best_source("Keep", language).await["text"],
            expected,
            "{language}"
        );
    }
}

#[tokio::test]
async fn local_article_serves_when_there_is_none_in_english() {
    let mock = MockWikimedia::start().await;
    mock.add_item("Q1", FORT, &[("ca", "Castell"), ("mt", "Forti")])
        .await;
    mock.add_article("ca", "Castell", "Català.").await;
    mock.add_article("mt", "Forti", "Malti.").await;

    assert_eq!(
        fetch_text(&mock, "wikidata=Q1,name:mt=Keep", "de").await,
        "Malti."
    );
}

#[tokio::test]
async fn wikipedia_tag_leads_to_its_translation() {
    let mock = MockWikimedia::start().await;
    let page = json!({"ns": 0, "title": "Forti", "extract": "Malti.", "pageprops": {"wikibase_item": "Q1"}});
    mock.add_page("mt", "Forti", page).await;
    mock.add_item("Q1", FORT, &[("en", "Keep"), ("mt", "Forti")])
        .await;
    mock.add_article("en", "Keep", "English.").await;

    assert_eq!(
        fetch_text(&mock, "wikipedia=mt:Forti", "en").await,
        "English."
    );
}

#[tokio::test]
async fn untagged_place_gets_the_nearby_article_with_its_name() {
    let mock = MockWikimedia::start().await;
    mock.add_nearby_titles("en", &["Keep Road", "Keep (Gozo)"])
        .await;
    mock.add_article("en", "Keep Road", "A road.").await;
    mock.add_article("en", "Keep (Gozo)", "A fort.").await;

    assert_eq!(fetch_text(&mock, "", "en").await, "A fort.");
}

#[tokio::test]
async fn article_about_another_subject_is_not_the_story() {
    let mock = MockWikimedia::start().await;
    let other_item = json!({"ns": 0, "title": "Town", "extract": "Wrong.", "pageprops": {"wikibase_item": "Q7"}});
    let disambiguation =
        json!({"ns": 0, "title": "Many", "extract": "Wrong.", "pageprops": {"disambiguation": ""}});
    let section = json!({"redirects": [{"from": "Part", "to": "Town", "tofragment": "Fort"}], "pages": [other_item]});
    mock.add_json(match_title("en", "Part"), &json!({"query": section}))
        .await;
    mock.add_page("en", "Many", disambiguation).await;
    mock.add_page("en", "Town", other_item).await;
    mock.add_article("en", "Ann Lee", "Wrong.").await;
    mock.add_item("Q7", FORT, &[("en", "Town")]).await;
    mock.add_item("Q8", HUMAN, &[("en", "Ann Lee")]).await;
    mock.add_item("Q9", FORT, &[("en", "Town")]).await;
    mock.add_nearby_titles("en", &["Town"]).await;
    let tag_sets = [
        "subject:wikipedia=en:Ann Lee",
        "wikipedia=en:Ann Lee,subject:wikipedia=en:Ann Lee",
        "wikipedia=en:Ann Lee,wikidata=Q8",
        "wikipedia=en:Many",
        "wikipedia=en:Part",
        "wikipedia=en:Town#Fort,wikidata=Q7",
        "wikidata=Q9",
    ];
    let map = (0..).zip(tag_sets).fold(Map::new(), |map, (index, tags)| {
        map.node(
            (index * 500, 0),
            &format!("historic=fort,name=Keep {index},{tags}"),
        )
    });
    let town = map.serve_with(&mock.list_variables(&[])).await;

    for (index, tags) in tag_sets.iter().enumerate() {
        assert_eq!(
            town.app
                .fetch_best_source(&format!("Keep {index}"), "en")
                .await["provider"],
            "mapProvider",
            "{tags}"
        );
    }
}

#[tokio::test]
async fn corrected_tag_replaces_the_stored_article() {
    let mock = MockWikimedia::start().await;
    mock.add_article("en", "Wrong", "Wrong.").await;
    let town = mock.serve_fort("wikipedia=en:Wrong").await;
    town.app.fetch_best_source("Keep", "en").await;

    town.import(&draw_fort("")).await;

    assert_eq!(
        town.app.fetch_best_source("Keep", "en").await["provider"],
        "mapProvider"
    );
}

#[tokio::test]
async fn tag_cannot_choose_the_host() {
    let (mock, other_host) = (
        MockWikimedia::start().await,
        MockServer::builder().start().await,
    );
    let (url, address) = (other_host.uri(), other_host.address());

    for tags in [
        format!("wikipedia={url}/wiki/Keep"),
        format!("wikipedia=@{address}/:Keep,wikidata={url}"),
    ] {
        fetch_text(&mock, &tags, "en").await;
    }

    assert!(other_host.received_requests().await.unwrap().is_empty());
    assert!(
        mock.list_requests()
            .await
            .iter()
            .all(|request| request.url.path() == "/en")
    );
}

#[tokio::test]
async fn sitelink_cannot_choose_the_host() {
    let mock = MockWikimedia::start().await;
    mock.add_item("Q1", FORT, &[("../x?", "Keep"), ("commons", "Keep")])
        .await;

    fetch_text(&mock, "wikidata=Q1", "en").await;

    assert!(
        mock.list_requests()
            .await
            .iter()
            .all(|request| ["/en", "/wikidata"].contains(&request.url.path()))
    );
}

#[tokio::test]
async fn redirect_to_another_host_is_not_followed() {
    let (mock, other_host) = (
        MockWikimedia::start().await,
        MockServer::builder().start().await,
    );
    mock.respond_in_turn(vec![
        ResponseTemplate::new(302).insert_header("location", other_host.uri()),
    ])
    .await;

    assert_eq!(
        fetch_text(&mock, "wikipedia=en:Keep", "en").await,
        "Keep is a fort."
    );
    assert!(other_host.received_requests().await.unwrap().is_empty());
}
