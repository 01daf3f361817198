ALTER TABLE "bookings" ADD COLUMN "return_of" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "when_ready" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "paused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "bookings_on_pause" ON "bookings" USING btree ("scheduled_at") WHERE (paused and status = 'pending');