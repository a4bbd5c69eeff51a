//! Relates landmarks to the buildings that they lie in, and to the building parts on them.

use geo::{
    Area, BoundingRect, Contains, Coord, Distance, Euclidean, InteriorPoint, MapCoords, Point,
    Polygon,
};
use rayon::prelude::*;
use rstar::primitives::{GeomWithData, Rectangle};
use rstar::{AABB, RTree};
use rustc_hash::{FxHashMap, FxHashSet};

use super::buildings::Building;
use super::feature_type::{self as types, Form};
use super::{Landmark, classify};
use crate::osm::{Assembled, ElementId, Shape, Tags};
use crate::places::model::{PlaceCategory, PlaceKind};
use crate::projection::Projection;

/// A statue nearer to the outline than this stands on the facade.
const MIN_INDOOR_DEPTH_M: f64 = 5.0;
/// A notable node in a larger building is one of its tenants.
const MAX_NOTABLE_HOST_AREA_M2: f64 = 10_000.0;
/// Any other node is a tenant in a building that is this many times wider than its type.
const MAX_HOST_WIDTH_RATIO: f64 = 2.0;
/// An unnamed structure is a landmark from this height, if it is also slender.
const MIN_SPIRE_HEIGHT_M: f64 = 80.0;
const MIN_SPIRE_SLENDERNESS: f64 = 7.0;

type BoxIndex = RTree<GeomWithData<Rectangle<[f64; 2]>, usize>>;

/// Drops the nodes that are indoors, and gives a church or museum that is mapped as a node the
/// outline of its building.
pub fn resolve_hosted_nodes(landmarks: &mut Vec<Landmark>, buildings: &[Building]) {
    let landmark_outline_ids: FxHashSet<ElementId> = landmarks
        .iter()
        .flat_map(|l| {
            l.merged_ids
                .iter()
                .copied()
                .chain([l.id])
                .chain(l.outline_id)
        })
        .collect();
    let mut indoor_ids = FxHashSet::default();
    for (building, indexes) in find_hosted_nodes(landmarks, buildings) {
        let outline = project_outline(building);
        indoor_ids.extend(
            indexes
                .iter()
                .map(|&index| &landmarks[index])
                .filter(|landmark| is_indoors(landmark, building, &outline))
                .map(|landmark| landmark.id),
        );
        let most_notable_index = indexes
            .into_iter()
            .filter(|&index| can_adopt_outline(&landmarks[index], outline.unsigned_area()))
            .max_by_key(|&index| (landmarks[index].compute_notability(), landmarks[index].id));
        if let Some(index) = most_notable_index
            && !landmark_outline_ids.contains(&building.id)
        {
            let landmark = &mut landmarks[index];
            if landmark.feature_type == types::ATTRACTION {
                landmark.feature_type = types::BUILDING;
            }
            landmark.set_shape(Shape::Area(building.outline.clone().into()));
            landmark.outline_id = Some(building.id);
            landmark.is_clipped = building.is_clipped;
        }
    }
    landmarks.retain(|landmark| !indoor_ids.contains(&landmark.id));
}

/// Gives a landmark without a height that of its tallest part. A tall, slender part of no
/// landmark becomes one, because it dominates the view even where nobody mapped its name.
pub fn apply_building_parts(landmarks: &mut Vec<Landmark>, parts: &[Building]) {
    let index = index_landmarks(landmarks, |landmark| {
        landmark.kind == PlaceKind::Point && !landmark.is_node()
    });
    let mut tallest_by_owner: FxHashMap<usize, f64> = FxHashMap::default();
    let mut spires: Vec<&Building> = Vec::new();
    for part in parts {
        let (Some(point), Some(height_m)) = (part.outline.interior_point(), part.height_m) else {
            continue;
        };
        let owners: Vec<usize> = index
            .locate_all_at_point(point.into())
            .map(|entry| entry.data)
            .filter(|&owner| matches!(&landmarks[owner].shape, Shape::Area(area) if area.contains(&point)))
            .collect();
        if owners.is_empty() && is_spire(part, parts) {
            spires.push(part);
        }
        for owner in owners {
            let tallest_m = tallest_by_owner.entry(owner).or_default();
            *tallest_m = tallest_m.max(height_m);
        }
    }
    for (owner, height_m) in tallest_by_owner {
        landmarks[owner].height_m.get_or_insert(height_m);
    }
    for spire in spires {
        adopt_spire(landmarks, spire);
    }
}

