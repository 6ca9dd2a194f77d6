import { judgeActivity, type CompanyLabels } from '@/features/halal/activity';
import { statusOf } from '@/features/halal/screenHalal';
import { RULES_VERSION } from '@/features/rating/bands';
import { transaction } from '@/services/database/database';

const PASSING = { debtRatio: 0, cashInterestRatio: 0, impureIncomeRatio: 0 };
const TICKERS = "(SELECT value ->> 'ticker' FROM json_each(?1))";

const STATEMENTS = [
  `UPDATE scans SET halalStatus = value ->> 'status', halalAbove = NULL FROM json_each(?1)
   WHERE ticker = value ->> 'ticker' AND halalStatus = 'COMPLIANT'
     AND (companyName, sector, industry) = (value ->> 'companyName', value ->> 'sector', value ->> 'industry')`,
  `UPDATE stocks SET (halalStatus, needsRecheck) =
     (SELECT halalStatus, needsRecheck AND halalAbove IS NOT NULL FROM scans WHERE seq = newestSeq)
   WHERE ticker IN ${TICKERS}`,
  `DELETE FROM verdictChanges WHERE ticker IN ${TICKERS}`,
  `INSERT INTO verdictChanges (ticker, kind, seq, changedAt, was, became)
   SELECT ticker, kind, seq, changedAt, was, became FROM foundChanges WHERE ticker IN ${TICKERS}`,
];

/** Changes only what lists read. A scan's record stays as it was saved. */
export function relabelScans(): Promise<void> {
  return transaction(async (sql) => {
    const claim = await sql.runAsync('UPDATE labelCheck SET rulesVersion = ?1 WHERE rulesVersion < ?1', [
      RULES_VERSION,
    ]);
    if (claim.changes === 0) return;
    const passed = await sql.getAllAsync<CompanyLabels & { ticker: string }>(
      "SELECT DISTINCT ticker, companyName, sector, industry FROM scans WHERE halalStatus = 'COMPLIANT'",
    );
    const refused = passed
      .map((labels) => ({ ...labels, status: statusOf(judgeActivity(labels), PASSING) }))
      .filter(({ status }) => status !== 'COMPLIANT');
    for (const statement of STATEMENTS) await sql.runAsync(statement, [JSON.stringify(refused)]);
  });
}
