import type { Sheet } from '../reading/readSheet';
import { SAME_AS_PRICE, type Review } from '../reading/types';
import { cellText, originText, SHEET_FIGURES, SHEET_GROUPS } from '../sheetText';
import type { SheetControls } from '../useSheet';
import { ColumnPicker } from './ColumnPicker';
import { FigureList } from './FigureList';

type Props = Pick<SheetControls, 'answer'> & Pick<Review, 'figures'> & { sheet: Sheet };

const DOUBTS = { asked: 'To answer', leftOut: 'Left out', sure: null, answered: null, missing: null };

/** Which column feeds each figure, with a sample value. */
export function SheetFigures({ sheet, figures, answer }: Props) {
  const values = SHEET_FIGURES.map((figure) => {
    const { chosen } = figures[figure];
    const value = (chosen?.answer.text === SAME_AS_PRICE ? figures.currency.chosen : chosen)?.value ?? null;
    return [figure, typeof value === 'string' ? cellText(value) : value];
  });
  return (
    <FigureList
      groups={SHEET_GROUPS}
      intro={
        sheet.rowCount > 1 ? 'Each with its column and a sample value. Tap one to change it.' : undefined
      }
      values={Object.fromEntries(values)}
      originOf={(figure) => figures[figure].chosen && originText(figures[figure].chosen)}
      doubtOf={(figure) => DOUBTS[figures[figure].status]}
      picker={(figure, close) => (
        <ColumnPicker
          sheet={sheet}
          figure={figure}
          figures={figures}
          onChoose={(chosen) => {
            answer(figure, chosen);
            close();
          }}
        />
      )}
    />
  );
}
