CREATE TABLE "unsent_corrections" (
	"invoice_id" uuid PRIMARY KEY NOT NULL,
	"asked_amount" bigint DEFAULT 0 NOT NULL,
	"receipts_amount" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "paper_returns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_name" text NOT NULL,
	"recipient" text NOT NULL,
	"address" text,
	"status" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "unsent_corrections" ADD CONSTRAINT "unsent_corrections_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE cascade ON UPDATE no action;