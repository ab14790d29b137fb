import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/ChoiceField';
import { FieldFrame } from '../../../components/FieldFrame';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { FormTextField } from '../../../components/TextField';
import { getReminderTime } from '../../../domain/billReminders';
import { addMonthsToDate } from '../../../domain/dates';
import { FREQUENCIES } from '../../../domain/records/bill';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { DateField } from '../../shared/DatePicker';
import { describeReminder } from '../viewmodel/describeBill';
import type { BillEditorViewModel } from '../viewmodel/useBillEditorViewModel';

const REMIND_DAY_OPTIONS = [null, 0, 1, 2, 3, 7, 14, 30];
const DEFAULT_DURATION_MONTH_COUNT = 12;

function ReminderField({ viewModel: { values, changeValue } }: { viewModel: BillEditorViewModel }) {
  const translator = useTranslator();
  const { t, formatter } = translator;

  const time = formatter.formatInstant(getReminderTime(values.dueDate), 'time');
  return (
    <ChoiceField
      label={t('bills.reminder.label')}
      hint={values.remindDays === null ? undefined : t('bills.reminder.hint', { time })}
      options={REMIND_DAY_OPTIONS.map(value => ({
        value,
        title: describeReminder(translator, value),
      }))}
      value={values.remindDays}
      onSelect={remindDays => changeValue('remindDays', remindDays)}
    />
  );
}

export function ScheduleFields({ viewModel }: { viewModel: BillEditorViewModel }) {
  const { t, formatter } = useTranslator();
  const { values, followingDates, changeValue } = viewModel;
  const dates = followingDates.map(date => formatter.formatDate(date, 'dayMonthYear')).join(' · ');
  return (
    <>
      <FieldFrame label={t('bills.editor.frequency')}>
        <SegmentedControl
          label={t('bills.editor.frequency')}
          options={FREQUENCIES.map(value => ({
            value,
            label: t(`bills.editor.frequencies.${value}`),
          }))}
          value={values.frequency}
          onChange={frequency => changeValue('frequency', frequency)}
        />
      </FieldFrame>
      <FormTextField
        control={viewModel.control}
        name="interval"
        label={t(`bills.editor.intervals.${values.frequency}`)}
        inputMode="numeric"
        selectTextOnFocus
      />
      <DateField
        label={viewModel.isNew ? t('bills.editor.firstDue') : t('bills.editor.nextDue')}
        hint={dates === '' ? undefined : t('bills.editor.followingDates', { dates })}
        date={values.dueDate}
        onSelect={date => changeValue('dueDate', date)}
      />
      <ReminderField viewModel={viewModel} />
      <Card>
        <SwitchRow
          title={t('bills.editor.hasEndDate')}
          isOn={values.endDate !== null}
          onChange={hasEndDate =>
            changeValue(
              'endDate',
              hasEndDate ? addMonthsToDate(values.dueDate, DEFAULT_DURATION_MONTH_COUNT) : null,
            )
          }
        />
      </Card>
      {values.endDate !== null && (
        <DateField
          label={t('bills.editor.endDate')}
          error={viewModel.endDateError}
          date={values.endDate}
          onSelect={date => changeValue('endDate', date)}
        />
      )}
    </>
  );
}
