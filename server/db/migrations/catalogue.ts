export const catalogueTables = `
  create type upload_purpose as enum ('product', 'proof', 'ticket');
  create type product_unit as enum ('bag', 'ton', 'm2', 'm3', 'piece', 'meter');
  create type product_status as enum ('draft', 'published', 'hidden');
  create type product_display_status as enum ('draft', 'published', 'hidden', 'out_of_stock');
  create type product_category as enum (
    'cement', 'steel', 'blocks', 'aggregates', 'tiles', 'timber',
    'paint', 'plumbing', 'electrical', 'insulation', 'tools', 'other'
  );

  create table uploads (
    id uuid primary key,
    store_id uuid not null references stores,
    purpose upload_purpose not null,
    content_type text not null,
    file_name text not null,
    last_used_at timestamptz not null,
    unique (id, store_id)
  );

  create table warehouses (
    id uuid primary key,
    store_id uuid not null references stores,
    sequence bigint generated always as identity,
    revision bigint not null,
    name text not null,
    city text not null,
    address_text text not null,
    active boolean not null,
    product_count integer not null default 0 check (product_count >= 0),
    total_units bigint not null default 0 check (total_units >= 0),
    created_at timestamptz not null,
    deleted_at timestamptz,
    unique (id, store_id)
  ) with (fillfactor = 50);
  create index on warehouses (store_id, sequence);

  -- sku_key, search_text, display_status, is_low_stock and available_quantity are computed by the
  -- domain rules on every write, so that no query restates a rule.
  create table products (
    id uuid primary key,
    store_id uuid not null references stores,
    sequence bigint generated always as identity,
    revision bigint not null,
    name_ar text not null,
    name_en text,
    category product_category not null,
    unit product_unit not null,
    price numeric(14, 2) not null check (price > 0),
    compare_at_price numeric(14, 2) check (compare_at_price > price),
    sku text not null,
    description text not null,
    photo_ids uuid[] not null check (cardinality(photo_ids) <= 8),
    status product_status not null,
    rating_avg double precision not null default 0,
    rating_count integer not null default 0,
    sku_key text collate "C" not null,
    search_text text collate "C" not null,
    display_status product_display_status not null,
    is_low_stock boolean not null,
    available_quantity integer not null,
    updated_at timestamptz not null,
    deleted_at timestamptz,
    unique (id, store_id)
  );
  create unique index on products (sku_key, store_id) where deleted_at is null;
  create index on products (store_id, sequence)
    include (id, category, status, available_quantity, search_text)
    where deleted_at is null and sequence is not null;
  create index on products (store_id, display_status, sequence) include (id, category, status, search_text)
    where deleted_at is null and display_status is not null;
  create index on products (sequence) include (id, display_status, search_text)
    where deleted_at is null and status = 'published';
  create index on products (store_id, sequence) where is_low_stock;
  create index on products (store_id, revision, sequence) where revision is not null;

  create table stock_lines (
    store_id uuid not null,
    product_id uuid not null,
    warehouse_id uuid not null,
    quantity integer not null check (quantity <= 1000000),
    reserved integer not null check (reserved between 0 and quantity),
    low_stock_threshold integer not null check (low_stock_threshold >= 0),
    primary key (product_id, warehouse_id),
    foreign key (product_id, store_id) references products (id, store_id),
    foreign key (warehouse_id, store_id) references warehouses (id, store_id)
  ) with (fillfactor = 85);
  create index on stock_lines (warehouse_id, product_id);
`;
