CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"encrypted_values" "bytea" NOT NULL,
	"subject_id" text,
	"dedupe_key" text NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	CONSTRAINT "alerts_userId_kind_dedupeKey_unique" UNIQUE("user_id","kind","dedupe_key")
);
--> statement-breakpoint
CREATE TABLE "application_documents" (
	"application_id" uuid NOT NULL,
	"type" text NOT NULL,
	"user_id" uuid NOT NULL,
	"media_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"encrypted_file_name" "bytea" NOT NULL,
	"encrypted_content" "bytea" NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "application_documents_application_id_type_pk" PRIMARY KEY("application_id","type")
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"status" text NOT NULL,
	"is_open" boolean NOT NULL,
	"amount" bigint,
	"tenure_months" integer,
	"offer_id" uuid,
	"terms" jsonb,
	"consent_id" uuid,
	"encrypted_applicant" "bytea",
	"timeline" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"pending_message" text,
	"lease_expires_at" timestamp with time zone,
	"dispatched_at" timestamp with time zone,
	"lender_ref" text,
	"granted_amount" bigint,
	"rejection" jsonb,
	"raised_flags" text[] DEFAULT '{}' NOT NULL,
	"flag" text,
	"flagged_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lender_webhooks" (
	"lender_id" text NOT NULL,
	"webhook_id" text NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "lender_webhooks_lender_id_webhook_id_pk" PRIMARY KEY("lender_id","webhook_id")
);
--> statement-breakpoint
CREATE TABLE "assistance_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigserial NOT NULL,
	"application_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"staff_id" uuid,
	"encrypted_body" "bytea" NOT NULL,
	"is_awaiting_reply" boolean NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "otp_challenges" (
	"phone_digest" text PRIMARY KEY NOT NULL,
	"otp_digest" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"used_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_name" text,
	"access_token_hash" text NOT NULL,
	"is_identity_check_pending" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_access_token_hash_unique" UNIQUE("access_token_hash")
);
--> statement-breakpoint
CREATE TABLE "bill_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bill_payments_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"biller_id" text NOT NULL,
	"charge_id" uuid NOT NULL,
	"encrypted_details" "bytea",
	"bill_digest" text,
	"amount" bigint NOT NULL,
	"redeemed_points" integer NOT NULL,
	"earned_points" integer DEFAULT 0 NOT NULL,
	"status" text NOT NULL,
	"biller_ref" text,
	"created_at" timestamp with time zone NOT NULL,
	"next_poll_at" timestamp with time zone,
	CONSTRAINT "bill_payments_chargeId_unique" UNIQUE("charge_id")
);
--> statement-breakpoint
CREATE TABLE "bill_quotes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"biller_id" text NOT NULL,
	"encrypted_details" "bytea" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "billers" (
	"id" text PRIMARY KEY NOT NULL,
	"category" text NOT NULL,
	"name" text NOT NULL,
	"region" text,
	"fields" jsonb NOT NULL,
	"fetch_supported" boolean NOT NULL,
	"amount_rule" text NOT NULL,
	"min_amount" bigint NOT NULL,
	"max_amount" bigint NOT NULL,
	"is_active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_catalogue_revisions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "card_catalogue_revisions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"saved_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"product_id" text PRIMARY KEY NOT NULL,
	"record" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"wording_version" integer NOT NULL,
	"recipient_name" text,
	"shared_fields" text[] DEFAULT '{}' NOT NULL,
	"granted_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone,
	"revoked_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"bureau" text NOT NULL,
	"encrypted_claim" "bytea" NOT NULL,
	"filed_on" date,
	"outcome" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "insight_records" (
	"snapshot_id" uuid NOT NULL,
	"digest" text NOT NULL,
	"user_id" uuid NOT NULL,
	"encrypted_insights" "bytea" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "insight_records_snapshot_id_digest_pk" PRIMARY KEY("snapshot_id","digest")
);
--> statement-breakpoint
CREATE TABLE "payment_plans" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"initial_snapshot_id" uuid NOT NULL,
	"monthly_budget" bigint NOT NULL,
	"started_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "simulations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"snapshot_id" uuid NOT NULL,
	"actions" jsonb NOT NULL,
	"effects" jsonb NOT NULL,
	"base_score" integer NOT NULL,
	"projected_low" integer NOT NULL,
	"projected_high" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "instrument_approvals" (
	"instrument_id" text NOT NULL,
	"revision" integer NOT NULL,
	"staff_id" uuid NOT NULL,
	"approved_at" timestamp with time zone NOT NULL,
	CONSTRAINT "instrument_approvals_instrument_id_revision_pk" PRIMARY KEY("instrument_id","revision")
);
--> statement-breakpoint
CREATE TABLE "instruments" (
	"id" text PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"terms" jsonb NOT NULL,
	"is_active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "investment_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"charge_id" uuid NOT NULL,
	"instrument" jsonb NOT NULL,
	"principal" bigint NOT NULL,
	"status" text NOT NULL,
	"start_date" date,
	"partner_ref" text,
	"shared_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"next_poll_at" timestamp with time zone,
	CONSTRAINT "investment_orders_chargeId_unique" UNIQUE("charge_id")
);
--> statement-breakpoint
CREATE TABLE "lenders" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"grievance_contact" text,
	"partner_endpoint" text,
	"encrypted_secret" "bytea",
	"encrypted_previous_secret" "bytea",
	"previous_secret_expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "product_policies" (
	"product_id" text PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"criteria" jsonb NOT NULL,
	"pincode_prefixes" text[]
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" text PRIMARY KEY NOT NULL,
	"lender_id" text NOT NULL,
	"category" text NOT NULL,
	"name" text NOT NULL,
	"is_active" boolean NOT NULL,
	"is_secured" boolean DEFAULT false NOT NULL,
	"required_documents" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_cards" (
	"product_id" text PRIMARY KEY NOT NULL,
	"terms" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "firm_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"amount_max" bigint NOT NULL,
	"rate_pct" numeric(5, 2),
	"expires_on" date NOT NULL,
	"offered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "firm_offers_userId_productId_unique" UNIQUE("user_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "income_declarations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_declaration" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"description" text NOT NULL,
	"reference" text NOT NULL,
	"amount" bigint NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	"checkout_url" text,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"next_poll_at" timestamp with time zone,
	CONSTRAINT "charges_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "account_deletions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"settled_on" date,
	"next_purge_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"name" text,
	"name_on_pan" text,
	"dob" date,
	"encrypted_pan" "bytea",
	"pincode" text,
	"locked_fields" text[] DEFAULT '{}' NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_active_at" timestamp with time zone NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "reward_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reward_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"biller_name" text NOT NULL,
	"kind" text NOT NULL,
	"points" integer NOT NULL,
	"balance_after" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bureau_pulls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"bureau" text NOT NULL,
	"trigger" text NOT NULL,
	"outcome" text,
	"requested_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bureau_rate_limits" (
	"bureau" text PRIMARY KEY NOT NULL,
	"next_slot_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bureau_states" (
	"user_id" uuid NOT NULL,
	"bureau" text NOT NULL,
	"outcome" text,
	"is_pending" boolean DEFAULT false NOT NULL,
	"request_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"next_refresh_at" timestamp with time zone,
	"scheduled_at" timestamp with time zone,
	"encrypted_session" "bytea",
	"summary" json,
	CONSTRAINT "bureau_states_user_id_bureau_pk" PRIMARY KEY("user_id","bureau")
);
--> statement-breakpoint
CREATE TABLE "score_snapshots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"bureau" text NOT NULL,
	"score" integer,
	"factors" jsonb NOT NULL,
	"encrypted_report" "bytea" NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_access_log" (
	"staff_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"action" text NOT NULL,
	"accessed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"password_hash" text NOT NULL,
	"encrypted_totp_secret" "bytea" NOT NULL,
	"last_totp_counter" integer,
	"created_at" timestamp with time zone NOT NULL,
	"disabled_at" timestamp with time zone,
	CONSTRAINT "staff_members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "subscriptions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"charge_id" uuid NOT NULL,
	"period_end" date,
	"cancelled_at" timestamp with time zone,
	CONSTRAINT "subscriptions_chargeId_unique" UNIQUE("charge_id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_digest" text NOT NULL,
	"resource_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "key_checks" (
	"key_id" integer PRIMARY KEY NOT NULL,
	"digest" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quota_uses" (
	"key_digest" text NOT NULL,
	"used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_documents" ADD CONSTRAINT "application_documents_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_documents" ADD CONSTRAINT "application_documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_consent_id_consents_id_fk" FOREIGN KEY ("consent_id") REFERENCES "public"."consents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lender_webhooks" ADD CONSTRAINT "lender_webhooks_lender_id_lenders_id_fk" FOREIGN KEY ("lender_id") REFERENCES "public"."lenders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistance_messages" ADD CONSTRAINT "assistance_messages_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistance_messages" ADD CONSTRAINT "assistance_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistance_messages" ADD CONSTRAINT "assistance_messages_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_payments" ADD CONSTRAINT "bill_payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_payments" ADD CONSTRAINT "bill_payments_biller_id_billers_id_fk" FOREIGN KEY ("biller_id") REFERENCES "public"."billers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_payments" ADD CONSTRAINT "bill_payments_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_quotes" ADD CONSTRAINT "bill_quotes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_quotes" ADD CONSTRAINT "bill_quotes_biller_id_billers_id_fk" FOREIGN KEY ("biller_id") REFERENCES "public"."billers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "insight_records" ADD CONSTRAINT "insight_records_snapshot_id_score_snapshots_id_fk" FOREIGN KEY ("snapshot_id") REFERENCES "public"."score_snapshots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "insight_records" ADD CONSTRAINT "insight_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_plans" ADD CONSTRAINT "payment_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_plans" ADD CONSTRAINT "payment_plans_initial_snapshot_id_score_snapshots_id_fk" FOREIGN KEY ("initial_snapshot_id") REFERENCES "public"."score_snapshots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "simulations" ADD CONSTRAINT "simulations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "simulations" ADD CONSTRAINT "simulations_snapshot_id_score_snapshots_id_fk" FOREIGN KEY ("snapshot_id") REFERENCES "public"."score_snapshots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "instrument_approvals" ADD CONSTRAINT "instrument_approvals_instrument_id_instruments_id_fk" FOREIGN KEY ("instrument_id") REFERENCES "public"."instruments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "instrument_approvals" ADD CONSTRAINT "instrument_approvals_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "investment_orders" ADD CONSTRAINT "investment_orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "investment_orders" ADD CONSTRAINT "investment_orders_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_policies" ADD CONSTRAINT "product_policies_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_lender_id_lenders_id_fk" FOREIGN KEY ("lender_id") REFERENCES "public"."lenders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rate_cards" ADD CONSTRAINT "rate_cards_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "firm_offers" ADD CONSTRAINT "firm_offers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "firm_offers" ADD CONSTRAINT "firm_offers_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "income_declarations" ADD CONSTRAINT "income_declarations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_deletions" ADD CONSTRAINT "account_deletions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_entries" ADD CONSTRAINT "reward_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bureau_pulls" ADD CONSTRAINT "bureau_pulls_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bureau_states" ADD CONSTRAINT "bureau_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_snapshots" ADD CONSTRAINT "score_snapshots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_access_log" ADD CONSTRAINT "staff_access_log_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_access_log" ADD CONSTRAINT "staff_access_log_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_due_at_index" ON "alerts" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "application_documents_user_id_index" ON "application_documents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "applications_user_id_index" ON "applications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "applications_consent_id_index" ON "applications" USING btree ("consent_id");--> statement-breakpoint
CREATE INDEX "applications_draft_index" ON "applications" USING btree ("updated_at") WHERE "applications"."status" = 'draft';--> statement-breakpoint
CREATE UNIQUE INDEX "applications_one_open_per_product" ON "applications" USING btree ("user_id","product_id") WHERE "applications"."is_open";--> statement-breakpoint
CREATE INDEX "applications_pending_index" ON "applications" USING btree ("lease_expires_at") WHERE "applications"."pending_message" is not null;--> statement-breakpoint
CREATE INDEX "applications_flagged_index" ON "applications" USING btree ("flagged_at") WHERE "applications"."flag" is not null;--> statement-breakpoint
CREATE INDEX "assistance_messages_application_id_sequence_index" ON "assistance_messages" USING btree ("application_id","sequence");--> statement-breakpoint
CREATE INDEX "assistance_messages_user_id_index" ON "assistance_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "assistance_messages_waiting_index" ON "assistance_messages" USING btree ("sent_at") WHERE "assistance_messages"."is_awaiting_reply";--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_used_at_index" ON "refresh_tokens" USING btree ("used_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_refreshed_at_index" ON "sessions" USING btree ("refreshed_at");--> statement-breakpoint
CREATE INDEX "bill_payments_user_id_sequence_index" ON "bill_payments" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "bill_payments_bill_digest_index" ON "bill_payments" USING btree ("bill_digest");--> statement-breakpoint
CREATE INDEX "bill_payments_next_poll_at_index" ON "bill_payments" USING btree ("next_poll_at") WHERE "bill_payments"."next_poll_at" is not null;--> statement-breakpoint
CREATE INDEX "bill_quotes_user_id_index" ON "bill_quotes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "billers_category_name_index" ON "billers" USING btree ("category","name");--> statement-breakpoint
CREATE INDEX "consents_user_id_kind_index" ON "consents" USING btree ("user_id","kind");--> statement-breakpoint
CREATE INDEX "disputes_user_id_index" ON "disputes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "insight_records_user_id_index" ON "insight_records" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payment_plans_initial_snapshot_id_index" ON "payment_plans" USING btree ("initial_snapshot_id");--> statement-breakpoint
CREATE INDEX "simulations_user_id_created_at_index" ON "simulations" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "simulations_snapshot_id_index" ON "simulations" USING btree ("snapshot_id");--> statement-breakpoint
CREATE INDEX "investment_orders_user_id_index" ON "investment_orders" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "investment_orders_next_poll_at_index" ON "investment_orders" USING btree ("next_poll_at") WHERE "investment_orders"."next_poll_at" is not null;--> statement-breakpoint
CREATE INDEX "products_category_index" ON "products" USING btree ("category");--> statement-breakpoint
CREATE INDEX "charges_user_id_index" ON "charges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "charges_next_poll_at_index" ON "charges" USING btree ("next_poll_at") WHERE "charges"."next_poll_at" is not null;--> statement-breakpoint
CREATE INDEX "account_deletions_next_purge_at_index" ON "account_deletions" USING btree ("next_purge_at");--> statement-breakpoint
CREATE INDEX "reward_entries_user_id_sequence_index" ON "reward_entries" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "reward_entries_once_per_payment" ON "reward_entries" USING btree ("payment_id","kind",(points > 0));--> statement-breakpoint
CREATE INDEX "bureau_pulls_user_id_requested_at_index" ON "bureau_pulls" USING btree ("user_id","requested_at");--> statement-breakpoint
CREATE INDEX "bureau_states_bureau_scheduled_at_index" ON "bureau_states" USING btree ("bureau","scheduled_at");--> statement-breakpoint
CREATE INDEX "score_snapshots_user_id_bureau_fetched_at_index" ON "score_snapshots" USING btree ("user_id","bureau","fetched_at");--> statement-breakpoint
CREATE INDEX "staff_access_log_user_id_index" ON "staff_access_log" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "staff_access_log_accessed_at_index" ON "staff_access_log" USING btree ("accessed_at");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "quota_uses_key_digest_used_at_index" ON "quota_uses" USING btree ("key_digest","used_at");