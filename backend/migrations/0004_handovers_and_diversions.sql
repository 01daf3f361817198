ALTER TABLE "bookings" ADD COLUMN "handover" jsonb;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "diversions" jsonb;--> statement-breakpoint
DROP TRIGGER fleet_change ON bookings;--> statement-breakpoint
CREATE TRIGGER fleet_change AFTER UPDATE ON bookings
  FOR EACH ROW WHEN (
    (OLD.status IN ('dispatched', 'picked_up') OR NEW.status IN ('dispatched', 'picked_up'))
    AND (OLD.status, OLD.assignment_id, OLD.vehicle_id, OLD.route_polyline, OLD.handover)
      IS DISTINCT FROM (NEW.status, NEW.assignment_id, NEW.vehicle_id, NEW.route_polyline, NEW.handover)
  ) EXECUTE FUNCTION note_fleet_change('vehicle_id', 'driver_id');
