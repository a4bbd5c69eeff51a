//! Merges the elements that stand for one landmark.

use std::cmp::Reverse;

use geo::{Contains, Distance, Euclidean};
use rustc_hash::FxHashMap;

use super::feature_type::{self as types, Form};
use super::{Landmark, candidates, footprint, names};
use crate::coverage::Cell;
use crate::osm::Shape;
use crate::places::model::PlaceCategory;
use crate::projection::Projection;

/// The largest gap between two elements with the same name.
const NAME_MATCH_DISTANCE_M: f64 = 30.0;
/// The same for a node, which is often placed roughly, and for a shared Wikidata item.
const LOOSE_MATCH_DISTANCE_M: f64 = 120.0;
const TOUCHING_DISTANCE_M: f64 = 1.0;
/// A smaller landmark lies within one cell of its centre, so only those cells are searched.
const MAX_LOCAL_AREA_M2: f64 = 20_000.0;

/// Landmarks are compared only if they share a key. The cell keeps the thousands of "War
/// Memorial"s of a country apart; it is `None` for the keys of large landmarks.
type MatchKey = (String, Option<Cell>);

/// Of duplicates, the element with the most telling geometry keeps its id.
pub fn merge_duplicates(mut candidates: Vec<Landmark>) -> Vec<Landmark> {
    candidates.sort_by_key(rank_landmark);
    let mut landmarks: Vec<Landmark> = Vec::with_capacity(candidates.len());
    let mut indexes_by_key: FxHashMap<MatchKey, Vec<usize>> = FxHashMap::default();
    for candidate in join_segments(candidates) {
        let labels = list_labels(&candidate);
        let cells = Cell::containing(candidate.center).list_neighborhood();
        let original_index = cells
            .map(Some)
            .chain([None])
            .flat_map(|cell| labels.iter().map(move |label| (label.clone(), cell)))
            .filter_map(|key| indexes_by_key.get(&key))
            .flatten()
            .copied()
            .filter(|&index| is_duplicate(&landmarks[index], &candidate))
            .min();
        if let Some(index) = original_index {
            absorb_duplicate(&mut landmarks[index], candidate);
        } else {
            let cell = (candidate.area_m2 <= MAX_LOCAL_AREA_M2)
                .then(|| Cell::containing(candidate.center));
            for label in labels {
                let indexes = indexes_by_key.entry((label, cell)).or_default();
                indexes.push(landmarks.len());
            }
            landmarks.push(candidate);
        }
    }
    landmarks
}

/// Outlines before lines before nodes; a structure before its grounds; then the larger.
fn rank_landmark(landmark: &Landmark) -> impl Ord + use<> {
    let shape_rank = match landmark.shape {
        Shape::Area(_) => 0,
        Shape::Line(_) => 1,
        Shape::Point(_) => 2,
    };
    (
        shape_rank,
        is_grounds(landmark),
        Reverse(landmark.area_m2.to_bits()),
        !landmark.tags.has("wikidata"),
        landmark.id,
    )
}

fn is_grounds(landmark: &Landmark) -> bool {
    let is_precinct =
        landmark.feature_type.category == PlaceCategory::Building && !landmark.tags.has("building");
    landmark.feature_type.form == Form::Ground || is_precinct
}

/// Joins the ways of a bridge, wall or pier, which mappers split wherever a tag changes.
fn join_segments(candidates: Vec<Landmark>) -> Vec<Landmark> {
    let mut landmarks = Vec::with_capacity(candidates.len());
    let mut segments_by_name: FxHashMap<String, Vec<Landmark>> = FxHashMap::default();
    for candidate in candidates {
        if matches!(candidate.shape, Shape::Line(_)) {
            let name = names::normalize_name(&candidate.name);
            segments_by_name.entry(name).or_default().push(candidate);
        } else {
            landmarks.push(candidate);
        }
    }
    for mut segments in segments_by_name.into_values() {
        while !segments.is_empty() {
            let mut chain = vec![segments.remove(0)];
            let mut index = 0;
            while index < chain.len() {
                let adjacent: Vec<Landmark> = segments
                    .extract_if(.., |other| is_duplicate(&chain[index], other))
                    .collect();
                chain.extend(adjacent);
                index += 1;
            }
            let lines = candidates::join_lines(chain.iter().map(|segment| &segment.shape));
            let mut joined = chain.remove(0);
            if let Some(lines) = lines.filter(|_| !chain.is_empty()) {
                joined.set_shape(Shape::Line(lines));
            }
            for segment in chain {
                joined.is_clipped |= segment.is_clipped;
                absorb_duplicate(&mut joined, segment);
            }
            landmarks.push(joined);
        }
    }
    landmarks.sort_by_key(rank_landmark);
    landmarks
}

