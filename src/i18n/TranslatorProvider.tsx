import { createContext, type PropsWithChildren, useContext } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Formatter } from './formatter';
import type { Translator } from './translator';

const TranslatorContext = createContext<Translator | null>(null);

export function TranslatorProvider({
  translator,
  children,
}: PropsWithChildren<{ translator: Translator }>) {
  return (
    <TranslatorContext.Provider value={translator}>
      <I18nextProvider i18n={translator.i18n}>{children}</I18nextProvider>
    </TranslatorContext.Provider>
  );
}

export function useTranslator(): Translator {
  const translator = useContext(TranslatorContext);
  if (!translator) {
    throw new Error('useTranslator requires a TranslatorProvider ancestor');
  }
  return translator;
}

export function useFormatter(): Formatter {
  return useTranslator().formatter;
}
