-- One row: what all server processes together have asked of Overpass.
CREATE TABLE overpass_usage (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    day date NOT NULL DEFAULT current_date,
    request_count integer NOT NULL DEFAULT 0,
    paused_until timestamptz NOT NULL DEFAULT 'epoch'
);
INSERT INTO overpass_usage DEFAULT VALUES;
