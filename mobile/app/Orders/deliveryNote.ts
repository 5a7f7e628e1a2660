import type { ParseKeys } from 'i18next';
import { i18n } from '@/locales/i18n';
import { formatNumber } from '@/services/format';
import { html, renderPrintPage, type Markup } from '@/services/printLayout';
import type { OrderDetail, OrderItem } from '@midmak/domain/contract/orders';
import type { Store } from '@midmak/domain/contract/stores';
import { getStoreDate } from '@midmak/domain/rules/time';

function renderLabel(key: ParseKeys): Markup {
  return html`${i18n.t(key, { lng: 'ar' })}<small><bdi>${i18n.t(key, { lng: 'en' })}</bdi></small>`;
}

function joinLanguages(key: ParseKeys): string {
  return `${i18n.t(key, { lng: 'ar' })} / ${i18n.t(key, { lng: 'en' })}`;
}

function renderDetail(key: ParseKeys, value: string | null, direction = 'auto'): Markup | null {
  return value
    ? html`<tr>
        <th>${renderLabel(key)}</th>
        <td><bdi dir="${direction}">${value}</bdi></td>
      </tr>`
    : null;
}

function renderItem(item: OrderItem, index: number): Markup {
  return html`<tr>
    <td class="nowrap">${index + 1}</td>
    <td>
      <bdi>${item.nameSnapshot}</bdi><small><bdi>${item.nameEnSnapshot}</bdi></small>
    </td>
    <td><bdi dir="ltr">${item.sku}</bdi></td>
    <td class="nowrap"><b>${formatNumber(item.qty)}</b></td>
    <td class="nowrap">${renderLabel(`unit.${item.unit}`)}</td>
  </tr>`;
}

/** The warehouse and the order number are in the table's head, which repeats on each page. */
function renderWarehouse(order: OrderDetail, warehouseId: string): Markup {
  const items = order.items.filter((item) => item.warehouseId === warehouseId);
  return html`<table>
    <colgroup>
      <col width="6%" />
      <col width="46%" />
      <col width="22%" />
      <col width="13%" />
      <col width="13%" />
    </colgroup>
    <thead>
      <tr>
        <th class="title" colspan="3">
          ${joinLanguages('warehouses.warehouse')}: <bdi>${items[0]?.warehouseName}</bdi>
        </th>
        <th class="title end" colspan="2"><bdi dir="ltr">#${order.number}</bdi></th>
      </tr>
      <tr>
        <th>#</th>
        <th>${renderLabel('deliveryNote.item')}</th>
        <th>${renderLabel('productFields.sku')}</th>
        <th>${renderLabel('productFields.quantity')}</th>
        <th>${renderLabel('productFields.unit')}</th>
      </tr>
    </thead>
    <tbody>
      ${items.map(renderItem)}
    </tbody>
  </table>`;
}

/** An A4 page in both languages for the driver, with the items grouped by warehouse and no prices. */
export function renderDeliveryNote(store: Store, order: OrderDetail): string {
  const warehouseIds = [...new Set(order.items.map((item) => item.warehouseId))];
  const signatures = (['storekeeper', 'driver', 'recipient'] as const).map(
    (role) => html`<div>${renderLabel(`deliveryNote.${role}`)}</div>`,
  );

  return renderPrintPage(
    `delivery-note-${order.number}`,
    'rtl',
    html`<header>
        <div>
          <h1><bdi>${store.name}</bdi></h1>
          <p><bdi>${store.city}</bdi></p>
          <p>
            ${joinLanguages('store.crShort')}:
            <bdi>${store.crNumber}</bdi>
          </p>
        </div>
        <div class="end">
          <h1>${renderLabel('deliveryNote.title')}</h1>
          <p><b dir="ltr">#${order.number}</b></p>
        </div>
      </header>
      <table class="details">
        ${renderDetail('deliveryNote.orderDate', getStoreDate(order.createdAt, store.currency), 'ltr')}
        ${renderDetail('deliveryNote.buyer', order.buyerName)}
        ${renderDetail('deliveryNote.phone', order.buyerPhone, 'ltr')}
        ${renderDetail('common.city', order.buyerCity)} ${renderDetail('orders.address', order.addressText)}
        ${renderDetail('orders.buyerNote', order.note)}
      </table>
      ${warehouseIds.map((id) => renderWarehouse(order, id))}
      <div class="signatures">${signatures}</div>`,
  );
}
