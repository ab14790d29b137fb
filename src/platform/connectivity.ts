import { AppError } from '../domain/errors';
import type { Platform } from './Platform';

export function requireConnection({ isOnline }: Platform, operationName: string): void {
  if (!isOnline.getValue()) {
    throw new AppError('offline', `${operationName} requires a connection`);
  }
}