/// Tall and slender, and not one of several parts of a skyscraper.
fn is_spire(part: &Building, parts: &[Building]) -> bool {
    let Some(height_m) = part.height_m.filter(|&h| h >= MIN_SPIRE_HEIGHT_M) else {
        return false;
    };
    let width_m = project_outline(part).unsigned_area().sqrt();
    let projection = Projection::new(part.outline.exterior()[0]);
    let is_tall_neighbor = |other: &Building| {
        let offset = projection.project(other.outline.exterior()[0]);
        other.id != part.id
            && other.height_m > Some(height_m / 3.0)
            && offset.x.hypot(offset.y) < height_m / 2.0
    };
    height_m >= width_m * MIN_SPIRE_SLENDERNESS && !parts.iter().any(is_tall_neighbor)
}

/// A node inside the spire names it. Otherwise its height does.
fn adopt_spire(landmarks: &mut Vec<Landmark>, spire: &Building) {
    let shape = Shape::Area(spire.outline.clone().into());
    let height_m = spire.height_m.unwrap_or_default();
    if let Some(node) = landmarks
        .iter_mut()
        .find(|landmark| landmark.is_node() && spire.outline.contains(&landmark.center))
    {
        node.set_shape(shape);
        node.height_m.get_or_insert(height_m);
        return;
    }
    landmarks.push(Landmark::new(
        spire.id,
        format!("{height_m:.0} m tower"),
        types::TOWER,
        Tags::from_iter([
            ("height", height_m.to_string()),
            ("building:part", "yes".into()),
        ]),
        Assembled {
            geometry: shape,
            is_clipped: spire.is_clipped,
        },
    ));
}

/// Each building that contains landmark nodes, with their indexes in `landmarks`.
fn find_hosted_nodes<'a>(
    landmarks: &[Landmark],
    buildings: &'a [Building],
) -> Vec<(&'a Building, Vec<usize>)> {
    let index = index_landmarks(landmarks, Landmark::is_node);
    buildings
        .par_iter()
        .filter_map(|building| {
            let rect = building.outline.bounding_rect()?;
            let envelope = AABB::from_corners(rect.min().into(), rect.max().into());
            let indexes: Vec<usize> = index
                .locate_in_envelope(envelope)
                .map(|entry| entry.data)
                .filter(|&index| building.outline.contains(&landmarks[index].center))
                .collect();
            (!indexes.is_empty()).then_some((building, indexes))
        })
        .collect()
}

fn index_landmarks(landmarks: &[Landmark], is_included: impl Fn(&Landmark) -> bool) -> BoxIndex {
    let entries = landmarks
        .iter()
        .enumerate()
        .filter(|(_, landmark)| is_included(landmark))
        .filter_map(|(index, landmark)| {
            let rect = match &landmark.shape {
                Shape::Point(point) => point.bounding_rect(),
                Shape::Line(lines) => lines.bounding_rect()?,
                Shape::Area(polygons) => polygons.bounding_rect()?,
            };
            let rectangle = Rectangle::from_corners(rect.min().into(), rect.max().into());
            Some(GeomWithData::new(rectangle, index))
        });
    RTree::bulk_load(entries.collect())
}

fn get_origin(building: &Building) -> Coord {
    building.outline.exterior()[0]
}

fn project_outline(building: &Building) -> Polygon {
    let projection = Projection::new(get_origin(building));
    building
        .outline
        .map_coords(|coord| projection.project(coord))
}

fn is_indoors(landmark: &Landmark, building: &Building, projected_outline: &Polygon) -> bool {
    let point = Point(Projection::new(get_origin(building)).project(landmark.center));
    landmark.feature_type.is_exhibit()
        && !landmark
            .tags
            .has_value("location", &["roof", "rooftop", "outdoor"])
        && std::iter::once(projected_outline.exterior())
            .chain(projected_outline.interiors())
            .all(|ring| Euclidean.distance(&point, ring) > MIN_INDOOR_DEPTH_M)
}

fn can_adopt_outline(landmark: &Landmark, outline_area_m2: f64) -> bool {
    let feature_type = landmark.feature_type;
    let is_notable = classify::is_notable(&landmark.tags);
    let is_structure = matches!(
        feature_type.category,
        PlaceCategory::Building | PlaceCategory::Fort | PlaceCategory::Lighthouse
    ) || [types::TOWER, types::WINDMILL, types::MONUMENT]
        .contains(&feature_type)
        || (feature_type == types::ATTRACTION && is_notable);
    let max_area_m2 = if is_notable && feature_type.category != PlaceCategory::Monument {
        MAX_NOTABLE_HOST_AREA_M2
    } else {
        (feature_type.typical_width_m * MAX_HOST_WIDTH_RATIO).powi(2)
    };
    let is_tenant = landmark.tags.has("level") || outline_area_m2 > max_area_m2;
    is_structure && feature_type.form == Form::Solid && !is_tenant
}
