DROP INDEX "alerts_one_per_episode";--> statement-breakpoint
ALTER TABLE "alerts" ALTER COLUMN "vehicle_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "place" jsonb;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "switched_at" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "home_stand" jsonb;--> statement-breakpoint
CREATE INDEX "assignments_by_driver" ON "assignments" USING btree ("driver_id",coalesce("ended_at", 'infinity'));--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_one_per_episode" ON "alerts" USING btree ("vehicle_id","kind") WHERE "alerts"."cleared_at" is null and "alerts"."kind" not in ('code_locked', 'waiting_to_confirm', 'sos');--> statement-breakpoint
-- A vehicle without a position is assumed to be at its last drop, which can be corrected or erased afterwards.
CREATE TRIGGER fleet_change_of_drop AFTER UPDATE ON bookings
  FOR EACH ROW WHEN (
    OLD.dropped_at IS NOT NULL AND (OLD.stops, OLD.dropped_at) IS DISTINCT FROM (NEW.stops, NEW.dropped_at)
  ) EXECUTE FUNCTION note_fleet_change('vehicle_id');
