//! The tags of each type of landmark.

use crate::import::feature_type::{self as types, FeatureType};

/// A key, its values, and the type that they give. The first matching rule of a table wins.
pub type Rule = (&'static str, &'static [&'static str], FeatureType);

pub const FORTIFICATION_RULES: &[Rule] = &[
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

pub const MONUMENT_RULES: &[Rule] = &[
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

pub const GROUND_RULES: &[Rule] = &[
    ("place", &["square"], types::SQUARE),
    ("tourism", &["zoo"], types::ZOO),
    ("tourism", &["theme_park"], types::THEME_PARK),
    ("boundary", &["national_park"], types::NATIONAL_PARK),
    ("leisure", &["park"], types::PARK),
    ("leisure", &["garden"], types::GARDEN),
    ("leisure", &["nature_reserve"], types::NATURE_RESERVE),
];

pub const STRUCTURE_RULES: &[Rule] = &[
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

pub const WORSHIP_RULES: &[Rule] = &[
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
pub const BUILDING_USE_RULES: &[Rule] = &[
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
pub const NOTABLE_ONLY_RULES: &[Rule] = &[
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
        types::WAYSIDE_SHRINE,
    ),
];

/// Too small to point at, or not an object.
pub const EXCLUSIONS: &[(&str, &[&str])] = &[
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
