import type { Migration } from '../database';

// Triggers keep the total exact under cascading deletes. They run per statement, so that
// deleting a template updates its owner's row once.
export const up: Migration = ({ context }) =>
  context.runSql(`
    CREATE TABLE media_usage (
      "ownerId" uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      bytes bigint NOT NULL DEFAULT 0
    );
    INSERT INTO media_usage SELECT id FROM users;

    CREATE FUNCTION create_media_usage() RETURNS trigger LANGUAGE plpgsql AS $body$
    BEGIN
      INSERT INTO media_usage VALUES (NEW.id);
      RETURN NULL;
    END $body$;
    CREATE TRIGGER create_media_usage AFTER INSERT ON users
      FOR EACH ROW EXECUTE FUNCTION create_media_usage();

    CREATE FUNCTION update_media_usage() RETURNS trigger LANGUAGE plpgsql AS $body$
    BEGIN
      UPDATE media_usage u SET bytes = u.bytes + TG_ARGV[0]::integer * changed.bytes
      FROM (SELECT "ownerId", sum(bytes + coalesce("thumbnailBytes", 0)) AS bytes
            FROM changed_media GROUP BY "ownerId") changed
      WHERE u."ownerId" = changed."ownerId";
      RETURN NULL;
    END $body$;
    CREATE TRIGGER add_inserted_bytes AFTER INSERT ON media
      REFERENCING NEW TABLE AS changed_media EXECUTE FUNCTION update_media_usage('1');
    CREATE TRIGGER add_updated_bytes AFTER UPDATE ON media
      REFERENCING NEW TABLE AS changed_media EXECUTE FUNCTION update_media_usage('1');
    CREATE TRIGGER subtract_updated_bytes AFTER UPDATE ON media
      REFERENCING OLD TABLE AS changed_media EXECUTE FUNCTION update_media_usage('-1');
    CREATE TRIGGER subtract_deleted_bytes AFTER DELETE ON media
      REFERENCING OLD TABLE AS changed_media EXECUTE FUNCTION update_media_usage('-1');
  `);
