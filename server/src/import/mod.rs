//! Turns OpenStreetMap data into places, buildings and coverage.

mod landmark;
mod scope;

pub use landmark::Landmark;
pub use scope::{ImportScope, RowKey};
