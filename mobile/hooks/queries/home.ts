import type { Home } from '@midmak/domain/contract/home';
import type { Resource } from './resource';
import { useServerQuery } from './serverQueries';

export function useHome(): Resource<Home> {
  return useServerQuery('home', 'getHome', {});
}
