//! The walking graph of one tile, in that tile's projection. Only junctions are vertices.

mod areas;
mod builder;
mod components;
mod lower_bounds;
mod piers;
mod surface;

use std::ops::Range;

use geo::Coord;
use rstar::RTree;
use rstar::primitives::{GeomWithData, Line, Rectangle};

pub use self::components::Component;
use self::lower_bounds::ReferenceCosts;
use self::surface::Waypoint;
pub use self::surface::{Surface, crosses_any};
use super::feature::{WalkFeature, WayProfile};
use super::tile::Tile;

pub type VertexId = u32;
pub type EdgeId = u32;
pub type ComponentId = u32;
pub type NameId = u32;

/// A segment of an edge, with the index of its first point within that edge.
pub type IndexedSegment = GeomWithData<Line<Coord>, (EdgeId, u32)>;

/// The stretch of a way between two vertices.
pub struct Edge {
    pub start: VertexId,
    pub end: VertexId,
    pub profile: WayProfile,
    pub name_id: Option<NameId>,
    point_range: Range<u32>,
}

/// An edge in one permitted direction.
#[derive(Clone, Copy)]
pub struct Link {
    pub target: VertexId,
    pub cost: u32,
    pub edge_id: EdgeId,
}

/// A walkable surface and the vertices that can be reached by crossing it.
pub struct Area {
    pub surface: Surface,
    pub profile: WayProfile,
    pub name_id: Option<NameId>,
    waypoints: Vec<Waypoint>,
}

pub struct Graph {
    pub tile: Tile,
    positions: Vec<Coord>,
    /// The links of vertex `v` are `links[link_offsets[v]..link_offsets[v + 1]]`.
    link_offsets: Vec<u32>,
    links: Vec<Link>,
    edges: Vec<Edge>,
    points: Vec<Coord>,
    names: Vec<String>,
    component_ids: Vec<ComponentId>,
    components: Vec<Component>,
    /// One entry per vertex, or none before [`Self::with_lower_bounds`].
    reference_costs: Vec<ReferenceCosts>,
    /// The segments on which a route may start or end.
    pub segments: RTree<IndexedSegment>,
    pub barriers: RTree<geo::Line>,
    pub areas: RTree<GeomWithData<Rectangle<Coord>, Area>>,
}

impl Graph {
    pub fn build<'a>(tile: Tile, features: impl IntoIterator<Item = &'a WalkFeature>) -> Self {
        builder::build_graph(tile, features)
    }

    pub fn get_position(&self, vertex_id: VertexId) -> Coord {
        self.positions[vertex_id as usize]
    }

    pub fn get_links(&self, vertex_id: VertexId) -> &[Link] {
        let index = vertex_id as usize;
        &self.links[self.link_offsets[index] as usize..self.link_offsets[index + 1] as usize]
    }

    pub fn get_edge(&self, edge_id: EdgeId) -> &Edge {
        &self.edges[edge_id as usize]
    }

    /// Returns the points of `edge` from its start to its end, both included.
    pub fn get_points(&self, edge: &Edge) -> &[Coord] {
        edge.slice_points(&self.points)
    }

    pub fn get_name(&self, name_id: NameId) -> &str {
        &self.names[name_id as usize]
    }

    pub fn get_component_id(&self, vertex_id: VertexId) -> ComponentId {
        self.component_ids[vertex_id as usize]
    }

    pub fn get_component(&self, component_id: ComponentId) -> Component {
        self.components[component_id as usize]
    }

    pub fn estimate_heap_bytes(&self) -> usize {
        /// A leaf of an R-tree with its share of the inner nodes.
        const TREE_ENTRY_BYTES: usize = 96;
        const NAME_BYTES: usize = 64;
        let area_bytes: usize = self
            .areas
            .iter()
            .map(|area| area.data.surface.estimate_heap_bytes())
            .sum();
        size_of::<Self>()
            + size_of_val(self.positions.as_slice())
            + size_of_val(self.link_offsets.as_slice())
            + size_of_val(self.links.as_slice())
            + size_of_val(self.edges.as_slice())
            + size_of_val(self.points.as_slice())
            + size_of_val(self.component_ids.as_slice())
            + size_of_val(self.reference_costs.as_slice())
            + self.names.len() * NAME_BYTES
            + (self.segments.size() + self.barriers.size()) * TREE_ENTRY_BYTES
            + area_bytes
    }
}

impl Area {
    /// Returns the vertices that a shortest route from or to `point` may cross straight to.
    pub fn list_visible_vertices(&self, point: Coord) -> impl Iterator<Item = VertexId> {
        self.surface
            .list_visible(point, &self.waypoints)
            .map(|waypoint| waypoint.vertex_id)
    }
}

impl Edge {
    fn slice_points<'a>(&self, points: &'a [Coord]) -> &'a [Coord] {
        &points[self.point_range.start as usize..self.point_range.end as usize]
    }
}

/// Narrows the index of a vertex, edge or point.
fn to_id(index: usize) -> u32 {
    u32::try_from(index).expect("a tile holds fewer than 2^32 points")
}
