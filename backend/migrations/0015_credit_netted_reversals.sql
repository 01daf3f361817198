-- The first release took a reversed trip off a later invoice, and left it to be paid on its own. That credit moves
-- back to the invoice that billed the trip, as far as that one is unpaid. No total changes, nor what a hospital owes.
DO $$
DECLARE
  netted record;
  moved bigint;
  moved_at timestamptz;
BEGIN
  FOR netted IN
    SELECT DISTINCT ON (later.position, line.booking_id) later.org_id, later.id AS later_id, later.number AS later_number,
      later.issued_at, earlier.id AS earlier_id, earlier.number AS earlier_number, line.credit, reversal.recorded_by
    FROM (SELECT p.invoice_id, p.booking_id, -sum(p.amount) AS credit FROM payments p
      WHERE p.method = 'billed' AND p.invoice_id IS NOT NULL GROUP BY 1, 2 HAVING sum(p.amount) < 0) AS line
    JOIN payments reversal USING (invoice_id, booking_id)
    JOIN payments original ON original.id = reversal.reverses_id
    JOIN invoices later ON later.id = line.invoice_id
    JOIN invoices earlier ON earlier.id = original.invoice_id
    WHERE earlier.id <> later.id AND earlier.hospital_id = later.hospital_id
    ORDER BY later.position, line.booking_id, earlier.position
  LOOP
    SELECT least(netted.credit, total - paid - credited) INTO moved FROM invoices WHERE id = netted.earlier_id;
    CONTINUE WHEN moved <= 0;
    moved_at := greatest(netted.issued_at, (SELECT max(recorded_at) FROM invoice_payments WHERE invoice_id = netted.earlier_id));
    INSERT INTO invoice_payments (org_id, invoice_id, kind, amount, method, reference, recorded_by, recorded_at) VALUES
      (netted.org_id, netted.later_id, 'transfer', -moved, 'credit', netted.earlier_number, netted.recorded_by, moved_at),
      (netted.org_id, netted.earlier_id, 'transfer', moved, 'credit', netted.later_number, netted.recorded_by, moved_at);
    UPDATE invoices SET paid = paid - moved WHERE id = netted.later_id;
    UPDATE invoices SET paid = paid + moved WHERE id = netted.earlier_id;
  END LOOP;
END
$$;
