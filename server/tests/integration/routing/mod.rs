//! `POST /route` and feature points, on maps that are drawn in metres.

mod access;
mod borders;
mod feature_points;
mod limits;
mod maneuvers;
pub mod map;
mod piers;
mod reference;
mod snapping;
mod squares;
