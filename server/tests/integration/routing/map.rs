//! Draws a map in metres east and north of an origin, imports it, and walks on it.

use std::fmt::Write;

use geo::Coord;
use serde_json::{Value, json};
use yonder_server::projection::Projection;

use crate::support::{TestApp, TestResponse, format_tags, import_bytes};

pub type Point = (i32, i32);

pub const FOOTWAY: &str = "highway=footway";

/// Ways share a node wherever they have a point in common. Tags are `key=value,key=value`.
#[derive(Clone)]
pub struct Map {
    projection: Projection,
    nodes: Vec<(i64, Point, String)>,
    ways: Vec<(usize, Vec<i64>, String)>,
    relations: String,
}

impl Map {
    pub fn new() -> Self {
        Self::at(48.013, 11.027)
    }

    pub fn at(lat: f64, lon: f64) -> Self {
        Self {
            projection: Projection::new(Coord { x: lon, y: lat }),
            nodes: Vec::new(),
            ways: Vec::new(),
            relations: String::new(),
        }
    }

    pub fn node(mut self, point: Point, tags: &str) -> Self {
        self.nodes.retain(|node| node.1 != point);
        self.nodes.push((to_node_id(point), point, tags.to_owned()));
        self
    }

    /// Way ids count from 1 in the order of the calls.
    pub fn way(self, points: &[Point], tags: &str) -> Self {
        self.add_way(points, tags, to_node_id)
    }

    /// Adds a way with nodes of its own, even where other ways have one.
    pub fn unjoined_way(self, points: &[Point], tags: &str) -> Self {
        self.add_way(points, tags, |point| -to_node_id(point))
    }

    pub fn polygon(self, corners: &[Point], tags: &str) -> Self {
        self.way(&[corners, &corners[..1]].concat(), tags)
    }

    pub fn rectangle(self, min: Point, max: Point, tags: &str) -> Self {
        self.polygon(&[min, (max.0, min.1), max, (min.0, max.1)], tags)
    }

    pub fn multipolygon(mut self, outer_way_id: usize, inner_way_id: usize, tags: &str) -> Self {
        write!(
            self.relations,
            r#"<relation id="1"><member type="way" ref="{outer_way_id}" role="outer"/><member type="way" ref="{inner_way_id}" role="inner"/><tag k="type" v="multipolygon"/>{}</relation>"#,
            format_tags(tags)
        )
        .unwrap();
        self
    }

    /// Keeps the ways that have a point in `x_range`, each with all its nodes.
    pub fn select_ways(&self, x_range: std::ops::Range<i32>) -> Self {
        let mut map = self.clone();
        let inside_ids: Vec<i64> = self
            .nodes
            .iter()
            .filter(|node| x_range.contains(&node.1.0))
            .map(|node| node.0)
            .collect();
        map.ways
            .retain(|way| way.1.iter().any(|id| inside_ids.contains(id)));
        map.nodes
            .retain(|node| map.ways.iter().any(|way| way.1.contains(&node.0)));
        map
    }

    /// Keeps only the nodes in `x_range`, so that ways refer to missing nodes.
    pub fn clip_nodes(&self, x_range: std::ops::Range<i32>) -> Self {
        let mut map = self.select_ways(x_range.clone());
        map.nodes.retain(|node| x_range.contains(&node.1.0));
        map
    }

    pub fn remove_way(mut self, way_id: usize) -> Self {
        self.ways.retain(|way| way.0 != way_id);
        self
    }

    pub async fn serve(self) -> Town {
        self.serve_with(&[]).await
    }

    pub async fn serve_with(self, variables: &[(&str, &str)]) -> Town {
        let town = Town {
            app: TestApp::start_with(variables).await,
            map: self,
        };
        town.import(&town.map).await;
        town
    }

    pub fn to_coordinate(&self, (x, y): Point) -> Value {
        let (lat, lon) = self.to_degrees((x, y));
        json!({"lat": lat, "lon": lon})
    }

    fn add_way(mut self, points: &[Point], tags: &str, get_id: fn(Point) -> i64) -> Self {
        for &point in points {
            if !self.nodes.iter().any(|node| node.0 == get_id(point)) {
                self.nodes.push((get_id(point), point, String::new()));
            }
        }
        self.ways.push((
            self.ways.len() + 1,
            points.iter().copied().map(get_id).collect(),
            tags.to_owned(),
        ));
        self
    }

