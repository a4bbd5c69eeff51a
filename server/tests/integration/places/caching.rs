use std::cell::Cell;

use reqwest::{Method, header};

use super::list_field;
use crate::{
    routing::map::{Map, Town},
    support::TestApp,
};

fn draw_monuments(name: &str) -> Map {
    (0..20).fold(Map::new(), |map, index| {
        map.node(
            (index * 90, 0),
            &format!("historic=monument,name={name} {index}"),
        )
    })
}

async fn rename_places_silently(town: &Town) {
    sqlx::query("UPDATE places SET name = 'Changed'")
        .execute(&town.app.state.pool)
        .await
        .unwrap();
}

#[tokio::test]
async fn repeated_query_is_answered_from_the_cache() {
    let town = draw_monuments("Old")
        .serve_with(&[("RESPONSE_CACHE_TTL_SECONDS", "3600")])
        .await;
    let first = town.list_places("3000").await;
    rename_places_silently(&town).await;

    assert_eq!(town.list_places("3000").await, first);
}

#[tokio::test]
async fn response_that_exceeds_the_cache_is_still_served() {
    let town = draw_monuments("Old")
        .serve_with(&[("RESPONSE_CACHE_MB", "0")])
        .await;

    assert_eq!(town.list_places("3000").await.len(), 20);
}

#[tokio::test]
async fn every_server_answers_with_the_new_data_once_an_import_commits() {
    let town = draw_monuments("Old").serve().await;
    let other = TestApp::start_on(town.app.database.clone(), &[]).await;
    let query = town.build_query("/places", "3000");
    other.get(&query).await.expect_ok();

    town.import(&draw_monuments("New")).await;

    let body = other.get(&query).await.expect_ok();
    assert!(
        list_field(body["places"].as_array().unwrap(), "name")
            .iter()
            .all(|name| name.starts_with("New"))
    );
    assert_eq!(body, town.app.get(&query).await.expect_ok());
}

#[tokio::test]
async fn response_during_imports_is_all_old_or_all_new() {
    let town = draw_monuments("A")
        .serve_with(&[("RESPONSE_CACHE_TTL_SECONDS", "0")])
        .await;
    let is_importing = Cell::new(true);
    let importing = async {
        for name in ["B", "C", "D", "E"] {
            town.import(&draw_monuments(name)).await;
        }
        is_importing.set(false);
    };
    let reading = async {
        while is_importing.get() {
            let names = list_field(&town.list_places("3000").await, "name");
            assert!(
                names.len() == 20 && names[0][..1] == names[19][..1],
                "{names:?}"
            );
        }
    };

    tokio::join!(importing, reading);
}

#[tokio::test]
async fn body_is_compressed_only_for_a_client_that_accepts_gzip() {
    let town = draw_monuments("Old").serve().await;
    let client = reqwest::Client::builder()
        .no_proxy()
        .no_gzip()
        .build()
        .unwrap();
    let url = format!(
        "{}{}",
        town.app.api.base_url,
        town.build_query("/places", "3000")
    );

    for (accepted, is_compressed) in [
        ("br, GZIP;q=0.5", true),
        ("gzip;q=0", false),
        ("identity", false),
    ] {
        let response = client
            .request(Method::GET, &url)
            .header(header::ACCEPT_ENCODING, accepted)
            .send()
            .await
            .unwrap();
        assert_eq!(
            response.headers().contains_key(header::CONTENT_ENCODING),
            is_compressed,
            "{accepted}"
        );
        assert_eq!(
            response.bytes().await.unwrap().starts_with(b"{"),
            !is_compressed,
            "{accepted}"
        );
    }
}
