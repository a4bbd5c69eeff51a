//! OpenStreetMap data in memory, and its readers.

mod file;
mod height;
mod model;
mod pbf;
mod rings;
mod shape;
mod tags;
mod xml;

pub use file::{ReadError, read_file};
pub use model::{
    Bounds, ElementId, ElementType, Member, Node, OsmData, OsmElements, Position, Relation,
    TaggedNode, Way,
};
pub use shape::{Assembled, Shape, normalize_longitude, unwrap_longitude};
pub use tags::Tags;
