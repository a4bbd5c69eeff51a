//! Places, sources and walking routes for the Yonder app.

pub mod coverage;
pub mod import;
pub mod osm;
