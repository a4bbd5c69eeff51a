//! `import` from a URL, against servers that each test starts on the loopback interface.

mod https;
#[cfg(feature = "s3-tests")]
mod s3;

use indicatif::ProgressBar;
use yonder_server::download::{DownloadError, LocalExtract, fetch_extract};

const EXTRACT: &str = r#"<osm version="0.6"><node id="1" lat="48" lon="11"><tag k="historic" v="fort"/><tag k="name" v="Fort"/></node></osm>"#;

async fn fetch_without_network(location: &str) -> Result<LocalExtract, DownloadError> {
    fetch_extract(
        location,
        reqwest::Client::builder(),
        0,
        &ProgressBar::hidden(),
    )
    .await
}

#[tokio::test]
async fn a_path_is_read_in_place() {
    let extract = fetch_without_network("maps/town.osm").await.unwrap();

    assert_eq!(extract.as_ref(), std::path::Path::new("maps/town.osm"));
}

#[tokio::test]
async fn plain_http_is_refused() {
    let server = wiremock::MockServer::start().await;

    let error = fetch_without_network(&server.uri()).await.unwrap_err();

    assert_eq!(
        error.to_string(),
        "the extract must be a path, an https:// URL or an s3:// URL"
    );
}

#[cfg(not(feature = "s3"))]
#[tokio::test]
async fn an_s3_url_names_the_missing_feature() {
    let error = fetch_without_network("s3://maps/town.osm")
        .await
        .unwrap_err();

    assert!(error.to_string().contains("--features s3"), "{error}");
}
