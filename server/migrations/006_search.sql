-- Up Migration
-- Every substring of one to three characters within a word. A name that contains a text has all of that text's
-- n-grams. Unlike pg_trgm, this needs no extension and also serves one or two characters of any script.
CREATE FUNCTION list_ngrams(search_text text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
  SELECT ARRAY(
    SELECT substr(word, start_index, size)
    FROM unnest(string_to_array(search_text, ' ')) word, generate_series(1, 3) size,
      generate_series(1, length(word) - size + 1) start_index
  )
$$;

-- Names are seldom written, and every search would have to read a pending list.
CREATE INDEX ON leagues USING gin (list_ngrams(search_name)) WITH (fastupdate = off);
CREATE INDEX ON divisions USING gin (list_ngrams(search_name)) WITH (fastupdate = off);
CREATE INDEX ON teams USING gin (list_ngrams(search_name)) WITH (fastupdate = off);

-- A search with many matches, or with no text, reads the first of them in name order.
CREATE INDEX ON teams (search_name, id);
CREATE INDEX ON leagues (search_name) WHERE NOT is_private;
CREATE INDEX ON leagues (sport, search_name) WHERE NOT is_private;
CREATE INDEX ON leagues (sport, search_name) WHERE is_flash;
