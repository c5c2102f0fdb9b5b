-- Up Migration

-- One row for each sign-in. A phone keeps the credential that it was paired with, so it cannot
-- inherit the account of a later employee who receives the same login.
CREATE TABLE credentials (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id text NOT NULL,
  user_name text NOT NULL,
  encrypted_secret bytea NOT NULL,
  verified_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON credentials (user_id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  credential_id uuid NOT NULL UNIQUE REFERENCES credentials ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE pairing_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code_hash bytea NOT NULL UNIQUE,
  credential_id uuid NOT NULL REFERENCES sessions (credential_id) ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  is_redeemed boolean NOT NULL DEFAULT false
);
CREATE INDEX ON pairing_codes (credential_id);

CREATE TABLE pairings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  credential_id uuid NOT NULL REFERENCES credentials ON DELETE CASCADE,
  paired_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON pairings (credential_id);

-- No foreign key: a row must outlive the pairing, because a phone that pairs again repeats its
-- local_id values.
CREATE TABLE deliveries (
  user_id text NOT NULL,
  local_id uuid NOT NULL,
  message_id uuid NOT NULL DEFAULT gen_random_uuid(),
  recipient_id text NOT NULL,
  status text NOT NULL CHECK (status IN ('sending', 'sent', 'failed', 'unknown')),
  attempt_count integer NOT NULL DEFAULT 1,
  attempted_at timestamptz NOT NULL DEFAULT now(),
  chat_cursor text,
  portal_message_id text,
  failure_reason text,
  PRIMARY KEY (user_id, local_id),
  UNIQUE (user_id, recipient_id, portal_message_id)
);

-- The column names and their order are those of rate-limiter-flexible.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
