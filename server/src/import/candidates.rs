//! Finds the elements that are landmarks and assembles their shapes. Duplicates remain.

use geo::{Centroid, Coord, MultiLineString, MultiPoint};
use rayon::prelude::*;

use super::feature_type::{self as types, FeatureType, Form};
use super::{Landmark, classify, footprint, names};
use crate::osm::{
    Assembled, ElementId, ElementType, Member, OsmData, Relation, Shape, Tags, Way,
    unwrap_longitude,
};
use crate::projection::Projection;

/// A site whose members lie farther apart is a collection, not something to point at.
const MAX_SITE_RADIUS_M: f64 = 400.0;
const OUTLINE_ROLES: [&str; 2] = ["outline", "perimeter"];
const SITE_LINE_WIDTH_M: f64 = 4.0;

pub fn find_candidates(data: &OsmData) -> Vec<Landmark> {
    let nodes = data.tagged_nodes().par_iter().filter_map(|node| {
        let id = ElementId::new(ElementType::Node, node.id);
        build_candidate(id, &node.tags, |_| {
            Some(Assembled {
                geometry: Shape::Point(node.position.to_coord().into()),
                is_clipped: false,
            })
        })
    });
    let ways = data.ways().par_iter().filter_map(|way| {
        let id = ElementId::new(ElementType::Way, way.id);
        let bridge_tags = derive_bridge_tags(&way.tags);
        let tags = bridge_tags.as_ref().unwrap_or(&way.tags);
        build_candidate(id, tags, |feature_type| {
            assemble_way(data, way, feature_type)
        })
    });
    let relations = data.relations().par_iter().filter_map(|relation| {
        let id = ElementId::new(ElementType::Relation, relation.id);
        let mut landmark = build_candidate(id, &relation.tags, |feature_type| {
            assemble_relation(data, relation, feature_type)
        })?;
        landmark.outline_id = find_outline(relation).map(|member| member.element);
        Some(landmark)
    });
    nodes.chain(ways).chain(relations).collect()
}

fn build_candidate(
    id: ElementId,
    tags: &Tags,
    assemble_shape: impl FnOnce(FeatureType) -> Option<Assembled<Shape>>,
) -> Option<Landmark> {
    let name = names::find_name(tags)?;
    let feature_type = classify::classify_tags(tags)?;
    let shape = assemble_shape(feature_type)?;
    Some(Landmark::new(
        id,
        name.to_owned(),
        feature_type,
        tags.clone(),
        shape,
    ))
}

/// The tags of the bridge that a road or railway describes, either by `bridge:*` keys or by
/// bearing the bridge's name.
fn derive_bridge_tags(tags: &Tags) -> Option<Tags> {
    if !tags.has("bridge") || tags.has("man_made") || tags.has("historic") {
        return None;
    }
    let type_tag = [("man_made", "bridge")];
    if tags.has("bridge:name") {
        let bridge_tags = tags
            .iter()
            .filter_map(|(key, value)| Some((key.strip_prefix("bridge:")?, value)));
        return Some(bridge_tags.chain(type_tag).collect());
    }
    names::is_bridge_name(tags.get("name")?).then(|| tags.iter().chain(type_tag).collect())
}

fn assemble_way(data: &OsmData, way: &Way, feature_type: FeatureType) -> Option<Assembled<Shape>> {
    let is_area = way.is_closed()
        && match way.tags.get("area") {
            Some(value) => value != "no",
            None => {
                feature_type.form != Form::Linear
                    || way.tags.has("building")
                    || way.tags.has("man_made")
            }
        };
    // An outline that its mapper left open still means the ground or building inside it.
    let is_open_outline = feature_type.form == Form::Ground || way.tags.has("building");
    if (is_area || is_open_outline)
        && let Some(polygon) = data.assemble_polygon(way)
    {
        return Some(polygon.map(|polygon| Shape::Area(polygon.into())));
    }
    let line = data.assemble_line(way)?;
    let is_thin = feature_type.form == Form::Linear;
    Some(line.map(|line| {
        let shape = Shape::Line(line.into());
        if is_thin {
            return shape;
        }
        let strip = footprint::unite_shapes(std::slice::from_ref(&shape), SITE_LINE_WIDTH_M);
        strip.map_or(shape, Shape::Area)
    }))
}

