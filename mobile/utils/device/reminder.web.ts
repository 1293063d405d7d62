// A browser cannot schedule a notification for after its page is closed.
export async function askToRemind(): Promise<void> {}
export async function remindAt(): Promise<void> {}
export async function dropReminder(): Promise<void> {}
