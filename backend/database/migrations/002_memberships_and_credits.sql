-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE memberships (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL REFERENCES users,
    plan_name text NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    -- 'frozen' here is open-ended. Expiry and dated freezes are derived from the dates on each read.
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'frozen', 'cancelled')),
    notes text,
    freeze_start_date date,
    freeze_end_date date CHECK (freeze_end_date >= freeze_start_date),
    -- What the dated freeze extended, so that ending it early can take the unused days back.
    freeze_extensions jsonb,
    version integer NOT NULL DEFAULT 1,
    -- DEFERRABLE checks after the whole statement, so one UPDATE can shift consecutive memberships.
    CONSTRAINT memberships_no_overlap EXCLUDE USING gist (
        member_id WITH =, daterange(start_date, end_date, '[]') WITH &&
    ) WHERE (status <> 'cancelled') DEFERRABLE
);
CREATE INDEX ON memberships (member_id);
CREATE INDEX ON memberships (end_date, id);

CREATE TABLE credit_batches (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL REFERENCES users,
    total integer NOT NULL CHECK (total >= 1),
    remaining integer NOT NULL CHECK (remaining BETWEEN 0 AND total),
    valid_from date NOT NULL,
    valid_until date NOT NULL CHECK (valid_until >= valid_from),
    created_by uuid REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON credit_batches (member_id, valid_until);
CREATE INDEX ON credit_batches (valid_until, id);
