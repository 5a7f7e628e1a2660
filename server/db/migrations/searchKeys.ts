/** The same keys in PL/pgSQL, which keeps its plan. An SQL function is planned again for every inserted row. */
export const searchKeyFunction = `
  create or replace function list_search_keys(table_name text, store_id uuid, characters text[]) returns text[]
  language plpgsql immutable as $$
    begin
      return array_remove(array[table_name, store_id::text], null) || array_remove(characters, ' ') || array(
        select first || second from (select unnest(characters) as first, unnest(characters[2:]) as second) as pairs
        where first <> ' ' and second <> ' '
      );
    end
  $$;
`;
