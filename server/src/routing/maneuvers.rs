//! Turns a path into the instructions that a pedestrian needs.

use geo::Coord;

use super::feature::WayKind;
use super::graph::{Graph, NameId};
use super::model::{Maneuver, ManeuverType};
use super::plane::{interpolate_along, measure_distance, measure_length, measure_turn};
use super::search::{Leg, Path};
use super::sidewalk::find_parallel_street;

/// Directions are measured over this distance, which evens out kerbs and mapping noise.
const HEADING_DISTANCE_M: f64 = 12.0;
/// Turns that follow each other within this distance are one maneuver, as at a street crossing.
const MERGE_GAP_M: f64 = 15.0;
const MAX_MERGED_SPAN_M: f64 = 40.0;
/// A turn this close to either end of the path comes from snapping.
const END_MARGIN_M: f64 = 4.0;

const MIN_FORK_DEG: f64 = 15.0;
const MIN_TURN_DEG: f64 = 35.0;
const MAX_SLIGHT_DEG: f64 = 50.0;
const MAX_REGULAR_DEG: f64 = 130.0;
const MAX_SHARP_DEG: f64 = 165.0;
/// A street that keeps its name and has no straighter branch may bend this much unannounced.
const MAX_BEND_DEG: f64 = 65.0;
const MAX_U_TURN_WIDTH_M: f64 = 4.0;

const SLIGHT_TURNS: [ManeuverType; 2] = [ManeuverType::SlightLeft, ManeuverType::SlightRight];
const REGULAR_TURNS: [ManeuverType; 2] = [ManeuverType::Left, ManeuverType::Right];
const SHARP_TURNS: [ManeuverType; 2] = [ManeuverType::SharpLeft, ManeuverType::SharpRight];

/// A street's name is looked up this far after the turn, beyond a crossing.
const NAME_LOOKAHEAD_M: f64 = 25.0;

/// Changes of direction in quick succession, from the start of one leg to that of another.
struct Turn {
    first_leg: usize,
    last_leg: usize,
    choice: Choice,
}

/// What a pedestrian has to decide at a change of direction, in ascending importance.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Choice {
    /// The path only bends, or the way ahead is obvious.
    Bend,
    Junction,
    /// Another branch is about as straight, so even a small angle is announced.
    Fork,
}

struct Describer<'a> {
    graph: &'a Graph,
    path: &'a Path,
    /// The distance from the start of the path to the start of each leg, then the total.
    offsets_m: Vec<f64>,
}

/// Returns the departure and the turns of `path`. A `route_index` counts from the point before
/// the path, which is where the walk starts.
pub fn list_maneuvers(graph: &Graph, path: &Path) -> Vec<Maneuver> {
    let describer = Describer::new(graph, path);
    let turns: Vec<_> = describer
        .list_turns()
        .into_iter()
        .filter_map(|turn| Some((describer.classify(&turn)?, turn)))
        .collect();
    let find_name = |leg_index, next_turn_index: usize| {
        let end_leg = turns
            .get(next_turn_index)
            .map_or(path.legs.len(), |(_, next)| next.first_leg);
        describer
            .find_street_name(leg_index, end_leg)
            .map(|name_id| graph.get_name(name_id).to_owned())
    };
    let mut maneuvers = vec![Maneuver {
        route_index: 0,
        maneuver_type: ManeuverType::Depart,
        street_name: find_name(0, 0),
    }];
    maneuvers.extend(
        turns
            .iter()
            .enumerate()
            .map(|(index, (maneuver_type, turn))| Maneuver {
                route_index: path.legs[turn.first_leg].point_index + 1,
                maneuver_type: *maneuver_type,
                street_name: find_name(turn.last_leg, index + 1),
            }),
    );
    maneuvers
}

impl<'a> Describer<'a> {
    fn new(graph: &'a Graph, path: &'a Path) -> Self {
        let mut offsets_m = vec![0.0];
        for (index, leg) in path.legs.iter().enumerate() {
            let last_index = path
                .legs
                .get(index + 1)
                .map_or(path.points.len() - 1, |next| next.point_index);
            offsets_m.push(
                offsets_m[index] + measure_length(&path.points[leg.point_index..=last_index]),
            );
        }
        Self {
            graph,
            path,
            offsets_m,
        }
    }

    fn list_turns(&self) -> Vec<Turn> {
        let total_m = self.offsets_m[self.path.legs.len()];
        let mut turns: Vec<Turn> = Vec::new();
        for leg_index in 1..self.path.legs.len() {
            let offset_m = self.offsets_m[leg_index];
            if offset_m < END_MARGIN_M || offset_m > total_m - END_MARGIN_M {
                continue;
            }
            let Some(choice) = self.find_choice(leg_index) else {
                continue;
            };
            match turns.last_mut() {
                Some(previous)
                    if offset_m - self.offsets_m[previous.last_leg] < MERGE_GAP_M
                        && offset_m - self.offsets_m[previous.first_leg] < MAX_MERGED_SPAN_M =>
                {
                    previous.last_leg = leg_index;
                    previous.choice = previous.choice.max(choice);
                }
                _ => turns.push(Turn {
                    first_leg: leg_index,
                    last_leg: leg_index,
                    choice,
                }),
            }
        }
        turns
    }