fn list_names(landmark: &Landmark) -> impl Iterator<Item = String> {
    let other_names = ["name:en", "official_name", "alt_name"]
        .into_iter()
        .filter_map(|key| landmark.tags.get(key));
    std::iter::once(landmark.name.as_str())
        .chain(other_names)
        .map(names::normalize_name)
        .filter(|name| !name.is_empty())
}

fn list_labels(landmark: &Landmark) -> Vec<String> {
    let item = landmark.tags.get("wikidata").map(str::to_owned);
    let bridge_label =
        (landmark.feature_type == types::BRIDGE).then(|| types::BRIDGE.label.to_owned());
    let mut labels: Vec<String> = list_names(landmark)
        .chain(item)
        .chain(bridge_label)
        .collect();
    labels.sort_unstable();
    labels.dedup();
    labels
}

/// `candidate` ranks after `original`.
fn is_duplicate(original: &Landmark, candidate: &Landmark) -> bool {
    let Some(max_distance_m) = choose_match_distance_m(original, candidate) else {
        return is_road_on_bridge(original, candidate);
    };
    let projection = Projection::new(candidate.center);
    let [a, b] = [original, candidate].map(|l| footprint::project_shape(&l.shape, &projection));
    Euclidean.distance(&a, &b) <= max_distance_m
}

/// Returns `None` if the two are different things however near they are.
fn choose_match_distance_m(original: &Landmark, candidate: &Landmark) -> Option<f64> {
    let has_same_name = list_names(original).any(|a| list_names(candidate).any(|b| a == b));
    let [a, b] = [original.feature_type, candidate.feature_type];
    match (
        original.tags.get("wikidata"),
        candidate.tags.get("wikidata"),
    ) {
        (Some(item), Some(other_item)) if item != other_item => None,
        (Some(_), Some(_)) => {
            // A museum and its garden can share an item, and remain two things to point at.
            let is_marker = candidate.is_node() && (a.category == b.category || b.is_generic());
            if has_same_name || is_marker || (a == b && a.form == Form::Linear) {
                Some(LOOSE_MATCH_DISTANCE_M)
            } else {
                (a == b).then_some(TOUCHING_DISTANCE_M)
            }
        }
        _ if !has_same_name || is_namesake(original, candidate) => None,
        _ if candidate.is_node() && !b.is_exhibit() => Some(LOOSE_MATCH_DISTANCE_M),
        _ => Some(NAME_MATCH_DISTANCE_M),
    }
}

/// A bridge's outline and its road often have different forms of the name.
fn is_road_on_bridge(original: &Landmark, candidate: &Landmark) -> bool {
    original.feature_type == types::BRIDGE
        && candidate.feature_type == types::BRIDGE
        && matches!(candidate.shape, Shape::Line(_))
        && matches!(&original.shape, Shape::Area(outline) if outline.contains(&candidate.center))
}

/// A saint's statue beside the saint's church, or the square that is named after the church.
fn is_namesake(original: &Landmark, candidate: &Landmark) -> bool {
    let is_pair = |a: &Landmark, b: &Landmark| {
        let is_statue = a.feature_type.is_exhibit() && a.tags.has_value("tourism", &["artwork"]);
        let is_square = a.feature_type.category == PlaceCategory::Square;
        (is_statue || is_square) && b.feature_type.category == PlaceCategory::Building
    };
    is_pair(original, candidate) || is_pair(candidate, original)
}

fn absorb_duplicate(original: &mut Landmark, duplicate: Landmark) {
    // Two outlines of one kind are parts, such as the halves of a park that a street divides.
    if matches!(
        (&original.shape, &duplicate.shape),
        (Shape::Area(_), Shape::Area(_))
    ) && is_grounds(original) == is_grounds(&duplicate)
        && let Some(union) =
            footprint::unite_shapes(&[original.shape.clone(), duplicate.shape], 0.0)
    {
        original.set_shape(Shape::Area(union));
    }
    // A monument's node in a park of the same name says that the park is the monument.
    let is_monument_grounds = original.feature_type.category == PlaceCategory::Park
        && matches!(
            duplicate.feature_type.category,
            PlaceCategory::Monument | PlaceCategory::Fort
        );
    let is_more_specific = original.feature_type.is_generic()
        && duplicate.feature_type.form == Form::Solid
        && !duplicate.feature_type.is_generic();
    if is_monument_grounds || is_more_specific {
        original.feature_type = duplicate.feature_type;
    }
    let new_tags = duplicate
        .tags
        .iter()
        .filter(|&(key, _)| original.tags.get(key).is_none() && key != "building");
    original.tags = original.tags.iter().chain(new_tags).collect();
    if original.feature_type.form != Form::Ground {
        original.height_m = original.height_m.or(duplicate.height_m);
    }
    original.merged_ids.push(duplicate.id);
    original.merged_ids.extend(duplicate.merged_ids);
}
