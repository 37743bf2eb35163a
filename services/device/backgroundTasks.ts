import type { ServiceDependencies } from '@/types/dependencies';

export function registerBackgroundTasks(_dependencies: ServiceDependencies): void {}
