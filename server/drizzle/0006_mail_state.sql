CREATE TABLE "letter_traces" (
	"id" text PRIMARY KEY NOT NULL,
	"server_id" text,
	"kind" text NOT NULL,
	"payload" jsonb NOT NULL,
	"at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mail_state" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"sending_fault" jsonb,
	"failures" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp(3) with time zone,
	"next_send_at" timestamp(3) with time zone,
	"mailbox_fault" jsonb,
	"mailbox_read_at" timestamp(3) with time zone
);
--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "resent_file" text;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "copy_recipient" text;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "copy_state" text;--> statement-breakpoint
ALTER TABLE "mailbox_cursors" ADD COLUMN "skipped_uids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "accountant_email" text;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "token" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "is_restored" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "letter_traces_server_id" ON "letter_traces" USING btree ("server_id");--> statement-breakpoint
CREATE INDEX "letter_traces_at" ON "letter_traces" USING btree ("at");--> statement-breakpoint
INSERT INTO "letter_traces" ("id", "kind", "payload")
SELECT 'invoice.' || "id", 'e-mail an invoice', jsonb_build_object('deliveryId', "id")
FROM "deliveries" WHERE "state" IN ('pending', 'sent');
