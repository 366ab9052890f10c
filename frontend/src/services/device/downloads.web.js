// A browser keeps pictures and video in its own cache, which it caps itself and no page can
// measure or clear. So the app holds none.
export const downloadedBytes = async () => 0;
export const clearDownloads = async () => {};
export const capDownloads = async () => {};
