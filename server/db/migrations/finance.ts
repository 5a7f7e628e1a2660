export const financeTables = `
  create type ledger_type as enum ('sale', 'commission', 'refund', 'withdrawal', 'adjustment');
  create type withdrawal_status as enum ('requested', 'processing', 'paid', 'rejected');

  create table bank_accounts (
    store_id uuid primary key references stores,
    holder text not null,
    iban text not null
  );

  create table withdrawals (
    id uuid not null,
    store_id uuid not null references stores,
    sequence bigint generated always as identity unique,
    amount numeric(14, 2) not null check (amount > 0),
    iban text not null,
    holder text not null,
    status withdrawal_status not null,
    reason text,
    created_at timestamptz not null,
    primary key (id, store_id)
  );
  create index on withdrawals (store_id, sequence) where sequence is not null;
  create index on withdrawals (status, sequence) where sequence is not null and status is not null;
  create unique index withdrawals_one_open on withdrawals (store_id)
    where status in ('requested', 'processing');

  create table ledger_entries (
    id uuid primary key,
    store_id uuid not null references stores,
    sequence bigint generated always as identity,
    type ledger_type not null,
    amount numeric(14, 2) not null,
    order_id uuid,
    withdrawal_id uuid check ((withdrawal_id is not null) = (type = 'withdrawal')),
    reason text,
    available_at timestamptz not null,
    created_at timestamptz not null,
    foreign key (order_id, store_id) references orders (id, store_id),
    foreign key (withdrawal_id, store_id) references withdrawals (id, store_id)
  );
  create index on ledger_entries (store_id, sequence) where sequence is not null;
  create index on ledger_entries (store_id, type, sequence) where type is not null;
  create index on ledger_entries (store_id, available_at) include (amount) where available_at is not null;
  create index on ledger_entries (store_id, created_at) include (amount) where created_at is not null;
  create unique index ledger_entries_one_per_order on ledger_entries (order_id, type)
    where type in ('sale', 'commission');
  create unique index ledger_entries_one_per_withdrawal on ledger_entries (withdrawal_id)
    where withdrawal_id is not null;
  create trigger append_only before update or delete on ledger_entries
    for each statement execute function reject_modification();
`;
