//! Places, sources and walking routes for the Yonder app.

pub mod config;
pub mod coordinate;
pub mod coverage;
pub mod database;
pub mod dataset_version;
pub mod download;
mod folding;
pub mod http;
pub mod import;
pub mod jobs;
pub mod language;
pub mod logging;
pub mod osm;
pub mod places;
pub mod projection;
pub mod routing;
pub mod server;
pub mod sources;
pub mod state;
pub mod upstream;
