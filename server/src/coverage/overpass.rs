//! The Overpass API: the query for one tile, and its reply as OpenStreetMap elements.

use std::collections::BTreeMap;
use std::time::Duration;

use serde::Deserialize;
use url::Url;

use super::Tile;
use crate::osm::{
    Bounds, ElementId, ElementType, Member, OsmData, OsmElements, Position, Relation, Tags, Way,
};
use crate::upstream::{self, UpstreamError};

/// Overpass admits a query sooner if it declares small limits.
const QUERY_SETTINGS: &str = "[out:json][timeout:60][maxsize:268435456]";
/// The query's timeout, 15 s in the server's queue, and the transfer.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(100);
const MAX_REPLY_BYTES: usize = 128 << 20;

/// Named objects, buildings, and what the walking network needs.
const TILE_SELECTORS: [&str; 14] = [
    "nw[name]",
    "nw[wikipedia]",
    "nw[barrier]",
    "node[entrance]",
    "way[building]",
    r#"way["building:part"][height]"#,
    "way[highway]",
    "way[railway=platform]",
    "wr[man_made=pier]",
    "wr[place=square]",
    "way[amenity=fountain]",
    r#"rel[type=multipolygon][~"^(building|building:part|highway)$"~"."]"#,
    r#"rel[name][type~"^(building|bridge|site)$"]"#,
    r#"rel[name][type!=route][~"^(amenity|heritage|historic|leisure|man_made|tourism)$"~"."]"#,
];
/// A box matches only areas whose outline touches it. These are also sought around its centre.
const ENCLOSING_AREA_SELECTORS: [&str; 2] = [
    r#"wr[name][leisure~"^(park|nature_reserve)$"]"#,
    r#"wr[name][boundary~"^(national_park|protected_area)$"]"#,
];

