//! Decides from its tags whether an object is a landmark, and of which type.

mod rules;

use self::rules::{
    BUILDING_USE_RULES, EXCLUSIONS, FORTIFICATION_RULES, GROUND_RULES, MONUMENT_RULES,
    NOTABLE_ONLY_RULES, Rule, STRUCTURE_RULES, WORSHIP_RULES,
};
use super::feature_type::{self as types, FeatureType};
use crate::osm::Tags;

pub fn classify_tags(tags: &Tags) -> Option<FeatureType> {
    let is_building = tags.has("building");
    if is_excluded(tags) && !(is_building && is_notable(tags)) {
        return None;
    }
    match_rules(tags, FORTIFICATION_RULES)
        .map(|feature_type| refine_castle(feature_type, tags))
        .or_else(|| classify_monument(tags))
        .or_else(|| classify_ground(tags).filter(|_| !is_building))
        .or_else(|| match_rules(tags, STRUCTURE_RULES))
        .or_else(|| classify_place_of_worship(tags))
        .or_else(|| classify_building(tags))
        .or_else(|| match_rules(tags, NOTABLE_ONLY_RULES).filter(|_| is_notable(tags)))
        .or_else(|| classify_sight(tags))
}

/// Whether an encyclopedia or a heritage register describes the object.
pub fn is_notable(tags: &Tags) -> bool {
    ["wikidata", "wikipedia", "heritage"]
        .iter()
        .any(|key| tags.has(key))
}

fn match_rules(tags: &Tags, rules: &[Rule]) -> Option<FeatureType> {
    rules
        .iter()
        .find(|(key, values, _)| tags.has_value(key, values))
        .map(|&(_, _, feature_type)| feature_type)
}

fn is_excluded(tags: &Tags) -> bool {
    let is_entrance = tags.has("entrance") && !tags.has("historic");
    let is_office_wing = tags.has("building:part") && tags.has("office");
    is_entrance
        || is_office_wing
        || EXCLUSIONS
            .iter()
            .any(|(key, values)| tags.has_value(key, values))
}

/// `historic=castle` also stands for palaces, and mappers often leave out `castle_type`.
fn refine_castle(feature_type: FeatureType, tags: &Tags) -> FeatureType {
    let civil_buildings = ["palace", "government", "public", "office", "residential"];
    let is_palace = feature_type == types::CASTLE
        && !tags.has("castle_type")
        && tags.has_value("building", &civil_buildings);
    if is_palace {
        types::PALACE
    } else {
        feature_type
    }
}

/// Mappers put `historic=monument` on any listed church or museum, and `memorial` on a bridge.
fn classify_monument(tags: &Tags) -> Option<FeatureType> {
    let is_building_in_use = tags.has("building")
        && (tags.has_value("amenity", &["place_of_worship"])
            || tags.has_value("tourism", &["museum"]));
    let has_other_use = is_building_in_use || tags.has_value("man_made", &["bridge"]);
    match_rules(tags, MONUMENT_RULES).filter(|_| !has_other_use)
}

fn classify_ground(tags: &Tags) -> Option<FeatureType> {
    let is_pedestrian_area = tags.has_value("highway", &["pedestrian"])
        && (tags.has("area") || tags.has_value("type", &["multipolygon"]))
        && !tags.has("man_made");
    match_rules(tags, GROUND_RULES).or(is_pedestrian_area.then_some(types::SQUARE))
}

fn classify_place_of_worship(tags: &Tags) -> Option<FeatureType> {
    let is_niche = tags.has_value("historic", &["wayside_shrine"]) && !tags.has("building");
    let feature_type = if is_niche {
        types::WAYSIDE_SHRINE
    } else {
        match_rules(tags, WORSHIP_RULES).unwrap_or(types::PLACE_OF_WORSHIP)
    };
    tags.has_value("amenity", &["place_of_worship"])
        .then_some(feature_type)
}

fn classify_building(tags: &Tags) -> Option<FeatureType> {
    let is_building = tags.has("building")
        || tags.has("building:part")
        || tags.has_value("type", &["building"])
        || tags.has_value("historic", &["building", "house"]);
    if tags.has_value("amenity", &["theatre", "concert_hall"]) {
        return (is_building || is_notable(tags)).then_some(types::THEATRE);
    }
    let is_historic = tags.has("historic") || tags.has("heritage");
    let is_landmark = is_historic || is_notable(tags) || tags.has_value("tourism", &["attraction"]);
    let default_type = if is_historic {
        types::HISTORIC_BUILDING
    } else {
        types::BUILDING
    };
    (is_building && is_landmark)
        .then(|| match_rules(tags, BUILDING_USE_RULES).unwrap_or(default_type))
}

/// The tags that say least, so businesses, streets and dive sites that carry them are left out.
fn classify_sight(tags: &Tags) -> Option<FeatureType> {
    let other_uses = [
        "shop", "office", "highway", "railway", "route", "sport", "place",
    ];
    let businesses = ["restaurant", "cafe", "bar", "pub", "fast_food", "nightclub"];
    if other_uses.iter().any(|key| tags.has(key)) || tags.has_value("amenity", &businesses) {
        return None;
    }
    if tags.has_value("historic", &["wreck"]) {
        let is_visible =
            tags.has("wreck:visible_at_low_tide") || tags.has("wreck:visible_at_high_tide");
        return is_visible.then_some(types::WRECK);
    }
    let is_historic_site = tags.has("historic") && (is_notable(tags) || tags.has("tourism"));
    match tags.get("tourism") {
        Some("artwork") => Some(types::ARTWORK),
        Some("viewpoint") => Some(types::VIEWPOINT),
        Some("hotel" | "guest_house" | "hostel") => None,
        _ if is_historic_site => Some(types::HISTORIC_SITE),
        _ => classify_attraction(tags),
    }
}

/// The tag is also put on cash machines, car parks, rides and the animals of a zoo.
fn classify_attraction(tags: &Tags) -> Option<FeatureType> {
    let is_facility = ["amenity", "attraction", "aeroway"]
        .iter()
        .any(|key| tags.has(key));
    if !tags.has_value("tourism", &["attraction"]) || (is_facility && !is_notable(tags)) {
        None
    } else if tags.has_value("natural", &["beach"]) {
        Some(types::BEACH)
    } else {
        Some(types::ATTRACTION)
    }
}

#[cfg(test)]
mod tests;
