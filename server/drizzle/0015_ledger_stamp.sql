CREATE TABLE "ledger_stamp" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"stamp" integer NOT NULL
);
