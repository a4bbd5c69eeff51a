-- Stories, apart from the map tables because their licences differ from the ODbL.
CREATE TABLE source_records (
    place_id text COLLATE "C" NOT NULL REFERENCES places ON DELETE CASCADE,
    provider text NOT NULL CHECK (provider IN ('parkAuthority', 'encyclopedia', 'mapProvider')),
    language text NOT NULL,
    -- Serves readers for whom the provider has no record in their language or in English.
    is_fallback boolean NOT NULL,
    -- Came from `import-sources`. No job replaces or deletes such a record.
    is_operator_supplied boolean NOT NULL,
    title text NOT NULL,
    text text NOT NULL,
    summary text NOT NULL,
    url text NOT NULL CHECK (url LIKE 'https://%'),
    license text NOT NULL,
    license_url text NOT NULL,
    fetched_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (place_id, provider, language)
);

-- Each provider's best record of a place, for a reader of `reader_language`.
CREATE FUNCTION select_source_records(id text, reader_language text)
RETURNS SETOF source_records LANGUAGE sql STABLE AS $$
    SELECT DISTINCT ON (provider) *
    FROM source_records
    WHERE place_id = id AND (is_fallback OR language IN (reader_language, 'en'))
    ORDER BY provider, language = reader_language DESC, language = 'en' DESC, language
$$;

-- A finished search for a place's article, whether or not it found one.
CREATE TABLE wikipedia_lookups (
    place_id text COLLATE "C" NOT NULL REFERENCES places ON DELETE CASCADE,
    reader_language text NOT NULL,
    -- The name and tags that the search used. The lookup is void once they change.
    fingerprint text NOT NULL,
    article_language text,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (place_id, reader_language)
);

-- The National Park Service's parks and places, before they are matched to ours.
CREATE TABLE nps_entries (
    id text PRIMARY KEY,
    is_park boolean NOT NULL,
    -- A park's own code, or the codes of the parks that a place belongs to.
    park_codes text[] NOT NULL,
    title text NOT NULL,
    -- A park's name without its designation.
    short_title text,
    text text NOT NULL,
    url text NOT NULL,
    location geography NOT NULL
);
CREATE INDEX nps_entries_location_index ON nps_entries USING gist (location);

CREATE TABLE nps_boundaries (
    park_code text PRIMARY KEY,
    -- Null if the service publishes no boundary for the park.
    boundary geometry,
    fetched_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX nps_boundaries_boundary_index ON nps_boundaries USING gist (boundary);

CREATE TABLE nps_status (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    catalog_fetched_at timestamptz,
    -- The service has refused NPS_API_KEY since the last import of the catalogue.
    is_key_rejected boolean NOT NULL DEFAULT false,
    -- Null when entries or boundaries changed after the last match.
    matched_dataset_version bigint
);
INSERT INTO nps_status DEFAULT VALUES;

-- Upstream limits apply to the deployment, so all server processes share this state.
CREATE TABLE upstream_throttles (
    upstream text PRIMARY KEY,
    -- When the next request is due if requests are evenly spaced.
    next_request_at timestamptz NOT NULL DEFAULT now(),
    paused_until timestamptz NOT NULL DEFAULT now()
);
INSERT INTO upstream_throttles (upstream) VALUES ('wikimedia'), ('nps');

-- One row per request that may be in flight.
CREATE TABLE upstream_slots (
    id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    upstream text NOT NULL REFERENCES upstream_throttles,
    leased_until timestamptz NOT NULL DEFAULT now()
);
INSERT INTO upstream_slots (upstream) VALUES ('wikimedia'), ('wikimedia'), ('wikimedia'), ('nps');
