-- The haversine formula on a sphere of the Earth's mean radius.
CREATE FUNCTION get_distance_km(
  from_lat double precision,
  from_lng double precision,
  to_lat double precision,
  to_lng double precision
) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371.0088 * asin(sqrt(
  sin(radians(to_lat - from_lat) / 2) ^ 2
  + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ^ 2
));

-- Numbers the cells of a 0.5° grid row by row. src/geocoding/grid-cells.ts lists the same ids.
CREATE FUNCTION get_grid_cell_id(lat double precision, lng double precision) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor((lat + 90) * 2)::integer * 720 + floor((lng + 180) * 2)::integer % 720;

-- loadGazetteer fills the gazetteer tables with data from GeoNames (geonames.org, CC BY 4.0).
CREATE TABLE gazetteer_places (
  -- The GeoNames id.
  id text PRIMARY KEY,
  name text NOT NULL,
  label text NOT NULL,
  -- The normalized names and codes of the town's region and country.
  area_names text[] NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  time_zone text NOT NULL,
  population integer NOT NULL,
  is_district boolean NOT NULL
);
CREATE INDEX gazetteer_places_grid_index ON gazetteer_places (get_grid_cell_id(lat, lng));

CREATE TABLE gazetteer_names (
  -- In the "C" collation, the names with a given prefix are one index range.
  normalized_name text COLLATE "C" NOT NULL,
  place_id text NOT NULL,
  -- Higher when the name more probably means this town.
  base_score real NOT NULL
);
CREATE INDEX gazetteer_names_index ON gazetteer_names (normalized_name) INCLUDE (place_id, base_score);

-- Has one row once the gazetteer is loaded.
CREATE TABLE gazetteer_loads (min_population integer NOT NULL);
