CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"encrypted_refresh_token" text,
	"email" text,
	"display_name" text,
	"timezone" text NOT NULL,
	"quiet_start" text NOT NULL,
	"quiet_end" text NOT NULL,
	"quiet_days" integer[] NOT NULL,
	"breakthrough_in_quiet" boolean NOT NULL,
	"default_heads_up_min" integer NOT NULL,
	"default_nudge_min" integer NOT NULL,
	"theme" text NOT NULL,
	"field_updated_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"active_task_count" integer DEFAULT 0 NOT NULL,
	"last_synced_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_provider_subject_unique" UNIQUE("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "pending_revocations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" text NOT NULL,
	"subject_hash" text NOT NULL,
	"encrypted_refresh_token" text NOT NULL,
	"next_attempt_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pending_revocations_subject_hash_unique" UNIQUE("subject_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "mutation_results" (
	"user_id" uuid NOT NULL,
	"mutation_id" uuid NOT NULL,
	"rejection" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mutation_results_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "task_tombstones" (
	"owner_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"task_id" uuid NOT NULL,
	CONSTRAINT "task_tombstones_owner_id_sync_version_task_id_pk" PRIMARY KEY("owner_id","sync_version","task_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid NOT NULL,
	"series_id" uuid NOT NULL,
	"occurrence_index" integer NOT NULL,
	"owner_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"space_id" uuid,
	"title" text NOT NULL,
	"notes" text,
	"due_at" timestamp with time zone,
	"local_due_time" text,
	"tz_mode" text NOT NULL,
	"tz" text NOT NULL,
	"rrule" text,
	"level" text NOT NULL,
	"heads_up_min" integer NOT NULL,
	"nudge_min" integer NOT NULL,
	"status" text NOT NULL,
	"snooze_until" timestamp with time zone,
	"completed_at" timestamp with time zone,
	"missed_at" timestamp with time zone,
	"dismissed_at" timestamp with time zone,
	"deleted_at" timestamp with time zone,
	"created_via" text NOT NULL,
	"has_user_changes" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"missed_deadline_at" timestamp with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "tasks_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_tombstones" ADD CONSTRAINT "task_tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "mutation_results_created_at_index" ON "mutation_results" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "tasks_one_active_per_series" ON "tasks" USING btree ("owner_id","series_id") WHERE status IN ('open', 'snoozed') AND deleted_at IS NULL;--> statement-breakpoint
CREATE INDEX "tasks_owner_id_series_id_occurrence_index_index" ON "tasks" USING btree ("owner_id","series_id","occurrence_index");--> statement-breakpoint
CREATE INDEX "tasks_owner_id_sync_version_index" ON "tasks" USING btree ("owner_id","sync_version");--> statement-breakpoint
CREATE INDEX "tasks_missed_deadline_at_index" ON "tasks" USING btree ("missed_deadline_at") WHERE missed_deadline_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "tasks_deleted_at_index" ON "tasks" USING btree ("deleted_at") WHERE deleted_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "tasks_creator_id_index" ON "tasks" USING btree ("creator_id") WHERE creator_id <> owner_id;