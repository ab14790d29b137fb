import type { UsageReport } from '../domain/usageEvents';
import type { Cloud } from './Cloud';

/** A plain request without an ID token or cookies, so the report identifies nobody. */
export async function sendUsageReport({ functionsUrl }: Cloud, report: UsageReport): Promise<void> {
  await fetch(`${functionsUrl}/usageStats`, {
    method: 'POST',
    credentials: 'omit',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(report),
  });
}
