//! Shared test helpers.

mod app;
mod database;
mod osm;
mod process;
mod proxy;

use std::{path::PathBuf, time::Duration};

pub use self::{app::*, database::*, osm::*, process::*, proxy::*};

/// Reached only by a failing test, so it is generous.
const WAIT_TIMEOUT: Duration = Duration::from_mins(1);
const WAIT_POLL_INTERVAL: Duration = Duration::from_millis(25);

/// Polls `condition` until it holds.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(WAIT_POLL_INTERVAL).await;
        }
    };
    let outcome = tokio::time::timeout(WAIT_TIMEOUT, polling).await;
    assert!(outcome.is_ok(), "timed out waiting until {description}");
}

/// Resolves a path under `REFERENCE_DATA_DIR`, or reports that the test is skipped.
pub fn find_reference_data(relative_path: &str) -> Option<PathBuf> {
    let Some(directory) = std::env::var_os("REFERENCE_DATA_DIR").filter(|value| !value.is_empty())
    else {
        let thread = std::thread::current();
        let notice = format!(
            "skipped {}: REFERENCE_DATA_DIR is not set\n",
            thread.name().unwrap()
        );
        // The test runner captures `eprintln!`, but not a direct write.
        std::io::Write::write_all(&mut std::io::stderr(), notice.as_bytes()).unwrap();
        return None;
    };
    // Cargo runs tests in server/, and a relative path is given from the repository root.
    Some(
        PathBuf::from(env!("CARGO_MANIFEST_DIR"))
            .join("..")
            .join(directory)
            .join(relative_path),
    )
}
