import { LIMITS } from '@midmak/domain/contract/limits';
import type { Product } from '@midmak/domain/contract/products';
import type { Page } from '@midmak/domain/contract/route';
import { renderInput } from '../components';
import { html, type Html } from '../html';
import type { SectionContext } from '../section';

/** The published products that match the search field. */
export function searchProducts({ platform, store, getField }: SectionContext): Promise<Page<Product>> {
  return platform.callRoute('listPlatformProducts', {
    storeId: store.id,
    q: getField('q'),
    limit: LIMITS.pageSize,
  });
}

export function renderProductSearch({ store, getField }: SectionContext, products: Page<Product>): Html {
  return html`<form class="inline" role="search">
      <input type="hidden" name="store" value="${store.id}" />
      ${renderInput('Find products by name or SKU', 'q', getField('q'), { isRequired: false })}
      <button class="secondary">Search</button>
    </form>
    ${products.items.length === 0 && html`<p class="card empty">No published product was found. Change the search, or publish one in the app.</p>`}
    ${products.nextCursor && html`<small>These are the newest ${LIMITS.pageSize} products. Search to find others.</small>`}`;
}
