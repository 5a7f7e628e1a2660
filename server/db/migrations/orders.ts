export const orderTables = `
  create type order_status as enum (
    'new', 'accepted', 'preparing', 'shipped', 'delivered', 'rejected', 'cancelled'
  );
  create type movement_reason as enum (
    'created', 'counted', 'received', 'written_off', 'transferred', 'shipped', 'imported', 'deleted'
  );

  create function reject_modification() returns trigger language plpgsql as $$
    begin raise exception '% is append-only', tg_table_name; end
  $$;

  create table orders (
    id uuid not null,
    store_id uuid not null references stores,
    sequence bigint generated always as identity,
    revision bigint not null,
    external_id text not null,
    number text not null,
    buyer_name text not null,
    buyer_phone text,
    buyer_city text not null,
    address_text text not null,
    note text,
    status order_status not null,
    item_count integer not null,
    subtotal numeric(14, 2) not null,
    delivery_fee numeric(14, 2) not null check (delivery_fee >= 0),
    total numeric(14, 2) not null check (total = subtotal + delivery_fee),
    commission numeric(14, 2) not null check (commission between 0 and total),
    refunded_amount numeric(14, 2) not null default 0 check (refunded_amount between 0 and total),
    search_text text collate "C" not null,
    proof_upload_id uuid,
    created_at timestamptz not null,
    delivered_at timestamptz check ((delivered_at is not null) = (status = 'delivered')),
    primary key (id, store_id),
    foreign key (proof_upload_id, store_id) references uploads (id, store_id)
  );
  create unique index on orders (sequence) include (id, status, search_text) where sequence is not null;
  create index on orders (store_id, sequence) include (id, search_text) where sequence is not null;
  create index on orders (store_id, status, sequence) include (id, search_text) where status is not null;
  create index on orders (store_id, revision, sequence) where revision is not null;
  create index orders_open on orders (store_id, revision, sequence)
    where status in ('new', 'accepted', 'preparing', 'shipped') and revision is not null;
  create index on orders (proof_upload_id) where proof_upload_id is not null;

  create table order_items (
    store_id uuid not null,
    order_id uuid not null,
    item_index integer not null,
    product_id uuid not null,
    warehouse_id uuid not null,
    name_snapshot text not null,
    name_en_snapshot text,
    sku text not null,
    unit product_unit not null,
    qty integer not null check (qty > 0),
    unit_price numeric(14, 2) not null,
    primary key (order_id, item_index),
    foreign key (order_id, store_id) references orders (id, store_id),
    foreign key (product_id, store_id) references products (id, store_id),
    foreign key (warehouse_id, store_id) references warehouses (id, store_id)
  );
  create index on order_items (product_id);

  create table status_events (
    store_id uuid not null,
    order_id uuid not null,
    from_status order_status not null,
    to_status order_status not null,
    at timestamptz not null,
    by_uid text not null,
    reason text,
    primary key (order_id, from_status),
    foreign key (order_id, store_id) references orders (id, store_id)
  );

  create table stock_movements (
    id uuid not null default gen_random_uuid(),
    store_id uuid not null,
    sequence bigint generated always as identity,
    product_id uuid not null,
    warehouse_id uuid not null,
    reason movement_reason not null,
    note text,
    order_id uuid,
    quantity_before integer not null,
    quantity_after integer not null,
    by_uid text not null,
    at timestamptz not null,
    primary key (store_id, sequence),
    foreign key (product_id, store_id) references products (id, store_id),
    foreign key (warehouse_id, store_id) references warehouses (id, store_id),
    foreign key (order_id, store_id) references orders (id, store_id)
  );
  create index on stock_movements (product_id, sequence);
  create index on stock_movements (warehouse_id, sequence);
  create trigger append_only before update or delete on stock_movements
    for each statement execute function reject_modification();

  -- Delivered orders, summed by date in the store's time zone.
  create table daily_sales (
    store_id uuid not null references stores,
    date date not null,
    amount numeric(24, 2) not null,
    order_count integer not null,
    primary key (store_id, date)
  );
  create table daily_product_sales (
    store_id uuid not null,
    date date not null,
    product_id uuid not null,
    quantity bigint not null,
    amount numeric(24, 2) not null,
    primary key (store_id, date, product_id) include (quantity, amount),
    foreign key (product_id, store_id) references products (id, store_id)
  );
`;
