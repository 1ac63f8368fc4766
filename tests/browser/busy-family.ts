// A family of four in February 2027, with about eight schedules on a weekday: routines, trips and Seollal.
import type { ScheduleContent } from '@core/schedule';
import type { Account } from './harness/account';
import { seoul } from './harness/screens';
import type { World } from './harness/world';

/** Gives the mother. Each name and title is written in English and then in Korean. */
export async function busyFamily(world: World, language: 'en' | 'ko'): Promise<Account> {
  const said = (both: string) => both.split('|')[language === 'en' ? 0 : 1]!;
  const person = (name: string) => world.account(said(name));
  const [mum, dad, girl, boy] = [
    await person('Mum|엄마'),
    await person('Dad|아빠'),
    await person('Seoyeon|김서연'),
    await person('Doyun|김도윤'),
  ];
  const family = (await mum.createSpace(said('Our family|우리 가족'), { editors: [dad, girl, boy] })).id;
  const couple = (await mum.createSpace(said('The two of us|우리 둘'), { type: 'couple', editors: [dad] })).id;
  const friends = (await mum.createSpace(said('School friends|동창들'), { type: 'friends' })).id;

  const add = (title: string, spaceId: string | null, who: Account[], fields: Partial<ScheduleContent>) =>
    mum.addSchedule({ title: said(title), spaceId, assigneeIds: who.map(({ user }) => user.id), ...fields });
  const at = (day: string, from: string, to = from) => ({
    start: seoul(from, `2027-${day}`),
    end: seoul(to, `2027-${day}`),
  });
  const days = (first: string, last = first) => ({ allDay: true, start: `2027-${first}`, end: `2027-${last}` });
  const weekly = (on: string, ...first: Parameters<typeof at>) => ({
    ...at(...first),
    repeat: { rule: `FREQ=WEEKLY;BYDAY=${on}`, timeZone: 'Asia/Seoul' },
  });

  await add('School run|등교', family, [dad], weekly('MO,TU,WE,TH,FR', '02-01', '08:10', '08:40'));
  await add('Meeting|주간 회의', null, [], weekly('MO,TH', '02-01', '10:00', '11:00'));
  await add('Pilates|필라테스', null, [], weekly('TU,WE,FR', '02-02', '12:00', '12:50'));
  await add('Piano|피아노', family, [girl], weekly('MO,TU,TH', '02-01', '14:00', '14:50'));
  await add('Taekwondo|태권도', family, [boy], weekly('MO,TU,WE,TH,FR', '02-01', '15:00', '16:00'));
  await add('English|영어학원', family, [girl], { ...weekly('MO,WE,FR', '02-01', '16:30', '18:00'), reminderMin: 30 });
  await add('Pick-up|하원', family, [mum], { ...weekly('MO,TU,WE,TH,FR', '02-01', '17:30', '18:00'), reminderMin: 10 });
  await add('Reading|책 읽기', family, [girl, boy], weekly('MO,TU,WE,TH,FR', '02-01', '20:30', '21:00'));
  await add('Recycling|분리수거', family, [], weekly('MO,TH', '02-01', '20:00'));
  await add('Swim|수영', family, [boy], weekly('SA', '02-13', '10:00', '11:30'));

  await add('Seoyeon’s winter break|서연 겨울방학', family, [girl], days('01-11', '02-03'));
  await add('Grandma’s in Busan|부산 할머니 댁', family, [], days('02-05', '02-09'));
  await add('Work trip to Jeju|제주 출장', null, [], days('02-16', '02-18'));
  await add('Our day|결혼기념일', couple, [], days('02-14'));
  await add('Birthday|할머니 생신', family, [], days('02-21'));
  await add('New term|입학식', family, [boy], days('03-02'));
  await add('Dinner|가족 저녁', family, [], { ...at('02-21', '18:00', '20:00'), reminderMin: 60 });
  await add('Dentist|도윤 치과', family, [boy, mum], at('02-23', '11:00', '11:30'));
  await add('Night shift|야간 근무', family, [dad], { ...at('02-24', '22:00'), end: seoul('07:00', '2027-02-25') });
  await add('Reunion|동창 모임', friends, [], at('02-12', '19:00', '22:00'));
  await add('Film|영화', couple, [], at('02-27', '19:30', '21:40'));
  return mum;
}
