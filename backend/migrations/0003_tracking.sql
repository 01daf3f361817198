-- Room on each page lets a position be rewritten without touching the index.
ALTER TABLE vehicle_positions SET (fillfactor = 40);--> statement-breakpoint
ALTER TABLE feed_versions SET (fillfactor = 10);--> statement-breakpoint
CREATE INDEX shifts_by_start ON shifts (org_id, starts_at);--> statement-breakpoint
CREATE INDEX assignments_by_vehicle ON assignments (vehicle_id, coalesce(ended_at, 'infinity'));--> statement-breakpoint
-- The trigger's arguments name the columns that hold the ids to note, before and after the change.
CREATE FUNCTION note_fleet_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO fleet_changes (org_id, subject_id)
  SELECT DISTINCT (changed ->> 'org_id')::uuid, (changed ->> id_column)::uuid
  FROM (VALUES (to_jsonb(OLD)), (to_jsonb(NEW))) AS versions (changed), unnest(TG_ARGV) AS id_column
  WHERE changed ->> 'org_id' IS NOT NULL AND changed ->> id_column IS NOT NULL;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER fleet_change AFTER INSERT OR UPDATE OR DELETE ON vehicles
  FOR EACH ROW EXECUTE FUNCTION note_fleet_change('id');--> statement-breakpoint
CREATE TRIGGER fleet_change AFTER INSERT OR UPDATE OR DELETE ON shifts
  FOR EACH ROW EXECUTE FUNCTION note_fleet_change('vehicle_id');--> statement-breakpoint
CREATE TRIGGER fleet_change AFTER INSERT OR UPDATE OR DELETE ON alerts
  FOR EACH ROW EXECUTE FUNCTION note_fleet_change('vehicle_id');--> statement-breakpoint
CREATE TRIGGER fleet_change AFTER INSERT OR UPDATE ON ac_settings
  FOR EACH ROW EXECUTE FUNCTION note_fleet_change('vehicle_id');--> statement-breakpoint
CREATE TRIGGER fleet_change AFTER INSERT OR UPDATE ON trip_lines
  FOR EACH ROW EXECUTE FUNCTION note_fleet_change('booking_id');--> statement-breakpoint
CREATE TRIGGER fleet_change AFTER INSERT OR DELETE ON gps_keys
  FOR EACH ROW EXECUTE FUNCTION note_fleet_change('id');--> statement-breakpoint
CREATE TRIGGER fleet_change AFTER UPDATE ON users
  FOR EACH ROW WHEN (
    (OLD.name, OLD.phone, OLD.role, OLD.active, OLD.archived_at)
    IS DISTINCT FROM (NEW.name, NEW.phone, NEW.role, NEW.active, NEW.archived_at)
  ) EXECUTE FUNCTION note_fleet_change('id');--> statement-breakpoint
CREATE TRIGGER fleet_change AFTER UPDATE ON bookings
  FOR EACH ROW WHEN (
    (OLD.status IN ('dispatched', 'picked_up') OR NEW.status IN ('dispatched', 'picked_up'))
    AND (OLD.status, OLD.assignment_id, OLD.route_polyline)
      IS DISTINCT FROM (NEW.status, NEW.assignment_id, NEW.route_polyline)
  ) EXECUTE FUNCTION note_fleet_change('vehicle_id', 'driver_id');
