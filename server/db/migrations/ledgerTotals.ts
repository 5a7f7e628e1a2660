/** A trigger keeps the totals, so they also hold the entries that an older instance writes during an upgrade. */
export const ledgerTotalTables = `
  -- The ledger summed by UTC date, once by created_at and once by available_at.
  create table daily_ledger_totals (
    store_id uuid not null references stores,
    day_start timestamptz not null,
    created_amount numeric(24, 2) not null,
    available_amount numeric(24, 2) not null,
    primary key (store_id, day_start)
  ) with (fillfactor = 85);

  create function add_to_ledger_totals() returns trigger language plpgsql as $$
    begin
      ${buildTotalsUpsert('new_entries')};
      return null;
    end
  $$;
  create trigger add_to_totals after insert on ledger_entries referencing new table as new_entries
    for each statement execute function add_to_ledger_totals();

  ${buildTotalsUpsert('ledger_entries')};
`;

function buildTotalsUpsert(entryTable: string): string {
  return `
    insert into daily_ledger_totals as saved (store_id, day_start, created_amount, available_amount)
    select store_id, date_trunc('day', at, 'UTC'), sum(created_amount), sum(available_amount)
    from ${entryTable}, lateral (values (created_at, amount, 0), (available_at, 0, amount))
      as amounts (at, created_amount, available_amount)
    group by 1, 2
    on conflict (store_id, day_start) do update set
      created_amount = saved.created_amount + excluded.created_amount,
      available_amount = saved.available_amount + excluded.available_amount
  `;
}
