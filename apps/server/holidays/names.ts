// Turns the gazette's names for a day into the ones that people use, in Korean and English.
import type { Holiday } from '@core/holidays';

type Names = readonly [ko: string, en: string, shortKo: string, shortEn: string];

/** The first that matches counts. The gazette's spacing and dots vary, so they are taken out before matching. */
const EVERYDAY_NAMES: readonly (readonly [RegExp, ...Names])[] = [
  [/^(1월1일|신정)$/, '새해 첫날', 'New Year’s Day', '새해 첫날', 'New Year'],
  [/^설날$/, '설날', 'Seollal', '설날', 'Seollal'],
  [/^설날/, '설날 연휴', 'Seollal holiday', '설날 연휴', 'Seollal'],
  [/^(31|삼일)절$/, '삼일절', 'Independence Movement Day', '삼일절', 'Samiljeol'],
  [/^노동절$/, '노동절', 'Labour Day', '노동절', 'Labour'],
  [/^어린이날$/, '어린이날', 'Children’s Day', '어린이날', 'Children'],
  [/^부처님오신날$/, '부처님 오신 날', 'Buddha’s Birthday', '초파일', 'Buddha'],
  [/^현충일$/, '현충일', 'Memorial Day', '현충일', 'Memorial'],
  [/^제헌절$/, '제헌절', 'Constitution Day', '제헌절', 'Constit.'],
  [/^광복절$/, '광복절', 'Liberation Day', '광복절', 'Liberation'],
  [/^추석$/, '추석', 'Chuseok', '추석', 'Chuseok'],
  [/^추석/, '추석 연휴', 'Chuseok holiday', '추석 연휴', 'Chuseok'],
  [/^개천절$/, '개천절', 'National Foundation Day', '개천절', 'Founding'],
  [/^한글날$/, '한글날', 'Hangul Day', '한글날', 'Hangul'],
  [/^(기독탄신일|성탄절)$/, '성탄절', 'Christmas Day', '성탄절', 'Christmas'],
  [/대통령선거/, '대통령 선거일', 'Presidential election', '선거일', 'Election'],
  [/국회의원선거/, '국회의원 선거일', 'National Assembly election', '선거일', 'Election'],
  [/지방선거/, '지방 선거일', 'Local elections', '선거일', 'Election'],
  [/^임시공휴일/, '임시공휴일', 'Temporary public holiday', '임시공휴일', 'Day off'],
];

const SUBSTITUTE = /^대체\s*공휴일\s*(?:\((.+)\))?$/;

function namesOf(gazetted: string): Names {
  const [substitute, inPlaceOf] = SUBSTITUTE.exec(gazetted) ?? [];
  if (substitute) {
    const [ko, en] = inPlaceOf ? namesOf(inPlaceOf) : [];
    return [
      ko ? `대체공휴일(${ko})` : '대체공휴일',
      en ? `${en} (substitute day)` : 'Substitute day',
      '대체공휴일',
      'Day off',
    ];
  }
  const bare = gazetted.replace(/[\sㆍ·.]/g, '');
  const other = [null, gazetted, 'Public holiday', gazetted, 'Day off'] as const;
  const [, ...names] = EVERYDAY_NAMES.find(([pattern]) => pattern.test(bare)) ?? other;
  return names;
}

/** Two holidays can share a day. Its cell has room for the first. */
export function holidayOf(date: string, gazetted: readonly string[]): Holiday {
  const names = gazetted.map(namesOf);
  const [, , shortKo, shortEn] = names[0]!;
  return {
    date,
    name: { ko: names.map(([ko]) => ko).join(', '), en: names.map(([, en]) => en).join(', ') },
    shortName: { ko: shortKo, en: shortEn },
    substitute: gazetted.every((name) => SUBSTITUTE.test(name)),
  };
}
