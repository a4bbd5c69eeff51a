//! Splits ways into edges at their junctions.

use geo::{Coord, Line, LineString};
use rstar::RTree;
use rstar::primitives::GeomWithData;
use rustc_hash::{FxHashMap, FxHashSet};

use super::areas::{add_area, count_outline_uses};
use super::components::find_components;
use super::piers::link_piers;
use super::{Edge, EdgeId, Graph, IndexedSegment, Link, NameId, VertexId, to_id};
use crate::osm::Position;
use crate::projection::Projection;
use crate::routing::feature::{WalkFeature, Walkway, WayNode, WayProfile};
use crate::routing::plane::measure_length;
use crate::routing::tile::Tile;

/// About 500 m.
const SORT_STRIP_HEIGHT_E7: i32 = 50_000;
const ANTIMERIDIAN_LON_E7: u32 = 1_800_000_000;

pub struct GraphBuilder<'a> {
    pub projection: Projection,
    pub positions: Vec<Coord>,
    pub edges: Vec<Edge>,
    pub points: Vec<Coord>,
    name_ids: FxHashMap<&'a str, NameId>,
    /// How many area outlines have a point at each position.
    pub outline_use_counts: FxHashMap<Position, u32>,
    /// The vertices that lie on an area's outline.
    pub outline_vertex_ids: FxHashMap<Position, VertexId>,
    /// The dead ends at either side of an impassable node.
    pub blocked_vertex_ids: FxHashSet<VertexId>,
}

pub fn build_graph<'a>(tile: Tile, features: impl IntoIterator<Item = &'a WalkFeature>) -> Graph {
    let projection = tile.get_projection();
    let (mut ways, mut areas, mut barriers) = (Vec::new(), Vec::new(), Vec::<Line>::new());
    let mut restricted_ways = Vec::new();
    for feature in features {
        match feature {
            WalkFeature::Way(way) if feature.is_restricted() => restricted_ways.push(way),
            WalkFeature::Way(way) => ways.push(way),
            WalkFeature::Area(area) => areas.push(area),
            WalkFeature::Barrier(positions) => {
                barriers.extend(project_line(projection, positions).lines());
            }
        }
    }
    // Vertices are numbered in this order, which keeps a search within few cache lines.
    ways.sort_by_cached_key(|way| {
        let position = way.nodes.first()?.position;
        Some((position.lat_e7 / SORT_STRIP_HEIGHT_E7, position.lon_e7))
    });
    let barriers = RTree::bulk_load(barriers);
    let mut builder = GraphBuilder {
        projection,
        positions: Vec::new(),
        edges: Vec::new(),
        points: Vec::new(),
        name_ids: FxHashMap::default(),
        outline_use_counts: count_outline_uses(&areas),
        outline_vertex_ids: FxHashMap::default(),
        blocked_vertex_ids: FxHashSet::default(),
    };
    builder.add_ways(&ways);
    for way in restricted_ways {
        // Added alone, a way shares no vertex with another.
        builder.add_ways(&[way]);
    }
    let way_edge_ids = 0..to_id(builder.edges.len());
    let mut segments = RTree::bulk_load(
        way_edge_ids
            .flat_map(|id| builder.list_segments(id))
            .collect(),
    );
    let areas = areas
        .into_iter()
        .filter_map(|area| add_area(&mut builder, area, &mut segments, &barriers))
        .collect();

    if builder.edges.iter().any(|edge| edge.profile.kind.is_pier()) {
        let (component_ids, components) = find_components(
            tile,
            builder.positions.len(),
            &builder.edges,
            &builder.points,
        );
        link_piers(
            &mut builder,
            &mut segments,
            &barriers,
            (&component_ids, &components),
        );
    }

    let (link_offsets, links) = builder.list_links();
    let (component_ids, components) = find_components(
        tile,
        builder.positions.len(),
        &builder.edges,
        &builder.points,
    );
    let mut names = vec![String::new(); builder.name_ids.len()];
    for (name, name_id) in builder.name_ids {
        name.clone_into(&mut names[name_id as usize]);
    }
    builder.edges.shrink_to_fit();
    builder.points.shrink_to_fit();
    Graph {
        tile,
        positions: builder.positions,
        link_offsets,
        links,
        edges: builder.edges,
        points: builder.points,
        names,
        component_ids,
        components,
        reference_costs: Vec::new(),
        segments,
        barriers,
        areas: RTree::bulk_load(areas),
    }
}

pub fn project_line(projection: Projection, positions: &[Position]) -> LineString {
    positions
        .iter()
        .map(|position| projection.project(position.to_coord()))
        .collect()
}

/// Ways end at longitude 180° in separate nodes for the two sides, which this key unites.
fn get_junction_key(node: WayNode) -> Option<i64> {
    let is_on_antimeridian = node.position.lon_e7.unsigned_abs() == ANTIMERIDIAN_LON_E7;
    let key = if is_on_antimeridian {
        i64::MIN / 2 + i64::from(node.position.lat_e7)
    } else {
        node.id
    };
    (!node.is_blocked).then_some(key)
}