    /// Returns `None` where the path goes straight on.
    fn find_choice(&self, leg_index: usize) -> Option<Choice> {
        let (previous, leg) = (&self.path.legs[leg_index - 1], &self.path.legs[leg_index]);
        let incoming = self.get_incoming(leg);
        let turn_deg = measure_turn(incoming, self.get_outgoing(leg)).abs();
        if turn_deg < MIN_FORK_DEG {
            return None;
        }
        let straightest_branch_deg = self
            .list_branches(previous, leg)
            .map(|branch| measure_turn(incoming, branch).abs())
            .min_by(f64::total_cmp);
        let is_same_street = previous.name_id == leg.name_id;
        let keeps_name = is_same_street && leg.name_id.is_some();
        match straightest_branch_deg {
            Some(branch_deg)
                if branch_deg < turn_deg || (branch_deg < MIN_TURN_DEG && !keeps_name) =>
            {
                Some(Choice::Fork)
            }
            _ if turn_deg < MIN_TURN_DEG => None,
            // An open square has no edge to follow.
            _ if leg.profile.kind.is_area() || !is_same_street => Some(Choice::Junction),
            Some(_) if turn_deg > MAX_BEND_DEG => Some(Choice::Junction),
            _ => Some(Choice::Bend),
        }
    }

    /// Returns the directions of the ways that the path does not take at the start of `leg`.
    fn list_branches(&self, previous: &Leg, leg: &Leg) -> impl Iterator<Item = Coord> {
        let links = leg.vertex_id.map_or(&[][..], |id| self.graph.get_links(id));
        let origin = self.path.points[leg.point_index];
        let is_taken = move |edge_id| [previous.edge_id, leg.edge_id].contains(&Some(edge_id));
        links
            .iter()
            .filter(move |link| !is_taken(link.edge_id))
            .filter_map(move |link| {
                let edge = self.graph.get_edge(link.edge_id);
                let points = self.graph.get_points(edge);
                let ahead = match edge.end == link.target {
                    _ if edge.profile.kind.is_area() => return None,
                    true => interpolate_along(origin, points, HEADING_DISTANCE_M),
                    false => interpolate_along(origin, points.iter().rev(), HEADING_DISTANCE_M),
                };
                Some(ahead - origin)
            })
    }

    /// Returns `None` for a bend, and for changes of direction that cancel out.
    fn classify(&self, turn: &Turn) -> Option<ManeuverType> {
        let (first, last) = (
            &self.path.legs[turn.first_leg],
            &self.path.legs[turn.last_leg],
        );
        let incoming = self.get_incoming(first);
        let turn_deg = measure_turn(incoming, self.get_outgoing(last));
        // How far the turn moves the pedestrian to the right of the line of approach.
        let shift = self.path.points[last.point_index] - self.path.points[first.point_index];
        let sidestep_m = measure_distance(Coord::zero(), shift)
            * measure_turn(incoming, shift).to_radians().sin();
        let is_single_fork = turn.choice == Choice::Fork && turn.first_leg == turn.last_leg;
        let (side, [left, right]) = match turn_deg.abs() {
            _ if turn.choice == Choice::Bend => return None,
            angle if angle < MIN_TURN_DEG && sidestep_m.abs() > MERGE_GAP_M => {
                (sidestep_m, SLIGHT_TURNS)
            }
            angle if angle < MIN_TURN_DEG && !is_single_fork => return None,
            angle if angle < MAX_SLIGHT_DEG => (turn_deg, SLIGHT_TURNS),
            angle if angle < MAX_REGULAR_DEG => (turn_deg, REGULAR_TURNS),
            // Crossing a street to go back on its other side is not turning on the spot.
            _ if sidestep_m.abs() > MAX_U_TURN_WIDTH_M => (sidestep_m, SHARP_TURNS),
            angle if angle < MAX_SHARP_DEG => (turn_deg, SHARP_TURNS),
            _ => return Some(ManeuverType::UTurn),
        };
        Some(if side < 0.0 { left } else { right })
    }

    fn get_incoming(&self, leg: &Leg) -> Coord {
        let origin = self.path.points[leg.point_index];
        origin
            - interpolate_along(
                origin,
                self.path.points[..leg.point_index].iter().rev(),
                HEADING_DISTANCE_M,
            )
    }

    fn get_outgoing(&self, leg: &Leg) -> Coord {
        let origin = self.path.points[leg.point_index];
        interpolate_along(
            origin,
            &self.path.points[leg.point_index..],
            HEADING_DISTANCE_M,
        ) - origin
    }

    /// Returns the first name among the legs shortly after the start of `first_leg`.
    fn find_street_name(&self, first_leg: usize, end_leg: usize) -> Option<NameId> {
        let limit_m = self.offsets_m[first_leg] + NAME_LOOKAHEAD_M;
        (first_leg..end_leg)
            .take_while(|&index| self.offsets_m[index] <= limit_m)
            .find_map(|index| {
                let leg = &self.path.legs[index];
                let length_m = self.offsets_m[index + 1] - self.offsets_m[index];
                // A short stub of the street being left must not name the next one.
                let is_stub = length_m < END_MARGIN_M && index + 1 < end_leg;
                match leg.name_id {
                    _ if is_stub => None,
                    None if leg.profile.kind == WayKind::Sidewalk => find_parallel_street(
                        self.graph,
                        &self.path.points[leg.point_index..],
                        length_m,
                    ),
                    name_id => name_id,
                }
            })
    }
}
