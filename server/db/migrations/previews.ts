/** A preview's planned writes are stored in batches, so that Apply holds one batch in memory at a time. */
export const previewTables = `
  create table imports (
    id uuid primary key,
    store_id uuid not null references stores,
    preview json not null,
    result json,
    created_at timestamptz not null,
    unique (id, store_id)
  );

  create table import_batches (
    store_id uuid not null,
    import_id uuid not null,
    batch_index integer not null,
    commands json not null,
    primary key (import_id, batch_index),
    foreign key (import_id, store_id) references imports (id, store_id)
      on delete cascade deferrable initially deferred
  );

  create table bulk_edits (
    id uuid primary key,
    store_id uuid not null references stores,
    action json not null,
    record json not null,
    created_at timestamptz not null,
    unique (id, store_id)
  );

  create table bulk_edit_batches (
    store_id uuid not null,
    bulk_edit_id uuid not null,
    batch_index integer not null,
    edits json not null,
    primary key (bulk_edit_id, batch_index),
    foreign key (bulk_edit_id, store_id) references bulk_edits (id, store_id)
      on delete cascade deferrable initially deferred
  );
`;
