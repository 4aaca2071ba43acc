-- Up Migration

CREATE TABLE settings (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    name text NOT NULL DEFAULT 'Kettlebook',
    timezone text NOT NULL,
    country text NOT NULL,
    cancel_lead_hours integer NOT NULL DEFAULT 12 CHECK (cancel_lead_hours >= 0),
    auto_confirm boolean NOT NULL DEFAULT false,
    health_declaration text NOT NULL DEFAULT
        'I know of no reason why I should not exercise. I will tell my trainer about any illness, '
        'injury, pregnancy or medication that could affect my training, and I will stop and ask '
        'for help if I feel unwell during a session.'
);

-- Credentials. An account and its profile in `users` share an id, and either can exist alone.
CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL CONSTRAINT accounts_email_unique UNIQUE,
    password_hash text,
    -- A requested new address whose code has not been entered yet.
    pending_email text
);

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    role text NOT NULL CHECK (role IN ('member', 'trainer', 'doctor', 'physio', 'staff')),
    name text NOT NULL,
    phone text,
    dob date,
    photo_id uuid,
    member_no text UNIQUE,
    speciality text,
    onboarded boolean NOT NULL DEFAULT false,
    active boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL,
    deletion_requested_at timestamptz,
    -- The row outlives a deletion, without personal details, so that the gym's totals stay correct.
    deleted_at timestamptz,
    CHECK (role <> 'member' OR member_no IS NOT NULL)
);
CREATE INDEX users_employees ON users (name) WHERE role <> 'member';
CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE SEQUENCE member_numbers START 100001;

-- Skips the numbers that imported members already have.
CREATE FUNCTION generate_member_no() RETURNS text LANGUAGE plpgsql AS $$
DECLARE
    candidate text;
BEGIN
    LOOP
        candidate := nextval('member_numbers');
        EXIT WHEN NOT EXISTS (SELECT FROM users WHERE member_no = candidate);
    END LOOP;
    RETURN candidate;
END $$;

CREATE TABLE health_declarations (
    member_id uuid PRIMARY KEY REFERENCES users,
    text text NOT NULL,
    accepted_at timestamptz NOT NULL
);

CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    last_used_token_hash text,
    created_at timestamptz NOT NULL,
    refreshed_at timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash text PRIMARY KEY,
    parent_token_hash text,
    session_id uuid NOT NULL REFERENCES auth_sessions ON DELETE CASCADE
);
CREATE INDEX ON refresh_tokens (session_id);

CREATE TABLE verification_codes (
    account_id uuid REFERENCES accounts ON DELETE CASCADE ON UPDATE CASCADE,
    purpose text CHECK (purpose IN ('password_reset', 'email_change')),
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, purpose)
);

CREATE TABLE idempotency_keys (
    caller_id uuid,
    key uuid,
    route text NOT NULL,
    record_id text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (caller_id, key)
);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);
