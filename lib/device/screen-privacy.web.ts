// A page has no say over the browser's tab previews; the lock's own cover is all there is.
export async function setScreenPrivacy(_on: boolean): Promise<void> {}
