import { ArchivedSection } from '../../../components/ArchivedSection';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { listAccountSections } from '../../../domain/accountLayout';
import { type AccountValue, sumAccountValues } from '../../../domain/netWorth';
import type { AccountGroup } from '../../../domain/records/account';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { AccountOverview } from '../../../services/netWorth';
import { AccountRow } from './AccountRow';

interface AccountSectionsProps {
  overview: AccountOverview;
  groups: readonly AccountGroup[];
}

/** The groups that have accounts, each with its subtotal, and then the archived accounts. */
export function AccountSections({ overview, groups }: AccountSectionsProps) {
  const { t, formatter } = useTranslator();
  const { values, baseCurrency } = overview;
  const sections = listAccountSections(
    values.map(value => value.account),
    groups,
  ).filter(section => section.accounts.length > 0);
  const archivedValues = values.filter(value => value.account.archived);
  const ungroupedTitle = sections.length > 1 ? t('accounts.noGroup') : t('accounts.allAccounts');

  function formatSubtotal(sectionValues: AccountValue[]): string {
    const { amount, omittedCurrencies } = sumAccountValues(sectionValues, baseCurrency);
    return omittedCurrencies.length > 0 ? t('common.notConverted') : formatter.formatAmount(amount);
  }

  function renderRows(sectionValues: AccountValue[]) {
    return sectionValues.map(value => (
      <AccountRow key={value.account.id} value={value} baseCurrency={baseCurrency} />
    ));
  }

  return (
    <>
      {sections.map(({ group, accounts }) => {
        const sectionValues = values.filter(value => accounts.includes(value.account));
        return (
          <Section
            key={group?.id ?? 'ungrouped'}
            title={group?.name ?? ungroupedTitle}
            value={formatSubtotal(sectionValues)}
          >
            <Card>{renderRows(sectionValues)}</Card>
          </Section>
        );
      })}
      <ArchivedSection rowCount={archivedValues.length} value={formatSubtotal(archivedValues)}>
        {renderRows(archivedValues)}
      </ArchivedSection>
    </>
  );
}
