CREATE TABLE "collect_reminders" (
	"shop_id" uuid PRIMARY KEY NOT NULL,
	"by_email" boolean DEFAULT true NOT NULL,
	"reminded_for" date
);
--> statement-breakpoint
CREATE TABLE "invoice_nudges" (
	"invoice_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"called_at" timestamp(3) with time zone,
	"shared_at" timestamp(3) with time zone,
	CONSTRAINT "invoice_nudges_invoice_id_revision_pk" PRIMARY KEY("invoice_id","revision")
);
--> statement-breakpoint
ALTER TABLE "collect_reminders" ADD CONSTRAINT "collect_reminders_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_nudges" ADD CONSTRAINT "invoice_nudges_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE cascade ON UPDATE no action;