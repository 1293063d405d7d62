DROP INDEX "receipt_lines_item";--> statement-breakpoint
CREATE INDEX "receipt_lines_amount" ON "receipt_lines" USING btree ("shop_id",coalesce("printed_amount", "amount"));