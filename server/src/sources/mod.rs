//! The stories of places, and where they come from.

pub mod handlers;
pub mod map_record;
pub mod model;
mod names;
pub mod nps;
mod operator;
mod store;
pub mod text;
mod throttle;
pub mod wikipedia;

pub use operator::import_records;
