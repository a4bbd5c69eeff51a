//! Log output. No line may hold a coordinate, place id, tile or client address.

use std::io::IsTerminal;

use tracing::level_filters::LevelFilter;
use tracing_subscriber::{EnvFilter, filter::filter_fn, fmt, prelude::*};

/// Writes this crate's events to standard error, at the level in `RUST_LOG`.
///
/// Dependencies log URLs, peer addresses and PostGIS notices, so `RUST_LOG` cannot turn them on.
pub fn install_subscriber() {
    let level_filter = EnvFilter::builder()
        .with_default_directive(LevelFilter::INFO.into())
        .from_env_lossy();
    let crate_filter =
        filter_fn(|metadata| metadata.target().starts_with(env!("CARGO_CRATE_NAME")));
    let output = fmt::layer()
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .with_target(false);
    tracing_subscriber::registry()
        .with(crate_filter)
        .with(level_filter)
        .with(output)
        .init();
    // A panic's message can quote the value that caused it.
    std::panic::set_hook(Box::new(|panic| {
        tracing::error!(
            location = panic.location().map(ToString::to_string),
            "panic"
        );
    }));
}
