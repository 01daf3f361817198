CREATE TABLE "extras" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"price" bigint NOT NULL,
	"unit" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fixed_prices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"vehicle_type" text NOT NULL,
	"origin" jsonb NOT NULL,
	"destination" jsonb NOT NULL,
	"both_ways" boolean DEFAULT false NOT NULL,
	"price" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rate_cards" DROP CONSTRAINT "rate_cards_one_each";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "fixed_price" jsonb;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "extras" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "agreed_fare" bigint;--> statement-breakpoint
ALTER TABLE "rate_cards" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "rate_cards" ADD COLUMN "is_default" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "rate_cards" ADD COLUMN "return_percent" integer;--> statement-breakpoint
ALTER TABLE "rate_cards" ADD COLUMN "night" jsonb;--> statement-breakpoint
ALTER TABLE "rate_cards" ADD COLUMN "free_waiting_minutes" integer;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "max_discount_percent" integer;--> statement-breakpoint
ALTER TABLE "extras" ADD CONSTRAINT "extras_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixed_prices" ADD CONSTRAINT "fixed_prices_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "extras_one_name" ON "extras" USING btree ("org_id",lower("name"),"unit");--> statement-breakpoint
CREATE INDEX "fixed_prices_by_organisation" ON "fixed_prices" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "rate_cards_one_name" ON "rate_cards" USING btree ("org_id","vehicle_type",coalesce("hospital_id", "org_id"),lower(coalesce("name", 'Standard')));--> statement-breakpoint
CREATE UNIQUE INDEX "rate_cards_one_default" ON "rate_cards" USING btree ("org_id","vehicle_type",coalesce("hospital_id", "org_id")) WHERE "rate_cards"."is_default";--> statement-breakpoint
UPDATE bookings
SET rate_card = '{"name": null, "isDefault": true, "returnPercent": null, "night": null, "freeWaitingMinutes": null}'::jsonb || rate_card
WHERE jsonb_typeof(rate_card) = 'object';
