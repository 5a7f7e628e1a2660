import type { Page } from '@midmak/domain/contract/route';
import { routes, type RouteName, type RouteOutput } from '@midmak/domain/contract/routes';
import { parseInput } from '@midmak/domain/contract/validation';
import { createApiClient, readOutput } from '../client/apiClient';
import { readClientSettings } from '../settings';

/** `input` is what the user typed. It is checked with the route's own schema before it is sent. */
export async function callPlatform<Name extends RouteName>(
  name: Name,
  input: Partial<Record<keyof (typeof routes)[Name]['input']['shape'], unknown>>,
): Promise<RouteOutput<Name>> {
  const { publicUrl, platformApiKey } = readClientSettings(process.env);
  const response = await createApiClient(`${publicUrl}/api`, platformApiKey)
    .sendRequest(name, parseInput(routes[name].input, input) as never)
    .catch((error: Error) => {
      const reason = (error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.message;
      throw new Error(`PUBLIC_URL ${publicUrl} did not answer: ${reason}`);
    });
  if (response.status === 401) throw new Error('The server does not accept PLATFORM_API_KEY');
  return (await readOutput(response)) as RouteOutput<Name>;
}

export async function* iterateItems<Item>(
  readPage: (cursor: string | undefined) => Promise<Page<Item>>,
): AsyncGenerator<Item> {
  let cursor: string | undefined;
  do {
    const page = await readPage(cursor);
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
