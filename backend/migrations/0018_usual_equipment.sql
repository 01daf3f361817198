-- A vehicle that nobody has listed would be flagged for every need, and an ALS would count for no more than a BLS.
UPDATE "vehicles" SET "carries" = CASE "type"
  WHEN 'ALS' THEN '["oxygen", "ventilator", "monitor", "suction", "paramedic"]'::jsonb
  ELSE '["oxygen", "suction"]'::jsonb END
WHERE "type" IN ('ALS', 'BLS') AND "carries" = '[]'::jsonb;
