//! Writes an `.osm` file from elements placed in metres, and reads back what the API serves.

use std::fmt::Write;

use geo::Coord;
use serde_json::Value;
use yonder_server::import::ImportSummary;
use yonder_server::projection::Projection;

pub use crate::support::import_bytes;
use crate::support::{TestApp, TestResponse, format_tags};

/// Metres east and north of the origin.
pub type Point = (i32, i32);

/// The centre of a coverage cell.
pub const ORIGIN: Coord = Coord {
    x: 11.025,
    y: 48.005,
};
pub const MONUMENT: &str = "historic=monument,name=Column";

/// Tags are written `key=value,key=value`. An untagged node's id follows from its position.
#[derive(Clone)]
pub struct Extract {
    projection: Projection,
    xml: String,
}

impl Extract {
    pub fn new() -> Self {
        Self::at(ORIGIN)
    }

    pub fn at(origin: Coord) -> Self {
        Self {
            projection: Projection::new(origin),
            xml: String::new(),
        }
    }

    /// Declares a square of this half-width around the origin.
    pub fn bounds(mut self, reach_m: i32) -> Self {
        let (min, max) = (
            self.to_coord((-reach_m, -reach_m)),
            self.to_coord((reach_m, reach_m)),
        );
        let attributes = format!(
            r#"minlat="{}" minlon="{}" maxlat="{}" maxlon="{}""#,
            min.y, min.x, max.y, max.x
        );
        write!(self.xml, "<bounds {attributes}/>").unwrap();
        self
    }

    pub fn node(mut self, id: i64, point: Point, tags: &str) -> Self {
        let (Coord { x, y }, tags) = (self.to_coord(point), format_tags(tags));
        write!(
            self.xml,
            r#"<node id="{id}" lat="{y:.7}" lon="{x:.7}">{tags}</node>"#
        )
        .unwrap();
        self
    }

    /// A monument named after its id.
    pub fn monument(self, id: i64, point: Point) -> Self {
        self.node(id, point, &format!("historic=monument,name=M{id}"))
    }

    pub fn way(self, id: i64, points: &[Point], tags: &str) -> Self {
        self.clipped_way(id, points, &[], tags)
    }

    /// A way that refers to all `points`, in a file that lacks the nodes of `missing`.
    pub fn clipped_way(mut self, id: i64, points: &[Point], missing: &[Point], tags: &str) -> Self {
        for &point in points.iter().filter(|point| !missing.contains(point)) {
            self = self.node(to_node_id(point), point, "");
        }
        write!(self.xml, r#"<way id="{id}">"#).unwrap();
        for &point in points {
            write!(self.xml, r#"<nd ref="{}"/>"#, to_node_id(point)).unwrap();
        }
        write!(self.xml, "{}</way>", format_tags(tags)).unwrap();
        self
    }

    pub fn square(self, id: i64, center: Point, side_m: i32, tags: &str) -> Self {
        self.way(id, &build_square(center, side_m), tags)
    }

    /// `ways` are pairs of a way id and a role.
    pub fn relation(mut self, id: i64, ways: &[(i64, &str)], tags: &str) -> Self {
        write!(self.xml, r#"<relation id="{id}">"#).unwrap();
        for (way_id, role) in ways {
            write!(
                self.xml,
                r#"<member type="way" ref="{way_id}" role="{role}"/>"#
            )
            .unwrap();
        }
        write!(self.xml, "{}</relation>", format_tags(tags)).unwrap();
        self
    }

    pub fn to_xml(&self) -> String {
        format!(
            r#"<?xml version="1.0" encoding="UTF-8"?><osm version="0.6">{}</osm>"#,
            self.xml
        )
    }

    pub async fn import_into(&self, app: &TestApp) -> ImportSummary {
        import_bytes(app, self.to_xml()).await.unwrap()
    }

    pub async fn serve(&self) -> TestApp {
        let app = TestApp::start().await;
        self.import_into(&app).await;
        app
    }

    fn to_coord(&self, (x, y): Point) -> Coord {
        self.projection
            .unproject((f64::from(x), f64::from(y)).into())
    }
}

pub fn build_square((x, y): Point, side_m: i32) -> [Point; 5] {
    let half_m = side_m / 2;
    [(-1, -1), (1, -1), (1, 1), (-1, 1), (-1, -1)]
        .map(|(dx, dy)| (x + dx * half_m, y + dy * half_m))
}

fn to_node_id((x, y): Point) -> i64 {
    (i64::from(x) + 500_000) * 1_000_000 + i64::from(y) + 500_000
}

pub async fn request_places(app: &TestApp, center: Coord, radius_m: u32) -> TestResponse {
    app.get(&format!(
        "/places?lat={}&lon={}&radius={radius_m}",
        center.y, center.x
    ))
    .await
}

/// The places within 6 km of the origin, by name.
pub async fn list_places(app: &TestApp) -> Vec<Value> {
    let mut body = request_places(app, ORIGIN, 6000).await.expect_ok();
    let mut places: Vec<Value> = serde_json::from_value(body["places"].take()).unwrap();
    places.sort_by_key(|place| place["name"].to_string());
    places
}

pub async fn list_names(app: &TestApp) -> Vec<String> {
    let places = list_places(app).await;
    places
        .iter()
        .map(|place| place["name"].as_str().unwrap().to_owned())
        .collect()
}

pub async fn get_only_place(app: &TestApp) -> Value {
    let mut places = list_places(app).await;
    assert_eq!(places.len(), 1, "{places:?}");
    places.remove(0)
}

pub async fn list_buildings(app: &TestApp) -> Vec<Value> {
    let path = format!("/buildings?lat={}&lon={}&radius=1500", ORIGIN.y, ORIGIN.x);
    serde_json::from_value(app.get(&path).await.expect_ok()["buildings"].take()).unwrap()
}

/// The footprint of a served place, in metres from the origin.
pub fn to_polygon(ring: &Value) -> geo::Polygon {
    let pairs: Vec<(f64, f64)> = serde_json::from_value(ring.clone()).unwrap();
    let coords = pairs
        .iter()
        .map(|&(lat, lon)| Projection::new(ORIGIN).project((lon, lat).into()));
    geo::Polygon::new(coords.collect(), Vec::new())
}

#[track_caller]
pub fn assert_area(place: &Value, expected_m2: f64) {
    let area_m2 = geo::Area::unsigned_area(&to_polygon(&place["polygon"]));
    assert!(
        (area_m2 / expected_m2 - 1.0).abs() < 0.1,
        "area is {area_m2} m²"
    );
}
