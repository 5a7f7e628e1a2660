import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database';

class Placeholder<Params> {
  constructor(readonly name: keyof Params) {}
}

type QueryDefinition<Params, Row> = (
  db: Database,
  param: <Name extends keyof Params>(name: Name) => RawBuilder<NonNullable<Params[Name]>>,
  hasParam: (name: keyof Params) => boolean,
) => Compilable<Row>;
type PrecompiledQuery<Params, Row> = (db: Database, params: Params) => Promise<Row[]>;

/**
 * Builds and compiles a query once for each set of defined parameters, for paths where building it would
 * cost more than running it.
 * Use as `precompileQuery<{ id: string }>()((db, param) => db.selectFrom(...).where('id', '=', param('id')))`.
 */
export function precompileQuery<Params extends object>(): <Row>(
  define: QueryDefinition<Params, Row>,
) => PrecompiledQuery<Params, Row> {
  return <Row>(define: QueryDefinition<Params, Row>) => {
    const variants = new Map<string, CompiledQuery<Row>>();
    return async (db, params) => {
      const hasParam = (name: keyof Params): boolean => params[name] !== undefined;
      const variantKey = (Object.keys(params) as (keyof Params)[]).filter(hasParam).join();
      let compiled = variants.get(variantKey);
      if (!compiled) {
        compiled = define(db, (name) => sql`${new Placeholder<Params>(name)}`, hasParam).compile();
        variants.set(variantKey, compiled);
      }
      const parameters = compiled.parameters.map((value) =>
        value instanceof Placeholder ? params[value.name as keyof Params] : value,
      );
      return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
    };
  };
}
