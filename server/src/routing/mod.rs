//! Walking routes, and the reachable point of each place. docs/routing.md describes the method.

mod access;
mod approach;
mod extract;
mod extract_areas;
mod feature;
mod feature_point;
mod graph;
pub mod handler;
mod maneuvers;
pub mod model;
mod plane;
mod planner;
mod router;
mod search;
mod sidewalk;
mod snap;
mod store;
mod tile;

pub use self::extract::{WalkElement, extract_walk_elements};
pub use self::feature_point::assign_feature_points;
pub use self::router::{RouteError, Router};
pub use self::store::store_walk_elements;