fn assemble_relation(
    data: &OsmData,
    relation: &Relation,
    feature_type: FeatureType,
) -> Option<Assembled<Shape>> {
    match relation.tags.get("type") {
        Some("multipolygon" | "boundary") if feature_type != types::CITY_WALL => {
            Some(data.assemble_multipolygon(relation)?.map(Shape::Area))
        }
        Some("route" | "route_master" | "superroute" | "network") => None,
        _ => match find_outline(relation) {
            Some(outline) => assemble_member(data, outline, feature_type),
            None => assemble_site(data, relation, feature_type),
        },
    }
}

fn find_outline(relation: &Relation) -> Option<&Member> {
    let is_multipolygon = relation.tags.has_value("type", &["multipolygon"]);
    relation
        .members
        .iter()
        .find(|member| !is_multipolygon && OUTLINE_ROLES.contains(&&*member.role))
}

fn assemble_member(
    data: &OsmData,
    member: &Member,
    feature_type: FeatureType,
) -> Option<Assembled<Shape>> {
    let id = member.element.id;
    match member.element.element_type {
        ElementType::Node => Some(Assembled {
            geometry: Shape::Point(data.find_position(id)?.to_coord().into()),
            is_clipped: false,
        }),
        ElementType::Way => assemble_way(data, data.find_way(id)?, feature_type),
        ElementType::Relation => {
            let polygons = data.assemble_multipolygon(data.find_relation(id)?)?;
            Some(polygons.map(Shape::Area))
        }
    }
}

/// The union of the members of a site, a building of parts, a bridge or a wall.
fn assemble_site(
    data: &OsmData,
    relation: &Relation,
    feature_type: FeatureType,
) -> Option<Assembled<Shape>> {
    let mut is_clipped = false;
    let mut shapes = Vec::new();
    for member in relation.members.iter().filter(|m| &*m.role != "under") {
        let shape = assemble_member(data, member, feature_type);
        is_clipped |= shape.as_ref().is_none_or(|shape| shape.is_clipped);
        shapes.extend(shape.map(|shape| shape.geometry));
    }

    let points = list_member_points(&shapes);
    let center = points.centroid()?;
    let projection = Projection::new(center.0);
    let is_compact = points.iter().all(|point| {
        let offset = projection.project(point.0);
        offset.x.hypot(offset.y) <= MAX_SITE_RADIUS_M
    });
    if !is_compact && feature_type.form == Form::Solid && feature_type != types::FORT {
        return None;
    }
    let geometry = join_lines(&shapes)
        .map(Shape::Line)
        .or_else(|| footprint::unite_shapes(&shapes, SITE_LINE_WIDTH_M).map(Shape::Area))
        .or(is_compact.then_some(Shape::Point(center)))?;
    Some(Assembled {
        geometry,
        is_clipped,
    })
}

fn list_member_points(shapes: &[Shape]) -> MultiPoint {
    let points: Vec<Coord> = shapes.iter().flat_map(Shape::list_coords).collect();
    let reference_lon = points.first().map_or(0.0, |point| point.x);
    points
        .iter()
        .map(|&point| unwrap_longitude(point, reference_lon))
        .collect()
}

/// Returns `None` if `shapes` has an area or no line.
pub fn join_lines<'a>(shapes: impl IntoIterator<Item = &'a Shape>) -> Option<MultiLineString> {
    let mut joined = Vec::new();
    for shape in shapes {
        match shape {
            Shape::Line(lines) => joined.extend(lines.iter().cloned()),
            Shape::Area(_) => return None,
            Shape::Point(_) => {}
        }
    }
    (!joined.is_empty()).then_some(MultiLineString(joined))
}
