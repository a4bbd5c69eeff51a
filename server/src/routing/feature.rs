//! The map features that the walking graph is built from, as they are stored.

use serde::{Deserialize, Serialize};

use crate::osm::Position;

pub const FOOTWAY_COST_PERCENT: u16 = 100;

#[derive(Clone, Debug, Serialize, Deserialize)]
pub enum WalkFeature {
    Way(Walkway),
    Area(WalkArea),
    /// A fence or wall. It obstructs only movement off the mapped ways.
    Barrier(Vec<Position>),
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Walkway {
    pub profile: WayProfile,
    pub name: Option<String>,
    pub nodes: Vec<WayNode>,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct WayNode {
    /// Ways connect only where they share an id.
    pub id: i64,
    pub position: Position,
    /// Pedestrians cannot pass it, as at a locked gate.
    pub is_blocked: bool,
}

/// A polygon that can be crossed in any direction.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct WalkArea {
    pub profile: WayProfile,
    pub name: Option<String>,
    /// The closed outer ring, then the holes.
    pub rings: Vec<Vec<Position>>,
}

impl WalkFeature {
    pub fn is_restricted(&self) -> bool {
        matches!(self, Self::Way(way) if way.profile.kind == WayKind::RestrictedPier)
    }

    pub fn iter_positions(&self) -> Box<dyn Iterator<Item = Position> + '_> {
        match self {
            Self::Way(way) => Box::new(way.nodes.iter().map(|node| node.position)),
            Self::Area(area) => Box::new(area.rings.iter().flatten().copied()),
            Self::Barrier(positions) => Box::new(positions.iter().copied()),
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub struct WayProfile {
    pub kind: WayKind,
    /// Cost of one metre, where a footway is 100. Never below 100, which keeps the
    /// straight-line distance a lower bound of the cost.
    pub cost_percent: u16,
    pub direction: Direction,
    /// The OSM `layer`; 0 at ground level.
    pub layer: i8,
    /// In a tunnel or indoors, where a route neither starts nor ends.
    pub is_enclosed: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub enum WayKind {
    Path,
    /// Takes the name of the street beside it.
    Sidewalk,
    Pier,
    Street,
    /// Carries through traffic, so a square that it runs over is not crossed freely.
    MainRoad,
    /// A surface mapped as being for pedestrians.
    PedestrianArea,
    /// A `place=square` that says nothing of its surface.
    Square,
    PierArea,
    /// Closed to the public. It is a dead end that counts as off the path, and serves only to
    /// lead towards its tip from the right shore.
    RestrictedPier,
}

impl WayKind {
    pub fn is_road(self) -> bool {
        matches!(self, Self::Street | Self::MainRoad)
    }

    pub fn is_area(self) -> bool {
        matches!(self, Self::PedestrianArea | Self::Square | Self::PierArea)
    }

    pub fn is_pier(self) -> bool {
        matches!(self, Self::Pier | Self::PierArea | Self::RestrictedPier)
    }
}

/// The permitted walking direction, relative to the order of the nodes.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub enum Direction {
    Both,
    Forward,
    Backward,
}

impl Direction {
    pub fn allows(self, is_forward: bool) -> bool {
        match self {
            Self::Both => true,
            Self::Forward => is_forward,
            Self::Backward => !is_forward,
        }
    }
}

impl WayProfile {
    /// A two-way footway at ground level.
    pub const fn for_footway(kind: WayKind) -> Self {
        Self {
            kind,
            cost_percent: FOOTWAY_COST_PERCENT,
            direction: Direction::Both,
            layer: 0,
            is_enclosed: false,
        }
    }

    /// Returns the cost of walking `length_m`, in centimetres of footway.
    pub fn compute_cost(self, length_m: f64) -> u32 {
        to_cost(length_m * f64::from(self.cost_percent) / 100.0)
    }
}

/// Converts metres of footway to the integer cost that the search needs.
#[expect(
    clippy::cast_possible_truncation,
    clippy::cast_sign_loss,
    reason = "the cast saturates"
)]
pub fn to_cost(length_m: f64) -> u32 {
    (length_m * 100.0) as u32
}
