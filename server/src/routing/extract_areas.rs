//! Selects squares and other walkable areas, and cuts out what stands on them.

use geo::{Contains, LineString, MultiPolygon, Polygon};
use rayon::prelude::*;
use rstar::{AABB, RTree, RTreeObject, primitives::Rectangle};

use super::access::{classify_area, is_obstacle};
use super::extract::{WalkElement, read_name, to_way_id};
use super::feature::{WalkArea, WalkFeature, WayProfile};
use crate::osm::{Assembled, ElementId, ElementType, OsmData, Position, Tags, normalize_longitude};

/// An obstacle is found by its first node, which can be this far outside an area that it overlaps.
const OBSTACLE_SEARCH_MARGIN_DEG: f64 = 0.001;

struct MappedArea<'a> {
    id: ElementId,
    tags: &'a Tags,
    profile: WayProfile,
    polygons: MultiPolygon,
}

pub fn extract_areas(data: &OsmData) -> Vec<WalkElement> {
    let closed_ways = data
        .ways()
        .par_iter()
        .filter(|way| way.is_closed())
        .filter_map(|way| {
            MappedArea::new(to_way_id(way), &way.tags, || {
                Some(data.assemble_polygon(way)?.map(MultiPolygon::from))
            })
        });
    let relations = data
        .relations()
        .par_iter()
        .filter(|relation| relation.tags.has_value("type", &["multipolygon"]))
        .filter_map(|relation| {
            let id = ElementId {
                element_type: ElementType::Relation,
                id: relation.id,
            };
            MappedArea::new(id, &relation.tags, || data.assemble_multipolygon(relation))
        });
    let areas: Vec<MappedArea> = closed_ways.chain(relations).collect();
    let obstacles = find_obstacles(data, &areas);
    areas
        .par_iter()
        .filter_map(|area| area.to_element(&obstacles))
        .collect()
}

/// Returns the outlines of the buildings, fountains and lawns on or near `areas`.
fn find_obstacles(data: &OsmData, areas: &[MappedArea]) -> RTree<LineString> {
    let margin = geo::Point::new(OBSTACLE_SEARCH_MARGIN_DEG, OBSTACLE_SEARCH_MARGIN_DEG);
    let envelopes = areas
        .iter()
        .flat_map(|area| &area.polygons)
        .map(RTreeObject::envelope);
    let surroundings = RTree::bulk_load(
        envelopes
            .map(|envelope| {
                Rectangle::from_corners(envelope.lower() - margin, envelope.upper() + margin)
            })
            .collect(),
    );
    let outlines = data
        .ways()
        .par_iter()
        .filter(|way| way.is_closed())
        .filter_map(|way| {
            let first_point = data.find_position(way.node_ids[0])?.to_coord().into();
            let is_near = surroundings
                .locate_in_envelope_intersecting(AABB::from_point(first_point))
                .next()
                .is_some();
            (is_near && is_obstacle(&way.tags)).then(|| data.assemble_polygon(way))?
        });
    RTree::bulk_load(
        outlines
            .map(|outline| outline.geometry.into_inner().0)
            .collect(),
    )
}

impl<'a> MappedArea<'a> {
    /// A clipped area is left out, because its outline is partly invented.
    fn new(
        id: ElementId,
        tags: &'a Tags,
        assemble: impl FnOnce() -> Option<Assembled<MultiPolygon>>,
    ) -> Option<Self> {
        let profile = classify_area(tags)?;
        let polygons = assemble()
            .filter(|assembled| !assembled.is_clipped)?
            .geometry;
        Some(Self {
            id,
            tags,
            profile,
            polygons,
        })
    }

    /// An obstacle within a polygon becomes a hole. One across its outline becomes a barrier.
    fn to_element(&self, obstacles: &RTree<LineString>) -> Option<WalkElement> {
        let mut features = Vec::new();
        for polygon in &self.polygons {
            let mut surface: Polygon = polygon.clone();
            let mut barriers = Vec::new();
            let nearby_obstacles = obstacles.locate_in_envelope_intersecting(polygon.envelope());
            // A bridge or a deck passes over what is on the ground.
            for obstacle in nearby_obstacles.filter(|_| self.profile.layer == 0) {
                let inside_count = obstacle
                    .coords()
                    .filter(|&coord| surface.contains(coord))
                    .count();
                if inside_count == obstacle.0.len() {
                    surface.interiors_push(obstacle.clone());
                } else if inside_count > 0 {
                    barriers.push(WalkFeature::Barrier(to_positions(obstacle)));
                }
            }
            let rings = std::iter::once(surface.exterior())
                .chain(surface.interiors())
                .map(to_positions)
                .collect();
            features.push(WalkFeature::Area(WalkArea {
                profile: self.profile,
                name: read_name(self.tags),
                rings,
            }));
            features.append(&mut barriers);
        }
        WalkElement::new(self.id, features, false)
    }
}

fn to_positions(line: &LineString) -> Vec<Position> {
    line.coords()
        .map(|&coord| normalize_longitude(coord))
        .filter_map(|coord| Position::from_degrees(coord.y, coord.x))
        .collect()
}
