ALTER TABLE "invoice_handouts" ADD COLUMN "pdf_key" text;--> statement-breakpoint
UPDATE "invoice_handouts" h SET "pdf_key" = i."pdf_key" FROM "invoices" i
WHERE i."id" = h."invoice_id" AND i."total_amount" = h."total_amount" AND i."closed_at" IS NULL;
