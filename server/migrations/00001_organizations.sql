-- +goose Up
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  currency_exponent smallint NOT NULL CHECK (currency_exponent BETWEEN 0 AND 4),
  cashiers_can_refund boolean NOT NULL DEFAULT false,
  cashiers_can_discount boolean NOT NULL DEFAULT false,
  default_tax_rate numeric(6, 3) NOT NULL DEFAULT 0 CHECK (default_tax_rate BETWEEN 0 AND 100),
  tax_included boolean NOT NULL DEFAULT true,
  scale_labels jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz NOT NULL DEFAULT now()
);

-- The catalog version and the document numbers. They have their own rows, so that
-- incrementing one does not contend with foreign-key checks on organizations.
CREATE TABLE organization_counters (
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  name text NOT NULL,
  value bigint NOT NULL,
  PRIMARY KEY (organization_id, name)
);

-- +goose StatementBegin
-- The alphabet omits 0, O, 1 and I, which people confuse. The first six bytes of a version 4 UUID are random.
CREATE FUNCTION generate_store_code() RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  random_bytes bytea;
  candidate text;
BEGIN
  LOOP
    random_bytes := uuid_send(gen_random_uuid());
    SELECT string_agg(substr('23456789ABCDEFGHJKLMNPQRSTUVWXYZ', get_byte(random_bytes, byte_index) % 32 + 1, 1), '')
      INTO candidate FROM generate_series(0, 5) AS byte_index;
    EXIT WHEN NOT EXISTS (SELECT FROM stores WHERE code = candidate);
  END LOOP;
  RETURN candidate;
END $$;
-- +goose StatementEnd

CREATE TABLE stores (
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  city text NOT NULL,
  time_zone text NOT NULL,
  code text NOT NULL UNIQUE DEFAULT generate_store_code(),
  shifts_enabled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (organization_id, id)
);

CREATE TABLE memberships (
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'stock_clerk', 'cashier')),
  display_name text NOT NULL,
  status text NOT NULL DEFAULT 'accepted' CHECK (status IN ('invited', 'declined', 'accepted')),
  phone text,
  pin_hash text,
  -- The person deleted their account. The row remains, because sales refer to it.
  anonymized boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (organization_id, id)
);
CREATE UNIQUE INDEX memberships_user_key ON memberships (user_id, organization_id);
CREATE UNIQUE INDEX memberships_phone_key ON memberships (phone, organization_id);
CREATE UNIQUE INDEX memberships_owner_key ON memberships (organization_id) WHERE role = 'owner';

-- An owner has every store and no rows here.
CREATE TABLE membership_stores (
  organization_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  store_id uuid NOT NULL,
  PRIMARY KEY (organization_id, membership_id, store_id),
  FOREIGN KEY (organization_id, membership_id) REFERENCES memberships ON DELETE CASCADE,
  FOREIGN KEY (organization_id, store_id) REFERENCES stores ON DELETE CASCADE
);

-- One row. A restore replaces sync_epoch, which invalidates every sync cursor.
CREATE TABLE sync_state (sync_epoch uuid NOT NULL);
INSERT INTO sync_state VALUES (gen_random_uuid());