#[derive(Debug, thiserror::Error)]
pub enum OverpassError {
    #[error(transparent)]
    Upstream(#[from] UpstreamError),
    #[error("Overpass aborted the query, so its reply is partial")]
    Aborted,
    #[error("the Overpass reply lacks the geometry of a way")]
    MissingGeometry,
}

pub async fn fetch_tile(
    client: &reqwest::Client,
    url: &Url,
    tile: Tile,
) -> Result<OsmData, OverpassError> {
    let request = client
        .post(url.clone())
        .timeout(REQUEST_TIMEOUT)
        .form(&[("data", build_query(tile.get_bounds()))]);
    let response = upstream::send_request(request).await?;
    let reply: Reply = upstream::read_json(response, MAX_REPLY_BYTES).await?;
    reply.into_data()
}

/// Member ways are listed too, because only a way carries the node ids that connect it.
fn build_query(bounds: Bounds) -> String {
    let Bounds {
        west,
        south,
        east,
        north,
    } = bounds;
    let (lat, lon) = (south.midpoint(north), west.midpoint(east));
    let in_box = TILE_SELECTORS
        .iter()
        .chain(&ENCLOSING_AREA_SELECTORS)
        .map(|selector| format!("{selector}({south},{west},{north},{east});"));
    let around_center = ENCLOSING_AREA_SELECTORS
        .iter()
        .map(|selector| format!("{selector}(pivot.enclosing);"));
    let statements: String = in_box.chain(around_center).collect();
    format!(
        "{QUERY_SETTINGS};is_in({lat:.2},{lon:.2})->.enclosing;({statements})->.found;\
         (node.found;way.found;node(r.found);way(r.found););out body geom qt;\
         rel.found;out body qt;"
    )
}

#[derive(Deserialize)]
struct Reply {
    elements: Vec<ReplyElement>,
    remark: Option<String>,
}

/// One struct for all element types, because a tagged enum would buffer each element twice.
#[derive(Deserialize)]
struct ReplyElement {
    #[serde(rename = "type")]
    element_type: String,
    id: i64,
    lat: Option<f64>,
    lon: Option<f64>,
    #[serde(default)]
    tags: BTreeMap<String, String>,
    #[serde(default)]
    nodes: Vec<i64>,
    #[serde(default)]
    geometry: Vec<Option<ReplyPoint>>,
    #[serde(default)]
    members: Vec<ReplyMember>,
}

#[derive(Deserialize)]
struct ReplyMember {
    #[serde(rename = "type")]
    element_type: String,
    #[serde(rename = "ref")]
    id: i64,
    role: String,
    #[serde(default)]
    geometry: Vec<Option<ReplyPoint>>,
}

#[derive(Clone, Copy, Deserialize)]
struct ReplyPoint {
    lat: f64,
    lon: f64,
}

impl Reply {
    fn into_data(self) -> Result<OsmData, OverpassError> {
        if self.remark.is_some_and(|remark| remark.contains("error")) {
            return Err(OverpassError::Aborted);
        }
        let mut elements = OsmElements::default();
        let mut member_ways = OsmElements::default();
        for element in self.elements {
            element.add_to(&mut elements, &mut member_ways)?;
        }
        // Of two ways with one id the first is kept, which is the one with tags and node ids.
        elements.append(member_ways);

        let data = OsmData::from(elements);
        let has_geometry = |way: &Way| {
            way.node_ids
                .iter()
                .any(|&id| data.find_position(id).is_some())
        };
        if data.ways().iter().all(has_geometry) {
            Ok(data)
        } else {
            Err(OverpassError::MissingGeometry)
        }
    }
}

impl ReplyElement {
    fn add_to(
        self,
        elements: &mut OsmElements,
        member_ways: &mut OsmElements,
    ) -> Result<(), UpstreamError> {
        let (id, tags) = (self.id, self.tags.into_iter().collect());
        match self.element_type.parse() {
            Ok(ElementType::Node) => {
                let point = self
                    .lat
                    .zip(self.lon)
                    .map(|(lat, lon)| ReplyPoint { lat, lon });
                let position = to_position(point).ok_or(UpstreamError::Malformed)?;
                elements.add_node(id, position, tags);
            }
            Ok(ElementType::Way) => {
                for (&node_id, point) in self.nodes.iter().zip(self.geometry) {
                    if let Some(position) = to_position(point) {
                        elements.add_node(node_id, position, Tags::default());
                    }
                }
                let node_ids = self.nodes.into();
                elements.ways.push(Way { id, node_ids, tags });
            }
            Ok(ElementType::Relation) => {
                let members = self.members.into_iter();
                let members = members.filter_map(|m| m.into_member(member_ways)).collect();
                elements.relations.push(Relation { id, members, tags });
            }
            Err(()) => {}
        }
        Ok(())
    }
}

impl ReplyMember {
    /// Inline geometry has no node ids, so each position gets one that is derived from it.
    fn into_member(self, member_ways: &mut OsmElements) -> Option<Member> {
        let node_ids: Box<[i64]> = self
            .geometry
            .into_iter()
            .filter_map(to_position)
            .map(|position| {
                let node_id = derive_node_id(position);
                member_ways.add_node(node_id, position, Tags::default());
                node_id
            })
            .collect();
        if !node_ids.is_empty() {
            let (id, tags) = (self.id, Tags::default());
            member_ways.ways.push(Way { id, node_ids, tags });
        }
        Some(Member {
            element: ElementId::new(self.element_type.parse().ok()?, self.id),
            role: self.role.into(),
        })
    }
}

fn to_position(point: Option<ReplyPoint>) -> Option<Position> {
    point.and_then(|point| Position::from_degrees(point.lat, point.lon))
}

/// Positive, and far above every real id.
fn derive_node_id(position: Position) -> i64 {
    const LAT_OFFSET_E7: i64 = 1_000_000_000;
    ((i64::from(position.lat_e7) + LAT_OFFSET_E7) << 32)
        | i64::from(position.lon_e7.cast_unsigned())
}
