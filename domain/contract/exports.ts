import { z } from 'zod';
import { LANGUAGES } from './accounts';
import { monthInput } from './finance';
import { fileOutput, type RouteTable } from './route';

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const languageField = z.enum(LANGUAGES).default('ar');

export const exportRoutes = {
  exportProducts: {
    method: 'GET',
    path: '/exports/products',
    access: 'store',
    summary: 'Download all products as a sheet, which is also the import template',
    input: z.object({ format: z.enum(EXPORT_FORMATS).default('xlsx'), language: languageField }),
    output: fileOutput,
  },
  exportStatement: {
    method: 'GET',
    path: '/statements/{month}/export',
    access: 'store',
    summary: 'Download the statement of a month (YYYY-MM) as XLSX',
    input: monthInput.extend({ language: languageField }),
    output: fileOutput,
  },
} satisfies RouteTable;
