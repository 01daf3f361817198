UPDATE bookings SET in_review = held.amount
FROM (SELECT booking_id, sum(amount) AS amount FROM payments WHERE state = 'review' GROUP BY 1) AS held
WHERE bookings.id = held.booking_id;--> statement-breakpoint
UPDATE invoice_payments SET kind = 'reversal' WHERE amount < 0;--> statement-breakpoint
-- A reversal that was waiting for the next invoice becomes a credit note, dated when it was made.
-- One that a later invoice already took has been credited there, and both invoices stay as issued.
DO $$
DECLARE
  reversal record;
  pair record;
  series text;
  serial bigint;
  note uuid;
BEGIN
  FOR reversal IN
    SELECT p.id, p.org_id, -p.amount AS amount, original.invoice_id, greatest(p.recorded_at, i.issued_at) AS at
    FROM payments p JOIN payments original ON original.id = p.reverses_id JOIN invoices i ON i.id = original.invoice_id
    WHERE p.method = 'billed' AND p.invoice_id IS NULL ORDER BY at, p.position
  LOOP
    SELECT 'C/' || to_char(year, 'YY') || '-' || to_char(year + interval '1 year', 'YY') || '/' INTO series
    FROM (SELECT (reversal.at AT TIME ZONE 'Asia/Kolkata') - interval '3 months' AS year) AS financial;
    INSERT INTO counters (org_id, name, value) VALUES (reversal.org_id, series, 1)
    ON CONFLICT (org_id, name) DO UPDATE SET value = counters.value + 1 RETURNING value INTO serial;
    INSERT INTO credit_notes (org_id, invoice_id, number, amount, issued_at)
    VALUES (reversal.org_id, reversal.invoice_id, series || lpad(serial::text, 6, '0'), reversal.amount, reversal.at)
    RETURNING id INTO note;
    UPDATE payments SET credit_note_id = note WHERE id = reversal.id;
    UPDATE invoices SET credited = credited + reversal.amount WHERE id = reversal.invoice_id;
  END LOOP;

  -- What that leaves overpaid goes against the same hospital's unpaid invoices, oldest first.
  LOOP
    SELECT source.org_id, source.id AS source_id, source.number AS source_number,
      target.id AS target_id, target.number AS target_number,
      least(source.paid + source.credited - source.total, target.total - target.paid - target.credited) AS amount,
      greatest(target.issued_at,
        (SELECT max(issued_at) FROM credit_notes WHERE invoice_id IN (source.id, target.id)),
        (SELECT max(recorded_at) FROM invoice_payments WHERE invoice_id IN (source.id, target.id))) AS at,
      (SELECT p.recorded_by FROM credit_notes n JOIN payments p ON p.credit_note_id = n.id
        WHERE n.invoice_id = source.id ORDER BY n.position DESC LIMIT 1) AS recorded_by
    INTO pair
    FROM invoices source JOIN invoices target USING (hospital_id)
    WHERE source.credited > 0 AND source.paid + source.credited > source.total
      AND target.paid + target.credited < target.total
    ORDER BY source.position, target.position LIMIT 1;
    EXIT WHEN NOT FOUND;
    INSERT INTO invoice_payments (org_id, invoice_id, kind, amount, method, reference, recorded_by, recorded_at) VALUES
      (pair.org_id, pair.source_id, 'transfer', -pair.amount, 'credit', pair.target_number, pair.recorded_by, pair.at),
      (pair.org_id, pair.target_id, 'transfer', pair.amount, 'credit', pair.source_number, pair.recorded_by, pair.at);
    UPDATE invoices SET paid = paid - pair.amount WHERE id = pair.source_id;
    UPDATE invoices SET paid = paid + pair.amount WHERE id = pair.target_id;
  END LOOP;
END
$$;
