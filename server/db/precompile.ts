import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database';

class Placeholder<Params> {
  constructor(readonly name: keyof Params) {}
}

type ParamFactory<Params> = <Name extends keyof Params>(name: Name) => RawBuilder<Params[Name]>;
type QueryDefinition<Params, Row> = (db: Database, param: ParamFactory<Params>) => Compilable<Row>;
type PrecompiledQuery<Params, Row> = (db: Database, params: Params) => Promise<Row[]>;

/**
 * Builds and compiles a query once, for paths where building it would cost more than running it.
 * Use as `precompile<{ id: string }>()((db, param) => db.selectFrom(...).where('id', '=', param('id')))`.
 */
export function precompile<Params>(): <Row>(
  define: QueryDefinition<Params, Row>,
) => PrecompiledQuery<Params, Row> {
  return <Row>(define: QueryDefinition<Params, Row>) => {
    let compiled: CompiledQuery<Row> | undefined;
    return async (db, params) => {
      compiled ??= define(db, (name) => sql`${new Placeholder<Params>(name)}`).compile();
      const parameters = compiled.parameters.map((value) =>
        value instanceof Placeholder ? params[value.name as keyof Params] : value,
      );
      return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
    };
  };
}
