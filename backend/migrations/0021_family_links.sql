CREATE TABLE "family_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"booking_id" uuid,
	"tracking_token" text,
	"caller_location" jsonb,
	"texted_to" text,
	"link_sms" text,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "public_address" text;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "texts_links" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "family_links" ADD CONSTRAINT "family_links_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "family_links" ADD CONSTRAINT "family_links_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "family_links" ADD CONSTRAINT "family_links_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "family_links_by_token" ON "family_links" USING btree ("tracking_token");--> statement-breakpoint
CREATE UNIQUE INDEX "family_links_by_booking" ON "family_links" USING btree ("booking_id");--> statement-breakpoint
INSERT INTO family_links (org_id, booking_id, tracking_token, created_by, created_at)
  SELECT org_id, id, replace(gen_random_uuid()::text, '-', ''), created_by, created_at
  FROM bookings WHERE anonymised_at IS NULL;
