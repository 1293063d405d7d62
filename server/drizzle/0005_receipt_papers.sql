CREATE TABLE "distinct_receipts" (
	"receipt_id" uuid NOT NULL,
	"other_id" uuid NOT NULL,
	CONSTRAINT "distinct_receipts_receipt_id_other_id_pk" PRIMARY KEY("receipt_id","other_id")
);
--> statement-breakpoint
CREATE TABLE "photo_turns" (
	"photo_url" text PRIMARY KEY NOT NULL,
	"degrees" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipt_sheets" (
	"receipt_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"photo_url" text NOT NULL,
	CONSTRAINT "receipt_sheets_receipt_id_position_pk" PRIMARY KEY("receipt_id","position")
);
--> statement-breakpoint
DROP INDEX "receipt_lines_item";--> statement-breakpoint
DROP INDEX "receipts_queue";--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "receipt_id" uuid;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "about" jsonb;--> statement-breakpoint
ALTER TABLE "receipt_claims" ADD COLUMN "tab" uuid;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD COLUMN "unit" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "unlisted_wholesaler" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "duplicate_of" uuid;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "complaint" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "complained_of" jsonb;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "recheck" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "save_id" uuid;--> statement-breakpoint
ALTER TABLE "distinct_receipts" ADD CONSTRAINT "distinct_receipts_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "distinct_receipts" ADD CONSTRAINT "distinct_receipts_other_id_receipts_id_fk" FOREIGN KEY ("other_id") REFERENCES "public"."receipts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_turns" ADD CONSTRAINT "photo_turns_photo_url_photos_url_fk" FOREIGN KEY ("photo_url") REFERENCES "public"."photos"("url") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_sheets" ADD CONSTRAINT "receipt_sheets_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_sheets" ADD CONSTRAINT "receipt_sheets_photo_url_photos_url_fk" FOREIGN KEY ("photo_url") REFERENCES "public"."photos"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "distinct_receipts_other" ON "distinct_receipts" USING btree ("other_id");--> statement-breakpoint
CREATE INDEX "receipt_sheets_photo" ON "receipt_sheets" USING btree ("photo_url");--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_duplicate_of_receipts_id_fk" FOREIGN KEY ("duplicate_of") REFERENCES "public"."receipts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_receipt" ON "messages" USING btree ("receipt_id") WHERE "messages"."receipt_id" is not null;--> statement-breakpoint
CREATE INDEX "receipts_paper" ON "receipts" USING btree ("paper_id") WHERE "receipts"."paper_id" is not null;--> statement-breakpoint
CREATE INDEX "receipts_original" ON "receipts" USING btree ("duplicate_of") WHERE "receipts"."duplicate_of" is not null;--> statement-breakpoint
CREATE INDEX "receipts_noted" ON "receipts" USING btree ("shop_id") WHERE "receipts"."note" is not null or "receipts"."unlisted_wholesaler" is not null;--> statement-breakpoint
CREATE INDEX "receipt_lines_item" ON "receipt_lines" USING btree ("shop_id","item_key","item_name","receipt_id","quantity","unit","amount","printed_amount");--> statement-breakpoint
CREATE INDEX "receipts_queue" ON "receipts" USING btree ("queued_at","id") WHERE "receipts"."status" = 'uploaded' or "receipts"."complaint" is not null or "receipts"."recheck" is not null;--> statement-breakpoint
-- A half whose other half was deleted is a whole receipt.
UPDATE receipts SET paper_id = NULL WHERE paper_id IN (SELECT paper_id FROM receipts WHERE paper_id IS NOT NULL GROUP BY paper_id HAVING count(*) = 1);
--> statement-breakpoint
-- A waiting half follows its counted half.
UPDATE receipts rest SET purchase_date = half.purchase_date, wholesaler_id = half.wholesaler_id,
  tax_type = CASE half.tax_type WHEN 'exempt' THEN 'taxable' ELSE 'exempt' END
FROM receipts half WHERE half.paper_id = rest.paper_id AND rest.status = 'uploaded' AND half.status IN ('entered', 'invoiced');
--> statement-breakpoint
-- A duplicate's original is a live receipt of another paper with the same photo.
UPDATE receipts copy SET duplicate_of = (
  SELECT original.id FROM photos own
  JOIN photos same ON same.sha256 = own.sha256
  JOIN receipts original ON original.photo_url = same.url
  WHERE own.url = copy.photo_url AND original.shop_id = copy.shop_id AND original.status <> 'rejected'
    AND coalesce(original.paper_id, original.id) <> coalesce(copy.paper_id, copy.id)
  ORDER BY original.status = 'uploaded', original.created_at LIMIT 1)
WHERE copy.status = 'rejected' AND copy.duplicate;
--> statement-breakpoint
-- Failing that, it is the only counted paper of the same wholesaler and date.
UPDATE receipts copy SET duplicate_of = (
  SELECT (array_agg(original.id ORDER BY original.created_at))[1] FROM receipts original
  WHERE original.shop_id = copy.shop_id AND original.wholesaler_id = copy.wholesaler_id
    AND original.purchase_date = copy.purchase_date AND original.status IN ('entered', 'invoiced')
    AND coalesce(original.paper_id, original.id) <> coalesce(copy.paper_id, copy.id)
  HAVING count(DISTINCT coalesce(original.paper_id, original.id)) = 1)
WHERE copy.status = 'rejected' AND copy.duplicate AND copy.duplicate_of IS NULL;
--> statement-breakpoint
-- A duplicate with no original counts nowhere, and half a paper is no copy: both go back to the operators.
WITH lost AS (
  SELECT id, reject_reason FROM receipts copy WHERE status = 'rejected' AND duplicate AND (duplicate_of IS NULL
    OR EXISTS (SELECT FROM receipts half WHERE half.paper_id = copy.paper_id AND half.duplicate_of IS NULL))
), requeued AS (
  UPDATE receipts SET status = 'uploaded', duplicate = false, duplicate_of = NULL, reject_reason = NULL,
    version = version + 1, queued_at = now(), updated_at = now()
  WHERE id IN (SELECT id FROM lost)
)
INSERT INTO receipt_changes (receipt_id, actor_email, action, changes)
SELECT id, 'system', 'requeued', jsonb_build_object('rejectReason', jsonb_build_array(reject_reason, NULL)) FROM lost;
