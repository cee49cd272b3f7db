import type { ReactElement } from 'react';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { Header, type HeaderProps } from '../ui/Header';

export function ScreenHeader(props: Omit<HeaderProps, 'onBack'>): ReactElement {
  const navigation = useAppNavigation();
  return <Header {...props} onBack={() => navigation.goBack()} />;
}
