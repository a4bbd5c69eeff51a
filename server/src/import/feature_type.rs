//! The types of landmark, with their categories and typical sizes.

use crate::places::model::PlaceCategory::{
    self, Building, Fort, Lighthouse, Monument, Other, Park, Square,
};

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Form {
    /// Seen from outside, and walked up to.
    Solid,
    /// Outdoor ground that one stands in.
    Ground,
    /// Mapped along its centre line, even if that line is closed.
    Linear,
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct FeatureType {
    pub label: &'static str,
    pub category: PlaceCategory,
    pub form: Form,
    /// `None` for flat ground.
    pub typical_height_m: Option<f64>,
    /// Also the width of the footprint around a line.
    pub typical_width_m: f64,
}

const fn define_solid(
    label: &'static str,
    category: PlaceCategory,
    height_m: f64,
    width_m: f64,
) -> FeatureType {
    FeatureType {
        label,
        category,
        form: Form::Solid,
        typical_height_m: Some(height_m),
        typical_width_m: width_m,
    }
}

const fn define_ground(label: &'static str, category: PlaceCategory, width_m: f64) -> FeatureType {
    FeatureType {
        form: Form::Ground,
        typical_height_m: None,
        ..define_solid(label, category, 0.0, width_m)
    }
}

const fn define_linear(
    label: &'static str,
    category: PlaceCategory,
    height_m: f64,
    width_m: f64,
) -> FeatureType {
    FeatureType {
        form: Form::Linear,
        ..define_solid(label, category, height_m, width_m)
    }
}

pub const LIGHTHOUSE: FeatureType = define_solid("Lighthouse", Lighthouse, 25.0, 8.0);

pub const FORT: FeatureType = define_solid("Fort", Fort, 13.0, 60.0);
pub const CASTLE: FeatureType = define_solid("Castle", Fort, 18.0, 50.0);
pub const CITY_GATE: FeatureType = define_solid("City gate", Fort, 12.0, 12.0);
pub const CITY_WALL: FeatureType = define_linear("City wall", Fort, 10.0, 4.0);

pub const MONUMENT: FeatureType = define_solid("Monument", Monument, 8.0, 6.0);
pub const MEMORIAL: FeatureType = define_solid("Memorial", Monument, 5.0, 4.0);
pub const WAR_MEMORIAL: FeatureType = define_solid("War memorial", Monument, 5.0, 4.0);
pub const OBELISK: FeatureType = define_solid("Obelisk", Monument, 15.0, 3.0);
pub const ARCH: FeatureType = define_solid("Arch", Monument, 15.0, 15.0);
pub const STATUE: FeatureType = define_solid("Statue", Monument, 5.0, 2.0);
pub const SCULPTURE: FeatureType = define_solid("Sculpture", Monument, 4.0, 3.0);
pub const BUST: FeatureType = define_solid("Bust", Monument, 3.0, 1.0);
pub const WAYSIDE_SHRINE: FeatureType = define_solid("Wayside shrine", Monument, 3.0, 2.0);
pub const TOMB: FeatureType = define_solid("Tomb", Monument, 3.0, 4.0);

pub const SQUARE: FeatureType = define_ground("Square", Square, 50.0);
pub const PARK: FeatureType = define_ground("Park", Park, 100.0);
pub const GARDEN: FeatureType = define_ground("Garden", Park, 50.0);
pub const NATIONAL_PARK: FeatureType = define_ground("National park", Park, 1000.0);
pub const NATURE_RESERVE: FeatureType = define_ground("Nature reserve", Park, 500.0);
pub const ZOO: FeatureType = define_ground("Zoo", Park, 200.0);
pub const THEME_PARK: FeatureType = define_ground("Theme park", Park, 200.0);
pub const BEACH: FeatureType = define_ground("Beach", Park, 100.0);
pub const LAKE: FeatureType = define_ground("Lake", Park, 200.0);
pub const POOL: FeatureType = define_ground("Pool", Park, 50.0);
pub const CEMETERY: FeatureType = define_ground("Cemetery", Park, 100.0);

pub const PALACE: FeatureType = define_solid("Palace", Building, 18.0, 50.0);
pub const MANOR: FeatureType = define_solid("Manor", Building, 13.0, 30.0);
pub const CATHEDRAL: FeatureType = define_solid("Cathedral", Building, 35.0, 40.0);
pub const BASILICA: FeatureType = define_solid("Basilica", Building, 30.0, 35.0);
pub const CHURCH: FeatureType = define_solid("Church", Building, 18.0, 20.0);
pub const CHAPEL: FeatureType = define_solid("Chapel", Building, 10.0, 10.0);
pub const MOSQUE: FeatureType = define_solid("Mosque", Building, 18.0, 25.0);
pub const SYNAGOGUE: FeatureType = define_solid("Synagogue", Building, 15.0, 20.0);
pub const TEMPLE: FeatureType = define_solid("Temple", Building, 13.0, 20.0);
pub const SHRINE: FeatureType = define_solid("Shrine", Building, 8.0, 10.0);
pub const MONASTERY: FeatureType = define_solid("Monastery", Building, 15.0, 40.0);
pub const PLACE_OF_WORSHIP: FeatureType = define_solid("Place of worship", Building, 13.0, 20.0);
pub const MUSEUM: FeatureType = define_solid("Museum", Building, 15.0, 30.0);
pub const AQUARIUM: FeatureType = define_solid("Aquarium", Building, 13.0, 40.0);
pub const TOWN_HALL: FeatureType = define_solid("Town hall", Building, 15.0, 30.0);
pub const THEATRE: FeatureType = define_solid("Theatre", Building, 15.0, 30.0);
pub const STADIUM: FeatureType = define_solid("Stadium", Building, 20.0, 150.0);
pub const LIBRARY: FeatureType = define_solid("Library", Building, 15.0, 30.0);
pub const STATION: FeatureType = define_solid("Station", Building, 15.0, 50.0);
pub const COURTHOUSE: FeatureType = define_solid("Courthouse", Building, 15.0, 30.0);
pub const EMBASSY: FeatureType = define_solid("Embassy", Building, 13.0, 20.0);
pub const GOVERNMENT_BUILDING: FeatureType =
    define_solid("Government building", Building, 18.0, 40.0);
pub const HOTEL: FeatureType = define_solid("Hotel", Building, 18.0, 30.0);
pub const MARKET: FeatureType = define_solid("Market", Building, 13.0, 30.0);
pub const HISTORIC_BUILDING: FeatureType = define_solid("Historic building", Building, 13.0, 20.0);
pub const BUILDING: FeatureType = define_solid("Building", Building, 13.0, 20.0);

pub const TOWER: FeatureType = define_solid("Tower", Other, 20.0, 10.0);
pub const WINDMILL: FeatureType = define_solid("Windmill", Other, 15.0, 10.0);
pub const RUINS: FeatureType = define_solid("Ruins", Other, 5.0, 15.0);
pub const ARCHAEOLOGICAL_SITE: FeatureType = define_solid("Archaeological site", Other, 3.0, 25.0);
pub const FOUNTAIN: FeatureType = define_solid("Fountain", Other, 3.0, 5.0);
pub const ARTWORK: FeatureType = define_solid("Artwork", Other, 4.0, 4.0);
pub const SHIP: FeatureType = define_solid("Ship", Other, 12.0, 40.0);
pub const WRECK: FeatureType = define_solid("Wreck", Other, 3.0, 20.0);
pub const FERRIS_WHEEL: FeatureType = define_solid("Ferris wheel", Other, 50.0, 50.0);
pub const PEAK: FeatureType = define_solid("Peak", Other, 50.0, 100.0);
pub const WATERFALL: FeatureType = define_solid("Waterfall", Other, 15.0, 10.0);
pub const NATURAL_ARCH: FeatureType = define_solid("Natural arch", Other, 15.0, 20.0);
pub const VIEWPOINT: FeatureType = define_solid("Viewpoint", Other, 2.0, 5.0);
pub const HISTORIC_SITE: FeatureType = define_solid("Historic site", Other, 4.0, 10.0);
pub const ATTRACTION: FeatureType = define_solid("Attraction", Other, 3.0, 5.0);
pub const PIER: FeatureType = define_linear("Pier", Other, 3.0, 4.0);
pub const BRIDGE: FeatureType = define_linear("Bridge", Other, 8.0, 12.0);
pub const AQUEDUCT: FeatureType = define_linear("Aqueduct", Other, 8.0, 3.0);
pub const WALL: FeatureType = define_linear("Wall", Other, 4.0, 2.0);

impl FeatureType {
    /// Whether the label says no more than that the object is of interest.
    pub fn is_generic(self) -> bool {
        [
            BUILDING,
            HISTORIC_BUILDING,
            HISTORIC_SITE,
            ATTRACTION,
            VIEWPOINT,
        ]
        .contains(&self)
    }

    /// Whether the object is small enough to stand in a room.
    pub fn is_exhibit(self) -> bool {
        [
            STATUE,
            SCULPTURE,
            BUST,
            ARTWORK,
            MEMORIAL,
            WAR_MEMORIAL,
            TOMB,
            FOUNTAIN,
        ]
        .contains(&self)
    }
}
