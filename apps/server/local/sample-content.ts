// The people, spaces, schedules and news of the sample household, in both languages.
import type { ReminderMinutes } from '@core/schedule';
import type { SpaceType } from '@core/space';

type Words = { en: string; ko: string };

export const SAMPLE_PEOPLE = {
  mum: { en: 'Mum', ko: '엄마', birthYear: 1988 },
  dad: { en: 'Dad', ko: '아빠', birthYear: 1986 },
  grandma: { en: 'Grandma', ko: '할머니', birthYear: 1959 },
  friend: { en: 'School friend', ko: '학교 친구', birthYear: 1988 },
};
export type SamplePerson = keyof typeof SAMPLE_PEOPLE;

/** Mum owns each of them. */
export const SAMPLE_SPACES: (Words & { type: SpaceType; guests: [SamplePerson, 'editor' | 'viewer'][] })[] = [
  {
    type: 'family',
    en: 'Our family',
    ko: '우리 가족',
    guests: [
      ['dad', 'editor'],
      ['grandma', 'viewer'],
    ],
  },
  { type: 'couple', en: 'The two of us', ko: '우리 둘', guests: [['dad', 'editor']] },
  { type: 'friends', en: 'Friends', ko: '친구들', guests: [['friend', 'editor']] },
];

export interface SampleSchedule extends Words {
  /** Days from today. */
  day: number;
  /** Local time; without one the schedule is all-day. */
  time?: string;
  space?: SpaceType;
  by?: SamplePerson;
  reminderMin?: ReminderMinutes;
  /** For a series, this ticks its first occurrence. */
  done?: true;
  rule?: string;
  named?: SamplePerson[];
  memo?: Words;
}

export const SAMPLE_SCHEDULES: SampleSchedule[] = [
  {
    day: -9,
    time: '10:00',
    space: 'family',
    en: 'Big shop',
    ko: '장보기',
    rule: 'FREQ=WEEKLY;INTERVAL=2',
    named: ['mum'],
    done: true,
  },
  { day: -5, time: '20:00', space: 'couple', en: 'Film night', ko: '영화 보는 날', done: true },
  { day: -2, time: '07:00', en: 'Yoga', ko: '요가', rule: 'FREQ=WEEKLY', done: true },
  {
    day: 0,
    space: 'family',
    en: 'Grandma’s birthday',
    ko: '할머니 생신',
    rule: 'RSCALE=DANGI;FREQ=YEARLY;SKIP=BACKWARD',
    memo: { en: 'Pick up the cake on the way.', ko: '가는 길에 케이크 찾기' },
  },
  { day: 0, time: '08:30', space: 'family', en: 'School run', ko: '유치원 등원', named: ['dad'], done: true },
  { day: 0, time: '15:00', en: 'Dentist', ko: '치과', reminderMin: 30 },
  {
    day: 0,
    time: '19:00',
    space: 'couple',
    by: 'dad',
    en: 'Dinner out',
    ko: '저녁 약속',
    reminderMin: 60,
    memo: { en: 'Table for two by the window.', ko: '창가 자리로 예약했어요.' },
  },
  { day: 1, time: '19:30', space: 'friends', by: 'friend', en: 'Book club', ko: '독서 모임' },
  {
    day: 3,
    time: '10:00',
    space: 'family',
    by: 'dad',
    en: 'Swimming lesson',
    ko: '수영 수업',
    rule: 'FREQ=WEEKLY;COUNT=12',
    named: ['dad'],
    reminderMin: 60,
  },
  {
    day: 6,
    time: '16:00',
    space: 'family',
    en: 'Parents’ evening',
    ko: '학부모 상담',
    named: ['mum', 'dad'],
    reminderMin: 1440,
  },
  { day: 9, space: 'couple', en: 'Our anniversary', ko: '결혼기념일', reminderMin: 1440 },
  { day: 10, time: '11:00', space: 'family', by: 'dad', en: 'Science museum', ko: '과학관 나들이' },
  { day: 10, time: '18:00', space: 'friends', en: 'Housewarming', ko: '집들이' },
  { day: 14, time: '14:00', en: 'Haircut', ko: '미용실', reminderMin: 60 },
  { day: 17, time: '09:30', space: 'family', by: 'dad', en: 'Flu jabs', ko: '독감 예방접종', reminderMin: 30 },
  { day: 21, time: '09:00', en: 'Health check', ko: '건강검진', reminderMin: 1440 },
  { day: 21, time: '19:30', space: 'couple', en: 'Concert', ko: '콘서트' },
  { day: 24, space: 'friends', en: 'Hill walk', ko: '등산' },
];

type Said = Words & { by: SamplePerson };

/** The family's posts, oldest first. */
export const SAMPLE_NEWS: (Said & { comments: Said[] })[] = [
  {
    by: 'mum',
    en: 'The school photos have come. They are on the fridge.',
    ko: '유치원 사진이 나왔어요. 냉장고에 붙여 뒀어요.',
    comments: [],
  },
  {
    by: 'dad',
    en: 'I’ve booked the science museum. Shall we take a picnic?',
    ko: '과학관 예약했어요. 도시락 싸 갈까요?',
    comments: [
      { by: 'grandma', en: 'I’ll make the kimbap.', ko: '김밥은 내가 싸마.' },
      { by: 'mum', en: 'Lovely. I’ll bring fruit.', ko: '좋아요. 과일은 제가 챙길게요.' },
    ],
  },
];
