//! Chooses the point of each landmark at which walking guidance ends.

use geo::{
    Closest, ClosestPoint, Contains, Coord, Distance, Euclidean, LineString, MapCoords,
    MultiLineString, MultiPolygon, Point,
};
use rayon::prelude::*;
use rstar::primitives::{GeomWithData, Rectangle};
use rstar::{AABB, RTree};
use rustc_hash::FxHashMap;

use super::extract::WalkElement;
use super::feature::WayKind;
use super::graph::{Edge, Graph};
use super::plane::{interpolate_along, measure_distance, measure_length};
use super::snap::{Anchor, Endpoint, MAX_BARRIER_DETOUR_M, MAX_OFF_PATH_M, is_obstructed};
use super::tile::{Tile, TileSize};
use crate::import::Landmark;
use crate::osm::{Shape, normalize_longitude};

const OUTLINE_SAMPLE_SPACING_M: f64 = 4.0;
const MAX_OUTLINE_SAMPLE_COUNT: u32 = 200;
/// Breaks the tie along a front that is parallel to its street in favour of the middle.
const CENTER_DISTANCE_WEIGHT: f64 = 0.02;
/// A path nearer than this to an outline runs along it, not through the interior.
const OUTLINE_MARGIN_M: f64 = 3.0;
/// The centre of a park without paths is its feature point if a path comes this close.
const MAX_LAWN_CROSSING_M: f64 = 100.0;
const MAX_EXAMINED_SEGMENT_COUNT: usize = 2_000;
const MAX_PIER_HEAD_WIDTH_M: f64 = 30.0;

/// Sets `feature_point` for each landmark that has an outline and a path in reach.
pub fn assign_feature_points(landmarks: &mut [Landmark], elements: &[WalkElement]) {
    let mut landmarks_by_tile: FxHashMap<Tile, Vec<&mut Landmark>> = FxHashMap::default();
    for landmark in landmarks
        .iter_mut()
        .filter(|landmark| !matches!(landmark.shape, Shape::Point(_)))
    {
        let tile = Tile::containing(
            normalize_longitude(landmark.center),
            TileSize::FOR_FEATURE_POINTS,
        );
        landmarks_by_tile.entry(tile).or_default().push(landmark);
    }
    let entries = elements.iter().map(|element| {
        GeomWithData::new(
            Rectangle::from_corners(element.bounds.min(), element.bounds.max()),
            element,
        )
    });
    let index = RTree::bulk_load(entries.collect());
    landmarks_by_tile
        .into_par_iter()
        .for_each(|(tile, landmarks)| {
            let bounds = tile.get_bounds();
            let features = [-360.0, 0.0, 360.0].into_iter().flat_map(|x| {
                let shift = Coord { x, y: 0.0 };
                index.locate_in_envelope_intersecting(AABB::from_corners(
                    bounds.min() + shift,
                    bounds.max() + shift,
                ))
            });
            let graph = Graph::build(
                tile,
                features
                    .flat_map(|entry| &entry.data.features)
                    .filter(|feature| !feature.is_restricted()),
            );
            for landmark in landmarks {
                if let Some(point) = Footprint::new(&graph, landmark).find_feature_point(landmark) {
                    landmark.feature_point = tile.get_projection().unproject(point);
                }
            }
        });
}

/// A landmark's geometry in the projection of a graph.
struct Footprint<'a> {
    graph: &'a Graph,
    center: Coord,
    /// Empty for a landmark that is drawn as a line.
    interior: MultiPolygon,
    /// The lines, or the outer rings.
    outline: MultiLineString,
}

impl<'a> Footprint<'a> {
    fn new(graph: &'a Graph, landmark: &Landmark) -> Self {
        let projection = graph.tile.get_projection();
        let project = |coord| projection.project(coord);
        let (interior, outline) = match &landmark.shape {
            Shape::Area(polygons) => {
                let interior = polygons.map_coords(project);
                let outline = interior
                    .iter()
                    .map(|polygon| polygon.exterior().clone())
                    .collect();
                (interior, outline)
            }
            Shape::Line(lines) => (MultiPolygon::empty(), lines.map_coords(project)),
            Shape::Point(_) => (MultiPolygon::empty(), MultiLineString::empty()),
        };
        Self {
            graph,
            center: project(landmark.center),
            interior,
            outline,
        }
    }

    fn find_feature_point(&self, landmark: &Landmark) -> Option<Coord> {
        if landmark.is_pier() {
            self.find_far_end()
        } else if landmark.is_open_ground() && !self.interior.0.is_empty() {
            self.find_interior_point()
        } else {
            self.find_outline_point()
        }
    }

    /// Returns the point of the outline that is nearest to a connected path, preferring one
    /// without a fence in between.
    fn find_outline_point(&self) -> Option<Coord> {
        let mut best: Option<(f64, Coord, Coord)> = None;
        for sample in self.outline.iter().flat_map(sample_line) {
            let max_distance_m =
                best.map_or(MAX_OFF_PATH_M, |(score, ..)| score.min(MAX_OFF_PATH_M));
            let Some(snap) =
                Endpoint::for_destination(sample).snap_to_network(self.graph, max_distance_m)
            else {
                continue;
            };
            let barrier_penalty_m = if is_obstructed(&self.graph.barriers, sample, snap.point) {
                MAX_BARRIER_DETOUR_M
            } else {
                0.0
            };
            let score = snap.off_path_m
                + barrier_penalty_m
                + CENTER_DISTANCE_WEIGHT * measure_distance(sample, self.center);
            if best.is_none_or(|(best_score, ..)| score < best_score) {
                best = Some((score, sample, snap.point));
            }
        }
        let (_, sample, path_point) = best?;
        Some(match self.outline.closest_point(&path_point.into()) {
            Closest::Intersection(point) | Closest::SinglePoint(point)
                if !is_obstructed(&self.graph.barriers, point.0, path_point) =>
            {
                point.0
            }
            _ => sample,
        })
    }

