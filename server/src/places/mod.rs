//! Landmarks and building footprints around a position.

mod buildings;
mod cache;
mod circle;
pub mod handlers;
mod landmarks;
pub mod model;
mod rings;

pub use cache::ResponseCache;
