CREATE TABLE "reading_scores" (
	"day" date NOT NULL,
	"field" text NOT NULL,
	"entered" integer NOT NULL,
	"read" integer NOT NULL,
	"kept" integer NOT NULL,
	CONSTRAINT "reading_scores_day_field_pk" PRIMARY KEY("day","field")
);
--> statement-breakpoint
CREATE TABLE "sheet_readings" (
	"receipt_id" uuid NOT NULL,
	"photo_url" text NOT NULL,
	"page" jsonb,
	"read_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sheet_readings_receipt_id_photo_url_pk" PRIMARY KEY("receipt_id","photo_url")
);
--> statement-breakpoint
ALTER TABLE "sheet_readings" ADD CONSTRAINT "sheet_readings_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_readings" ADD CONSTRAINT "sheet_readings_photo_url_photos_url_fk" FOREIGN KEY ("photo_url") REFERENCES "public"."photos"("url") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sheet_readings_photo" ON "sheet_readings" USING btree ("photo_url");--> statement-breakpoint
CREATE INDEX "sheet_readings_age" ON "sheet_readings" USING btree ("read_at");