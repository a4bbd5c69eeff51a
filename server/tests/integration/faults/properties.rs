//! Seeded random requests. Each gets a success or a 4xx problem document.

use proptest::{
    prelude::*,
    sample::select,
    strategy::ValueTree,
    test_runner::{RngAlgorithm, TestRng, TestRunner},
};
use reqwest::{Method, RequestBuilder};
use url::form_urlencoded::byte_serialize;

use crate::{
    routing::map::{FOOTWAY, Map, Town},
    support::TestResponse,
};

const CASE_COUNT: usize = 300;

fn generate_cases<S: Strategy>(strategy: &S) -> Vec<S::Value> {
    let rng = TestRng::deterministic_rng(RngAlgorithm::ChaCha);
    let mut runner = TestRunner::new_with_rng(ProptestConfig::default(), rng);
    (0..CASE_COUNT)
        .map(|_| strategy.new_tree(&mut runner).unwrap().current())
        .collect()
}

fn generate_text() -> impl Strategy<Value = String> {
    prop_oneof![
        select(&["", " ", "\0", "null", "'", "%", "[]"][..]).prop_map(str::to_owned),
        ".{0,12}",
        "9{400}"
    ]
}

/// Mostly one of `limits`, so that many requests pass validation.
fn generate_number(limits: &'static [&'static str]) -> impl Strategy<Value = String> {
    let special = select(&["NaN", "inf", "-inf", "1e999", "-0", "5e-324", "1e308"][..]);
    prop_oneof![
        12 => select(limits).prop_map(str::to_owned),
        1 => special.prop_map(str::to_owned),
        1 => (-200.0..200.0).prop_map(|number: f64| number.to_string()),
        1 => generate_text(),
    ]
}

fn generate_position() -> impl Strategy<Value = (String, String)> {
    (
        generate_number(&["90", "-90", "89.999", "0", "0.001"]),
        generate_number(&["180", "-180", "179.999", "0"]),
    )
}

fn encode_text(text: &str) -> String {
    byte_serialize(text.as_bytes()).collect()
}

/// Has data at the poles and on the antimeridian, so that queries there reach the database.
async fn serve_extremes() -> Town {
    let draw_map = |lat, lon, y| {
        Map::at(lat, lon)
            .node((0, y), "historic=fort,name=Keep")
            .unjoined_way(&[(0, y + 1), (0, y + 30)], FOOTWAY)
    };
    let town = draw_map(0.0, 180.0, 10)
        .way(&[(-400, 5), (400, 5)], FOOTWAY)
        .rectangle((-20, 60), (20, 80), "building=yes")
        .serve()
        .await;
    for map in [draw_map(89.999, 180.0, 20), draw_map(-89.999, 0.0, 30)] {
        town.import(&map).await;
    }
    town
}

/// Returns how many requests succeeded.
async fn check_requests(requests: impl Iterator<Item = (String, RequestBuilder)>) -> usize {
    let mut success_count = 0;
    for (input, request) in requests {
        let response = TestResponse::receive(request).await;
        let is_problem = (400..500).contains(&response.status) && response.body["code"].is_string();
        assert!(
            response.status == 200 || is_problem,
            "{input:?} gave {response:?}"
        );
        success_count += usize::from(response.status == 200);
    }
    success_count
}

async fn check_paths(town: &Town, paths: impl Iterator<Item = String>) -> usize {
    check_requests(paths.map(|path| (path.clone(), town.app.api.build_request(Method::GET, &path))))
        .await
}

#[tokio::test]
async fn circle_queries_never_fail() {
    let town = serve_extremes().await;
    let language = prop_oneof![4 => "[a-z]{2}(-[A-Za-z]{2,4})?", 1 => generate_text()];
    let strategy = (
        select(&["/places", "/buildings"][..]),
        generate_position(),
        generate_number(&["1500", "6000", "1e-9"]),
        language,
    );

    let paths =
        generate_cases(&strategy)
            .into_iter()
            .map(|(path, (lat, lon), radius, language)| {
                let [lat, lon, radius, language] =
                    [lat, lon, radius, language].map(|value| encode_text(&value));
                format!("{path}?lat={lat}&lon={lon}&radius={radius}&language={language}")
            });

    assert!(check_paths(&town, paths).await > 0);
}

#[tokio::test]
async fn source_queries_never_fail() {
    let town = serve_extremes().await;
    let known_id = Just(town.app.find_place_id("Keep").await);
    let id = prop_oneof![
        known_id,
        "osm:[nwrx][-+]?[0-9]{0,22}",
        "(%[0-9A-F]{2}){1,6}",
        generate_text().prop_map(|text| encode_text(&text))
    ];
    let strategy = (id, prop_oneof!["[a-z]{2}", generate_text()]);

    let paths = generate_cases(&strategy)
        .into_iter()
        .map(|(id, language)| format!("/places/{id}/sources?language={}", encode_text(&language)));

    assert!(check_paths(&town, paths).await > 0);
}

#[tokio::test]
async fn route_requests_never_fail() {
    let town = serve_extremes().await;
    let format_end = |(lat, lon)| format!(r#"{{"lat": {lat}, "lon": {lon}}}"#);
    let generate_end = || {
        let on_path = (
            Just("0".to_owned()),
            generate_number(&["180", "-180", "179.999"]),
        );
        prop_oneof![generate_position(), on_path].prop_map(format_end)
    };
    let ends = (generate_end(), generate_end());
    let strategy = prop_oneof![
        8 => ends.prop_map(|(from, to)| format!(r#"{{"from": {from}, "to": {to}}}"#)),
        1 => generate_text(),
        1 => r#"\{"x":\[{0,2000}"#,
    ];

    let requests = generate_cases(&strategy).into_iter().map(|body| {
        (
            body.clone(),
            town.app
                .api
                .build_request(Method::POST, "/route")
                .body(body),
        )
    });

    assert!(check_requests(requests).await > 0);
}

#[tokio::test]
async fn other_paths_and_methods_never_fail() {
    let town = serve_extremes().await;
    let path = prop_oneof![
        select(&["health", "openapi.json", "route", "places"][..]).prop_map(str::to_owned),
        "[a-z/%0:]{0,12}"
    ];
    let strategy = (
        select(vec![Method::GET, Method::POST, Method::DELETE]),
        path,
        generate_text(),
    );

    let requests = generate_cases(&strategy)
        .into_iter()
        .map(|(method, path, query)| {
            let path = format!("/{path}?{}", encode_text(&query));
            (
                format!("{method} {path}"),
                town.app.api.build_request(method, &path),
            )
        });

    assert!(check_requests(requests).await > 0);
}
