import type { Product } from '@midmak/domain/contract/products';
import { parseQuantity } from '@midmak/domain/rules/numbers';
import { calculateCommission, COMMISSION_PERCENT } from '../commission';
import { formatMoney, renderBadge, renderForm, renderInput, renderTextArea } from '../components';
import { html, type Html } from '../html';
import { FormError, requireAmount, type Section, type SectionContext } from '../section';
import { renderProductSearch, searchProducts } from './productSearch';

const BUYER_FIELDS = [
  { name: 'buyerName', label: 'Buyer', initialValue: 'خالد الحربي' },
  { name: 'buyerPhone', label: 'Phone', initialValue: '+966500000109', isRequired: false },
  { name: 'buyerCity', label: 'City', initialValue: 'الرياض' },
  { name: 'addressText', label: 'Address', initialValue: 'حي الملقا، شارع وادي هجر، قطعة 57' },
  { name: 'deliveryFee', label: 'Delivery fee', initialValue: '50.00' },
];

/** A blank field means that the product is not ordered. */
function requireQuantity(text: string): number {
  const result = parseQuantity(text.trim() || '0');
  if (!result.ok || result.value < 0)
    throw new FormError(`Quantity: "${text}" is not a whole number such as 30.`);
  return result.value;
}

/** The form carries the price that the buyer saw, so that the server can refuse a stale one. */
function renderProductRow({ store, getField }: SectionContext, product: Product): Html {
  const { id, nameAr, sku, unit, price, availableQuantity } = product;
  const quantityInput = html`<input type="hidden" name="price.${id}" value="${price}" />
    <input
      class="quantity"
      name="qty.${id}"
      value="${getField(`qty.${id}`)}"
      inputmode="numeric"
      placeholder="0"
      aria-label="Quantity of ${nameAr}"
    />`;
  return html`<div class="card row">
    <img class="thumbnail" src="${product.thumbnailUrl}" alt="" loading="lazy" />
    <span class="grow">
      <b><bdi>${nameAr}</bdi></b>
      <small
        ><span class="price">${formatMoney(price, store)} / ${unit}</span> · <bdi>${sku}</bdi> ·
        ${availableQuantity} available</small
      >
    </span>
    ${availableQuantity > 0 ? quantityInput : renderBadge('out_of_stock')}
  </div>`;
}

export const newOrderSection: Section = {
  title: 'New order',

  async renderContent(context) {
    const { getField } = context;
    const products = await searchProducts(context);
    const isSubmitted = getField('externalId') !== '';
    const buyerInputs = BUYER_FIELDS.map(({ name, label, initialValue, isRequired }) =>
      renderInput(label, name, isSubmitted ? getField(name) : initialValue, { isRequired }),
    );
    const form = renderForm(
      'columns',
      html`<input type="hidden" name="productIds" value="${products.items.map(({ id }) => id).join()}" />
        <div class="stack">${products.items.map((product) => renderProductRow(context, product))}</div>
        <div class="card stack sidebar">
          ${buyerInputs} ${renderTextArea('Note', 'note', getField('note'))}
          <small>The commission is ${COMMISSION_PERCENT}% of the subtotal.</small>
          <button>Place order</button>
        </div>`,
    );
    return html`${renderProductSearch(context, products)}${products.items.length > 0 && form}`;
  },

  async submitForm({ platform, store, getField }) {
    const items = getField('productIds')
      .split(',')
      .map((productId) => ({
        productId,
        unitPrice: getField(`price.${productId}`),
        qty: requireQuantity(getField(`qty.${productId}`)),
      }))
      .filter(({ qty }) => qty !== 0);
    if (items.length === 0) throw new FormError('Enter a quantity for at least one product.');

    const order = await platform.callRoute('placeOrder', {
      externalId: getField('externalId'),
      storeId: store.id,
      buyerName: getField('buyerName'),
      buyerPhone: getField('buyerPhone'),
      buyerCity: getField('buyerCity'),
      addressText: getField('addressText'),
      note: getField('note'),
      deliveryFee: requireAmount(getField('deliveryFee'), 'Delivery fee'),
      commission: calculateCommission(items),
      items,
    });
    return `Order ${order.number} was placed, for ${formatMoney(order.total, store)}.`;
  },
};
