export const recoveryTables = `
  create table feed_checkpoints (
    id uuid primary key default gen_random_uuid(),
    store_id uuid not null references stores,
    revision bigint not null,
    created_at timestamptz not null
  );
  create index on feed_checkpoints (store_id, revision);

  -- The ids that may have files and have no row in uploads: being written, interrupted or being deleted.
  create table pending_uploads (
    id uuid primary key,
    created_at timestamptz not null
  );
`;
