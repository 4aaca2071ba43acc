-- Up Migration

-- The accounts that an import created. Importing sends no mail.
CREATE TABLE invitations (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE ON UPDATE CASCADE,
    -- NULL until `send-invitations` queues the mail.
    send_at timestamptz
);

-- Lets a rerun recognize a row after its member was edited or erased.
CREATE TABLE imported_rows (
    row_hash text PRIMARY KEY,
    created_at timestamptz NOT NULL
);
