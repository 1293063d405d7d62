// A page runs only while it is open.
export function defineBackgroundTask(): void {}
export async function wantBackgroundTask(): Promise<void> {}
