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
CREATE TABLE "agent_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"label" text NOT NULL,
	"hash" text NOT NULL,
	"scopes" text[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone,
	"revoked_at" timestamp with time zone,
	CONSTRAINT "agent_tokens_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"space_id" uuid NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"task_draft" jsonb NOT NULL,
	"source_series_id" uuid,
	"state" text NOT NULL,
	"task_id" uuid,
	"due_at" timestamp with time zone,
	"outcome" text,
	"is_detached" boolean DEFAULT false NOT NULL,
	"status" text GENERATED ALWAYS AS (CASE
          WHEN state <> 'accepted' THEN state
          WHEN outcome IS NOT NULL THEN outcome
          WHEN is_detached THEN 'cancelled'
          ELSE 'accepted'
        END) STORED NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"responded_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL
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
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "events_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"assignment_id" uuid NOT NULL,
	"space_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"task_id" uuid,
	"type" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "events_assignment_id_task_id_type_unique" UNIQUE("assignment_id","task_id","type")
);
--> statement-breakpoint
CREATE TABLE "pending_pushes" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pending_pushes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_outbox" (
	"event_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"payload" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "push_outbox_event_id_session_id_pk" PRIMARY KEY("event_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"value" text NOT NULL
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
CREATE TABLE "space_members" (
	"space_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "space_members_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "space_members_space_id_user_id_pk" PRIMARY KEY("space_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "spaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"invite_code" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "spaces_invite_code_unique" UNIQUE("invite_code")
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
ALTER TABLE "agent_tokens" ADD CONSTRAINT "agent_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD CONSTRAINT "push_outbox_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD CONSTRAINT "push_outbox_session_id_push_tokens_session_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."push_tokens"("session_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "space_members" ADD CONSTRAINT "space_members_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "space_members" ADD CONSTRAINT "space_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spaces" ADD CONSTRAINT "spaces_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_tombstones" ADD CONSTRAINT "task_tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "agent_tokens_user_id_index" ON "agent_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "assignments_sent" ON "assignments" USING btree ("from_user_id",(status = 'pending'),(status = 'accepted'),"updated_at");--> statement-breakpoint
CREATE INDEX "assignments_received" ON "assignments" USING btree ("to_user_id",(status = 'pending'),(status = 'accepted'),"updated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "assignments_one_pending_per_source" ON "assignments" USING btree ("from_user_id","source_series_id") WHERE (status = 'pending');--> statement-breakpoint
CREATE INDEX "assignments_task_id_index" ON "assignments" USING btree ("task_id");--> statement-breakpoint
CREATE INDEX "assignments_space_id_index" ON "assignments" USING btree ("space_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "events_space_id_sequence_number_index" ON "events" USING btree ("space_id","sequence_number");--> statement-breakpoint
CREATE INDEX "pending_pushes_next_attempt_at_sequence_number_index" ON "pending_pushes" USING btree ("next_attempt_at","sequence_number");--> statement-breakpoint
CREATE INDEX "push_outbox_session_id_sync_version_index" ON "push_outbox" USING btree ("session_id","sync_version");--> statement-breakpoint
CREATE INDEX "push_outbox_created_at_index" ON "push_outbox" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "space_members_user_id_index" ON "space_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "spaces_owner_id_index" ON "spaces" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "mutation_results_created_at_index" ON "mutation_results" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "tasks_one_active_per_series" ON "tasks" USING btree ("owner_id","series_id") WHERE status IN ('open', 'snoozed') AND deleted_at IS NULL;--> statement-breakpoint
CREATE INDEX "tasks_owner_id_series_id_occurrence_index_index" ON "tasks" USING btree ("owner_id","series_id","occurrence_index");--> statement-breakpoint
CREATE INDEX "tasks_owner_id_sync_version_index" ON "tasks" USING btree ("owner_id","sync_version");--> statement-breakpoint
CREATE INDEX "tasks_by_due_time" ON "tasks" USING btree ("owner_id",COALESCE(due_at, 'infinity'),"id");--> statement-breakpoint
CREATE INDEX "tasks_active_by_due_time" ON "tasks" USING btree ("owner_id",COALESCE(due_at, 'infinity'),"id") WHERE status IN ('open', 'snoozed') AND deleted_at IS NULL;--> statement-breakpoint
CREATE INDEX "tasks_missed_deadline_at_index" ON "tasks" USING btree ("missed_deadline_at") WHERE missed_deadline_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "tasks_deleted_at_index" ON "tasks" USING btree ("deleted_at") WHERE deleted_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "tasks_creator_id_index" ON "tasks" USING btree ("creator_id") WHERE creator_id <> owner_id;