import type { Scan } from './scanRecord';

export function encodeScan(scan: Scan): string {
  return JSON.stringify(scan);
}

export function decodeScan(record: string): Scan {
  return JSON.parse(record);
}
