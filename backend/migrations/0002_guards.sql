ALTER TABLE shifts ADD CONSTRAINT shifts_end_after_start CHECK (ends_at > starts_at);--> statement-breakpoint
ALTER TABLE shifts ADD CONSTRAINT shifts_one_per_driver
  EXCLUDE USING gist (driver_id WITH =, tstzrange(starts_at, ends_at) WITH &&);--> statement-breakpoint
ALTER TABLE shifts ADD CONSTRAINT shifts_one_per_vehicle
  EXCLUDE USING gist (vehicle_id WITH =, tstzrange(starts_at, ends_at) WITH &&);--> statement-breakpoint
CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The audit trail is append-only';
END
$$;--> statement-breakpoint
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();
