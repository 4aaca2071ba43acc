-- Up Migration

CREATE TABLE availability_rules (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    provider_id uuid NOT NULL REFERENCES users,
    weekday smallint NOT NULL CHECK (weekday BETWEEN 0 AND 6),
    start_time time NOT NULL,
    end_time time NOT NULL CHECK (end_time > start_time),
    slot_minutes smallint NOT NULL CHECK (slot_minutes IN (30, 45, 60))
);
CREATE INDEX ON availability_rules (provider_id);

CREATE TABLE time_off (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- NULL closes the whole gym.
    provider_id uuid REFERENCES users,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at)
);
CREATE INDEX ON time_off USING gist (tstzrange(starts_at, ends_at));

CREATE TABLE group_windows (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    title text NOT NULL,
    provider_id uuid REFERENCES users,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    capacity integer NOT NULL CHECK (capacity >= 1),
    booked_count integer NOT NULL DEFAULT 0,
    cancelled boolean NOT NULL DEFAULT false,
    series_id uuid,
    revision integer NOT NULL DEFAULT 0,
    CONSTRAINT group_windows_within_capacity CHECK (booked_count BETWEEN 0 AND capacity),
    CONSTRAINT group_windows_provider_no_overlap EXCLUDE USING gist (
        provider_id WITH =, tstzrange(starts_at, ends_at) WITH &&
    ) WHERE (NOT cancelled)
);
CREATE INDEX ON group_windows (starts_at);

CREATE TABLE bookings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL REFERENCES users,
    provider_id uuid REFERENCES users,
    group_window_id uuid REFERENCES group_windows,
    series_id uuid,
    type text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN group_window_id IS NULL THEN 'trainer' ELSE 'group' END
    ) STORED,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    status text NOT NULL
        CHECK (status IN ('tentative', 'confirmed', 'attended', 'no_show', 'cancelled')),
    credit_batch_id uuid NOT NULL REFERENCES credit_batches,
    credit_restored boolean NOT NULL DEFAULT false,
    cancelled_by uuid REFERENCES users,
    cancel_reason text,
    updated_at timestamptz NOT NULL,
    -- Incremented by every change; the SEQUENCE of a calendar event.
    revision integer NOT NULL DEFAULT 0,
    CHECK (provider_id IS NOT NULL OR group_window_id IS NOT NULL),
    CHECK (status = 'cancelled' OR NOT credit_restored),
    CONSTRAINT bookings_member_no_overlap EXCLUDE USING gist (
        member_id WITH =, tstzrange(starts_at, ends_at) WITH &&
    ) WHERE (status <> 'cancelled'),
    CONSTRAINT bookings_provider_no_overlap EXCLUDE USING gist (
        provider_id WITH =, tstzrange(starts_at, ends_at) WITH &&
    ) WHERE (status <> 'cancelled' AND group_window_id IS NULL)
);
CREATE INDEX ON bookings (member_id, starts_at);
CREATE INDEX ON bookings (provider_id, starts_at);
CREATE INDEX ON bookings (starts_at, id);
CREATE INDEX ON bookings (group_window_id) WHERE group_window_id IS NOT NULL;
CREATE INDEX ON bookings (series_id) WHERE series_id IS NOT NULL;
CREATE INDEX bookings_open ON bookings (starts_at, id) WHERE status IN ('tentative', 'confirmed');
CREATE INDEX bookings_open_by_provider ON bookings (provider_id, starts_at)
WHERE status IN ('tentative', 'confirmed');
CREATE INDEX bookings_clients ON bookings (provider_id, member_id) WHERE status <> 'cancelled';

-- A batch's `remaining` always equals the sum of its deltas.
CREATE TABLE credit_ledger (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    batch_id uuid NOT NULL REFERENCES credit_batches,
    kind text NOT NULL CHECK (kind IN ('grant', 'booking', 'refund', 'adjustment', 'extension')),
    delta integer NOT NULL,
    booking_id uuid REFERENCES bookings,
    reason text,
    created_by uuid REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON credit_ledger (batch_id);

-- A lower id is earlier in line.
CREATE TABLE waitlist_entries (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    group_window_id uuid NOT NULL REFERENCES group_windows,
    member_id uuid NOT NULL REFERENCES users,
    UNIQUE (group_window_id, member_id)
);
CREATE INDEX ON waitlist_entries (member_id);
