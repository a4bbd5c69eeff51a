//! Wikipedia and Wikidata on a local port. Whatever a test does not add is missing.

use std::{
    sync::{Arc, Mutex},
    time::Instant,
};

use serde_json::{Value, json};
use wiremock::{
    Mock, MockBuilder, MockServer, Request, ResponseTemplate,
    matchers::{any, path, query_param},
};

use crate::routing::map::{Map, Town};

pub struct MockWikimedia {
    pub server: MockServer,
    wikipedia_url: String,
    wikidata_url: String,
}

impl MockWikimedia {
    pub async fn start() -> Self {
        // Not from wiremock's pool, where another test's late request could reach it.
        let server = MockServer::builder().start().await;
        Mock::given(any())
            .respond_with(respond_json(&json!({"batchcomplete": true})))
            .with_priority(9)
            .mount(&server)
            .await;
        Self {
            wikipedia_url: format!("{}/{{language}}", server.uri()),
            wikidata_url: format!("{}/wikidata", server.uri()),
            server,
        }
    }

    /// The settings that point a server at this mock, followed by `overrides`.
    pub fn list_variables<'a>(
        &'a self,
        overrides: &[(&'a str, &'a str)],
    ) -> Vec<(&'a str, &'a str)> {
        let variables = [
            ("WIKIMEDIA_CONTACT", "operator@example.org"),
            ("WIKIPEDIA_URL", self.wikipedia_url.as_str()),
            ("WIKIDATA_URL", self.wikidata_url.as_str()),
            ("WIKIMEDIA_REQUESTS_PER_MINUTE", "60000"),
        ];
        [&variables, overrides].concat()
    }

    /// Serves a map with one fort, named "Keep", that has these further tags.
    pub async fn serve_fort(&self, tags: &str) -> Town {
        draw_fort(tags).serve_with(&self.list_variables(&[])).await
    }

    pub async fn add_article(&self, language: &str, title: &str, extract: &str) {
        self.add_page(
            language,
            title,
            json!({"ns": 0, "title": title, "extract": extract}),
        )
        .await;
    }

    pub async fn add_page(&self, language: &str, title: &str, page: Value) {
        self.add_json(
            match_title(language, title),
            &json!({"query": {"pages": [page]}}),
        )
        .await;
    }

    /// `sitelinks` pairs languages with titles.
    pub async fn add_item(&self, id: &str, class_id: &str, sitelinks: &[(&str, &str)]) {
        let sitelinks: serde_json::Map<_, _> = sitelinks
            .iter()
            .map(|(language, title)| (format!("{language}wiki"), json!({"title": title})))
            .collect();
        let claims = json!({"P31": [{"mainsnak": {"datavalue": {"value": {"id": class_id}}}}]});
        self.add_json(
            match_item(id),
            &json!({"entities": {id: {"sitelinks": sitelinks, "claims": claims}}}),
        )
        .await;
    }

    pub async fn add_nearby_titles(&self, language: &str, titles: &[&str]) {
        let pages: Vec<Value> = titles
            .iter()
            .map(|title| json!({"ns": 0, "title": title}))
            .collect();
        self.add_json(
            match_geosearch(language),
            &json!({"query": {"geosearch": pages}}),
        )
        .await;
    }

    pub async fn add_json(&self, matcher: MockBuilder, body: &Value) {
        matcher
            .respond_with(respond_json(body))
            .mount(&self.server)
            .await;
    }

    /// Answers successive requests with `responses`, repeats the last, and records the arrival times.
    pub async fn respond_in_turn(
        &self,
        responses: Vec<ResponseTemplate>,
    ) -> Arc<Mutex<Vec<Instant>>> {
        let arrivals = Arc::new(Mutex::new(Vec::new()));
        let recorded = Arc::clone(&arrivals);
        let respond = move |_: &Request| {
            let mut recorded = recorded.lock().unwrap();
            recorded.push(Instant::now());
            responses[recorded.len().min(responses.len()) - 1].clone()
        };
        Mock::given(any())
            .respond_with(respond)
            .with_priority(1)
            .mount(&self.server)
            .await;
        arrivals
    }

    pub async fn list_requests(&self) -> Vec<Request> {
        self.server.received_requests().await.unwrap()
    }
}

pub fn draw_fort(tags: &str) -> Map {
    Map::new().node((0, 0), &format!("historic=fort,name=Keep,{tags}"))
}

pub fn match_title(language: &str, title: &str) -> MockBuilder {
    Mock::given(path(language)).and(query_param("titles", title))
}

pub fn match_item(id: &str) -> MockBuilder {
    Mock::given(path("wikidata")).and(query_param("ids", id))
}

pub fn match_geosearch(language: &str) -> MockBuilder {
    Mock::given(path(language)).and(query_param("list", "geosearch"))
}

pub fn respond_json(body: &Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(body)
}

pub fn respond_article(extract: &str) -> ResponseTemplate {
    respond_json(&json!({"query": {"pages": [{"ns": 0, "title": "Keep", "extract": extract}]}}))
}
