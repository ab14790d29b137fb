import { getDatabaseFileName } from '../../src/database/openDatabase';
import { addDaysToDate } from '../../src/domain/dates';
import { createDefaultCategories } from '../../src/domain/defaultRecords';
import { PROFILE_ID } from '../../src/domain/records/profile';
import { en } from '../../src/i18n/en';
import { accountGroupTable, accountTable } from '../../src/repositories/accountRepository';
import { categoryTable } from '../../src/repositories/categoryRepository';
import { findProfile, profileTable } from '../../src/repositories/profileRepository';
import { storeRates } from '../../src/repositories/rateRepository';
import type { RecordBatch } from '../../src/repositories/recordBatch';
import { transactionTable } from '../../src/repositories/transactionRepository';
import {
  type AppDependencies,
  closeSession,
  getToday,
  openSession,
} from '../../src/services/session';
import { TEST_LOGINS } from '../logins';
import { listSyntheticRates } from '../providers/syntheticRates';
import { DEMO_ACCOUNTS, DEMO_COFFEE_CATEGORY, DEMO_GROUPS } from './demoAccounts';
import { createDemoTransactions } from './demoTransactions';
import { seedDemoHoldings } from './holdings';
import { seedDemoLedger } from './ledgers';
import { seedDemoPlanning } from './planning';

const { userId, email } = TEST_LOGINS.demo;
const DEMO_CURRENCIES = ['SGD', 'USD', 'JPY', 'GBP'];

/** Every record is seeded, so an edit that is already in the cloud replaces it without a conflict. */
async function seedDemoRecords(batch: RecordBatch, today: string): Promise<void> {
  const range = { startDate: addDaysToDate(today, -366), endDate: today };
  await storeRates(batch.sql, listSyntheticRates(DEMO_CURRENCIES, range, Date.now()));
  await batch.seed(profileTable, [
    {
      id: PROFILE_ID,
      email,
      displayName: null,
      baseCurrency: 'SGD',
      monthStartDay: 1,
      theme: 'system',
      usageStats: false,
      createdAt: 0,
    },
  ]);
  await batch.seed(categoryTable, [
    ...createDefaultCategories(en.auth.defaults.categories),
    DEMO_COFFEE_CATEGORY,
  ]);
  await batch.seed(accountGroupTable, DEMO_GROUPS);
  await batch.seed(accountTable, Object.values(DEMO_ACCOUNTS));
  await seedDemoHoldings(batch);
  await batch.seed(transactionTable, createDemoTransactions(today));
  await seedDemoLedger(batch);
  await seedDemoPlanning(batch, today);
}

async function loadDemoData(dependencies: AppDependencies): Promise<void> {
  const session = await openSession(dependencies, { userId, email });
  if ((await findProfile(session.database)) === null) {
    await session.records.write(batch => seedDemoRecords(batch, getToday(session)));
  }
  await closeSession(session);
}

/** Returns `dependencies` with a demo login's database that fills itself when it is first opened. */
export function withDemoData(dependencies: AppDependencies): AppDependencies {
  const { platform } = dependencies;
  async function open(fileName: string) {
    if (fileName === getDatabaseFileName(userId)) {
      await loadDemoData(dependencies);
    }
    return platform.databaseFiles.open(fileName);
  }
  return {
    ...dependencies,
    platform: { ...platform, databaseFiles: { ...platform.databaseFiles, open } },
  };
}
