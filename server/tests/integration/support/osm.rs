//! What the builders of `.osm` files share.

use indicatif::ProgressBar;
use yonder_server::import::{ImportError, ImportSummary, import_file};

use super::TestApp;

/// Turns `key=value,key=value` into `<tag>` elements.
pub fn format_tags(tags: &str) -> String {
    let pairs = tags.split(',').filter_map(|pair| pair.split_once('='));
    pairs
        .map(|(key, value)| format!(r#"<tag k="{key}" v="{value}"/>"#))
        .collect::<Vec<_>>()
        .concat()
}

pub async fn import_bytes(
    app: &TestApp,
    bytes: impl AsRef<[u8]>,
) -> Result<ImportSummary, ImportError> {
    let file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&file, bytes).unwrap();
    import_file(&app.state.pool, file.path(), &ProgressBar::hidden()).await
}
