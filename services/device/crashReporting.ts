export function startCrashReporting(_dsn: string | undefined): void {}

export function reportError(_error: unknown): void {}
