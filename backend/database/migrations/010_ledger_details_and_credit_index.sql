-- Up Migration

-- An entry keeps the session's start and the batch's new expiry, because both can change later.
ALTER TABLE credit_ledger ADD session_starts_at timestamptz, ADD valid_until date;
UPDATE credit_ledger SET session_starts_at = starts_at FROM bookings WHERE bookings.id = booking_id;

-- An index that referred to `remaining` would prevent a heap-only update on every booking.
ALTER TABLE credit_batches ADD has_remaining boolean GENERATED ALWAYS AS (remaining > 0) STORED;
DROP INDEX credit_batches_valid_until_id_idx;
CREATE INDEX credit_batches_expiring ON credit_batches (valid_until, id) WHERE has_remaining;
