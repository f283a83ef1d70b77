import { getDatePart, toDayNumber } from '../../time/localTime';
import { resolveDateCell, type DateCell } from './dateCell';
import type { DateOrder, ImportQuestion } from './import.type';

const ORDERS: DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

const HEADER_PATTERNS: Record<DateOrder, RegExp> = {
  dayFirst: /\b(dd?|tt|jj|gg)\Wmm?\W[yja]{2}/i,
  monthFirst: /\bmm?\Wdd?\Wyy/i,
  yearFirst: /yy\Wmm?\Wdd?\b/i,
};

interface OrderStatistics {
  order: DateOrder;
  validCount: number;
  firstDay: number;
  lastDay: number;
}

function getSpanDays({ firstDay, lastDay }: OrderStatistics): number {
  return lastDay - firstDay;
}

/** Collects what a file's all-numeric dates reveal about the order of day, month and year. */
export class DateOrderEvidence {
  private readonly statistics = ORDERS.map((order): OrderStatistics => ({
    order,
    validCount: 0,
    firstDay: Infinity,
    lastDay: -Infinity,
  }));
  private yearLastCount = 0;
  private ambiguousExample?: { text: string; cell: DateCell };
  private firstExample?: { text: string; cell: DateCell };

  addCell(text: string, { numbers, order }: DateCell): void {
    if (order) return;
    const cell = { numbers };
    const dates = ORDERS.map(candidate => resolveDateCell(cell, candidate));
    dates.forEach((date, index) => {
      if (!date) return;
      const statistics = this.statistics[index];
      const dayNumber = toDayNumber(date);
      statistics.validCount += 1;
      statistics.firstDay = Math.min(statistics.firstDay, dayNumber);
      statistics.lastDay = Math.max(statistics.lastDay, dayNumber);
    });
    const [dayFirstDate, monthFirstDate] = dates;
    if (dayFirstDate || monthFirstDate) this.yearLastCount += 1;
    this.firstExample ??= { text, cell };
    if (dayFirstDate && monthFirstDate && dayFirstDate !== monthFirstDate)
      this.ambiguousExample ??= { text, cell };
  }

  /** Returns the order, or the question to ask when the file and `answer` leave it open. */
  decideOrder(header: string, answer?: DateOrder): DateOrder | ImportQuestion {
    const orders = this.listPossibleOrders();
    const example = this.ambiguousExample ?? this.firstExample;
    if (orders.length === 1 || !example) return orders[0];
    const choices = orders.map(order => {
      const dateTime = resolveDateCell(example.cell, order);
      return { order, date: dateTime && getDatePart(dateTime) };
    });
    return (
      orders.find(order => HEADER_PATTERNS[order].test(header)) ??
      answer ?? { answer: 'dateOrder', example: example.text, choices }
    );
  }

  private listPossibleOrders(): DateOrder[] {
    const [dayFirst, monthFirst, yearFirst] = this.statistics;
    const consistent = [dayFirst, monthFirst].filter(
      ({ validCount }) => validCount === this.yearLastCount,
    );
    const areEquivalent = consistent.length === 2 && !this.ambiguousExample;
    // A file that contradicts both orders leaves both open.
    const candidates = consistent.length === 0 ? [dayFirst, monthFirst] : consistent;
    const orders = areEquivalent ? [dayFirst.order] : candidates.map(({ order }) => order);
    // 24-01-05 and 24-01-06 are valid day first, but then lie a year apart instead of a day.
    const isYearFirstPlausible =
      yearFirst.validCount > this.yearLastCount ||
      (yearFirst.validCount === this.yearLastCount &&
        candidates.every(candidate => getSpanDays(yearFirst) < getSpanDays(candidate)));
    return isYearFirstPlausible ? [...orders, yearFirst.order] : orders;
  }
}
