CREATE TABLE "history_pins" (
	"org_id" uuid NOT NULL,
	"name_hash" text NOT NULL,
	"cell" text NOT NULL,
	CONSTRAINT "history_pins_org_id_name_hash_pk" PRIMARY KEY("org_id","name_hash")
);
--> statement-breakpoint
ALTER TABLE "history_imports" ADD COLUMN "fingerprint" text;--> statement-breakpoint
ALTER TABLE "history_pins" ADD CONSTRAINT "history_pins_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;