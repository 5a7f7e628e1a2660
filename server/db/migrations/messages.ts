export const messageTables = `
  create type ticket_category as enum ('order', 'payment', 'product', 'account', 'other');
  create type ticket_status as enum ('open', 'awaiting_seller', 'resolved', 'closed');
  create type author_role as enum ('seller', 'agent');

  create table reviews (
    id uuid primary key,
    store_id uuid not null,
    sequence bigint generated always as identity,
    product_id uuid not null,
    stars integer not null check (stars between 1 and 5),
    text text not null,
    buyer_display text not null,
    reply text,
    read_by_seller boolean not null default false,
    read_revision bigint not null default 0,
    created_at timestamptz not null,
    foreign key (product_id, store_id) references products (id, store_id)
  );
  create unique index on reviews (sequence) where sequence is not null;
  create index on reviews (store_id, sequence) include (stars);
  create index on reviews (store_id, sequence) where not read_by_seller;
  create index on reviews (store_id, read_revision) where read_revision is not null;
  create index on reviews (product_id, sequence) include (stars);

  create table tickets (
    id uuid not null,
    store_id uuid not null references stores,
    sequence bigint generated always as identity unique,
    subject text not null,
    category ticket_category not null,
    order_id uuid,
    status ticket_status not null,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    resolved_at timestamptz,
    primary key (id, store_id),
    foreign key (order_id, store_id) references orders (id, store_id)
  );
  create index on tickets (store_id, sequence);

  create table ticket_messages (
    id uuid primary key,
    store_id uuid not null,
    sequence bigint generated always as identity,
    ticket_id uuid not null,
    author_role author_role not null,
    body text not null,
    attachment_ids uuid[] not null check (cardinality(attachment_ids) <= 3),
    at timestamptz not null,
    foreign key (ticket_id, store_id) references tickets (id, store_id) on delete cascade
  );
  create index on ticket_messages (ticket_id, sequence);

  create table notifications (
    id uuid primary key,
    store_id uuid not null references stores,
    sequence bigint generated always as identity,
    content jsonb not null,
    is_read boolean not null default false,
    created_at timestamptz not null
  );
  create index on notifications (store_id, sequence);
  create index on notifications (store_id) where not is_read;
`;
