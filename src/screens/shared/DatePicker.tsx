import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import type { FieldFrameProps } from '../../components/FieldFrame';
import { SelectField } from '../../components/SelectField';
import { useApp } from '../../hooks/appContext';
import { useToday } from '../../hooks/useToday';
import { useFormatter } from '../../i18n/TranslatorProvider';

interface DatePickerSheetProps {
  title: string;
  date: string;
  onSelect(date: string): void;
  /** Also called after a selection. */
  onDismiss(): void;
}

/** Presents the platform's date picker while it is mounted. */
export function DatePickerSheet({ title, date, onSelect, onDismiss }: DatePickerSheetProps) {
  const { Component, presentation } = useApp().platform.datePicker;
  const { locale } = useFormatter();
  const picker = (
    <Component
      date={date}
      locale={locale}
      onSelect={selectedDate => {
        onDismiss();
        onSelect(selectedDate);
      }}
      onDismiss={onDismiss}
    />
  );
  return presentation === 'dialog' ? (
    picker
  ) : (
    <BottomSheet title={title} onDismiss={onDismiss}>
      {picker}
    </BottomSheet>
  );
}

interface DateFieldProps extends Partial<FieldFrameProps> {
  date: string | null;
  onSelect(date: string): void;
}

export function DateField({ date, onSelect, ...fieldProps }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const label = fieldProps.label ?? t('common.date');
  return (
    <>
      <SelectField
        {...fieldProps}
        label={label}
        value={date === null ? undefined : formatDate(date, 'dayMonthYear')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          title={label}
          date={date ?? today}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
