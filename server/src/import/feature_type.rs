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

const fn solid(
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

const fn ground(label: &'static str, category: PlaceCategory, width_m: f64) -> FeatureType {
    FeatureType {
        form: Form::Ground,
        typical_height_m: None,
        ..solid(label, category, 0.0, width_m)
    }
}

const fn linear(
    label: &'static str,
    category: PlaceCategory,
    height_m: f64,
    width_m: f64,
) -> FeatureType {
    FeatureType {
        form: Form::Linear,
        ..solid(label, category, height_m, width_m)
    }
}

pub const LIGHTHOUSE: FeatureType = solid("Lighthouse", Lighthouse, 25.0, 8.0);

pub const FORT: FeatureType = solid("Fort", Fort, 13.0, 60.0);
pub const CASTLE: FeatureType = solid("Castle", Fort, 18.0, 50.0);
pub const CITY_GATE: FeatureType = solid("City gate", Fort, 12.0, 12.0);
pub const CITY_WALL: FeatureType = linear("City wall", Fort, 10.0, 4.0);

pub const MONUMENT: FeatureType = solid("Monument", Monument, 8.0, 6.0);
pub const MEMORIAL: FeatureType = solid("Memorial", Monument, 5.0, 4.0);
pub const WAR_MEMORIAL: FeatureType = solid("War memorial", Monument, 5.0, 4.0);
pub const OBELISK: FeatureType = solid("Obelisk", Monument, 15.0, 3.0);
pub const ARCH: FeatureType = solid("Arch", Monument, 15.0, 15.0);
pub const STATUE: FeatureType = solid("Statue", Monument, 5.0, 2.0);
pub const SCULPTURE: FeatureType = solid("Sculpture", Monument, 4.0, 3.0);
pub const BUST: FeatureType = solid("Bust", Monument, 3.0, 1.0);
pub const WAYSIDE_SHRINE: FeatureType = solid("Wayside shrine", Monument, 3.0, 2.0);
pub const TOMB: FeatureType = solid("Tomb", Monument, 3.0, 4.0);

pub const SQUARE: FeatureType = ground("Square", Square, 50.0);
pub const PARK: FeatureType = ground("Park", Park, 100.0);
pub const GARDEN: FeatureType = ground("Garden", Park, 50.0);
pub const NATIONAL_PARK: FeatureType = ground("National park", Park, 1000.0);
pub const NATURE_RESERVE: FeatureType = ground("Nature reserve", Park, 500.0);
pub const ZOO: FeatureType = ground("Zoo", Park, 200.0);
pub const THEME_PARK: FeatureType = ground("Theme park", Park, 200.0);
pub const BEACH: FeatureType = ground("Beach", Park, 100.0);
pub const LAKE: FeatureType = ground("Lake", Park, 200.0);
pub const POOL: FeatureType = ground("Pool", Park, 50.0);
pub const CEMETERY: FeatureType = ground("Cemetery", Park, 100.0);

pub const PALACE: FeatureType = solid("Palace", Building, 18.0, 50.0);
pub const MANOR: FeatureType = solid("Manor", Building, 13.0, 30.0);
pub const CATHEDRAL: FeatureType = solid("Cathedral", Building, 35.0, 40.0);
pub const BASILICA: FeatureType = solid("Basilica", Building, 30.0, 35.0);
pub const CHURCH: FeatureType = solid("Church", Building, 18.0, 20.0);
pub const CHAPEL: FeatureType = solid("Chapel", Building, 10.0, 10.0);
pub const MOSQUE: FeatureType = solid("Mosque", Building, 18.0, 25.0);
pub const SYNAGOGUE: FeatureType = solid("Synagogue", Building, 15.0, 20.0);
pub const TEMPLE: FeatureType = solid("Temple", Building, 13.0, 20.0);
pub const SHRINE: FeatureType = solid("Shrine", Building, 8.0, 10.0);
pub const MONASTERY: FeatureType = solid("Monastery", Building, 15.0, 40.0);
pub const PLACE_OF_WORSHIP: FeatureType = solid("Place of worship", Building, 13.0, 20.0);
pub const MUSEUM: FeatureType = solid("Museum", Building, 15.0, 30.0);
pub const AQUARIUM: FeatureType = solid("Aquarium", Building, 13.0, 40.0);
pub const TOWN_HALL: FeatureType = solid("Town hall", Building, 15.0, 30.0);
pub const THEATRE: FeatureType = solid("Theatre", Building, 15.0, 30.0);
pub const STADIUM: FeatureType = solid("Stadium", Building, 20.0, 150.0);
pub const LIBRARY: FeatureType = solid("Library", Building, 15.0, 30.0);
pub const STATION: FeatureType = solid("Station", Building, 15.0, 50.0);
pub const COURTHOUSE: FeatureType = solid("Courthouse", Building, 15.0, 30.0);
pub const EMBASSY: FeatureType = solid("Embassy", Building, 13.0, 20.0);
pub const GOVERNMENT_BUILDING: FeatureType = solid("Government building", Building, 18.0, 40.0);
pub const HOTEL: FeatureType = solid("Hotel", Building, 18.0, 30.0);
pub const MARKET: FeatureType = solid("Market", Building, 13.0, 30.0);
pub const HISTORIC_BUILDING: FeatureType = solid("Historic building", Building, 13.0, 20.0);
pub const BUILDING: FeatureType = solid("Building", Building, 13.0, 20.0);

pub const TOWER: FeatureType = solid("Tower", Other, 20.0, 10.0);
pub const WINDMILL: FeatureType = solid("Windmill", Other, 15.0, 10.0);
pub const RUINS: FeatureType = solid("Ruins", Other, 5.0, 15.0);
pub const ARCHAEOLOGICAL_SITE: FeatureType = solid("Archaeological site", Other, 3.0, 25.0);
pub const FOUNTAIN: FeatureType = solid("Fountain", Other, 3.0, 5.0);
pub const ARTWORK: FeatureType = solid("Artwork", Other, 4.0, 4.0);
pub const SHIP: FeatureType = solid("Ship", Other, 12.0, 40.0);
pub const WRECK: FeatureType = solid("Wreck", Other, 3.0, 20.0);
pub const FERRIS_WHEEL: FeatureType = solid("Ferris wheel", Other, 50.0, 50.0);
pub const PEAK: FeatureType = solid("Peak", Other, 50.0, 100.0);
pub const WATERFALL: FeatureType = solid("Waterfall", Other, 15.0, 10.0);
pub const NATURAL_ARCH: FeatureType = solid("Natural arch", Other, 15.0, 20.0);
pub const VIEWPOINT: FeatureType = solid("Viewpoint", Other, 2.0, 5.0);
pub const HISTORIC_SITE: FeatureType = solid("Historic site", Other, 4.0, 10.0);
pub const ATTRACTION: FeatureType = solid("Attraction", Other, 3.0, 5.0);
pub const PIER: FeatureType = linear("Pier", Other, 3.0, 4.0);
pub const BRIDGE: FeatureType = linear("Bridge", Other, 8.0, 12.0);
pub const AQUEDUCT: FeatureType = linear("Aqueduct", Other, 8.0, 3.0);
pub const WALL: FeatureType = linear("Wall", Other, 4.0, 2.0);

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
