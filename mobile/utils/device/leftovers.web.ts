// A browser's only copies are in its HTTP cache, which the server has it clear.
export async function forgetDownloads(): Promise<void> {}
export async function forgetPhotoDrafts(): Promise<void> {}
