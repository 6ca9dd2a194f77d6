import type { ScanSummary } from '@/features/saved-scans/scanSummary';

/** One entry per held stock; undefined for one that has no scan. */
export function complianceText(scans: (ScanSummary | undefined)[]): string {
  const count = (status: ScanSummary['halalStatus']) =>
    scans.filter((scan) => scan?.halalStatus === status).length;
  const [compliant, nonCompliant] = [count('COMPLIANT'), count('NON_COMPLIANT')];
  return `${compliant} compliant, ${nonCompliant} non-compliant, ${scans.length - compliant - nonCompliant} doubtful, unknown or not scanned`;
}
