export const salesBoundTables = `
  create index on daily_product_sales (product_id, date) include (quantity, amount);
  create index on products (store_id, available_quantity) include (id)
    where status = 'published' and available_quantity is not null;

  -- What a product sold on the date of its last sale and in the 90 days before. No report of up to 90 days
  -- shows more for it, which lets a ranking rule out most products without summing their sales.
  create table product_sales_bounds (
    product_id uuid primary key,
    store_id uuid not null,
    last_date date not null,
    max_amount numeric(24, 2) not null,
    max_quantity bigint not null,
    foreign key (product_id, store_id) references products (id, store_id)
  );
  create index on product_sales_bounds (store_id, max_amount);
  create index on product_sales_bounds (store_id, max_quantity) where max_quantity is not null;

  create function update_sales_bounds() returns trigger language plpgsql as $$
    begin
      ${buildBoundsUpsert('new_sales')};
      return null;
    end
  $$;
  create trigger update_bounds_on_insert after insert on daily_product_sales referencing new table as new_sales
    for each statement execute function update_sales_bounds();
  create trigger update_bounds_on_update after update on daily_product_sales referencing new table as new_sales
    for each statement execute function update_sales_bounds();

  ${buildBoundsUpsert('daily_product_sales')};
`;

function buildBoundsUpsert(salesTable: string): string {
  return `
    insert into product_sales_bounds (product_id, store_id, last_date, max_amount, max_quantity)
    select * from (select distinct product_id, store_id from ${salesTable}) as sold,
      lateral (select max(date) as last_date from daily_product_sales where product_id = sold.product_id) as last_sale,
      lateral (
        select sum(amount) as amount, sum(quantity) as quantity from daily_product_sales
        where product_id = sold.product_id and date >= last_date - 90
      ) as sales
    on conflict (product_id) do update set
      last_date = excluded.last_date, max_amount = excluded.max_amount, max_quantity = excluded.max_quantity
  `;
}
