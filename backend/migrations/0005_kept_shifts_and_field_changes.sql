ALTER TABLE "audit_entries" ADD COLUMN "changes" jsonb;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "suspended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "audit_by_subject" ON "audit_entries" USING btree ("subject_id") WHERE "audit_entries"."subject_id" is not null;--> statement-breakpoint
ALTER TABLE shifts DROP CONSTRAINT shifts_one_per_vehicle;--> statement-breakpoint
ALTER TABLE shifts ADD CONSTRAINT shifts_one_per_vehicle
  EXCLUDE USING gist (vehicle_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE (NOT suspended);