impl<'a> GraphBuilder<'a> {
    pub fn add_vertex(&mut self, position: Coord) -> VertexId {
        self.positions.push(position);
        to_id(self.positions.len() - 1)
    }

    pub fn add_edge(
        &mut self,
        (start, end): (VertexId, VertexId),
        points: &[Coord],
        profile: WayProfile,
        name_id: Option<NameId>,
    ) -> EdgeId {
        let point_range = to_id(self.points.len())..to_id(self.points.len() + points.len());
        self.points.extend_from_slice(points);
        self.edges.push(Edge {
            start,
            end,
            profile,
            name_id,
            point_range,
        });
        to_id(self.edges.len() - 1)
    }

    pub fn intern_name(&mut self, name: Option<&'a str>) -> Option<NameId> {
        let next_id = to_id(self.name_ids.len());
        Some(*self.name_ids.entry(name?).or_insert(next_id))
    }

    /// Returns the segments of an edge on which a route may start or end.
    pub fn list_segments(&self, edge_id: EdgeId) -> impl Iterator<Item = IndexedSegment> {
        let edge = &self.edges[edge_id as usize];
        let points = if edge.profile.is_enclosed {
            &[]
        } else {
            edge.slice_points(&self.points)
        };
        points
            .windows(2)
            .zip(0..)
            .filter(|(pair, _)| pair[0] != pair[1])
            .map(move |(pair, index)| {
                GeomWithData::new(
                    rstar::primitives::Line::new(pair[0], pair[1]),
                    (edge_id, index),
                )
            })
    }

    fn add_ways(&mut self, ways: &[&'a Walkway]) {
        let mut use_counts: FxHashMap<i64, u32> = FxHashMap::default();
        use_counts.reserve(ways.iter().map(|way| way.nodes.len()).sum());
        for key in ways
            .iter()
            .flat_map(|way| &way.nodes)
            .filter_map(|&node| get_junction_key(node))
        {
            *use_counts.entry(key).or_default() += 1;
        }
        let mut vertex_ids = FxHashMap::default();
        for way in ways {
            let name_id = self.intern_name(way.name.as_deref());
            let points: Vec<Coord> = way
                .nodes
                .iter()
                .map(|node| self.projection.project(node.position.to_coord()))
                .collect();
            let mut first_index = 0;
            for (index, &node) in way.nodes.iter().enumerate().skip(1) {
                let is_vertex = index == way.nodes.len() - 1
                    || get_junction_key(node).is_none_or(|key| use_counts[&key] > 1)
                    || self.outline_use_counts.contains_key(&node.position);
                if is_vertex {
                    let start = self.intern_vertex(&mut vertex_ids, way.nodes[first_index]);
                    let end = self.intern_vertex(&mut vertex_ids, node);
                    self.add_edge(
                        (start, end),
                        &points[first_index..=index],
                        way.profile,
                        name_id,
                    );
                    first_index = index;
                }
            }
        }
    }

    /// An impassable node gets a new vertex on each call, which disconnects its edges.
    fn intern_vertex(
        &mut self,
        vertex_ids: &mut FxHashMap<i64, VertexId>,
        node: WayNode,
    ) -> VertexId {
        let point = self.projection.project(node.position.to_coord());
        let Some(key) = get_junction_key(node) else {
            let vertex_id = self.add_vertex(point);
            self.blocked_vertex_ids.insert(vertex_id);
            return vertex_id;
        };
        let vertex_id = *vertex_ids
            .entry(key)
            .or_insert_with(|| self.add_vertex(point));
        if self.outline_use_counts.contains_key(&node.position) {
            self.outline_vertex_ids.insert(node.position, vertex_id);
        }
        vertex_id
    }

    fn list_links(&self) -> (Vec<u32>, Vec<Link>) {
        let mut links: Vec<(VertexId, Link)> = Vec::with_capacity(2 * self.edges.len());
        for (edge, edge_id) in self.edges.iter().zip(0..) {
            // Rounding up keeps the straight-line heuristic a lower bound.
            let cost = edge
                .profile
                .compute_cost(measure_length(edge.slice_points(&self.points)))
                + 1;
            for (is_forward, source, target) in
                [(true, edge.start, edge.end), (false, edge.end, edge.start)]
            {
                if source != target && edge.profile.direction.allows(is_forward) {
                    links.push((
                        source,
                        Link {
                            target,
                            cost,
                            edge_id,
                        },
                    ));
                }
            }
        }
        links.sort_unstable_by_key(|&(source, link)| (source, link.edge_id));
        let mut offsets = vec![0; self.positions.len() + 1];
        for &(source, _) in &links {
            offsets[source as usize + 1] += 1;
        }
        for index in 1..offsets.len() {
            offsets[index] += offsets[index - 1];
        }
        (offsets, links.iter().map(|&(_, link)| link).collect())
    }
}
