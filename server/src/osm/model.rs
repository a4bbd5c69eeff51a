//! Nodes, ways and relations, independent of the file format.

use std::fmt;
use std::str::FromStr;

use geo::Coord;
use rayon::slice::ParallelSliceMut;

use super::Tags;

const UNITS_PER_DEGREE: f64 = 1e7;

/// A position in OpenStreetMap's own precision of 10⁻⁷ degrees.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, serde::Serialize, serde::Deserialize)]
pub struct Position {
    pub lat_e7: i32,
    pub lon_e7: i32,
}

impl Position {
    /// Returns `None` if `lat` or `lon` is out of range or not a number.
    #[expect(clippy::cast_possible_truncation, reason = "180e7 fits in i32")]
    pub fn from_degrees(lat: f64, lon: f64) -> Option<Self> {
        (lat.abs() <= 90.0 && lon.abs() <= 180.0).then(|| Self {
            lat_e7: (lat * UNITS_PER_DEGREE).round() as i32,
            lon_e7: (lon * UNITS_PER_DEGREE).round() as i32,
        })
    }

    /// Degrees, with the longitude in `x` and the latitude in `y`.
    pub fn to_coord(self) -> Coord {
        Coord {
            x: f64::from(self.lon_e7) / UNITS_PER_DEGREE,
            y: f64::from(self.lat_e7) / UNITS_PER_DEGREE,
        }
    }
}

/// A box in degrees. `west` exceeds `east` if it crosses the antimeridian.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Bounds {
    pub west: f64,
    pub south: f64,
    pub east: f64,
    pub north: f64,
}

impl From<Coord> for Bounds {
    fn from(coord: Coord) -> Self {
        Self {
            west: coord.x,
            south: coord.y,
            east: coord.x,
            north: coord.y,
        }
    }
}

impl Bounds {
    /// Some tools declare the whole world when they know no bounds.
    pub fn is_global(&self) -> bool {
        self.east - self.west >= 359.0 && self.north - self.south >= 170.0
    }

    #[must_use]
    pub fn union(self, other: Self) -> Self {
        Self {
            west: self.west.min(other.west),
            south: self.south.min(other.south),
            east: self.east.max(other.east),
            north: self.north.max(other.north),
        }
    }

    pub fn contains(&self, coord: Coord) -> bool {
        let contains_longitude = if self.west <= self.east {
            (self.west..=self.east).contains(&coord.x)
        } else {
            coord.x >= self.west || coord.x <= self.east
        };
        contains_longitude && (self.south..=self.north).contains(&coord.y)
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub enum ElementType {
    Node,
    Way,
    Relation,
}

impl FromStr for ElementType {
    type Err = ();

    fn from_str(name: &str) -> Result<Self, Self::Err> {
        match name {
            "node" => Ok(Self::Node),
            "way" => Ok(Self::Way),
            "relation" => Ok(Self::Relation),
            _ => Err(()),
        }
    }
}

/// Displays as a place id, such as `osm:w123`.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct ElementId {
    pub element_type: ElementType,
    pub id: i64,
}

impl fmt::Display for ElementId {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let prefix = match self.element_type {
            ElementType::Node => 'n',
            ElementType::Way => 'w',
            ElementType::Relation => 'r',
        };
        write!(formatter, "osm:{prefix}{}", self.id)
    }
}

impl ElementId {
    pub fn new(element_type: ElementType, id: i64) -> Self {
        Self { element_type, id }
    }
}

#[derive(Debug, Clone, Copy)]
pub struct Node {
    pub id: i64,
    pub position: Position,
}

#[derive(Debug, Clone)]
pub struct TaggedNode {
    pub id: i64,
    pub position: Position,
    pub tags: Tags,
}

#[derive(Debug, Clone)]
pub struct Way {
    pub id: i64,
    /// A clipped extract lacks some of these nodes.
    pub node_ids: Box<[i64]>,
    pub tags: Tags,
}

impl Way {
    pub fn is_closed(&self) -> bool {
        self.node_ids.len() > 3 && self.node_ids.first() == self.node_ids.last()
    }
}

