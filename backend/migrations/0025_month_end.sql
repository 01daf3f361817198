CREATE TABLE "trip_bills" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"number" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"first_layout" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "patient_reference" text;--> statement-breakpoint
ALTER TABLE "hospitals" ADD COLUMN "gstin" text;--> statement-breakpoint
ALTER TABLE "credit_notes" ADD COLUMN "first_layout" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "invoice_payments" ADD COLUMN "backdated_to" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "hospital_gstin" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "first_layout" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "tds" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "written_off" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_bills" ADD CONSTRAINT "trip_bills_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_bills" ADD CONSTRAINT "trip_bills_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "trip_bills_one_per_number" ON "trip_bills" USING btree ("org_id","number");--> statement-breakpoint
CREATE INDEX "bookings_by_filing" ON "bookings" USING btree ("org_id",coalesce(completed_at, cancelled_at, dropped_at),"serial") WHERE coalesce(completed_at, cancelled_at, dropped_at) is not null;--> statement-breakpoint
UPDATE invoices SET first_layout = true;
--> statement-breakpoint
UPDATE credit_notes SET first_layout = true;
--> statement-breakpoint
-- A trip's bill went by the number of its latest receipt. It keeps that one.
INSERT INTO trip_bills (booking_id, org_id, number, issued_at, first_layout)
SELECT DISTINCT ON (booking_id) booking_id, payments.org_id, receipt_number, recorded_at, true
FROM payments JOIN bookings ON bookings.id = booking_id
WHERE fare_final IS NOT NULL AND receipt_number IS NOT NULL AND NOT reversed
ORDER BY booking_id, position DESC;
