ALTER TABLE "bookings" ADD COLUMN "road" jsonb;--> statement-breakpoint
ALTER TABLE "hospitals" ADD COLUMN "other_names" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "hospitals" ADD COLUMN "place" jsonb;--> statement-breakpoint
ALTER TABLE "saved_places" ADD COLUMN "approximate" boolean DEFAULT false NOT NULL;