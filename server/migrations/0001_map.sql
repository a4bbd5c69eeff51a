-- Map data derived from OpenStreetMap (ODbL). Longitudes lie in [-180, 180].
CREATE EXTENSION IF NOT EXISTS postgis;

-- One row. Every import increments it in the transaction that changes the data.
CREATE TABLE dataset_version (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    version bigint NOT NULL
);
INSERT INTO dataset_version (version) VALUES (0);

-- One row per imported region or on-demand tile. A newer file of a region keeps the region's row.
CREATE TABLE extracts (
    id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    -- West, south, east and north as the file declares them; null if it declares none.
    bounds double precision[],
    -- Subtracted from the file's negative ids to make them unique; null if it has none.
    negative_id_offset bigint,
    is_on_demand boolean NOT NULL,
    -- The version that the latest import of this extract produced.
    dataset_version bigint NOT NULL DEFAULT 0,
    imported_at timestamptz NOT NULL DEFAULT now()
);

-- The cells of a 0.01 degree grid in which an extract has data.
CREATE TABLE coverage (
    cell_x integer NOT NULL,
    cell_y integer NOT NULL,
    extract_id integer NOT NULL REFERENCES extracts ON DELETE CASCADE,
    PRIMARY KEY (cell_y, cell_x, extract_id)
);
CREATE INDEX coverage_extract_id_index ON coverage (extract_id);

-- Rows are updated in place, so other tables can reference them.
CREATE TABLE places (
    id text COLLATE "C" PRIMARY KEY,
    extract_id integer NOT NULL,
    -- The local name, and its translations by language tag: {"en": "…", "zh-Hant": "…"}.
    name text NOT NULL,
    names jsonb NOT NULL,
    category text NOT NULL
        CHECK (category IN ('fort', 'monument', 'square', 'lighthouse', 'park', 'building', 'other')),
    feature_type text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('point', 'area')),
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    feature_lat double precision NOT NULL,
    feature_lon double precision NOT NULL,
    -- A Point, or a simplified MultiPolygon whose first polygon is the largest.
    geometry geography NOT NULL,
    height_m double precision,
    estimated_height_m double precision,
    estimated_width_m double precision,
    notability integer NOT NULL,
    -- The OpenStreetMap tags of the object and of its merged duplicates, without `name:*`.
    tags jsonb NOT NULL,
    -- The duplicates that this row stands for.
    merged_ids text[] NOT NULL DEFAULT '{}',
    -- The extract lacked some of the object's nodes or members.
    is_clipped boolean NOT NULL,
    fetched_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX places_geometry_index ON places USING gist (geometry);
CREATE INDEX places_extract_id_index ON places (extract_id);

-- `outline` is geometry because a geography index is several times slower to fill. `extract_id`
-- has no foreign key because its trigger would run for each copied row.
CREATE TABLE buildings (
    id text COLLATE "C" PRIMARY KEY,
    extract_id integer NOT NULL,
    -- A vertex of the outline.
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    -- A Polygon of one ring, simplified to 1 m.
    outline geometry NOT NULL,
    height_m real,
    is_clipped boolean NOT NULL
);
-- SP-GiST fills in a third of GiST's time.
CREATE INDEX buildings_outline_index ON buildings USING spgist (outline);
CREATE INDEX buildings_extract_id_index ON buildings (extract_id);
