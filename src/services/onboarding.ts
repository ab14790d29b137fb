import {
  createDefaultCategories,
  type DefaultCategoryKey,
  getDefaultAccountId,
} from '../domain/defaultRecords';
import { createRandomId } from '../domain/ids';
import { roundAmount } from '../domain/money';
import type { AccountFields } from '../domain/records/account';
import { PROFILE_ID } from '../domain/records/profile';
import { accountTable } from '../repositories/accountRepository';
import { categoryTable } from '../repositories/categoryRepository';
import { profileTable } from '../repositories/profileRepository';
import type { Session } from './session';

interface OnboardingChoices {
  baseCurrency: string;
  /** Null creates a cash account in the base currency. */
  firstAccount: Pick<AccountFields, 'name' | 'kind' | 'currency' | 'openingBalance'> | null;
  usageStats: boolean;
  /** The names of the default records, in the user's language. */
  defaultNames: { cashAccount: string; categories: Record<DefaultCategoryKey, string> };
}

const FIRST_ACCOUNT_FIELDS = { groupId: null, sort: 0, archived: false };

/** The profile is seeded, so a profile that already exists in the cloud replaces it. */
export function completeOnboarding(session: Session, choices: OnboardingChoices): Promise<void> {
  const { baseCurrency, firstAccount, usageStats, defaultNames } = choices;
  return session.records.write(async batch => {
    await batch.seed(profileTable, [
      {
        id: PROFILE_ID,
        email: session.email,
        displayName: null,
        baseCurrency,
        monthStartDay: 1,
        theme: 'system',
        usageStats,
        createdAt: session.platform.clock.getTime(),
      },
    ]);
    await batch.seed(categoryTable, createDefaultCategories(defaultNames.categories));
    if (firstAccount) {
      await batch.save(accountTable, [
        { ...FIRST_ACCOUNT_FIELDS, ...firstAccount, id: createRandomId() },
      ]);
    } else {
      await batch.seed(accountTable, [
        {
          ...FIRST_ACCOUNT_FIELDS,
          id: getDefaultAccountId(baseCurrency),
          name: defaultNames.cashAccount,
          kind: 'cash',
          currency: baseCurrency,
          openingBalance: roundAmount(0, baseCurrency),
        },
      ]);
    }
  });
}
