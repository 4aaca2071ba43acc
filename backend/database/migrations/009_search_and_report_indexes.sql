-- Up Migration

-- The week's figures and the provider report aggregate a date range from this index alone.
DROP INDEX bookings_starts_at_id_idx;
CREATE INDEX bookings_by_start ON bookings (starts_at, id)
INCLUDE (ends_at, provider_id, type, status);
-- An index-only scan skips only the pages that have been vacuumed.
ALTER TABLE bookings SET (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 2000);

-- A search of one or two letters filters this index in name order.
DROP INDEX users_member_order;
CREATE INDEX users_member_order ON users (search_text, id)
INCLUDE (name, phone, member_no, active, photo_id, deleted_at) WHERE role = 'member';

CREATE INDEX users_member_phone ON users (phone COLLATE "C") WHERE role = 'member';

-- The same expression in PL/pgSQL, which keeps its plan. An SQL body is planned for every statement.
CREATE OR REPLACE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
    RETURN regexp_replace(
        translate(lower(public.unaccent('public.unaccent', input)), 'ς', 'σ'), '[[:punct:]]', '', 'g');
END $$;
