// Short forms of a person's name. A Korean name leads with the surname, which siblings share.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const SURNAME =
  '남궁|황보|제갈|선우|독고|사공|서문|[김이박최정강조윤장임한오서신권황안송전홍유류고문양손배백허남심노하곽성차주우구민나진지엄채원천방공현함변염여추도소석선설마길연위표명기반라왕금옥육인맹제모탁국은편용예경봉]';
const FULL_NAME = new RegExp(`^(?:${SURNAME})(?: ([가-힣]+)|([가-힣]{2}))$`);
// What a family calls someone can begin like a surname: 이모부, 장모님, 서준맘, 하은이.
const FAMILIAR = /(?:모부|엄마|아빠|언니|누나|오빠|이모|고모|삼촌|[님맘딸쌤씨이])$/;

/** 민준 for 김민준. Any other name stays whole, since nothing says which of its words is the given one. */
export function givenNameOf(name: string): string {
  const parts = FAMILIAR.test(name) ? null : FULL_NAME.exec(name);
  return parts?.[1] ?? parts?.[2] ?? name;
}

/** The one or two characters on an avatar: 민준 for 김민준, M for Mina, MK for Mina Kim. */
export function initialsOf(name: string): string {
  const given = givenNameOf(name);
  if (/^[가-힣]{2}$/.test(given)) return given;
  const [first = '', ...rest] = given.split(' ').map((word) => splitGraphemes(word.toUpperCase()).next().value ?? '');
  const pair = first + (rest.at(-1) ?? '');
  return /^[A-Z]{2}$/.test(pair) ? pair : first;
}
