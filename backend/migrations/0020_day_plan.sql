ALTER TABLE "bookings" ADD COLUMN "planned_vehicle_id" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "planned_by" uuid;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "pickup_minutes" integer DEFAULT 10 NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "drop_minutes" integer DEFAULT 10 NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "auto_dispatch" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_planned_vehicle_id_vehicles_id_fk" FOREIGN KEY ("planned_vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_planned_by_users_id_fk" FOREIGN KEY ("planned_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bookings_pencilled" ON "bookings" USING btree ("org_id","scheduled_at") WHERE (planned_vehicle_id is not null and status = 'pending' and not (paused or when_ready));