//! Decides from its tags whether an object is a landmark, and of which type.

use super::feature_type::{self as types, FeatureType};
use crate::osm::Tags;

/// A key, its values, and the type that they give. The first matching rule of a table wins.
type Rule = (&'static str, &'static [&'static str], FeatureType);

const FORTIFICATION_RULES: &[Rule] = &[
    ("man_made", &["lighthouse"], types::LIGHTHOUSE),
    ("building", &["lighthouse"], types::LIGHTHOUSE),
    ("historic", &["lighthouse"], types::LIGHTHOUSE),
    ("castle_type", &["palace", "stately"], types::PALACE),
    ("castle_type", &["manor"], types::MANOR),
    (
        "castle_type",
        &["fortress", "kremlin", "citadel"],
        types::FORT,
    ),
    (
        "historic",
        &["fort", "fortress", "citadel", "fortification"],
        types::FORT,
    ),
    ("historic", &["castle"], types::CASTLE),
    ("historic", &["city_gate"], types::CITY_GATE),
    ("historic", &["citywalls", "castle_wall"], types::CITY_WALL),
];

const MONUMENT_RULES: &[Rule] = &[
    ("man_made", &["obelisk"], types::OBELISK),
    ("memorial", &["obelisk"], types::OBELISK),
    ("man_made", &["triumphal_arch"], types::ARCH),
    ("building", &["triumphal_arch"], types::ARCH),
    ("memorial", &["war_memorial"], types::WAR_MEMORIAL),
    ("memorial", &["bust"], types::BUST),
    ("artwork_type", &["bust"], types::BUST),
    ("memorial", &["statue"], types::STATUE),
    ("artwork_type", &["statue"], types::STATUE),
    ("historic", &["statue"], types::STATUE),
    ("historic", &["monument"], types::MONUMENT),
    ("historic", &["memorial"], types::MEMORIAL),
    ("historic", &["tomb"], types::TOMB),
    ("amenity", &["fountain"], types::FOUNTAIN),
    (
        "artwork_type",
        &["sculpture", "sculpture_group"],
        types::SCULPTURE,
    ),
];

const GROUND_RULES: &[Rule] = &[
    ("place", &["square"], types::SQUARE),
    ("tourism", &["zoo"], types::ZOO),
    ("tourism", &["theme_park"], types::THEME_PARK),
    ("boundary", &["national_park"], types::NATIONAL_PARK),
    ("leisure", &["park"], types::PARK),
    ("leisure", &["garden"], types::GARDEN),
    ("leisure", &["nature_reserve"], types::NATURE_RESERVE),
];

const STRUCTURE_RULES: &[Rule] = &[
    ("historic", &["palace"], types::PALACE),
    ("building", &["palace"], types::PALACE),
    ("historic", &["manor"], types::MANOR),
    ("building", &["cathedral"], types::CATHEDRAL),
    ("building", &["basilica"], types::BASILICA),
    ("man_made", &["windmill"], types::WINDMILL),
    ("historic", &["windmill"], types::WINDMILL),
    ("historic", &["ship"], types::SHIP),
    (
        "historic",
        &["archaeological_site"],
        types::ARCHAEOLOGICAL_SITE,
    ),
    ("tourism", &["museum"], types::MUSEUM),
    ("tourism", &["aquarium"], types::AQUARIUM),
    ("amenity", &["townhall"], types::TOWN_HALL),
    ("amenity", &["monastery"], types::MONASTERY),
    ("historic", &["monastery"], types::MONASTERY),
    ("historic", &["ruins"], types::RUINS),
    ("building", &["chapel"], types::CHAPEL),
    ("building", &["church"], types::CHURCH),
    ("historic", &["church"], types::CHURCH),
    ("building", &["mosque"], types::MOSQUE),
    ("building", &["synagogue"], types::SYNAGOGUE),
    ("building", &["temple"], types::TEMPLE),
    (
        "man_made",
        &["tower", "communications_tower", "campanile"],
        types::TOWER,
    ),
    ("historic", &["tower"], types::TOWER),
    ("man_made", &["pier"], types::PIER),
    ("historic", &["aqueduct"], types::AQUEDUCT),
    ("man_made", &["bridge"], types::BRIDGE),
    ("historic", &["bridge"], types::BRIDGE),
    ("type", &["bridge"], types::BRIDGE),
    ("barrier", &["city_wall"], types::CITY_WALL),
    ("historic", &["wall"], types::WALL),
    ("attraction", &["big_wheel"], types::FERRIS_WHEEL),
    ("natural", &["peak", "volcano"], types::PEAK),
    ("natural", &["arch"], types::NATURAL_ARCH),
    ("waterway", &["waterfall"], types::WATERFALL),
];

const WORSHIP_RULES: &[Rule] = &[
    ("religion", &["christian"], types::CHURCH),
    ("religion", &["muslim"], types::MOSQUE),
    ("religion", &["jewish"], types::SYNAGOGUE),
    ("religion", &["shinto"], types::SHRINE),
    (
        "religion",
        &["buddhist", "hindu", "jain", "sikh", "taoist"],
        types::TEMPLE,
    ),
];

/// These only label a building that is notable for another reason.
const BUILDING_USE_RULES: &[Rule] = &[
    ("man_made", &["water_tower"], types::TOWER),
    ("building", &["tower"], types::TOWER),
    ("building", &["ruins"], types::RUINS),
    ("building", &["castle"], types::CASTLE),
    ("tourism", &["gallery"], types::MUSEUM),
    ("leisure", &["stadium"], types::STADIUM),
    ("building", &["stadium"], types::STADIUM),
    ("amenity", &["library"], types::LIBRARY),
    ("amenity", &["courthouse"], types::COURTHOUSE),
    ("amenity", &["marketplace"], types::MARKET),
    ("amenity", &["embassy"], types::EMBASSY),
    ("office", &["diplomatic"], types::EMBASSY),
    ("office", &["government"], types::GOVERNMENT_BUILDING),
    ("building", &["government"], types::GOVERNMENT_BUILDING),
    ("building", &["train_station"], types::STATION),
    ("tourism", &["hotel"], types::HOTEL),
];

/// Objects that need an article or a heritage listing to count.
const NOTABLE_ONLY_RULES: &[Rule] = &[
    ("water", &["basin", "reflecting_pool"], types::POOL),
    ("water", &["lake", "pond", "reservoir"], types::LAKE),
    ("natural", &["beach"], types::BEACH),
    ("landuse", &["cemetery"], types::CEMETERY),
    ("amenity", &["grave_yard"], types::CEMETERY),
    ("boundary", &["protected_area"], types::NATURE_RESERVE),
    ("leisure", &["stadium"], types::STADIUM),
    ("site", &["monastery"], types::MONASTERY),
    ("barrier", &["wall"], types::WALL),
    ("man_made", &["breakwater"], types::PIER),
    (
        "man_made",
        &["water_tower", "mast", "chimney"],
        types::TOWER,
    ),
    ("man_made", &["cross"], types::MONUMENT),
    (
        "historic",
        &["wayside_shrine", "wayside_cross"],
        types::MONUMENT,
    ),
];

/// Too small to point at, or not an object.
const EXCLUSIONS: &[(&str, &[&str])] = &[
    (
        "memorial",
        &[
            "plaque",
            "blue_plaque",
            "stolperstein",
            "ghost_bike",
            "bench",
        ],
    ),
    ("memorial:type", &["plaque", "plate", "stolperstein"]),
    (
        "historic",
        &["boundary_stone", "milestone", "district", "film_location"],
    ),
    ("garden:type", &["residential"]),
    ("tower:type", &["lighting"]),
    ("highway", &["bus_stop", "elevator"]),
    ("public_transport", &["platform", "stop_position"]),
    ("tourism", &["information"]),
    ("amenity", &["bench"]),
    ("location", &["indoor", "underground", "underwater"]),
    ("indoor", &["yes", "room", "area", "corridor"]),
];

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
    let is_radio_mast = tags.has_value("tower:type", &["communication"])
        && !is_notable(tags)
        && !tags.has("tourism")
        && !tags.has("building");
    is_entrance
        || is_office_wing
        || is_radio_mast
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
    tags.has_value("amenity", &["place_of_worship"])
        .then(|| match_rules(tags, WORSHIP_RULES).unwrap_or(types::PLACE_OF_WORSHIP))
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
