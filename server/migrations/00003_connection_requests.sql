-- +goose Up
CREATE TABLE connection_requests (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  business_name text NOT NULL,
  store_name text NOT NULL,
  city text NOT NULL,
  note text NOT NULL,
  currency text NOT NULL,
  currency_exponent smallint NOT NULL,
  time_zone text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
  reject_reason text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  decided_at timestamptz,
  CONSTRAINT rejection_needs_reject_reason CHECK (status <> 'rejected' OR btrim(reject_reason) <> '')
);
CREATE UNIQUE INDEX connection_requests_pending_key ON connection_requests (user_id) WHERE status = 'pending';
CREATE INDEX ON connection_requests (user_id, created_at);

-- +goose StatementBegin
-- The operator decides with one UPDATE in the database console, so the consequences are a trigger.
CREATE FUNCTION decide_connection_request() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  new_organization_id uuid := gen_random_uuid();
  new_membership_id uuid := gen_random_uuid();
BEGIN
  IF OLD.status <> 'pending' THEN
    RAISE EXCEPTION 'connection request % is already %', OLD.id, OLD.status;
  END IF;
  NEW.decided_at := now();

  IF NEW.status = 'approved' THEN
    INSERT INTO organizations (id, name, currency, currency_exponent)
      VALUES (new_organization_id, NEW.business_name, NEW.currency, NEW.currency_exponent);
    INSERT INTO stores (organization_id, name, city, time_zone)
      VALUES (new_organization_id, NEW.store_name, NEW.city, NEW.time_zone);
    INSERT INTO memberships (organization_id, id, user_id, role, display_name, phone)
      SELECT new_organization_id, new_membership_id, id, 'owner', display_name, phone
      FROM users WHERE id = NEW.user_id;
    UPDATE sessions SET organization_id = new_organization_id, membership_id = new_membership_id
      WHERE user_id = NEW.user_id AND membership_id IS NULL;
  END IF;
  RETURN NEW;
END $$;
-- +goose StatementEnd

CREATE TRIGGER decide_connection_request BEFORE UPDATE OF status ON connection_requests
  FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION decide_connection_request();
