-- Up Migration

CREATE TABLE medical_records (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL REFERENCES users,
    author_id uuid NOT NULL REFERENCES users,
    current_version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    retracted_at timestamptz,
    retracted_by uuid REFERENCES users,
    retraction_reason text
);
CREATE INDEX ON medical_records (member_id);

-- Append-only: an edit adds a row, so earlier content is never overwritten.
CREATE TABLE medical_record_versions (
    record_id uuid REFERENCES medical_records,
    version integer,
    date date NOT NULL,
    note text NOT NULL,
    weight_kg numeric(5, 2) CHECK (weight_kg BETWEEN 20 AND 300),
    photo_ids uuid[] NOT NULL CHECK (cardinality(photo_ids) <= 5),
    edited_by uuid NOT NULL REFERENCES users,
    edited_at timestamptz NOT NULL,
    PRIMARY KEY (record_id, version)
);

CREATE TABLE medical_access_log (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    member_id uuid NOT NULL REFERENCES users,
    actor_id uuid NOT NULL REFERENCES users,
    actor_role text NOT NULL,
    action text NOT NULL CHECK (action IN ('read', 'create', 'edit', 'retract', 'set_email')),
    record_id uuid REFERENCES medical_records,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON medical_access_log (member_id, id);
-- One screen makes several requests, so an actor's reads are logged once a minute.
CREATE UNIQUE INDEX ON medical_access_log (
    member_id, actor_id, date_trunc('minute', created_at AT TIME ZONE 'UTC')
) WHERE action = 'read';

CREATE TABLE clinical_role_grants (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users,
    role text NOT NULL,
    granted_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON clinical_role_grants (user_id);
