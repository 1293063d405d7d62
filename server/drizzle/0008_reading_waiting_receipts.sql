INSERT INTO "tasks" ("kind", "payload") SELECT 'read receipt', jsonb_build_object('toRead', "id") FROM "receipts" WHERE "status" = 'uploaded' ORDER BY "queued_at", "id";