#[derive(Debug, Clone)]
pub struct Member {
    pub element: ElementId,
    pub role: Box<str>,
}

#[derive(Debug, Clone)]
pub struct Relation {
    pub id: i64,
    pub members: Vec<Member>,
    pub tags: Tags,
}

/// Elements in the order in which a reader met them.
#[derive(Debug, Default)]
pub struct OsmElements {
    /// The box that the file declares. It can be far larger than the data.
    pub bounds: Option<Bounds>,
    /// Every node, tagged or not.
    pub nodes: Vec<Node>,
    pub tagged_nodes: Vec<TaggedNode>,
    pub ways: Vec<Way>,
    pub relations: Vec<Relation>,
}

impl OsmElements {
    pub fn add_node(&mut self, id: i64, position: Position, tags: Tags) {
        self.nodes.push(Node { id, position });
        if !tags.is_empty() {
            self.tagged_nodes.push(TaggedNode { id, position, tags });
        }
    }

    pub fn append(&mut self, mut other: Self) {
        self.bounds = self.bounds.or(other.bounds);
        self.nodes.append(&mut other.nodes);
        self.tagged_nodes.append(&mut other.tagged_nodes);
        self.ways.append(&mut other.ways);
        self.relations.append(&mut other.relations);
    }
}

/// Elements sorted by id. Of several with one id, the first that was read is kept.
#[derive(Debug)]
pub struct OsmData(OsmElements);

impl From<OsmElements> for OsmData {
    fn from(mut elements: OsmElements) -> Self {
        sort_by_unique_id(&mut elements.nodes, |node| node.id);
        sort_by_unique_id(&mut elements.tagged_nodes, |node| node.id);
        sort_by_unique_id(&mut elements.ways, |way| way.id);
        sort_by_unique_id(&mut elements.relations, |relation| relation.id);
        Self(elements)
    }
}

impl OsmData {
    pub fn bounds(&self) -> Option<Bounds> {
        self.0.bounds
    }

    pub fn nodes(&self) -> &[Node] {
        &self.0.nodes
    }

    pub fn tagged_nodes(&self) -> &[TaggedNode] {
        &self.0.tagged_nodes
    }

    pub fn ways(&self) -> &[Way] {
        &self.0.ways
    }

    pub fn relations(&self) -> &[Relation] {
        &self.0.relations
    }

    /// Whether the data has objects that were drawn in an editor and never uploaded.
    pub fn has_negative_ids(&self) -> bool {
        self.nodes().first().is_some_and(|node| node.id < 0)
            || self.ways().first().is_some_and(|way| way.id < 0)
            || self
                .relations()
                .first()
                .is_some_and(|relation| relation.id < 0)
    }

    /// The index of a node in [`Self::nodes`].
    pub fn find_node_index(&self, node_id: i64) -> Option<usize> {
        self.nodes()
            .binary_search_by_key(&node_id, |node| node.id)
            .ok()
    }

    pub fn find_position(&self, node_id: i64) -> Option<Position> {
        Some(self.nodes()[self.find_node_index(node_id)?].position)
    }

    pub fn find_way(&self, way_id: i64) -> Option<&Way> {
        find_by_id(self.ways(), way_id, |way| way.id)
    }

    pub fn find_relation(&self, relation_id: i64) -> Option<&Relation> {
        find_by_id(self.relations(), relation_id, |relation| relation.id)
    }
}

fn sort_by_unique_id<T: Send>(elements: &mut Vec<T>, get_id: impl Fn(&T) -> i64 + Sync) {
    // The stable sort allocates a second buffer, which a sorted file does not need.
    if !elements.is_sorted_by_key(&get_id) {
        elements.par_sort_by_key(&get_id);
    }
    elements.dedup_by_key(|element| get_id(element));
    elements.shrink_to_fit();
}

fn find_by_id<T>(elements: &[T], id: i64, get_id: impl Fn(&T) -> i64) -> Option<&T> {
    let index = elements.binary_search_by_key(&id, get_id).ok()?;
    elements.get(index)
}
