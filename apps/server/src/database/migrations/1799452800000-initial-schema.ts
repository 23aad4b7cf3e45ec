import { MigrationInterface, QueryRunner } from 'typeorm';

export class InitialSchema1799452800000 implements MigrationInterface {
  name = 'InitialSchema1799452800000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TYPE "public"."users_avatar_color_enum" AS ENUM(
                'blue',
                'green',
                'orange',
                'violet',
                'pink',
                'teal',
                'yellow'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "issuer" text NOT NULL,
                "subject" text NOT NULL,
                "handle" text NOT NULL,
                "display_name" text NOT NULL,
                "avatar_color" "public"."users_avatar_color_enum" NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_6a7e5f591436179c411f5308a9e" UNIQUE ("handle"),
                CONSTRAINT "UQ_ac60071e00c9cb99b33123ffbc9" UNIQUE ("issuer", "subject"),
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "token_hash" text NOT NULL,
                "last_used_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_abaa9e068cdd390bc5210f79884" UNIQUE ("token_hash"),
                CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_085d540d9f418cfbdc7bd55bb1" ON "sessions" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "voice_profiles" (
                "user_id" uuid NOT NULL,
                "embedding" real array NOT NULL,
                CONSTRAINT "PK_e20be7861dd49ee7f70a57e570e" PRIMARY KEY ("user_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "workspaces" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "name" character varying(60) NOT NULL,
                "owner_id" uuid NOT NULL,
                "is_personal" boolean NOT NULL DEFAULT false,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_098656ae401f3e1a4586f47fd8e" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3bc45ecdd8fdc2108bb92516dd" ON "workspaces" ("owner_id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_3bff4b070e6510989efdd1919c" ON "workspaces" ("owner_id")
            WHERE is_personal
        `);
    await queryRunner.query(`
            CREATE TABLE "answers" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "workspace_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "is_agent" boolean NOT NULL,
                "has_consent" boolean NOT NULL,
                "content" jsonb,
                CONSTRAINT "PK_9c32cec6c71e06da0254f2226c6" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3544a5de39ddff40d41754ea8b" ON "answers" ("workspace_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f4cf663ebeca05b7a12f6a2cc9" ON "answers" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."answer_ratings_rating_enum" AS ENUM('up', 'down', 'none')
        `);
    await queryRunner.query(`
            CREATE TABLE "answer_ratings" (
                "answer_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "rating" "public"."answer_ratings_rating_enum" NOT NULL,
                CONSTRAINT "PK_44000199fc0ebd3403922c9b011" PRIMARY KEY ("answer_id", "user_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_0146b3ba1db6b8aeb9ba8e6641" ON "answer_ratings" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."ask_turns_scope_enum" AS ENUM('all', 'space', 'context')
        `);
    await queryRunner.query(`
            CREATE TABLE "ask_turns" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "workspace_id" uuid NOT NULL,
                "scope" "public"."ask_turns_scope_enum" NOT NULL,
                "scope_id" uuid,
                "question" text NOT NULL,
                "answer_id" uuid NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_f3d3cf0dc41f370c3ca03797ef0" UNIQUE ("answer_id"),
                CONSTRAINT "CHK_8de44d7f3c9b8d2e3292b0bec8" CHECK ((scope = 'all') = (scope_id IS NULL)),
                CONSTRAINT "PK_9cc674e7c8f02295b09be20afeb" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_8b202f29f8012b118d4e975803" ON "ask_turns" ("user_id", "workspace_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "spaces" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "workspace_id" uuid NOT NULL,
                "name" character varying(60) NOT NULL,
                "created_by" uuid,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "CHK_dd736a3f4fe69b8ccaed3cb7dd" CHECK (name <> ''),
                CONSTRAINT "PK_dbe542974aca57afcb60709d4c8" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_727822d37f8354dbf168038744" ON "spaces" ("workspace_id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."contexts_type_enum" AS ENUM(
                'standup',
                'interview',
                'one_on_one',
                'sales_call',
                'meeting',
                'other'
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."contexts_status_enum" AS ENUM(
                'recording',
                'uploading',
                'processing',
                'ready',
                'failed'
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."contexts_failure_reason_enum" AS ENUM(
                'speech_models_missing',
                'decoding_failed',
                'transcription_failed',
                'summarization_failed'
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."contexts_source_enum" AS ENUM('capture', 'audio_import', 'transcript_import')
        `);
    await queryRunner.query(`
            CREATE TABLE "contexts" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "workspace_id" uuid NOT NULL,
                "space_id" uuid,
                "owner_id" uuid NOT NULL,
                "title" character varying(120) NOT NULL DEFAULT 'New conversation',
                "is_title_edited" boolean NOT NULL DEFAULT false,
                "type" "public"."contexts_type_enum" NOT NULL DEFAULT 'meeting',
                "status" "public"."contexts_status_enum" NOT NULL DEFAULT 'recording',
                "failure_reason" "public"."contexts_failure_reason_enum",
                "source" "public"."contexts_source_enum" NOT NULL DEFAULT 'capture',
                "started_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "time_zone" text NOT NULL,
                "duration_sec" integer NOT NULL DEFAULT '0',
                "audio_key" uuid NOT NULL DEFAULT gen_random_uuid(),
                "topic_tags" text array NOT NULL DEFAULT '{}',
                "note" text NOT NULL DEFAULT '',
                "is_private" boolean NOT NULL DEFAULT true,
                "is_privacy_auto" boolean NOT NULL DEFAULT true,
                "chunk_count" integer,
                "received_chunk_count" integer NOT NULL DEFAULT '0',
                "last_upload_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "next_chunk_index" integer NOT NULL DEFAULT '0',
                "transcribed_until_ms" integer NOT NULL DEFAULT '0',
                "has_transcript" boolean NOT NULL DEFAULT false,
                "needs_speaker_confirmation" boolean NOT NULL DEFAULT false,
                "is_summary_pending" boolean NOT NULL DEFAULT false,
                "dismissed_segment_ids" uuid array NOT NULL DEFAULT '{}',
                "ready_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "CHK_2bf23ae4520aa1acdada2c55bb" CHECK (
                    (status = 'failed') = (failure_reason IS NOT NULL)
                ),
                CONSTRAINT "CHK_0f2cb714e20c127c0a15937153" CHECK (title <> ''),
                CONSTRAINT "PK_c97319410dbb694c31c8feef53a" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_05967307a642cccf94b79708f2" ON "contexts" ("space_id", "started_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_40a5fa66fbe5c27f52658e5de7" ON "contexts" ("owner_id", "workspace_id", "started_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a714b4b318980cd8cea6d042b1" ON "contexts" ("workspace_id", "started_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "speakers" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "context_id" uuid NOT NULL,
                "index" integer NOT NULL,
                "label" text NOT NULL,
                "name" text,
                "user_id" uuid,
                "embedding" real array,
                CONSTRAINT "UQ_3701826d8310dacec716a249134" UNIQUE ("context_id", "index"),
                CONSTRAINT "PK_b3818c94af77a0cf73403ecef14" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_fcaecb4a4f33486377be84d45c" ON "speakers" ("user_id", "context_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "segments" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "context_id" uuid NOT NULL,
                "index" integer NOT NULL,
                "speaker_id" uuid NOT NULL,
                "start_ms" integer NOT NULL,
                "end_ms" integer NOT NULL,
                "text" text NOT NULL,
                CONSTRAINT "UQ_4e1c0fe0c1589b2399fa40364cb" UNIQUE ("context_id", "index"),
                CONSTRAINT "PK_beff1eec19679fe8ad4f291f04e" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9124e7993b0d4b38b40bac9e1b" ON "segments" ("speaker_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "citations" (
                "answer_id" uuid NOT NULL,
                "index" integer NOT NULL,
                "context_id" uuid NOT NULL,
                "segment_id" uuid NOT NULL,
                CONSTRAINT "PK_1c2c2dc755a76c29ed5ef8216eb" PRIMARY KEY ("answer_id", "index")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_8d6fad6b281031bad0f95990c2" ON "citations" ("context_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_34151e6a9cc391c924e0e78e5f" ON "citations" ("segment_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "indexed_contexts" (
                "context_id" uuid NOT NULL,
                "label_stems" text array NOT NULL,
                "title_words" tsvector NOT NULL,
                "passage_count" integer NOT NULL,
                "stem_count" integer NOT NULL,
                CONSTRAINT "PK_b113f82b08bbe6bb22918072f56" PRIMARY KEY ("context_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "passages" (
                "context_id" uuid NOT NULL,
                "first_segment_index" integer NOT NULL,
                "stems" tsvector NOT NULL,
                "stem_count" integer NOT NULL,
                "words" tsvector NOT NULL,
                CONSTRAINT "PK_72317666a1973310c022221defe" PRIMARY KEY ("context_id", "first_segment_index")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_87a15761ad64393173e98fe9f0" ON "passages" USING gin ("stems")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_84308925bdcc37b2d430707c40" ON "passages" USING gin ("words")
        `);
    await queryRunner.query(`
            CREATE TABLE "chats" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "workspace_id" uuid NOT NULL,
                "title" text,
                "pair_key" text,
                "last_sequence" integer NOT NULL DEFAULT '0',
                "last_activity_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_17e0132c441db42641daa0dca65" UNIQUE ("workspace_id", "pair_key"),
                CONSTRAINT "PK_0117647b3c4a4e5ff198aeb6206" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "agent_timers" (
                "chat_id" uuid NOT NULL,
                "member_id" uuid NOT NULL,
                "sequence" integer NOT NULL,
                CONSTRAINT "PK_40ea1d73665ea92b2b7cc93fe8a" PRIMARY KEY ("chat_id", "member_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "chat_participants" (
                "chat_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "first_sequence" integer NOT NULL DEFAULT '1',
                "last_read_sequence" integer NOT NULL DEFAULT '0',
                "is_initiator" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_36c99e4a017767179cc49d0ac74" PRIMARY KEY ("chat_id", "user_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b4129b3e21906ca57b503a1d83" ON "chat_participants" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "messages" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "chat_id" uuid NOT NULL,
                "sequence" integer NOT NULL,
                "client_id" text NOT NULL,
                "author_id" uuid,
                "is_agent" boolean NOT NULL DEFAULT false,
                "body" text NOT NULL,
                "mentions" jsonb NOT NULL DEFAULT '[]',
                "time_zone" text NOT NULL DEFAULT 'UTC',
                "answer_id" uuid,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_9192d9f5cef80dc28dd23ddcf70" UNIQUE ("author_id", "chat_id", "is_agent", "client_id"),
                CONSTRAINT "UQ_c59bc03c8e7dc871cf9add12a5e" UNIQUE ("chat_id", "sequence"),
                CONSTRAINT "PK_18325f38ae6de43878487eff986" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_30f042873c4ded6a3d0101e7a7" ON "messages" ("answer_id")
            WHERE answer_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "audio_chunks" (
                "context_id" uuid NOT NULL,
                "index" integer NOT NULL,
                "byte_count" integer NOT NULL,
                "checksum" text NOT NULL,
                CONSTRAINT "PK_8efce6304cc72c311728c4536f3" PRIMARY KEY ("context_id", "index")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "context_tombstones" (
                "owner_id" uuid NOT NULL,
                "context_id" uuid NOT NULL,
                CONSTRAINT "PK_d1c918dda9a7c52bfb30234c08f" PRIMARY KEY ("owner_id", "context_id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."points_kind_enum" AS ENUM('summary', 'decision', 'commitment')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."points_section_enum" AS ENUM(
                'yesterday',
                'today',
                'blockers',
                'signals',
                'concerns',
                'needs',
                'objections',
                'next_steps',
                'topics',
                'feedback',
                'follow_ups',
                'key_points'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "points" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "context_id" uuid NOT NULL,
                "kind" "public"."points_kind_enum" NOT NULL,
                "section" "public"."points_section_enum",
                "text" text NOT NULL,
                "order" integer NOT NULL,
                "source_segment_id" uuid NOT NULL,
                "owner_speaker_id" uuid,
                "due_date" date,
                "done_at" TIMESTAMP(3) WITH TIME ZONE,
                "edited_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "CHK_edf4a0ad8c1250576a5a7bae6e" CHECK ((kind = 'summary') = (section IS NOT NULL)),
                CONSTRAINT "PK_57a558e5e1e17668324b165dadf" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d1b825a3040d0073282c210147" ON "points" ("context_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d4e367d1e59e422fbfb5bc2c5b" ON "points" ("source_segment_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_afa6acb4ad726eb6a12405343b" ON "points" ("owner_speaker_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "speech_pieces" (
                "context_id" uuid NOT NULL,
                "start_ms" integer NOT NULL,
                "end_ms" integer NOT NULL,
                "text" text NOT NULL,
                "voice_features" bytea NOT NULL,
                CONSTRAINT "PK_bb74309adfcb5d533f4325a6296" PRIMARY KEY ("context_id", "start_ms")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "todos" (
                "id" uuid NOT NULL,
                "context_id" uuid NOT NULL,
                "workspace_id" uuid NOT NULL,
                "owner_id" uuid NOT NULL,
                "text" text NOT NULL,
                "source_segment_id" uuid NOT NULL,
                "due_date" date,
                "sort_date" date NOT NULL,
                "done" boolean NOT NULL,
                "done_at" TIMESTAMP(3) WITH TIME ZONE,
                "is_private" boolean NOT NULL,
                CONSTRAINT "PK_ca8cafd59ca6faaf67995344225" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ca90f4331ba368d0562f44474d" ON "todos" ("context_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c12f8d2a6516fa38647686e8b5" ON "todos" (
                "workspace_id",
                "owner_id",
                "sort_date",
                "id",
                "is_private"
            )
            WHERE NOT done
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_8a178000fec42caee273e11a2a" ON "todos" ("workspace_id", "owner_id", "sort_date", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "socket_io_attachments" (
                "id" BIGSERIAL NOT NULL,
                "payload" bytea NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_dc5b76127041ee7cfa4d5f416d1" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "invites" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "workspace_id" uuid NOT NULL,
                "code" character varying(8) NOT NULL,
                "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "created_by" uuid NOT NULL,
                "used_by" uuid,
                CONSTRAINT "UQ_33fd8a248db1cd832baa8aa25bf" UNIQUE ("code"),
                CONSTRAINT "PK_aa52e96b44a714372f4dd31a0af" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_568872c5b015a0e9d763837d53" ON "invites" ("workspace_id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."memberships_role_enum" AS ENUM('owner', 'member')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."memberships_status_enum" AS ENUM('invited', 'active', 'removed')
        `);
    await queryRunner.query(`
            CREATE TABLE "memberships" (
                "workspace_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "role" "public"."memberships_role_enum" NOT NULL,
                "status" "public"."memberships_status_enum" NOT NULL,
                "agent_auto_reply" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_b30e6ce2c364503f9840fa6440b" PRIMARY KEY ("workspace_id", "user_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7c1e2fdfed4f6838e0c05ae505" ON "memberships" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limit_counters" (
                "user_id" uuid NOT NULL,
                "action" text NOT NULL,
                "hit_count" integer NOT NULL,
                "resets_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_60313296d8bea07ee5137c919dd" PRIMARY KEY ("user_id", "action")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "topic_shares" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "workspace_id" uuid NOT NULL,
                "owner_id" uuid NOT NULL,
                "recipient_id" uuid NOT NULL,
                "topic" character varying(60) NOT NULL,
                "normalized_topic" text NOT NULL,
                "active" boolean NOT NULL DEFAULT true,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_3ca8164e6b34f6b60d3cc6725f9" UNIQUE (
                    "owner_id",
                    "workspace_id",
                    "recipient_id",
                    "normalized_topic"
                ),
                CONSTRAINT "PK_b581f1ef7c4d1d8631b2e9b6faf" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_33e7fb4d2f3a75d2befbb85b43" ON "topic_shares" ("recipient_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_bf1f3f6d0684c21f8e156f3e38" ON "topic_shares" ("owner_id", "workspace_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."share_requests_state_enum" AS ENUM('pending', 'approved', 'declined')
        `);
    await queryRunner.query(`
            CREATE TABLE "share_requests" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "topic_share_id" uuid,
                "context_id" uuid NOT NULL,
                "recipient_id" uuid NOT NULL,
                "state" "public"."share_requests_state_enum" NOT NULL DEFAULT 'pending',
                "decided_at" TIMESTAMP(3) WITH TIME ZONE,
                "read_at" TIMESTAMP(3) WITH TIME ZONE,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_9fe63c547a184b74df327f52446" UNIQUE ("context_id", "recipient_id"),
                CONSTRAINT "PK_f600b5244fad23c4c17b1e9c179" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_41e4786300fe94a1db31282db8" ON "share_requests" ("topic_share_id", "state", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a8b6dae84f6cc9115962298c41" ON "share_requests" ("recipient_id")
            WHERE state = 'approved'
                AND read_at IS NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_cc9f08a0b7ef3fcc3dd7f9de47" ON "share_requests" ("recipient_id", "state", "decided_at", "id")
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "voice_profiles"
            ADD CONSTRAINT "FK_e20be7861dd49ee7f70a57e570e" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "workspaces"
            ADD CONSTRAINT "FK_3bc45ecdd8fdc2108bb92516dde" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "answers"
            ADD CONSTRAINT "FK_3544a5de39ddff40d41754ea8bc" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "answers"
            ADD CONSTRAINT "FK_f4cf663ebeca05b7a12f6a2cc97" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "answer_ratings"
            ADD CONSTRAINT "FK_fd92e245555981b4da22ec0933e" FOREIGN KEY ("answer_id") REFERENCES "answers"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "answer_ratings"
            ADD CONSTRAINT "FK_0146b3ba1db6b8aeb9ba8e6641c" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "ask_turns"
            ADD CONSTRAINT "FK_c4adb745847744abb40669454a4" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "ask_turns"
            ADD CONSTRAINT "FK_dcbf9d6aff6d4b6fbf2ae67a518" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "ask_turns"
            ADD CONSTRAINT "FK_f3d3cf0dc41f370c3ca03797ef0" FOREIGN KEY ("answer_id") REFERENCES "answers"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "spaces"
            ADD CONSTRAINT "FK_727822d37f8354dbf168038744c" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "spaces"
            ADD CONSTRAINT "FK_22ed477bc1c14729dfb54eda87c" FOREIGN KEY ("created_by") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "contexts"
            ADD CONSTRAINT "FK_9750709da535c2c79d79b88330d" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE RESTRICT ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "contexts"
            ADD CONSTRAINT "FK_d25a9fa73aa3c13e48ffa6e1508" FOREIGN KEY ("space_id") REFERENCES "spaces"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "contexts"
            ADD CONSTRAINT "FK_598506285503a992f904e5a60a8" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "speakers"
            ADD CONSTRAINT "FK_9ed1c4fa007e52c897d4736002e" FOREIGN KEY ("context_id") REFERENCES "contexts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "speakers"
            ADD CONSTRAINT "FK_ee8517e89ba41e578cb6fe1bd80" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "segments"
            ADD CONSTRAINT "FK_401988994a6bf839a53ce4ad102" FOREIGN KEY ("context_id") REFERENCES "contexts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "segments"
            ADD CONSTRAINT "FK_9124e7993b0d4b38b40bac9e1b6" FOREIGN KEY ("speaker_id") REFERENCES "speakers"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "citations"
            ADD CONSTRAINT "FK_05600b3e4b77c512452f5309328" FOREIGN KEY ("answer_id") REFERENCES "answers"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "citations"
            ADD CONSTRAINT "FK_8d6fad6b281031bad0f95990c29" FOREIGN KEY ("context_id") REFERENCES "contexts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "citations"
            ADD CONSTRAINT "FK_34151e6a9cc391c924e0e78e5fc" FOREIGN KEY ("segment_id") REFERENCES "segments"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "indexed_contexts"
            ADD CONSTRAINT "FK_b113f82b08bbe6bb22918072f56" FOREIGN KEY ("context_id") REFERENCES "contexts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "passages"
            ADD CONSTRAINT "FK_47ebba0c33462530dd480cb9d15" FOREIGN KEY ("context_id") REFERENCES "indexed_contexts"("context_id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "chats"
            ADD CONSTRAINT "FK_822e513abf68c14b1e6c3be86fd" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "agent_timers"
            ADD CONSTRAINT "FK_5b132cb61937edb9cf1fe43e989" FOREIGN KEY ("chat_id") REFERENCES "chats"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "agent_timers"
            ADD CONSTRAINT "FK_12a4ba39b84f8a3f239da9483f3" FOREIGN KEY ("member_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "chat_participants"
            ADD CONSTRAINT "FK_9946d299e9ccfbee23aa40c5545" FOREIGN KEY ("chat_id") REFERENCES "chats"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "chat_participants"
            ADD CONSTRAINT "FK_b4129b3e21906ca57b503a1d834" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "messages"
            ADD CONSTRAINT "FK_7540635fef1922f0b156b9ef74f" FOREIGN KEY ("chat_id") REFERENCES "chats"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "messages"
            ADD CONSTRAINT "FK_05535bc695e9f7ee104616459d3" FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "messages"
            ADD CONSTRAINT "FK_57608a785766ba9d857c06194d0" FOREIGN KEY ("answer_id") REFERENCES "answers"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "audio_chunks"
            ADD CONSTRAINT "FK_663eb73d718a6db45e72642f19b" FOREIGN KEY ("context_id") REFERENCES "contexts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "context_tombstones"
            ADD CONSTRAINT "FK_7a13c69b05e5fc4ee9a0cf91b3c" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "points"
            ADD CONSTRAINT "FK_d1b825a3040d0073282c210147e" FOREIGN KEY ("context_id") REFERENCES "contexts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "points"
            ADD CONSTRAINT "FK_d4e367d1e59e422fbfb5bc2c5bd" FOREIGN KEY ("source_segment_id") REFERENCES "segments"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "points"
            ADD CONSTRAINT "FK_afa6acb4ad726eb6a12405343b8" FOREIGN KEY ("owner_speaker_id") REFERENCES "speakers"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "speech_pieces"
            ADD CONSTRAINT "FK_103a5e23406258531bb7d612ea7" FOREIGN KEY ("context_id") REFERENCES "contexts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "todos"
            ADD CONSTRAINT "FK_ca8cafd59ca6faaf67995344225" FOREIGN KEY ("id") REFERENCES "points"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "todos"
            ADD CONSTRAINT "FK_ca90f4331ba368d0562f44474d8" FOREIGN KEY ("context_id") REFERENCES "contexts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_568872c5b015a0e9d763837d530" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_547a8b9865f16d776c08c72eac0" FOREIGN KEY ("created_by") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_0ca8d76277aa4c68d4291d93634" FOREIGN KEY ("used_by") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships"
            ADD CONSTRAINT "FK_9b76ecf1dda18a6adec17fe71c4" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships"
            ADD CONSTRAINT "FK_7c1e2fdfed4f6838e0c05ae5051" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "rate_limit_counters"
            ADD CONSTRAINT "FK_a11d896b19dcc5a2ed08e2c3205" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "topic_shares"
            ADD CONSTRAINT "FK_766f968acb2f5e0610c907edafb" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "topic_shares"
            ADD CONSTRAINT "FK_23efb09e075b7b95e7771b684e6" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "topic_shares"
            ADD CONSTRAINT "FK_33e7fb4d2f3a75d2befbb85b430" FOREIGN KEY ("recipient_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "share_requests"
            ADD CONSTRAINT "FK_a8fcb54a1e9f5d22a9fe187a7b6" FOREIGN KEY ("topic_share_id") REFERENCES "topic_shares"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "share_requests"
            ADD CONSTRAINT "FK_bd669ec74b6326e565075d1a0c7" FOREIGN KEY ("context_id") REFERENCES "contexts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "share_requests"
            ADD CONSTRAINT "FK_c9c37824c7fb45eb5cc80a5ac73" FOREIGN KEY ("recipient_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "share_requests" DROP CONSTRAINT "FK_c9c37824c7fb45eb5cc80a5ac73"
        `);
    await queryRunner.query(`
            ALTER TABLE "share_requests" DROP CONSTRAINT "FK_bd669ec74b6326e565075d1a0c7"
        `);
    await queryRunner.query(`
            ALTER TABLE "share_requests" DROP CONSTRAINT "FK_a8fcb54a1e9f5d22a9fe187a7b6"
        `);
    await queryRunner.query(`
            ALTER TABLE "topic_shares" DROP CONSTRAINT "FK_33e7fb4d2f3a75d2befbb85b430"
        `);
    await queryRunner.query(`
            ALTER TABLE "topic_shares" DROP CONSTRAINT "FK_23efb09e075b7b95e7771b684e6"
        `);
    await queryRunner.query(`
            ALTER TABLE "topic_shares" DROP CONSTRAINT "FK_766f968acb2f5e0610c907edafb"
        `);
    await queryRunner.query(`
            ALTER TABLE "rate_limit_counters" DROP CONSTRAINT "FK_a11d896b19dcc5a2ed08e2c3205"
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships" DROP CONSTRAINT "FK_7c1e2fdfed4f6838e0c05ae5051"
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships" DROP CONSTRAINT "FK_9b76ecf1dda18a6adec17fe71c4"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_0ca8d76277aa4c68d4291d93634"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_547a8b9865f16d776c08c72eac0"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_568872c5b015a0e9d763837d530"
        `);
    await queryRunner.query(`
            ALTER TABLE "todos" DROP CONSTRAINT "FK_ca90f4331ba368d0562f44474d8"
        `);
    await queryRunner.query(`
            ALTER TABLE "todos" DROP CONSTRAINT "FK_ca8cafd59ca6faaf67995344225"
        `);
    await queryRunner.query(`
            ALTER TABLE "speech_pieces" DROP CONSTRAINT "FK_103a5e23406258531bb7d612ea7"
        `);
    await queryRunner.query(`
            ALTER TABLE "points" DROP CONSTRAINT "FK_afa6acb4ad726eb6a12405343b8"
        `);
    await queryRunner.query(`
            ALTER TABLE "points" DROP CONSTRAINT "FK_d4e367d1e59e422fbfb5bc2c5bd"
        `);
    await queryRunner.query(`
            ALTER TABLE "points" DROP CONSTRAINT "FK_d1b825a3040d0073282c210147e"
        `);
    await queryRunner.query(`
            ALTER TABLE "context_tombstones" DROP CONSTRAINT "FK_7a13c69b05e5fc4ee9a0cf91b3c"
        `);
    await queryRunner.query(`
            ALTER TABLE "audio_chunks" DROP CONSTRAINT "FK_663eb73d718a6db45e72642f19b"
        `);
    await queryRunner.query(`
            ALTER TABLE "messages" DROP CONSTRAINT "FK_57608a785766ba9d857c06194d0"
        `);
    await queryRunner.query(`
            ALTER TABLE "messages" DROP CONSTRAINT "FK_05535bc695e9f7ee104616459d3"
        `);
    await queryRunner.query(`
            ALTER TABLE "messages" DROP CONSTRAINT "FK_7540635fef1922f0b156b9ef74f"
        `);
    await queryRunner.query(`
            ALTER TABLE "chat_participants" DROP CONSTRAINT "FK_b4129b3e21906ca57b503a1d834"
        `);
    await queryRunner.query(`
            ALTER TABLE "chat_participants" DROP CONSTRAINT "FK_9946d299e9ccfbee23aa40c5545"
        `);
    await queryRunner.query(`
            ALTER TABLE "agent_timers" DROP CONSTRAINT "FK_12a4ba39b84f8a3f239da9483f3"
        `);
    await queryRunner.query(`
            ALTER TABLE "agent_timers" DROP CONSTRAINT "FK_5b132cb61937edb9cf1fe43e989"
        `);
    await queryRunner.query(`
            ALTER TABLE "chats" DROP CONSTRAINT "FK_822e513abf68c14b1e6c3be86fd"
        `);
    await queryRunner.query(`
            ALTER TABLE "passages" DROP CONSTRAINT "FK_47ebba0c33462530dd480cb9d15"
        `);
    await queryRunner.query(`
            ALTER TABLE "indexed_contexts" DROP CONSTRAINT "FK_b113f82b08bbe6bb22918072f56"
        `);
    await queryRunner.query(`
            ALTER TABLE "citations" DROP CONSTRAINT "FK_34151e6a9cc391c924e0e78e5fc"
        `);
    await queryRunner.query(`
            ALTER TABLE "citations" DROP CONSTRAINT "FK_8d6fad6b281031bad0f95990c29"
        `);
    await queryRunner.query(`
            ALTER TABLE "citations" DROP CONSTRAINT "FK_05600b3e4b77c512452f5309328"
        `);
    await queryRunner.query(`
            ALTER TABLE "segments" DROP CONSTRAINT "FK_9124e7993b0d4b38b40bac9e1b6"
        `);
    await queryRunner.query(`
            ALTER TABLE "segments" DROP CONSTRAINT "FK_401988994a6bf839a53ce4ad102"
        `);
    await queryRunner.query(`
            ALTER TABLE "speakers" DROP CONSTRAINT "FK_ee8517e89ba41e578cb6fe1bd80"
        `);
    await queryRunner.query(`
            ALTER TABLE "speakers" DROP CONSTRAINT "FK_9ed1c4fa007e52c897d4736002e"
        `);
    await queryRunner.query(`
            ALTER TABLE "contexts" DROP CONSTRAINT "FK_598506285503a992f904e5a60a8"
        `);
    await queryRunner.query(`
            ALTER TABLE "contexts" DROP CONSTRAINT "FK_d25a9fa73aa3c13e48ffa6e1508"
        `);
    await queryRunner.query(`
            ALTER TABLE "contexts" DROP CONSTRAINT "FK_9750709da535c2c79d79b88330d"
        `);
    await queryRunner.query(`
            ALTER TABLE "spaces" DROP CONSTRAINT "FK_22ed477bc1c14729dfb54eda87c"
        `);
    await queryRunner.query(`
            ALTER TABLE "spaces" DROP CONSTRAINT "FK_727822d37f8354dbf168038744c"
        `);
    await queryRunner.query(`
            ALTER TABLE "ask_turns" DROP CONSTRAINT "FK_f3d3cf0dc41f370c3ca03797ef0"
        `);
    await queryRunner.query(`
            ALTER TABLE "ask_turns" DROP CONSTRAINT "FK_dcbf9d6aff6d4b6fbf2ae67a518"
        `);
    await queryRunner.query(`
            ALTER TABLE "ask_turns" DROP CONSTRAINT "FK_c4adb745847744abb40669454a4"
        `);
    await queryRunner.query(`
            ALTER TABLE "answer_ratings" DROP CONSTRAINT "FK_0146b3ba1db6b8aeb9ba8e6641c"
        `);
    await queryRunner.query(`
            ALTER TABLE "answer_ratings" DROP CONSTRAINT "FK_fd92e245555981b4da22ec0933e"
        `);
    await queryRunner.query(`
            ALTER TABLE "answers" DROP CONSTRAINT "FK_f4cf663ebeca05b7a12f6a2cc97"
        `);
    await queryRunner.query(`
            ALTER TABLE "answers" DROP CONSTRAINT "FK_3544a5de39ddff40d41754ea8bc"
        `);
    await queryRunner.query(`
            ALTER TABLE "workspaces" DROP CONSTRAINT "FK_3bc45ecdd8fdc2108bb92516dde"
        `);
    await queryRunner.query(`
            ALTER TABLE "voice_profiles" DROP CONSTRAINT "FK_e20be7861dd49ee7f70a57e570e"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_cc9f08a0b7ef3fcc3dd7f9de47"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a8b6dae84f6cc9115962298c41"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_41e4786300fe94a1db31282db8"
        `);
    await queryRunner.query(`
            DROP TABLE "share_requests"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."share_requests_state_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_bf1f3f6d0684c21f8e156f3e38"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_33e7fb4d2f3a75d2befbb85b43"
        `);
    await queryRunner.query(`
            DROP TABLE "topic_shares"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limit_counters"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7c1e2fdfed4f6838e0c05ae505"
        `);
    await queryRunner.query(`
            DROP TABLE "memberships"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."memberships_status_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."memberships_role_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_568872c5b015a0e9d763837d53"
        `);
    await queryRunner.query(`
            DROP TABLE "invites"
        `);
    await queryRunner.query(`
            DROP TABLE "socket_io_attachments"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8a178000fec42caee273e11a2a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c12f8d2a6516fa38647686e8b5"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ca90f4331ba368d0562f44474d"
        `);
    await queryRunner.query(`
            DROP TABLE "todos"
        `);
    await queryRunner.query(`
            DROP TABLE "speech_pieces"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_afa6acb4ad726eb6a12405343b"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d4e367d1e59e422fbfb5bc2c5b"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d1b825a3040d0073282c210147"
        `);
    await queryRunner.query(`
            DROP TABLE "points"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."points_section_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."points_kind_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "context_tombstones"
        `);
    await queryRunner.query(`
            DROP TABLE "audio_chunks"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_30f042873c4ded6a3d0101e7a7"
        `);
    await queryRunner.query(`
            DROP TABLE "messages"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b4129b3e21906ca57b503a1d83"
        `);
    await queryRunner.query(`
            DROP TABLE "chat_participants"
        `);
    await queryRunner.query(`
            DROP TABLE "agent_timers"
        `);
    await queryRunner.query(`
            DROP TABLE "chats"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_84308925bdcc37b2d430707c40"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_87a15761ad64393173e98fe9f0"
        `);
    await queryRunner.query(`
            DROP TABLE "passages"
        `);
    await queryRunner.query(`
            DROP TABLE "indexed_contexts"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_34151e6a9cc391c924e0e78e5f"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8d6fad6b281031bad0f95990c2"
        `);
    await queryRunner.query(`
            DROP TABLE "citations"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9124e7993b0d4b38b40bac9e1b"
        `);
    await queryRunner.query(`
            DROP TABLE "segments"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_fcaecb4a4f33486377be84d45c"
        `);
    await queryRunner.query(`
            DROP TABLE "speakers"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a714b4b318980cd8cea6d042b1"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_40a5fa66fbe5c27f52658e5de7"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_05967307a642cccf94b79708f2"
        `);
    await queryRunner.query(`
            DROP TABLE "contexts"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."contexts_source_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."contexts_failure_reason_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."contexts_status_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."contexts_type_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_727822d37f8354dbf168038744"
        `);
    await queryRunner.query(`
            DROP TABLE "spaces"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8b202f29f8012b118d4e975803"
        `);
    await queryRunner.query(`
            DROP TABLE "ask_turns"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."ask_turns_scope_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0146b3ba1db6b8aeb9ba8e6641"
        `);
    await queryRunner.query(`
            DROP TABLE "answer_ratings"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."answer_ratings_rating_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f4cf663ebeca05b7a12f6a2cc9"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3544a5de39ddff40d41754ea8b"
        `);
    await queryRunner.query(`
            DROP TABLE "answers"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3bff4b070e6510989efdd1919c"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3bc45ecdd8fdc2108bb92516dd"
        `);
    await queryRunner.query(`
            DROP TABLE "workspaces"
        `);
    await queryRunner.query(`
            DROP TABLE "voice_profiles"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_085d540d9f418cfbdc7bd55bb1"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."users_avatar_color_enum"
        `);
  }
}
