-- Up Migration

CREATE TABLE photos (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    full_jpeg bytea NOT NULL,
    small_jpeg bytea NOT NULL
);

ALTER TABLE users ADD FOREIGN KEY (photo_id) REFERENCES photos ON DELETE SET NULL;
CREATE INDEX ON users (photo_id) WHERE photo_id IS NOT NULL;
