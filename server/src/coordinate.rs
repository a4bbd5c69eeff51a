//! The API's two forms of a WGS 84 position, and their conversion from and to `geo`'s x and y.

use serde::{Deserialize, Serialize};
use utoipa::{
    PartialSchema, ToSchema,
    openapi::{ArrayBuilder, RefOr, Schema, schema::ArrayItems},
};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Coordinate {
    #[schema(minimum = -90, maximum = 90)]
    pub lat: f64,
    #[schema(minimum = -180, maximum = 180)]
    pub lon: f64,
}

/// Names the field but not its value, which is a user's location.
#[derive(Debug, PartialEq, thiserror::Error)]
pub enum CoordinateError {
    #[error("lat must be a number from -90 to 90")]
    Latitude,
    #[error("lon must be a number from -180 to 180")]
    Longitude,
}

impl Coordinate {
    pub fn validate(self) -> Result<Self, CoordinateError> {
        if !(-90.0..=90.0).contains(&self.lat) {
            return Err(CoordinateError::Latitude);
        }
        if !(-180.0..=180.0).contains(&self.lon) {
            return Err(CoordinateError::Longitude);
        }
        Ok(self)
    }
}

impl From<geo::Coord> for Coordinate {
    fn from(coord: geo::Coord) -> Self {
        Self {
            lat: coord.y,
            lon: coord.x,
        }
    }
}

impl From<Coordinate> for geo::Point {
    fn from(coordinate: Coordinate) -> Self {
        Self::new(coordinate.lon, coordinate.lat)
    }
}

/// A position that is serialized as `[lat, lon]`.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct LatLon(pub f64, pub f64);

impl From<Coordinate> for LatLon {
    fn from(coordinate: Coordinate) -> Self {
        Self(coordinate.lat, coordinate.lon)
    }
}

impl PartialSchema for LatLon {
    fn schema() -> RefOr<Schema> {
        let number = || {
            Schema::Object(utoipa::openapi::Object::with_type(
                utoipa::openapi::Type::Number,
            ))
        };
        ArrayBuilder::new()
            .description(Some("[lat, lon]"))
            .prefix_items([number(), number()])
            .items(ArrayItems::False)
            .min_items(Some(2))
            .max_items(Some(2))
            .into()
    }
}

impl ToSchema for LatLon {}
