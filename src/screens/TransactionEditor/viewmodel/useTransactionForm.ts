import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { type Resolver, useForm } from 'react-hook-form';
import type { ParsedFields } from '../../../domain/ai/parsing';
import { applyKey, type KeypadKey } from '../../../domain/calculator';
import type { MerchantUse } from '../../../domain/merchants';
import { createRateLookup } from '../../../domain/rates';
import type { Account } from '../../../domain/records/account';
import type { TransactionType } from '../../../domain/records/transaction';
import {
  applyTransferCurrency,
  computeAmountPreview,
  createTransactionFormSchema,
  type TransactionFormContext,
  type TransactionFormOutput,
  type TransactionFormValues,
} from '../../../domain/transactionForm';
import { useRateLookup } from '../../../hooks/rates';
import { createInitialValues, type EditorInput } from './initialValues';

export type TransactionForm = ReturnType<typeof useTransactionForm>;

/** Typed equivalents of the amount, which no longer hold once it or an account changes. */
const NO_TYPED_AMOUNTS = { chargedAmount: null, toAmount: null };
const NO_TYPED_RATE = { manualRate: null, manualRateCurrency: null };

const EMPTY_RATE_LOOKUP = createRateLookup([], []);

/** The editor's values, and the rules by which one field changes others. */
export function useTransactionForm(input: EditorInput) {
  const { accounts, baseCurrency, transaction, draft } = input;
  const [defaultValues] = useState(() => createInitialValues(input));
  // The schema needs rates, which load for the values of the form that uses the schema.
  const resolver: Resolver<TransactionFormValues, unknown, TransactionFormOutput> = (...args) =>
    zodResolver(createTransactionFormSchema(context))(...args);
  const form = useForm({ defaultValues, resolver });
  const formValues = form.watch();

  /** A suggestion never replaces what the user or the draft chose. */
  const isChosen = useRef({
    account: transaction !== null || draft.accountId !== undefined,
    category: transaction !== null || defaultValues.categoryId !== null,
    currency: transaction !== null || draft.currency !== undefined,
  }).current;

  const findAccount = (accountId: string | null) => accounts.find(({ id }) => id === accountId);
  const account = findAccount(formValues.accountId);
  const toAccount = findAccount(formValues.toAccountId);
  const values = applyTransferCurrency(formValues, account?.currency ?? null);
  const currencies = [
    baseCurrency,
    values.currency,
    values.manualRateCurrency,
    account?.currency,
    toAccount?.currency,
  ];
  const { data: findRate = EMPTY_RATE_LOOKUP } = useRateLookup(
    currencies.filter(currency => typeof currency === 'string'),
    [values.date],
  );
  const context: TransactionFormContext = {
    baseCurrency,
    findRate,
    getAccountCurrency: accountId => findAccount(accountId)?.currency ?? null,
  };

  function changeValues(changes: Partial<TransactionFormValues>): void {
    form.clearErrors();
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof TransactionFormValues, value, { shouldDirty: true });
    }
  }

  function changeCurrency(currency: string): void {
    if (currency !== formValues.currency) {
      changeValues({ currency, ...NO_TYPED_AMOUNTS, ...NO_TYPED_RATE });
    }
  }

  function changeAccount({ id, currency }: Account): void {
    changeValues({ accountId: id });
    if (currency !== account?.currency) {
      const isRateStillUsed = [baseCurrency, currency].some(
        code => code === formValues.manualRateCurrency,
      );
      changeValues({ ...NO_TYPED_AMOUNTS, ...(isRateStillUsed ? {} : NO_TYPED_RATE) });
    }
  }

  return {
    form,
    values,
    account,
    toAccount,
    preview: computeAmountPreview(values, context),
    changeValues,
    /** Is true until the user changes the value that AI filled in. */
    isAiFilled(fieldName: keyof ParsedFields): boolean {
      const valueName = fieldName === 'amount' ? 'expression' : fieldName;
      const isUnchanged = values[valueName] === defaultValues[valueName];
      return isUnchanged && Boolean(input.capture?.aiFieldNames.includes(fieldName));
    },
    pressKey(key: KeypadKey) {
      changeValues({
        expression: applyKey(form.getValues('expression'), key),
        ...NO_TYPED_AMOUNTS,
      });
    },
    selectType(type: TransactionType) {
      if (type === values.type) {
        return;
      }
      const categoryId = type === defaultValues.type ? defaultValues.categoryId : null;
      changeValues({ type, categoryId });
      isChosen.category = categoryId !== null;
    },
    selectCurrency(currency: string) {
      isChosen.currency = true;
      changeCurrency(currency);
    },
    selectAccount(nextAccount: Account) {
      isChosen.account = true;
      changeAccount(nextAccount);
      if (!isChosen.currency) {
        changeCurrency(nextAccount.currency);
      }
    },
    selectToAccount({ id, currency }: Account) {
      changeValues({
        toAccountId: id,
        toAmount: currency === toAccount?.currency ? values.toAmount : null,
      });
    },
    selectCategory(categoryId: string | null) {
      isChosen.category = true;
      changeValues({ categoryId });
    },
    applyMerchantUse({ type, categoryId, accountId }: MerchantUse) {
      const lastAccount = findAccount(accountId);
      if (!isChosen.category && type === values.type) {
        changeValues({ categoryId });
      }
      const isAccountFixed = isChosen.account || values.chargedAmount !== null;
      if (isAccountFixed || !lastAccount || lastAccount.archived) {
        return;
      }
      changeAccount(lastAccount);
      // An amount that is already entered keeps its currency.
      if (!isChosen.currency && values.expression === '') {
        changeCurrency(lastAccount.currency);
      }
    },
  };
}
