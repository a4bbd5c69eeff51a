//! Turns OpenStreetMap data into places, buildings and coverage.

mod buildings;
mod candidates;
mod classify;
mod copy;
mod extracts;
mod feature_type;
mod features;
mod footprint;
mod hosts;
mod landmark;
mod merge;
mod names;
mod pipeline;
mod scope;
mod store;
mod summary;

pub use copy::{CopyBuffer, copy_rows};
pub use landmark::Landmark;
pub use pipeline::{ImportError, Origin, import_data, import_file};
pub use scope::{ImportScope, RowKey};
pub use summary::{ImportSummary, create_progress_bar};
