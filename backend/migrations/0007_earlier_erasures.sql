-- Tracks that a tracker sent again after their booking was anonymised.
DELETE FROM trip_fixes WHERE booking_id IN (SELECT id FROM bookings WHERE anonymised_at IS NOT NULL);--> statement-breakpoint
INSERT INTO unscrubbed_erasures (at)
SELECT at FROM audit_entries WHERE action IN ('anonymised', 'user_erased') ORDER BY at LIMIT 1;--> statement-breakpoint
-- The embedded database blanks a page's free space whenever it writes the page. Older pages are written afresh, once.
DO $$
BEGIN
  IF version() LIKE '%PGlite%' THEN
    EXECUTE 'REPACK alerts; REPACK audit_notes; REPACK booked_pickups; REPACK bookings; REPACK invoice_payments;
      REPACK payments; REPACK signatures; REPACK trip_lines; REPACK users; REPACK pg_statistic';
    IF EXISTS (SELECT FROM bookings WHERE anonymised_at IS NOT NULL) THEN
      EXECUTE 'REPACK trip_fixes';
    END IF;
  END IF;
END
$$;
