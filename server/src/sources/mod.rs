//! The stories of places, and where they come from.

pub mod model;
