CREATE TYPE "public"."event_kind" AS ENUM('open', 'open_denied', 'configure', 'pair', 'remove');--> statement-breakpoint
CREATE TYPE "public"."gate_state" AS ENUM('active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."access_mode" AS ENUM('permanent', 'window', 'whileAllowed');--> statement-breakpoint
CREATE TYPE "public"."membership_state" AS ENUM('invited', 'active', 'suspended', 'expired', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'admin', 'operator', 'user', 'temporary');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"guesses" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" text PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"gate_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"kind" "event_kind" NOT NULL,
	"result" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"offline" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"module_id" text NOT NULL,
	"firmware" text NOT NULL,
	"encrypted_key" "bytea" NOT NULL,
	"state" "gate_state" DEFAULT 'active' NOT NULL,
	"key_version" integer DEFAULT 1 NOT NULL,
	"min_key_version" integer DEFAULT 0 NOT NULL,
	"bars" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"pulse_ms" integer DEFAULT 500 NOT NULL,
	"auto_close_sec" integer,
	"revision" integer DEFAULT 1 NOT NULL,
	"delivered_revision" integer DEFAULT 0 NOT NULL,
	"last_seen_at" timestamp (3) with time zone,
	"firmware_seen_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "pairings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"module_id" text NOT NULL,
	"firmware" text NOT NULL,
	"encrypted_key" "bytea" NOT NULL,
	"account_id" uuid NOT NULL,
	"proof_hash" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitation_mails" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"recipient" text NOT NULL,
	"inviter" text NOT NULL,
	"site_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"account_id" uuid,
	"invite_email" text NOT NULL,
	"role" "role" NOT NULL,
	"state" "membership_state" NOT NULL,
	"granted_by_id" uuid NOT NULL,
	"host_id" uuid,
	"valid_from" timestamp (3) with time zone,
	"valid_until" timestamp (3) with time zone,
	"mode" "access_mode" NOT NULL,
	"allow_on" boolean DEFAULT true NOT NULL,
	"all_gates" boolean NOT NULL,
	"gate_ids" uuid[] NOT NULL,
	"offline_until" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "guests_have_a_host" CHECK ((role = 'temporary') = (host_id is not null))
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gates" ADD CONSTRAINT "gates_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairings" ADD CONSTRAINT "pairings_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairings" ADD CONSTRAINT "pairings_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_granted_by_id_accounts_id_fk" FOREIGN KEY ("granted_by_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_host_id_memberships_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "events_by_site" ON "events" USING btree ("site_id","at","id");--> statement-breakpoint
CREATE INDEX "events_by_gate" ON "events" USING btree ("gate_id","site_id","at","id");--> statement-breakpoint
CREATE INDEX "events_by_account" ON "events" USING btree ("account_id","site_id","at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "gates_by_module" ON "gates" USING btree ("module_id") WHERE state = 'active';--> statement-breakpoint
CREATE INDEX "gates_by_site" ON "gates" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "gates_with_bars" ON "gates" USING btree ("id") WHERE bars <> '[]';--> statement-breakpoint
CREATE UNIQUE INDEX "pairings_by_module" ON "pairings" USING btree ("module_id");--> statement-breakpoint
CREATE INDEX "invitation_mails_by_inviter" ON "invitation_mails" USING btree ("inviter");--> statement-breakpoint
CREATE INDEX "invitation_mails_due" ON "invitation_mails" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_by_email" ON "memberships" USING btree ("site_id","invite_email") WHERE state <> 'revoked';--> statement-breakpoint
CREATE INDEX "memberships_by_account" ON "memberships" USING btree ("account_id","site_id") WHERE account_id is not null;--> statement-breakpoint
CREATE INDEX "memberships_by_host" ON "memberships" USING btree ("host_id") WHERE host_id is not null;--> statement-breakpoint
CREATE INDEX "memberships_of_managers" ON "memberships" USING btree ("site_id") WHERE role in ('owner', 'admin', 'operator');--> statement-breakpoint
CREATE INDEX "memberships_unattached" ON "memberships" USING btree ("invite_email") WHERE account_id is null;--> statement-breakpoint
CREATE INDEX "memberships_by_end" ON "memberships" USING btree ("site_id","valid_until") WHERE valid_until is not null and state in ('invited', 'active', 'suspended');--> statement-breakpoint
CREATE INDEX "sites_by_owner" ON "sites" USING btree ("owner_id");