DROP INDEX "receipts_totals";--> statement-breakpoint
DROP INDEX "receipts_shop_date";--> statement-breakpoint
CREATE INDEX "receipts_shop_date" ON "receipts" USING btree ("shop_id","purchase_date","created_at","id","status","wholesaler_id","total_amount","vat_amount","tax_type","evidence","invoice_id","paper_id");