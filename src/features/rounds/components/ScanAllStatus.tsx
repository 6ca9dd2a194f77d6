import type { StockList } from '../listScan';
import { RoundStatus } from './RoundStatus';

export function ScanAllStatus({ list }: { list: StockList }) {
  return <RoundStatus list={list.name} />;
}
