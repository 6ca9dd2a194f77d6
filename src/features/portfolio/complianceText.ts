import { isCompliantNow, type ScanSummary } from '@/features/saved-scans/scanSummary';

/** One entry per held stock; undefined for one that has no scan. */
export function complianceText(scans: (ScanSummary | undefined)[]): string {
  const count = (status: ScanSummary['halalStatus']) =>
    scans.filter((scan) => scan?.halalStatus === status).length;
  const [passed, failed] = [count('COMPLIANT'), count('NON_COMPLIANT')];
  const compliant = scans.filter(isCompliantNow).length;
  const toRecheck = passed > compliant ? `${passed - compliant} to re-check, ` : '';
  return `${compliant} compliant, ${toRecheck}${failed} non-compliant, ${scans.length - passed - failed} doubtful, unknown or not scanned`;
}
