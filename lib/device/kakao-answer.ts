// The link by which KakaoTalk hands a sign-in back. With scenes, iOS passes it to JavaScript as well as to Kakao's SDK.
export function isKakaoAnswer(url: string): boolean {
  return /^kakao[\w-]+:\/\/oauth\b/.test(url);
}
