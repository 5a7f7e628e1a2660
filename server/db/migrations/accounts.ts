export const accountTables = `
  create type language_code as enum ('ar', 'en');
  create type currency_code as enum ('SAR', 'AED', 'QAR');
  create type device_platform as enum ('ios', 'android', 'web');

  -- A deleted account keeps its row, with no email, name or password.
  create table users (
    id uuid primary key,
    email text unique,
    name text not null default '',
    language language_code not null,
    password_hash text,
    created_at timestamptz not null
  );

  create table sessions (
    id uuid primary key,
    user_id uuid not null references users,
    salt text not null,
    generation integer not null,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);

  create table password_tokens (
    token_hash text primary key,
    email text not null,
    language language_code not null,
    expires_at timestamptz not null
  );
  create index on password_tokens (email);

  create table devices (
    token text primary key,
    session_id uuid not null references sessions on delete cascade,
    platform device_platform not null
  );
  create index on devices (session_id);

  create table stores (
    id uuid primary key,
    sequence bigint generated always as identity unique,
    owner_uid uuid not null unique references users,
    name text not null,
    cr_number text not null,
    city text not null,
    currency currency_code not null,
    revision bigint not null default 0,
    balance numeric(24, 2) not null default 0,
    product_count integer not null default 0,
    order_count integer not null default 0,
    muted_notification_kinds text[] not null default '{}',
    created_at timestamptz not null,
    closed_at timestamptz
  ) with (fillfactor = 50);

  create table idempotency_keys (
    scope text collate "C" not null,
    key text collate "C" not null,
    input_hash text not null,
    record_id uuid not null,
    primary key (scope, key)
  );

  -- rate-limiter-flexible and @socket.io/postgres-adapter prescribe the columns of these two tables.
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );
  create table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
  );
`;
