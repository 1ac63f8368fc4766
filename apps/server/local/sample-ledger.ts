// The sample household's ledger: all of last month, this month up to today, and a recurring item.
import { randomUUID } from 'node:crypto';
import { dayInMonth, monthOfDay, shiftMonth } from '@core/days';
import type { Write } from '../database/write';
import { listCategories, STARTERS } from '../ledger/categories';
import { saveEntry } from '../ledger/entries';
import { saveRecurring } from '../ledger/recurring';

type Starter = keyof typeof STARTERS;

const ONE_MONTH: { day: number; category: Starter; amount: number; en: string; ko: string }[] = [
  { day: 1, category: 'salary', amount: 3_000_000, en: 'Pay day', ko: '월급' },
  { day: 1, category: 'transport', amount: 62_000, en: 'Travel pass', ko: '교통카드 충전' },
  { day: 2, category: 'food', amount: 176_000, en: 'Big shop', ko: '대형마트 장보기' },
  { day: 3, category: 'children', amount: 100_000, en: 'Swimming lessons', ko: '수영 강습비' },
  { day: 4, category: 'transport', amount: 78_000, en: 'Petrol', ko: '주유' },
  { day: 5, category: 'food', amount: 84_000, en: 'Groceries', ko: '동네 마트' },
  { day: 9, category: 'leisure', amount: 45_000, en: 'Cinema', ko: '영화' },
  { day: 12, category: 'health', amount: 18_500, en: 'Chemist', ko: '약국' },
  { day: 15, category: 'bills', amount: 213_400, en: 'Gas and electricity', ko: '가스·전기 요금' },
  { day: 18, category: 'food', amount: 96_300, en: 'Market', ko: '시장' },
  { day: 22, category: 'children', amount: 39_000, en: 'Picture books', ko: '그림책' },
  { day: 27, category: 'food', amount: 58_000, en: 'Family dinner', ko: '가족 외식' },
];

export async function fillSampleLedger(
  write: Write,
  userId: string,
  { language, today }: { language: 'en' | 'ko'; today: string },
): Promise<void> {
  const categories = await listCategories(write, userId, language);
  const filedUnder = (starter: Starter): { type: 'income' | 'expense'; categoryId: string } => {
    const { kind, id } = categories.find(({ name }) => name === STARTERS[starter][language])!;
    return { type: kind, categoryId: id };
  };

  const current = monthOfDay(today);
  for (const month of [shiftMonth(current, -1), current]) {
    for (const { day, category, amount, [language]: memo } of ONE_MONTH) {
      const entry = { ...filedUnder(category), amount, memo, date: dayInMonth(month, day), status: 'actual' } as const;
      if (entry.date <= today) await saveEntry(write, userId, randomUUID(), entry);
    }
  }
  const rent = { ...filedUnder('housing'), amount: 700_000, dayOfMonth: 25, startMonth: current, endMonth: null };
  const memo = { en: 'Rent', ko: '월세' }[language];
  await saveRecurring(write, { id: randomUUID(), userId }, { ...rent, memo, active: true }, today);
}
