-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Lower case, with no accents or punctuation. unaccent is not immutable, and a restore runs with an
-- empty search_path, so a generated column needs this schema-qualified wrapper.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT regexp_replace(
        translate(lower(public.unaccent('public.unaccent', input)), 'ς', 'σ'), '[[:punct:]]', '', 'g')
$$;

ALTER TABLE users ADD search_text text GENERATED ALWAYS AS (
    ' ' || normalize_search_text(name || ' ' || member_no) || ' ' || coalesce(phone, '')
) STORED;

CREATE INDEX users_member_search ON users USING gin (search_text gin_trgm_ops)
WHERE role = 'member';
CREATE INDEX users_member_order ON users (search_text, id) WHERE role = 'member';
