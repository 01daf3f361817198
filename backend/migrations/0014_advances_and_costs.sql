ALTER TABLE "bookings" ADD COLUMN "costs" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "kind" text DEFAULT 'fare' NOT NULL;--> statement-breakpoint
CREATE INDEX "bookings_owing_refund" ON "bookings" USING btree ("org_id","serial") WHERE (fare_final - paid - written_off) < 0;--> statement-breakpoint
CREATE INDEX "bookings_holding_advance" ON "bookings" USING btree ("org_id") WHERE (fare_final is null and paid > 0);