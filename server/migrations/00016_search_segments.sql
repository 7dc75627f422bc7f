-- +goose Up
DROP INDEX tickets_search_index, customers_search_index, customers_list_index;
DROP FUNCTION build_search_pattern;

-- Returns the LIKE patterns of the words, or NULL if no word has a letter or digit. A word of one or two
-- characters has no trigram of its own, so it matches the start of a word only.
-- +goose StatementBegin
CREATE FUNCTION build_search_patterns(words text[], OUT patterns text[])
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  word text;
BEGIN
  FOREACH word IN ARRAY words LOOP
    word := btrim(normalize_search_text(word));
    CONTINUE WHEN word = '';
    patterns := array_append(patterns, '%' || regexp_replace(word, '^(\S{1,2}( |$))', ' \1') || '%');
  END LOOP;
END $$;
-- +goose StatementEnd

-- Returns an index key for each word's first character and for a trigram at every trigram_step characters.
-- The inputs are search texts or LIKE patterns.
-- The high 32 bits are a hash of the workspace and the segment, so a lookup skips the entries of all others.
-- +goose StatementBegin
CREATE FUNCTION build_search_keys(workspace_id uuid, segment integer, inputs text[], trigram_step integer, OUT keys bigint[])
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  key_prefix bigint := hashtext(workspace_id::text || segment)::bigint << 32;
  input text;
  word text;
BEGIN
  FOREACH input IN ARRAY inputs LOOP
    input := btrim(input, '%');
    FOR start_index IN 1..length(input) - 2 BY trigram_step LOOP
      keys := array_append(keys, key_prefix # hashtext(substr(input, start_index, 3)));
    END LOOP;
    FOREACH word IN ARRAY (string_to_array(input, ' '))[2:] LOOP
      keys := array_append(keys, key_prefix # hashtext(left(word, 1)));
    END LOOP;
  END LOOP;
END $$;
-- +goose StatementEnd

-- Segments follow the order of a ticket list: one of unresolved tickets, then one for every 30 days.
CREATE FUNCTION get_ticket_segment(is_unresolved boolean, updated_at timestamptz) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN is_unresolved THEN -1 ELSE date_part('day', updated_at - 'epoch'::timestamptz)::integer / 30 END;

CREATE INDEX tickets_search_index ON tickets
  USING gin (build_search_keys(workspace_id, get_ticket_segment(is_unresolved, updated_at), ARRAY[search_text], 1)) WITH (fastupdate = off);

-- The list index includes search_text, and an index entry holds at most 2,704 bytes.
ALTER TABLE customers DROP COLUMN search_text;
ALTER TABLE customers ADD COLUMN search_text text NOT NULL
  GENERATED ALWAYS AS (left(normalize_search_text(' ' || name || ' ' || email || ' ' || coalesce(organization, '')), 550)) STORED;
CREATE INDEX customers_list_index ON customers (workspace_id, sort_name, id) INCLUDE (search_text);
CREATE INDEX customers_search_index ON customers
  USING gin (build_search_keys(workspace_id, 0, ARRAY[search_text], 1)) WITH (fastupdate = off);

-- ANALYZE would compute the keys of 30,000 rows for statistics that no query uses.
ALTER INDEX tickets_search_index ALTER COLUMN 1 SET STATISTICS 0;
ALTER INDEX customers_search_index ALTER COLUMN 1 SET STATISTICS 0;
