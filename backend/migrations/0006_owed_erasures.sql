CREATE TABLE "named_owners" (
	"phone_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unscrubbed_erasures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "erasure_requested_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "erasure_requested_by" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_erasure_requested_by_users_id_fk" FOREIGN KEY ("erasure_requested_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bookings_owed_erasure" ON "bookings" USING btree ("org_id","serial") WHERE "bookings"."erasure_requested_at" is not null and "bookings"."anonymised_at" is null;--> statement-breakpoint
CREATE INDEX "bookings_retained" ON "bookings" USING btree ("org_id",coalesce("completed_at", "cancelled_at")) WHERE "bookings"."anonymised_at" is null;