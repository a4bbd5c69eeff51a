//! Selects the walk features of OpenStreetMap data.

use geo::{BoundingRect, LineString, Rect};
use rayon::prelude::*;
use rustc_hash::{FxHashMap, FxHashSet};

use super::access::{classify_way, is_barrier, is_blocking_node, is_pier};
use super::extract_areas::extract_areas;
use super::feature::{WalkFeature, Walkway, WayKind, WayNode, WayProfile};
use crate::osm::{ElementId, ElementType, OsmData, Position, Tags, Way, unwrap_longitude};

/// The walk features of one way or relation.
pub struct WalkElement {
    pub(super) id: ElementId,
    pub(super) features: Vec<WalkFeature>,
    pub(super) position: Position,
    /// Longitudes are continuous, so they can exceed ±180°.
    pub(super) bounds: Rect,
    pub(super) is_clipped: bool,
    /// For a clipped walkway, the ids of all its nodes, present or not.
    all_node_ids: Vec<i64>,
}

pub fn extract_walk_elements(data: &OsmData) -> Vec<WalkElement> {
    let blocked_ids: FxHashSet<i64> = data
        .tagged_nodes()
        .par_iter()
        .filter(|node| is_blocking_node(&node.tags))
        .map(|node| node.id)
        .collect();
    let areas = extract_areas(data);
    let area_ids: FxHashSet<ElementId> = areas.iter().map(|area| area.id).collect();
    let mut elements: Vec<WalkElement> = data
        .ways()
        .par_iter()
        .filter(|way| !area_ids.contains(&to_way_id(way)))
        .filter_map(|way| extract_line(data, way, &blocked_ids))
        .collect();
    elements.extend(areas);
    elements
}

pub(super) fn to_way_id(way: &Way) -> ElementId {
    ElementId {
        element_type: ElementType::Way,
        id: way.id,
    }
}

fn extract_line(data: &OsmData, way: &Way, blocked_ids: &FxHashSet<i64>) -> Option<WalkElement> {
    let profile = classify_way(&way.tags).or_else(|| {
        (is_pier(&way.tags) && !way.is_closed())
            .then_some(WayProfile::for_footway(WayKind::RestrictedPier))
    });
    if profile.is_none() && !is_barrier(&way.tags) {
        return None;
    }
    let find_node = |&id: &i64| {
        Some(WayNode {
            id,
            position: data.find_position(id)?,
            is_blocked: blocked_ids.contains(&id),
        })
    };
    let nodes: Vec<Option<WayNode>> = way.node_ids.iter().map(find_node).collect();
    let is_clipped = nodes.iter().any(Option::is_none);
    let features = split_at_gaps(&nodes).map(|nodes| match profile {
        Some(profile) => WalkFeature::Way(Walkway {
            profile,
            name: read_name(&way.tags),
            nodes,
        }),
        None => WalkFeature::Barrier(nodes.iter().map(|node| node.position).collect()),
    });
    let mut element = WalkElement::new(to_way_id(way), features.collect(), is_clipped)?;
    if is_clipped {
        element.all_node_ids = way.node_ids.to_vec();
    }
    Some(element)
}

/// A straight line over the nodes that an extract lacks would be an invented path.
fn split_at_gaps(nodes: &[Option<WayNode>]) -> impl Iterator<Item = Vec<WayNode>> {
    nodes
        .split(Option::is_none)
        .filter(|run| !run.is_empty())
        .map(|run| {
            let mut nodes = Vec::with_capacity(run.len());
            nodes.extend(run.iter().flatten());
            nodes
        })
}

pub(super) fn read_name(tags: &Tags) -> Option<String> {
    tags.get("name").map(str::to_owned)
}

impl WalkElement {
    pub(super) fn new(id: ElementId, features: Vec<WalkFeature>, is_clipped: bool) -> Option<Self> {
        let position = features.first()?.iter_positions().next()?;
        let reference_lon = position.to_coord().x;
        let coords = features
            .iter()
            .flat_map(WalkFeature::iter_positions)
            .map(|position| unwrap_longitude(position.to_coord(), reference_lon));
        let bounds = coords.collect::<LineString>().bounding_rect()?;
        Some(Self {
            id,
            features,
            position,
            bounds,
            is_clipped,
            all_node_ids: Vec::new(),
        })
    }

    pub(super) fn map_node_ids(&mut self, map_id: impl Fn(i64) -> i64) {
        let way_node_ids = self.features.iter_mut().flat_map(|feature| match feature {
            WalkFeature::Way(way) => way.nodes.as_mut_slice(),
            _ => &mut [],
        });
        for id in way_node_ids
            .map(|node| &mut node.id)
            .chain(&mut self.all_node_ids)
        {
            *id = map_id(*id);
        }
    }

    /// Fills the gaps of a clipped walkway with the nodes of another copy of it.
    pub(super) fn add_missing_nodes(&mut self, other_features: &[WalkFeature]) {
        let Some(WalkFeature::Way(way)) = self.features.first() else {
            return;
        };
        let known_nodes: FxHashMap<i64, WayNode> = (other_features.iter().chain(&self.features))
            .flat_map(|feature| match feature {
                WalkFeature::Way(way) => way.nodes.as_slice(),
                _ => &[],
            })
            .map(|&node| (node.id, node))
            .collect();
        let nodes: Vec<_> = self
            .all_node_ids
            .iter()
            .map(|id| known_nodes.get(id).copied())
            .collect();
        let features = split_at_gaps(&nodes).map(|nodes| {
            WalkFeature::Way(Walkway {
                profile: way.profile,
                name: way.name.clone(),
                nodes,
            })
        });
        if let Some(completed) = Self::new(self.id, features.collect(), true) {
            *self = completed;
        }
    }
}