    fn to_degrees(&self, (x, y): Point) -> (f64, f64) {
        let degrees = self
            .projection
            .unproject((f64::from(x), f64::from(y)).into());
        (degrees.y, degrees.x)
    }

    #[expect(
        clippy::cast_possible_truncation,
        reason = "maps are a few kilometres wide"
    )]
    fn to_point(&self, lat: f64, lon: f64) -> Point {
        let meters = self.projection.project(Coord { x: lon, y: lat });
        (meters.x.round() as i32, meters.y.round() as i32)
    }

    fn to_xml(&self) -> String {
        let mut xml = String::from(r#"<osm version="0.6">"#);
        for (id, point, tags) in &self.nodes {
            let (lat, lon) = self.to_degrees(*point);
            write!(
                xml,
                r#"<node id="{id}" lat="{lat:.7}" lon="{lon:.7}">{}</node>"#,
                format_tags(tags)
            )
            .unwrap();
        }
        for (id, node_ids, tags) in &self.ways {
            write!(xml, r#"<way id="{id}">"#).unwrap();
            for node_id in node_ids {
                write!(xml, r#"<nd ref="{node_id}"/>"#).unwrap();
            }
            write!(xml, "{}</way>", format_tags(tags)).unwrap();
        }
        xml + &self.relations + "</osm>"
    }
}

fn to_node_id((x, y): Point) -> i64 {
    (i64::from(x) + 100_000) * 1_000_000 + i64::from(y) + 100_000
}

/// A server that has imported a map.
pub struct Town {
    pub app: TestApp,
    pub map: Map,
}

pub struct Walk {
    /// The whole route in metres, without repeated points.
    pub points: Vec<Point>,
    pub path_start: Point,
    pub path_end: Point,
    /// The type, the street name if any, and the position: `left Oak Street at (100, 0)`.
    pub maneuvers: Vec<String>,
    pub body: Value,
}

impl Town {
    pub async fn import(&self, map: &Map) {
        import_bytes(&self.app, map.to_xml()).await.unwrap();
    }

    pub async fn request_route(&self, from: Point, to: Point) -> TestResponse {
        let body = json!({"from": self.map.to_coordinate(from), "to": self.map.to_coordinate(to)});
        self.app.post("/route", &body).await
    }

    pub async fn walk(&self, from: Point, to: Point) -> Walk {
        let body = self.request_route(from, to).await.expect_ok();
        let pairs: Vec<(f64, f64)> = serde_json::from_value(body["route"].clone()).unwrap();
        let mut points: Vec<Point> = pairs
            .iter()
            .map(|&(lat, lon)| self.map.to_point(lat, lon))
            .collect();
        let get_point = |index: &Value| points[usize::try_from(index.as_u64().unwrap()).unwrap()];
        let maneuvers = body["maneuvers"]
            .as_array()
            .unwrap()
            .iter()
            .map(|maneuver| {
                let words: Vec<&str> = ["type", "streetName"]
                    .iter()
                    .filter_map(|key| maneuver[key].as_str())
                    .collect();
                format!(
                    "{} at {:?}",
                    words.join(" "),
                    get_point(&maneuver["routeIndex"])
                )
            });
        let (maneuvers, path_start, path_end) = (
            maneuvers.collect(),
            points[1],
            get_point(&body["pathEndIndex"]),
        );
        points.dedup();
        Walk {
            points,
            path_start,
            path_end,
            maneuvers,
            body,
        }
    }

    pub async fn get_feature_point(&self, name: &str) -> Point {
        let query = sqlx::query_as("SELECT feature_lat, feature_lon FROM places WHERE name = $1");
        let (lat, lon) = query
            .bind(name)
            .fetch_one(&self.app.state.pool)
            .await
            .unwrap();
        self.map.to_point(lat, lon)
    }
}

impl Walk {
    /// The maneuvers between `depart` and `arrive`.
    pub fn get_turns(&self) -> &[String] {
        &self.maneuvers[1..self.maneuvers.len() - 1]
    }
}
