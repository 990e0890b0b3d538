-- +goose Up
-- +goose StatementBegin
-- The operator decides a request in SQL, where no server instance can publish the event.
-- The channel and the payload are those of package event.
CREATE FUNCTION publish_connection_decision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('events', json_build_object('topic', 'account', 'userId', NEW.user_id)::text);
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER publish_connection_decision AFTER UPDATE OF status ON connection_requests
  FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION publish_connection_decision();
