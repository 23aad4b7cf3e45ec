import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddNameSourceAndListIndexes1799492130110 implements MigrationInterface {
  name = 'AddNameSourceAndListIndexes1799492130110';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "speakers"
            ADD "name_source_user_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "share_requests"
            ADD "context_space_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "share_requests"
            ADD "context_started_at" TIMESTAMP(3) WITH TIME ZONE
        `);
    await queryRunner.query(`
            UPDATE speakers SET name_source_user_id = users.id
            FROM users, contexts
            WHERE users.id = speakers.user_id AND users.display_name = speakers.name
                AND contexts.id = speakers.context_id AND contexts.source <> 'transcript_import'
        `);
    await queryRunner.query(`
            UPDATE share_requests
            SET context_space_id = contexts.space_id, context_started_at = contexts.started_at
            FROM contexts
            WHERE contexts.id = share_requests.context_id
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c863dc44d5cee746b9a1f172bd" ON "contexts" ("space_id", "owner_id", "started_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_05de23cb707d2367d4ebf56c33" ON "contexts" ("workspace_id", "owner_id", "started_at", "id")
            WHERE needs_speaker_confirmation
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_01a6497bf3a281ca4a6dfff974" ON "speakers" ("name_source_user_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b296c86e7a24a7bef8ae93f06a" ON "share_requests" (
                "recipient_id",
                "context_space_id",
                "context_started_at",
                "context_id"
            )
            WHERE state = 'approved'
        `);
    await queryRunner.query(`
            ALTER TABLE "speakers"
            ADD CONSTRAINT "FK_01a6497bf3a281ca4a6dfff9740" FOREIGN KEY ("name_source_user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "speakers" DROP CONSTRAINT "FK_01a6497bf3a281ca4a6dfff9740"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b296c86e7a24a7bef8ae93f06a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_01a6497bf3a281ca4a6dfff974"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_05de23cb707d2367d4ebf56c33"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c863dc44d5cee746b9a1f172bd"
        `);
    await queryRunner.query(`
            ALTER TABLE "share_requests" DROP COLUMN "context_started_at"
        `);
    await queryRunner.query(`
            ALTER TABLE "share_requests" DROP COLUMN "context_space_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "speakers" DROP COLUMN "name_source_user_id"
        `);
  }
}
