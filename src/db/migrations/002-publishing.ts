export const CREATE_PUBLISHING = `
  -- The publish queue: one row for each post that exists, or may exist, on the server.
  CREATE TABLE posts (
    id TEXT NOT NULL PRIMARY KEY,

    -- Desired state, written by the user's actions.
    -- NULL means withdrawn: the post must be deleted. A withdrawn row is never attached again.
    record_id TEXT UNIQUE REFERENCES records (id) ON DELETE SET NULL,
    -- A copy of the record's public fields, so that an import or a restore cannot change a post.
    content TEXT NOT NULL CHECK (json_valid(content)),
    content_revision INTEGER NOT NULL DEFAULT 1,
    -- The Japan date of content.servedAt.
    timeline_date TEXT NOT NULL,
    photo_uri TEXT,
    photo_revision INTEGER NOT NULL DEFAULT 0,

    -- Acknowledged state, written by the sync.
    synced_content_revision INTEGER NOT NULL DEFAULT 0,
    synced_photo_revision INTEGER NOT NULL DEFAULT 0,
    -- The server's key for the photo of synced_photo_revision.
    synced_photo_key TEXT,
    -- Whether content and photo were ever both acknowledged. If so, a further request is an edit.
    was_published INTEGER NOT NULL DEFAULT 0,

    -- Consecutive failed attempts, the time of the last, and why the sync has stopped retrying.
    attempt_count INTEGER NOT NULL DEFAULT 0,
    attempted_at_ms INTEGER NOT NULL DEFAULT 0,
    failure TEXT,

    next_request TEXT GENERATED ALWAYS AS (
      CASE
        WHEN record_id IS NULL THEN 'delete'
        WHEN failure IS NOT NULL THEN NULL
        WHEN synced_content_revision = 0 THEN 'create'
        WHEN synced_content_revision < content_revision THEN 'update'
        WHEN synced_photo_revision < photo_revision THEN 'photo'
      END
    )
  ) STRICT;

  CREATE INDEX posts_by_next_request ON posts (next_request) WHERE next_request IS NOT NULL;

  -- Has its one row while "Delete all my public posts" awaits the server's acknowledgement.
  CREATE TABLE delete_all_flag (id INTEGER PRIMARY KEY CHECK (id = 1)) STRICT;

  -- Posts that this phone reported or withdrew. The timeline omits them, also from a cached page.
  CREATE TABLE hidden_posts (post_id TEXT NOT NULL PRIMARY KEY) STRICT, WITHOUT ROWID;

  CREATE TRIGGER hide_withdrawn_post AFTER UPDATE OF record_id ON posts WHEN new.record_id IS NULL
  BEGIN
    INSERT INTO hidden_posts (post_id) VALUES (new.id) ON CONFLICT DO NOTHING;
  END;

  CREATE TABLE blocked_authors (
    author_id TEXT NOT NULL PRIMARY KEY,
    nickname TEXT NOT NULL,
    blocked_at TEXT NOT NULL
  ) STRICT;
`;