    /// Prefers a point on a path, since the centre can be in a pond.
    fn find_interior_point(&self) -> Option<Coord> {
        let center_snap =
            Endpoint::for_destination(self.center).snap_to_network(self.graph, MAX_LAWN_CROSSING_M);
        if center_snap.is_some_and(|snap| matches!(snap.anchor, Anchor::Area(_))) {
            return Some(self.center);
        }
        let radius_m = self
            .list_vertices()
            .map(|vertex| measure_distance(vertex, self.center))
            .fold(0.0, f64::max);
        let path_point = self
            .list_network_points(self.center, radius_m)
            .map(|(point, ..)| point)
            .find(|point| {
                self.interior.contains(point)
                    && Euclidean.distance(&Point(*point), &self.outline) > OUTLINE_MARGIN_M
            });
        path_point.or(center_snap.map(|_| self.center)).or_else(|| {
            let edge_point = self.find_outline_point()?;
            let inner_point = interpolate_along(edge_point, [&self.center], 2.0 * OUTLINE_MARGIN_M);
            Some(if self.interior.contains(&inner_point) {
                inner_point
            } else {
                edge_point
            })
        })
    }

    /// Returns the end of a pier that is farthest from where the pier meets the land.
    fn find_far_end(&self) -> Option<Coord> {
        let land_end = self
            .list_vertices()
            .filter_map(|vertex| Some((self.measure_distance_to_land(vertex)?, vertex)))
            .min_by(|a, b| a.0.total_cmp(&b.0))?
            .1;
        let mut candidates: Vec<Coord> = Vec::new();
        for line in &self.outline {
            if line.is_closed() {
                // The middle of a narrow head is a better target than its corners.
                candidates.extend(line.lines().map(|side| {
                    let is_head = measure_distance(side.start, side.end) <= MAX_PIER_HEAD_WIDTH_M;
                    let inset_m = MAX_PIER_HEAD_WIDTH_M / 2.0;
                    if is_head {
                        (side.start + side.end) / 2.0
                    } else {
                        interpolate_along(side.end, [&side.start], inset_m)
                    }
                }));
            } else {
                candidates.extend(line.0.first().into_iter().chain(line.0.last()));
            }
        }
        candidates.into_iter().max_by(|&a, &b| {
            measure_distance(a, land_end).total_cmp(&measure_distance(b, land_end))
        })
    }

    /// Paths on this pier, and other piers, are not land.
    fn measure_distance_to_land(&self, vertex: Coord) -> Option<f64> {
        let (point, ..) =
            self.list_network_points(vertex, MAX_OFF_PATH_M)
                .find(|&(_, midpoint, edge)| {
                    edge.profile.kind != WayKind::Pier
                        && !edge.profile.kind.is_area()
                        && !self.interior.contains(&midpoint)
                        && Euclidean.distance(&Point(midpoint), &self.outline) > OUTLINE_MARGIN_M
                })?;
        Some(measure_distance(vertex, point))
    }

    fn list_vertices(&self) -> impl Iterator<Item = Coord> {
        self.outline.iter().flat_map(LineString::coords).copied()
    }

    /// Returns the nearest point, the midpoint and the edge of each connected segment within
    /// `radius_m` of `origin`, nearest first.
    fn list_network_points(
        &self,
        origin: Coord,
        radius_m: f64,
    ) -> impl Iterator<Item = (Coord, Coord, &Edge)> {
        (self
            .graph
            .segments
            .nearest_neighbor_iter_with_distance_2(origin))
        .take(MAX_EXAMINED_SEGMENT_COUNT)
        .take_while(move |&(_, distance_2)| distance_2 <= radius_m * radius_m)
        .filter_map(move |(segment, _)| {
            let (line, edge) = (segment.geom(), self.graph.get_edge(segment.data.0));
            let is_connected = !self
                .graph
                .get_component(self.graph.get_component_id(edge.start))
                .is_fragment;
            is_connected.then(|| {
                (
                    line.nearest_point(&origin),
                    (line.from + line.to) / 2.0,
                    edge,
                )
            })
        })
    }
}

/// Returns evenly spaced points of `line`, from its first to its last.
#[expect(
    clippy::cast_possible_truncation,
    clippy::cast_sign_loss,
    reason = "the cast saturates"
)]
fn sample_line(line: &LineString) -> impl Iterator<Item = Coord> {
    let length_m = measure_length(&line.0);
    let step_count =
        ((length_m / OUTLINE_SAMPLE_SPACING_M) as u32).clamp(1, MAX_OUTLINE_SAMPLE_COUNT);
    (0..=step_count).filter_map(move |step| {
        Some(interpolate_along(
            *line.0.first()?,
            &line.0,
            length_m * f64::from(step) / f64::from(step_count),
        ))
    })
}
