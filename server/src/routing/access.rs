//! Reads from OpenStreetMap tags where pedestrians may walk, and at what cost.

use super::feature::{Direction, FOOTWAY_COST_PERCENT, WayKind, WayProfile};
use crate::osm::Tags;

/// The surface of a bare `place=square` is unknown, so a mapped way across it is preferred.
const SQUARE_COST_PERCENT: u16 = 115;
const ROAD_WITH_SIDEWALK_COST_PERCENT: u16 = 105;
/// Added where the sidewalk is a way of its own, or the way is meant for visitors only.
const DISCOURAGED_COST_PERCENT: u16 = 30;

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Access {
    Denied,
    Discouraged,
    Allowed,
}

/// Returns how a way is walked along, or `None` if it is not open to pedestrians.
pub fn classify_way(tags: &Tags) -> Option<WayProfile> {
    let (kind, mut cost_percent) = classify_highway(tags)?;
    let is_mountaineering = tags
        .get("sac_scale")
        .is_some_and(|scale| !["strolling", "hiking"].contains(&scale));
    if is_mountaineering || (tags.has("motorroad") && !is_foot_allowed(tags)) {
        return None;
    }
    if kind.is_road() {
        if has_sidewalk_value(tags, &["both", "left", "right", "yes"]) {
            cost_percent = cost_percent.min(ROAD_WITH_SIDEWALK_COST_PERCENT);
        } else if has_sidewalk_value(tags, &["separate"]) {
            cost_percent += DISCOURAGED_COST_PERCENT;
        }
    }
    build_profile(tags, kind, cost_percent)
}

/// Returns how a closed way or multipolygon is crossed, or `None` if it is no walkable area.
pub fn classify_area(tags: &Tags) -> Option<WayProfile> {
    let is_pedestrian = tags.has_value("highway", &["pedestrian", "footway", "path"]);
    let is_tagged_as_area = || tags.has("area") || tags.has_value("type", &["multipolygon"]);
    let (kind, cost_percent) = if is_pier(tags) {
        (WayKind::PierArea, FOOTWAY_COST_PERCENT)
    } else if is_pedestrian && is_tagged_as_area() {
        (WayKind::PedestrianArea, FOOTWAY_COST_PERCENT)
    } else if tags.has_value("place", &["square"])
        && !tags.has_value("leisure", &["park"])
        && (is_pedestrian || !tags.has("highway"))
    {
        (WayKind::Square, SQUARE_COST_PERCENT)
    } else {
        return None;
    };
    if is_obstacle(tags) || tags.has_value("area", &["no"]) {
        return None;
    }
    build_profile(tags, kind, cost_percent)
}

/// Whether a node stops pedestrians. A gate lets them pass unless its tags say otherwise.
pub fn is_blocking_node(tags: &Tags) -> bool {
    if !tags.has("barrier") && !tags.has("entrance") {
        return false;
    }
    tags.has_value("locked", &["yes"]) && !is_foot_allowed(tags)
        || match read_access(tags) {
            Some(access) => access == Access::Denied,
            None => is_barrier(tags),
        }
}

/// Whether a line cannot be stepped over.
pub fn is_barrier(tags: &Tags) -> bool {
    tags.has_value(
        "barrier",
        &["city_wall", "fence", "hedge", "retaining_wall", "wall"],
    )
}

/// Whether a closed way must be walked around where it stands on a square.
pub fn is_obstacle(tags: &Tags) -> bool {
    tags.get("building")
        .is_some_and(|value| !["no", "roof"].contains(&value))
        && !is_enclosed(tags)
        || tags.has_value("amenity", &["fountain"])
        || tags.has_value("natural", &["water"])
        || tags.has_value("landuse", &["flowerbed", "grass"])
        || tags.has_value("leisure", &["garden", "swimming_pool"])
}

pub fn is_pier(tags: &Tags) -> bool {
    tags.has_value("man_made", &["pier"])
}

