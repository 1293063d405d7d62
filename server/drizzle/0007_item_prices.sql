CREATE TABLE "bought_lines" (
	"receipt_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"shop_id" uuid NOT NULL,
	"spelling" text NOT NULL,
	"purchase_date" date NOT NULL,
	"registered_at" timestamp(3) with time zone NOT NULL,
	"wholesaler_id" uuid NOT NULL,
	"unit" text,
	"quantity" double precision NOT NULL,
	"paid_tenths" double precision NOT NULL,
	CONSTRAINT "bought_lines_receipt_id_position_pk" PRIMARY KEY("receipt_id","position")
);
--> statement-breakpoint
CREATE TABLE "item_decisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_key" text NOT NULL,
	"item_name" text NOT NULL,
	"into_key" text NOT NULL,
	"into_name" text NOT NULL,
	"same" boolean NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "item_decisions_pair" UNIQUE("item_key","into_key")
);
--> statement-breakpoint
CREATE TABLE "shop_spellings" (
	"shop_id" uuid NOT NULL,
	"spelling" text NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "shop_spellings_shop_id_spelling_pk" PRIMARY KEY("shop_id","spelling")
);
--> statement-breakpoint
ALTER TABLE "bought_lines" ADD CONSTRAINT "bought_lines_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_spellings" ADD CONSTRAINT "shop_spellings_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bought_lines_item" ON "bought_lines" USING btree ("shop_id","spelling","purchase_date","registered_at","position","receipt_id","wholesaler_id","unit","quantity","paid_tenths");--> statement-breakpoint
CREATE INDEX "shop_spellings_spelling" ON "shop_spellings" USING btree ("spelling","shop_id");--> statement-breakpoint
INSERT INTO "bought_lines" ("receipt_id", "position", "shop_id", "spelling", "purchase_date", "registered_at", "wholesaler_id", "unit", "quantity", "paid_tenths")
SELECT r."id", l."position", r."shop_id", l."item_key", r."purchase_date", r."created_at", r."wholesaler_id", l."unit",
	CASE WHEN l."quantity" >= 0.001 AND l."amount" > 0 THEN l."quantity" ELSE 0 END,
	coalesce(l."printed_amount"::float8 * 10, l."amount"::float8 * CASE WHEN r."tax_type" = 'taxable' THEN 11 ELSE 10 END)
FROM "receipt_lines" l JOIN "receipts" r ON r."id" = l."receipt_id"
WHERE r."status" IN ('entered', 'invoiced') AND l."item_key" <> '판독불가';--> statement-breakpoint
INSERT INTO "shop_spellings" ("shop_id", "spelling", "name")
SELECT b."shop_id", b."spelling", mode() WITHIN GROUP (ORDER BY l."item_name")
FROM "bought_lines" b JOIN "receipt_lines" l USING ("receipt_id", "position")
GROUP BY b."shop_id", b."spelling";
