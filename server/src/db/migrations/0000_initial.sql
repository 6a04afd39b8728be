CREATE TYPE "public"."sms_status" AS ENUM('pending', 'capped', 'cancelled', 'queued', 'sent', 'failed', 'delivered');--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"phone" text NOT NULL,
	"state_code" text NOT NULL,
	"time_zone" text NOT NULL,
	"time_zone_history" jsonb NOT NULL,
	"disclaimer_accepted_at" timestamp with time zone NOT NULL,
	"help_mode" text NOT NULL,
	"reminder_channel" text NOT NULL,
	"notifications_denied" boolean NOT NULL,
	"show_medication_names" boolean NOT NULL,
	"sms_consent_at" timestamp with time zone,
	"phone_verified" boolean DEFAULT false NOT NULL,
	"sms_capped_date" date
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"revision" bigint DEFAULT 0 NOT NULL,
	"premium" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"subject_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "effect_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"effect_name_id" uuid NOT NULL,
	"severity" integer NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"medication_id" uuid,
	"seizure_id" uuid,
	"notes" text NOT NULL,
	CONSTRAINT "effect_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "effect_names" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"label" text NOT NULL,
	"kind" text NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "effect_names_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "memos" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"title" text NOT NULL,
	"tag" text NOT NULL,
	"duration_sec" integer NOT NULL,
	"file_uri" text NOT NULL,
	"remote_path" text,
	"include_in_report" boolean NOT NULL,
	"remind_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "memos_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "seizure_types" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"label" text NOT NULL,
	"preset" boolean NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "seizure_types_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "seizures" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"duration_sec" integer,
	"type_id" uuid NOT NULL,
	"severity" integer NOT NULL,
	"triggers" jsonb NOT NULL,
	"notes" text NOT NULL,
	"memo_id" uuid,
	"seizure_count" integer NOT NULL,
	"from_sleep" boolean NOT NULL,
	CONSTRAINT "seizures_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "caregivers" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"relationship" text NOT NULL,
	"receives_help" boolean NOT NULL,
	"receives_missed_dose" boolean NOT NULL,
	"status" text NOT NULL,
	"invited_at" timestamp with time zone,
	"confirmed_at" timestamp with time zone,
	CONSTRAINT "caregivers_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "help_recipients" (
	"user_id" uuid NOT NULL,
	"help_request_id" uuid NOT NULL,
	"caregiver_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"message_key" text NOT NULL,
	"token_hash" text NOT NULL,
	"answered_at" timestamp with time zone,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "help_recipients_user_id_help_request_id_caregiver_id_pk" PRIMARY KEY("user_id","help_request_id","caregiver_id"),
	CONSTRAINT "help_recipients_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "help_requests" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"located_at" timestamp with time zone,
	"deliveries" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	"location_shared" boolean DEFAULT false NOT NULL,
	"history_only" boolean DEFAULT false NOT NULL,
	CONSTRAINT "help_requests_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "dose_events" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"medication_id" uuid NOT NULL,
	"scheduled_at" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"acted_at" timestamp with time zone,
	"local_date" date,
	"slot_id" text,
	"dose_amount" double precision,
	"seizure_id" uuid,
	CONSTRAINT "dose_events_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "dose_plans" (
	"user_id" uuid NOT NULL,
	"planned_at" timestamp with time zone NOT NULL,
	CONSTRAINT "dose_plans_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "medication_schedules" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"medication_id" uuid NOT NULL,
	"effective_at" timestamp with time zone NOT NULL,
	"strength" double precision NOT NULL,
	"weekdays" jsonb NOT NULL,
	"active" boolean NOT NULL,
	"slots" jsonb NOT NULL,
	CONSTRAINT "medication_schedules_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "medications" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"name" text NOT NULL,
	"term_code" text,
	"unit" text NOT NULL,
	"form" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"sms_reminder" boolean NOT NULL,
	"as_needed" boolean NOT NULL,
	CONSTRAINT "medications_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "planned_doses" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"medication_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"slot_id" text NOT NULL,
	"scheduled_at" timestamp with time zone NOT NULL,
	"dose_amount" double precision NOT NULL,
	"is_texted" boolean NOT NULL,
	CONSTRAINT "planned_doses_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "kits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"activation_code_hash" text NOT NULL,
	"hub_token_hash" text NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"user_id" uuid,
	"activated_at" timestamp with time zone,
	CONSTRAINT "kits_activationCodeHash_unique" UNIQUE("activation_code_hash"),
	CONSTRAINT "kits_hubTokenHash_unique" UNIQUE("hub_token_hash")
);
--> statement-breakpoint
CREATE TABLE "rings" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"paired_at" timestamp with time zone NOT NULL,
	"battery" integer NOT NULL,
	"last_sync_at" timestamp with time zone,
	CONSTRAINT "rings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sleep_audio_files" (
	"user_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"content" "bytea" NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sleep_audio_files_user_id_file_name_pk" PRIMARY KEY("user_id","file_name")
);
--> statement-breakpoint
CREATE TABLE "sleep_sessions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"revision" bigint NOT NULL,
	"ring_id" text NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"valid_sec" integer NOT NULL,
	"avg_spo2" double precision NOT NULL,
	"min_spo2" double precision NOT NULL,
	"avg_hr" double precision NOT NULL,
	"dip_count" integer NOT NULL,
	"score" integer,
	"recordings" jsonb NOT NULL,
	"samples" text NOT NULL,
	CONSTRAINT "sleep_sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sms_daily_counts" (
	"user_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"message_count" integer NOT NULL,
	CONSTRAINT "sms_daily_counts_user_id_local_date_pk" PRIMARY KEY("user_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "sms_messages" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sms_messages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid,
	"kind" text NOT NULL,
	"recipient" text NOT NULL,
	"subject" text NOT NULL,
	"deduplication_key" text NOT NULL,
	"body" text NOT NULL,
	"dose_ids" uuid[],
	"urgent" boolean NOT NULL,
	"status" "sms_status" DEFAULT 'pending' NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"available_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sms_messages_deduplicationKey_unique" UNIQUE("deduplication_key")
);
--> statement-breakpoint
CREATE TABLE "sms_opt_outs" (
	"phone" text PRIMARY KEY NOT NULL,
	"opted_out_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "effect_entries" ADD CONSTRAINT "effect_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "effect_names" ADD CONSTRAINT "effect_names_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memos" ADD CONSTRAINT "memos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seizure_types" ADD CONSTRAINT "seizure_types_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seizures" ADD CONSTRAINT "seizures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "caregivers" ADD CONSTRAINT "caregivers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_recipients" ADD CONSTRAINT "help_recipients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_requests" ADD CONSTRAINT "help_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_events" ADD CONSTRAINT "dose_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_plans" ADD CONSTRAINT "dose_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medication_schedules" ADD CONSTRAINT "medication_schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medications" ADD CONSTRAINT "medications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_doses" ADD CONSTRAINT "planned_doses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kits" ADD CONSTRAINT "kits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rings" ADD CONSTRAINT "rings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sleep_audio_files" ADD CONSTRAINT "sleep_audio_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sleep_sessions" ADD CONSTRAINT "sleep_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_daily_counts" ADD CONSTRAINT "sms_daily_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_messages" ADD CONSTRAINT "sms_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "effect_entries_user_id_revision_index" ON "effect_entries" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "effect_names_user_id_revision_index" ON "effect_names" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "memos_user_id_revision_index" ON "memos" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "memos_remind_at_index" ON "memos" USING btree ("remind_at");--> statement-breakpoint
CREATE INDEX "seizure_types_user_id_revision_index" ON "seizure_types" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "seizures_user_id_revision_index" ON "seizures" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "caregivers_user_id_revision_index" ON "caregivers" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "caregivers_phone_index" ON "caregivers" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "help_recipients_phone_index" ON "help_recipients" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "help_requests_user_id_revision_index" ON "help_requests" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "help_requests_sent_at_index" ON "help_requests" USING btree ("sent_at") WHERE "help_requests"."lat" is not null;--> statement-breakpoint
CREATE INDEX "dose_events_user_id_revision_index" ON "dose_events" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "dose_plans_planned_at_index" ON "dose_plans" USING btree ("planned_at");--> statement-breakpoint
CREATE INDEX "medication_schedules_user_id_revision_index" ON "medication_schedules" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "medications_user_id_revision_index" ON "medications" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "planned_doses_scheduled_at_user_id_index" ON "planned_doses" USING btree ("scheduled_at","user_id");--> statement-breakpoint
CREATE INDEX "kits_user_id_index" ON "kits" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rings_user_id_revision_index" ON "rings" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sleep_sessions_user_id_revision_index" ON "sleep_sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sms_messages_urgent_available_at_index" ON "sms_messages" USING btree ("urgent","available_at") WHERE "sms_messages"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "sms_messages_created_at_index" ON "sms_messages" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sms_messages_with_body_index" ON "sms_messages" USING btree ("created_at") WHERE "sms_messages"."body" <> '';--> statement-breakpoint
CREATE INDEX "sms_messages_user_id_index" ON "sms_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sms_messages_recipient_index" ON "sms_messages" USING btree ("recipient");