-- Up Migration

CREATE TABLE notifications (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL,
    -- The facts at the time, so that a later change does not rewrite an earlier notification.
    details jsonb NOT NULL,
    -- Set by scheduled jobs, so that a repeated run does not notify twice.
    deduplication_key text,
    is_read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, id);
CREATE INDEX ON notifications ((details->>'memberId'));
CREATE UNIQUE INDEX ON notifications (deduplication_key) WHERE deduplication_key IS NOT NULL;
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT is_read;

ALTER TABLE users ADD receives_optional_mail boolean NOT NULL DEFAULT true;

CREATE TABLE calendar_feeds (
    user_id uuid PRIMARY KEY REFERENCES users,
    token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid()
);
