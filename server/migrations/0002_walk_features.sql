-- The ways, squares and fences that walking graphs are built from: one row per OpenStreetMap
-- element. Rows join by node id when a graph is built, so extracts need no stitching.
CREATE TABLE walk_features (
    id text COLLATE "C" PRIMARY KEY,
    extract_id integer NOT NULL,
    -- A point of the element.
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    is_clipped boolean NOT NULL,
    -- Longitude as x. A box across the antimeridian extends beyond 180 or -180.
    bounds box NOT NULL,
    -- `routing::store::StoredFeatures` in the postcard format, which starts with its version.
    features bytea NOT NULL
);
CREATE INDEX walk_features_bounds_index ON walk_features USING spgist (bounds);
CREATE INDEX walk_features_extract_id_index ON walk_features (extract_id);