fn classify_highway(tags: &Tags) -> Option<(WayKind, u16)> {
    if is_pier(tags) {
        return Some((WayKind::Pier, FOOTWAY_COST_PERCENT));
    }
    let highway = tags
        .get("highway")
        .or_else(|| tags.get("railway").filter(|&value| value == "platform"))?;
    Some(match highway.strip_suffix("_link").unwrap_or(highway) {
        "footway" if tags.has_value("footway", &["sidewalk"]) => {
            (WayKind::Sidewalk, FOOTWAY_COST_PERCENT)
        }
        "footway" | "pedestrian" | "path" | "platform" => (WayKind::Path, FOOTWAY_COST_PERCENT),
        "cycleway" | "bridleway" if is_foot_allowed(tags) => (WayKind::Path, FOOTWAY_COST_PERCENT),
        "track" => (WayKind::Path, 105),
        "steps" | "corridor" | "elevator" => (WayKind::Path, 120),
        // Whether pedestrians may use these without a tag depends on the country.
        "cycleway" | "bridleway" => (WayKind::Path, 140),
        "living_street" => (WayKind::Street, FOOTWAY_COST_PERCENT),
        "residential" => (WayKind::Street, 105),
        "service" | "unclassified" | "road" => (WayKind::Street, 110),
        "tertiary" => (WayKind::MainRoad, 115),
        "secondary" => (WayKind::MainRoad, 120),
        "primary" => (WayKind::MainRoad, 130),
        "trunk" => (WayKind::MainRoad, 170),
        "motorway" | "busway" if is_foot_allowed(tags) => (WayKind::MainRoad, 170),
        _ => return None,
    })
}

fn build_profile(tags: &Tags, kind: WayKind, base_cost_percent: u16) -> Option<WayProfile> {
    let cost_percent = match read_access(tags) {
        Some(Access::Denied) => return None,
        Some(Access::Discouraged) => base_cost_percent + DISCOURAGED_COST_PERCENT,
        Some(Access::Allowed) | None => base_cost_percent,
    };
    let layer = tags.get("layer").and_then(|layer| layer.parse().ok());
    Some(WayProfile {
        kind,
        cost_percent,
        direction: read_direction(tags, kind),
        layer: layer.unwrap_or(i8::from(tags.has("bridge"))),
        is_enclosed: is_enclosed(tags),
    })
}

/// `foot` overrides `access`. Of several values, the most permissive applies.
fn read_access(tags: &Tags) -> Option<Access> {
    ["foot", "access"]
        .into_iter()
        .find_map(|key| tags.get(key)?.split(';').filter_map(parse_access).max())
}

fn parse_access(value: &str) -> Option<Access> {
    match value.trim() {
        "yes" | "designated" | "official" | "permissive" | "public" => Some(Access::Allowed),
        "customers" | "destination" | "discouraged" | "use_sidepath" => Some(Access::Discouraged),
        "no" | "private" | "agricultural" | "delivery" | "emergency" | "forestry" | "military"
        | "permit" | "restricted" => Some(Access::Denied),
        _ => None,
    }
}

fn is_foot_allowed(tags: &Tags) -> bool {
    tags.get("foot").and_then(parse_access) == Some(Access::Allowed)
}

fn has_sidewalk_value(tags: &Tags, values: &[&str]) -> bool {
    [
        "sidewalk",
        "sidewalk:both",
        "sidewalk:left",
        "sidewalk:right",
    ]
    .iter()
    .any(|key| tags.has_value(key, values))
}

/// A plain `oneway` concerns vehicles, except on steps, which have none.
fn read_direction(tags: &Tags, kind: WayKind) -> Direction {
    let steps_value = || {
        tags.get("oneway")
            .filter(|_| tags.has_value("highway", &["steps"]))
    };
    match (
        tags.get("oneway:foot").or_else(steps_value),
        tags.get("conveying"),
    ) {
        _ if kind.is_area() => Direction::Both,
        (Some("yes"), _) | (None, Some("forward")) => Direction::Forward,
        (Some("-1"), _) | (None, Some("backward")) => Direction::Backward,
        _ => Direction::Both,
    }
}

/// A passage through a building is at street level, so it does not count.
fn is_enclosed(tags: &Tags) -> bool {
    tags.get("tunnel")
        .is_some_and(|value| !["no", "building_passage"].contains(&value))
        || tags.has("indoor")
        || tags.has_value("highway", &["corridor", "elevator"])
        || tags.has_value("location", &["underground"])
        || tags
            .get("level")
            .is_some_and(|level| level.starts_with('-'))
}
