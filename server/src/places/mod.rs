//! Landmarks and building footprints around a position.

pub mod model;
