import type {FC, PropsWithChildren} from 'react';
import {IntlProvider} from 'react-intl';

/** English needs no catalog: it is the default text in each `messages.ts`. */
export const TextProvider: FC<PropsWithChildren> = ({children}) => (
  <IntlProvider locale="en" defaultLocale="en">
    {children}
  </IntlProvider>
);
