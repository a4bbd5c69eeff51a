//! `GET /places` and `GET /buildings`.

mod caching;
mod queries;
mod reference;

use serde_json::Value;

use crate::routing::map::Town;

impl Town {
    /// A query around the map's origin. `parameters` starts with the radius.
    pub fn build_query(&self, path: &str, parameters: &str) -> String {
        let origin = self.map.to_coordinate((0, 0));
        format!(
            "{path}?lat={}&lon={}&radius={parameters}",
            origin["lat"], origin["lon"]
        )
    }

    pub async fn list_places(&self, parameters: &str) -> Vec<Value> {
        let body = self
            .app
            .get(&self.build_query("/places", parameters))
            .await
            .expect_ok();
        body["places"].as_array().unwrap().clone()
    }
}

/// The values of one text field, sorted.
pub fn list_field(items: &[Value], field: &str) -> Vec<String> {
    let mut values: Vec<String> = items
        .iter()
        .map(|item| item[field].as_str().unwrap().to_owned())
        .collect();
    values.sort();
    values
}
