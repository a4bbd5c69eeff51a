//! OpenStreetMap data in memory, and its readers.

mod model;
mod shape;
mod tags;

pub use model::{
    Bounds, ElementId, ElementType, Member, Node, OsmData, OsmElements, Position, Relation,
    TaggedNode, Way,
};
pub use shape::{Assembled, Shape, normalize_longitude, unwrap_longitude};
pub use tags::Tags;
