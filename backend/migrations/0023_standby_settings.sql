ALTER TABLE "organisations" ADD COLUMN "stands_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "auto_standby" boolean DEFAULT false NOT NULL;