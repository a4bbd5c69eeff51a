//! Straight-line movement across a square.

use geo::{Coord, CoordsIter, Intersects, Line, LinesIter, Polygon};
use rstar::{RTree, RTreeObject};

use super::VertexId;
use crate::routing::plane::trim_segment;

/// A crossing may touch the outline this close to its ends, since the ends lie on it.
const END_TOLERANCE_M: f64 = 0.05;
/// A point this far outside the outline counts as on the surface.
pub const OUTLINE_TOLERANCE_M: f64 = 0.12;

/// A projected polygon, with the fences and walls that stand on it.
pub struct Surface {
    polygon: Polygon,
    obstacles: RTree<Line>,
}

/// A point at which a crossing can start or end.
#[derive(Clone, Copy)]
pub struct Waypoint {
    pub vertex_id: VertexId,
    pub position: Coord,
    /// For a corner that no way leads to, its neighbours on the outline.
    pub corner_neighbors: Option<[Coord; 2]>,
}

impl Surface {
    pub fn new(polygon: Polygon, barriers: &RTree<Line>) -> Self {
        let nearby_barriers = barriers.locate_in_envelope_intersecting(polygon.envelope());
        let obstacles = polygon
            .lines_iter()
            .chain(nearby_barriers.copied())
            .collect();
        Self {
            obstacles: RTree::bulk_load(obstacles),
            polygon,
        }
    }

    /// The outline counts as inside.
    pub fn contains(&self, point: Coord) -> bool {
        self.polygon.intersects(&point)
    }

    /// Returns `point` or a point just beside it that is on the surface and clear of the
    /// outline, since no crossing can run along the outline itself.
    pub fn find_clear_point(&self, point: Coord) -> Option<Coord> {
        if !self.has_obstacle_near(point, OUTLINE_TOLERANCE_M) {
            return self.contains(point).then_some(point);
        }
        let offsets = [(1.0, 0.0), (0.0, 1.0), (-1.0, 0.0), (0.0, -1.0)];
        offsets
            .into_iter()
            .map(|offset| point + Coord::from(offset) * 2.0 * OUTLINE_TOLERANCE_M)
            .find(|&candidate| {
                !self.has_obstacle_near(candidate, END_TOLERANCE_M) && self.contains(candidate)
            })
    }

    fn has_obstacle_near(&self, point: Coord, distance_m: f64) -> bool {
        self.obstacles
            .locate_within_distance(point.into(), distance_m * distance_m)
            .next()
            .is_some()
    }

    pub fn overlaps(&self, line: Line) -> bool {
        self.polygon.intersects(&line)
    }

    /// Whether the straight line between two points of the surface stays on it, unobstructed.
    pub fn can_cross(&self, start: Coord, end: Coord) -> bool {
        let Some(line) = trim_segment(start, end, END_TOLERANCE_M) else {
            return true;
        };
        !crosses_any(&self.obstacles, line) && self.contains((start + end) / 2.0)
    }

    /// Returns those of `waypoints` that a shortest route from `origin` may head for.
    pub fn list_visible<'a>(
        &'a self,
        origin: Coord,
        waypoints: &'a [Waypoint],
    ) -> impl Iterator<Item = &'a Waypoint> {
        waypoints.iter().filter(move |waypoint| {
            waypoint.is_tangent_towards(origin) && self.can_cross(origin, waypoint.position)
        })
    }

    /// Returns the pairs of `waypoints` between which a shortest route may cross the surface.
    pub fn find_crossings<'a>(
        &self,
        waypoints: &'a [Waypoint],
    ) -> Vec<(&'a Waypoint, &'a Waypoint)> {
        let mut crossings = Vec::new();
        for (index, first) in waypoints.iter().enumerate() {
            for second in &waypoints[index + 1..] {
                if first.is_tangent_towards(second.position)
                    && second.is_tangent_towards(first.position)
                    && self.can_cross(first.position, second.position)
                {
                    crossings.push((first, second));
                }
            }
        }
        crossings
    }

    pub fn estimate_heap_bytes(&self) -> usize {
        (self.polygon.coords_count() + 6 * self.obstacles.size()) * size_of::<Coord>()
    }
}

impl Waypoint {
    /// A shortest route passes a corner only on a line that has the obstacle to one side.
    fn is_tangent_towards(&self, target: Coord) -> bool {
        self.corner_neighbors.is_none_or(|neighbors| {
            let direction = target - self.position;
            let [before, after] = neighbors.map(|neighbor| {
                let offset = neighbor - self.position;
                direction.x * offset.y - direction.y * offset.x
            });
            before * after >= 0.0
        })
    }
}

pub fn crosses_any(obstacles: &RTree<Line>, line: Line) -> bool {
    obstacles
        .locate_in_envelope_intersecting(line.envelope())
        .any(|obstacle| obstacle.intersects(&line))
}
