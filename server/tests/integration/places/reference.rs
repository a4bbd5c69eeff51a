use indicatif::ProgressBar;
use yonder_server::import::import_file;

use crate::support::{TestApp, find_reference_data};

#[tokio::test]
async fn central_washington_fits_the_size_budgets() {
    let Some(extract) = find_reference_data("osm/district_of_columbia.osm.pbf") else {
        return;
    };
    let app = TestApp::start().await;
    import_file(&app.state.pool, &extract, &ProgressBar::hidden())
        .await
        .unwrap();
    let client = reqwest::Client::builder()
        .no_proxy()
        .no_gzip()
        .build()
        .unwrap();

    for (query, max_bytes) in [
        ("/places?lat=38.89&lon=-77.035&radius=5400", 300_000),
        ("/buildings?lat=38.905&lon=-77.02&radius=1400", 250_000),
    ] {
        let request = client
            .get(format!("{}{query}", app.api.base_url))
            .header("accept-encoding", "gzip");
        let byte_count = request
            .send()
            .await
            .unwrap()
            .error_for_status()
            .unwrap()
            .bytes()
            .await
            .unwrap()
            .len();
        assert!(byte_count <= max_bytes, "{query}: {byte_count} bytes");
    }
}
