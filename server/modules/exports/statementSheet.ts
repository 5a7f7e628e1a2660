import type { Language } from '@midmak/domain/contract/accounts';
import type { LedgerEntry, Statement } from '@midmak/domain/contract/finance';
import type { Store } from '@midmak/domain/contract/stores';
import { splitIntoChunks } from '@midmak/domain/rules/collections';
import { getStoreTime } from '@midmak/domain/rules/time';
import type { FileStream } from '../../services';
import { ROWS_PER_BATCH } from '../../sheets/batchSize';
import type { OutputCell } from '../../sheets/protocol';
import { writeWorkbook } from '../../sheets/workbooks';
import { createAmountCell, createLabelCell } from './cells';

const COLUMN_WIDTHS = [26, 22, 16, 18, 40];

const LABELS = {
  ar: {
    title: 'كشف حساب',
    store: 'المتجر',
    crNumber: 'السجل التجاري',
    currency: 'العملة',
    timeZone: 'المنطقة الزمنية',
    headings: ['التاريخ', 'النوع', 'رقم الطلب', 'المبلغ', 'ملاحظة'],
    openingBalance: 'الرصيد الافتتاحي',
    total: 'الإجمالي',
    closingBalance: 'الرصيد الختامي',
    types: { sale: 'بيع', commission: 'عمولة', refund: 'استرداد', withdrawal: 'سحب', adjustment: 'تسوية' },
  },
  en: {
    title: 'Statement',
    store: 'Store',
    crNumber: 'Commercial registration',
    currency: 'Currency',
    timeZone: 'Time zone',
    headings: ['Date', 'Type', 'Order number', 'Amount', 'Note'],
    openingBalance: 'Opening balance',
    total: 'Total',
    closingBalance: 'Closing balance',
    types: {
      sale: 'Sale',
      commission: 'Commission',
      refund: 'Refund',
      withdrawal: 'Withdrawal',
      adjustment: 'Adjustment',
    },
  },
} satisfies Record<Language, object>;

function buildEntryRow(entry: LedgerEntry, store: Store, language: Language): OutputCell[] {
  return [
    { type: 'time', value: getStoreTime(entry.createdAt, store.currency).toISOString() },
    LABELS[language].types[entry.type],
    entry.orderNumber,
    createAmountCell(entry.amount),
    entry.reason,
  ];
}

function buildSumRow(label: string, amount: string, typeName: string | null = null): OutputCell[] {
  return [createLabelCell(label), typeName, null, createAmountCell(amount)];
}

export function writeStatementSheet(
  statement: Statement,
  store: Store,
  language: Language,
): Promise<FileStream> {
  const labels = LABELS[language];
  const rows: OutputCell[][] = [
    [labels.title, statement.month].map(createLabelCell),
    [labels.store, store.name],
    [labels.crNumber, store.crNumber],
    [labels.currency, store.currency],
    [labels.timeZone, store.timeZone],
    [],
    labels.headings.map(createLabelCell),
    buildSumRow(labels.openingBalance, statement.openingBalance),
    ...statement.entries.map((entry) => buildEntryRow(entry, store, language)),
    [],
    ...statement.totals.map(({ type, amount }) => buildSumRow(labels.total, amount, labels.types[type])),
    buildSumRow(labels.closingBalance, statement.closingBalance),
  ];
  return writeWorkbook(
    { name: labels.title, isRightToLeft: language === 'ar', columnWidths: COLUMN_WIDTHS, frozenRowCount: 0 },
    splitIntoChunks(rows, ROWS_PER_BATCH),
  );
}
