use std::path::Path;

use indicatif::ProgressBar;
use serde_json::Value;
use yonder_server::{import::import_file, sources::text};

use crate::support::{TestApp, find_reference_data};

/// Gives each place that links to an article one of the real leads in `leads_path`.
async fn store_summaries(app: &TestApp, leads_path: &Path) {
    let summaries: Vec<String> = std::fs::read_to_string(leads_path)
        .unwrap()
        .lines()
        .map(|line| serde_json::from_str::<Value>(line).unwrap())
        .filter(|lead| lead["lang"] == "en")
        .map(|lead| {
            text::extract_summary(&text::join_paragraphs(
                lead["text"].as_str().unwrap().lines(),
            ))
        })
        .collect();
    // In the response's order, so that a repeated lead lies as far back as it can.
    sqlx::query(
        "INSERT INTO source_records (place_id, provider, language, is_fallback, is_operator_supplied,
                                     title, text, summary, url, license, license_url)
         SELECT id, 'encyclopedia', 'en', false, false, name, '',
                ($1::text[])[1 + row_number() OVER (ORDER BY notability DESC, id) % cardinality($1)],
                'https://en.wikipedia.org/wiki/' || replace(name, ' ', '_'),
                'CC BY-SA 4.0', 'https://creativecommons.org/licenses/by-sa/4.0/'
         FROM places WHERE tags ?| ARRAY['wikidata', 'wikipedia']",
    )
    .bind(summaries)
    .execute(&app.state.pool)
    .await
    .unwrap();
}

#[tokio::test]
async fn central_washington_with_its_articles_fits_the_size_budgets() {
    let Some((extract, leads_path)) = find_reference_data("osm/district_of_columbia.osm.pbf")
        .zip(find_reference_data("text/wikipedia_leads.jsonl"))
    else {
        return;
    };
    let app = TestApp::start().await;
    import_file(&app.state.pool, &extract, &ProgressBar::hidden())
        .await
        .unwrap();
    store_summaries(&app, &leads_path).await;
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
        println!("{query}: {byte_count} bytes");
        assert!(byte_count <= max_bytes, "{query}: {byte_count} bytes");
    }
}
